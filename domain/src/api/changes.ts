import * as z from 'zod';
import { LIMITS } from '../limits';
import { FULFILMENTS } from '../orderSteps';
import { deliveryAddress } from './account';
import * as field from './fields';

const { id, cents } = field;

const lineChange = z.object({
  lineId: id,
  qty: z.int().min(0).max(LIMITS.lineQty).describe('The new quantity; 0 removes'),
  variantId: id.nullish().describe('Another variant of the same product'),
  restock: z.boolean().optional().describe('Staff only: false keeps what leaves off sale'),
});
export type LineChange = z.infer<typeof lineChange>;

/** POST /orders/:id/change/quote. What it does not name stays. Repeat a `lineId` to split it. */
export const changeWish = z.object({
  lines: z
    .array(lineChange)
    .max(2 * LIMITS.orderLines)
    .optional(),
  fulfilment: z.enum(FULFILMENTS).optional(),
  address: deliveryAddress.nullish(),
  addressId: id.nullish(),
  showroomId: id.nullish(),
  contactName: field.name.optional(),
  contactPhone: field.mobile.optional(),
  reason: field.optionalText.describe('Required of staff'),
});
export type ChangeWish = z.output<typeof changeWish>;

/** POST /orders/:id/change. Each figure given must still be true, else `price_changed`. */
export const changeInput = changeWish.extend({
  expectedTotalCents: cents.optional().describe('Required when the total changes'),
  expectedDueCents: cents.optional(),
  expectedRefundCents: cents.optional(),
  revision: z.int().min(0).optional().describe("The order's, as it was on the screen"),
});
export type ChangeInput = z.input<typeof changeInput>;

export const changeQuote = z.object({
  totalCents: cents,
  dueCents: cents,
  refundCents: cents.describe('All that will wait to be refunded, not only for this change'),
  pointsRestored: z.int(),
});
export type ChangeQuote = z.infer<typeof changeQuote>;
