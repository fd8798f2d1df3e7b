import { boolean, index, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { variantId } from '../catalogue/tables';
import { instant, sequence } from '../database/columns';

export const favourites = pgTable(
  'favourites',
  {
    seq: sequence(),
    userId: userId(),
    variantId: variantId(),
    alertPrice: boolean().notNull().default(true),
    alertStock: boolean().notNull().default(true),
    priceAtSaveCents: integer().notNull(),
    stockAlertedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.variantId] }),
    index('favourites_variant').on(table.variantId),
  ],
);
