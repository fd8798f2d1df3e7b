import { allowsStep, isUnpaid, type Fulfilment, type OrderStatus } from './orderSteps';
import { DAY, HOUR } from './time';

export const PAYMENT_WINDOW = 48 * HOUR;
export const PAYMENT_GRACE = 12 * HOUR;
export const REMINDER_LEAD = 6 * HOUR;
const LATE_PROOF_WINDOW = 7 * DAY;
const RETURN_WINDOW = 7 * DAY;

export const ORDER_ACTIONS = ['pay', 'late_proof', 'cancel', 'return', 'withdraw_return'] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export interface OrderFacts {
  status: OrderStatus;
  fulfilment: Fulfilment;
  /** When the order took its status. */
  statusAt: Date;
  paymentDeadline: Date;
  /** The first delivery; a closed return does not move it. */
  deliveredAt: Date | null;
  proofs: readonly { result: string }[];
}

export function isOverdue(order: Pick<OrderFacts, 'status' | 'paymentDeadline'>, at: number) {
  return order.status === 'pending_payment' && at >= order.paymentDeadline.getTime();
}

export function returnDeadline({ deliveredAt }: Pick<OrderFacts, 'deliveredAt'>): number | null {
  return deliveredAt && deliveredAt.getTime() + RETURN_WINDOW;
}

export function lateProofDeadline(order: Pick<OrderFacts, 'status' | 'statusAt'>): number | null {
  return order.status === 'cancelled' ? order.statusAt.getTime() + LATE_PROOF_WINDOW : null;
}

export const hasPendingProof = ({ proofs }: Pick<OrderFacts, 'proofs'>) =>
  proofs.some(({ result }) => result === 'pending');

/** What the order's status and dates let its buyer do at an instant. */
export function actionsAt(order: OrderFacts, at: number): OrderAction[] {
  const before = (deadline: number | null) => deadline !== null && at < deadline;
  const allowed: Record<OrderAction, boolean> = {
    pay: allowsStep(order, 'proof_sent') && !isOverdue(order, at),
    late_proof: before(lateProofDeadline(order)) && !hasPendingProof(order),
    cancel: allowsStep(order, 'cancelled_by_buyer') && !isOverdue(order, at),
    return: allowsStep(order, 'return_requested') && before(returnDeadline(order)),
    withdraw_return: allowsStep(order, 'return_withdrawn'),
  };
  return ORDER_ACTIONS.filter((action) => allowed[action]);
}

export function dueCentsOf(order: { status: OrderStatus; totalCents: number; paidCents: number }) {
  return isUnpaid(order.status) ? order.totalCents - order.paidCents : 0;
}

/** With no money at stake, the guest's order token is enough to cancel. */
export function guestMayCancel(order: { status: OrderStatus; paidCents: number }): boolean {
  return order.status === 'pending_payment' && order.paidCents === 0;
}

/** An approval can be undone while the order is only confirmed and no money is on its way back. */
export function mayTakeBackApproval(order: {
  status: OrderStatus;
  refunds: readonly { sentAt: unknown; claimedAt: unknown }[];
}): boolean {
  const untouched = order.refunds.every(({ sentAt, claimedAt }) => !sentAt && !claimedAt);
  return order.status === 'confirmed' && untouched;
}

/** A claim never runs out by itself: the money may have gone though nobody recorded it. */
export function mayReleaseRefund(
  refund: { claimedBy: string | null },
  staff: { id: string; owner: boolean },
): boolean {
  return staff.owner || refund.claimedBy === staff.id;
}
