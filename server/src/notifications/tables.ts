import { NOTIFICATION_KINDS, type Notification } from '@showroom/domain/api/notifications';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, sequence } from '../database/columns';
import { orders } from '../orders/tables';

export type NotificationFacts = Omit<Notification, 'id' | 'kind' | 'at' | 'orderId'>;

export const notifications = pgTable(
  'notifications',
  {
    seq: sequence().primaryKey(),
    userId: uuid().references(() => users.id),
    orderId: uuid().references(() => orders.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    facts: jsonb().$type<NotificationFacts>().notNull(),
    at: instant().notNull(),
    /** When to try its SMS next. Null when it has none, or the gateway has taken it. */
    smsDueAt: instant(),
    /** Set when its SMS goes elsewhere than to its order's phone. */
    smsTo: text(),
  },
  (table) => [
    index('notifications_user')
      .on(table.userId, table.seq)
      .where(sql`${table.userId} is not null`),
    index('notifications_order').on(table.orderId),
    index('notifications_age').on(table.at),
    index('notifications_sms')
      .on(table.smsDueAt)
      .where(sql`${table.smsDueAt} is not null`),
  ],
);
