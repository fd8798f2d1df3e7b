import type { Order } from '@showroom/domain/api/orders';
import { type OrderStep, ORDER_STEPS, STEP_RULES } from '@showroom/domain/orderSteps';

import { roadAhead, situationOf, stepsAhead } from '../progress';

const after = (...steps: OrderStep[]) =>
  situationOf({
    returns: [],
    fulfilment: 'pickup',
    timeline: steps.map((step) => ({ step, note: `about ${step}` })) as Order['timeline'],
  });

it('lays out the road by how the order reaches the buyer', () => {
  expect(roadAhead({ status: 'pending_payment', fulfilment: 'pickup' })).toEqual([
    'proof',
    'confirmed',
    'preparing',
    'ready_for_pickup',
    'delivered',
  ]);
  expect(roadAhead({ status: 'preparing', fulfilment: 'delivery' })).toEqual([
    'out_for_delivery',
    'delivered',
  ]);
});

it('leaves nothing ahead of a cancelled order but an unsent refund', () => {
  const ahead = (status: string) =>
    stepsAhead({ status: 'cancelled', returns: [], refunds: [{ status }] } as unknown as Order);
  expect(ahead('due')).toEqual(['refund']);
  expect(ahead('sent')).toEqual([]);
});

it('asks for money only after a step that leaves the order unpaid', () => {
  const asking = ORDER_STEPS.filter((step) =>
    ['pay', 'rejected', 'short', 'balance'].includes(
      after('placed', 'payment_confirmed', step).sentence,
    ),
  );
  expect(asking).toEqual(ORDER_STEPS.filter((step) => STEP_RULES[step].to === 'pending_payment'));
});

it('still says who cancelled and why after the refund', () => {
  expect(after('placed', 'cancelled_by_staff', 'refund_due', 'refund_sent')).toEqual({
    sentence: 'cancelled_by_staff',
    note: { label: 'reason', text: 'about cancelled_by_staff' },
  });
});
