import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { orderStatus } from './orders';
import { transferCents } from './payments';
import { paymentMethod } from './shop';

const { id, cents, instant } = field;
const reason = field.text();

/** POST /staff/orders/:id/payments: money that came with no proof. */
export const paymentRecord = z.object({
  amountCents: transferCents,
  method: paymentMethod,
  reference: field.reference,
  senderName: field.optionalName,
});
export type PaymentRecord = z.output<typeof paymentRecord>;

/** POST /staff/proofs/:id/correct */
export const paymentCorrection = z.object({
  receivedCents: cents.max(LIMITS.transferCents),
  method: paymentMethod.optional(),
  reason,
});
export type PaymentCorrection = z.output<typeof paymentCorrection>;

/** POST /staff/orders/:id/allowance. With no line it is spread over all of them. */
export const allowanceInput = z.object({
  amountCents: z
    .int()
    .refine((amount) => amount !== 0, 'outOfRange')
    .describe('Negative to withdraw'),
  lineId: id.nullish(),
  reason,
});
export type AllowanceInput = z.output<typeof allowanceInput>;

/** POST /staff/orders/:id/deadline */
export const deadlineExtension = z.object({ paymentDeadline: instant, reason });
export type DeadlineExtension = z.output<typeof deadlineExtension>;

/** POST /staff/orders/:id/step-back */
export const stepBackInput = z.object({
  reason,
  from: orderStatus.optional().describe('The status on the screen; another is `wrong_status`'),
});
export type StepBackInput = z.output<typeof stepBackInput>;

/** The items of GET /staff/references/:reference: the orders that were sent it, credited first. */
export const referenceUse = z.object({
  orderId: id,
  orderNumber: z.string(),
  creditedCents: cents,
});
export type ReferenceUse = z.infer<typeof referenceUse>;

/** The items of GET /staff/orders/:id/log, oldest first. */
export const staffLogEntry = z.object({
  action: z.string().describe('The route, such as `refunds/:id/claim`'),
  staffName: z.string().nullable(),
  at: instant,
});
export type StaffLogEntry = z.infer<typeof staffLogEntry>;
