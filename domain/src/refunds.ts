import { sum } from './money';
import { purchasePoints } from './points';

export interface ReturnSums {
  refundCents: number;
  pointsRestored: number;
  pointsReversed: number;
}

export const unitsKept = (line: { qty: number; returnedQty: number }) =>
  line.qty - line.returnedQty;

/** The value of all that has come back so far. */
export const returnedValue = (lines: readonly { unitPriceCents: number; returnedQty: number }[]) =>
  sum(lines, (line) => line.unitPriceCents * line.returnedQty);

/**
 * What one return moves: the difference between the running totals before and after it, so that
 * rounding never loses a cent and the parts add up to the whole.
 */
export function returnSums(
  order: { subtotalCents: number; pointsUsed: number },
  returnedBeforeCents: number,
  valueCents: number,
): ReturnSums {
  const { subtotalCents, pointsUsed } = order;
  const returnedAfterCents = returnedBeforeCents + valueCents;
  // The product can pass 2^53.
  const restoredAt = (returnedCents: number) =>
    Number((BigInt(pointsUsed) * BigInt(returnedCents)) / BigInt(subtotalCents));
  const pointsRestored = restoredAt(returnedAfterCents) - restoredAt(returnedBeforeCents);
  return {
    refundCents: valueCents - pointsRestored,
    pointsRestored,
    pointsReversed:
      purchasePoints(subtotalCents - returnedBeforeCents) -
      purchasePoints(subtotalCents - returnedAfterCents),
  };
}

/** What was paid and is in no refund yet: what cancelling gives back. */
export function unrefundedCents(order: {
  paidCents: number;
  refunds: readonly { amountCents: number }[];
}): number {
  return order.paidCents - sum(order.refunds, (refund) => refund.amountCents);
}
