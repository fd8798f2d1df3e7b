import type { refundSending } from '@showroom/domain/api/staff';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { nowDate } from '../clock';
import { partOf, takeStep, wrongStatus, type HeldOrder, type WholeOrder } from '../orders';
import { refunds } from './tables';

export function approvedProofs(order: WholeOrder) {
  return order.proofs.filter(({ result }) => result === 'approved');
}

export async function markRefundSent(
  order: HeldOrder,
  { refundId, staffId }: { refundId: string; staffId: string },
  { reference, method }: z.output<typeof refundSending>,
): Promise<void> {
  const refund = partOf(order.refunds, refundId);
  if (refund.sentAt) throw wrongStatus(order, 'This refund has been sent already');
  const sentVia = method ?? (refund.refundTo ?? approvedProofs(order).at(-1)?.account)?.method;
  await order.tx
    .update(refunds)
    .set({ reference, sentVia, sentBy: staffId, sentAt: nowDate() })
    .where(eq(refunds.id, refundId));
  takeStep(order, 'refund_sent', { note: reference, amountCents: refund.amountCents });
}
