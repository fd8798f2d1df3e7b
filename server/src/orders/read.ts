import { asc, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { prepared, type Sql } from '../database';
import { proofs, refunds } from '../payments/tables';
import { found } from '../refusal';
import { returns } from '../returns/tables';
import { orderEvents, orderLines, orders } from './tables';

/** Orders with all their parts, newest first, in one statement and so from one snapshot. */
export function readOrders(db: Sql, where: SQL | undefined, limit?: number) {
  return db.query.orders.findMany({
    where,
    limit,
    orderBy: desc(orders.seq),
    with: {
      account: true,
      lines: { orderBy: asc(orderLines.position) },
      events: { orderBy: asc(orderEvents.seq), columns: { seq: false, orderId: false } },
      proofs: { orderBy: asc(proofs.seq) },
      refunds: { where: isNull(refunds.withdrawnAt), orderBy: asc(refunds.seq) },
      returns: { orderBy: asc(returns.seq) },
    },
  });
}

export type WholeOrder = Omit<Awaited<ReturnType<typeof readOrders>>[number], 'seq'>;

const orderById = prepared('order_by_id', (db) =>
  readOrders(db, eq(orders.id, sql.placeholder('id'))),
);

export async function readOrder(db: Sql, id: string): Promise<WholeOrder> {
  const [order] = await orderById(db).execute({ id });
  return found(order, 'Order');
}

export function partOf<Part extends { id: string }>(parts: Part[], id: string): Part {
  return found(
    parts.find((part) => part.id === id),
    'Record',
  );
}
