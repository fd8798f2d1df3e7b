import type { TransferAccount } from '@showroom/domain/api/payments';
import { Refusal } from '../refusal';
import { ownsOrder, requireTrusted, type Viewer } from '../viewer';
import type { WholeOrder } from './read';

export function requireOwner(viewer: Viewer, order: WholeOrder): void {
  if (ownsOrder(viewer, order)) return;
  throw new Refusal('sign_in_required', "Sign in with the order's phone number to do this");
}

/** Whoever owns a mistyped phone number must not be able to redirect a guest's money. */
export function checkRefundTo(
  viewer: Viewer,
  order: WholeOrder,
  refundTo?: TransferAccount | null,
) {
  if (refundTo) requireTrusted(viewer, order);
}
