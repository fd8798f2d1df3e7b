/** An order's transfers: the buyer's proofs, and the shop's refunds. */
import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { paymentMethod } from './shop';

const { id, cents, instant, note, optional, forStaff } = field;

export const transferCents = cents.min(1).max(LIMITS.transferCents);

/** POST /orders/:id/proof, also for a late proof on a cancelled order. */
export const proofInput = z
  .object({
    reference: optional(field.reference),
    receiptKey: field.mediaKey.nullish(),
    senderName: field.optionalName,
    amountCents: transferCents.nullish().describe('How much was sent'),
  })
  .refine((proof) => proof.reference || proof.receiptKey, {
    path: ['reference'],
    message: 'referenceOrReceipt',
  });
export type ProofInput = z.input<typeof proofInput>;

/** POST /orders/:id/payment-method */
export const methodChange = z.object({ paymentMethod });

/** An account at a transfer service: the shop's, or a buyer's. */
export const transferAccount = z.object({
  method: paymentMethod,
  holder: field.name,
  accountNumber: field.accountNumber,
});
export type TransferAccount = z.output<typeof transferAccount>;

/** On an order placed as a guest it needs the order token too, else `forbidden`. */
export const refundTo = transferAccount;

/** POST /orders/:id/refund-account. Null: back to the account that paid. */
export const refundAccountInput = z.object({ refundTo: refundTo.nullable() });

export const PROOF_RESULTS = ['pending', 'approved', 'rejected'] as const;

export const proof = z.object({
  id,
  result: z.enum(PROOF_RESULTS),
  reference: note,
  receiptKey: note,
  senderName: note,
  rejectReason: note,
  amountCents: cents.nullable().describe('What the buyer said was sent'),
  receivedCents: cents.nullable().describe('After corrections. Corrected to 0, it is `rejected`'),
  account: transferAccount.describe("The shop's account that was shown, or that the money reached"),
  submittedAt: instant,
  reviewedBy: forStaff(id.nullable()),
  reviewedByName: forStaff(note),
});
export type Proof = z.infer<typeof proof>;

export const REFUND_CAUSES = [
  'cancellation',
  'overpayment',
  'late_payment',
  'return',
  'exchange',
  'allowance',
  'change',
] as const;

export const refund = z.object({
  id,
  amountCents: cents,
  status: z.enum(['due', 'sent']),
  cause: z.enum(REFUND_CAUSES),
  refundTo: refundTo.nullable().describe('Null: back to the account that paid'),
  reference: note,
  createdAt: instant,
  claimedAt: instant.nullable().describe('When a member of staff began the transfer'),
  sentAt: instant.nullable(),
  sentVia: paymentMethod.nullable().describe('The service that it really went through'),
  claimedByName: forStaff(note),
  claimedByMe: forStaff(z.boolean()),
});
export type Refund = z.infer<typeof refund>;
