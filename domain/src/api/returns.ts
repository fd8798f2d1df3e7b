/** Asking for a return or an exchange, and the return as its order shows it. */
import * as z from 'zod';
import { LIMITS } from '../limits';
import { variantOptions } from './catalogue';
import * as field from './fields';
import { refundTo } from './payments';

const { id, cents, instant, note } = field;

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
