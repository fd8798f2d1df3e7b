import { randomUUID } from 'node:crypto';
import type { proofInput } from '@showroom/domain/api/payments';
import { awaitsProof, proofsExhausted } from '@showroom/domain/orderActions';
import type { OrderStatus, OrderStep, PaymentMethod } from '@showroom/domain/orderSteps';
import { transferAccountOf } from '@showroom/domain/paying';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { now, nowDate } from '../clock';
import { placeholders, prepared, sendAhead } from '../database';
import { attachPhotos } from '../media';
import { accountsShownOn, takeStep, updateOrder, wrongStatus, type HeldOrder } from '../orders';
import { Refusal } from '../refusal';
import { activePaymentAccount } from '../settings';
import type { Viewer } from '../viewer';
import { approvedProofs, requireUncounted } from './reuse';
import { proofs } from './tables';

const addProof = prepared('add_proof', (db) =>
  db.insert(proofs).values({
    ...placeholders('id', 'orderId', 'reference', 'receiptKey', 'receiptHash', 'senderName'),
    ...placeholders('account', 'amountCents', 'dueCents', 'sentBy', 'submittedAt'),
    result: 'pending',
  }),
);

const SENT_IN: Partial<Record<OrderStatus, OrderStep>> = {
  pending_payment: 'proof_sent',
  cancelled: 'late_proof_sent',
};

export async function submitProof(
  order: HeldOrder,
  viewer: Viewer,
  { reference, receiptKey, senderName, amountCents }: z.output<typeof proofInput>,
): Promise<void> {
  const { tx, id: orderId, dueCents } = order;
  if (!awaitsProof(order, now())) throw wrongStatus(order);
  if (proofsExhausted(order)) {
    throw new Refusal('too_many_attempts', 'This order takes no more proofs. Call the shop');
  }
  const keys = receiptKey ? [receiptKey] : [];
  const [receipt] = await attachPhotos(tx, viewer, { keys, orderId, field: 'receiptKey' });
  const transfer = { id: randomUUID(), reference, receiptHash: receipt?.contentHash };
  requireUncounted(order, transfer);
  const adding = addProof(tx).execute({
    ...transfer,
    ...{ orderId, receiptKey, senderName, amountCents, dueCents },
    account: transferAccountOf(order.account),
    sentBy: viewer.user?.id,
    submittedAt: nowDate(),
  });
  sendAhead(tx, adding);
  // The next part of a payment keeps the place that its first part had in the queue.
  const [firstPart] = approvedProofs(order);
  if (firstPart && order.status === 'pending_payment') {
    await tx.update(proofs).set({ place: firstPart.place }).where(eq(proofs.id, transfer.id));
  }
  takeStep(order, SENT_IN[order.status] ?? 'balance_proof_sent');
}

export async function switchMethod(order: HeldOrder, paymentMethod: PaymentMethod): Promise<void> {
  if (order.dueCents === 0 || !awaitsProof(order, now())) throw wrongStatus(order);
  await activePaymentAccount(order.tx, paymentMethod);
  await updateOrder(order, { paymentMethod, formerAccounts: accountsShownOn(order) });
}
