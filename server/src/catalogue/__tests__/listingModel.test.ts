import { FACETS, SORTS } from '@showroom/domain/listing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useShop } from '../../__tests__/harness';
import { addProduct, listingOf, saleInput } from './stocking';

const shop = useShop();

const within = (value, least = 0, most = Infinity) =>
  value === null ? least === 0 && most === Infinity : least <= value && value <= most;

function matchingVariants(product, query) {
  return product.variants.filter(
    (variant) =>
      FACETS.every((facet) => query[facet]?.includes(variant[facet] ?? product[facet]) ?? true) &&
      (!query.inStock || variant.stock > 0) &&
      within(variant.priceCents, query.minPriceCents, query.maxPriceCents) &&
      within(variant.widthCm, query.minWidthCm, query.maxWidthCm) &&
      within(variant.lengthCm, query.minLengthCm, query.maxLengthCm),
  );
}

/** The rules of the listing, written the slow and obvious way. `products` is newest first. */
function expectedCards(products, query) {
  const direction = { price_asc: 1, price_desc: -1 }[query.sort] ?? 0;
  return products
    .flatMap((product) => {
      const matching = matchingVariants(product, query).sort((a, b) => a.priceCents - b.priceCents);
      const shown = matching.find(({ stock }) => stock > 0) ?? matching[0];
      if (!shown) return [];
      const { id: variantId, priceCents, stock } = shown;
      return { id: product.id, variantId, priceCents, inStock: stock > 0 };
    })
    .sort((a, b) => (query.sort ? 0 : b.inStock - a.inStock))
    .sort((a, b) => direction * (a.priceCents - b.priceCents));
}

const valuesOf = (products, facet) =>
  [...new Set(products.flatMap((p) => p.variants.map((v) => ({ ...p, ...v })[facet])))].filter(
    Boolean,
  );

/** Products that grow, shrink, move and go on sale, so that rows are rewritten in every way. */
async function stirCatalogue() {
  const variant = fc.record({
    colour: fc.constantFrom('أحمر', 'أزرق', 'فستقي', null),
    priceCents: fc.constantFrom(9_500, 40_000, 52_000),
    widthCm: fc.constantFrom(80, 160, 200, null),
    stock: fc.nat(1),
  });
  const batches = fc.sample(fc.array(variant, { minLength: 1, maxLength: 6 }), {
    seed: 2,
    numRuns: 12,
  });
  for (const [at, variants] of batches.entries()) {
    const product = await addProduct(shop, { origin: at % 2 ? 'فارسي' : null }, variants);
    const { id } = product.variants[0];
    if (at % 3 === 0) await shop.staff.patch(`/staff/variants/${id}`, { archived: true });
    if (at % 3 === 1) await shop.staff.post('/staff/flash-sales', saleInput(id, 4_800));
    if (at % 4 === 0) await shop.staff.patch(`/staff/products/${product.id}`, { pile: 'high' });
    if (at === 5) await shop.staff.patch(`/staff/products/${product.id}`, { archived: true });
  }
}

it('lists, counts and pages as a naive model does', async () => {
  await stirCatalogue();
  const products = [];
  for (const { id } of (await shop.staff.get('/staff/products?limit=100')).items) {
    const { status, body } = await shop.anyone.call('GET', `/products/${id}`);
    if (status === 200) products.push(body);
  }
  expect(products.length).toBeGreaterThan(50);

  const sometimes = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: 5 });
  const side = sometimes(fc.constantFrom(45, 80, 160, 200, 300));
  const price = sometimes(fc.constantFrom(4_800, 9_500, 19_900, 52_000));
  const facets = FACETS.map((facet) => [facet, valuesOf(products, facet)]);
  const queries = fc.record({
    ...Object.fromEntries(
      facets.map(([facet, values]) => [facet, sometimes(fc.subarray(values, { minLength: 1 }))]),
    ),
    inStock: sometimes(fc.boolean()),
    ...{ minPriceCents: price, maxPriceCents: price },
    ...{ minWidthCm: side, maxWidthCm: side, minLengthCm: side, maxLengthCm: side },
    sort: fc.constantFrom(undefined, ...SORTS),
    limit: fc.integer({ min: 3, max: 60 }),
  });

  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      let page = await listingOf(shop, query);
      const cards = [...page.items];
      while (page.nextCursor) {
        page = await listingOf(shop, { ...query, cursor: page.nextCursor });
        cards.push(...page.items);
      }
      expect(cards).toMatchObject(expectedCards(products, query));
      expect(page.total).toBe(cards.length);
      for (const [facet, values] of facets) {
        const counts = values
          .map((value) => [value, expectedCards(products, { ...query, [facet]: [value] }).length])
          .filter(([, count]) => count > 0);
        const answered = page.facets[facet].map(({ value, count }) => [value, count]);
        expect(Object.fromEntries(answered)).toEqual(Object.fromEntries(counts));
      }
    }),
    { seed: 1, numRuns: 80 },
  );
});
