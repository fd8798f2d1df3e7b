import { allowanceOn, settle, unitsKept, valueKept, type BookLine, type Books } from './books';
import { shareOf, spread } from './money';

interface Allowable<Line extends BookLine & { id: string }> extends Books {
  lines: readonly Line[];
}

const concerns = (lineId?: string | null) => (line: { id: string }) =>
  !lineId || line.id === lineId;

/** From withdrawing all that the goods have been given, to forgiving all that is owed. */
export function allowanceRange(
  order: Allowable<BookLine & { id: string }>,
  lineId?: string | null,
) {
  const lines = order.lines.filter(concerns(lineId));
  const gone = lineId && !lines.some(unitsKept);
  return { least: 0 - allowanceOn({ lines }), most: gone ? 0 : settle(order).owedCents };
}

/** The order's lines after an allowance that is within `allowanceRange`. */
export function withAllowance<Line extends BookLine & { id: string }>(
  { lines }: { lines: readonly Line[] },
  amountCents: number,
  lineId?: string | null,
): Line[] {
  const weightOf = (line: Line) => {
    if (!concerns(lineId)(line)) return 0;
    if (amountCents < 0) return line.allowanceCents;
    // With every piece returned, only the delivery fee is left to forgive.
    return lines.some(unitsKept) ? valueKept(line) : 1;
  };
  const parts = spread(Math.abs(amountCents), lines.map(weightOf));
  return lines.map((line, index) => ({
    ...line,
    allowanceCents: line.allowanceCents + Math.sign(amountCents) * (parts[index] ?? 0),
  }));
}

/** The part of a line's allowance that goes with some of its units. */
export function allowanceLeaving(line: BookLine, qty: number): number {
  return shareOf(line.allowanceCents, qty, unitsKept(line));
}
