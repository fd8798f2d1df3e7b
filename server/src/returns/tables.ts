import { RETURN_STATUSES, type RefundTo, type ReturnLine } from '@showroom/domain/api/orders';
import { sql, type Column } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { amount, id, instant, sequence } from '../database/columns';
import { orderId } from '../orders/tables';

export const OPEN = ['requested', 'approved'] as const;

// Literals, since an index's condition takes no parameters.
export const isOpenReturn = (status: Column) => sql`${status} in ('${sql.raw(OPEN.join("', '"))}')`;

export const returns = pgTable(
  'returns',
  {
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    status: text({ enum: RETURN_STATUSES }).notNull(),
    lines: jsonb().$type<ReturnLine[]>().notNull(),
    reason: text().notNull(),
    photoKeys: text().array().notNull(),
    refundTo: jsonb().$type<RefundTo>(),
    staffNote: text(),
    refundCents: amount().notNull(),
    pointsRestored: amount().notNull(),
    pointsReversed: amount().notNull(),
    feeRefunded: boolean().notNull().default(false),
    requestedAt: instant().notNull(),
  },
  (table) => [
    index('returns_order').on(table.orderId),
    index('returns_queue').on(table.seq).where(isOpenReturn(table.status)),
    uniqueIndex('returns_one_open').on(table.orderId).where(isOpenReturn(table.status)),
  ],
);
