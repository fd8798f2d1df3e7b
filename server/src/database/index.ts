import type { Database } from './database';

export type { Changed } from './changes';
export { embeddedFolderIn, type Database, type Sql } from './database';
export { causeOf, isOutage, sqlState, UNIQUE_VIOLATION } from './failures';
export { isAnyOf, lockNames, only, paging, placeholders, prepared } from './statements';
export { announce, sendAhead, together } from './transaction';

/** PostgreSQL when there is a URL, else the embedded database: in a folder, or in memory. */
export async function openDatabase(place: { url?: string; dataDir?: string }): Promise<Database> {
  if (place.url) return (await import('./postgres')).openPostgres(place.url);
  const { openEmbedded, openInMemory } = await import('./embedded');
  return place.dataDir ? openEmbedded(place.dataDir) : openInMemory();
}
