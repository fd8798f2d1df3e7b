import { HOUR } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { placeOrder, setStock } from '../../__tests__/buying';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();

async function watching(sku, alerts = { alertPrice: true, alertStock: true }) {
  const buyer = await shop.signIn();
  const { id } = await shop.variant(sku);
  await buyer.put(`/favourites/${id}`, alerts);
  return {
    id,
    buyer,
    setPrice: (priceCents) => shop.staff.patch(`/staff/variants/${id}`, { priceCents }),
    async alerts() {
      await shop.sweep();
      const { items } = await buyer.get('/notifications');
      return items.map(({ kind, amountCents }) => `${kind} ${amountCents}`).reverse();
    },
  };
}

test('a drop from $400 to $350 alerts once; only a new low alerts again', async () => {
  const saved = await watching('RUG-01-01');
  for (const price of [35000, 35000, 40000, 36000, 30000]) await saved.setPrice(price);
  expect(await saved.alerts()).toEqual(['price_drop 35000', 'price_drop 30000']);
  expect((await saved.buyer.get('/favourites')).items).toMatchObject([
    { variantId: saved.id, priceCents: 30000, stock: 3 },
  ]);
});

test('a sale alerts when it starts, not when it is planned', async () => {
  const saved = await watching('RUG-03-01');
  const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
  await shop.staff.post('/staff/flash-sales', {
    variantId: saved.id,
    salePriceCents: 40000,
    startsAt: inHours(1),
    endsAt: inHours(3),
  });
  expect(await saved.alerts()).toEqual([]);
  passTime(HOUR);
  await saved.alerts();
  expect(await saved.alerts()).toEqual(['price_drop 40000']);
});

test('stock alerts at a rise from zero, by a delivery or a cancellation, once a day', async () => {
  const saved = await watching('RUG-01-02');
  await setStock(shop, 'RUG-01-02', 1);
  await setStock(shop, 'RUG-01-02', 2);
  async function orderAndCancel() {
    const order = await placeOrder(shop, { buy: { 'RUG-01-02': 2 } });
    await order.buyer.post(`${order.path}/cancel`);
  }
  await orderAndCancel();
  expect(await saved.alerts()).toEqual(['back_in_stock 65000']);
  passTime(24 * HOUR);
  await orderAndCancel();
  await orderAndCancel();
  expect(await saved.alerts()).toEqual(['back_in_stock 65000', 'back_in_stock 65000']);
});

test('an alert that is off stays silent, also about the past once it is turned on', async () => {
  const saved = await watching('RUG-05-01', { alertPrice: false, alertStock: false });
  await saved.setPrice(9000);
  await setStock(shop, 'RUG-05-01', 1);
  expect(await saved.buyer.put(`/favourites/${saved.id}`, { alertPrice: true })).toMatchObject({
    alertPrice: true,
    alertStock: false,
  });
  await saved.setPrice(9500);
  await saved.buyer.delete(`/favourites/${saved.id}`);
  await saved.setPrice(100);
  expect(await saved.alerts()).toEqual([]);
});

test.each([
  ['variants', 'RUG-04-01', 'id'],
  ['products', 'RUG-07-01', 'productId'],
])(
  'one of the archived %s is back in stock when it is on sale again with stock',
  async (kind, sku, key) => {
    const saved = await watching(sku);
    const variant = await shop.variant(sku);
    const archive = (archived) => shop.staff.patch(`/staff/${kind}/${variant[key]}`, { archived });
    await setStock(shop, sku, 0);
    for (const archived of [true, false, true]) await archive(archived);
    await shop.staff.post(`/staff/variants/${saved.id}/stock`, { delta: 2 });
    expect(await saved.alerts()).toEqual([]);
    for (const archived of [true, false, false]) await archive(archived);
    expect(await saved.alerts()).toEqual([`back_in_stock ${variant.priceCents}`]);
  },
);
