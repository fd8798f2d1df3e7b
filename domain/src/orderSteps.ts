export const ORDER_STATUSES = [
  'pending_payment',
  'payment_review',
  'confirmed',
  'preparing',
  'out_for_delivery',
  'ready_for_pickup',
  'delivered',
  'cancelled',
  'return_requested',
  'returned',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENTS = ['delivery', 'pickup'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const PAYMENT_METHODS = ['sham_cash', 'ersal', 'bank_alsham'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const UNPAID_STATUSES = ['pending_payment', 'payment_review'] as const;
const BEFORE_PREPARING = [...UNPAID_STATUSES, 'confirmed'] as const;

/** Orders whose units are off sale but still on the shelf or in the van. */
export const HOLDING_STATUSES = [
  ...BEFORE_PREPARING,
  'preparing',
  'out_for_delivery',
  'ready_for_pickup',
] as const;

/** Orders that go on, and so ask for whatever money is missing. */
const LIVE_STATUSES = [...HOLDING_STATUSES, 'delivered', 'return_requested'] as const;

const TO_DELIVER = ['confirmed', 'preparing', 'out_for_delivery'] as const;

interface StepRule {
  from: readonly OrderStatus[];
  /** Absent when the step is on the timeline but leaves the status alone. */
  to?: OrderStatus;
  only?: Fulfilment;
}

const RULES = {
  placed: { from: [], to: 'pending_payment' },
  placed_for_exchange: { from: [], to: 'pending_payment' },
  proof_sent: { from: ['pending_payment'], to: 'payment_review' },
  proof_rejected: { from: ['payment_review'], to: 'pending_payment' },
  payment_short: { from: ['payment_review'], to: 'pending_payment' },
  payment_confirmed: { from: ['payment_review'], to: 'confirmed' },
  approval_taken_back: { from: ['confirmed'], to: 'pending_payment' },
  // The status follows the money, whatever moved it: a correction, an allowance, a change.
  order_confirmed: { from: UNPAID_STATUSES, to: 'confirmed' },
  awaiting_balance: { from: ['confirmed'], to: 'pending_payment' },
  balance_under_review: { from: ['pending_payment', 'confirmed'], to: 'payment_review' },
  balance_due: { from: LIVE_STATUSES },
  // A transfer on an order that is confirmed, or further on.
  balance_proof_sent: { from: LIVE_STATUSES },
  balance_proof_rejected: { from: ORDER_STATUSES },
  payment_received: { from: ORDER_STATUSES },
  payment_recorded: { from: ORDER_STATUSES },
  payment_corrected: { from: ORDER_STATUSES },
  allowance_given: { from: ORDER_STATUSES },
  allowance_withdrawn: { from: ORDER_STATUSES },
  deadline_extended: { from: LIVE_STATUSES },
  changed_by_buyer: { from: BEFORE_PREPARING },
  changed_by_staff: { from: [...BEFORE_PREPARING, 'preparing', 'ready_for_pickup'] },
  contact_corrected: { from: ORDER_STATUSES },
  preparing: { from: ['confirmed'], to: 'preparing' },
  out_for_delivery: { from: ['preparing'], to: 'out_for_delivery', only: 'delivery' },
  ready_for_pickup: { from: ['preparing'], to: 'ready_for_pickup', only: 'pickup' },
  delivered: { from: ['out_for_delivery', 'ready_for_pickup'], to: 'delivered' },
  delivery_planned: { from: TO_DELIVER, only: 'delivery' },
  delivery_unplanned: { from: TO_DELIVER, only: 'delivery' },
  back_to_confirmed: { from: ['preparing'], to: 'confirmed' },
  back_to_preparing: { from: ['out_for_delivery', 'ready_for_pickup'], to: 'preparing' },
  back_to_out_for_delivery: { from: ['delivered'], to: 'out_for_delivery', only: 'delivery' },
  back_to_ready_for_pickup: { from: ['delivered'], to: 'ready_for_pickup', only: 'pickup' },
  expired: { from: ['pending_payment'], to: 'cancelled' },
  cancelled_by_buyer: { from: BEFORE_PREPARING, to: 'cancelled' },
  cancelled_by_staff: { from: HOLDING_STATUSES, to: 'cancelled' },
  reopened: { from: ['cancelled'], to: 'pending_payment' },
  late_proof_sent: { from: ['cancelled'] },
  late_proof_rejected: { from: ['cancelled'] },
  late_payment_received: { from: ['cancelled'] },
  return_requested: { from: ['delivered'], to: 'return_requested' },
  return_approved: { from: ['return_requested'] },
  return_rejected: { from: ['return_requested'], to: 'delivered' },
  return_withdrawn: { from: ['return_requested'], to: 'delivered' },
  part_returned: { from: ['return_requested'], to: 'delivered' },
  all_returned: { from: ['return_requested'], to: 'returned' },
  credit_moved: { from: ['delivered', 'return_requested', 'returned'] },
  credit_received: { from: ORDER_STATUSES },
  credit_returned: { from: ORDER_STATUSES },
  refund_due: { from: ORDER_STATUSES },
  refund_withdrawn: { from: ORDER_STATUSES },
  refund_account_named: { from: ORDER_STATUSES },
  refund_sent: { from: ORDER_STATUSES },
  refund_unsent: { from: ORDER_STATUSES },
} satisfies Record<string, StepRule>;

export type OrderStep = keyof typeof RULES;

/** Everything that can happen to an order, and from which statuses. */
export const STEP_RULES: Record<OrderStep, StepRule> = RULES;

export const ORDER_STEPS = Object.keys(RULES) as OrderStep[];

/** The steps of the staff's status control. Each is named for the status it leads to. */
const FULFILMENT_STEPS = [
  'preparing',
  'out_for_delivery',
  'ready_for_pickup',
  'delivered',
] as const;

const STEPS_BACK = [
  'back_to_confirmed',
  'back_to_preparing',
  'back_to_out_for_delivery',
  'back_to_ready_for_pickup',
] as const;

interface Placed {
  status: OrderStatus;
  fulfilment: Fulfilment;
}

export function allowsStep(order: Placed, step: OrderStep): boolean {
  const { from, only = order.fulfilment } = STEP_RULES[step];
  return from.includes(order.status) && only === order.fulfilment;
}

export function nextFulfilmentStep(order: Placed) {
  return FULFILMENT_STEPS.find((step) => allowsStep(order, step));
}

export function previousFulfilmentStep(order: Placed) {
  return STEPS_BACK.find((step) => allowsStep(order, step));
}

export function isBeforePreparing(status: OrderStatus): boolean {
  return BEFORE_PREPARING.some((early) => early === status);
}

export function isUnpaid(status: OrderStatus): boolean {
  return UNPAID_STATUSES.some((unpaid) => unpaid === status);
}
