import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { order, orderStatus } from './orders';
import { proof, refund, transferAccount, transferCents } from './payments';
import { orderReturn } from './returns';
import { paymentMethod } from './shop';

const { id, cents, instant } = field;

const ofOrder = {
  orderId: id,
  orderNumber: z.string(),
  orderStatus,
  contactName: z.string(),
  contactPhone: z.string(),
};

/** GET /staff/counts */
export const queueCounts = z.object({
  proofs: z.int(),
  returns: z.int(),
  refunds: z.int(),
  overdue: z.int(),
  proofsByMethod: z.partialRecord(paymentMethod, z.int()),
});
export type QueueCounts = z.infer<typeof queueCounts>;

/** The items of GET /staff/proofs. */
export const queuedProof = proof.extend({
  ...ofOrder,
  dueCents: cents,
  totalCents: cents,
  paidCents: cents,
  alsoUsedOn: z.array(z.string()).describe("Other orders' numbers"),
  otherUses: z.array(z.object({ orderNumber: z.string(), creditedCents: cents })),
  defaultCents: cents.nullable().describe('What approving with no amount counts'),
  needsAmount: z.boolean().describe('There is no default: flagged, or more than is due now'),
  accountsShown: z.array(transferAccount).describe('Every account that the buyer was shown'),
  order,
});
export type QueuedProof = z.infer<typeof queuedProof>;

/** POST /staff/proofs/:id/approve */
export const approval = z.object({
  receivedCents: transferCents.optional(),
  method: paymentMethod.optional().describe("Where the money arrived, if not by the proof's"),
});

/** Rejecting a proof or a return, taking an approval back, unsending a refund, reopening. */
export const refusal = z.object({ reason: field.text() });

/** POST /staff/orders/:id/status */
export const statusChange = z
  .object({
    status: orderStatus,
    note: field.optionalText,
    restock: z.boolean().default(true),
    revision: z.int().min(0).optional().describe("The order's, as shown. Stale: `wrong_status`"),
    acknowledgedDueCents: cents.optional().describe('What is still due; `delivered` needs it'),
  })
  .refine((change) => change.status !== 'cancelled' || change.note, {
    path: ['note'],
    message: 'required',
  });
export type StatusChange = z.input<typeof statusChange>;

/** The items of GET /staff/returns: those requested or approved. */
export const queuedReturn = orderReturn.extend({
  ...ofOrder,
  order,
  refundableFeeCents: cents.describe('The delivery fee, unless it was refunded already'),
});
export type QueuedReturn = z.infer<typeof queuedReturn>;

/** POST /staff/returns/:id/approve */
export const returnApproval = z.object({ note: field.optionalText });

/** POST /staff/returns/:id/receive */
export const returnReceipt = z.object({
  restock: z.boolean().describe('For the lines that `lines` does not name'),
  lines: z
    .array(z.object({ lineId: id, restockQty: z.int().min(0) }))
    .max(LIMITS.orderLines)
    .optional(),
  refundDeliveryFee: z.boolean().default(false),
});

/** The items of GET /staff/refunds: those due. */
export const queuedRefund = refund.extend({
  ...ofOrder,
  proofs: z.array(proof).describe('The approved proofs: who paid, and from where'),
  claimedBy: id.nullable().describe('Who is transferring it; nobody else may'),
  claimedByName: z.string().nullable(),
});
export type QueuedRefund = z.infer<typeof queuedRefund>;

/** POST /staff/refunds/:id/claim. What is given must still be true, else `price_changed`. */
export const refundClaim = z.object({
  amountCents: transferCents.optional(),
  refundTo: transferAccount.nullish(),
});

/** POST /staff/refunds/:id/sent. The method defaults to the destination's. */
export const refundSending = z.object({
  reference: field.reference,
  method: paymentMethod.optional(),
  amountCents: transferCents.optional().describe('What really went'),
});

const moved = { inCents: z.int(), outCents: z.int() };

/** GET /staff/cashbook */
export const cashbook = z.object({
  day: z.iso.date().describe('The same as `from`'),
  from: z.iso.date(),
  to: z.iso.date(),
  total: z.object(moved).describe('Across methods'),
  totals: z.array(z.object({ method: paymentMethod, ...moved })),
  entries: z.array(
    z.object({
      id,
      direction: z.enum(['in', 'out']),
      method: paymentMethod,
      kind: z.enum(['payment', 'refund', 'correction']),
      amountCents: z.int().describe('Signed: a correction may be negative'),
      reference: z.string().nullable(),
      senderName: z.string().nullable(),
      reason: z.string().nullable(),
      orderId: id,
      orderNumber: z.string(),
      staffName: z.string().nullable(),
      at: instant,
    }),
  ),
});
export type Cashbook = z.infer<typeof cashbook>;
