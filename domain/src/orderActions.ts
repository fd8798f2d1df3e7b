/** Who may do what to an order, and until when. */
import { hasPendingProof, isUnclaimed, type Books } from './books';
import { LIMITS } from './limits';
import {
  allowsStep,
  isUnpaid,
  previousFulfilmentStep,
  type Fulfilment,
  type OrderStatus,
} from './orderSteps';
import { DAY, HOUR } from './time';

export const PAYMENT_WINDOW = 48 * HOUR;
export const PAYMENT_GRACE = 12 * HOUR;
export const REMINDER_LEAD = 6 * HOUR;
const LONGEST_EXTENSION = 14 * DAY;
export const LATE_PROOF_WINDOW = 7 * DAY;
export const RETURN_WINDOW = 7 * DAY;
const UNDELIVER_WINDOW = 24 * HOUR;

export const ORDER_ACTIONS = [
  'pay',
  'late_proof',
  'change',
  'cancel',
  'return',
  'withdraw_return',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

/** The server's dates, or the API's. */
type Instant = Date | string;
const timeOf = (instant: Instant) => new Date(instant).getTime();

export interface OrderFacts extends Pick<Books, 'refunds' | 'returns'> {
  proofs: readonly { result: string; receivedCents: number | null }[];
  status: OrderStatus;
  fulfilment: Fulfilment;
  /** When the order took its status. */
  statusAt: Instant;
  paymentDeadline: Instant;
  /** The delivery; a closed return does not move it. */
  deliveredAt: Instant | null;
  dueCents: number;
  heldCents: number;
  wasConfirmed: boolean;
}

type Facts<Names extends keyof OrderFacts> = Pick<OrderFacts, Names>;

/** Money is due past the deadline, and no proof of it waits. */
export function isOverdue(order: Facts<'dueCents' | 'paymentDeadline' | 'proofs'>, at: number) {
  return order.dueCents > 0 && !hasPendingProof(order) && at >= timeOf(order.paymentDeadline);
}

/** An order that was once confirmed and still has money on it never cancels itself. */
export function hasExpired(
  order: Facts<'status' | 'paymentDeadline' | 'wasConfirmed' | 'heldCents'>,
  at: number,
): boolean {
  const kept = order.wasConfirmed && order.heldCents > 0;
  return order.status === 'pending_payment' && !kept && at >= timeOf(order.paymentDeadline);
}

export function returnDeadline({ deliveredAt }: Facts<'deliveredAt'>): number | null {
  return deliveredAt ? timeOf(deliveredAt) + RETURN_WINDOW : null;
}

export function lateProofDeadline(order: Facts<'status' | 'statusAt'>): number | null {
  return order.status === 'cancelled' ? timeOf(order.statusAt) + LATE_PROOF_WINDOW : null;
}

const before = (deadline: number | null, at: number) => deadline !== null && at < deadline;

/** A payment corrected to 0 is not one of them: the slip may have been the cashier's own. */
export function rejectionsOf({ proofs }: Facts<'proofs'>): number {
  return proofs.filter(({ result, receivedCents }) => result === 'rejected' && receivedCents !== 0)
    .length;
}

/** After these the buyer calls the shop, and staff record the payment themselves. */
export const proofsExhausted = (order: Facts<'proofs'>) =>
  rejectionsOf(order) >= LIMITS.rejectedProofs;

/** Whether a transfer is expected, or may still be shown, and no proof waits. */
export function awaitsProof(order: OrderFacts, at: number): boolean {
  if (hasPendingProof(order) || hasExpired(order, at)) return false;
  return order.dueCents > 0 || before(lateProofDeadline(order), at);
}

const takesProof = (order: OrderFacts, at: number) =>
  awaitsProof(order, at) && !proofsExhausted(order);

/** What the order's status and dates let its buyer do at an instant. */
export function actionsAt(order: OrderFacts, at: number): OrderAction[] {
  const allowed: Record<OrderAction, boolean> = {
    pay: takesProof(order, at) && order.status !== 'cancelled',
    late_proof: takesProof(order, at) && order.status === 'cancelled',
    change: allowsStep(order, 'changed_by_buyer') && !hasExpired(order, at),
    cancel: allowsStep(order, 'cancelled_by_buyer') && !hasExpired(order, at),
    return: allowsStep(order, 'return_requested') && before(returnDeadline(order), at),
    withdraw_return: allowsStep(order, 'return_withdrawn'),
  };
  return ORDER_ACTIONS.filter((action) => allowed[action]);
}

/** With no money at stake, the guest's order token is enough to cancel. */
export function guestMayCancel(order: { status: OrderStatus; paidCents: number }): boolean {
  return order.status === 'pending_payment' && order.paidCents === 0;
}

/** What staff may cancel in bulk, by a block or many at once: unpaid, with no money on it. */
export function isClearable({ status, heldCents }: Facts<'status' | 'heldCents'>): boolean {
  return isUnpaid(status) && heldCents <= 0;
}

export const mayNameRefundAccount = ({ refunds }: Facts<'refunds'>) => refunds.some(isUnclaimed);

/** Money may be leaving this minute, so what it was worked out from must not move. */
export const hasClaimedRefund = ({ refunds }: Facts<'refunds'>) =>
  refunds.some(({ claimedAt, sentAt }) => claimedAt && !sentAt);

export function mayCorrect(order: Facts<'refunds'>, proof: { receivedCents: number | null }) {
  return proof.receivedCents !== null && !hasClaimedRefund(order);
}

export function mayReopen(order: Facts<'status' | 'fulfilment' | 'refunds'>): boolean {
  return allowsStep(order, 'reopened') && !hasClaimedRefund(order);
}

export const mayExtendDeadline = ({ dueCents }: Facts<'dueCents'>) => dueCents > 0;

/** A new deadline is after `earliest`, and at most `latest`. */
export function extensionRange({ paymentDeadline }: Facts<'paymentDeadline'>, at: number) {
  const earliest = Math.max(timeOf(paymentDeadline), at);
  return { earliest, latest: earliest + LONGEST_EXTENSION };
}

/** The step that undoes the last one of the status control, if it can still be undone. */
export function stepBackOf(
  order: Facts<'status' | 'fulfilment' | 'deliveredAt' | 'returns'>,
  at: number,
) {
  const { deliveredAt, returns } = order;
  const final = returns.length > 0 || (deliveredAt && at >= timeOf(deliveredAt) + UNDELIVER_WINDOW);
  return final ? undefined : previousFulfilmentStep(order);
}

/** A claim never runs out by itself: the money may have gone though nobody recorded it. */
export function mayReleaseRefund(
  refund: { claimedBy: string | null },
  staff: { id: string; owner: boolean },
): boolean {
  return staff.owner || refund.claimedBy === staff.id;
}

/** What the buyer said was sent, or else what was due then; none if less than that is due now. */
export function defaultReceived(
  order: Facts<'dueCents'>,
  proof: { amountCents: number | null; dueCents: number },
): number | null {
  const cents = proof.amountCents ?? proof.dueCents;
  return cents > 0 && cents <= order.dueCents ? cents : null;
}
