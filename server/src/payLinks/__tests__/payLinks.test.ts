import { DAY, HOUR, MINUTE } from '@showroom/domain/time';
import { expect, test } from 'vitest';
import { newReference, photo, placeOrder, toHoms } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';
import { idempotencyKeys } from '../../http/tables';
import { payLinks } from '../tables';

const shop = useShop();

async function linkOf(order, headers?) {
  const link = await order.buyer.post(`${order.path}/pay-link`, {}, headers);
  return { ...shop.anyone.with({ 'x-pay-token': link.token }), ...link };
}

const decide = async (order, verdict, body = {}) =>
  shop.staff.post(`/staff/proofs/${(await order.read()).proofs.at(-1).id}/${verdict}`, body);

test('anyone with the link switches method and pays in parts, and the buyer is told', async () => {
  const order = await placeOrder(shop, { contactName: 'اسم خاص', ...(await toHoms(shop)) });
  const payer = await linkOf(order);
  expect(payer.url).toBe(`${shop.url}/pay#${payer.token}`);
  const { number, dueCents, paymentDeadline, payment } = order;
  const bill = await payer.get('/pay');
  expect(bill).toMatchObject({ number, dueCents, paymentDeadline, payment });

  await payer.post('/pay/payment-method', { paymentMethod: 'ersal' });
  const receiptKey = (await payer.upload(await photo())).body.key;
  const sent = await payer.post('/pay/proof', {
    receiptKey,
    senderName: 'خالي',
    amountCents: 1000,
  });
  expect(sent.status).toBe('payment_review');
  for (const secret of [
    'اسم خاص',
    'الحضارة',
    'خالي',
    order.id,
    order.contactPhone,
    receiptKey,
    order.lines[0].sku,
  ]) {
    expect(JSON.stringify([bill, sent])).not.toContain(secret);
  }
  const [notice] = (await order.buyer.get('/notifications')).items;
  expect(notice).toMatchObject({ step: 'proof_sent', byBuyer: false });
  expect((await order.buyer.call('GET', `/media/${receiptKey}`)).status).toBe(200);

  const { proofs } = await decide(order, 'approve');
  expect(proofs).toMatchObject([{ receivedCents: 1000, account: { method: 'ersal' } }]);
  expect((await payer.get('/pay')).dueCents).toBe(dueCents - 1000);
});

test('the link opens nothing else, and no other secret opens it', async () => {
  const [order, other] = [await placeOrder(shop), await placeOrder(shop)];
  const payer = await linkOf(order);
  const receiptKey = (await order.buyer.upload(await photo())).body.key;
  const foreignKey = (await other.buyer.upload(await photo())).body.key;
  expect((await payer.call('GET', `/media/${receiptKey}`)).code).toBe('not_found');
  expect(await payer.refusal('/pay/proof', { receiptKey: foreignKey })).toBe('invalid');
  for (const path of [order.path, '/orders', '/notifications']) {
    expect((await payer.call('GET', path)).code).toBe('unauthenticated');
  }
  for (const action of ['cancel', 'pay-link']) {
    expect(await payer.refusal(`${order.path}/${action}`)).toBe('unauthenticated');
  }
  const asOrderToken = shop.anyone.with({ 'x-order-token': payer.token });
  expect((await asOrderToken.call('GET', order.path)).code).toBe('not_found');
  const asPayToken = shop.anyone.with({ 'x-pay-token': order.accessToken });
  expect((await asPayToken.call('GET', '/pay')).code).toBe('not_found');
  expect(await other.buyer.refusal(`${order.path}/pay-link`)).toBe('not_found');
});

test('a repeat gets the same link, earlier links stay valid, and none is stored', async () => {
  const order = await placeOrder(shop);
  const key = withKey();
  const [first, repeat, second] = [
    await linkOf(order, key),
    await linkOf(order, key),
    await linkOf(order),
  ];
  expect(repeat.token).toBe(first.token);
  expect(second.token).not.toBe(first.token);
  expect(await first.get('/pay')).toEqual(await second.get('/pay'));
  const stored = JSON.stringify([
    await shop.db.sql.select().from(payLinks),
    await shop.db.sql.select().from(idempotencyKeys),
  ]);
  expect(stored).not.toContain(first.token);
  expect(stored).not.toContain(second.token);
});

test("a repeated proof counts once, and another link's key is not answered from it", async () => {
  const [order, other] = [await placeOrder(shop), await placeOrder(shop)];
  const [payer, otherPayer] = [await linkOf(order), await linkOf(other)];
  const request = ['/pay/proof', { reference: newReference() }, withKey()];
  expect(await payer.post(...request)).toEqual(await payer.post(...request));
  expect((await order.read()).proofs).toHaveLength(1);
  expect((await otherPayer.post(...request)).number).toBe(other.number);
});

test('three rejections close the link to proofs too', async () => {
  const order = await placeOrder(shop);
  const payer = await linkOf(order);
  for (let tries = 0; tries < 3; tries++) {
    await payer.post('/pay/proof', { reference: newReference() });
    await decide(order, 'reject', { reason: 'سبب خاص' });
  }
  expect(await payer.refusal('/pay/proof', { reference: newReference() })).toBe(
    'too_many_attempts',
  );
  const bill = await payer.get('/pay');
  expect(bill.progress.proofsExhausted).toBe(true);
  expect(JSON.stringify(bill)).not.toContain('سبب خاص');
});

test('once nothing is due it shows only the status, and 7 days later nothing', async () => {
  const [paid, lapsed] = [await placeOrder(shop), await placeOrder(shop)];
  const [payer, latePayer] = [await linkOf(paid), await linkOf(lapsed)];
  await paid.pay();
  const onlyStatus = { dueCents: 0, paymentDeadline: null, payment: null, progress: null };
  expect(await payer.get('/pay')).toEqual({
    number: paid.number,
    status: 'confirmed',
    ...onlyStatus,
  });
  expect(await paid.buyer.refusal(`${paid.path}/pay-link`)).toBe('wrong_status');

  passTime(49 * HOUR);
  expect(await latePayer.get('/pay')).toMatchObject({ status: 'cancelled', ...onlyStatus });
  for (const link of [payer, latePayer]) {
    expect(await link.refusal('/pay/proof', { reference: newReference() })).toBe('wrong_status');
    expect((await link.upload(await photo())).code).toBe('wrong_status');
  }

  await paid.move('preparing');
  passTime(7 * DAY - 49 * HOUR - MINUTE);
  expect((await payer.get('/pay')).status).toBe('preparing');
  passTime(MINUTE);
  expect((await payer.call('GET', '/pay')).code).toBe('not_found');
  expect((await payer.upload(await photo())).code).toBe('not_found');
  passTime(48 * HOUR);
  expect((await latePayer.call('GET', '/pay')).code).toBe('not_found');
});
