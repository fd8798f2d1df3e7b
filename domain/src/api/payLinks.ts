import * as z from 'zod';
import { cents, instant } from './fields';
import { orderStatus } from './orders';
import { paymentAccount } from './shop';

/** POST /orders/:id/pay-link */
export const payLink = z.object({
  url: z.string().describe('The page to share. Its fragment is the token'),
  token: z.string().describe('For X-Pay-Token'),
});
export type PayLink = z.infer<typeof payLink>;

const paymentProgress = z.object({
  proofsSent: z.int(),
  underReview: z.boolean(),
  lastRejected: z.boolean(),
  proofsExhausted: z.boolean().describe('No more are taken: call the shop'),
  cancelsAtDeadline: z.boolean(),
});
export type PaymentProgress = z.infer<typeof paymentProgress>;

/** GET /pay and its actions. Once nothing is due, all that may be null is. */
export const linkedBill = z.object({
  number: z.string(),
  status: orderStatus,
  dueCents: cents,
  paymentDeadline: instant.nullable(),
  payment: paymentAccount.nullable(),
  progress: paymentProgress.nullable(),
});
export type LinkedBill = z.infer<typeof linkedBill>;
