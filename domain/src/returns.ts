/**
 * What a return moves: the buyer's preview, the quote and the receipt are all this one plan.
 * Exchanged units take their money, points and allowances to a new order instead of to the buyer.
 */
import { allowanceLeaving, withAllowance } from './allowances';
import type { ReturnLine, ReturnQuote } from './api/returns';
import { chargeFor, pointsOnKept, settle, valueKept, type BookLine, type Books } from './books';
import { sum } from './money';
import { pointsCap, purchasePoints } from './points';

interface ReturnableLine extends BookLine {
  id: string;
  variantId: string;
}

interface Wanted {
  variantId: string;
  unitPriceCents: number;
}

export interface ReturnPart<Variant extends Wanted = Wanted> {
  lineId: string;
  qty: number;
  exchange?: Variant;
}

/** A replacement costs what was paid; another variant, what it costs now. */
export function exchangePrice(line: Wanted, variantId: string, priceNowCents: number): number {
  return variantId === line.variantId ? line.unitPriceCents : priceNowCents;
}

/** Parts of a line with the same reason and outcome are one part. */
export function joinAlike(chosen: readonly ReturnLine[]): ReturnLine[] {
  const parts = new Map<string, ReturnLine>();
  for (const part of chosen) {
    const key = JSON.stringify([part.lineId, part.reason ?? null, part.exchangeFor ?? null]);
    parts.set(key, { ...part, qty: part.qty + (parts.get(key)?.qty ?? 0) });
  }
  return [...parts.values()];
}

/** Takes the parts out of the order one by one, each with its share of points and allowance. */
function takeOut<Line extends ReturnableLine, Variant extends Wanted>(
  order: Omit<Books, 'lines'> & { lines: readonly Line[] },
  parts: readonly ReturnPart<Variant>[],
) {
  const lines = order.lines.map((line) => ({ ...line }));
  const pointsLeft = () => pointsOnKept({ lines, pointsUsed: order.pointsUsed });
  const leaving = lines.flatMap((line) =>
    parts
      .filter(({ lineId }) => lineId === line.id)
      .map(({ qty, exchange }) => {
        const [pointsBefore, share] = [pointsLeft(), allowanceLeaving(line, qty)];
        line.returnedQty += qty;
        const points = pointsBefore - pointsLeft();
        const netCents = line.unitPriceCents * qty - points;
        // The rest forgave the fee or other goods, and stays: a return never raises what is owed.
        const allowanceCents = Math.min(share, netCents);
        line.allowanceCents -= allowanceCents;
        const moneyCents = netCents - allowanceCents;
        return { line, qty, exchange, points, allowanceCents, moneyCents };
      }),
  );
  // An allowance beyond what stays forgave the exchanged units, and follows them.
  const spareCents = Math.max(0, -chargeFor({ ...order, lines }));
  let movedCents = 0;
  for (const part of leaving.filter(({ exchange }) => exchange)) {
    const cents = Math.min(spareCents - movedCents, part.moneyCents);
    part.allowanceCents += cents;
    part.moneyCents -= cents;
    movedCents += cents;
  }
  return { lines: withAllowance({ lines }, -movedCents), leaving };
}

export function planReturn<Line extends ReturnableLine, Variant extends Wanted>(
  order: Omit<Books, 'lines'> & { lines: readonly Line[] },
  parts: readonly ReturnPart<Variant>[],
  { refundFee = false } = {},
) {
  const { lines, leaving } = takeOut<Line, Variant>(order, parts);
  const exchanged = leaving.flatMap(({ exchange, line, qty, points, ...shares }) => {
    if (!exchange) return [];
    const most =
      exchange.variantId === line.variantId ? points : pointsCap(exchange.unitPriceCents * qty);
    return [{ ...shares, line, exchange, qty, points: Math.min(points, most) }];
  });
  const after = settle({
    ...order,
    lines,
    returns: [...order.returns, { feeRefunded: refundFee }],
  });
  const exchangedCents = sum(exchanged, ({ moneyCents }) => moneyCents);
  const creditCents = Math.min(exchangedCents, after.refundCents);
  const pointsMoved = sum(exchanged, ({ points }) => points);
  const exchangeOrder = settle({
    status: 'pending_payment',
    lines: exchanged.map(({ exchange: { unitPriceCents }, qty, allowanceCents }) => ({
      ...{ unitPriceCents, qty, allowanceCents },
      returnedQty: 0,
    })),
    pointsUsed: pointsMoved,
    paidCents: creditCents,
    ...{ deliveryFeeCents: 0, creditOutCents: 0, refunds: [], returns: [], proofs: [] },
  });
  const refundedHere = Math.max(0, after.refundCents - creditCents - settle(order).refundCents);
  const quote: ReturnQuote = {
    refundCents: refundedHere + exchangeOrder.refundCents,
    dueCents: exchangeOrder.dueCents,
    creditCents,
    pointsRestored: sum(leaving, ({ points }) => points) - pointsMoved,
    pointsReversed:
      purchasePoints(sum(order.lines, valueKept)) - purchasePoints(sum(lines, valueKept)),
  };
  return { quote, lines, exchanged, exchangedCents, pointsMoved };
}

/** The reason of a return that has no words of its own. */
export const reasonOfLines = (lines: readonly { reason?: string | null }[]) =>
  [...new Set(lines.map(({ reason }) => reason))].join('\n');
