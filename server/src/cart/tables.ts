import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { variantId } from '../catalogue/tables';
import { sequence } from '../database/columns';

/** An account's cart. A guest's stays on the phone until sign-in. */
export const cartLines = pgTable(
  'cart_lines',
  { seq: sequence(), userId: userId(), variantId: variantId(), qty: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.variantId] })],
);
