import type { AddressCopy, RefundTo, ShowroomCopy } from '@showroom/domain/api/orders';
import {
  FULFILMENTS,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  type OrderStep,
} from '@showroom/domain/orderSteps';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    accessTokenHash: text().unique('orders_access_token_unique'),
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
    paidCents: amount().notNull().default(0),
    refundedCents: amount().notNull().default(0),
    /** Where the buyer asked, on cancelling, for money to go. */
    refundTo: jsonb().$type<RefundTo>(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusAt: instant().notNull(),
    paymentDeadline: instant().notNull(),
    reminded: boolean().notNull().default(false),
    deliveredAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('orders_user')
      .on(table.userId, table.seq)
      .where(sql`${table.userId} is not null`),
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
      'orders_refunds_within_paid',
      sql`${table.refundedCents} between 0 and ${table.paidCents}`,
    ),
  ],
);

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
    at: instant().notNull(),
  },
  (table) => [index('order_events_order').on(table.orderId)],
);
