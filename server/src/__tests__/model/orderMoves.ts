import { CANCELLABLE, DAY, due, HOUR, paid, refundsIn, total, UNDELIVERED } from './ledger';
import { mayActAlone, reason, someAccount } from './moves';

const road = ({ pickup }) => [
  'confirmed',
  'preparing',
  pickup ? 'ready_for_pickup' : 'out_for_delivery',
  'delivered',
];

const along = (order, steps) =>
  road(order).includes(order.status)
    ? road(order)[road(order).indexOf(order.status) + steps]
    : undefined;

export const ORDER_MOVES = {
  advance(ledger, order, dice) {
    const status = along(order, 1);
    const acknowledgedDueCents = dice.below(4) > 0 ? due(order) : undefined;
    return {
      allowed: !!status && (status !== 'delivered' || due(order) === (acknowledgedDueCents ?? 0)),
      likely: order.generation > 0,
      request: [
        `/staff/orders/${order.id}/status`,
        { status: status ?? 'delivered', acknowledgedDueCents },
      ],
      apply() {
        ledger.move(order, status);
        if (status === 'delivered') order.deliveredAt = ledger.now;
      },
    };
  },

  stepBack: (ledger, order) => ({
    allowed:
      !!along(order, -1) &&
      order.returns.length === 0 &&
      ledger.now < (order.deliveredAt ?? ledger.now) + DAY,
    request: [`/staff/orders/${order.id}/step-back`, reason],
    apply() {
      ledger.move(order, along(order, -1));
      order.deliveredAt = undefined;
      ledger.settle(order);
    },
  }),

  cancel(ledger, order, dice) {
    const refundTo = dice.below(2) === 0 ? someAccount(dice) : undefined;
    return {
      allowed: CANCELLABLE.includes(order.status) && mayActAlone(order, paid(order)),
      likely: order.refunds.length > 0,
      request: [`/orders/${order.id}/cancel`, { refundTo }],
      apply() {
        if (refundTo) ledger.nameAccount(order, refundTo);
        ledger.cancel(order);
      },
    };
  },

  cancelAsStaff(ledger, order, dice) {
    const short = order.lines.some(({ variantId }) => ledger.spareOf(variantId) < 0);
    const restock = dice.below(4) > (short ? 2 : 0);
    return {
      likely: short,
      allowed: UNDELIVERED.includes(order.status),
      request: [`/staff/orders/${order.id}/status`, { status: 'cancelled', note: 'سبب', restock }],
      apply: () => ledger.cancel(order, { restock }),
    };
  },

  reopen(ledger, order) {
    const wanted = (variantId) =>
      total(order.lines, (line) => (line.variantId === variantId ? line.qty : 0));
    return {
      allowed:
        order.status === 'cancelled' &&
        refundsIn(order, 'claimed').length === 0 &&
        (order.points === 0 || order.points <= ledger.balanceOf(order.phone)) &&
        order.lines.every(({ variantId }) => wanted(variantId) <= ledger.stockOf(variantId)),
      request: [`/staff/orders/${order.id}/reopen`, reason],
      apply() {
        ledger.move(order, 'pending_payment');
        order.deadline = ledger.now + 48 * HOUR;
        ledger.settle(order);
      },
    };
  },

  extend(ledger, order, dice) {
    const by = dice.pick([-HOUR, HOUR, DAY, 14 * DAY, 14 * DAY + 1]);
    const deadline = Math.max(order.deadline, ledger.now) + by;
    return {
      allowed: due(order) > 0 && by > 0 && by <= 14 * DAY,
      request: [
        `/staff/orders/${order.id}/deadline`,
        { paymentDeadline: new Date(deadline), ...reason },
      ],
      apply: () => (order.deadline = deadline),
    };
  },
};
