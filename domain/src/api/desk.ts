import * as z from 'zod';
import { CASHBOOK_DAYS } from '../desk';
import { addDays } from '../time';
import * as field from './fields';
import { orderStatus } from './orders';
import { paymentMethod } from './shop';

/** A day in Damascus. */
export const calendarDay = z.iso.date().startsWith('2');

const q = field.searchText.describe('Part of a number, phone, reference or name; or an amount');

const orderFilter = z.object({
  q,
  status: orderStatus.optional(),
  owing: z.enum(['due', 'overdue']).optional().describe('Money is due, and no proof of it waits'),
  deliveryDay: z
    .union([calendarDay, z.literal('none')])
    .optional()
    .describe("Paid orders still to deliver. Today's include those whose day has passed"),
});
export type OrderFilter = z.output<typeof orderFilter>;

/** GET /staff/orders answers a page of Order, newest first. */
export const staffOrdersQuery = field.pageQuery.extend(orderFilter.shape);

const proofFilter = z.object({ q, method: paymentMethod.optional() });
export type ProofFilter = z.output<typeof proofFilter>;

/** GET /staff/proofs answers a page of QueuedProof, oldest first. */
export const proofsQuery = field.pageQuery.extend(proofFilter.shape);

/** POST /staff/orders/:id/delivery-day. Null takes the day away. */
export const deliveryPlan = z.object({ day: calendarDay.nullable(), note: field.optionalText });
export type DeliveryPlan = z.output<typeof deliveryPlan>;

/** GET /staff/cashbook: one `day`, or `from` one `to` another, both included. Today by default. */
export const cashbookQuery = z
  .object({
    day: calendarDay.optional(),
    from: calendarDay.optional(),
    to: calendarDay.optional(),
    format: z.enum(['json', 'csv']).default('json'),
  })
  .refine(({ day, from, to }) => !day || !(from ?? to), { path: ['day'], message: 'invalid' })
  .refine(({ from, to }) => from ?? !to, { path: ['from'], message: 'required' })
  .refine(({ from, to }) => to ?? !from, { path: ['to'], message: 'required' })
  .refine(({ from, to }) => !from || !to || (from <= to && to < addDays(from, CASHBOOK_DAYS)), {
    path: ['to'],
    message: 'outOfRange',
    when: ({ issues }) => issues.length === 0,
  });
