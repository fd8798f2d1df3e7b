import { newReference } from '../buying';
import { payerOf, refundsIn } from './ledger';
import { around, METHODS, reason, someAccount } from './moves';

const serviceOf = (order, refund) => refund.to?.method ?? payerOf(order) ?? order.method;
const destinationOf = (order, refund) => (refund.renamed ? order.account : refund.to);

function makeDue(ledger, order, refund) {
  Object.assign(refund, {
    state: 'due',
    to: destinationOf(order, refund),
    via: undefined,
    renamed: false,
  });
  ledger.settle(order);
}

/** A move on one of the order's refunds, also on one that is no longer owed. */
const onRefund = (verb, moveOn) => (ledger, order, dice) => {
  const refund = dice.pick(order.refunds);
  if (!refund) return undefined;
  const { body, ...move } = moveOn(ledger, order, refund, dice);
  return { ...move, request: [`/staff/refunds/${refund.id}/${verb}`, body] };
};

export const REFUND_MOVES = {
  claim: onRefund('claim', (_ledger, order, refund, dice) => {
    const amountCents = dice.pick([undefined, refund.cents, refund.cents, refund.cents + 1]);
    return {
      allowed: refund.state === 'due' && amountCents !== refund.cents + 1,
      body: { amountCents },
      apply: () => Object.assign(refund, { state: 'claimed', via: serviceOf(order, refund) }),
    };
  }),

  release: onRefund('release', (ledger, order, refund) => ({
    allowed: refund.state === 'claimed',
    apply: () => makeDue(ledger, order, refund),
  })),

  sendRefund: onRefund('sent', (ledger, order, refund, dice) => {
    const amountCents = dice.below(2) === 0 ? around(dice, refund.cents) : undefined;
    const method = dice.below(3) === 0 ? dice.pick(METHODS) : undefined;
    return {
      allowed: refund.state !== 'sent',
      body: { reference: newReference(), amountCents, method },
      apply() {
        refund.cents = amountCents ?? refund.cents;
        refund.via = method ?? refund.via ?? serviceOf(order, refund);
        refund.state = 'sent';
        ledger.book('out', refund.via, refund.cents);
        ledger.settle(order, { to: destinationOf(order, refund) });
      },
    };
  }),

  unsend: onRefund('unsend', (ledger, order, refund) => ({
    allowed: refund.state === 'sent',
    body: reason,
    apply() {
      ledger.book('out', refund.via, -refund.cents);
      makeDue(ledger, order, refund);
    },
  })),

  nameAccount(ledger, order, dice) {
    const refundTo = dice.below(5) > 0 ? someAccount(dice) : null;
    return {
      allowed: order.attached && refundsIn(order, 'due').length > 0,
      request: [`/orders/${order.id}/refund-account`, { refundTo }],
      apply: () => ledger.nameAccount(order, refundTo),
    };
  },
};
