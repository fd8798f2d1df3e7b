/**
 * Ties a data folder to its PostgreSQL database, so that no command can use one without the other.
 * The two hold the same id: the folder in a file, its mark. An embedded database is inside its
 * folder and needs none.
 */
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { isNull } from 'drizzle-orm';
import { embeddedFolderIn, only, type Sql } from '../database';
import { CommandRefusal } from '../refusal';
import { filesInFolder, mediaFolderIn, pictureFileName } from '../media';
import { media } from '../media/tables';
import { readMark, writeMark, type Mark } from './mark';
import { shopIdentity } from './tables';

const PICTURES_LOOKED_FOR = 20;

export const identityOf = async (db: Sql) => only(await db.select().from(shopIdentity));

const hasEmbedded = (dataDir: string) => existsSync(embeddedFolderIn(dataDir));

/** Folders from before there were marks are known by having pictures and no database. */
export function belongsToPostgres(dataDir: string): boolean {
  return !!readMark(dataDir) || (existsSync(mediaFolderIn(dataDir)) && !hasEmbedded(dataDir));
}

const ofAnotherDatabase = (dataDir: string) =>
  new CommandRefusal(
    `${dataDir} belongs to another database. Check DATABASE_URL and --data. ` +
      'If this database is to replace a lost one, run "showroom restore" first.',
  );

const notTheFolder = (dataDir: string, why: string) =>
  new CommandRefusal(
    `${dataDir} is not this shop's data folder: ${why}. Check --data. ` +
      'If the folder is lost for good, "showroom use-folder" takes a new one.',
  );

/** For a database that has no folder yet: a new one, or one from before there were marks. */
async function checkByPictures(db: Sql, dataDir: string, isTaken: boolean): Promise<void> {
  const files = filesInFolder(dataDir);
  const kept = await db
    .select()
    .from(media)
    .where(isNull(media.discardAt))
    .limit(PICTURES_LOOKED_FOR);
  const found = await Promise.all(kept.map(({ key }) => files.read(pictureFileName(key))));
  if (kept.length === 0 && isTaken) throw ofAnotherDatabase(dataDir);
  if (found.filter(Boolean).length * 2 < kept.length) {
    throw notTheFolder(dataDir, "the shop's pictures are not there");
  }
}

/** Refuses a folder that is not this database's, and changes nothing. */
export async function checkFolder(db: Sql, dataDir: string): Promise<void> {
  const { folderId, folderPath } = await identityOf(db);
  const mark = readMark(dataDir);
  if (mark?.folderId === folderId) return;
  if (folderPath !== null) throw notTheFolder(dataDir, `that was last at ${folderPath}`);
  await checkByPictures(db, dataDir, !!mark || hasEmbedded(dataDir));
}

async function tie(db: Sql, dataDir: string, mark: Mark): Promise<void> {
  const { shopId, folderId } = mark;
  const stored = readMark(dataDir);
  // The mark comes first: alone it is recognised next time, and the row alone would not be.
  if (stored?.shopId !== shopId || stored.folderId !== folderId) writeMark(dataDir, mark);
  await db.update(shopIdentity).set({ shopId, folderId, folderPath: resolve(dataDir) });
}

/** For a command that may store pictures. The first folder that one is given becomes the shop's. */
export async function claimFolder(db: Sql, dataDir: string): Promise<void> {
  await checkFolder(db, dataDir);
  await tie(db, dataDir, readMark(dataDir) ?? (await identityOf(db)));
}

/** Refuses a folder that another shop than `shopId` lives in. Old backups name no shop. */
export async function checkFreeFor(db: Sql, dataDir: string, shopId?: string): Promise<void> {
  const mark = readMark(dataDir);
  if (mark?.folderId === (await identityOf(db)).folderId) return;
  if (mark ? shopId && mark.shopId !== shopId : hasEmbedded(dataDir)) {
    throw new CommandRefusal(`${dataDir} holds another shop. Give this one a folder of its own.`);
  }
}

/** After `checkFreeFor`: makes this the shop's folder, whichever was before. */
export async function moveToFolder(db: Sql, dataDir: string, shopId?: string): Promise<void> {
  const mark = readMark(dataDir);
  await tie(db, dataDir, {
    shopId: shopId ?? mark?.shopId ?? (await identityOf(db)).shopId,
    folderId: mark?.folderId ?? randomUUID(),
  });
}
