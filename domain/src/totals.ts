import { sum } from './money';
import { maxPoints } from './points';

export interface Totals {
  subtotalCents: number;
  deliveryFeeCents: number;
  maxPoints: number;
  pointsUsed: number;
  pointsDiscountCents: number;
  totalCents: number;
}

export function valueOfLines(lines: readonly { unitPriceCents: number; qty: number }[]): number {
  return sum(lines, (line) => line.unitPriceCents * line.qty);
}

/** Lowers the points asked for to what the balance and the cap allow. */
export function totalsOf(
  subtotalCents: number,
  deliveryFeeCents: number,
  points: { wanted: number; balance: number },
): Totals {
  const most = maxPoints(subtotalCents, points.balance);
  const pointsUsed = Math.min(points.wanted, most);
  return {
    subtotalCents,
    deliveryFeeCents,
    maxPoints: most,
    pointsUsed,
    pointsDiscountCents: pointsUsed,
    totalCents: subtotalCents + deliveryFeeCents - pointsUsed,
  };
}

/** The quantity of each thing named, in the order first seen. */
export function sumQuantities<Line extends { qty: number }>(
  lines: readonly Line[],
  idOf: (line: Line) => string,
): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const line of lines) {
    quantities.set(idOf(line), (quantities.get(idOf(line)) ?? 0) + line.qty);
  }
  return quantities;
}
