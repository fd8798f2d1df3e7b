import type { StepBackInput } from '@showroom/domain/api/books';
import type { statusChange } from '@showroom/domain/api/staff';
import { formatCents } from '@showroom/domain/money';
import { stepBackOf } from '@showroom/domain/orderActions';
import { revisionOf } from '@showroom/domain/orderChange';
import { nextFulfilmentStep } from '@showroom/domain/orderSteps';
import type * as z from 'zod';
import { now } from '../clock';
import { Refusal } from '../refusal';
import { rewardPurchase, takeBackPurchase } from '../rewards';
import { cancelOrder } from './cancel';
import { settleOrder } from './settle';
import { takeStep, updateOrder, wrongStatus, type HeldOrder } from './steps';

function requireAcknowledged({ dueCents }: HeldOrder, acknowledgedCents?: number): void {
  if (dueCents === 0 || dueCents === acknowledgedCents) return;
  const message = `${formatCents(dueCents)} is still due. Send it as acknowledgedDueCents to go on`;
  throw new Refusal('price_changed', message, { dueCents });
}

/** The staff's status control: the next step, or a cancellation. */
export async function advanceOrder(
  order: HeldOrder,
  { status, note, restock, revision, acknowledgedDueCents }: z.output<typeof statusChange>,
): Promise<void> {
  if (revision !== undefined && revision !== revisionOf(order.events)) {
    throw wrongStatus(order, 'The order has changed since it was read');
  }
  if (status === 'cancelled') return cancelOrder(order, 'cancelled_by_staff', { note, restock });
  const step = nextFulfilmentStep(order);
  if (step !== status) throw wrongStatus(order);
  if (step !== 'delivered') return takeStep(order, step, { note });
  requireAcknowledged(order, acknowledgedDueCents);
  takeStep(order, step, { note, amountCents: order.dueCents || undefined });
  await updateOrder(order, { deliveredAt: order.statusAt });
  if (order.userId) await rewardPurchase(order.tx, order.userId, order);
}

export async function stepBack(order: HeldOrder, { reason, from = order.status }: StepBackInput) {
  const step = stepBackOf(order, now());
  if (!step || from !== order.status) throw wrongStatus(order, 'This step cannot be undone now');
  takeStep(order, step, { note: reason });
  if (order.deliveredAt) {
    await updateOrder(order, { deliveredAt: null });
    if (order.userId) await takeBackPurchase(order.tx, order.userId, order);
  }
  await settleOrder(order, { cause: 'overpayment', note: reason });
}
