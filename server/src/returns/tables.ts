import type { TransferAccount } from '@showroom/domain/api/payments';
import { RETURN_STATUSES, type ReturnedLine } from '@showroom/domain/api/returns';
import { sql, type Column } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, id, instant, sequence } from '../database/columns';
import { orderId, orders } from '../orders/tables';

export const OPEN = ['requested', 'approved'] as const;

export const isOpen = ({ status }: { status: string }) => OPEN.some((open) => open === status);

// Literals, since an index's condition takes no parameters.
export const isOpenReturn = (status: Column) => sql`${status} in ('${sql.raw(OPEN.join("', '"))}')`;

export const returns = pgTable(
  'returns',
  {
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    status: text({ enum: RETURN_STATUSES }).notNull(),
    lines: jsonb().$type<ReturnedLine[]>().notNull(),
    reason: text().notNull(),
    photoKeys: text().array().notNull(),
    refundTo: jsonb().$type<TransferAccount>(),
    staffNote: text(),
    refundCents: amount().notNull(),
    dueCents: amount().notNull().default(0),
    creditCents: amount().notNull().default(0),
    /** Once received: the exchanged units' money, which is the most that ever moves as credit. */
    exchangedCents: amount().notNull().default(0),
    pointsRestored: amount().notNull(),
    pointsReversed: amount().notNull(),
    feeRefunded: boolean().notNull().default(false),
    exchangeOrderId: uuid().references(() => orders.id),
    exchangeOrderNumber: text(),
    requestedBy: uuid().references(() => users.id),
    requestedAt: instant().notNull(),
  },
  (table) => [
    index('returns_order').on(table.orderId),
    index('returns_queue').on(table.seq).where(isOpenReturn(table.status)),
    uniqueIndex('returns_one_open').on(table.orderId).where(isOpenReturn(table.status)),
  ],
);

/** Rows of `variant_id` and `qty`: the units that open returns hold for their exchanges. */
export const unitsHeldForExchanges = sql`select part."exchangeFor" as variant_id, part.qty
  from ${returns}, jsonb_to_recordset(${returns.lines}) as part("exchangeFor" uuid, qty int)
  where ${isOpenReturn(returns.status)} and part."exchangeFor" is not null`;
