import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../database/columns';

export const attempts = pgTable(
  'attempts',
  { seq: sequence().primaryKey(), subject: text().notNull(), expiresAt: instant().notNull() },
  (table) => [
    index('attempts_subject').on(table.subject),
    index('attempts_expiry').on(table.expiresAt),
  ],
);
