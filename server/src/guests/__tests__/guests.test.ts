import { PRESET_REASONS } from '@showroom/domain/presetReasons';
import { damascusDay, DAY } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { balanceOf, photo, placeOrder, toHoms } from '../../__tests__/buying';
import { newPhone } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';

const shop = useShop();

const idsOf = async (account) => (await account.get('/orders')).items.map(({ id }) => id);
const withToken = (account, order) => account.with({ 'x-order-token': order.accessToken });
const track = (as, { number, contactPhone }) =>
  as.post('/orders/track', { number, phone: contactPhone });
const correct = (order, contactPhone) => order.buyer.post(`${order.path}/change`, { contactPhone });
const refundTo = { method: 'ersal', holder: 'صاحب خاص', accountNumber: '7788 9900' };

/** A guest's order on the phone of someone who is already signed in. */
async function mistypedOrder(more = {}) {
  const stranger = await shop.signIn();
  const { address, fulfilment } = await toHoms(shop);
  const order = await placeOrder(shop, {
    ...{ contactName: 'اسم خاص', contactPhone: stranger.phone, fulfilment },
    address: { ...address, details: 'طابق خاص', phone: '+963955000111' },
    ...more,
  });
  return { stranger, order };
}

/** Exchanges one damaged unit for the same variant, as far as its exchange order. */
async function exchangeOne(buyer, order) {
  const [{ id: lineId, variantId }] = order.lines;
  await shop.staff.post(`/staff/variants/${variantId}/stock`, { delta: 1 });
  const lines = [{ lineId, qty: 1, exchangeFor: variantId }];
  const { returns } = await buyer.post(`${order.path}/return`, { reason: 'تالف', lines });
  await shop.staff.post(`/staff/returns/${returns[0].id}/approve`);
  await shop.staff.post(`/staff/returns/${returns[0].id}/receive`, { restock: false });
}

function expectNoDetails(answer, ...more) {
  for (const secret of ['خاص', 'الحضارة', '955000111', '7788 9900', ...more]) {
    expect(JSON.stringify(answer)).not.toContain(secret);
  }
}

test('a guest order joins a signed-in account when it lists or tracks', async () => {
  const { stranger: listing, order } = await mistypedOrder();
  expect(await idsOf(listing)).toEqual([order.id]);

  const { stranger: tracking, order: other } = await mistypedOrder();
  expect((await track(shop.anyone, other)).ownOrderId).toBeUndefined();
  expect((await track(tracking, other)).ownOrderId).toBe(other.id);
  expect((await tracking.get('/notifications')).items).toMatchObject([{ orderId: other.id }]);
});

test("an account with only the phone sees none of the guest's details, anywhere", async () => {
  const { stranger, order } = await mistypedOrder();
  const receiptKey = (await order.buyer.upload(await photo())).body.key;
  await order
    .prove({ receiptKey, senderName: 'مرسل خاص' })
    .then((proof) =>
      shop.staff.post(`${proof}/approve`, { receivedCents: order.totalCents + 500 }),
    );
  await idsOf(stranger);
  const buyer = withToken(stranger, order);
  await buyer.post(`${order.path}/refund-account`, { refundTo });
  await buyer.post(`${order.path}/change`, {
    contactName: 'اسم خاص آخر',
    address: { ...order.address, street: 'شارع خاص' },
  });

  for (const path of ['/orders', order.path, '/notifications']) {
    expectNoDetails(await stranger.get(path), receiptKey);
  }
  expect((await stranger.call('GET', `/media/${receiptKey}`)).code).toBe('not_found');
  expect(await stranger.get(order.path)).toMatchObject({
    detailsHidden: true,
    actions: ['cancel'],
  });
  expect(await buyer.get(order.path)).toMatchObject({
    detailsHidden: false,
    proofs: [{ receiptKey }],
  });
  expect((await buyer.call('GET', `/media/${receiptKey}`)).status).toBe(200);

  for (const [action, body] of [
    ['change', { contactPhone: newPhone() }],
    ['change', { lines: [{ lineId: order.lines[0].id, qty: 1 }] }],
    ['change/quote', { lines: [{ lineId: order.lines[0].id, qty: 1 }] }],
    ['refund-account', { refundTo }],
    ['cancel', { refundTo }],
  ]) {
    expect(await stranger.refusal(`${order.path}/${action}`, body)).toBe('forbidden');
  }
  expectNoDetails(await stranger.post(`${order.path}/cancel`), receiptKey);
});

