/** An order as it is answered: to anyone who tracks it, to its buyer, and to staff. */
import * as z from 'zod';
import { ORDER_ACTIONS } from '../orderActions';
import { FULFILMENTS, ORDER_STATUSES, ORDER_STEPS } from '../orderSteps';
import { variantOptions } from './catalogue';
import { totals } from './checkout';
import * as field from './fields';
import { proof, refund, refundTo, transferAccount } from './payments';
import { orderReturn } from './returns';
import { paymentAccount, paymentMethod } from './shop';

const { id, cents, instant, note, forStaff } = field;

export const orderStatus = z.enum(ORDER_STATUSES);

/** POST /orders/:id/cancel */
export const cancelInput = z.object({ reason: field.optionalText, refundTo: refundTo.nullish() });
export type CancelInput = z.input<typeof cancelInput>;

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
