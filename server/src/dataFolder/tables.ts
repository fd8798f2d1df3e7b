import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row, made with the table. */
export const shopIdentity = pgTable(
  'shop_identity',
  {
    single: boolean().primaryKey().default(true),
    /** The same in every backup of this shop, and wherever one is restored. */
    shopId: uuid().notNull().defaultRandom(),
    folderId: uuid().notNull().defaultRandom(),
    /** Where the data folder was last used. Null until there has been one. */
    folderPath: text(),
  },
  (table) => [check('shop_identity_one_row', sql`${table.single}`)],
);
