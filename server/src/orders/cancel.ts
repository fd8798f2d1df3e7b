import type { TransferAccount } from '@showroom/domain/api/payments';
import { guestMayCancel } from '@showroom/domain/orderActions';
import { sumQuantities } from '@showroom/domain/totals';
import { moveStock } from '../catalogue';
import { restorePoints } from '../rewards';
import type { Viewer } from '../viewer';
import { sendRefundsTo } from './refundAccount';
import { checkRefundTo, requireOwner } from './rights';
import { settleOrder } from './settle';
import { requireStep, takeStep, type HeldOrder } from './steps';

export async function cancelOrder(
  order: HeldOrder,
  step: 'cancelled_by_buyer' | 'cancelled_by_staff' | 'expired',
  { note, at, restock = true }: { note?: string | null; at?: Date; restock?: boolean },
): Promise<void> {
  const { tx } = order;
  takeStep(order, step, { note, at });
  await restorePoints(tx, order, order.pointsUsed);
  if (restock) {
    await moveStock(
      tx,
      sumQuantities(order.lines, (line) => line.variantId),
    );
  }
  await settleOrder(order, { cause: 'cancellation' });
}

export async function cancelAsBuyer(
  order: HeldOrder,
  viewer: Viewer,
  { reason, refundTo }: { reason?: string | null; refundTo?: TransferAccount | null },
): Promise<void> {
  requireStep(order, 'cancelled_by_buyer');
  if (!guestMayCancel(order)) requireOwner(viewer, order);
  checkRefundTo(viewer, order, refundTo);
  if (refundTo) await sendRefundsTo(order, refundTo);
  await cancelOrder(order, 'cancelled_by_buyer', { note: reason });
}
