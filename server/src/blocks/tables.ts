import { pgTable, text } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { instant, sequence } from '../database/columns';

export const blockedPhones = pgTable('blocked_phones', {
  phone: text().primaryKey(),
  seq: sequence(),
  reason: text().notNull(),
  blockedBy: userId(),
  at: instant().notNull(),
});
