import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceAt, priceLater, pricesAfterSale } from '../price';

const cents = fc.integer({ min: 1, max: 20 });
const instant = fc.nat(30);
const listedPrice = fc.record({ priceCents: cents, compareAtCents: fc.option(cents) });
const sale = fc.record({ salePriceCents: cents, startsAt: instant, endsAt: instant });

function shownAt(listed, sales, at) {
  const { priceCents, compareAtCents, saleEndsAt } = priceAt(listed, sales, at);
  return {
    priceCents,
    compareAtCents,
    saleEndsAt: saleEndsAt === null ? null : new Date(saleEndsAt).toISOString(),
    afterSale: pricesAfterSale(listed, sales, at),
  };
}

test('an old answer gives the price of any later instant, but for sales that had not started', () => {
  fc.assert(
    fc.property(listedPrice, fc.array(sale), instant, instant, (listed, sales, at, wait) => {
      const started = sales.filter(({ startsAt }) => startsAt <= at);
      expect(priceLater(shownAt(listed, sales, at), at + wait)).toEqual(
        shownAt(listed, started, at + wait),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an answer that names no later price falls back on the struck one', () => {
  const stored = { priceCents: 190, compareAtCents: 290, saleEndsAt: new Date(5).toISOString() };
  expect(priceLater(stored, 5)).toEqual({
    priceCents: 290,
    compareAtCents: null,
    saleEndsAt: null,
  });
});
