import { existsSync } from 'node:fs';
import { InvalidArgumentError, Option } from 'commander';
import { embeddedFolderIn, openDatabase, type Database, type Sql } from '../database';
import { belongsToPostgres, checkFolder, claimFolder, identityOf } from '../dataFolder';
import { filesInFolder } from '../media';
import { CommandRefusal } from '../refusal';
import { modeOf } from '../settings';
import type { Storage } from '../storage';
import { databaseUrl } from './settings';

export const DEMO_FOLDER = './.showroom-demo';
export const SHOP_FOLDER = './.showroom-data';

export function dataOption(): Option {
  const help = `the folder of media and the embedded database (default: the one that DATABASE_URL's shop last used, else ${DEMO_FOLDER})`;
  return new Option('--data <dir>', help).argParser(folderName);
}

/** An unset shell variable gives an empty name, which must not mean "keep nothing". */
export function folderName(text: string): string {
  if (text) return text;
  throw new InvalidArgumentError('Name a folder.');
}

function forgottenUrl(dataDir: string): CommandRefusal {
  return new CommandRefusal(`${dataDir} belongs to a shop on PostgreSQL. Set DATABASE_URL.`);
}

/** DATABASE_URL, or else the embedded database in the folder. */
export function openDatabaseFor(dataDir: string): Promise<Database> {
  const url = databaseUrl();
  if (!url && belongsToPostgres(dataDir)) throw forgottenUrl(dataDir);
  return openDatabase({ url, dataDir });
}

interface Options {
  data?: string;
  /** The command fills a shop, so it may start one. */
  mayCreate?: boolean;
  dryRun?: boolean;
}

/** Refuses to make an embedded database where a real shop was more likely meant. */
function checkNewEmbedded({ data, mayCreate }: Options): void {
  const shopFolder = data ?? SHOP_FOLDER;
  if (belongsToPostgres(shopFolder)) throw forgottenUrl(shopFolder);
  if (mayCreate) return;
  throw new CommandRefusal(
    `There is no database in ${data ?? DEMO_FOLDER}. Check --data, or set DATABASE_URL for a real shop.`,
  );
}

async function usualFolder(db: Sql): Promise<string> {
  if (!databaseUrl()) return DEMO_FOLDER;
  const { folderPath } = await identityOf(db);
  return folderPath ?? ((await modeOf(db)) === 'demo' ? DEMO_FOLDER : SHOP_FOLDER);
}

/** Opens the database for the length of a command that does not use the shop's pictures. */
export async function withDatabase<Result>(
  options: Options,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const embeddedIn = options.data ?? DEMO_FOLDER;
  const isNew = !databaseUrl() && !existsSync(embeddedFolderIn(embeddedIn));
  if (isNew) checkNewEmbedded(options);
  const db = await openDatabaseFor(embeddedIn);
  try {
    const result = await work(db);
    if (isNew) console.log(`DATABASE_URL is not set, so this made a new demo in ${embeddedIn}`);
    return result;
  } finally {
    await db.close();
  }
}

/** The same with the data folder, once the two are seen to belong together. */
export function withStorage<Result>(
  options: Options,
  work: (storage: Storage, dataDir: string) => Promise<Result>,
): Promise<Result> {
  return withDatabase(options, async (db) => {
    const dataDir = options.data ?? (await usualFolder(db.sql));
    const writes = options.mayCreate && !options.dryRun;
    if (databaseUrl()) await (writes ? claimFolder : checkFolder)(db.sql, dataDir);
    return work({ db, files: filesInFolder(dataDir) }, dataDir);
  });
}
