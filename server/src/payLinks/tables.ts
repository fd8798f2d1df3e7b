import { pgTable, text } from 'drizzle-orm/pg-core';
import { orderId } from '../orders/tables';

export const payLinks = pgTable('pay_links', {
  tokenHash: text().primaryKey(),
  orderId: orderId(),
});
