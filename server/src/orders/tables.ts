import type { AddressCopy, OrderChange, ShowroomCopy } from '@showroom/domain/api/orders';
import type { TransferAccount } from '@showroom/domain/api/payments';
import {
  FULFILMENTS,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  type OrderStep,
} from '@showroom/domain/orderSteps';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { variantId } from '../catalogue/tables';
import { amount, id, instant, sequence } from '../database/columns';

export const orders = pgTable(
  'orders',
  {
    id: id(),
    seq: sequence().unique(),
    number: text().notNull().unique(),
    userId: uuid().references(() => users.id),
    placedAsGuest: boolean().notNull(),
    /** An exchange order shares its first order's. */
    accessTokenHash: text(),
    /** A hash of the network address that a guest ordered from. */
    guestNetwork: text(),
    phoneCorrected: boolean().notNull().default(false),
    exchangeOfOrderId: uuid().references((): AnyPgColumn => orders.id),
    exchangeOfOrderNumber: text(),
    contactName: text().notNull(),
    contactPhone: text().notNull(),
    fulfilment: text({ enum: FULFILMENTS }).notNull(),
    address: jsonb().$type<AddressCopy>(),
    showroom: jsonb().$type<ShowroomCopy>(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    subtotalCents: amount().notNull(),
    deliveryFeeCents: amount().notNull(),
    pointsUsed: amount().notNull(),
    totalCents: amount().notNull(),
    /** The purchase points given for it, with any that a former account spent. */
    pointsEarned: amount().notNull().default(0),
    // Running totals of its money entries, kept by `addEntry`.
    paidCents: amount().notNull().default(0),
    creditInCents: amount().notNull().default(0),
    creditOutCents: amount().notNull().default(0),
    // Its last settlement, kept by `settleOrder` so that SQL can ask.
    dueCents: amount().notNull().default(0),
    heldCents: amount().notNull().default(0),
    wasConfirmed: boolean().notNull().default(false),
    /** Since when nothing has been due. */
    settledAt: instant(),
    /** The shop's accounts that the buyer was shown before the current one. */
    formerAccounts: jsonb().$type<TransferAccount[]>().notNull().default([]),
    /** Where the buyer last asked for money to go. */
    refundTo: jsonb().$type<TransferAccount>(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusAt: instant().notNull(),
    paymentDeadline: instant().notNull(),
    reminded: boolean().notNull().default(false),
    deliveryDay: date(),
    deliveryNote: text(),
    deliveredAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('orders_user')
      .on(table.userId, table.seq)
      .where(sql`${table.userId} is not null`),
    index('orders_access_token')
      .on(table.accessTokenHash)
      .where(sql`${table.accessTokenHash} is not null`),
    index('orders_guest_network')
      .on(table.guestNetwork)
      .where(sql`${table.guestNetwork} is not null`),
    index('orders_due')
      .on(table.seq)
      .where(sql`${table.dueCents} > 0`),
    index('orders_phone').on(table.contactPhone, table.seq),
    index('orders_status').on(table.status, table.seq),
    index('orders_deadline')
      .on(table.reminded, table.paymentDeadline)
      .where(sql`${table.status} = 'pending_payment'`),
    check(
      'orders_total_adds_up',
      sql`${table.totalCents} = ${table.subtotalCents} + ${table.deliveryFeeCents} - ${table.pointsUsed}`,
    ),
    check(
      'orders_credit_within_paid',
      sql`${table.creditInCents} between 0 and ${table.paidCents}`,
    ),
  ],
);

/** `hasExpired` spares an order that was once confirmed and still has money on it. */
export const expirable = sql`(not ${orders.wasConfirmed} or ${orders.heldCents} <= 0)`;

export const orderId = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderLines = pgTable(
  'order_lines',
  {
    id: id(),
    orderId: orderId(),
    position: integer().notNull(),
    variantId: variantId(),
    productId: uuid().notNull(),
    name: text().notNull(),
    nameEn: text().notNull(),
    sku: text().notNull(),
    colour: text(),
    sizeLabel: text(),
    fabric: text(),
    imageKey: text(),
    unitPriceCents: integer().notNull(),
    qty: integer().notNull(),
    returnedQty: integer().notNull().default(0),
    /** On the units that are kept. */
    allowanceCents: amount().notNull().default(0),
  },
  (table) => [
    index('order_lines_order').on(table.orderId),
    check('order_lines_returned_within_qty', sql`${table.returnedQty} between 0 and ${table.qty}`),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    seq: sequence().primaryKey(),
    orderId: orderId(),
    step: text().$type<OrderStep>().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    note: text(),
    amountCents: amount(),
    change: jsonb().$type<OrderChange>(),
    staffName: text(),
    at: instant().notNull(),
  },
  (table) => [index('order_events_order').on(table.orderId)],
);
