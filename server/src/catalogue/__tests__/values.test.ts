import { describe, expect, it } from 'vitest';
import { photo, placeOrder } from '../../__tests__/buying';
import { useShop } from '../../__tests__/harness';
import { addProduct, codesOf, listingOf } from './stocking';

const shop = useShop();
const pageOf = ({ id }) => shop.anyone.get(`/products/${id}`);
const upload = async (colour) => (await shop.staff.upload(await photo(colour))).body.key;
const listOf = async (kind) => (await shop.staff.get(`/staff/values?kind=${kind}`)).items;
const valueOf = async (kind, name) => (await listOf(kind)).find((value) => value.name === name);
const pathOf = async (kind, name) => `/staff/values/${(await valueOf(kind, name)).id}`;
const merge = async (kind, name, into) =>
  shop.staff.post(`${await pathOf(kind, name)}/merge`, { intoId: (await valueOf(kind, into)).id });

describe('spellings', () => {
  it('are one value in pickers, filters and queries', async () => {
    const spellings = ['أزرق غامق', 'ازرق  غامق', 'أَزرق غامق'.normalize('NFD')];
    const [first, second] = [
      await addProduct(
        shop,
        { material: 'فسكوزة' },
        spellings.map((colour) => ({ colour })),
      ),
      await addProduct(shop, { material: 'فسكوزه' }, [{ colour: 'ازرقغامق' }]),
    ];
    expect((await pageOf(first)).variants.map(({ colour }) => colour)).toEqual(
      Array(3).fill('أزرق غامق'),
    );
    for (const colour of spellings) {
      const listing = await listingOf(shop, { colour, material: 'فسكوزه' });
      expect(codesOf(listing)).toEqual([second.code, first.code]);
      expect(listing.facets.colour).toEqual([{ value: 'أزرق غامق', count: 2 }]);
      expect(listing.facets.material).toEqual([{ value: 'فسكوزة', count: 2 }]);
    }
  });

  it('stay one when colleagues type them at the same moment', async () => {
    const typed = ['أرجواني', 'ارجواني', 'أرجوانى', 'ارجوانى'];
    const added = await Promise.all(typed.map((colour) => addProduct(shop, {}, [{ colour }])));
    expect(new Set(added.map(({ variants }) => variants[0].colour)).size).toBe(1);
  });
});

describe('renaming', () => {
  it('changes the catalogue and no order, and the old name still finds the value', async () => {
    const product = await addProduct(shop, {}, [{ colour: 'لون 17' }]);
    const order = await placeOrder(shop, { buy: { [product.variants[0].sku]: 1 } });
    const renamed = await shop.staff.patch(await pathOf('colour', 'لون 17'), { name: 'خردلي' });
    expect(renamed).toMatchObject({ name: 'خردلي', formerNames: ['لون 17'], productCount: 1 });
    expect((await pageOf(product)).variants[0].colour).toBe('خردلي');
    expect((await shop.staff.get(order.path)).lines[0].colour).toBe('لون 17');
    expect(codesOf(await listingOf(shop, { colour: 'لون ١٧' }))).toEqual([product.code]);
    expect((await addProduct(shop, {}, [{ colour: 'لون 17' }])).variants[0].colour).toBe('خردلي');
  });

  it('can hand a former name to another value', async () => {
    await addProduct(shop, { origin: 'أول' });
    const other = await addProduct(shop, { origin: 'ثان' });
    await shop.staff.patch(await pathOf('origin', 'أول'), { name: 'ثالث' });
    await shop.staff.patch(await pathOf('origin', 'ثان'), { name: 'اول' });
    expect(codesOf(await listingOf(shop, { origin: 'أول' }))).toEqual([other.code]);
    expect((await addProduct(shop, { origin: 'أول' })).origin).toBe('اول');
  });

  it('refuses the name of another value', async () => {
    await addProduct(shop, {}, [{ colour: 'أزرق', fabric: 'مخمل' }]);
    const refused = await shop.staff.call('PATCH', await pathOf('colour', 'أحمر'), {
      name: 'ازرق',
    });
    expect(refused.body.error.details.fields).toEqual({ name: 'alreadyUsed' });
  });
});