test('nor in what the guest or staff typed about them, though it reads the preset reasons', async () => {
  const { stranger, order } = await mistypedOrder({ buy: { 'CSH-01-01': 3 } });
  await idsOf(stranger);
  const asStaff = (path, body) => shop.staff.post(`/staff${order.path}/${path}`, body);
  await order.buyer.post(`${order.path}/cancel`, { reason: 'عنواني شارع خاص' });
  await asStaff('reopen', { reason: 'اتصل اسم خاص' });
  await asStaff('deadline', { paymentDeadline: new Date(Date.now() + 3 * DAY), reason: 'سفر خاص' });
  const preset = PRESET_REASONS.ar.proofRejected.missing;
  for (const reason of [preset, 'المرسل ليس اسم خاص']) {
    await shop.staff.post(`${await order.prove()}/reject`, { reason });
  }
  await order.pay(order.totalCents + 100);
  await asStaff('allowance', { amountCents: 100, reason: 'حسم خاص' });
  const [{ id: lineId, unitPriceCents }] = order.lines;
  for (const change of [
    { contactName: 'اسم خاص آخر', reason: 'صار اسم خاص آخر' },
    { lines: [{ lineId, qty: 2 }], expectedTotalCents: order.totalCents - unitPriceCents },
  ]) {
    await shop.staff.post(`${order.path}/change`, { reason: 'طلب اسم خاص', ...change });
  }
  await asStaff('delivery-day', { day: damascusDay(Date.now()), note: 'الطابق خاص' });
  expectNoDetails(await stranger.get(order.path));

  await order.move('preparing');
  await order.move('out_for_delivery', { note: 'إلى شارع خاص' });
  await asStaff('step-back', { reason: 'لا أحد في شارع خاص' });
  await order.move('out_for_delivery');
  await order.move('delivered', { note: 'استلم اسم خاص' });
  const lines = [{ lineId, qty: 1, reason: 'لا يناسب بيت خاص' }];
  const { returns } = await shop.staff.post(`${order.path}/return`, { reason: 'بيت خاص', lines });
  await shop.staff.post(`/staff/returns/${returns[0].id}/reject`, { reason: 'تلف في بيت خاص' });
  const own = (await stranger.post(`${order.path}/return`, { reason: 'تالف' })).returns[1];
  await shop.staff.post(`/staff/returns/${own.id}/approve`, { note: 'نأتي إلى شارع خاص' });

  const { timeline, ...rest } = await stranger.get(order.path);
  expectNoDetails([timeline, rest]);
  expect(timeline.flatMap(({ note }) => note ?? [])).toEqual([preset, 'تالف']);
  expect((await order.buyer.get(order.path)).returns).toMatchObject([
    { lines },
    { staffNote: 'نأتي إلى شارع خاص' },
  ]);
});

test('it can still pay, earn, return and exchange, and sees what it sent itself', async () => {
  const { stranger, order } = await mistypedOrder();
  await idsOf(stranger);
  const receiptKey = (await stranger.upload(await photo('teal'))).body.key;
  const { proofs } = await stranger.post(`${order.path}/proof`, { receiptKey, senderName: 'أنا' });
  expect(proofs).toMatchObject([{ receiptKey, senderName: 'أنا' }]);
  expect((await stranger.call('GET', `/media/${receiptKey}`)).status).toBe(200);
  await shop.staff.post(`/staff/proofs/${proofs[0].id}/approve`);
  for (const status of ['preparing', 'out_for_delivery', 'delivered']) await order.move(status);
  expect(await balanceOf(stranger)).toBe(Math.floor(order.subtotalCents / 100));

  await exchangeOne(stranger, order);
  const { items } = await stranger.get('/orders');
  expect(items).toMatchObject([{ exchangeOfOrderId: order.id }, { id: order.id }]);
  expectNoDetails(items);

  const owner = await shop.signIn();
  await correct(order, owner.phone);
  expect(await idsOf(owner)).toEqual(items.map(({ id }) => id));
  expect(await idsOf(stranger)).toEqual([]);
  expect(
    await order.buyer.refusal(`/orders/${items[0].id}/change`, { contactPhone: newPhone() }),
  ).toBe('forbidden');
});

test('the token corrects the phone once, after delivery too; then only staff can', async () => {
  const { stranger, order } = await mistypedOrder();
  await order.deliver();
  await idsOf(stranger);
  const points = await balanceOf(stranger);
  expect((await correct(order, order.contactPhone)).phoneCorrectable).toBe(true);
  expect(await order.buyer.refusal(`${order.path}/change`, { contactName: 'آخر' })).toBe(
    'wrong_status',
  );

  const phone = newPhone();
  expect(await correct(order, phone)).toMatchObject({
    contactPhone: phone,
    phoneCorrectable: false,
  });
  expect((await stranger.call('GET', order.path)).code).toBe('not_found');
  const { items } = await stranger.get('/notifications');
  expect(items).toMatchObject([{ kind: 'order_moved', orderNumber: order.number }]);
  expect(JSON.stringify(items)).not.toContain(order.id);
  const left = { orderId: null, orderNumber: order.number };
  expect((await stranger.get('/points')).items).toMatchObject([left, left]);
  const owner = await shop.signIn(phone);
  expect([await balanceOf(stranger), await balanceOf(owner)]).toEqual([0, points]);
  await withToken(owner, order).post(`${order.path}/return`, { reason: 'سبب' });

  const back = { contactPhone: stranger.phone };
  expect(await order.buyer.refusal(`${order.path}/change`, back)).toBe('forbidden');
  expect(await shop.staff.refusal(`${order.path}/change`, back)).toBe('invalid');
  await shop.staff.post(`${order.path}/change`, { ...back, reason: 'اتصل الزبون' });
  expect([await balanceOf(stranger), await balanceOf(owner)]).toEqual([points, 0]);
});

