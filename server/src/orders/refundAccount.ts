import type { TransferAccount } from '@showroom/domain/api/payments';
import { isUnclaimed } from '@showroom/domain/books';
import { mayNameRefundAccount } from '@showroom/domain/orderActions';
import { LIMITS } from '@showroom/domain/limits';
import { DAY } from '@showroom/domain/time';
import { eq } from 'drizzle-orm';
import { limitOf, spendAttempt } from '../limits';
import { isOpen, returns } from '../returns/tables';
import { requireTrusted, type Viewer } from '../viewer';
import { requireOwner } from './rights';
import { updateRefund } from './settle';
import { takeStep, updateOrder, wrongStatus, type HeldOrder } from './steps';

// It needs no staff, so nothing else bounds how long an order's history grows.
const namingsOf = limitOf('refund accounts', LIMITS.refundAccountsPerOrderDay, DAY);

/** For refunds to come too. A claimed one keeps its destination unless it becomes due again. */
export async function sendRefundsTo(order: HeldOrder, refundTo: TransferAccount | null) {
  await updateOrder(order, { refundTo });
  // The newest choice also replaces the one that came with an open return.
  for (const request of order.returns.filter(isOpen)) {
    await order.tx.update(returns).set({ refundTo }).where(eq(returns.id, request.id));
    request.refundTo = refundTo;
  }
  for (const refund of order.refunds) {
    await updateRefund(order, refund, isUnclaimed(refund) ? { refundTo } : { renamed: true });
  }
}

export async function nameRefundAccount(
  order: HeldOrder,
  viewer: Viewer,
  refundTo: TransferAccount | null,
): Promise<void> {
  requireOwner(viewer, order);
  requireTrusted(viewer, order);
  if (!mayNameRefundAccount(order)) {
    throw wrongStatus(order, 'No refund is waiting, or its transfer has begun');
  }
  await spendAttempt(order.tx, namingsOf(order.id));
  await sendRefundsTo(order, refundTo);
  takeStep(order, 'refund_account_named');
}
