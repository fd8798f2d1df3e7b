import { PROOF_RESULTS, REFUND_CAUSES, type TransferAccount } from '@showroom/domain/api/payments';
import { PAYMENT_METHODS } from '@showroom/domain/orderSteps';
import { sql, type Column } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { amount, id, instant, sequence } from '../database/columns';
import { orderId, orders } from '../orders/tables';

export const proofs = pgTable(
  'proofs',
  {
    id: id(),
    seq: sequence(),
    /** In the queue. The next part of a payment takes the first part's. */
    place: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    orderId: orderId(),
    reference: text(),
    receiptKey: text(),
    receiptHash: text(),
    senderName: text(),
    account: jsonb().$type<TransferAccount>().notNull(),
    /** What the buyer said was sent, and what was due then. */
    amountCents: amount(),
    dueCents: amount().notNull().default(0),
    sentBy: uuid().references(() => users.id),
    submittedAt: instant().notNull(),
    result: text({ enum: PROOF_RESULTS }).notNull(),
    /** The sum of its money entries. */
    receivedCents: amount(),
    rejectReason: text(),
    reviewedBy: uuid().references(() => users.id),
    reviewedByName: text(),
    reviewedAt: instant(),
  },
  (table) => [
    index('proofs_order').on(table.orderId),
    index('proofs_reference').on(table.reference),
    index('proofs_receipt').on(table.receiptHash),
    index('proofs_queue')
      .on(table.place)
      .where(sql`${table.result} = 'pending'`),
    uniqueIndex('proofs_one_pending')
      .on(table.orderId)
      .where(sql`${table.result} = 'pending'`),
  ],
);

export const isWaitingRefund = (refund: { sentAt: Column; withdrawnAt: Column }) =>
  sql`${refund.sentAt} is null and ${refund.withdrawnAt} is null`;

/** The work of paying back. What really went is in `moneyEntries`. */
export const refunds = pgTable(
  'refunds',
  {
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    amountCents: amount().notNull(),
    cause: text({ enum: REFUND_CAUSES }).notNull(),
    refundTo: jsonb().$type<TransferAccount>(),
    /** The buyer named another account after it was claimed or sent. */
    renamed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When it stopped being owed. */
    withdrawnAt: instant(),
    reference: text(),
    /** From the claim on: the service that it is to go through, then the one that it did. */
    sentVia: text({ enum: PAYMENT_METHODS }),
    sentBy: uuid().references(() => users.id),
    sentAt: instant(),
    claimedBy: uuid().references(() => users.id),
    claimedByName: text(),
    claimedAt: instant(),
  },
  (table) => [
    index('refunds_order').on(table.orderId),
    index('refunds_queue').on(table.seq).where(isWaitingRefund(table)),
    check('refunds_amount_positive', sql`${table.amountCents} > 0`),
  ],
);

const ENTRY_KINDS = [
  'payment',
  'payment_correction',
  'refund',
  'refund_correction',
  'allowance',
  'credit_in',
  'credit_out',
] as const;

/** The books. A trigger refuses to change or delete a row, so a past day always reads the same. */
export const moneyEntries = pgTable(
  'money_entries',
  {
    /** A payment has its proof's, and a refund's first transfer has the refund's. */
    id: id(),
    seq: sequence(),
    orderId: orderId(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    /** Negative where it takes back. */
    amountCents: amount().notNull(),
    /** Null for allowances and credit, which are not cashbook money. */
    method: text({ enum: PAYMENT_METHODS }),
    reference: text(),
    senderName: text(),
    reason: text(),
    correctsId: uuid().references((): AnyPgColumn => moneyEntries.id),
    proofId: uuid().references(() => proofs.id),
    refundId: uuid().references(() => refunds.id),
    /** No key: a change can remove the line. */
    lineId: uuid(),
    /** The other side of an exchange. */
    otherOrderId: uuid().references(() => orders.id),
    staffId: uuid().references(() => users.id),
    staffName: text(),
    at: instant().notNull(),
  },
  (table) => [
    index('money_entries_order').on(table.orderId),
    index('money_entries_cashbook')
      .on(table.at)
      .where(sql`${table.method} is not null`),
  ],
);
