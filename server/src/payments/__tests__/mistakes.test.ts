import { damascusDay, DAY, HOUR } from '@showroom/domain/time';
import { afterAll, describe, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { newReference, placeOrder } from '../../__tests__/buying';
import { passTime, useShop } from '../../__tests__/harness';
import { setRole } from '../../accounts';

const shop = useShop();
afterAll(() => expectBooksToBalance(shop));

const reason = 'خطأ في المبلغ';
const refundTo = { method: 'ersal', holder: 'صاحب الحساب', accountNumber: '5555' };
const signedInOrder = async () => placeOrder(shop, { as: await shop.signIn() });
const correct = ({ proofs }, receivedCents, more?) =>
  shop.staff.post(`/staff/proofs/${proofs[0].id}/correct`, { receivedCents, reason, ...more });
const record = (order, amountCents, reference = newReference(), more?) =>
  shop.staff.post(`/staff${order.path}/payments`, {
    amountCents,
    method: 'ersal',
    reference,
    ...more,
  });
const refundPath = ({ refunds }, verb) => `/staff/refunds/${refunds[0].id}/${verb}`;
const queued = async (queue, order) =>
  (await shop.staff.get(`/staff/${queue}?limit=100`)).items.filter(
    ({ orderId }) => orderId === order.id,
  );
const cashbook = () => shop.staff.get(`/staff/cashbook?day=${damascusDay(Date.now())}`);
const bookedFor = async ({ id }) =>
  (await cashbook()).entries
    .filter(({ orderId }) => orderId === id)
    .map(({ kind, direction, method, amountCents }) => [kind, direction, method, amountCents]);

describe('correcting a payment', () => {
  test('$30 approved as $3 is put right, and only staff are told by whom', async () => {
    const order = await placeOrder(shop);
    const corrected = await correct(await order.pay(300), 3000);
    expect(corrected).toMatchObject({
      status: 'confirmed',
      paidCents: 3000,
      proofs: [{ receivedCents: 3000 }],
    });
    expect(corrected.timeline.at(-2)).toMatchObject({
      step: 'payment_corrected',
      note: reason,
      staffName: shop.staff.phone,
    });
    expect(JSON.stringify(await order.buyer.get(order.path))).not.toMatch(
      /staffName|reviewedBy|accountsShown/,
    );
    expect((await shop.staff.get(`/staff${order.path}/log`)).items).toMatchObject([
      { action: 'proofs/:id/approve', staffName: shop.staff.phone },
      { action: 'proofs/:id/correct' },
    ]);
  });

  test('voids the refund of a false proof, and frees its reference everywhere', async () => {
    const [order, other] = [await signedInOrder(), await placeOrder(shop)];
    await shop.staff.post(`${await order.prove({ reference: 'FALSE1' })}/approve`);
    const voided = await correct(await order.buyer.post(`${order.path}/cancel`), 0);
    expect(voided).toMatchObject({ status: 'cancelled', paidCents: 0, refunds: [] });
    expect(voided.timeline.at(-1)).toMatchObject({
      step: 'refund_withdrawn',
      amountCents: 3000,
      note: reason,
    });
    expect(await queued('refunds', order)).toEqual([]);
    await other.prove({ reference: 'FALSE1' });
    expect(await queued('proofs', other)).toMatchObject([{ alsoUsedOn: [], defaultCents: 3000 }]);
    await record(order, 100, 'FALSE1');
    await expect(correct(voided, 3000)).rejects.toThrow('alreadyUsed');
  });

  test("is a line of today's cashbook, and yesterday's stays as it was", async () => {
    const paid = await (await placeOrder(shop)).pay();
    const yesterday = await cashbook();
    passTime(DAY);
    await correct(paid, 2000, { method: 'ersal' });
    expect(await bookedFor(paid)).toEqual([
      ['correction', 'in', 'sham_cash', -3000],
      ['correction', 'in', 'ersal', 2000],
    ]);
    expect(await shop.staff.get(`/staff/cashbook?day=${yesterday.day}`)).toEqual(yesterday);
    await expect(shop.db.sql.execute('delete from money_entries')).rejects.toMatchObject({
      cause: { message: expect.stringContaining('only ever added') },
    });
  });

  test('leaves an order that still has money on it overdue, never cancelled', async () => {
    const [kept, emptied] = [await placeOrder(shop), await placeOrder(shop)];
    await correct(await kept.pay(), 1000);
    await correct(await emptied.pay(), 0);
    passTime(3 * DAY);
    await shop.sweep();
    expect((await emptied.read()).status).toBe('cancelled');
    expect(await kept.read()).toMatchObject({ status: 'pending_payment', overdue: true });
    expect((await kept.pay()).status).toBe('confirmed');
  });

  test('after preparing began, asks the buyer for the rest and staff to acknowledge it', async () => {
    const order = await placeOrder(shop);
    const paid = await order.pay();
    await order.move('preparing');
    await order.move('ready_for_pickup');
    expect(await correct(paid, 1000)).toMatchObject({
      status: 'ready_for_pickup',
      dueCents: 2000,
      actions: ['pay'],
    });
    expect((await order.buyer.get('/notifications')).items[0]).toMatchObject({
      step: 'balance_due',
      amountCents: 2000,
    });
    await expect(order.move('delivered')).rejects.toThrow('"dueCents":2000');
    await order.move('delivered', { acknowledgedDueCents: 2000 });
    expect(await order.pay()).toMatchObject({ status: 'delivered', dueCents: 0, refunds: [] });
  });
});

describe('recording a payment', () => {
  test('on the wrong order, once corrected, costs its buyer no proof and no time', async () => {
    const order = await placeOrder(shop);
    for (let slips = 0; slips < 3; slips++) {
      const { proofs } = await record(order, order.totalCents);
      await correct({ proofs: proofs.slice(-1) }, 0);
    }
    const proof = await order.prove();
    passTime(50 * HOUR);
    const { paymentDeadline, actions } = await shop.staff.post(`${proof}/reject`, { reason });
    expect(Math.round((Date.parse(paymentDeadline) - Date.now()) / HOUR)).toBe(12);
    expect(actions).toContain('pay');
  });

  test('confirms the order and leaves another pending proof in the queue', async () => {
    const order = await placeOrder(shop);
    await order.prove();
    expect(await record(order, 3000, 'WALLET1', { senderName: 'أخوه' })).toMatchObject({
      status: 'confirmed',
      proofs: [
        { result: 'pending' },
        { result: 'approved', senderName: 'أخوه', account: { method: 'ersal' } },
      ],
    });
    expect(await queued('proofs', order)).toMatchObject([
      { defaultCents: null, needsAmount: true },
    ]);
    await expect(record(order, 3000, 'wallet 1')).rejects.toThrow('alreadyUsed');
    expect((await shop.staff.get('/staff/references/wallet-1')).items).toEqual([
      { orderId: order.id, orderNumber: order.number, creditedCents: 3000 },
    ]);
  });

  test('approves the pending proof of the same transfer', async () => {
    const order = await placeOrder(shop);
    await order.prove({ reference: 'SAME77' });
    expect(await record(order, 3000, 'SAME77')).toMatchObject({
      paidCents: 3000,
      proofs: [{ result: 'approved' }],
    });
  });

  test('is still possible after three rejected proofs, which end the proofs', async () => {
    const order = await placeOrder(shop);
    for (let sent = 0; sent < 3; sent++)
      await shop.staff.post(`${await order.prove()}/reject`, { reason });
    await expect(order.prove()).rejects.toThrow('too_many_attempts');
    expect((await order.read()).actions).not.toContain('pay');
    expect((await record(order, 3000)).status).toBe('confirmed');
  });
});

describe('a refund', () => {
  test('of a return goes to the account that was named last', async () => {
    const order = await signedInOrder();
    await order.deliver();
    await record(order, 100);
    const request = await order.askReturn({ refundTo: { ...refundTo, accountNumber: '5556' } });
    await order.buyer.post(`${order.path}/refund-account`, { refundTo });
    await shop.staff.post(`${request}/approve`);
    const { refunds } = await shop.staff.post(`${request}/receive`, { restock: true });
    expect(refunds).toMatchObject([{ refundTo }, { refundTo, cause: 'return' }]);
  });

  test('once claimed keeps its account through a cancellation, and names its sender', async () => {
    const cashier = await shop.signIn(undefined, { name: 'الصندوق' });
    await shop.db.transaction((tx) => setRole(tx, cashier.user.id, 'staff'));
    const order = await signedInOrder();
    const overpaid = await order.pay(3500);
    await cashier.post(refundPath(overpaid, 'claim'), { amountCents: 500, refundTo: null });
    await order.buyer.post(`${order.path}/cancel`, { refundTo });
    expect((await order.read()).refunds).toMatchObject([
      { amountCents: 500, refundTo: null, claimedByName: 'الصندوق', claimedByMe: false },
      { amountCents: 3000, refundTo },
    ]);
    expect(await shop.staff.refusal(`/staff${order.path}/reopen`, { reason })).toBe('wrong_status');
    await record(order, 100);
    await cashier.post(refundPath(overpaid, 'sent'), { reference: 'BACK1' });
    expect((await bookedFor(order)).at(-1)).toEqual(['refund', 'out', 'sham_cash', 500]);
  });

  test('cannot be claimed from a screen that shows another amount or account', async () => {
    const order = await signedInOrder();
    const overpaid = await order.pay(3500);
    const claim = (seen) => shop.staff.refusal(refundPath(overpaid, 'claim'), seen);
    await order.buyer.post(`${order.path}/refund-account`, { refundTo });
    expect(await claim({ amountCents: 500, refundTo: null })).toBe('price_changed');
    await correct(overpaid, 3200);
    expect(await claim({ amountCents: 500 })).toBe('price_changed');
    expect(await claim({ amountCents: 200, refundTo })).toBeUndefined();
    expect(await order.buyer.refusal(`${order.path}/refund-account`, { refundTo })).toBe(
      'wrong_status',
    );
  });

  test('that went though it had vanished is recorded, and can be unsent', async () => {
    const order = await placeOrder(shop);
    const overpaid = await order.pay(3500);
    await correct(overpaid, 3000);
    await shop.staff.post(refundPath(overpaid, 'sent'), {
      reference: 'GONE1',
      method: 'ersal',
      amountCents: 450,
    });
    expect(await order.buyer.get(order.path)).toMatchObject({
      status: 'pending_payment',
      dueCents: 450,
      refunds: [{ status: 'sent', amountCents: 450, sentVia: 'ersal' }],
    });
    expect(await shop.staff.post(refundPath(overpaid, 'unsend'), { reason })).toMatchObject({
      status: 'confirmed',
      refunds: [],
    });
    expect((await bookedFor(order)).slice(-2)).toEqual([
      ['refund', 'out', 'ersal', 450],
      ['correction', 'out', 'ersal', -450],
    ]);
  });

  test("of a guest's order is redirected only with both its phone and its token", async () => {
    const order = await placeOrder(shop);
    await order.pay(3500);
    const path = `${order.path}/refund-account`;
    expect(await order.buyer.refusal(path, { refundTo })).toBe('sign_in_required');
    const phoneOwner = await shop.signIn(order.contactPhone);
    expect(await phoneOwner.refusal(path, { refundTo })).toBe('forbidden');
    expect((await phoneOwner.post(path, { refundTo }, order.buyer.headers)).refunds).toMatchObject([
      { refundTo },
    ]);
  });
});

describe('the cashier', () => {
  test("is offered what the buyer said, and the next part keeps the order's place", async () => {
    const [inParts, later] = [await placeOrder(shop), await placeOrder(shop)];
    const firstPart = await inParts.prove({ reference: newReference(), amountCents: 1200 });
    await later.prove({ reference: newReference(), amountCents: 3001 });
    passTime(HOUR);
    expect((await shop.staff.post(`${firstPart}/approve`)).dueCents).toBe(1800);
    await inParts.prove();
    expect((await shop.staff.get('/staff/proofs?limit=100')).items.slice(-2)).toMatchObject([
      { orderId: inParts.id, amountCents: null, defaultCents: 1800 },
      { orderId: later.id, amountCents: 3001, defaultCents: null },
    ]);
  });

  test('of a late transfer sees the account that was shown before the cancellation', async () => {
    const order = await placeOrder(shop);
    await order.buyer.post(`${order.path}/cancel`);
    await shop.staff.put('/staff/payment-accounts/sham_cash', {
      ...order.payment,
      accountNumber: '8888',
    });
    await order.prove();
    expect(await queued('proofs', order)).toMatchObject([
      {
        accountsShown: [{ accountNumber: order.payment.accountNumber }, { accountNumber: '8888' }],
      },
    ]);
  });

  test('sees every account that the buyer was shown, and books the one that was paid', async () => {
    const order = await placeOrder(shop, { paymentMethod: 'bank_alsham' });
    await shop.staff.put('/staff/payment-accounts/bank_alsham', {
      ...order.payment,
      accountNumber: '7777',
    });
    const { payment } = await order.buyer.post(`${order.path}/payment-method`, {
      paymentMethod: 'ersal',
    });
    const proof = await order.prove();
    const [{ accountsShown }] = await queued('proofs', order);
    expect(accountsShown.map(({ accountNumber }) => accountNumber)).toEqual([
      order.payment.accountNumber,
      '7777',
      payment.accountNumber,
    ]);
    await shop.staff.post(`${proof}/approve`, { method: 'bank_alsham' });
    expect(await bookedFor(order)).toEqual([['payment', 'in', 'bank_alsham', 3000]]);
  });
});
