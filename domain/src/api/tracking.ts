import * as z from 'zod';
import { ORDER_ACTIONS } from '../orderActions';
import { id } from './fields';
import { trackedOrder } from './orders';

/** The answer of POST /orders/track. */
export const tracking = trackedOrder.extend({
  afterSignIn: z
    .array(z.enum(ORDER_ACTIONS))
    .nullable()
    .describe("What signing in with the phone allows now. Null: it is another account's order"),
  ownOrderId: id.optional().describe("Given only to the order's account or token"),
});
export type Tracking = z.infer<typeof tracking>;
