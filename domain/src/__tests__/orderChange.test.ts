import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sum } from '../money';
import { changesSinceConfirmed, planChange } from '../orderChange';
import { maxPoints } from '../points';
import { valueOfLines } from '../totals';

const seeded = { seed: 20270106, numRuns: 500 };

const variant = (variantId, unitPriceCents, stock = 9) => ({
  variantId,
  productId: variantId[0],
  unitPriceCents,
  stock,
});
const line = (variantId, unitPriceCents, qty, allowanceCents = 0) => ({
  ...variant(variantId, unitPriceCents),
  ...{ id: `line ${variantId}`, qty, returnedQty: 0, allowanceCents },
});
const owed = ({ lines, pointsUsed, deliveryFeeCents }) =>
  valueOfLines(lines) + deliveryFeeCents - pointsUsed - sum(lines, (one) => one.allowanceCents);
function paidOrder(lines, more = {}) {
  const order = { lines, pointsUsed: 0, deliveryFeeCents: 1500, ...more };
  const books = { creditOutCents: 0, refunds: [], returns: [], proofs: [] };
  return { status: 'confirmed', paidCents: owed(order), ...books, ...order };
}
const plan = (order, lines, variants = [], deliveryFeeCents = order.deliveryFeeCents) =>
  planChange(order, { lines, deliveryFeeCents }, variants);
const shape = ({ lines }) => lines.map((one) => [one.variantId, one.qty, one.unitPriceCents]);

describe('a change', () => {
  const order = paidOrder([line('s1', 52_000, 1), line('c1', 6500, 6)]);

  test('keeps the price of units that stay, and charges swapped ones as of now', () => {
    const split = [
      { lineId: 'line c1', qty: 4, variantId: 'c1' },
      { lineId: 'line c1', qty: 2, variantId: 'c2' },
    ];
    const planned = plan(order, split, [variant('c1', 9900), variant('c2', 7000)]);
    expect(shape(planned)).toEqual([
      ['s1', 1, 52_000],
      ['c1', 4, 6500],
      ['c2', 2, 7000],
    ]);
    expect(planned.quote).toEqual({
      totalCents: 93_500,
      dueCents: 1000,
      refundCents: 0,
      pointsRestored: 0,
    });
  });

  test('joins swapped units to a line only at the same price', () => {
    const two = paidOrder([line('c1', 6500, 2), line('c2', 6500, 1)]);
    const swap = [{ lineId: 'line c1', qty: 2, variantId: 'c2' }];
    expect(shape(plan(two, swap, [variant('c2', 6500)]))).toEqual([['c2', 3, 6500]]);
    expect(shape(plan(two, swap, [variant('c2', 7000)]))).toEqual([
      ['c2', 2, 7000],
      ['c2', 1, 6500],
    ]);
  });

  test('may take a unit that it gives back itself, unless that one stays off sale', () => {
    const two = paidOrder([line('c1', 6500, 1), line('c2', 6500, 1)]);
    const soldOut = [variant('c1', 6500, 0), variant('c2', 6500, 0)];
    const crossed = (restock) => [
      { lineId: 'line c1', qty: 1, variantId: 'c2', restock },
      { lineId: 'line c2', qty: 1, variantId: 'c1' },
    ];
    expect(plan(two, crossed(true), soldOut).short).toEqual([]);
    expect(plan(two, crossed(false), soldOut).short).toEqual([soldOut[0]]);
  });

  test('keeps off sale only the part of a split line that says so', () => {
    const split = [
      { lineId: 'line c1', qty: 3 },
      { lineId: 'line c1', qty: 1, variantId: 'c2', restock: false },
    ];
    const { stockDeltas } = plan(order, split, [variant('c2', 6500)]);
    expect(Object.fromEntries(stockDeltas)).toEqual({ c1: 2, c2: -1 });
  });

  test('lowers points to the whole hundred within the new cap', () => {
    const withPoints = paidOrder([line('c1', 1000, 3)], { pointsUsed: 600, deliveryFeeCents: 0 });
    expect(plan(withPoints, [{ lineId: 'line c1', qty: 2 }]).quote).toEqual({
      totalCents: 1600,
      dueCents: 0,
      refundCents: 800,
      pointsRestored: 200,
    });
  });

  test('lets goods that leave take their share of an allowance', () => {
    const allowed = paidOrder([line('c1', 6500, 3, 1500)]);
    expect(plan(allowed, [{ lineId: 'line c1', qty: 2 }]).quote.refundCents).toBe(6000);
  });

  test.each([
    ['unknown', [{ lineId: 'other', qty: 1 }]],
    ['unknown', [{ lineId: 'line c1', qty: 1, variantId: 's2' }]],
    ['unknown', [{ lineId: 'line c1', qty: 1, variantId: 'c9' }]],
    ['outOfRange', [{ lineId: 'line c1', qty: 7 }]],
    [
      'outOfRange',
      [
        { lineId: 'line c1', qty: 6 },
        { lineId: 'line c1', qty: 1, variantId: 'c2' },
      ],
    ],
    [
      'required',
      [
        { lineId: 'line c1', qty: 0 },
        { lineId: 'line s1', qty: 0 },
      ],
    ],
  ])('is refused as %s for %j', (problem, lines) => {
    expect(plan(order, lines, [variant('s2', 1), variant('c2', 1)])).toMatchObject({ problem });
  });
});

