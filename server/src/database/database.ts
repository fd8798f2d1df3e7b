import { join } from 'node:path';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ChangeFeed } from './changes';
import type { schema } from './schema';

/** A drizzle handle: the database's own, or a transaction's. */
export type Sql = PgDatabase<PgQueryResultHKT, typeof schema>;

export const embeddedFolderIn = (dataDir: string) => join(dataDir, 'database');

export interface Database {
  /** For statements outside a transaction. Used inside one, it hangs the embedded database. */
  sql: Sql;
  /** The work may run again after a deadlock, so it must touch nothing but the database. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  changes: ChangeFeed;
  close(): Promise<void>;
}
