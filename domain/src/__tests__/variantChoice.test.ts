import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sizesInOrder } from '../sizes';
import { landingOf, nearestInStock, openingVariant, pickersFor } from '../variantChoice';

const AXES = ['colour', 'sizeLabel', 'fabric'];

const sparseSets = fc
  .array(
    fc.record({
      colour: fc.constantFrom('red', 'blue', 'green', 'grey'),
      sizeLabel: fc.constantFrom('S', 'M', 'L'),
      fabric: fc.constantFrom('linen', 'velvet', null),
      stock: fc.nat(2),
      priceCents: fc.integer({ min: 100, max: 105 }),
    }),
    { minLength: 1, maxLength: 20, size: 'max' },
  )
  .map((variants) => variants.map((variant, at) => ({ ...variant, sku: `V-${at}` })));

const forEverySet = (check) => fc.assert(fc.property(sparseSets, check), { seed: 3, numRuns: 150 });

const changed = (a, b) => AXES.filter((axis) => a[axis] !== b[axis]);

const tapsFrom = (variants, from, held?) =>
  pickersFor(variants, from, held).flatMap(({ axis, options }) =>
    options.map((option) => ({ ...option, axis, from })),
  );

const everyTap = (variants, held?) => variants.flatMap((from) => tapsFrom(variants, from, held));

const rivalsOf = (variants, { axis, value }) => variants.filter((other) => other[axis] === value);

describe('on any sparse set of variants', () => {
  it('lands on a real variant with the option, changes the fewest others and names them', () => {
    forEverySet((variants) => {
      const wrong = [undefined, ...AXES]
        .flatMap((held) => everyTap(variants, held))
        .filter((tap) => {
          const { from, target, axis, alsoChanges } = tap;
          const rivals = rivalsOf(variants, tap);
          const changes = changed(from, target);
          return (
            !rivals.includes(target) ||
            rivals.some((rival) => changed(from, rival).length < changes.length) ||
            alsoChanges.join() !== changes.filter((other) => other !== axis).join()
          );
        });
      expect(wrong).toEqual([]);
    });
  });

  it('lands a tap where its option said that it would', () => {
    forEverySet((variants) => {
      const astray = [undefined, ...AXES].flatMap((held) =>
        everyTap(variants, held).filter(
          ({ from, axis, value, target }) =>
            landingOf(variants, from, { axis, value, held }) !== target,
        ),
      );
      expect(astray).toEqual([]);
    });
  });

  it('lands on a sold-out variant only when no equally near one is in stock', () => {
    forEverySet((variants) => {
      for (const tap of everyTap(variants)) {
        const { from, target } = tap;
        if (target === from || target.stock > 0) continue;
        const asNear = rivalsOf(variants, tap).filter(
          (rival) => changed(from, rival).length === changed(from, target).length,
        );
        expect(asNear.filter(({ stock }) => stock > 0)).toEqual([]);
      }
    });
  });

  it('reaches every variant by tapping its options in turn', () => {
    forEverySet((variants) => {
      const tapThrough = (start, wanted) => {
        let [shown, held] = [start, undefined];
        for (const axis of [...AXES, 'sku']) {
          const tap = tapsFrom(variants, shown, held).find(
            (option) => option.axis === axis && option.value === wanted[axis],
          );
          if (tap) [shown, held] = [tap.target, axis];
        }
        return shown;
      };
      // The set is in random order, so its first variant is any variant.
      expect(variants.map((wanted) => tapThrough(variants[0], wanted))).toEqual(variants);
    });
  });

  it('offers a picker only where there is a choice, and keeps its options in place', () => {
    forEverySet((variants) => {
      const expected = AXES.map((axis) => [
        axis,
        axis === 'sizeLabel' ? sizesInOrder(variants) : [...new Set(variants.map((v) => v[axis]))],
      ]).filter(([, values]) => values.length > 1);
      for (const current of variants) {
        const pickers = pickersFor(variants, current);
        const ofTraits = pickers.filter(({ axis }) => axis !== 'sku');
        expect(ofTraits.map(({ axis, options }) => [axis, options.map((o) => o.value)])).toEqual(
          expected,
        );
        for (const { axis, options } of pickers) {
          expect(options.find(({ value }) => value === current[axis]).target).toBe(current);
        }
      }
    });
  });
});

const sofa = (sku, colour, sizeLabel, fabric, stock = 5, priceCents = 500) => ({
  ...{ sku, colour, sizeLabel, fabric, stock, priceCents },
});

it('keeps the colour rather than the size when either could give way', () => {
  const from = sofa('A', 'beige', 'two', 'linen');
  const variants = [
    from,
    sofa('B', 'grey', 'two', 'velvet'),
    sofa('C', 'beige', 'three', 'velvet'),
  ];
  const velvet = tapsFrom(variants, from).find(({ value }) => value === 'velvet');
  expect(velvet).toMatchObject({ target: { sku: 'C' }, alsoChanges: ['sizeLabel'] });
});

it('offers the nearest variant in stock, and none when all are sold out', () => {
  const gone = sofa('A', 'red', 'L', null, 0);
  const far = sofa('B', 'blue', 'S', null);
  expect(nearestInStock([gone, far, sofa('C', 'blue', 'L', null)], gone).sku).toBe('C');
  expect(nearestInStock([gone, far], gone)).toBe(far);
  expect(nearestInStock([gone], gone)).toBeUndefined();
});

it('opens on the cheapest variant in stock, or else the cheapest', () => {
  const priced = (...rows) => rows.map(([stock, cents]) => sofa('', '', '', null, stock, cents));
  expect(openingVariant(priced([0, 100], [1, 300], [1, 200])).priceCents).toBe(200);
  expect(openingVariant(priced([0, 300], [0, 100])).priceCents).toBe(100);
});
