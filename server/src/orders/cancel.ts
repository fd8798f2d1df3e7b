import type { RefundTo } from '@showroom/domain/api/orders';
import { guestMayCancel } from '@showroom/domain/orderActions';
import { unrefundedCents } from '@showroom/domain/refunds';
import { sumQuantities } from '@showroom/domain/totals';
import { and, eq, isNull } from 'drizzle-orm';
import { ownsOrder, type Viewer } from '../accounts/viewer';
import { moveStock } from '../catalogue';
import { refunds } from '../payments/tables';
import { Refusal } from '../refusal';
import { addPoints } from '../rewards';
import type { WholeOrder } from './read';
import { oweRefund } from './refundDue';
import { requireStep, takeStep, updateOrder, type HeldOrder } from './steps';

export async function cancelOrder(
  order: HeldOrder,
  step: 'cancelled_by_buyer' | 'cancelled_by_staff' | 'expired',
  { note, at, restock = true }: { note?: string | null; at?: Date; restock?: boolean },
): Promise<void> {
  const { tx, userId } = order;
  takeStep(order, step, { note, at });
  if (userId) {
    await addPoints(tx, { userId, delta: order.pointsUsed, kind: 'reversal', refId: order.id });
  }
  if (restock) {
    await moveStock(
      tx,
      sumQuantities(order.lines, (line) => line.variantId),
    );
  }
  await oweRefund(order, unrefundedCents(order), 'cancellation');
}

export function requireOwner(viewer: Viewer, order: WholeOrder): void {
  if (ownsOrder(viewer, order)) return;
  throw new Refusal('sign_in_required', "Sign in with the order's phone number to do this");
}

/** Whoever owns a mistyped phone number must not be able to redirect a guest's money. */
export function checkRefundTo(viewer: Viewer, order: WholeOrder, refundTo?: RefundTo | null) {
  if (!refundTo || !order.placedAsGuest || viewer.tokenOrderIds.includes(order.id)) return;
  throw new Refusal('forbidden', 'Only the device that placed this order may choose the account');
}

export async function cancelAsBuyer(
  order: HeldOrder,
  viewer: Viewer,
  { reason, refundTo }: { reason?: string | null; refundTo?: RefundTo | null },
): Promise<void> {
  requireStep(order, 'cancelled_by_buyer');
  if (!guestMayCancel(order)) requireOwner(viewer, order);
  checkRefundTo(viewer, order, refundTo);
  if (refundTo) {
    await updateOrder(order, { refundTo });
    await order.tx
      .update(refunds)
      .set({ refundTo })
      .where(and(eq(refunds.orderId, order.id), isNull(refunds.sentAt)));
  }
  await cancelOrder(order, 'cancelled_by_buyer', { note: reason });
}
