/** What the person paying is told, whether that is the buyer or someone with a pay link. */
import type { TransferAccount } from './api/payments';
import type { PaymentProgress } from './api/payLinks';
import { isOpenAt, type OpeningHours, shiftsOn, WEEKDAYS } from './hours';
import { hasPendingProof } from './books';
import { hasExpired, proofsExhausted, type OrderFacts } from './orderActions';
import { DAY, damascusDay, damascusInstant } from './time';

const PAY_LINK_AFTERLIFE = 7 * DAY;

/** Whom a transfer names, without the shop's instructions and QR. */
export function transferAccountOf({ method, holder, accountNumber }: TransferAccount) {
  return { method, holder, accountNumber };
}

export function progressOf(
  order: Pick<OrderFacts, 'status' | 'paymentDeadline' | 'wasConfirmed' | 'heldCents' | 'proofs'>,
): PaymentProgress {
  return {
    proofsSent: order.proofs.length,
    underReview: hasPendingProof(order),
    lastRejected: order.proofs.at(-1)?.result === 'rejected',
    proofsExhausted: proofsExhausted(order),
    cancelsAtDeadline: hasExpired(order, Infinity),
  };
}

/** `settledAt` is when nothing was due any more, and null while something is. */
export function payLinkHasEnded({ settledAt }: { settledAt: Date | null }, at: number): boolean {
  return settledAt !== null && at >= settledAt.getTime() + PAY_LINK_AFTERLIFE;
}

/** Staff check transfers while a showroom is open: now, at its next opening, or with no hours null. */
export function nextCheckAt(showroomHours: readonly OpeningHours[], at: number): number | null {
  if (showroomHours.some((hours) => isOpenAt(hours, at))) return at;
  const days = Array.from({ length: WEEKDAYS.length + 1 }, (_, ahead) => at + ahead * DAY);
  const openings = days.flatMap((day) => {
    const shifts = showroomHours.flatMap((hours) => shiftsOn(hours, day));
    return shifts.map(({ open }) => damascusInstant(damascusDay(day), open));
  });
  const coming = openings.filter((opening) => opening > at);
  return coming.length > 0 ? Math.min(...coming) : null;
}
