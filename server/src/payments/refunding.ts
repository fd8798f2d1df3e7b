import type { refundSending } from '@showroom/domain/api/staff';
import { mayReleaseRefund } from '@showroom/domain/orderActions';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { UserRow } from '../accounts/tables';
import { nowDate } from '../clock';
import { partOf, takeStep, wrongStatus, type HeldOrder, type WholeOrder } from '../orders';
import { Refusal } from '../refusal';
import { refunds } from './tables';

export function approvedProofs(order: WholeOrder) {
  return order.proofs.filter(({ result }) => result === 'approved');
}

interface Handling {
  refundId: string;
  staff: UserRow;
}

function dueRefund(order: HeldOrder, refundId: string) {
  const refund = partOf(order.refunds, refundId);
  if (refund.sentAt) throw wrongStatus(order, 'This refund has been sent already');
  return refund;
}

async function update(order: HeldOrder, id: string, changes: Partial<typeof refunds.$inferInsert>) {
  await order.tx.update(refunds).set(changes).where(eq(refunds.id, id));
}

/** The transfer happens outside the app, so only a claim keeps two cashiers from both making it. */
export async function claimRefund(order: HeldOrder, { refundId, staff }: Handling): Promise<void> {
  if (dueRefund(order, refundId).claimedAt) {
    throw wrongStatus(order, 'Someone is sending this refund already');
  }
  await update(order, refundId, { claimedBy: staff.id, claimedAt: nowDate() });
}

export async function releaseRefund(order: HeldOrder, { refundId, staff }: Handling) {
  const refund = dueRefund(order, refundId);
  if (!refund.claimedAt) throw wrongStatus(order, 'Nobody is sending this refund');
  if (!mayReleaseRefund(refund, staff)) {
    throw new Refusal('forbidden', 'Only whoever claimed this refund, or an owner, may release it');
  }
  await update(order, refundId, { claimedBy: null, claimedAt: null });
}

/** Needs no claim: refusing to record money that has gone would get it sent again. */
export async function markRefundSent(
  order: HeldOrder,
  { refundId, staff }: Handling,
  { reference, method }: z.output<typeof refundSending>,
): Promise<void> {
  const refund = dueRefund(order, refundId);
  const sentVia = method ?? (refund.refundTo ?? approvedProofs(order).at(-1)?.account)?.method;
  await update(order, refundId, { reference, sentVia, sentBy: staff.id, sentAt: nowDate() });
  takeStep(order, 'refund_sent', { note: reference, amountCents: refund.amountCents });
}
