import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';

const shop = useShop();
const quantities = ({ lines }) => Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]));

test('a merge sums, caps at stock, skips what is gone, and happens once', async () => {
  const buyer = await shop.signIn();
  const [rug, vase, soldOut] = await Promise.all(
    ['RUG-01-01', 'VAS-01-01', 'RUG-01-02'].map(shop.variant),
  );
  await buyer.put(`/cart/lines/${rug.id}`, { qty: 2 });
  const guestCart = {
    lines: [rug.id, vase.id, soldOut.id, randomUUID()].map((variantId) => ({ variantId, qty: 2 })),
  };
  const key = withKey();
  await Promise.all([
    buyer.post('/cart/merge', guestCart, key),
    buyer.post('/cart/merge', guestCart, key),
  ]);
  expect(quantities(await buyer.get('/cart'))).toEqual({ 'RUG-01-01': 3, 'VAS-01-01': 2 });
  expect(await buyer.refusal('/cart/merge', guestCart)).toBe('invalid');
});

test('a line stays within stock, and leaves at zero or when ordered', async () => {
  const as = await shop.signIn();
  const set = async (sku, qty) =>
    as.call('PUT', `/cart/lines/${(await shop.variant(sku)).id}`, { qty });
  expect((await set('RUG-02-01', 2)).code).toBe('quantity_unavailable');
  for (const sku of ['RUG-02-01', 'CSH-01-01', 'CSH-01-02']) await set(sku, 1);
  await set('CSH-01-02', 0);
  await placeOrder(shop, { as });
  expect(quantities(await as.get('/cart'))).toEqual({ 'RUG-02-01': 1 });
});

test('an order takes its own units out of the cart, and leaves the rest', async () => {
  const as = await shop.signIn();
  await as.put(`/cart/lines/${(await shop.variant('CSH-01-01')).id}`, { qty: 3 });
  await placeOrder(shop, { as, buy: { 'CSH-01-01': 2 } });
  expect(quantities(await as.get('/cart'))).toEqual({ 'CSH-01-01': 1 });
});

test('a merge keeps a sold-out line when asked to', async () => {
  const buyer = await shop.signIn();
  const lines = [{ variantId: (await shop.variant('RUG-01-02')).id, qty: 2 }];
  const merged = await buyer.post('/cart/merge', { lines, keepSoldOut: true }, withKey());
  expect(merged.lines).toMatchObject([{ qty: 2, stock: 0 }]);
});

test("two phones' changes add up, each once, and never below nothing", async () => {
  const buyer = await shop.signIn();
  const { id } = await shop.variant('CSH-01-01');
  const move = (delta, key = withKey(), variantId = id) =>
    buyer.post('/cart/changes', { lines: [{ variantId, delta }] }, key);
  const key = withKey();
  await Promise.all([move(1, key), move(4), move(1, key), move(1, withKey(), randomUUID())]);
  expect(quantities(await buyer.get('/cart'))).toEqual({ 'CSH-01-01': 5 });
  expect(quantities(await move(999))).toEqual({ 'CSH-01-01': 999 });
  await move(-998);
  expect(quantities(await move(-3))).toEqual({});
});
