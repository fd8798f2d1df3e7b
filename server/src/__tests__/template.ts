import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { adoptPglite } from '../database/embedded';

// An empty PGlite takes seconds to make, so it is migrated once and every test shop loads a copy.
export default async function setup(project) {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'showroom-template-'));
  const client = await PGlite.create();
  const db = await adoptPglite(client);
  const dump = await client.dumpDataDir('none');
  await db.close();
  writeFileSync(join(folder, 'migrated.tar'), Buffer.from(await dump.arrayBuffer()));
  project.provide('migratedDatabase', join(folder, 'migrated.tar'));
  return () => rmSync(folder, { recursive: true });
}
