import type { Refund } from '@showroom/domain/api/orders';
import { nowDate } from '../clock';
import { refunds } from '../payments/tables';
import { takeStep, updateOrder, type HeldOrder } from './steps';

/** The one way money becomes owed to a buyer. The database refuses more than was paid. */
export async function oweRefund(
  order: HeldOrder,
  amountCents: number,
  cause: Refund['cause'],
  refundTo = order.refundTo,
): Promise<void> {
  if (amountCents === 0) return;
  const owed = { orderId: order.id, amountCents, cause, refundTo, createdAt: nowDate() };
  order.refunds.push(...(await order.tx.insert(refunds).values(owed).returning()));
  await updateOrder(order, { refundedCents: order.refundedCents + amountCents });
  takeStep(order, 'refund_due', { amountCents });
}
