import { existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { nowDate } from '../clock';
import { shippedMigrations, tablesAfter, type Sql } from '../database';
import { identityOf } from '../dataFolder';
import { flushFolder } from '../flush';
import { pictureFileName } from '../media';
import { media } from '../media/tables';
import { CommandRefusal } from '../refusal';
import { SHOP_VOCABULARY_FILE } from '../search';
import { modeOf } from '../settings';
import type { FileStore, Storage } from '../storage';
import { writeArchive, type AddPart } from './archive';
import { FORMAT, MANIFEST_PART, picturePart, rowsPart, type Manifest } from './layout';
import { manifestOf } from './restore';
import { batchesOf, holdsRecords, runAll } from './rows';

async function describeShop(tx: Sql): Promise<Manifest> {
  return {
    format: FORMAT,
    takenAt: nowDate().toISOString(),
    mode: await modeOf(tx),
    shopId: (await identityOf(tx)).shopId,
    migrations: shippedMigrations().map(({ name }) => name),
  };
}

/** A wrong or forgotten DATABASE_URL must not cost a real shop its backup. */
async function checkWorthWriting(tx: Sql, { mode, shopId }: Manifest, path: string) {
  const hasRecords = await holdsRecords(tx, tablesAfter(shippedMigrations()));
  if (!mode && !hasRecords) {
    throw new CommandRefusal('This database is empty: there is no shop to back up.');
  }
  const earlier = await manifestOf(path);
  if (!earlier || earlier.mode === 'demo') return;
  // The first versions named no shop.
  if (earlier.shopId ? earlier.shopId === shopId : earlier.mode === mode && hasRecords) return;
  throw new CommandRefusal(
    `${path} is the backup of another shop, and was left as it is. Check DATABASE_URL, or give another name.`,
  );
}

async function addRecords(tx: Sql, add: AddPart): Promise<void> {
  let batches = 0;
  for (const table of tablesAfter(shippedMigrations())) {
    for await (const batch of batchesOf(tx, table)) await add(rowsPart(table, ++batches), batch);
  }
}

/** A picture never changes, and one in use is never deleted, so the files agree with the snapshot. */
async function addPictures(tx: Sql, files: FileStore, add: AddPart) {
  const counts = { pictures: 0, missing: 0 };
  const rows = await tx.select({ key: media.key, discardAt: media.discardAt }).from(media);
  for (const { key, discardAt } of rows) {
    const name = pictureFileName(key);
    const picture = await files.read(name);
    if (picture) {
      await add(picturePart(name), picture);
      counts.pictures++;
    } else if (!discardAt) counts.missing++;
  }
  return counts;
}

/** One instant of the shop, taken without holding it up. Returns how many pictures it holds. */
export async function takeBackup({ db, files }: Storage, dataDir: string, path: string) {
  // Written aside and renamed, so that a failure leaves an earlier backup whole.
  const unfinished = `${path}.${process.pid}.part`;
  try {
    const { pictures, missing } = await db.longTransaction(async (tx) => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      // Whatever this server prefers, dates and numbers are written as any other reads them.
      await runAll(tx, ['set local datestyle = iso', 'set local extra_float_digits = 3']);
      const manifest = await describeShop(tx);
      await checkWorthWriting(tx, manifest, path);
      return writeArchive(unfinished, async (add) => {
        await add(MANIFEST_PART, JSON.stringify(manifest));
        await addRecords(tx, add);
        const counts = await addPictures(tx, files, add);
        const vocabulary = join(dataDir, SHOP_VOCABULARY_FILE);
        if (existsSync(vocabulary)) await add(SHOP_VOCABULARY_FILE, await readFile(vocabulary));
        return counts;
      });
    });
    const written = missing > 0 ? `${path}.incomplete` : path;
    await rename(unfinished, written);
    flushFolder(dirname(path));
    if (missing === 0) return pictures;
    throw new CommandRefusal(
      `${dataDir} lacks ${missing} of the shop's ${pictures + missing} pictures. ` +
        `Everything else is in ${written}, which can be restored.`,
    );
  } finally {
    await rm(unfinished, { force: true });
  }
}
