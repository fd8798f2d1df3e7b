import { newReference } from '../buying';
import {
  allowance,
  due,
  excess,
  goods,
  kept,
  missing,
  owed,
  pendingProof,
  refundsIn,
  WEEK,
} from './ledger';
import { around, METHODS, reason, split } from './moves';

const rejections = (order) =>
  order.proofs.filter(({ result, received }) => result === 'rejected' && received === undefined)
    .length;
const counted = (order, reference, besides?) =>
  order.proofs.some(
    (one) => one !== besides && one.result === 'approved' && one.reference === reference,
  );

function count(ledger, order, proof, received, method = proof.method) {
  Object.assign(proof, { result: 'approved', received, method });
  ledger.book('in', method, received);
  forwardCredit(ledger, order, received);
  ledger.settle(order, { time: true });
}

function forwardCredit(ledger, order, gained) {
  let spare = Math.min(gained, excess(order));
  for (const { exchange } of order.returns) {
    const on = exchange ? Math.min(spare, exchange.worth - exchange.creditIn) : 0;
    if (on <= 0) continue;
    spare -= on;
    order.creditOut += on;
    exchange.creditIn += on;
    forwardCredit(ledger, exchange, on);
    ledger.settle(exchange, { time: true });
  }
}

function recallCredit(ledger, order, lost) {
  let uncovered = Math.min(lost, missing(order));
  for (const { exchange } of order.returns.toReversed()) {
    const back = Math.min(uncovered, exchange?.creditIn ?? 0);
    if (back <= 0) continue;
    uncovered -= back;
    order.creditOut -= back;
    exchange.creditIn -= back;
    recallCredit(ledger, exchange, back);
    ledger.settle(exchange, { time: true });
  }
}

function correct(ledger, order, proof, received, method = proof.method) {
  if (received === proof.received && method === proof.method) return;
  const lost = proof.received - received;
  ledger.book('in', proof.method, -proof.received);
  ledger.book('in', method, received);
  Object.assign(proof, { result: received > 0 ? 'approved' : 'rejected', received, method });
  recallCredit(ledger, order, lost);
  forwardCredit(ledger, order, -lost);
  ledger.settle(order, { time: true });
}

export const PAYMENT_MOVES = {
  prove(ledger, order, dice) {
    const said = dice.below(4) === 0 ? around(dice, due(order)) : undefined;
    const reference = (dice.below(8) === 0 && dice.pick(order.proofs)?.reference) || newReference();
    const late = order.status === 'cancelled' && ledger.now < order.cancelledAt + WEEK;
    return {
      allowed:
        (due(order) > 0 || late) &&
        !pendingProof(order) &&
        rejections(order) < 3 &&
        !counted(order, reference),
      request: [`/orders/${order.id}/proof`, { reference, amountCents: said }],
      apply() {
        order.proofs.push({
          result: 'pending',
          reference,
          method: order.method,
          usual: said ?? due(order),
        });
        if (order.status === 'pending_payment') ledger.move(order, 'payment_review');
      },
    };
  },

  switchMethod(_ledger, order, dice) {
    const paymentMethod = dice.pick(METHODS);
    return {
      allowed: due(order) > 0 && !pendingProof(order),
      request: [`/orders/${order.id}/payment-method`, { paymentMethod }],
      apply: () => (order.method = paymentMethod),
    };
  },

  approve(ledger, order, dice) {
    const proof = pendingProof(order) ?? order.proofs.at(-1);
    const typed = dice.below(3) > 0 ? around(dice, due(order)) : undefined;
    return (
      proof && {
        allowed:
          proof.result === 'pending' &&
          !counted(order, proof.reference) &&
          (typed !== undefined || (proof.usual > 0 && proof.usual <= due(order))),
        request: [`/staff/proofs/${proof.id}/approve`, { receivedCents: typed }],
        apply: () => count(ledger, order, proof, typed ?? proof.usual),
      }
    );
  },

  reject(ledger, order) {
    const proof = pendingProof(order) ?? order.proofs.at(-1);
    return (
      proof && {
        allowed: proof.result === 'pending',
        request: [`/staff/proofs/${proof.id}/reject`, reason],
        apply() {
          const first = rejections(order) === 0;
          proof.result = 'rejected';
          ledger.settle(order, { time: first });
        },
      }
    );
  },

  record(ledger, order, dice) {
    const reference = (dice.below(3) === 0 && order.proofs.at(-1)?.reference) || newReference();
    const [amountCents, method] = [around(dice, due(order)), dice.pick(METHODS)];
    return {
      allowed: !counted(order, reference),
      likely: due(order) > 0,
      request: [`/staff/orders/${order.id}/payments`, { amountCents, method, reference }],
      apply() {
        if (pendingProof(order)?.reference !== reference) order.proofs.push({ reference });
        const proof = order.proofs.findLast((one) => one.reference === reference);
        count(ledger, order, proof, amountCents, method);
      },
    };
  },

  correct(ledger, order, dice) {
    const proof = dice.pick(order.proofs);
    if (!proof) return undefined;
    const was = proof.received ?? 0;
    const receivedCents = dice.pick([
      0,
      was,
      dice.below(was),
      dice.below(was),
      was + 1 + dice.below(9000),
    ]);
    const method = dice.below(4) === 0 ? dice.pick(METHODS) : undefined;
    return {
      allowed:
        proof.received !== undefined &&
        refundsIn(order, 'claimed').length === 0 &&
        (receivedCents === 0 || !counted(order, proof.reference, proof)),
      likely: order.returns.some(({ exchange }) => exchange),
      request: [`/staff/proofs/${proof.id}/correct`, { receivedCents, method, ...reason }],
      apply: () => correct(ledger, order, proof, receivedCents, method),
    };
  },

  takeBack(ledger, order, dice) {
    const proof = dice.pick(order.proofs);
    return (
      proof && {
        allowed: proof.result === 'approved' && refundsIn(order, 'claimed').length === 0,
        request: [`/staff/proofs/${proof.id}/take-back`, reason],
        apply: () => correct(ledger, order, proof, 0),
      }
    );
  },

  allow(ledger, order, dice) {
    const one = dice.below(2) === 0 ? dice.pick(order.lines) : undefined;
    const given = one ? one.allowance : allowance(order);
    const amountCents =
      dice.pick([
        due(order),
        owed(order),
        owed(order) + 1,
        dice.below(2000),
        dice.below(2000),
        -given,
        -dice.below(given + 2),
      ]) || 100;
    const weightOf = (line) => {
      if (one) return Number(line === one);
      if (amountCents < 0) return line.allowance;
      return goods(order) > 0 ? line.price * kept(line) : 1;
    };
    return {
      allowed:
        amountCents < 0
          ? -amountCents <= given
          : amountCents <= owed(order) && (!one || kept(one) > 0),
      request: [`/staff/orders/${order.id}/allowance`, { amountCents, lineId: one?.id, ...reason }],
      apply() {
        const parts = split(Math.abs(amountCents), order.lines.map(weightOf));
        order.lines.forEach(
          (line, index) => (line.allowance += Math.sign(amountCents) * parts[index]),
        );
        ledger.settle(order);
      },
    };
  },
};
