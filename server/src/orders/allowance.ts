import { allowanceRange, withAllowance } from '@showroom/domain/allowances';
import type { AllowanceInput } from '@showroom/domain/api/books';
import { formatCents } from '@showroom/domain/money';
import { invalid } from '../refusal';
import { addEntry } from './entries';
import { settleOrder } from './settle';
import { takeStep, updateLines, type HeldOrder } from './steps';

export async function giveAllowance(
  order: HeldOrder,
  { amountCents, lineId, reason }: AllowanceInput,
): Promise<void> {
  if (lineId && !order.lines.some(({ id }) => id === lineId)) {
    throw invalid('lineId', 'unknown', 'No such line on this order');
  }
  const { least, most } = allowanceRange(order, lineId);
  if (amountCents < least || amountCents > most) {
    const range = `${formatCents(least)} and ${formatCents(most)}`;
    throw invalid('amountCents', 'outOfRange', `An allowance must be between ${range}`);
  }
  await updateLines(order, withAllowance(order, amountCents, lineId));
  await addEntry(order, { kind: 'allowance', amountCents, lineId, reason });
  const step = amountCents > 0 ? 'allowance_given' : 'allowance_withdrawn';
  takeStep(order, step, { note: reason, amountCents: Math.abs(amountCents) });
  await settleOrder(order, { cause: 'allowance', note: reason });
}
