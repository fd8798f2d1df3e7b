import type { Page, PageQuery } from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import { and, type SQL } from 'drizzle-orm';
import { paging, type Database } from '../database';
import type { Viewer } from '../viewer';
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
