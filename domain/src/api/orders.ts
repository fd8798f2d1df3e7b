import * as z from 'zod';
import { LIMITS } from '../limits';
import { ORDER_ACTIONS } from '../orderActions';
import { FULFILMENTS, ORDER_STATUSES, ORDER_STEPS } from '../orderSteps';
import { POINTS_STEP } from '../points';
import { cartLines, deliveryAddress } from './account';
import { variantOptions } from './catalogue';
import * as field from './fields';
import { paymentAccount, paymentMethod } from './shop';

const { id, cents, instant, optional } = field;
const note = z.string().nullable();

export const orderStatus = z.enum(ORDER_STATUSES);

/** POST /orders/quote. It never refuses for stock: each line says what is left. */
export const quoteRequest = z.object({
  lines: cartLines.min(1),
  fulfilment: z.enum(FULFILMENTS),
  pointsUsed: z.int().min(0).multipleOf(POINTS_STEP).default(0),
  addressId: id.nullish(),
  address: deliveryAddress.pick({ governorateId: true }).nullish(),
});
export type QuoteRequest = z.input<typeof quoteRequest>;

const totals = {
  subtotalCents: cents,
  deliveryFeeCents: cents,
  pointsUsed: z.int(),
  pointsDiscountCents: cents,
  totalCents: cents,
};

export const quote = z.object({
  ...totals,
  maxPoints: z.int(),
  lines: z.array(z.object({ variantId: id, qty: z.int(), unitPriceCents: cents, stock: z.int() })),
});
export type Quote = z.infer<typeof quote>;

/** POST /orders */
export const checkout = quoteRequest.extend({
  contactName: field.name,
  contactPhone: field.mobile,
  paymentMethod,
  showroomId: id.nullish(),
  address: deliveryAddress.nullish(),
  expectedTotalCents: cents,
});
export type Checkout = z.input<typeof checkout>;

/** POST /orders/:id/proof, also for a late proof on a cancelled order. */
export const proofInput = z
  .object({
    reference: optional(field.reference),
    receiptKey: field.mediaKey.nullish(),
    senderName: field.optionalName,
  })
  .refine((proof) => proof.reference || proof.receiptKey, {
    path: ['reference'],
    message: 'referenceOrReceipt',
  });
export type ProofInput = z.input<typeof proofInput>;

/** POST /orders/:id/payment-method */
export const methodChange = z.object({ paymentMethod });

/** On an order placed as a guest it needs the order token too, else `forbidden`. */
export const refundTo = z.object({
  method: paymentMethod,
  holder: field.name,
  accountNumber: field.accountNumber,
});
export type RefundTo = z.output<typeof refundTo>;

/** POST /orders/:id/cancel */
export const cancelInput = z.object({ reason: field.optionalText, refundTo: refundTo.nullish() });
export type CancelInput = z.input<typeof cancelInput>;

const returnLine = z.object({ lineId: id, qty: field.qty });
export type ReturnLine = z.infer<typeof returnLine>;

/** POST /orders/:id/return/quote. No lines means all that is left. */
export const returnSelection = z.object({
  lines: z.array(returnLine).min(1).max(LIMITS.orderLines).optional(),
});

/** POST /orders/:id/return */
export const returnInput = returnSelection.extend({
  reason: field.text(),
  photoKeys: z.array(field.mediaKey).max(LIMITS.returnPhotos).default([]),
  refundTo: refundTo.nullish(),
});
export type ReturnInput = z.input<typeof returnInput>;

export const returnQuote = z.object({
  refundCents: cents,
  pointsRestored: z.int(),
  pointsReversed: z.int(),
});
export type ReturnQuote = z.infer<typeof returnQuote>;

const orderLine = z.object({
  id,
  variantId: id,
  productId: id,
  name: z.string(),
  nameEn: z.string(),
  ...variantOptions,
  imageKey: z.string().nullable(),
  unitPriceCents: cents,
  qty: z.int(),
  returnedQty: z.int(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const PROOF_RESULTS = ['pending', 'approved', 'rejected'] as const;

export const proof = z.object({
  id,
  result: z.enum(PROOF_RESULTS),
  reference: note,
  receiptKey: note,
  senderName: note,
  rejectReason: note,
  receivedCents: cents.nullable(),
  account: refundTo.describe("The shop's account that was shown"),
  submittedAt: instant,
});
export type Proof = z.infer<typeof proof>;

export const RETURN_STATUSES = [
  'requested',
  'approved',
  'rejected',
  'received',
  'withdrawn',
] as const;

export const orderReturn = returnQuote.extend({
  id,
  status: z.enum(RETURN_STATUSES),
  lines: z.array(returnLine),
  reason: z.string(),
  photoKeys: z.array(z.string()),
  staffNote: note.describe("The shop's instructions, or why it refused"),
  requestedAt: instant,
});
export type OrderReturn = z.infer<typeof orderReturn>;

export const REFUND_CAUSES = ['cancellation', 'overpayment', 'late_payment', 'return'] as const;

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
});
export type Refund = z.infer<typeof refund>;

const timelineEntry = z.object({
  step: z.enum(ORDER_STEPS),
  status: orderStatus,
  note: note.describe("A reason, the shop's instructions or a refund's reference"),
  amountCents: cents.nullable().describe('Money received or refunded; if short, the remainder'),
  at: instant,
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

/** POST /orders/track */
export const trackRequest = z.object({ number: field.orderNumber, phone: field.mobile });

export const trackedOrder = z.object({
  number: z.string(),
  status: orderStatus,
  fulfilment: z.enum(FULFILMENTS),
  createdAt: instant,
  lines: z.array(orderLine),
  ...totals,
  events: z.array(z.object({ status: orderStatus, at: instant })),
});
export type TrackedOrder = z.infer<typeof trackedOrder>;

const addressCopy = z.object({
  governorateId: id,
  governorateAr: z.string(),
  governorateEn: z.string(),
  city: z.string(),
  street: z.string(),
  details: note,
  phone: note,
});
export type AddressCopy = z.infer<typeof addressCopy>;

const showroomCopy = z.object({
  id,
  nameAr: z.string(),
  nameEn: note,
  addressAr: z.string(),
  addressEn: note,
  phone: z.string(),
});
export type ShowroomCopy = z.infer<typeof showroomCopy>;

/** The answer of GET /orders/:id and of every action on an order; the items of GET /orders. */
export const order = trackedOrder.extend({
  id,
  contactName: z.string(),
  contactPhone: z.string(),
  placedAsGuest: z.boolean(),
  address: addressCopy.nullable(),
  showroom: showroomCopy.nullable(),
  paymentDeadline: instant,
  returnDeadline: instant.nullable(),
  lateProofDeadline: instant.nullable(),
  paidCents: cents.describe('All money received'),
  dueCents: cents.describe('Still to transfer; 0 once cancelled'),
  paymentMethod,
  payment: paymentAccount.describe('Not `active`: the buyer must switch method before paying'),
  proofs: z.array(proof),
  returns: z.array(orderReturn),
  refunds: z.array(refund),
  events: z.array(z.object({ status: orderStatus, note, at: instant })).describe('Status changes'),
  timeline: z.array(timelineEntry).describe('Every step, also those that keep the status'),
  actions: z.array(z.enum(ORDER_ACTIONS)),
});
export type Order = z.infer<typeof order>;

export const placedOrder = order.extend({ accessToken: z.string().optional() });
export type PlacedOrder = z.infer<typeof placedOrder>;