const IDS = ['a1', 'a2', 'a3', 'b1', 'b2', 'b3'];
const price = fc.constantFrom(333, 1000, 6599, 52_000);
const games = fc
  .record({
    prices: fc.array(price, { minLength: IDS.length, maxLength: IDS.length }),
    bought: fc.uniqueArray(
      fc.record({
        id: fc.constantFrom(...IDS),
        paid: price,
        allowance: fc.nat(200),
        // What becomes of each unit: 0 removes it, and otherwise it is that variant.
        fates: fc.array(fc.nat(3), { minLength: 1, maxLength: 6 }),
      }),
      { minLength: 1, selector: ({ id }) => id },
    ),
    points: fc.nat(50_000),
    fee: fc.constantFrom(0, 1500, 2500),
  })
  .filter(({ bought }) => bought.some(({ fates }) => fates.some(Boolean)))
  .map(({ prices, bought, points, fee }) => {
    const lines = bought.map(({ id, paid, fates, allowance }) =>
      line(id, paid, fates.length, allowance),
    );
    const order = paidOrder(lines, { pointsUsed: maxPoints(valueOfLines(lines), points) });
    const variants = IDS.map((id, index) => variant(id, prices[index], 99));
    const units = bought.flatMap(({ id, paid, fates }) =>
      fates.map((fate) => ({ id, paid, becomes: fate ? id[0] + fate : undefined })),
    );
    const changes = units.map(({ id, becomes }) => ({
      lineId: `line ${id}`,
      qty: becomes ? 1 : 0,
      variantId: becomes,
    }));
    return { order, variants, units, fee, planned: plan(order, changes, variants, fee) };
  });

describe('any change of a paid order', () => {
  test('conserves every unit between the order and the shelf', () =>
    fc.assert(
      fc.property(games, ({ order, planned }) => {
        for (const id of IDS) {
          const held = (lines) => sum(lines, (one) => (one.variantId === id ? one.qty : 0));
          expect(held(planned.lines) + (planned.stockDeltas.get(id) ?? 0)).toBe(held(order.lines));
        }
      }),
      seeded,
    ));

  test('costs what its units cost one by one, and asks or returns just the difference', () =>
    fc.assert(
      fc.property(games, ({ order, variants, units, fee, planned: { lines, totals, quote } }) => {
        const subtotal = sum(units, ({ id, paid, becomes }) =>
          becomes === id
            ? paid
            : (variants.find((one) => one.variantId === becomes)?.unitPriceCents ?? 0),
        );
        expect(quote.totalCents).toBe(subtotal + fee - totals.pointsUsed);
        expect(quote.dueCents - quote.refundCents).toBe(
          Math.max(0, owed({ ...totals, lines })) - order.paidCents,
        );
        expect(Math.min(quote.dueCents, quote.refundCents)).toBe(0);
      }),
      seeded,
    ));

  test('restores only the points that no longer fit', () =>
    fc.assert(
      fc.property(games, ({ order, planned: { totals, quote } }) => {
        const fitting = Math.floor(totals.subtotalCents / 500) * 100;
        expect(totals.pointsUsed).toBe(Math.min(order.pointsUsed, fitting));
        expect(totals.pointsUsed + quote.pointsRestored).toBe(order.pointsUsed);
      }),
      seeded,
    ));
});

test('only changes made after an order was confirmed are news to its packer', () => {
  const steps = [
    'placed',
    'changed_by_buyer',
    'proof_sent',
    'payment_confirmed',
    'changed_by_staff',
  ];
  const timeline = steps.map((step) => ({ step }));
  expect(changesSinceConfirmed(timeline.slice(0, 4))).toEqual([]);
  expect(changesSinceConfirmed(timeline)).toEqual([{ step: 'changed_by_staff' }]);
});
