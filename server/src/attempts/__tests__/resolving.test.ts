import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkoutFor, setStock } from '../../__tests__/buying';
import { newAddress, withKey } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';

const SKU = 'CSH-01-01';
const shop = useShop();
const resolve = async (idempotencyKey, accountId?) =>
  (await shop.anyone.post('/orders/attempts/resolve', { idempotencyKey, accountId })).order;

test("a guest's order is found by its key, with its token and nothing personal", async () => {
  const key = randomUUID();
  const checkout = await checkoutFor(shop, shop.anyone, { [SKU]: 1 });
  const placed = await shop.anyone.post('/orders', checkout, withKey(key));
  const { id, number, totalCents, accessToken } = placed;
  expect(await resolve(key)).toEqual({ id, number, totalCents, accessToken });
  expect(await shop.anyone.post('/orders', checkout, withKey(key))).toEqual(placed);
});

test("an account's order is found after its session has ended, and yields no token", async () => {
  const [buyer, key] = [await shop.signIn(), randomUUID()];
  const checkout = await checkoutFor(shop, buyer, { [SKU]: 1 });
  const { id, number, totalCents } = await buyer.post('/orders', checkout, withKey(key));
  await buyer.post('/auth/sign-out');
  expect(await resolve(key, buyer.user.id)).toEqual({ id, number, totalCents });
  expect(await resolve(key)).toBeNull();
});

test('a key that made no order never will, however often it is asked about', async () => {
  const [stock, key] = [await shop.stockOf(SKU), randomUUID()];
  const checkout = await checkoutFor(shop, shop.anyone, { [SKU]: 1 });
  expect(await resolve(key)).toBeNull();
  expect(await shop.anyone.refusal('/orders', checkout, withKey(key))).toBe('idempotency_conflict');
  expect(await resolve(key)).toBeNull();
  expect(await shop.stockOf(SKU)).toBe(stock);
});

test('an order that races its question is either told of or never placed', async () => {
  await setStock(shop, SKU, 100);
  let placedInAll = 0;
  for (let round = 0; round < 40; round++) {
    const key = randomUUID();
    const checkout = await checkoutFor(shop, shop.anyone, { [SKU]: 1 });
    const after = (ms) => new Promise((done) => setTimeout(done, ms));
    const [sent, ...told] = await Promise.all([
      after(3).then(() => shop.anyone.call('POST', '/orders', checkout, withKey(key))),
      after(round % 10).then(() => resolve(key)),
      after(round % 10).then(() => resolve(key)),
    ]);
    expect([undefined, 'idempotency_conflict']).toContain(sent.code);
    expect(told.map((order) => order?.id)).toEqual([sent.body.id, sent.body.id]);
    if (sent.status === 201) placedInAll++;
  }
  expect(await shop.stockOf(SKU)).toBe(100 - placedInAll);
});

test('an address may close only so many keys, and can still ask about those', async () => {
  const stranger = shop.anyone.with({ 'x-forwarded-for': newAddress() });
  const ask = (idempotencyKey) => stranger.refusal('/orders/attempts/resolve', { idempotencyKey });
  const keys = Array.from({ length: 301 }, () => randomUUID());
  const refusals = [];
  for (const key of keys) refusals.push(await ask(key));
  expect(refusals.indexOf('too_many_attempts')).toBe(300);
  expect(await ask(keys[0])).toBeUndefined();
  expect(await ask('short')).toBe('invalid');
});
