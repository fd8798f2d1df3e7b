/**
 * What a change does to an order's lines and to stock. The server writes the result, and the app
 * previews it, so both see the same lines.
 */
import { allowanceLeaving } from './allowances';
import type { LineChange } from './api/changes';
import type { BookLine } from './books';
import type { FieldProblem } from './errors';
import { LIMITS } from './limits';
import { sum } from './money';
import { sumQuantities } from './totals';

interface Priced {
  variantId: string;
  productId: string;
  unitPriceCents: number;
}

export interface ChangeableLine extends Priced, BookLine {
  id: string;
}

/** A variant as it is sold now. */
export interface Swappable extends Priced {
  stock: number;
}

/** Units that leave a line: swapped for `to`, or else removed. */
export interface Move<Line, Variant> {
  from: Line;
  to: Variant | null;
  qty: number;
  restock: boolean;
}

/** A line after the change. With a `swap` it is new, and stands after the line it came from. */
export interface PlannedLine<Line, Variant> extends Priced, BookLine {
  line: Line;
  swap: Variant | null;
}

export interface LinesPlan<Line, Variant> {
  lines: PlannedLine<Line, Variant>[];
  moves: Move<Line, Variant>[];
  /** By variant id, leaving out those that end where they began. */
  stockDeltas: Map<string, number>;
  /** Variants of which more is wanted than is on sale. */
  short: Variant[];
}

export interface Unworkable {
  problem: FieldProblem;
  message: string;
}

const isSwap = (line: ChangeableLine, { variantId }: LineChange) =>
  !!variantId && variantId !== line.variantId;

function problemWith(
  lines: readonly ChangeableLine[],
  changes: readonly LineChange[],
  variants: readonly Swappable[],
): Unworkable | undefined {
  const wanted = sumQuantities(changes, ({ lineId }) => lineId);
  for (const change of changes) {
    const line = lines.find(({ id }) => id === change.lineId);
    if (!line) return { problem: 'unknown', message: `No such line: ${change.lineId}` };
    if ((wanted.get(line.id) ?? 0) > line.qty) {
      return { problem: 'outOfRange', message: 'A line cannot grow. To add pieces, order again' };
    }
    const variant = variants.find(({ variantId }) => variantId === change.variantId);
    if (isSwap(line, change) && variant?.productId !== line.productId) {
      return { problem: 'unknown', message: 'Swap only for a variant of the same product' };
    }
  }
  return undefined;
}

function movesOf<Line extends ChangeableLine, Variant extends Swappable>(
  from: Line,
  changes: readonly LineChange[],
  variants: readonly Variant[],
): Move<Line, Variant>[] {
  const own = changes.filter(({ lineId }) => lineId === from.id);
  if (own.length === 0) return [];
  const swaps = own.flatMap((change) => {
    const to = variants.find(({ variantId }) => variantId === change.variantId);
    const { qty, restock = true } = change;
    return to && isSwap(from, change) ? [{ from, to, qty, restock }] : [];
  });
  // In a split line, the part that is not swapped speaks for the units that are removed.
  const plain = own.filter((change) => !isSwap(from, change));
  const restock = (plain.length > 0 ? plain : own).every((change) => change.restock !== false);
  const removal = { from, to: null, qty: from.qty - sum(own, ({ qty }) => qty), restock };
  return [...swaps, removal].filter(({ qty }) => qty > 0);
}

function linesAfter<Line extends ChangeableLine, Variant extends Swappable>(
  lines: readonly Line[],
  moves: readonly Move<Line, Variant>[],
) {
  const pricing = ({ variantId, productId, unitPriceCents }: Priced) => ({
    variantId,
    productId,
    unitPriceCents,
    returnedQty: 0,
  });
  const planned = lines.map((line): PlannedLine<Line, Variant> => {
    const leaving = sum(moves, (move) => (move.from === line ? move.qty : 0));
    const allowanceCents = line.allowanceCents - allowanceLeaving(line, leaving);
    return { ...pricing(line), line, swap: null, qty: line.qty - leaving, allowanceCents };
  });
  for (const { from, to, qty } of moves) {
    if (!to) continue;
    // Units join a line only if they are alike in money too, or a later return would be unfair.
    const alike = planned.find(
      (other) =>
        other.variantId === to.variantId &&
        other.unitPriceCents === to.unitPriceCents &&
        other.allowanceCents === 0,
    );
    if (alike) alike.qty += qty;
    else planned.push({ ...pricing(to), line: from, swap: to, qty, allowanceCents: 0 });
  }
  return lines.flatMap((line) => planned.filter((one) => one.line === line && one.qty > 0));
}

function stockDeltasOf(moves: readonly Move<Priced, Priced>[]): Map<string, number> {
  const parts = moves.flatMap(({ from, to, qty, restock }) => [
    ...(restock ? [{ variantId: from.variantId, qty }] : []),
    ...(to ? [{ variantId: to.variantId, qty: -qty }] : []),
  ]);
  const deltas = sumQuantities(parts, ({ variantId }) => variantId);
  return new Map([...deltas].filter(([, delta]) => delta !== 0));
}

/** A unit that stays keeps its price and allowance. A swapped one costs what its variant costs. */
export function planLines<Line extends ChangeableLine, Variant extends Swappable>(
  before: readonly Line[],
  changes: readonly LineChange[],
  variants: readonly Variant[],
): LinesPlan<Line, Variant> | Unworkable {
  const unworkable = problemWith(before, changes, variants);
  if (unworkable) return unworkable;
  const moves = before.flatMap((line) => movesOf(line, changes, variants));
  const lines = linesAfter(before, moves);
  if (lines.length === 0) {
    return { problem: 'required', message: 'To remove everything, cancel the order' };
  }
  if (lines.length > LIMITS.orderLines || lines.some(({ qty }) => qty > LIMITS.lineQty)) {
    const message = `At most ${LIMITS.orderLines} lines, of ${LIMITS.lineQty} units each`;
    return { problem: 'outOfRange', message };
  }
  const stockDeltas = stockDeltasOf(moves);
  const short = variants.filter(
    ({ variantId, stock }) => stock + (stockDeltas.get(variantId) ?? 0) < 0,
  );
  return { lines, moves, stockDeltas, short };
}
