/** How a transfer becomes a payment: by approving its proof, or by recording it without one. */
import type { PaymentRecord } from '@showroom/domain/api/books';
import type { TransferAccount } from '@showroom/domain/api/payments';
import type { approval } from '@showroom/domain/api/staff';
import { settle } from '@showroom/domain/books';
import { defaultReceived, rejectionsOf } from '@showroom/domain/orderActions';
import type { OrderStatus, OrderStep, PaymentMethod } from '@showroom/domain/orderSteps';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { nowDate } from '../clock';
import { only } from '../database';
import {
  accountsShownOn,
  addEntry,
  partOf,
  passOnCredit,
  settleOrder,
  takeStep,
  wrongStatus,
  type StaffHeldOrder,
  type WholeOrder,
} from '../orders';
import { invalid } from '../refusal';
import { paymentAccounts } from '../settings/tables';
import { findReuse, requireUncounted } from './reuse';
import { proofs } from './tables';

export type ProofRow = WholeOrder['proofs'][number];

export async function updateProof(
  order: StaffHeldOrder,
  proof: ProofRow,
  changes: Partial<Omit<ProofRow, 'id' | 'seq' | 'place'>>,
): Promise<void> {
  await order.tx.update(proofs).set(changes).where(eq(proofs.id, proof.id));
  Object.assign(proof, changes);
}

const reviewBy = ({ staff }: StaffHeldOrder) => ({
  reviewedBy: staff.id,
  reviewedByName: staff.name,
  reviewedAt: nowDate(),
});

function pendingProof(order: WholeOrder, proofId: string) {
  const proof = partOf(order.proofs, proofId);
  if (proof.result !== 'pending') throw wrongStatus(order, 'This proof has been decided already');
  return proof;
}

/** The shop's account at a service. Money can arrive by one that the shop has not set up. */
export async function accountAt(
  order: StaffHeldOrder,
  method: PaymentMethod,
  proof?: ProofRow,
): Promise<TransferAccount> {
  if (proof?.account.method === method) return proof.account;
  const shown = accountsShownOn(order).findLast((account) => account.method === method);
  const { holder, accountNumber } = paymentAccounts;
  const [current] = shown
    ? [shown]
    : await order.tx
        .select({ holder, accountNumber })
        .from(paymentAccounts)
        .where(eq(paymentAccounts.method, method));
  return { method, holder: current?.holder ?? '', accountNumber: current?.accountNumber ?? '' };
}

/** No amount is assumed where one transfer may cover two orders. */
export function defaultCentsOf(order: WholeOrder, proof: ProofRow, otherUses: unknown[]) {
  return otherUses.length > 0 ? null : defaultReceived(order, proof);
}

async function enterPayment(order: StaffHeldOrder, proof: ProofRow, amountCents: number) {
  const { id, reference, senderName, account } = proof;
  const facts = { amountCents, method: account.method, reference, senderName };
  await addEntry(order, { ...facts, id, kind: 'payment', proofId: id });
}

export const causeOfExcess = ({ status }: WholeOrder) =>
  status === 'cancelled' ? 'late_payment' : 'overpayment';

const APPROVED_IN: Partial<Record<OrderStatus, OrderStep>> = {
  payment_review: 'payment_confirmed',
  cancelled: 'late_payment_received',
};

const REJECTED_IN: Partial<Record<OrderStatus, OrderStep>> = {
  payment_review: 'proof_rejected',
  cancelled: 'late_proof_rejected',
};

async function approve(
  order: StaffHeldOrder,
  proof: ProofRow,
  counted: { receivedCents: number; account: TransferAccount; senderName?: string | null },
): Promise<void> {
  const { receivedCents } = counted;
  requireUncounted(order, proof);
  await updateProof(order, proof, { result: 'approved', ...counted, ...reviewBy(order) });
  await enterPayment(order, proof, receivedCents);
  const { dueCents } = settle(order);
  const reviewed = order.status === 'payment_review';
  const step = APPROVED_IN[order.status] ?? 'payment_received';
  if (reviewed && dueCents > 0) takeStep(order, 'payment_short', { amountCents: dueCents });
  else takeStep(order, step, { amountCents: receivedCents });
  await passOnCredit(order, receivedCents);
  await settleOrder(order, { cause: causeOfExcess(order), leavesTime: true, dueIsTold: reviewed });
}

export async function approveProof(
  order: StaffHeldOrder,
  proofId: string,
  entered: z.output<typeof approval>,
): Promise<void> {
  const proof = pendingProof(order, proofId);
  const receivedCents =
    entered.receivedCents ??
    defaultCentsOf(order, proof, (await findReuse(order.tx, [proof]))(proof));
  if (receivedCents === null) {
    throw invalid('receivedCents', 'required', 'Enter the amount that arrived for this order');
  }
  const account = await accountAt(order, entered.method ?? proof.account.method, proof);
  await approve(order, proof, { receivedCents, account });
}

async function markRejected(order: StaffHeldOrder, proof: ProofRow, rejectReason: string) {
  await updateProof(order, proof, { result: 'rejected', rejectReason, ...reviewBy(order) });
}

/** For an order about to be cancelled as false: its cancellation is all that the buyer need hear. */
export async function dismissProofs(order: StaffHeldOrder, reason: string): Promise<void> {
  for (const proof of order.proofs) {
    if (proof.result === 'pending') await markRejected(order, proof, reason);
  }
}

/** Only the first rejection moves the deadline, so false proofs cannot hold stock for ever. */
export async function rejectProof(order: StaffHeldOrder, proofId: string, reason: string) {
  const proof = pendingProof(order, proofId);
  const first = rejectionsOf(order) === 0;
  await markRejected(order, proof, reason);
  takeStep(order, REJECTED_IN[order.status] ?? 'balance_proof_rejected', { note: reason });
  await settleOrder(order, { cause: causeOfExcess(order), leavesTime: first });
}

export async function recordPayment(order: StaffHeldOrder, record: PaymentRecord): Promise<void> {
  const { amountCents: receivedCents, reference } = record;
  const waiting = order.proofs.find(
    (one) => one.result === 'pending' && one.reference === reference,
  );
  const account = await accountAt(order, record.method, waiting);
  const counted = { receivedCents, account, senderName: record.senderName ?? waiting?.senderName };
  if (waiting) return approve(order, waiting, counted);

  requireUncounted(order, { reference });
  const row = { ...counted, ...reviewBy(order), reference, orderId: order.id };
  const proof = only(
    await order.tx
      .insert(proofs)
      .values({ ...row, result: 'approved', dueCents: order.dueCents, submittedAt: nowDate() })
      .returning(),
  );
  order.proofs.push(proof);
  await enterPayment(order, proof, receivedCents);
  takeStep(order, 'payment_recorded', { amountCents: receivedCents, note: reference });
  await passOnCredit(order, receivedCents);
  await settleOrder(order, { cause: causeOfExcess(order), leavesTime: true });
}
