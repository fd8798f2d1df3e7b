import type { PaymentCorrection } from '@showroom/domain/api/books';
import { settle } from '@showroom/domain/books';
import { mayCorrect } from '@showroom/domain/orderActions';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import {
  addEntry,
  partOf,
  passOnCredit,
  settleOrder,
  takeStep,
  wrongStatus,
  type StaffHeldOrder,
} from '../orders';
import { requireUncounted } from './reuse';
import { accountAt, causeOfExcess, updateProof } from './review';

export async function correctPayment(
  order: StaffHeldOrder,
  proofId: string,
  { receivedCents, method, reason }: PaymentCorrection,
): Promise<void> {
  const proof = partOf(order.proofs, proofId);
  if (!mayCorrect(order, proof)) {
    throw wrongStatus(order, 'Only a payment can be corrected, and not while a refund is claimed');
  }
  if (receivedCents > 0) requireUncounted(order, proof);
  const before = { method: proof.account.method, cents: proof.receivedCents ?? 0 };
  const account = await accountAt(order, method ?? before.method, proof);
  if (receivedCents === before.cents && account.method === before.method) return;

  // A payment that went to another service leaves one column of the cashbook and enters another.
  const moves = new Map<PaymentMethod, number>([[before.method, -before.cents]]);
  moves.set(account.method, (moves.get(account.method) ?? 0) + receivedCents);
  const { reference, senderName } = proof;
  for (const [method, amountCents] of moves) {
    if (amountCents === 0) continue;
    const facts = { amountCents, method, reference, senderName, reason };
    await addEntry(order, { ...facts, kind: 'payment_correction', proofId, correctsId: proofId });
  }
  await updateProof(order, proof, {
    ...{ receivedCents, account },
    result: receivedCents > 0 ? 'approved' : 'rejected',
    rejectReason: receivedCents > 0 ? null : reason,
  });

  const unconfirms = order.status === 'confirmed' && settle(order).status === 'pending_payment';
  const takenBack = receivedCents === 0 && unconfirms;
  if (takenBack) takeStep(order, 'approval_taken_back', { note: reason });
  else takeStep(order, 'payment_corrected', { note: reason, amountCents: receivedCents });
  await passOnCredit(order, receivedCents - before.cents, reason);
  const cause = causeOfExcess(order);
  await settleOrder(order, { cause, note: reason, leavesTime: true, dueIsTold: takenBack });
}

export async function takeBackApproval(order: StaffHeldOrder, proofId: string, reason: string) {
  if (partOf(order.proofs, proofId).result !== 'approved') {
    throw wrongStatus(order, 'This proof is not approved');
  }
  await correctPayment(order, proofId, { receivedCents: 0, reason });
}
