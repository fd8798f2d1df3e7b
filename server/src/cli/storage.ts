import { Option } from 'commander';
import { openDatabase } from '../database';
import { filesInFolder } from '../media';
import { modeOf } from '../settings';
import type { Storage } from '../shop';
import { databaseUrl } from './settings';

export const DEMO_FOLDER = './.showroom-demo';
export const SHOP_FOLDER = './.showroom-data';

export function dataOption(): Option {
  const help = `the folder of media and the embedded database (default: ${DEMO_FOLDER}, or ${SHOP_FOLDER} for a real shop)`;
  return new Option('--data <dir>', help);
}

/** Opens DATABASE_URL, or else the embedded database in the folder, for the length of a command. */
export async function withStorage<Result>(
  options: { data?: string },
  work: (storage: Storage, dataDir: string) => Promise<Result>,
): Promise<Result> {
  const url = databaseUrl();
  const db = await openDatabase({ url, dataDir: options.data ?? DEMO_FOLDER });
  try {
    const isDemo = !url || (await modeOf(db.sql)) === 'demo';
    const dataDir = options.data ?? (isDemo ? DEMO_FOLDER : SHOP_FOLDER);
    return await work({ db, files: filesInFolder(dataDir) }, dataDir);
  } finally {
    await db.close();
  }
}
