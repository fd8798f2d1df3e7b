import { newReference } from '../buying';
import { CANCELLABLE, UNDELIVERED, WEEK } from './ledger';

const reason = { reason: 'سبب' };
const pending = (order) => order.proofs.some(({ result }) => result === 'pending');
const returnIs = (order, ...statuses) => statuses.includes(order.returns.at(-1)?.status);

/** The staff path of one of an order's records, once the server has said what its id is. */
const onRecord =
  (kind, verb, index = -1) =>
  (seen) =>
    seen[kind].length > 0 && `/staff/${kind}/${seen[kind].at(index).id}/${verb}`;

const nextStatus = ({ status, pickup }) =>
  ({
    confirmed: 'preparing',
    preparing: pickup ? 'ready_for_pickup' : 'out_for_delivery',
    ready_for_pickup: 'delivered',
    out_for_delivery: 'delivered',
  })[status];

function closeReturn(ledger, order, status) {
  order.returns.at(-1).status = status;
  ledger.move(order, 'delivered');
}

/**
 * Each move on an order, given dice: whether the rules allow it, the request to send, and
 * what the ledger does if it is allowed.
 */
export const ORDER_MOVES = {
  prove: (ledger, order) => ({
    allowed:
      order.status === 'pending_payment' ||
      (order.status === 'cancelled' && !pending(order) && ledger.now < order.cancelledAt + WEEK),
    request: [`${order.path}/proof`, { reference: newReference() }],
    apply() {
      order.proofs.push({ result: 'pending' });
      if (order.status !== 'cancelled') ledger.move(order, 'payment_review');
    },
  }),

  switchMethod: (_ledger, order, dice) => ({
    allowed: order.status === 'pending_payment',
    request: [
      `${order.path}/payment-method`,
      { paymentMethod: dice.pick(['ersal', 'bank_alsham']) },
    ],
    apply() {},
  }),

  approve(ledger, order, dice) {
    const due = Math.max(order.total - order.paid, 2);
    const received = dice.pick([
      due,
      due,
      due,
      1 + dice.below(due - 1),
      due + 1 + dice.below(5000),
    ]);
    return {
      allowed: pending(order),
      request: [onRecord('proofs', 'approve'), { receivedCents: received }],
      apply() {
        Object.assign(order.proofs.at(-1), { result: 'approved', received });
        order.paid += received;
        if (order.status === 'cancelled') return ledger.owe(order, received);
        if (order.paid >= order.total) {
          ledger.move(order, 'confirmed');
          return ledger.owe(order, order.paid - order.total);
        }
        ledger.awaitMoney(order);
        ledger.grace(order);
      },
    };
  },

  reject: (ledger, order) => ({
    allowed: pending(order),
    request: [onRecord('proofs', 'reject'), reason],
    apply: () => ledger.reject(order, order.proofs.at(-1), order.status !== 'cancelled'),
  }),

  takeBack(ledger, order, dice) {
    const index = dice.below(order.proofs.length);
    const proof = order.proofs[index];
    return {
      allowed:
        order.status === 'confirmed' &&
        proof.result === 'approved' &&
        !order.refunds.some(({ sent }) => sent),
      request: [onRecord('proofs', 'take-back', index), reason],
      apply() {
        order.paid -= proof.received;
        order.refunds = [];
        ledger.reject(order, proof, order.paid < order.total);
        ledger.owe(order, order.paid - order.total);
      },
    };
  },

  advance: (ledger, order) => ({
    allowed: nextStatus(order) !== undefined,
    request: [`/staff${order.path}/status`, { status: nextStatus(order) ?? 'delivered' }],
    apply() {
      ledger.move(order, nextStatus(order));
      if (order.status !== 'delivered') return;
      order.deliveredAt = ledger.now;
      ledger.addPoints(order, Math.floor(order.subtotal / 100));
    },
  }),

  cancel: (ledger, order) => ({
    allowed:
      CANCELLABLE.includes(order.status) &&
      (order.attached || (order.status === 'pending_payment' && order.paid === 0)),
    request: [`${order.path}/cancel`],
    apply: () => ledger.cancel(order),
  }),

  cancelAsStaff(ledger, order, dice) {
    const restock = dice.below(4) > 0;
    return {
      allowed: UNDELIVERED.includes(order.status),
      request: [`/staff${order.path}/status`, { status: 'cancelled', note: 'سبب', restock }],
      apply: () => ledger.cancel(order, { restock }),
    };
  },

  askReturn(ledger, order, dice) {
    const line = dice.pick(order.lines);
    const everything = dice.below(3) === 0;
    const parts = everything
      ? order.lines.map((each) => ({ line: each, qty: each.qty - each.returned }))
      : [{ line, qty: 1 + dice.below(line.qty) }];
    const lines = everything ? undefined : [{ lineId: line.id, qty: parts[0].qty }];
    return {
      allowed:
        order.attached &&
        order.status === 'delivered' &&
        ledger.now < order.deliveredAt + WEEK &&
        parts.every((part) => part.qty <= part.line.qty - part.line.returned),
      request: [`${order.path}/return`, { ...reason, lines }],
      apply() {
        order.returns.push({ status: 'requested', parts });
        ledger.move(order, 'return_requested');
      },
    };
  },

  withdrawReturn: (ledger, order) => ({
    allowed: returnIs(order, 'requested', 'approved'),
    request: [`${order.path}/return/withdraw`],
    apply: () => closeReturn(ledger, order, 'withdrawn'),
  }),

  approveReturn: (_ledger, order) => ({
    allowed: returnIs(order, 'requested'),
    request: [onRecord('returns', 'approve')],
    apply: () => (order.returns.at(-1).status = 'approved'),
  }),

  rejectReturn: (ledger, order) => ({
    allowed: returnIs(order, 'requested', 'approved'),
    request: [onRecord('returns', 'reject'), reason],
    apply: () => closeReturn(ledger, order, 'rejected'),
  }),

  receiveReturn(ledger, order, dice) {
    const receipt = { restock: dice.below(3) > 0, refundDeliveryFee: dice.below(2) > 0 };
    return {
      allowed: returnIs(order, 'approved'),
      request: [onRecord('returns', 'receive'), receipt],
      apply: () => ledger.receive(order, receipt),
    };
  },

  sendRefund(_ledger, order, dice) {
    const index = dice.below(order.refunds.length);
    const refund = order.refunds[index];
    return {
      allowed: refund?.sent === false,
      request: [onRecord('refunds', 'sent', index), { reference: newReference() }],
      apply: () => (refund.sent = true),
    };
  },
};
