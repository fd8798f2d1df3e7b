import { randomUUID } from 'node:crypto';
import type { proofInput } from '@showroom/domain/api/orders';
import { actionsAt } from '@showroom/domain/orderActions';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import type * as z from 'zod';
import type { Viewer } from '../accounts/viewer';
import { now, nowDate } from '../clock';
import { placeholders, prepared, sendAhead } from '../database';
import { attachPhotos } from '../media';
import { requireStep, takeStep, updateOrder, type HeldOrder } from '../orders';
import { invalid } from '../refusal';
import { activePaymentAccount } from '../settings';
import { approvedProofs } from './refunding';
import { proofs } from './tables';

const addProof = prepared('add_proof', (db) =>
  db.insert(proofs).values({
    ...placeholders('id', 'orderId', 'reference', 'receiptKey', 'receiptHash', 'senderName'),
    ...placeholders('account', 'submittedAt'),
    result: 'pending',
  }),
);

export async function submitProof(
  order: HeldOrder,
  viewer: Viewer,
  { reference, receiptKey, senderName }: z.output<typeof proofInput>,
): Promise<void> {
  const step = actionsAt(order, now()).includes('late_proof') ? 'late_proof_sent' : 'proof_sent';
  requireStep(order, step);
  const [receipt] = await attachPhotos(order.tx, viewer, {
    keys: receiptKey ? [receiptKey] : [],
    orderId: order.id,
    field: 'receiptKey',
  });
  for (const counted of approvedProofs(order)) {
    const message = 'This transfer has already been counted on this order';
    if (counted.reference && counted.reference === reference) {
      throw invalid('reference', 'alreadyUsed', message);
    }
    if (counted.receiptHash === receipt?.contentHash) {
      throw invalid('receiptKey', 'alreadyUsed', message);
    }
  }
  const { method, holder, accountNumber } = order.account;
  const adding = addProof(order.tx).execute({
    id: randomUUID(),
    orderId: order.id,
    reference,
    receiptKey,
    receiptHash: receipt?.contentHash,
    senderName,
    account: { method, holder, accountNumber },
    submittedAt: nowDate(),
  });
  sendAhead(order.tx, adding);
  takeStep(order, step);
}

export async function switchMethod(order: HeldOrder, paymentMethod: PaymentMethod): Promise<void> {
  requireStep(order, 'proof_sent');
  await activePaymentAccount(order.tx, paymentMethod);
  await updateOrder(order, { paymentMethod });
}
