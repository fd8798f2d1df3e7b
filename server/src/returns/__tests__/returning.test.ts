import { DAY } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { balanceOf, buyerWithPoints, placeOrder, toHoms } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { passTime, setTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const units = (order, qty) => [{ lineId: order.lines[0].id, qty }];

async function delivered(options = {}, priceCents?) {
  const [sku] = Object.keys(options.buy ?? {});
  if (priceCents)
    await shop.staff.patch(`/staff/variants/${(await shop.variant(sku)).id}`, { priceCents });
  const order = await placeOrder(shop, { as: options.as ?? (await shop.signIn()), ...options });
  await order.deliver();
  return order;
}

test('three $10.00 items bought with 100 points come back as 9.67, 9.67 and 9.66', async () => {
  const as = await buyerWithPoints(shop, 100);
  const order = await delivered({ as, buy: { 'CSH-01-02': 3 }, pointsUsed: 100 }, 1000);
  const steps = [];
  for (let piece = 0; piece < 3; piece++) {
    const quote = await as.post(`${order.path}/return/quote`, { lines: units(order, 1) });
    const { status, refunds } = await order.giveBack(units(order, 1));
    expect(refunds.at(-1).amountCents).toBe(quote.refundCents);
    steps.push([quote.refundCents, quote.pointsRestored, status]);
  }
  expect(steps).toEqual([
    [967, 33, 'delivered'],
    [967, 33, 'delivered'],
    [966, 34, 'returned'],
  ]);
  expect([await balanceOf(as), await shop.stockOf('CSH-01-02')]).toEqual([100, 8]);
});

test('returning $100 of $1,000 takes 100 points, on receipt and once', async () => {
  const order = await delivered({ buy: { 'CUR-01-01': 10 } }, 10000);
  const request = await order.askReturn({ lines: units(order, 1) });
  expect(await shop.staff.refusal(`${request}/receive`, { restock: true })).toBe('wrong_status');
  await shop.staff.post(`${request}/approve`, { note: 'أحضرها إلى الصالة' });
  expect([await balanceOf(order.buyer), (await order.read()).refunds]).toEqual([1000, []]);
  const received = await shop.staff.post(`${request}/receive`, { restock: true });
  expect(await shop.staff.refusal(`${request}/receive`, { restock: true })).toBe('wrong_status');
  expect([await balanceOf(order.buyer), received.lines[0].returnedQty]).toEqual([900, 1]);
  expect(received.timeline.slice(-4).map(({ step }) => step)).toEqual([
    'return_requested',
    'return_approved',
    'part_returned',
    'refund_due',
  ]);
});

test('a damaged sofa is refunded and stays off sale', async () => {
  const order = await delivered({ buy: { 'SOF-03-01': 1 } });
  expect(await order.giveBack(undefined, { restock: false })).toMatchObject({
    status: 'returned',
    refunds: [{ amountCents: 98000, status: 'due' }],
  });
  expect(await shop.stockOf('SOF-03-01')).toBe(4);
});

test('the delivery fee is refunded once', async () => {
  const order = await delivered(await toHoms(shop));
  await order.giveBack(units(order, 1), { restock: true, refundDeliveryFee: true });
  const { refunds } = await order.giveBack(undefined, { restock: true, refundDeliveryFee: true });
  expect(refunds.map(({ amountCents }) => amountCents)).toEqual([3000, 1500]);
});

test('more than is left, also split over two entries, is refused', async () => {
  const order = await delivered();
  for (const lines of [
    units(order, 3),
    [...units(order, 2), ...units(order, 1)],
    [{ lineId: order.id, qty: 1 }],
  ]) {
    await expect(order.askReturn({ lines })).rejects.toThrow('invalid');
  }
});

test('one return is open at a time, and it can be withdrawn until received', async () => {
  const order = await delivered();
  const request = await order.askReturn();
  await expect(order.askReturn()).rejects.toThrow('wrong_status');
  await shop.staff.post(`${request}/approve`);
  expect((await shop.staff.get('/staff/returns')).items).toMatchObject([
    { orderId: order.id, status: 'approved' },
  ]);
  expect(await order.buyer.post(`${order.path}/return/withdraw`)).toMatchObject({
    status: 'delivered',
    returns: [{ status: 'withdrawn' }],
    actions: ['return'],
  });
  expect(await shop.staff.refusal(`${request}/receive`, { restock: true })).toBe('wrong_status');
});

test("a guest's return needs sign-in", async () => {
  const order = await delivered({ as: shop.anyone });
  await expect(order.askReturn()).rejects.toThrow('sign_in_required');
  const signedIn = await shop.signIn(order.contactPhone);
  expect((await signedIn.post(`${order.path}/return`, { reason: 'سبب' })).status).toBe(
    'return_requested',
  );
});

test('a balance may go below zero, and then buys nothing', async () => {
  const first = await delivered({ buy: { 'RUG-03-01': 1 } });
  await placeOrder(shop, { as: first.buyer, buy: { 'RUG-03-01': 1 }, pointsUsed: 500 });
  await first.giveBack();
  expect(await balanceOf(first.buyer)).toBe(-500);
  await expect(placeOrder(shop, { as: first.buyer, pointsUsed: 100 })).rejects.toThrow(
    'points_unavailable',
  );
});

test('the window is seven days from the first delivery; a rejection does not restart it', async () => {
  const order = await delivered();
  const closes = Date.parse((await order.read()).events.at(-1).at) + 7 * DAY;
  setTime(closes - 1);
  const request = await order.askReturn();
  const rejected = await shop.staff.post(`${request}/reject`, { reason: 'مستعملة' });
  expect(rejected).toMatchObject({
    status: 'delivered',
    actions: ['return'],
    returns: [{ staffNote: 'مستعملة' }],
  });
  passTime(1);
  await expect(order.askReturn()).rejects.toThrow('return_window_closed');
  expect(await balanceOf(order.buyer)).toBe(30);
});

test('a return can be withdrawn 20 times a day, whatever body comes with it', async () => {
  const order = await delivered();
  const withdraw = () =>
    fetch(`${shop.url}/api${order.path}/return/withdraw`, {
      method: 'POST',
      headers: { ...order.buyer.headers, ...withKey(), 'content-type': 'application/json' },
      body: '['.repeat(40_000) + ']'.repeat(40_000),
    });
  const statuses = [];
  for (let round = 0; round < 21; round++) {
    await order.askReturn();
    statuses.push((await withdraw()).status);
  }
  expect(statuses).toEqual([...Array(20).fill(200), 429]);
  expect((await order.read()).status).toBe('return_requested');
  passTime(DAY);
  expect((await withdraw()).status).toBe(200);
});
