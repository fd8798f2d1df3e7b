import { existsSync } from 'node:fs';
import { InvalidArgumentError, Option } from 'commander';
import { embeddedFolderIn, openDatabase } from '../database';
import { filesInFolder } from '../media';
import { CommandRefusal } from '../refusal';
import { modeOf } from '../settings';
import type { Storage } from '../storage';
import { databaseUrl } from './settings';

export const DEMO_FOLDER = './.showroom-demo';
export const SHOP_FOLDER = './.showroom-data';

export function dataOption(): Option {
  const help = `the folder of media and the embedded database (default: ${DEMO_FOLDER}, or ${SHOP_FOLDER} for a real shop)`;
  return new Option('--data <dir>', help).argParser(folderName);
}

/** An unset shell variable gives an empty name, which must not mean "keep nothing". */
export function folderName(text: string): string {
  if (text) return text;
  throw new InvalidArgumentError('Name a folder.');
}

/** Opens DATABASE_URL, or else the embedded database in the folder, for the length of a command. */
export async function withStorage<Result>(
  options: { data?: string; mayCreate?: boolean },
  work: (storage: Storage, dataDir: string) => Promise<Result>,
): Promise<Result> {
  const url = databaseUrl();
  const embeddedIn = options.data ?? DEMO_FOLDER;
  if (!url && !options.mayCreate && !existsSync(embeddedFolderIn(embeddedIn))) {
    throw new CommandRefusal(
      `There is no database in ${embeddedIn}. Check --data, or set DATABASE_URL for a real shop.`,
    );
  }
  const db = await openDatabase({ url, dataDir: embeddedIn });
  try {
    const isDemo = !url || (await modeOf(db.sql)) === 'demo';
    const dataDir = options.data ?? (isDemo ? DEMO_FOLDER : SHOP_FOLDER);
    return await work({ db, files: filesInFolder(dataDir) }, dataDir);
  } finally {
    await db.close();
  }
}
