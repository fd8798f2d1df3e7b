import type { Order, TimelineEntry, TrackedOrder } from '@showroom/domain/api/orders';
import type { OrderReturn } from '@showroom/domain/api/returns';
import {
  isUnpaid,
  nextFulfilmentStep,
  type OrderStep,
  STEP_RULES,
} from '@showroom/domain/orderSteps';

import type english from '@/i18n/en/orders';

type StepAhead = keyof typeof english.ahead;
type Placed = Pick<TrackedOrder, 'status' | 'fulfilment'>;

/** The usual road from here to the handover. */
export function roadAhead({ status, fulfilment }: Placed): StepAhead[] {
  if (isUnpaid(status)) {
    const fromReview: StepAhead[] = [
      'confirmed',
      ...roadAhead({ status: 'confirmed', fulfilment }),
    ];
    return status === 'pending_payment' ? ['proof', ...fromReview] : fromReview;
  }
  const next = nextFulfilmentStep({ status, fulfilment });
  return next ? [next, ...roadAhead({ status: next, fulfilment })] : [];
}

const exchanges = (request?: OrderReturn) =>
  !!request?.lines.some(({ exchangeFor }) => exchangeFor);

/** The road ahead, with what an open return or an unsent refund still needs. */
export function stepsAhead(order: Placed & Pick<Order, 'returns' | 'refunds'>): StepAhead[] {
  const latest = order.returns.at(-1);
  const end = exchanges(latest) ? 'exchange' : 'refund';
  if (latest?.status === 'requested') return ['returnAnswer', 'returnReceipt', end];
  if (latest?.status === 'approved') return ['returnReceipt', end];
  const owed = order.refunds.some(({ status }) => status === 'due');
  return owed ? [...roadAhead(order), 'refund'] : roadAhead(order);
}

const RAISES_DUE = new Set<OrderStep>([
  'changed_by_buyer',
  'changed_by_staff',
  'payment_corrected',
  'allowance_withdrawn',
  'credit_returned',
  'balance_proof_rejected',
]);

/** The reason given for the latest step that can leave money due. */
export const whyDue = ({ timeline }: Pick<Order, 'timeline'>) =>
  timeline.filter(({ step }) => RAISES_DUE.has(step)).at(-1)?.note ?? null;

interface Situation {
  sentence: keyof typeof english.now;
  note?: { label: 'reason' | 'instructions'; text: string | null };
}

const decides = ({ step }: TimelineEntry) => STEP_RULES[step].to || step === 'return_approved';

/** What to tell the buyer now. The status alone cannot say: four steps lead to `delivered`. */
export function situationOf(order: Pick<Order, 'timeline' | 'fulfilment' | 'returns'>): Situation {
  const { step, note: text = null } = order.timeline.filter(decides).at(-1) ?? {};
  const reason = { label: 'reason', text } as const;
  const instructions = { label: 'instructions', text } as const;
  const exchanging = exchanges(order.returns.at(-1));
  switch (step) {
    case 'proof_rejected':
    case 'approval_taken_back':
      return { sentence: 'rejected', note: reason };
    case 'payment_short':
      return { sentence: 'short' };
    case 'awaiting_balance':
    case 'placed_for_exchange':
      return { sentence: 'balance', note: { label: 'reason', text: whyDue(order) } };
    case 'order_confirmed':
    case 'back_to_confirmed':
      return { sentence: 'covered' };
    case 'proof_sent':
    case 'balance_under_review':
      return { sentence: 'payment_review' };
    case 'payment_confirmed':
      return { sentence: 'confirmed' };
    case 'preparing':
    case 'back_to_preparing':
      return {
        sentence: order.fulfilment === 'pickup' ? 'preparingPickup' : 'preparingDelivery',
        note: instructions,
      };
    case 'out_for_delivery':
    case 'ready_for_pickup':
    case 'delivered':
      return { sentence: step, note: instructions };
    case 'back_to_out_for_delivery':
      return { sentence: 'out_for_delivery', note: reason };
    case 'back_to_ready_for_pickup':
      return { sentence: 'ready_for_pickup', note: reason };
    case 'expired':
    case 'cancelled_by_buyer':
    case 'cancelled_by_staff':
      return { sentence: step, note: reason };
    case 'return_requested':
      return { sentence: 'returnRequested' };
    case 'return_approved':
      return { sentence: exchanging ? 'exchangeApproved' : 'returnApproved', note: instructions };
    case 'return_rejected':
      return { sentence: 'returnRejected', note: reason };
    case 'return_withdrawn':
      return { sentence: 'delivered' };
    case 'part_returned':
      return { sentence: exchanging ? 'exchanged' : 'partReturned' };
    case 'all_returned':
      return { sentence: exchanging ? 'exchanged' : 'returned' };
    default:
      return { sentence: 'pay' };
  }
}
