import { HOUR, MINUTE } from '@showroom/domain/time';
import { expect, it } from 'vitest';
import { setTime, useShop } from '../../__tests__/harness';
import { addProduct, listingOf, saleInput } from './stocking';

const shop = useShop();
const startSale = (...terms) => shop.staff.post('/staff/flash-sales', saleInput(...terms));

/** The price on the page, the card and the offers. */
async function pricesOf({ code, variants: [{ id, sku }] }) {
  const { items } = await shop.anyone.get('/offers');
  return [
    (await shop.variant(sku)).priceCents,
    (await listingOf(shop, { q: code })).items[0].priceCents,
    items.find(({ variantId }) => variantId === id)?.priceCents,
  ];
}

async function fanOf(variantId) {
  const fan = await shop.signIn();
  await fan.put(`/favourites/${variantId}`, { alertPrice: true, alertStock: true });
  return async () => (await fan.get('/notifications')).items.map(({ kind }) => kind);
}

it('turns the price at the very instants of start and end', async () => {
  const product = await addProduct(shop);
  const start = Date.now() + MINUTE;
  await startSale(product.variants[0].id, 7_000, start, start + HOUR);
  const { pricesChangeAt } = await shop.anyone.get(`/products/${product.id}`);
  expect(Date.parse(pricesChangeAt)).toBe(start);

  for (const [instant, prices] of [
    [start - 1, [10_000, 10_000, undefined]],
    [start, [7_000, 7_000, 7_000]],
    [start + HOUR - 1, [7_000, 7_000, 7_000]],
    [start + HOUR, [10_000, 10_000, undefined]],
  ]) {
    setTime(instant);
    expect(await pricesOf(product)).toEqual(prices);
  }
});

it('charges the lowest of two sales, and the other once staff end it', async () => {
  const product = await addProduct(shop);
  const higher = await startSale(product.variants[0].id, 8_000);
  const lower = await startSale(product.variants[0].id, 6_000);
  expect(await pricesOf(product)).toEqual([6_000, 6_000, 6_000]);

  await shop.staff.delete(`/staff/flash-sales/${lower.id}`);
  expect(await pricesOf(product)).toEqual([8_000, 8_000, 8_000]);
  expect((await shop.staff.get('/staff/flash-sales')).items[0]).toEqual(higher);
});

it('alerts once when a sale starts', async () => {
  const { id } = (await addProduct(shop)).variants[0];
  const alerts = await fanOf(id);
  const start = Date.now() + MINUTE;
  await startSale(id, 7_000, start);
  await shop.sweep();
  expect(await alerts()).toEqual([]);

  setTime(start);
  await Promise.all([shop.sweep(), shop.sweep()]);
  expect(await alerts()).toEqual(['price_drop']);
});

it('alerts at once for a lower price or a sale that has begun', async () => {
  const { id } = (await addProduct(shop)).variants[0];
  const alerts = await fanOf(id);
  await shop.staff.patch(`/staff/variants/${id}`, { priceCents: 9_000 });
  await startSale(id, 7_000, Date.now() - MINUTE);
  expect(await alerts()).toEqual(['price_drop', 'price_drop']);
});

it('refuses a sale that saves nothing or is over', async () => {
  const { id } = (await addProduct(shop)).variants[0];
  for (const terms of [
    [10_000],
    [7_000, Date.now() - 2 * HOUR],
    [7_000, Date.now(), Date.now() - 1],
  ]) {
    expect(await shop.staff.refusal('/staff/flash-sales', saleInput(id, ...terms))).toBe('invalid');
  }
});

it.each([{ startsAt: '0000-01-01T00:00:00Z' }, { endsAt: '9999-12-31T23:59:59-05:00' }])(
  'refuses a sale with %o',
  async (dates) => {
    const sale = { ...saleInput((await addProduct(shop)).variants[0].id, 7_000), ...dates };
    const { body } = await shop.staff.call('POST', '/staff/flash-sales', sale);
    expect(body.error.details.fields).toEqual({ [Object.keys(dates)[0]]: 'outOfRange' });
  },
);
