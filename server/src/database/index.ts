import type { Database } from './database';
import { unlessFromLaterVersion } from './migrations';

export type { Changed } from './changes';
export { embeddedFolderIn, type Database, type Sql } from './database';
export { isOutage, sqlState } from './failures';
export { shippedMigrations, tablesAfter, type Migration } from './migrations';
export {
  isAnyOf,
  listArgument,
  lockNames,
  only,
  paging,
  placeholders,
  prepared,
  rowsArgument,
  sweepRows,
} from './statements';
export { announce, sendAhead, together } from './transaction';

/** PostgreSQL when there is a URL, else the embedded database: in a folder, or in memory. */
export async function openDatabase(place: { url?: string; dataDir?: string }): Promise<Database> {
  if (place.url) {
    const { openPostgres } = await import('./postgres');
    return unlessFromLaterVersion(await openPostgres(place.url));
  }
  const { openEmbedded, openInMemory } = await import('./embedded');
  return place.dataDir ? unlessFromLaterVersion(await openEmbedded(place.dataDir)) : openInMemory();
}
