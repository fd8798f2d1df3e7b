import { DAY } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { passTime, POSTGRES, startShop, useShop } from '../../__tests__/harness';

const shop = useShop();

async function awaitNews(reader) {
  const { version } = await reader.get('/notifications');
  return { version, news: reader.get(`/notifications?wait=25&version=${version}`) };
}

test('a guest hears of their own orders only', async () => {
  const [first, second] = [await placeOrder(shop), await placeOrder(shop), await placeOrder(shop)];
  const both = shop.anyone.with({ 'x-order-token': `${first.accessToken}, ${second.accessToken}` });
  expect((await both.get('/notifications')).items.map(({ orderId }) => orderId)).toEqual([
    second.id,
    first.id,
  ]);
  expect(
    (await shop.anyone.with({ 'x-order-token': 'guess' }).call('GET', '/notifications')).status,
  ).toBe(401);
});

test('a held request is answered with the next step', async () => {
  const order = await placeOrder(shop);
  const proof = await order.prove();
  const { news } = await awaitNews(order.buyer);
  await shop.staff.post(`${proof}/approve`);
  expect((await news).items[0]).toMatchObject({
    kind: 'order',
    status: 'confirmed',
    orderNumber: order.number,
  });
});

test('a held request is answered when its account gains or loses a right', async () => {
  const cashier = await shop.signIn();
  const member = `/staff/members/${encodeURIComponent(cashier.phone)}`;
  for (const change of [
    () => shop.staff.put(member, { owner: true }),
    () => shop.staff.put(member, { owner: false }),
    () => shop.staff.delete(member),
  ]) {
    const { version, news } = await awaitNews(cashier);
    await change();
    expect((await news).version).not.toBe(version);
  }
});

test.runIf(POSTGRES)('a step on one server wakes a request held by another', async () => {
  const second = await startShop({ beside: shop });
  const order = await placeOrder(shop);
  const { news } = await awaitNews(second.anyone.with(order.buyer.headers));
  await order.prove();
  expect((await news).items[0].status).toBe('payment_review');
  await second.close();
});

test('a notification is kept for 90 days', async () => {
  const { buyer, path } = await placeOrder(shop);
  await buyer.post(`${path}/cancel`);
  async function keptAfter(days) {
    passTime(days * DAY);
    await shop.sweep();
    return (await buyer.get('/notifications')).items.length;
  }
  expect([await keptAfter(89), await keptAfter(1)]).toEqual([2, 0]);
});
