/** Pricing an order, and placing it. */
import * as z from 'zod';
import { LIMITS } from '../limits';
import { FULFILMENTS } from '../orderSteps';
import { POINTS_STEP } from '../points';
import { cartLines, deliveryAddress } from './account';
import * as field from './fields';
import { paymentMethod } from './shop';

const { id, cents } = field;

/** POST /orders/quote. It never refuses for stock: each line says what is left. */
export const quoteRequest = z.object({
  lines: cartLines.min(1),
  fulfilment: z.enum(FULFILMENTS),
  pointsUsed: z.int().min(0).multipleOf(POINTS_STEP).default(0),
  addressId: id.nullish(),
  address: deliveryAddress.pick({ governorateId: true }).nullish(),
});

export const totals = {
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
