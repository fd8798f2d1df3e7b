import { damascusDay, DAY, HOUR, MINUTE } from '@showroom/domain/time';
import { describe, expect, test } from 'vitest';
import { photo, placeOrder } from '../../__tests__/buying';
import { passTime, setTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const reason = { reason: 'لم تصل الحوالة' };
const queued = async (order) =>
  (await shop.staff.get('/staff/proofs?limit=100')).items.find(
    ({ orderId }) => orderId === order.id,
  );

describe('a proof', () => {
  test('is cleaned, put under review, and decided once', async () => {
    const order = await placeOrder(shop);
    const proof = await order.prove({ reference: '#tx-١٢٣ 45', senderName: 'أخي' });
    expect(await queued(order)).toMatchObject({
      reference: 'TX12345',
      senderName: 'أخي',
      dueCents: 3000,
      alsoUsedOn: [],
    });
    await expect(order.prove()).rejects.toThrow('wrong_status');
    expect(await shop.staff.post(`${proof}/approve`)).toMatchObject({
      status: 'confirmed',
      paidCents: 3000,
      dueCents: 0,
    });
    expect(await shop.staff.refusal(`${proof}/approve`)).toBe('wrong_status');
    expect(await shop.staff.refusal(`${proof}/reject`, reason)).toBe('wrong_status');
  });

  test.each([
    {},
    { reference: '' },
    { reference: 'a-b-c' },
    { reference: 'X'.repeat(41) },
    { receiptKey: 'f'.repeat(32) },
  ])('%j is refused and changes nothing', async (proof) => {
    const order = await placeOrder(shop);
    expect(await order.buyer.refusal(`${order.path}/proof`, proof)).toBe('invalid');
    expect(await order.read()).toMatchObject({ status: 'pending_payment', proofs: [] });
  });

  test('short, then over: the remainder is due, then the excess is owed', async () => {
    const order = await placeOrder(shop);
    const short = await order.pay(2999);
    expect(short).toMatchObject({
      status: 'pending_payment',
      dueCents: 1,
      proofs: [{ result: 'approved' }],
    });
    await expect(order.prove({ reference: short.proofs[0].reference })).rejects.toThrow(
      'alreadyUsed',
    );
    expect(await order.pay(101)).toMatchObject({
      status: 'confirmed',
      paidCents: 3100,
      refunds: [{ amountCents: 100, cause: 'overpayment' }],
    });
  });

  test('a reference or a picture used on another order is flagged, with no default amount', async () => {
    const [first, sameReference, samePicture] = [
      await placeOrder(shop),
      await placeOrder(shop),
      await placeOrder(shop),
    ];
    const receiptOf = async (order) => (await order.buyer.upload(await photo('#123456'))).body.key;
    await shop.staff.post(
      `${await first.prove({ reference: 'SHARED1', receiptKey: await receiptOf(first) })}/approve`,
    );
    const proofs = [
      await sameReference.prove({ reference: 'shared 1' }),
      await samePicture.prove({ receiptKey: await receiptOf(samePicture) }),
    ];
    for (const order of [sameReference, samePicture]) {
      expect(await queued(order)).toMatchObject({
        alsoUsedOn: [first.number],
        otherUses: [{ creditedCents: 3000 }],
        needsAmount: true,
      });
    }
    for (const proof of proofs)
      expect(await shop.staff.refusal(`${proof}/approve`)).toBe('invalid');
    expect((await shop.staff.post(`${proofs[0]}/approve`, { receivedCents: 3000 })).status).toBe(
      'confirmed',
    );
  });
});

describe('the deadline', () => {
  test('waits for a review, and moves for the first rejection and each short payment', async () => {
    const order = await placeOrder(shop);
    const at = (hours) => setTime(Date.parse(order.createdAt) + hours * HOUR);
    const deadline = (read) =>
      (Date.parse(read.paymentDeadline) - Date.parse(order.createdAt)) / HOUR;
    setTime(Date.parse(order.paymentDeadline) - MINUTE);
    const proof = await order.prove();
    at(49);
    await shop.sweep();
    expect((await order.read()).status).toBe('payment_review');
    at(50);
    const rejected = await shop.staff.post(`${proof}/reject`, reason);
    expect([rejected.status, deadline(rejected)]).toEqual(['pending_payment', 62]);
    at(61);
    expect(deadline(await shop.staff.post(`${await order.prove()}/reject`, reason))).toBe(62);
    expect(deadline(await order.pay(100))).toBe(73);
    passTime(0);
  });

  test('is never shortened', async () => {
    const order = await placeOrder(shop);
    expect((await shop.staff.post(`${await order.prove()}/reject`, reason)).paymentDeadline).toBe(
      order.paymentDeadline,
    );
  });
});

describe('taking an approval back', () => {
  const takeBack = (order, index = 0) =>
    shop.staff.call('POST', `/staff/proofs/${order.proofs[index].id}/take-back`, reason);

  test('marks the proof rejected and withdraws the unsent excess', async () => {
    const paid = await (await placeOrder(shop)).pay(5000);
    expect((await takeBack(paid)).body).toMatchObject({
      status: 'pending_payment',
      paidCents: 0,
      dueCents: 3000,
      refunds: [],
      proofs: [{ result: 'rejected', rejectReason: reason.reason }],
    });
    expect((await takeBack(paid)).code).toBe('wrong_status');
  });

  test('leaves the order confirmed when its other transfers cover it', async () => {
    const order = await placeOrder(shop);
    await order.pay(1000);
    expect((await takeBack(await order.pay(3200))).body).toMatchObject({
      status: 'confirmed',
      paidCents: 3200,
      refunds: [{ amountCents: 200 }],
    });
  });

  test('after a refund was sent or preparing began, makes the money due', async () => {
    const refunded = await (await placeOrder(shop)).pay(5000);
    await shop.staff.post(`/staff/refunds/${refunded.refunds[0].id}/sent`, { reference: 'BACK1' });
    expect((await takeBack(refunded)).body).toMatchObject({
      status: 'pending_payment',
      dueCents: 5000,
    });
    const order = await placeOrder(shop);
    await order.pay();
    expect((await takeBack(await order.move('preparing'))).body).toMatchObject({
      status: 'preparing',
      dueCents: 3000,
    });
  });
});

test('the buyer sees the current account while money is due, and is told of a change', async () => {
  const [owing, paid] = [
    await placeOrder(shop),
    await placeOrder(shop, { paymentMethod: 'ersal' }),
  ];
  await paid.pay();
  const { payment } = await owing.buyer.post(`${owing.path}/payment-method`, {
    paymentMethod: 'ersal',
  });
  expect(payment).toMatchObject({ method: 'ersal', qrImageKey: expect.any(String) });
  await shop.staff.put('/staff/payment-accounts/ersal', { ...payment, accountNumber: '٩٩٩٩ 8888' });
  expect((await owing.read()).payment).toMatchObject({
    accountNumber: '9999 8888',
    qrImageKey: null,
  });
  expect((await owing.buyer.get('/notifications')).items[0].kind).toBe('payment_account_changed');
  expect((await paid.read()).payment.accountNumber).toBe(payment.accountNumber);
  expect(
    await paid.buyer.refusal(`${paid.path}/payment-method`, { paymentMethod: 'sham_cash' }),
  ).toBe('wrong_status');
});

test("a refund is queued with its proof, sent once, and booked in the day's money", async () => {
  passTime(3 * DAY);
  const order = await placeOrder(shop, { paymentMethod: 'bank_alsham' });
  const { refunds, proofs } = await order.pay(4000);
  const { items } = await shop.staff.get('/staff/refunds');
  expect(items.at(-1)).toMatchObject({
    id: refunds[0].id,
    amountCents: 1000,
    refundTo: null,
    proofs: [{ reference: proofs[0].reference }],
  });
  expect((await shop.staff.get('/staff/counts')).refunds).toBe(items.length);
  const sent = await shop.staff.post(`/staff/refunds/${refunds[0].id}/sent`, {
    reference: 'rf 2001',
  });
  expect(sent.refunds).toMatchObject([{ status: 'sent', reference: 'RF2001' }]);
  expect(
    await shop.staff.refusal(`/staff/refunds/${refunds[0].id}/sent`, { reference: 'RF2002' }),
  ).toBe('wrong_status');
  const cashbook = await shop.staff.get(
    `/staff/cashbook?day=${damascusDay(Date.parse(sent.refunds[0].sentAt))}`,
  );
  expect(cashbook.totals.filter(({ inCents }) => inCents)).toEqual([
    { method: 'bank_alsham', inCents: 4000, outCents: 1000 },
  ]);
  expect(cashbook.entries.map(({ staffName }) => staffName)).toEqual([
    shop.staff.phone,
    shop.staff.phone,
  ]);
});

test('new instructions or a lost QR are news to those who owe; saving the same is not', async () => {
  const { payment, buyer } = await placeOrder(shop);
  const warningsAfter = async (changes) => {
    await shop.staff.put('/staff/payment-accounts/sham_cash', Object.assign(payment, changes));
    const { items } = await buyer.get('/notifications');
    return items.filter(({ kind }) => kind === 'payment_account_changed').length;
  };
  expect(await warningsAfter({})).toBe(0);
  expect(await warningsAfter({ instructions: 'الفرع: حلب' })).toBe(1);
  expect(await warningsAfter({ qrImageKey: null })).toBe(2);
});

test('of many orders with one reference, 20 are named, the credited one first', async () => {
  const placed = [];
  for (let count = 0; count < 22; count++) {
    const order = await placeOrder(shop);
    placed.push({ ...order, proof: await order.prove({ reference: 'SAME1234' }) });
  }
  await shop.staff.post(`${placed[21].proof}/approve`, { receivedCents: 3000 });
  const { otherUses } = await queued(placed[0]);
  expect(otherUses).toHaveLength(20);
  expect(otherUses.slice(0, 2)).toEqual([
    { orderNumber: placed[21].number, creditedCents: 3000 },
    { orderNumber: placed[1].number, creditedCents: 0 },
  ]);
});
