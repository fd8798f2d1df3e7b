// A move is given the ledger, an order and dice. It says whether the rules allow it, which request
// to send, and what the ledger does if it is allowed. With nothing to aim at, it gives nothing.
// One that is `likely` is chosen more often, so that rare states are reached in a short game.
export const reason = { reason: 'سبب' };
export const METHODS = ['sham_cash', 'ersal', 'bank_alsham'];

export const someAccount = (dice) => ({
  method: dice.pick(METHODS),
  holder: 'صاحب الحساب',
  accountNumber: String(1000 + dice.below(9000)),
});

/** Mostly exact, sometimes less and sometimes more. */
export const around = (dice, cents) =>
  dice.pick([cents, cents, cents, cents, dice.below(cents), cents + 1 + dice.below(5000)]) || 700;

export const mayActAlone = (order, paid) =>
  order.attached || (order.status === 'pending_payment' && paid === 0);

/** By weights, each part being a step of the running total. */
export function split(cents, weights) {
  const upTo = (end) => weights.slice(0, end).reduce((sum, weight) => sum + weight, 0);
  const through = (end) => Math.floor((cents * upTo(end)) / upTo(weights.length));
  return weights.map((_, index) => through(index + 1) - through(index));
}
