/** A cart's lines: what they come to, and how they differ from those that the buyer last saw. */
import type { VariantSummary } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';

export interface CartLine extends VariantSummary {
  qty: number;
}

export const maxQty = ({ stock }: { stock: number }) => Math.min(stock, LIMITS.lineQty);

export const isShort = ({ qty, stock }: CartLine) => qty > stock;

export const subtotalOf = (lines: CartLine[]) => sum(lines, (line) => line.priceCents * line.qty);

export const lineOf = <Line extends { variantId: string }>(lines: Line[], variantId: string) =>
  lines.find((line) => line.variantId === variantId);

/** Something that happened to a line without the buyer: `line` is as it is now, or as it was. */
export interface CartChange {
  kind: 'price' | 'qty' | 'added' | 'removed';
  line: CartLine;
  before: number;
}

export function changesIn({ lines, seen }: Record<'lines' | 'seen', CartLine[]>): CartChange[] {
  const changes: CartChange[] = [];
  for (const line of lines) {
    const was = lineOf(seen, line.variantId);
    if (!was) changes.push({ kind: 'added', line, before: 0 });
    if (was && was.priceCents !== line.priceCents)
      changes.push({ kind: 'price', line, before: was.priceCents });
    if (was && was.qty !== line.qty) changes.push({ kind: 'qty', line, before: was.qty });
  }
  for (const line of seen) {
    if (!lineOf(lines, line.variantId)) changes.push({ kind: 'removed', line, before: line.qty });
  }
  return changes;
}
