import * as z from 'zod';
import { cents, id } from './fields';

/** POST /orders/attempts/resolve. The key is the secret, so it works after a session has ended. */
export const attemptQuery = z.object({
  idempotencyKey: z.string().min(16).max(100).describe('The one that POST /orders was sent with'),
  accountId: id.nullish().describe('The account that sent it; none for a guest'),
});
export type AttemptQuery = z.input<typeof attemptQuery>;

const attemptedOrder = z.object({
  id,
  number: z.string(),
  totalCents: cents,
  accessToken: z.string().optional(),
});
export type AttemptedOrder = z.infer<typeof attemptedOrder>;

export const attemptVerdict = z.object({
  order: attemptedOrder.nullable().describe('Null: the key made no order, and now never will'),
});
export type AttemptVerdict = z.infer<typeof attemptVerdict>;
