import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY } from '@showroom/domain/time';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import { balanceOf, placeOrder } from '../../__tests__/buying';
import { OWNER_PHONE, signInAt } from '../../__tests__/client';
import { passTime, setTime, startShop } from '../../__tests__/harness';
import { counterOf, RUG } from '../../__tests__/realShop';
import { kannelGateway } from '../../sms';
import { startGateway } from '../../sms/__tests__/standIn';
import { checkBackup, restoreBackup } from '..';
import { LAMP, REGULAR_PHONE } from './everyState';
import { BUYER_PHONE } from './tinyShop';

const folder = join(import.meta.dirname, 'fixtures');

const named = (ending) =>
  readdirSync(folder)
    .filter((file) => file.endsWith(ending))
    .map((file) => file.slice(0, -ending.length));

async function openFixture(name) {
  const backup = await checkBackup(join(folder, `${name}.tar.gz`));
  setTime(Date.parse(backup.takenAt), { running: true });
  const gateway = await startGateway();
  onTestFinished(() => gateway.close());
  const shop = await startShop({
    sms: kannelGateway(gateway.url),
    fill: (storage) => restoreBackup(storage, folder, backup),
  });
  onTestFinished(() => shop.close());
  const signIn = (phone) => signInAt(shop.url, phone, {}, gateway.codeFor);
  return { shop, signIn, counter: counterOf(shop.url, await signIn(OWNER_PHONE)) };
}

it.each(named('.tar.gz'))('opens the shop in %s, which goes on trading', async (name) => {
  const { shop, signIn, counter } = await openFixture(name);
  const buyer = await signIn(BUYER_PHONE);
  expect(buyer.user.pointsBalance).toBe(251);
  const order = await buyer.get(`/orders/${(await buyer.get('/orders')).items[0].id}`);
  expect(order).toMatchObject({
    status: 'delivered',
    paidCents: 37_650,
    proofs: [{ result: 'approved', reference: 'TX12345' }],
    returns: [{ status: 'received', refundCents: 12_550 }],
    refunds: [{ status: 'sent', amountCents: 12_550, reference: 'RF67890' }],
  });
  for (const q of [order.number.slice(2), order.contactName, '12345', 'f6789', '376.50']) {
    const { items } = await counter.staff.get(`/staff/orders?q=${encodeURIComponent(q)}`);
    expect(items.map(({ id }) => id)).toContain(order.id);
  }
  const rug = await counter.variant(RUG);
  expect(rug.stock).toBe(8998);
  for (const key of [order.proofs[0].receiptKey, order.returns[0].photoKeys[0], rug.imageKeys[0]]) {
    expect((await sharp(await buyer.get(`/media/${key}`)).metadata()).width).toBe(320);
  }

  const next = await placeOrder(counter, { as: buyer, buy: { [RUG]: 1 } });
  await counter.staff.post(`${await next.prove({ reference: 'NEXT1' })}/approve`);
  for (const status of ['preparing', 'ready_for_pickup']) await next.move(status);
  expect((await next.move('delivered')).status).toBe('delivered');
  expect((await buyer.get('/orders')).items.map(({ id }) => id)).toEqual([next.id, order.id]);
  await expectBooksToBalance(shop);
});

it.each(named('.json.gz'))(
  'orders in every state of %s read the same, and carry on',
  async (name) => {
    const before = JSON.parse(gunzipSync(readFileSync(join(folder, `${name}.json.gz`))));
    const { shop, signIn, counter } = await openFixture(name);
    const { staff } = counter;
    const buyer = await signIn(REGULAR_PHONE);
    const expectDaysAsTheyWere = async () => {
      for (const [day, cashbook] of Object.entries(before.cashbook)) {
        expect(await staff.get(`/staff/cashbook?day=${day}`)).toMatchObject(cashbook);
      }
    };
    const idOf = (state, part?) =>
      (part ? before.orders[state][part].at(-1) : before.orders[state]).id;
    const act = (state, part, verb, body = {}) =>
      staff.post(`/staff/${part ?? 'orders'}/${idOf(state, part)}/${verb}`, {
        reason: 'سبب',
        ...body,
      });

    expect(new Set(Object.values(before.orders).map(({ status }) => status)).size).toBe(10);
    for (const { actions, ...order } of Object.values(before.orders)) {
      const now = await staff.get(`/orders/${order.id}`);
      expect(now).toMatchObject(order);
      expect(now.actions).toEqual(expect.arrayContaining(actions));
    }
    expect([await balanceOf(buyer), await counter.stockOf(LAMP)]).toEqual([
      before.pointsBalance,
      before.stock,
    ]);
    await expectDaysAsTheyWere();
    await expectBooksToBalance(shop);

    passTime(DAY);
    expect((await act('second part under review', 'proofs', 'approve')).status).toBe('confirmed');
    expect(await act('confirmed', 'proofs', 'correct', { receivedCents: 1466 })).toMatchObject({
      status: 'pending_payment',
      dueCents: 100_000,
    });
    expect(
      (await act('overpaid', 'proofs', 'correct', { receivedCents: 101_466 })).refunds,
    ).toEqual([]);
    expect(
      (await act('overpaid and claimed', 'refunds', 'sent', { reference: 'BACK1' })).refunds,
    ).toMatchObject([{ amountCents: 900, sentVia: 'sham_cash' }]);
    expect((await act('cancelled and refunded', 'refunds', 'unsend')).refunds).toMatchObject([
      { amountCents: 101_466, status: 'due', refundTo: { method: 'ersal' } },
    ]);
    expect(await act('expired', null, 'reopen')).toMatchObject({ dueCents: 99_066, refunds: [] });
    const balance = await balanceOf(buyer);
    expect(
      (await act('return approved', 'returns', 'receive', { restock: true })).refunds,
    ).toMatchObject([{ amountCents: 99_966 }]);
    expect(await balanceOf(buyer)).toBe(balance + 100 - 1000);
    expect(await balanceOf(await signIn(before.orders['guest delivered'].contactPhone))).toBe(1000);
    await expectDaysAsTheyWere();
    await expectBooksToBalance(shop);
  },
);
