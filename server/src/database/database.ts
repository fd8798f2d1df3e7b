import { join } from 'node:path';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ChangeFeed } from './changes';
import type { schema } from './schema';

/** A drizzle handle: the database's own, or a transaction's. */
export type Sql = PgDatabase<PgQueryResultHKT, typeof schema>;

export const embeddedFolderIn = (dataDir: string) => join(dataDir, 'database');

export type Transact = <Result>(work: (tx: Sql) => Promise<Result>) => Promise<Result>;

export interface Database {
  /** For statements outside a transaction. Used inside one, it hangs the embedded database. */
  sql: Sql;
  /**
   * Gives up within seconds on a lock or a statement. The work may run again after a deadlock or a
   * wait for a lock, so it must touch nothing but the database.
   */
  transaction: Transact;
  /** For an import, a backup or the like: it takes as long as it needs, while its process lives. */
  longTransaction: Transact;
  changes: ChangeFeed;
  close(): Promise<void>;
}
