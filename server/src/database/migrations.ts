import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { shippedPath } from '../paths';
import { CommandRefusal } from '../refusal';
import type { Database } from './database';

export interface Migration {
  name: string;
  statements: string[];
  /** The shop's tables once it has run. */
  tables: string[];
}

/** This version's migrations, oldest first. */
export function shippedMigrations(): Migration[] {
  const migrationsFolder = shippedPath('server/migrations');
  const meta = (name: string) =>
    JSON.parse(readFileSync(join(migrationsFolder, 'meta', name), 'utf8'));
  const files = readMigrationFiles({ migrationsFolder });
  const entries: { tag: string }[] = meta('_journal.json').entries;
  return entries.map(({ tag }, index) => {
    const tables: Record<string, { name: string }> = meta(
      `${tag.split('_')[0]}_snapshot.json`,
    ).tables;
    return {
      name: tag,
      statements: files[index]?.sql ?? [],
      tables: Object.values(tables).map(({ name }) => name),
    };
  });
}

/** This version would misread a later one's tables, and back them up as if they were its own. */
export async function unlessFromLaterVersion(db: Database): Promise<Database> {
  const applied = await db.sql.$count(sql`drizzle.__drizzle_migrations`);
  if (applied <= shippedMigrations().length) return db;
  await db.close();
  throw new CommandRefusal('A later version of showroom has upgraded this database. Use that one.');
}

export function tablesAfter(migrations: Migration[]): string[] {
  return migrations.at(-1)?.tables ?? [];
}
