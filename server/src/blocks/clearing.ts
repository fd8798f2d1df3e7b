import type { CancelledOrders, UnpaidOrder } from '@showroom/domain/api/access';
import type { Page, PageQuery } from '@showroom/domain/api/fields';
import { isClearable } from '@showroom/domain/orderActions';
import { UNPAID_STATUSES } from '@showroom/domain/orderSteps';
import { and, asc, eq, inArray, lte, min, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { paging, type Sql } from '../database';
import { cancelOrder, holdOrder, type StaffHeldOrder } from '../orders';
import { orders } from '../orders/tables';
import { dismissProofs } from '../payments';
import { proofs } from '../payments/tables';

const isUnpaid = inArray(orders.status, UNPAID_STATUSES);

export async function clearableOrders(db: Sql, query: PageQuery): Promise<Page<UnpaidOrder>> {
  const { id, seq, number, contactName, contactPhone, totalCents, createdAt } = orders;
  // A network goes by its first order. Its hash would give the address away to anyone who tried all.
  const peer = alias(orders, 'peer');
  const first = db
    .select({ seq: min(peer.seq) })
    .from(peer)
    .where(eq(peer.guestNetwork, orders.guestNetwork));
  const pages = paging(seq, query);
  const rows = await db
    .select({
      ...{ id, seq, number, contactName, contactPhone, totalCents, createdAt },
      underReview: sql<boolean>`${proofs.id} is not null`,
      reference: proofs.reference,
      network: sql`${first}`.mapWith(Number),
    })
    .from(orders)
    .leftJoin(proofs, and(eq(proofs.orderId, id), eq(proofs.result, 'pending')))
    .where(and(isUnpaid, lte(orders.heldCents, 0), pages.after))
    .orderBy(pages.order)
    .limit(pages.limit);
  return pages.of(rows, ({ seq, ...order }) => ({
    ...order,
    createdAt: order.createdAt.toISOString(),
  }));
}

/** Cancels those of `which` that are unpaid and hold no money, and takes their proofs off the queue. */
export async function clearOrders(
  tx: Sql,
  which: SQL | undefined,
  { staff, reason }: { staff: StaffHeldOrder['staff']; reason: string },
): Promise<CancelledOrders> {
  // All at once, since orders are locked before any account or variant.
  const unpaid = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(which, isUnpaid))
    .orderBy(asc(orders.id))
    .for('no key update');
  const cancelledOrderIds: string[] = [];
  for (const { id } of unpaid) {
    const order = { ...(await holdOrder(tx, id)), staff };
    if (!isClearable(order)) continue;
    await dismissProofs(order, reason);
    await cancelOrder(order, 'cancelled_by_staff', { note: reason });
    cancelledOrderIds.push(id);
  }
  return { cancelledOrderIds };
}
