import type { Page, PageQuery } from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import { parseMobile } from '@showroom/domain/phone';
import { parseOrderNumber, parseReference } from '@showroom/domain/typed';
import { and, eq, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Viewer } from '../accounts/viewer';
import { isAnyOf, paging, type Database, type Sql } from '../database';
import { proofs, refunds } from '../payments/tables';
import { upToDate } from './hold';
import { readOrders } from './read';
import { orders } from './tables';
import { orderView } from './view';

export async function listOrders(
  db: Database,
  viewer: Viewer,
  where: SQL | undefined,
  query: PageQuery,
): Promise<Page<Order>> {
  const pages = paging(orders.seq, query);
  const rows = await readOrders(db.sql, and(where, pages.after), pages.limit);
  return pages.of(await Promise.all(rows.map((order) => upToDate(db, order))), (order) =>
    orderView(order, viewer),
  );
}

/** The text is tried as an order number, a phone and a transfer reference, each by its index. */
export async function matchingOrders(db: Sql, text: string): Promise<SQL> {
  const reference = parseReference(text) ?? '';
  const ofOrders = (where: SQL) => db.select({ id: orders.id }).from(orders).where(where);
  const matches = await unionAll(
    ofOrders(eq(orders.number, parseOrderNumber(text) ?? '')),
    ofOrders(eq(orders.contactPhone, parseMobile(text) ?? '')),
    db.select({ id: proofs.orderId }).from(proofs).where(eq(proofs.reference, reference)),
    db.select({ id: refunds.orderId }).from(refunds).where(eq(refunds.reference, reference)),
  );
  return isAnyOf(
    orders.id,
    matches.map(({ id }) => id),
  );
}
