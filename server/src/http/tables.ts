import { sql, type Column } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { instant, sequence } from '../database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    keyHash: text().primaryKey(),
    requestHash: text().notNull(),
    answer: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('idempotency_keys_expiry').on(table.expiresAt)],
);

/** The id in an action's path. */
export const subjectOf = (input: Column) => sql`(${input} -> 'params' ->> 'id')`;

export const staffActions = pgTable(
  'staff_actions',
  {
    seq: sequence().primaryKey(),
    staffId: userId(),
    action: text().notNull(),
    input: jsonb(),
    at: instant().notNull(),
  },
  (table) => [index('staff_actions_subject').on(subjectOf(table.input))],
);