describe('merging', () => {
  it('keeps both variants where it makes twins, and what staff had set', async () => {
    const product = await addProduct(shop, {}, [{ colour: 'جراي' }, { colour: 'رصاصي' }]);
    await shop.staff.patch(await pathOf('colour', 'جراي'), { colours: ['#777777'], nameEn: 'Ash' });
    expect(await merge('colour', 'جراي', 'رصاصي')).toMatchObject({
      nameEn: 'Ash',
      productCount: 1,
    });
    expect(await pageOf(product)).toMatchObject({
      variants: product.variants.map(({ id }) => ({ id, colour: 'رصاصي', stock: 5 })),
      swatches: { رصاصي: { colours: ['#777777'] } },
    });
    expect(await valueOf('colour', 'جراي')).toBeUndefined();
  });

  it('joins collections in each department', async () => {
    const products = [
      await addProduct(shop, { collection: 'شام' }),
      await addProduct(shop, { collection: 'الشام' }),
      await addProduct(shop, { collection: 'شام', department: 'furniture' }),
    ];
    await merge('collection', 'شام', 'الشام');
    for (const product of products) expect((await pageOf(product)).collection).toBe('الشام');
    const { items } = await shop.anyone.get('/collections');
    expect(items.filter(({ nameAr }) => nameAr.endsWith('شام'))).toHaveLength(2);
  });

  it('needs another value of the same list', async () => {
    const path = await pathOf('colour', 'أحمر');
    for (const { id } of [await valueOf('colour', 'أحمر'), await valueOf('fabric', 'مخمل')]) {
      expect((await shop.staff.call('POST', `${path}/merge`, { intoId: id })).code).toBe('invalid');
    }
  });
});

it('gives a swatch from staff, else the name, else the photo, else none', async () => {
  const [own, texture] = [await upload('#884422'), await upload('#224488')];
  const product = await addProduct(shop, {}, [
    { colour: 'أزرق × رمادي', fabric: 'خيش' },
    { colour: 'موديل 7', imageKeys: [own] },
    { colour: 'موديل 8' },
  ]);
  await shop.staff.patch(await pathOf('fabric', 'خيش'), { imageKey: texture, nameEn: 'Hessian' });
  expect((await pageOf(product)).swatches).toEqual({
    'أزرق × رمادي': { colours: ['#31588A', '#8B8D90'] },
    'موديل 7': { imageKey: own, cropped: true },
    خيش: { imageKey: texture },
  });
  expect((await shop.anyone.call('GET', `/media/${texture}`)).status).toBe(200);
  expect((await shop.anyone.get('/values')).items).toContainEqual(
    expect.objectContaining({ name: 'خيش', nameEn: 'Hessian' }),
  );

  await shop.staff.patch(await pathOf('colour', 'موديل 7'), { colours: ['#aa0000'] });
  const [card] = (await listingOf(shop, { colour: 'موديل 7' })).items;
  expect(card.swatches['موديل 7']).toEqual({ colours: ['#AA0000'] });
});

it('sells a piece with no colour, size or dimensions, and invents none', async () => {
  const nothing = { colour: null, sizeLabel: null, widthCm: null, lengthCm: null };
  const product = await addProduct(shop, { category: 'تحف' }, [nothing]);
  const order = await placeOrder(shop, { buy: { [product.variants[0].sku]: 1 } });
  expect(order.lines[0]).toMatchObject({ colour: null, sizeLabel: null });
  expect((await pageOf(product)).variants[0]).toMatchObject(nothing);
  expect(await listingOf(shop, { category: 'تحف', inStock: true })).toMatchObject({
    items: [{ colours: [] }],
    facets: { colour: [] },
  });
  expect((await listingOf(shop, { category: 'تحف', maxWidthCm: 500 })).total).toBe(0);
});

it('opens the home page with a different picture on every tile', async () => {
  const { hero, departments, categories, collections } = await shop.anyone.get('/home');
  const keys = [hero, ...departments, ...categories, ...collections].flatMap(
    ({ imageKey }) => imageKey ?? [],
  );
  expect(keys.length).toBeGreaterThan(12);
  expect(new Set(keys).size).toBe(keys.length);
});
