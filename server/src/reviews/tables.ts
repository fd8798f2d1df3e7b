import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { productId } from '../catalogue/tables';
import { id, instant, sequence } from '../database/columns';

export const reviews = pgTable(
  'reviews',
  {
    id: id(),
    seq: sequence(),
    userId: userId(),
    productId: productId(),
    stars: integer().notNull(),
    text: text().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reviews_one_each').on(table.userId, table.productId),
    index('reviews_product').on(table.productId, table.seq),
    check('reviews_stars', sql`${table.stars} between 1 and 5`),
  ],
);
