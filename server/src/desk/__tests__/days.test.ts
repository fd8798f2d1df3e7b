import { addDays, damascusDay, DAY, HOUR } from '@showroom/domain/time';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { placeOrder, toHoms } from '../../__tests__/buying';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const today = (days = 0) => addDays(damascusDay(Date.now()), days);
const listed = async (query) =>
  (await shop.staff.get(`/staff/orders?${query}`)).items.map(({ id }) => id);

it('sums a range of days across methods, and exports it with its text kept as text', async () => {
  const first = await placeOrder(shop);
  const proof = await first.prove({ reference: '0012345', senderName: '=HYPERLINK("x");أحمد' });
  await shop.staff.post(`${proof}/approve`, { receivedCents: 5000 });
  const from = today();
  passTime(DAY);
  await shop.staff.post(`${proof}/correct`, { receivedCents: 500, reason: '-خطأ\nسطر' });
  await shop.staff.post(`/staff${(await placeOrder(shop)).path}/payments`, {
    ...{ amountCents: 700, method: 'ersal', reference: '184627893184627894' },
  });

  const range = `/staff/cashbook?from=${from}&to=${today()}`;
  expect((await shop.staff.get(range)).total).toEqual({ inCents: 1200, outCents: 0 });
  expect((await shop.staff.get(`/staff/cashbook?day=${from}`)).total.inCents).toBe(5000);
  expect((await shop.staff.get('/staff/cashbook')).total.inCents).toBe(-3800);

  const csv = String(await shop.staff.get(`${range}&format=csv`));
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { day: from, amount_usd: '50.00', reference: "'0012345", sender: `'=HYPERLINK("x");أحمد` },
    { day: today(), kind: 'correction', amount_usd: '-45.00', reason: "'-خطأ\nسطر" },
    { method: 'ersal', net_usd: '7.00', reference: "'184627893184627894" },
  ]);
});

it.each([
  'from=2027-01-02&to=2027-01-01',
  'from=2027-01-01&to=2028-01-02',
  'from=2027-01-01',
  'to=2027-01-01',
  'from=soon&to=2027-01-01',
  'day=2027-01-01&from=2027-01-01&to=2027-01-02',
])('refuses the cashbook of %s', async (query) => {
  expect((await shop.staff.call('GET', `/staff/cashbook?${query}`)).code).toBe('invalid');
});

it('gives a paid delivery its day, tells the buyer, and lists it until it has gone', async () => {
  const [order, pickup] = [await placeOrder(shop, await toHoms(shop)), await placeOrder(shop)];
  const plan = (one, day, note?) =>
    shop.staff.call('POST', `/staff${one.path}/delivery-day`, { day, note });
  await pickup.pay();
  for (const one of [order, pickup]) {
    expect((await plan(one, today())).code).toBe('wrong_status');
  }
  await order.pay();
  expect(await listed('deliveryDay=none')).toEqual([order.id]);
  expect((await plan(order, today(-1))).code).toBe('invalid');

  const delivery = { day: today(1), note: 'بعد الظهر' };
  await plan(order, delivery.day, delivery.note);
  await plan(order, delivery.day, delivery.note);
  expect(await order.buyer.get(order.path)).toMatchObject({ delivery });
  const { items } = await order.buyer.get('/notifications');
  expect(items.filter(({ step }) => step === 'delivery_planned')).toMatchObject([
    { day: today(1) },
  ]);
  expect(await listed(`deliveryDay=${today()}`)).toEqual([]);
  expect(await listed(`deliveryDay=${today(1)}`)).toEqual([order.id]);

  passTime(2 * DAY);
  expect(await listed(`deliveryDay=${today()}`)).toEqual([order.id]);
  expect((await plan(order, null)).body.delivery).toBeNull();
  await plan(order, today());
  for (const status of ['preparing', 'out_for_delivery', 'delivered']) await order.move(status);
  expect(await listed(`deliveryDay=${today()}`)).toEqual([]);
});

it('lists and counts the orders whose money is overdue', async () => {
  const order = await placeOrder(shop);
  const { proofs } = await order.pay();
  await shop.staff.post(`/staff/proofs/${proofs[0].id}/correct`, {
    receivedCents: 100,
    reason: 'خطأ',
  });
  const before = await listed('owing=overdue');
  expect(before).not.toContain(order.id);
  passTime(49 * HOUR);
  expect(await listed('owing=overdue')).toEqual([order.id, ...before]);
  expect((await shop.staff.get('/staff/counts')).overdue).toBe(before.length + 1);
});
