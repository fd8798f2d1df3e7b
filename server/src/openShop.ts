import { openCatalogue } from './catalogue';
import { seedDemo } from './demo';
import { foundShop } from './settings';
import type { Shop } from './shop';
import type { Storage } from './storage';

export async function openShop(
  storage: Storage,
  mode: Shop['mode'],
  dataDir?: string,
): Promise<Shop> {
  const { db, files } = storage;
  await foundShop(db, mode.kind, mode.kind === 'demo' ? (tx) => seedDemo(tx, files) : undefined);
  return { db, files, mode, catalogue: await openCatalogue(db, dataDir) };
}
