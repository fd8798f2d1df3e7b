/** Changing an order before it leaves: the app's preview, the quote and the change are one plan. */
import type { ChangeQuote, LineChange } from './api/changes';
import { allowanceOn, settle, type Books } from './books';
import {
  planLines,
  type ChangeableLine,
  type LinesPlan,
  type Swappable,
  type Unworkable,
} from './lineChanges';
import {
  allowsStep,
  STEP_RULES,
  type Fulfilment,
  type OrderStatus,
  type OrderStep,
} from './orderSteps';
import { maxPoints } from './points';
import { valueOfLines } from './totals';

export interface ChangePlan<Line, Variant> extends LinesPlan<Line, Variant> {
  totals: {
    subtotalCents: number;
    deliveryFeeCents: number;
    pointsUsed: number;
    totalCents: number;
  };
  quote: ChangeQuote;
  /** What the units that leave take with them. The total does not show it, so it has to be said. */
  allowanceLostCents: number;
}

export const staffMayChange = (order: { status: OrderStatus; fulfilment: Fulfilment }) =>
  allowsStep(order, 'changed_by_staff');

/** The fee moves only with the governorate, which is null for a pickup. */
export function keepsFee(
  order: { address: { governorateId: string } | null },
  governorateId: string | null,
): boolean {
  return (order.address?.governorateId ?? null) === governorateId;
}

export function planChange<Line extends ChangeableLine, Variant extends Swappable>(
  order: Omit<Books, 'lines'> & { lines: readonly Line[] },
  change: { lines: readonly LineChange[]; deliveryFeeCents: number },
  variants: readonly Variant[],
): ChangePlan<Line, Variant> | Unworkable {
  const plan = planLines(order.lines, change.lines, variants);
  if ('problem' in plan) return plan;
  const { lines } = plan;
  const { deliveryFeeCents } = change;
  const subtotalCents = valueOfLines(lines);
  const cap =
    subtotalCents < valueOfLines(order.lines) ? maxPoints(subtotalCents, Infinity) : Infinity;
  const pointsUsed = Math.min(order.pointsUsed, cap);
  const totalCents = subtotalCents + deliveryFeeCents - pointsUsed;
  const { dueCents, refundCents } = settle({ ...order, lines, pointsUsed, deliveryFeeCents });
  return {
    ...plan,
    totals: { subtotalCents, deliveryFeeCents, pointsUsed, totalCents },
    quote: { totalCents, dueCents, refundCents, pointsRestored: order.pointsUsed - pointsUsed },
    allowanceLostCents: allowanceOn(order) - allowanceOn(plan),
  };
}

export const isChange = ({ step }: { step: OrderStep }) =>
  step === 'changed_by_buyer' || step === 'changed_by_staff';

/** The changes that whoever packs the order may not know of: those since it was first confirmed. */
export function changesSinceConfirmed<Entry extends { step: OrderStep }>(
  timeline: readonly Entry[],
): Entry[] {
  const confirmed = timeline.findIndex(({ step }) => STEP_RULES[step].to === 'confirmed');
  return confirmed < 0 ? [] : timeline.slice(confirmed).filter(isChange);
}

export const changedSinceConfirmed = (order: { timeline: readonly { step: OrderStep }[] }) =>
  changesSinceConfirmed(order.timeline).length > 0;

/** How many times an order has changed. A page that shows a lower count is stale. */
export const revisionOf = (timeline: readonly { step: OrderStep }[]) =>
  timeline.filter(isChange).length;
