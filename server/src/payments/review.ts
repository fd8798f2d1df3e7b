import { dueCentsOf, mayTakeBackApproval, PAYMENT_GRACE } from '@showroom/domain/orderActions';
import type { OrderStep } from '@showroom/domain/orderSteps';
import { eq } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { oweRefund, partOf, takeStep, updateOrder, wrongStatus, type HeldOrder } from '../orders';
import { invalid } from '../refusal';
import { findReuse, needsAmount } from './reuse';
import { proofs, refunds } from './tables';

interface Review {
  proofId: string;
  staffId: string;
}

function pendingProof(order: HeldOrder, { proofId }: Review) {
  const proof = partOf(order.proofs, proofId);
  if (proof.result !== 'pending') throw wrongStatus(order, 'This proof has been decided already');
  return proof;
}

async function decide(
  order: HeldOrder,
  review: Review,
  outcome: Partial<typeof proofs.$inferInsert>,
) {
  await order.tx
    .update(proofs)
    .set({ ...outcome, reviewedBy: review.staffId, reviewedAt: nowDate() })
    .where(eq(proofs.id, review.proofId));
}

async function leaveTimeToPay(order: HeldOrder): Promise<void> {
  const paymentDeadline = new Date(
    Math.max(order.paymentDeadline.getTime(), now() + PAYMENT_GRACE),
  );
  await updateOrder(order, { paymentDeadline });
}

export async function approveProof(order: HeldOrder, review: Review, entered?: number) {
  const proof = pendingProof(order, review);
  const otherUses = (await findReuse(order.tx, [proof]))(proof);
  if (entered === undefined && needsAmount(order, otherUses)) {
    throw invalid('receivedCents', 'required', 'Enter the amount that arrived for this order');
  }
  const receivedCents = entered ?? dueCentsOf(order);
  await decide(order, review, { result: 'approved', receivedCents });
  await updateOrder(order, { paidCents: order.paidCents + receivedCents });

  if (order.status === 'cancelled') {
    takeStep(order, 'late_payment_received', { amountCents: receivedCents });
    await oweRefund(order, receivedCents, 'late_payment');
  } else if (order.paidCents < order.totalCents) {
    await leaveTimeToPay(order);
    takeStep(order, 'payment_short', { amountCents: dueCentsOf(order) });
  } else {
    takeStep(order, 'payment_confirmed', { amountCents: receivedCents });
    await oweRefund(order, order.paidCents - order.totalCents, 'overpayment');
  }
}

/** Only the first rejection moves the deadline, so false proofs cannot hold stock for ever. */
async function reject(order: HeldOrder, review: Review, reason: string, step: OrderStep) {
  const first = order.proofs.every(({ result }) => result !== 'rejected');
  await decide(order, review, { result: 'rejected', rejectReason: reason, receivedCents: null });
  takeStep(order, step, { note: reason });
  if (first && order.status === 'pending_payment') await leaveTimeToPay(order);
}

export async function rejectProof(order: HeldOrder, review: Review, reason: string) {
  pendingProof(order, review);
  const step = order.status === 'cancelled' ? 'late_proof_rejected' : 'proof_rejected';
  await reject(order, review, reason, step);
}

export async function takeBackApproval(order: HeldOrder, review: Review, reason: string) {
  const { receivedCents } = partOf(order.proofs, review.proofId);
  if (receivedCents === null || !mayTakeBackApproval(order)) {
    throw wrongStatus(order, 'This approval cannot be taken back now');
  }
  // A confirmed order's only refund is an unsent overpayment, which is worked out again below.
  await order.tx.delete(refunds).where(eq(refunds.orderId, order.id));
  await updateOrder(order, { paidCents: order.paidCents - receivedCents, refundedCents: 0 });
  const excessCents = order.paidCents - order.totalCents;
  await reject(
    order,
    review,
    reason,
    excessCents < 0 ? 'approval_taken_back' : 'payment_corrected',
  );
  await oweRefund(order, Math.max(excessCents, 0), 'overpayment');
}
