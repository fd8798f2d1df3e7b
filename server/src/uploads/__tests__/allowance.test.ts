import { DAY } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { photo, placeOrder } from '../../__tests__/buying';
import { newAddress } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const bytes = await photo();
const refusalTo = async (buyer) => (await buyer.upload(bytes)).code;

test('a buyer uploads only while an order can take a receipt or a return', async () => {
  const account = await shop.signIn();
  expect(await refusalTo(account)).toBe('wrong_status');
  const [kept, cancelled] = [await placeOrder(shop, { as: account }), await placeOrder(shop)];
  const refusals = () => Promise.all([account, cancelled.buyer].map(refusalTo));
  expect(await refusals()).toEqual([undefined, undefined]);
  await kept.pay();
  await cancelled.buyer.post(`${cancelled.path}/cancel`);
  expect(await refusals()).toEqual(['wrong_status', undefined]);
  for (const status of ['preparing', 'ready_for_pickup', 'delivered']) await kept.move(status);
  passTime(6 * DAY);
  expect(await refusals()).toEqual([undefined, undefined]);
  passTime(DAY);
  expect(await refusals()).toEqual(['wrong_status', 'wrong_status']);
  expect(await refusalTo(shop.staff)).toBeUndefined();
});

test("a pay link uploads a receipt, and not a return's photo", async () => {
  const order = await placeOrder(shop);
  const { token } = await order.buyer.post(`${order.path}/pay-link`);
  const payer = shop.anyone.with({ 'x-pay-token': token });
  expect(await refusalTo(payer)).toBeUndefined();
  await order.deliver();
  expect([await refusalTo(payer), await refusalTo(order.buyer)]).toEqual([
    'wrong_status',
    undefined,
  ]);
});

test('an address gets 200 uploads an hour, whatever orders they are for', async () => {
  const from = { 'x-forwarded-for': newAddress() };
  const codes = [];
  for (let orders = 0; orders < 4; orders++) {
    const buyer = (await placeOrder(shop)).buyer.with(from);
    for (let sent = 0; sent < 51; sent++) codes.push((await buyer.upload('')).code);
  }
  expect(codes).toEqual([
    ...Array(200).fill('unsupported_media'),
    ...Array(4).fill('too_many_attempts'),
  ]);
});
