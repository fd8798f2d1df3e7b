import { PROOF_RESULTS, REFUND_CAUSES, type RefundTo } from '@showroom/domain/api/orders';
import { PAYMENT_METHODS } from '@showroom/domain/orderSteps';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, id, instant, sequence } from '../database/columns';
import { orderId } from '../orders/tables';

export const proofs = pgTable(
  'proofs',
  {
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    reference: text(),
    receiptKey: text(),
    receiptHash: text(),
    senderName: text(),
    account: jsonb().$type<RefundTo>().notNull(),
    submittedAt: instant().notNull(),
    result: text({ enum: PROOF_RESULTS }).notNull(),
    receivedCents: amount(),
    rejectReason: text(),
    reviewedBy: uuid().references(() => users.id),
    reviewedAt: instant(),
  },
  (table) => [
    index('proofs_order').on(table.orderId),
    index('proofs_reference').on(table.reference),
    index('proofs_receipt').on(table.receiptHash),
    index('proofs_reviewed').on(table.reviewedAt),
    index('proofs_queue')
      .on(table.seq)
      .where(sql`${table.result} = 'pending'`),
    uniqueIndex('proofs_one_pending')
      .on(table.orderId)
      .where(sql`${table.result} = 'pending'`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    amountCents: amount().notNull(),
    cause: text({ enum: REFUND_CAUSES }).notNull(),
    refundTo: jsonb().$type<RefundTo>(),
    createdAt: instant().notNull(),
    reference: text(),
    sentVia: text({ enum: PAYMENT_METHODS }),
    sentBy: uuid().references(() => users.id),
    sentAt: instant(),
    claimedBy: uuid().references(() => users.id),
    claimedAt: instant(),
  },
  (table) => [
    index('refunds_order').on(table.orderId),
    index('refunds_sent').on(table.sentAt),
    index('refunds_reference').on(table.reference),
    index('refunds_queue')
      .on(table.seq)
      .where(sql`${table.sentAt} is null`),
    check('refunds_amount_positive', sql`${table.amountCents} > 0`),
  ],
);
