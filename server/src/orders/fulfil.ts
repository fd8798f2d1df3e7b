import type { statusChange } from '@showroom/domain/api/staff';
import { nextFulfilmentStep } from '@showroom/domain/orderSteps';
import type * as z from 'zod';
import { rewardPurchase } from '../rewards';
import { cancelOrder } from './cancel';
import { takeStep, updateOrder, wrongStatus, type HeldOrder } from './steps';

/** The staff's status control: the next step, or a cancellation. */
export async function setStatus(
  order: HeldOrder,
  { status, note, restock }: z.output<typeof statusChange>,
): Promise<void> {
  if (status === 'cancelled') return cancelOrder(order, 'cancelled_by_staff', { note, restock });
  const step = nextFulfilmentStep(order);
  if (step !== status) throw wrongStatus(order);
  takeStep(order, step, { note });
  if (step !== 'delivered') return;
  await updateOrder(order, { deliveredAt: order.statusAt });
  if (order.userId) await rewardPurchase(order.tx, order.userId, order);
}
