import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCents, parseAmount, plainAmount } from '../money';
import { maxPoints } from '../points';
import { priceAt } from '../price';
import { totalsOf } from '../totals';

const seeded = { seed: 20270106, numRuns: 500 };
const cents = fc.integer({ min: 0, max: 1e12 });

describe('amounts', () => {
  test.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [125000, '$1,250.00'],
    [-600, '-$6.00'],
  ])('%i cents shows as %s', (amount, shown) => expect(formatCents(amount)).toBe(shown));

  test.each([
    ['19.99', 1999],
    ['19,9', 1990],
    ['$ 1,250.00', 125000],
    ['1.250,50', 125050],
    ['١٬٢٥٠٫٥٠', 125050],
    ['\u200f۵۳۵\u200e', 53500],
  ])('%s is %i cents', (typed, amount) => expect(parseAmount(typed)).toEqual({ cents: amount }));

  test('a number with two readings, or none, is refused', () => {
    for (const typed of ['1,250', '1.250'])
      expect(parseAmount(typed)).toEqual({ problem: 'ambiguous' });
    for (const typed of ['', '-5', '1e3', '1.2.3', '12,34,56']) {
      expect(parseAmount(typed)).toEqual({ problem: 'unreadable' });
    }
  });

  test('whatever is shown reads back to the cent', () => {
    fc.assert(
      fc.property(cents, (amount) => {
        expect(parseAmount(formatCents(amount))).toEqual({ cents: amount });
        expect(parseAmount(plainAmount(amount))).toEqual({ cents: amount });
      }),
      seeded,
    );
  });
});

describe('totals', () => {
  test('900 points on $30.00 are capped at 600', () => expect(maxPoints(3000, 900)).toBe(600));

  test('points are the most whole hundreds within the wish, the balance and a fifth', () => {
    const balances = fc.integer({ min: -5000, max: 1e7 });
    fc.assert(
      fc.property(
        fc.nat(1e7),
        fc.nat(5000),
        fc.nat(1e4),
        balances,
        (subtotal, fee, hundreds, balance) => {
          const wanted = hundreds * 100;
          const { pointsUsed, totalCents } = totalsOf(subtotal, fee, { wanted, balance });
          const fits = (points) => points <= wanted && points <= balance && points * 5 <= subtotal;
          expect(pointsUsed % 100).toBe(0);
          expect(pointsUsed === 0 || fits(pointsUsed)).toBe(true);
          expect(fits(pointsUsed + 100)).toBe(false);
          expect(totalCents).toBe(subtotal + fee - pointsUsed);
        },
      ),
      seeded,
    );
  });
});

test('the lowest running price is charged, and holds until changesAt', () => {
  const sale = fc
    .record({
      salePriceCents: fc.integer({ min: 1, max: 120 }),
      startsAt: fc.nat(30),
      lasts: fc.nat(20),
    })
    .map(({ lasts, ...rest }) => ({ ...rest, endsAt: rest.startsAt + lasts + 1 }));
  const listed = { priceCents: 100, compareAtCents: null };
  fc.assert(
    fc.property(fc.array(sale, { maxLength: 5 }), fc.nat(55), (sales, at) => {
      const price = priceAt(listed, sales, at);
      const running = sales.filter(({ startsAt, endsAt }) => startsAt <= at && at < endsAt);
      expect(price.priceCents).toBe(Math.min(100, ...running.map((one) => one.salePriceCents)));
      expect(price.compareAtCents).toBe(price.priceCents < 100 ? 100 : null);
      expect(priceAt(listed, sales, (price.changesAt ?? 1000) - 1)).toEqual(price);
    }),
    seeded,
  );
});
