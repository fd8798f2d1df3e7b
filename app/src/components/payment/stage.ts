import type { Order } from '@showroom/domain/api/orders';
import type { LinkedBill, PaymentProgress } from '@showroom/domain/api/payLinks';
import { settle } from '@showroom/domain/books';
import { progressOf } from '@showroom/domain/paying';

/** What is to be paid, and how. */
export type Bill = Pick<Order, 'number' | 'status' | 'dueCents' | 'paymentDeadline' | 'payment'> & {
  progress: PaymentProgress;
};

export function billOf(order: Order): Bill {
  const wasConfirmed = order.events.some(({ status }) => status === 'confirmed');
  const { heldCents } = settle(order);
  return { ...order, progress: progressOf({ ...order, wasConfirmed, heldCents }) };
}

export const isOpenBill = (bill: LinkedBill): bill is Bill => bill.progress !== null;

export type Ending = 'review' | 'paid' | 'overdue' | 'closed' | 'exhausted';

export const endingOf = ({ status }: Pick<Bill, 'status'>): Ending =>
  status === 'cancelled' ? 'closed' : 'paid';

/** `deadlinePassed` is by the clock, so a bill kept offline stops inviting money on time. */
export function stageOf(bill: Bill, deadlinePassed: boolean): 'pay' | Ending {
  const { underReview, cancelsAtDeadline, proofsExhausted } = bill.progress;
  if (underReview) return 'review';
  if (bill.dueCents === 0) return endingOf(bill);
  if (cancelsAtDeadline && deadlinePassed) return 'overdue';
  return proofsExhausted ? 'exhausted' : 'pay';
}
