import type { CancelledOrders } from '@showroom/domain/api/access';
import { isClearable } from '@showroom/domain/orderActions';
import { and, asc, inArray, type SQL } from 'drizzle-orm';
import type { Sql } from '../database';
import { cancelOrder, holdOrder, type StaffHeldOrder } from '../orders';
import { orders } from '../orders/tables';
import { dismissProofs } from '../payments';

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
    .where(and(which, inArray(orders.status, ['pending_payment', 'payment_review'])))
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