test('only unspent points move, and a return takes back no more than moved', async () => {
  const { stranger, order } = await mistypedOrder({ buy: { 'RUG-01-03': 1 } });
  await order.deliver();
  await idsOf(stranger);
  await placeOrder(shop, { as: stranger, pointsUsed: 300 });
  const owner = await shop.signIn();
  await correct(order, owner.phone);
  expect([await balanceOf(stranger), await balanceOf(owner)]).toEqual([0, 100]);

  const { returns } = await owner.post(`${order.path}/return`, { reason: 'سبب' });
  await shop.staff.post(`/staff/returns/${returns[0].id}/approve`);
  await shop.staff.post(`/staff/returns/${returns[0].id}/receive`, { restock: true });
  expect([await balanceOf(stranger), await balanceOf(owner)]).toEqual([0, 0]);
});

test("an account's order never moves, and tracking says that its phone cannot open it", async () => {
  const [as, other] = [await shop.signIn(), await shop.signIn()];
  const order = await placeOrder(shop, { as });
  expect((await track(shop.anyone, order)).afterSignIn).toContain('change');
  const moved = await correct(order, other.phone);
  expect([await idsOf(as), await idsOf(other)]).toEqual([[order.id], []]);
  expect((await track(other, moved)).afterSignIn).toBeNull();
});

test('tracking says what a code would allow, whatever session the caller once had', async () => {
  const order = await placeOrder(shop);
  const stale = shop.anyone.with({ authorization: 'Bearer ended' });
  expect((await track(stale, order)).afterSignIn).toEqual(['pay', 'cancel']);
  await order.pay();
  await order.move('preparing');
  expect((await track(shop.anyone, order)).afterSignIn).toEqual([]);
  expect((await track(order.buyer, order)).ownOrderId).toBe(order.id);
});

test("a deleted account's guest orders do not pass to the number's next holder", async () => {
  const { stranger: leaving, order } = await mistypedOrder();
  expect((await leaving.call('DELETE', '/me')).code).toBe('wrong_status');
  await order.deliver();
  await leaving.delete('/me');
  const next = await shop.signIn(leaving.phone);
  expect([await idsOf(next), await balanceOf(next)]).toEqual([[], 0]);
  expect((await track(next, order)).afterSignIn).toBeNull();
});

test("an exchange follows its order's corrected phone after the stranger's account is deleted", async () => {
  const { stranger, order } = await mistypedOrder();
  await order.deliver();
  await idsOf(stranger);
  await exchangeOne(stranger, order);
  const [exchangeId] = await idsOf(stranger);
  for (const status of ['preparing', 'out_for_delivery', 'delivered']) {
    await shop.staff.post(`/staff/orders/${exchangeId}/status`, { status });
  }
  await stranger.delete('/me');

  const owner = await shop.signIn();
  await shop.staff.post(`${order.path}/change`, { contactPhone: owner.phone, reason: 'رقم خاطئ' });
  expect(await idsOf(owner)).toEqual([exchangeId, order.id]);
  expect((await order.buyer.call('GET', order.path)).status).not.toBe(200);
});

test('a member of staff whose own phone the guest gave can correct it', async () => {
  const [order, contactPhone] = [
    await placeOrder(shop, { contactPhone: shop.staff.phone }),
    newPhone(),
  ];
  expect(await idsOf(shop.staff)).toContain(order.id);
  await shop.staff.post(`${order.path}/change`, { contactPhone, reason: 'كتب رقم الصالة' });
  expect(await idsOf(await shop.signIn(contactPhone))).toEqual([order.id]);
});

test('an order cannot be corrected to a blocked phone', async () => {
  const [order, contactPhone] = [await placeOrder(shop), newPhone()];
  await shop.staff.put(`/staff/blocked/${encodeURIComponent(contactPhone)}`, { reason: 'سبب' });
  expect(await order.buyer.refusal(`${order.path}/change`, { contactPhone })).toBe('forbidden');
});
