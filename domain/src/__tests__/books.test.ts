import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allowanceRange, withAllowance } from '../allowances';
import { allowanceOn, settle, unitsKept } from '../books';
import { spread, sum } from '../money';
import { maxPoints, purchasePoints } from '../points';
import { planReturn } from '../returns';
import { valueOfLines } from '../totals';

const seeded = { seed: 20270106, numRuns: 500 };

const lineOf = (unitPriceCents, qty, index = 0) => ({
  ...{ id: `line ${index}`, variantId: `variant ${index}`, unitPriceCents, qty },
  ...{ returnedQty: 0, allowanceCents: 0 },
});

const booksOf = (more = {}) => ({
  ...{ status: 'confirmed', lines: [lineOf(1000, 3)], pointsUsed: 100, deliveryFeeCents: 500 },
  ...{ paidCents: 3400, creditOutCents: 0, refunds: [], returns: [], proofs: [] },
  ...more,
});

describe('settling', () => {
  const refund = (amountCents, claimedAt = null, sentAt = null) => ({
    amountCents,
    claimedAt,
    sentAt,
  });

  test.each([
    ['paid exactly', {}, { status: 'confirmed', dueCents: 0, refundCents: 0 }],
    ['short', { paidCents: 3399 }, { status: 'pending_payment', dueCents: 1 }],
    [
      'short, with a proof waiting',
      { paidCents: 0, proofs: [{ result: 'pending' }] },
      { status: 'payment_review' },
    ],
    [
      'covered, with a proof waiting',
      { status: 'payment_review', proofs: [{ result: 'pending' }] },
      { status: 'confirmed' },
    ],
    [
      'short while preparing',
      { status: 'preparing', paidCents: 400 },
      { status: 'preparing', dueCents: 3000 },
    ],
    [
      'over, with an unclaimed refund',
      { paidCents: 4000, refunds: [refund(600)] },
      { refundCents: 600 },
    ],
    [
      'over, with a claimed refund',
      { paidCents: 4000, refunds: [refund(600, 'then')] },
      { refundCents: 0 },
    ],
    ['cancelled', { status: 'cancelled' }, { owedCents: 0, refundCents: 3400 }],
    [
      'cancelled, and refunded too much',
      { status: 'cancelled', refunds: [refund(3500, null, 'then')] },
      { dueCents: 0, shortfallCents: 100 },
    ],
  ])('%s', (_, facts, settlement) => expect(settle(booksOf(facts))).toMatchObject(settlement));
});

test('an amount spread by any weights loses no cent', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e11 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), weights, (amount, by) => {
      expect(sum(spread(amount, by), (part) => part)).toBe(amount);
    }),
    seeded,
  );
});

/** A delivered order, paid exactly, with any points and an allowance of any part of what it owed. */
const deliveredOrders = fc
  .record({
    priced: fc.array(fc.tuple(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 1, max: 4 })), {
      minLength: 1,
      maxLength: 4,
    }),
    balance: fc.nat(1e9),
    percent: fc.constantFrom(0, 0, 7, 50, 100),
    onFirstLine: fc.boolean(),
  })
  .map(({ priced, balance, percent, onFirstLine }) => {
    const lines = priced.map(([price, qty], index) => lineOf(price, qty, index));
    const order = booksOf({
      status: 'delivered',
      lines,
      pointsUsed: maxPoints(valueOfLines(lines), balance),
    });
    const amountCents = Math.floor((allowanceRange(order).most * percent) / 100);
    order.lines = withAllowance(order, amountCents, onFirstLine ? 'line 0' : undefined);
    return { ...order, paidCents: settle(order).owedCents };
  });

const unitsOf = ({ lines }) => lines.flatMap((line) => Array(unitsKept(line)).fill(line));

test('an allowance lowers what is owed by its amount, and can be withdrawn whole', () => {
  fc.assert(
    fc.property(deliveredOrders, (order) => {
      const { least } = allowanceRange(order);
      const without = { ...order, lines: withAllowance(order, least) };
      expect(without.lines.map((line) => line.allowanceCents)).toEqual(order.lines.map(() => 0));
      expect(settle(without).dueCents).toBe(allowanceOn(order));
    }),
    seeded,
  );
});

test('an order returned piece by piece gives back exactly what it took', () => {
  fc.assert(
    fc.property(deliveredOrders, (delivered) => {
      let order = delivered;
      const quotes = unitsOf(order).map(({ id }, index, { length }) => {
        const refundFee = index === length - 1;
        const { quote, lines } = planReturn(order, [{ lineId: id, qty: 1 }], { refundFee });
        order = { ...order, lines };
        expect(settle(order).dueCents).toBe(0);
        return quote;
      });
      expect(sum(quotes, (quote) => quote.refundCents)).toBe(delivered.paidCents);
      expect(sum(quotes, (quote) => quote.pointsRestored)).toBe(delivered.pointsUsed);
      expect(sum(quotes, (quote) => quote.pointsReversed)).toBe(
        purchasePoints(valueOfLines(order.lines)),
      );
      expect(quotes.flatMap(Object.values).filter((amount) => amount < 0)).toEqual([]);
    }),
    seeded,
  );
});

test('a replacement costs nothing, refunds nothing and restores no points', () => {
  fc.assert(
    fc.property(deliveredOrders, fc.nat(), (order, pick) => {
      const line = order.lines[pick % order.lines.length];
      const parts = [{ lineId: line.id, qty: 1 + (pick % line.qty), exchange: line }];
      expect(planReturn(order, parts).quote).toMatchObject({
        refundCents: 0,
        dueCents: 0,
        pointsRestored: 0,
      });
    }),
    seeded,
  );
});

test('a cheaper variant keeps points for a fifth of its price, and the rest come back', () => {
  const order = booksOf({
    status: 'delivered',
    lines: [lineOf(10_000, 1)],
    pointsUsed: 2000,
    paidCents: 8500,
  });
  const exchange = { variantId: 'smaller', unitPriceCents: 4000 };
  expect(planReturn(order, [{ lineId: 'line 0', qty: 1, exchange }]).quote).toEqual({
    ...{ creditCents: 8000, refundCents: 4800, dueCents: 0 },
    ...{ pointsRestored: 1200, pointsReversed: 100 },
  });
});
