import { POINTS_KINDS } from '@showroom/domain/points';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables';
import { amount, instant, sequence } from '../database/columns';

export const pointsEntries = pgTable(
  'points_entries',
  {
    seq: sequence().primaryKey(),
    userId: userId(),
    delta: amount().notNull(),
    kind: text({ enum: POINTS_KINDS }).notNull(),
    /** The order, the reviewed product or the invited user. */
    refId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    index('points_entries_user').on(table.userId, table.seq),
    uniqueIndex('points_entries_once')
      .on(table.userId, table.kind, table.refId)
      .where(sql`${table.kind} in ('review', 'profile')`),
  ],
);

/** Outlives the account, so deleting it and signing in again earns nothing twice. */
export const bonusClaims = pgTable('bonus_claims', { claimHash: text().primaryKey() });
