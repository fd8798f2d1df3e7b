/** Who is staff, whose phone is blocked, and clearing unpaid orders. */
import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';

export const phoneParams = z.object({ phone: field.mobile });

/** The items of GET /staff/members, and the answer of the PUT. For owners only. */
export const member = z.object({
  phone: z.string(),
  name: z.string().nullable(),
  owner: z.boolean(),
});
export type Member = z.infer<typeof member>;

/** PUT /staff/members/:phone. Without `owner`, an owner stays one and anyone else does not become one. */
export const memberInput = z.object({ owner: z.boolean().optional() });

/** The items of GET /staff/blocked. */
export const blockedPhone = z.object({
  phone: z.string(),
  reason: z.string(),
  blockedByName: z.string().nullable(),
  at: field.instant,
});
export type BlockedPhone = z.infer<typeof blockedPhone>;

/** PUT /staff/blocked/:phone. The reason is shown on the orders that this cancels. */
export const blockInput = z.object({ reason: field.text() });

/** The items of GET /staff/unpaid: orders that hold stock and no money. */
export const unpaidOrder = z.object({
  id: field.id,
  number: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  totalCents: field.cents,
  createdAt: field.instant,
  underReview: z.boolean(),
  reference: z.string().nullable().describe('Of the proof under review'),
  network: z.int().nullable().describe("The same for guests' orders from one network address"),
});
export type UnpaidOrder = z.infer<typeof unpaidOrder>;

/** POST /staff/orders/cancel-unpaid. The buyers see the reason. */
export const cancelUnpaid = z.object({
  orderIds: z.array(field.id).min(1).max(LIMITS.pageSize),
  reason: field.text(),
});

/** The answer of both. An order that holds money, or is no longer unpaid, is left as it is. */
export const cancelledOrders = z.object({ cancelledOrderIds: z.array(field.id) });
export type CancelledOrders = z.infer<typeof cancelledOrders>;
