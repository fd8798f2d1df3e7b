import { DAY, HOUR } from '@showroom/domain/time';
import { afterAll, describe, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { balanceOf, buyerWithPoints, placeOrder, setStock } from '../../__tests__/buying';
import { newPhone } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
afterAll(() => expectBooksToBalance(shop));

const act = (order, verb, body?) =>
  shop.staff.post(`/staff${order.path}/${verb}`, { reason: 'سبب', ...body });

describe('an allowance', () => {
  test('forgives the dollar that the wallet took, and can be withdrawn up to what was given', async () => {
    const order = await placeOrder(shop);
    await order.pay(2900);
    await expect(act(order, 'allowance', { amountCents: 3001 })).rejects.toThrow('outOfRange');
    expect(await act(order, 'allowance', { amountCents: 100 })).toMatchObject({
      ...{ status: 'confirmed', totalCents: 3000, allowanceCents: 100, refunds: [] },
    });
    await expect(act(order, 'allowance', { amountCents: -101 })).rejects.toThrow('outOfRange');
    expect(await act(order, 'allowance', { amountCents: -100 })).toMatchObject({
      status: 'pending_payment',
      dueCents: 100,
    });
  });

  test('on one line is a refund, moves no points, and leaves with that line', async () => {
    const order = await placeOrder(shop, {
      as: await shop.signIn(),
      buy: { 'CSH-01-01': 2, 'VAS-01-01': 1 },
    });
    await order.deliver();
    const [cushions, vase] = order.lines.map(({ id }) => id);
    await act(order, 'allowance', { amountCents: 500, lineId: cushions });
    expect(await balanceOf(order.buyer)).toBe(49);
    await order.giveBack([{ lineId: vase, qty: 1 }]);
    const { refunds, allowanceCents } = await order.giveBack([{ lineId: cushions, qty: 1 }]);
    expect(refunds.map(({ amountCents }) => amountCents)).toEqual([500, 1999, 1250]);
    expect(allowanceCents).toBe(250);
  });
});

test('a deadline moves on by up to 14 days at a time', async () => {
  const order = await placeOrder(shop);
  const extend = (by) =>
    act(order, 'deadline', { paymentDeadline: new Date(Date.parse(order.paymentDeadline) + by) });
  for (const by of [-HOUR, 14 * DAY + 1]) await expect(extend(by)).rejects.toThrow('outOfRange');
  await extend(14 * DAY);
  await extend(28 * DAY);
  passTime(29 * DAY);
  expect((await order.pay()).status).toBe('confirmed');
  await expect(extend(29 * DAY)).rejects.toThrow('wrong_status');
});

describe('reopening', () => {
  test('keeps the old prices, counts the money held, and takes stock and points again', async () => {
    const as = await buyerWithPoints(shop, 300);
    const order = await placeOrder(shop, { as, buy: { 'RUG-04-01': 1 }, pointsUsed: 300 });
    await order.pay(1000);
    passTime(3 * DAY);
    await shop.staff.patch(`/staff/variants/${order.lines[0].variantId}`, {
      priceCents: 99_900,
      compareAtCents: null,
    });
    const reopened = await act(order, 'reopen');
    expect(reopened).toMatchObject({
      status: 'pending_payment',
      dueCents: order.totalCents - 1000,
      refunds: [],
    });
    expect(Date.parse(reopened.paymentDeadline) - Date.now()).toBeGreaterThan(47 * HOUR);
    expect([await balanceOf(as), await shop.stockOf('RUG-04-01')]).toEqual([0, 4]);
  });

  test("is refused while the buyer's account is blocked", async () => {
    const as = await shop.signIn();
    const order = await placeOrder(shop, { as, contactPhone: newPhone() });
    await shop.staff.put(`/staff/blocked/${as.phone}`, { reason: 'طلبات وهمية' });
    await expect(act(order, 'reopen')).rejects.toThrow('forbidden');
    await shop.staff.delete(`/staff/blocked/${as.phone}`);
    expect((await act(order, 'reopen')).status).toBe('pending_payment');
  });

  test('is refused, changing nothing, once the points or the units are gone', async () => {
    const as = await buyerWithPoints(shop, 300);
    const order = await placeOrder(shop, { as, buy: { 'MAT-01-01': 2 }, pointsUsed: 300 });
    await as.post(`${order.path}/cancel`);
    const spending = await placeOrder(shop, { as, pointsUsed: 300 });
    await expect(act(order, 'reopen')).rejects.toThrow('points_unavailable');
    await as.post(`${spending.path}/cancel`);
    await setStock(shop, 'MAT-01-01', 1);
    await expect(act(order, 'reopen')).rejects.toThrow('quantity_unavailable');
    expect([await balanceOf(as), (await order.read()).status]).toEqual([300, 'cancelled']);
  });
});

describe('stepping back', () => {
  test('goes one step at a time as far as confirmed, and not from a stale screen', async () => {
    const order = await placeOrder(shop);
    await order.deliver();
    await act(order, 'step-back', { from: 'delivered' });
    await expect(act(order, 'step-back', { from: 'delivered' })).rejects.toThrow('wrong_status');
    expect((await act(order, 'step-back')).status).toBe('preparing');
    expect((await act(order, 'step-back')).status).toBe('confirmed');
    await expect(act(order, 'step-back')).rejects.toThrow('wrong_status');
  });

  test('takes the points and the invite bonus back until the true delivery; the review stays', async () => {
    const inviter = await shop.signIn();
    const friend = await shop.signIn(undefined, { inviteCode: inviter.user.inviteCode });
    const order = await placeOrder(shop, { as: friend });
    await order.deliver();
    await friend.post(`/products/${order.lines[0].productId}/reviews`, { stars: 5 });
    const balances = async () => [await balanceOf(friend), await balanceOf(inviter)];
    expect(await act(order, 'step-back')).toMatchObject({
      status: 'ready_for_pickup',
      returnDeadline: null,
    });
    expect(await balances()).toEqual([20, 0]);
    passTime(10 * DAY);
    expect((await order.move('delivered')).actions).toContain('return');
    expect(await balances()).toEqual([50, 100]);
  });

  test('cannot undo a delivery after a day, or once a return was asked for', async () => {
    const [returned, old] = [
      await placeOrder(shop, { as: await shop.signIn() }),
      await placeOrder(shop),
    ];
    for (const order of [returned, old]) await order.deliver();
    await returned.askReturn();
    await returned.buyer.post(`${returned.path}/return/withdraw`);
    await expect(act(returned, 'step-back')).rejects.toThrow('wrong_status');
    passTime(DAY);
    await expect(act(old, 'step-back')).rejects.toThrow('wrong_status');
  });
});
