import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endStaffSessions, withdrawLostRoles } from '../accounts';
import { announce, shippedMigrations, tablesAfter, type Migration, type Sql } from '../database';
import { CommandRefusal } from '../refusal';
import { SHOP_VOCABULARY_FILE } from '../search';
import type { FileStore, Storage } from '../storage';
import { notABackup, readArchive } from './archive';
import { FORMAT, manifest, MANIFEST_PART, pictureOf, tableOf, type Manifest } from './layout';
import {
  dropIfEmpty,
  insertBatch,
  resumeSequences,
  runAll,
  withoutForeignKeys,
  withoutTriggers,
} from './rows';

export interface Backup extends Manifest {
  path: string;
  /** The migrations that its rows have been through, and those still to come. */
  applied: Migration[];
  pending: Migration[];
}

function describe(path: string, content: Buffer, migrations: Migration[]): Backup {
  const fromLaterVersion = new CommandRefusal(
    `${path} was made by a later version of showroom. Restore it with that version.`,
  );
  let read: Manifest;
  try {
    const stated = JSON.parse(content.toString());
    if (stated.format > FORMAT) throw fromLaterVersion;
    read = manifest.parse(stated);
  } catch (error) {
    throw error === fromLaterVersion ? error : notABackup(path);
  }
  if (read.migrations.some((name, at) => name !== migrations[at]?.name)) throw fromLaterVersion;
  const age = read.migrations.length;
  return { ...read, path, applied: migrations.slice(0, age), pending: migrations.slice(age) };
}

/** What a file says that it holds, or nothing if it is no backup. Only its start is read. */
export async function manifestOf(path: string): Promise<Manifest | undefined> {
  try {
    for await (const { content } of readArchive(path)) {
      return manifest.parse(JSON.parse(content.toString()));
    }
  } catch {
    // Missing, or something else.
  }
  return undefined;
}

/** Reads the whole file and changes nothing, so damage is found before a restore begins. */
export async function checkBackup(path: string, migrations = shippedMigrations()): Promise<Backup> {
  let stated: Buffer | undefined;
  const parts: string[] = [];
  for await (const { name, content } of readArchive(path)) {
    if (stated) parts.push(name);
    else if (name === MANIFEST_PART) stated = content;
    else throw notABackup(path);
  }
  // Judged only once the checksum has passed: a damaged manifest can read as a later version's.
  if (!stated) throw notABackup(path);
  const backup = describe(path, stated, migrations);
  const tables = tablesAfter(backup.applied);
  const isKnown = (part: string) =>
    tables.includes(tableOf(part) ?? '') || pictureOf(part) || part === SHOP_VOCABULARY_FILE;
  if (!parts.every(isKnown)) throw notABackup(path);
  return backup;
}

async function loadParts(tx: Sql, files: FileStore, dataDir: string, path: string): Promise<void> {
  for await (const { name, content } of readArchive(path)) {
    const [table, picture] = [tableOf(name), pictureOf(name)];
    if (table) await insertBatch(tx, table, content.toString());
    else if (picture) await files.write(picture, content);
    else if (name === SHOP_VOCABULARY_FILE && !existsSync(join(dataDir, name))) {
      await mkdir(dataDir, { recursive: true });
      await writeFile(join(dataDir, name), content, { flush: true });
    }
  }
  await files.flush();
}

/**
 * One transaction builds the tables as they were, fills them, and runs the migrations since. It
 * commits after the last picture is on the disk, so a restore that is cut short can be run again.
 */
export function restoreBackup(
  { db, files }: Storage,
  dataDir: string,
  backup: Backup,
  lastly?: (tx: Sql) => Promise<void>,
) {
  const { path, applied, pending } = backup;
  const statementsOf = (migrations: Migration[]) => migrations.flatMap((one) => one.statements);
  return db.longTransaction(async (tx) => {
    if (!(await dropIfEmpty(tx, tablesAfter([...applied, ...pending])))) {
      throw new CommandRefusal(
        'This database already holds a shop, with accounts or products, and nothing was changed. ' +
          'Make a new database, point DATABASE_URL at it and restore there; a demo needs only a new --data.',
      );
    }
    const tables = tablesAfter(applied);
    await runAll(tx, statementsOf(applied));
    // The backup has its own copy of any row that a migration adds.
    await runAll(tx, [`truncate ${tables.join(', ')}`]);
    await withoutForeignKeys(tx, tables, () =>
      withoutTriggers(tx, tables, () => loadParts(tx, files, dataDir, path)),
    );
    await resumeSequences(tx, tables);
    await runAll(tx, statementsOf(pending));
    // Somebody may have been removed from the staff since, or have lost their phone.
    await endStaffSessions(tx);
    await withdrawLostRoles(tx, files);
    announce(tx, 'product', 'all');
    await lastly?.(tx);
  });
}
