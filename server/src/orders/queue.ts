import type { Page, PageQuery } from '@showroom/domain/api/fields';
import { and, sql, type Column, type SQL } from 'drizzle-orm';
import { isAnyOf, paging, type Sql } from '../database';
import type { proofs, refunds } from '../payments/tables';
import type { returns } from '../returns/tables';
import { readOrders, type WholeOrder } from './read';
import { orders } from './tables';

export interface Queue {
  table: typeof proofs | typeof refunds | typeof returns;
  waiting: SQL;
  /** What it is ordered by, if not by arrival. */
  place?: Column;
}

/** A page of a staff queue, oldest first: the id of each waiting record, with its whole order. */
export async function queuePage(
  db: Sql,
  { table, waiting, place = table.seq }: Queue,
  query: PageQuery,
): Promise<Page<{ id: string; order: WholeOrder }>> {
  const pages = paging(place, query, 'oldest');
  const rows = await db
    .select({ id: table.id, seq: sql`${place}`.mapWith(Number), orderId: table.orderId })
    .from(table)
    .where(and(waiting, pages.after))
    .orderBy(pages.order)
    .limit(pages.limit);
  const page = pages.of(rows, (row) => row);
  const orderIds = page.items.map(({ orderId }) => orderId);
  const whole = await readOrders(db, isAnyOf(orders.id, orderIds));
  const items = page.items.flatMap(({ id, orderId }) =>
    whole.filter((order) => order.id === orderId).map((order) => ({ id, order })),
  );
  return { ...page, items };
}

export function orderHeading(order: WholeOrder) {
  return {
    orderId: order.id,
    orderNumber: order.number,
    orderStatus: order.status,
    contactName: order.contactName,
    contactPhone: order.contactPhone,
  };
}
