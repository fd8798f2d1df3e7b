import type { TransferAccount } from '@showroom/domain/api/payments';
import { Refusal } from '../refusal';
import { ownsOrder, type Viewer } from '../viewer';
import type { WholeOrder } from './read';

export function requireOwner(viewer: Viewer, order: WholeOrder): void {
  if (ownsOrder(viewer, order)) return;
  throw new Refusal('sign_in_required', "Sign in with the order's phone number to do this");
}

/** Whoever owns a mistyped phone number must not be able to redirect a guest's money. */
export function requireRefundChoice(viewer: Viewer, order: WholeOrder): void {
  if (!order.placedAsGuest || viewer.tokenOrderIds.includes(order.id)) return;
  throw new Refusal('forbidden', 'Only the device that placed this order may choose the account');
}

export function checkRefundTo(
  viewer: Viewer,
  order: WholeOrder,
  refundTo?: TransferAccount | null,
) {
  if (refundTo) requireRefundChoice(viewer, order);
}
