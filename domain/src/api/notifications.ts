import * as z from 'zod';
import { ORDER_STEPS } from '../orderSteps';
import { variantOptions } from './catalogue';
import * as field from './fields';
import { orderStatus } from './orders';

const { id, cents, instant } = field;

export const NOTIFICATION_KINDS = [
  'order', // The status changed.
  'order_update', // A step that keeps the status, such as a refund sent.
  'order_moved', // A guest's order had this phone by mistake, and has it no more.
  'payment_reminder',
  'payment_account_changed',
  'price_drop',
  'back_in_stock',
  'code_ceiling', // To staff: new phones get no more sign-in codes today.
] as const;

export const notification = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  at: instant,
  orderId: id.optional(),
  orderNumber: z.string().optional(),
  status: orderStatus.optional(),
  step: z.enum(ORDER_STEPS).optional(),
  byBuyer: z.boolean().optional().describe('The buyer did it, so it is no news to them'),
  day: z.iso.date().optional().describe('The planned delivery day'),
  productId: id.optional(),
  variantId: id.optional(),
  nameAr: z.string().optional(),
  nameEn: z.string().optional(),
  options: z.object(variantOptions).optional().describe('Of the variant that it is about'),
  amountCents: cents.optional().describe("The step's amount, or the new price"),
});
export type Notification = z.infer<typeof notification>;

export const LONGEST_WAIT_SECONDS = 25;

/**
 * GET /notifications, for an account, for order tokens (comma-separated in X-Order-Token), or both.
 * Given the `version` of its last answer and `wait`, the server holds the request until the first
 * page differs, the account's rights change or the seconds pass.
 */
export const notificationsQuery = field.pageQuery.extend({
  version: z.string().max(64).optional(),
  wait: field.queryNumber.max(LONGEST_WAIT_SECONDS).default(0),
});

export const notifications = field.pageOf(notification).extend({ version: z.string() });
export type Notifications = z.infer<typeof notifications>;
