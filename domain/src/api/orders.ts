/** An order in the API: first what a buyer sends, then the parts of the order that is answered. */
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

export const transferCents = cents.min(1).max(LIMITS.transferCents);

const forStaff = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().describe('Only staff are told');

export const orderStatus = z.enum(ORDER_STATUSES);

/** POST /orders/quote. It never refuses for stock: each line says what is left. */
export const quoteRequest = z.object({
  lines: cartLines.min(1),
  fulfilment: z.enum(FULFILMENTS),
  pointsUsed: z.int().min(0).multipleOf(POINTS_STEP).default(0),
  addressId: id.nullish(),
  address: deliveryAddress.pick({ governorateId: true }).nullish(),
});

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

const checkoutLine = cartLines.element.extend({
  unitPriceCents: cents.optional().describe('As the buyer saw it; another is `price_changed`'),
});

/** POST /orders */
export const checkout = quoteRequest.extend({
  lines: z.array(checkoutLine).min(1).max(LIMITS.orderLines),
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
const refundTo = transferAccount;

/** POST /orders/:id/refund-account. Null: back to the account that paid. */
export const refundAccountInput = z.object({ refundTo: refundTo.nullable() });

/** POST /orders/:id/cancel */
export const cancelInput = z.object({ reason: field.optionalText, refundTo: refundTo.nullish() });
export type CancelInput = z.input<typeof cancelInput>;

const returnLine = z.object({
  lineId: id,
  qty: field.qty,
  reason: field.optionalText,
  exchangeFor: id
    .nullish()
    .describe('A variant of the same product; the same one is a replacement'),
});
export type ReturnLine = z.infer<typeof returnLine>;

/** POST /orders/:id/return/quote. No lines means all that is left. */
export const returnSelection = z.object({
  lines: z
    .array(returnLine)
    .min(1)
    .max(2 * LIMITS.orderLines)
    .optional(),
});

/** POST /orders/:id/return */
export const returnInput = returnSelection
  .extend({
    reason: field.optionalText.describe('Required of staff, and unless every line has its own'),
    photoKeys: z.array(field.mediaKey).max(LIMITS.returnPhotos).default([]),
    refundTo: refundTo.nullish(),
    expected: z
      .object({ dueCents: cents, refundCents: cents })
      .optional()
      .describe('The quote on the screen. If it is no longer true: `price_changed`'),
  })
  .refine(({ reason, lines }) => reason || lines?.every((line) => line.reason), {
    path: ['reason'],
    message: 'required',
  });
export type ReturnInput = z.input<typeof returnInput>;

export const returnQuote = z.object({
  refundCents: cents.describe("What goes back to the buyer, an exchange's excess included"),
  dueCents: cents.describe('What the buyer pays on the exchange order'),
  creditCents: cents.describe('What moves to the exchange order'),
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
const ownLine = orderLine.extend({ allowanceCents: cents.describe('On the units kept') });
export type OrderLine = z.infer<typeof orderLine>;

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

export const RETURN_STATUSES = [
  'requested',
  'approved',
  'rejected',
  'received',
  'withdrawn',
] as const;

/** The variant that an exchange asks for, as it was at the request. */
const wantedVariant = z.object({
  variantId: id,
  ...variantOptions,
  imageKey: z.string().nullable(),
  unitPriceCents: cents,
});

const returnedLine = z.object({
  lineId: id,
  qty: z.int(),
  reason: z.string().optional(),
  exchangeFor: id.optional(),
  exchange: wantedVariant.optional(),
});
export type ReturnedLine = z.infer<typeof returnedLine>;

export const orderReturn = returnQuote.extend({
  id,
  status: z.enum(RETURN_STATUSES),
  lines: z.array(returnedLine),
  reason: z.string(),
  photoKeys: z.array(z.string()),
  staffNote: note.describe("The shop's instructions, or why it refused"),
  feeRefunded: z.boolean(),
  exchangeOrderId: id.nullable(),
  exchangeOrderNumber: note,
  requestedAt: instant,
});
export type OrderReturn = z.infer<typeof orderReturn>;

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

const piece = orderLine
  .pick({ name: true, nameEn: true, unitPriceCents: true })
  .extend(variantOptions);
const place = z.object({
  fulfilment: z.enum(FULFILMENTS),
  address: addressCopy.nullable(),
  showroom: showroomCopy.nullable(),
});

const orderChange = z.object({
  pieces: z.array(
    z.object({ qty: z.int(), from: piece, to: piece.nullable().describe('Null: removed') }),
  ),
  place: z.object({ from: place, to: place }).nullable(),
  totalCents: z.object({ from: cents, to: cents }),
  pointsRestored: z.int(),
  allowanceLostCents: cents.optional().describe('It left with the pieces'),
});
export type OrderChange = z.infer<typeof orderChange>;

const timelineEntry = z.object({
  step: z.enum(ORDER_STEPS),
  status: orderStatus,
  note: note.describe("A reason, the shop's instructions or a refund's reference"),
  amountCents: cents.nullable().describe('Money received or refunded; if short, the remainder'),
  at: instant,
  change: orderChange.optional().describe('What a change did'),
  staffName: forStaff(note),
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

/** The answer of GET /orders/:id and of every action on an order; the items of GET /orders. */
export const order = trackedOrder.extend({
  id,
  lines: z.array(ownLine),
  contactName: z.string(),
  contactPhone: z.string(),
  placedAsGuest: z.boolean(),
  detailsHidden: z
    .boolean()
    .describe("The account holds only a guest's phone: their details are blank"),
  phoneCorrectable: z.boolean().describe("The caller's order token may still correct the phone"),
  address: addressCopy.nullable(),
  showroom: showroomCopy.nullable(),
  paymentDeadline: instant,
  returnDeadline: instant.nullable(),
  lateProofDeadline: instant.nullable(),
  delivery: z.object({ day: z.iso.date(), note }).nullable().describe('As staff planned it'),
  deliveredAt: instant.nullable(),
  overdue: z.boolean().describe('Money is due, past the deadline'),
  paidCents: cents.describe('Payments, their corrections, and credit in'),
  dueCents: cents.describe('Still to transfer; 0 once cancelled or returned'),
  shortfallCents: cents.describe('What is missing on a cancelled or returned order'),
  allowanceCents: cents.describe('On the goods kept'),
  creditInCents: cents.describe('From the order that this is an exchange of'),
  creditOutCents: cents.describe("Moved to this order's exchange orders"),
  creditAwaitedCents: forStaff(cents),
  revision: z.int().describe('How many times it has been changed'),
  refundTo: refundTo.nullable().describe('Where new refunds go. Null: to the account that paid'),
  exchangeOfOrderId: id.nullable(),
  exchangeOfOrderNumber: note,
  paymentMethod,
  payment: paymentAccount.describe('Not `active`: the buyer must switch method before paying'),
  accountsShown: forStaff(z.array(transferAccount)),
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
