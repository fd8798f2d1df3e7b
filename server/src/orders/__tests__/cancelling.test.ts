import { DAY, HOUR, MINUTE } from '@showroom/domain/time';
import { describe, expect, test } from 'vitest';
import { balanceOf, buyerWithPoints, placeOrder, toHoms } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { passTime, setTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const refundTo = { method: 'ersal', holder: 'صاحب الحساب', accountNumber: '5555' };
const amounts = (order) => order.refunds.map(({ amountCents }) => amountCents);

describe('by the buyer', () => {
  test('a paid order gives back money, fee, points and stock, once', async () => {
    const as = await buyerWithPoints(shop, 600);
    const order = await placeOrder(shop, {
      as,
      buy: { 'SOF-01-01': 1 },
      pointsUsed: 600,
      ...(await toHoms(shop)),
    });
    await order.pay();
    const key = withKey();
    const cancelled = await as.post(`${order.path}/cancel`, { reason: 'غيّرت رأيي' }, key);
    expect(cancelled).toMatchObject({
      status: 'cancelled',
      paidCents: 52900,
      dueCents: 0,
      actions: ['late_proof'],
    });
    expect(cancelled.refunds).toMatchObject([
      { amountCents: 52900, status: 'due', refundTo: null },
    ]);
    expect(await as.post(`${order.path}/cancel`, { reason: 'غيّرت رأيي' }, key)).toEqual(cancelled);
    expect(await as.refusal(`${order.path}/cancel`)).toBe('wrong_status');
    expect([await balanceOf(as), await shop.stockOf('SOF-01-01')]).toEqual([600, 9]);
  });

  test('not once it is being prepared', async () => {
    const order = await placeOrder(shop, { as: await shop.signIn() });
    await order.pay();
    await order.move('preparing');
    const { body } = await order.buyer.call('POST', `${order.path}/cancel`);
    expect(body.error).toMatchObject({ code: 'wrong_status', details: { status: 'preparing' } });
  });

  test('an overpayment already owed is not owed twice, and follows the new account', async () => {
    const order = await placeOrder(shop, { as: await shop.signIn() });
    await order.pay(3500);
    const cancelled = await order.buyer.post(`${order.path}/cancel`, { refundTo });
    expect(cancelled.refunds).toMatchObject([
      { amountCents: 500, refundTo },
      { amountCents: 3000, refundTo },
    ]);
  });

  test('a pending proof stays in the queue, and its money becomes a refund', async () => {
    const order = await placeOrder(shop, { as: await shop.signIn() });
    const proof = await order.prove();
    expect((await order.buyer.post(`${order.path}/cancel`, { refundTo })).actions).toEqual([]);
    expect(await shop.staff.refusal(`${proof}/approve`)).toBe('invalid');
    const approved = await shop.staff.post(`${proof}/approve`, { receivedCents: 3000 });
    expect(approved).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCents: 3000, refundTo }],
    });
  });
});

describe('by a guest', () => {
  test('the token cancels only while no money is at stake', async () => {
    const [unpaid, proved, short] = [
      await placeOrder(shop),
      await placeOrder(shop),
      await placeOrder(shop),
    ];
    await proved.prove();
    await short.pay(1000);
    expect(await unpaid.buyer.refusal(`${unpaid.path}/cancel`)).toBeUndefined();
    expect(await proved.buyer.refusal(`${proved.path}/cancel`)).toBe('sign_in_required');
    expect(await short.buyer.refusal(`${short.path}/cancel`)).toBe('sign_in_required');
  });

  test("choosing the refund account needs the order's token as well as its phone", async () => {
    const order = await placeOrder(shop);
    await order.pay();
    const phoneOwner = await shop.signIn(order.contactPhone);
    expect(await phoneOwner.refusal(`${order.path}/cancel`, { refundTo })).toBe('forbidden');
    const cancelled = await phoneOwner.post(
      `${order.path}/cancel`,
      { refundTo },
      order.buyer.headers,
    );
    expect(cancelled.refunds).toMatchObject([{ amountCents: 3000, refundTo }]);
  });
});

describe('by staff', () => {
  test('needs a reason, may keep the goods off sale, and ends at delivery', async () => {
    const order = await placeOrder(shop, { buy: { 'VAS-01-01': 2 } });
    await order.pay();
    await order.move('preparing');
    await expect(order.move('cancelled')).rejects.toThrow('invalid');
    const cancelled = await order.move('cancelled', { note: 'انكسرت', restock: false });
    expect(cancelled.events.at(-1)).toMatchObject({ status: 'cancelled', note: 'انكسرت' });
    expect([amounts(cancelled), await shop.stockOf('VAS-01-01')]).toEqual([[3998], 7]);

    const delivered = await placeOrder(shop);
    await delivered.deliver();
    await expect(delivered.move('cancelled', { note: 'متأخر' })).rejects.toThrow('wrong_status');
  });

  test('the status control takes only the next step of that kind of order', async () => {
    const [pickup, delivery] = [await placeOrder(shop), await placeOrder(shop, await toHoms(shop))];
    await expect(pickup.move('confirmed')).rejects.toThrow('wrong_status');
    for (const order of [pickup, delivery]) {
      await order.pay();
      await expect(order.move('delivered')).rejects.toThrow('wrong_status');
      await order.move('preparing');
    }
    await expect(pickup.move('out_for_delivery')).rejects.toThrow('wrong_status');
    await expect(delivery.move('ready_for_pickup')).rejects.toThrow('wrong_status');
  });
});

describe('by the deadline', () => {
  test('the sweep reminds once, then restores stock and points once', async () => {
    const as = await buyerWithPoints(shop, 300);
    const order = await placeOrder(shop, { as, buy: { 'RUG-04-01': 2 }, pointsUsed: 300 });
    const kinds = async () =>
      (await as.get('/notifications')).items
        .filter((item) => item.orderId === order.id)
        .map((item) => item.status ?? item.kind);
    for (const wait of [42 * HOUR - MINUTE, MINUTE, HOUR]) {
      expect((await kinds()).length).toBe(wait === HOUR ? 2 : 1);
      passTime(wait);
      await shop.sweep();
    }
    expect([await shop.stockOf('RUG-04-01'), await balanceOf(as)]).toEqual([3, 0]);
    passTime(5 * HOUR);
    await shop.sweep();
    await shop.sweep();
    expect([await shop.stockOf('RUG-04-01'), await balanceOf(as)]).toEqual([5, 300]);
    expect(await kinds()).toEqual(['cancelled', 'payment_reminder', 'pending_payment']);
  });

  test('it is exact without the sweep, and a short payment is refunded', async () => {
    const order = await placeOrder(shop);
    await order.pay(1000);
    setTime(Date.parse(order.paymentDeadline) - 1);
    expect((await order.read()).status).toBe('pending_payment');
    setTime(Date.parse(order.paymentDeadline), { running: true });
    const [listed] = (await order.buyer.get('/orders')).items;
    expect([listed.status, amounts(listed)]).toEqual(['cancelled', [1000]]);
  });

  test('a late transfer can be shown for seven days, and is refunded', async () => {
    const [late, tooLate] = [await placeOrder(shop), await placeOrder(shop)];
    passTime(9 * DAY - MINUTE);
    expect(await late.pay(3000)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCents: 3000, cause: 'late_payment' }],
    });
    passTime(MINUTE);
    await expect(tooLate.prove()).rejects.toThrow('wrong_status');
  });
});
