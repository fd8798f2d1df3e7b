import { damascusDay, DAY } from '@showroom/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectBooksToBalance } from '../../__tests__/books';
import {
  balanceOf,
  buyerWithPoints,
  newReference,
  placeOrder,
  setStock,
  toHoms,
} from '../../__tests__/buying';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
afterAll(() => expectBooksToBalance(shop));

const [SMALL, LARGE] = ['CUR-01-01', 'CUR-01-02'];
const ids = {};
const priceAt = (sku, priceCents) =>
  shop.staff.patch(`/staff/variants/${ids[sku]}`, { priceCents, compareAtCents: null });

beforeAll(async () => {
  for (const sku of [SMALL, LARGE]) ids[sku] = (await shop.variant(sku)).id;
});

async function delivered(sku, qty, more = {}) {
  await priceAt(SMALL, 10_000);
  await priceAt(LARGE, 27_000);
  for (const each of [SMALL, LARGE]) await setStock(shop, each, 10);
  const order = await placeOrder(shop, { as: await shop.signIn(), buy: { [sku]: qty }, ...more });
  await order.deliver();
  return order;
}

const forSku = (order, sku, qty = 1) => ({ lineId: order.lines[0].id, qty, exchangeFor: ids[sku] });
const exchangeOrderOf = ({ returns }) =>
  shop.staff.get(`/orders/${returns.at(-1).exchangeOrderId}`);

test('a scratched piece is replaced for nothing, whatever it costs now, and stays off sale', async () => {
  const as = await buyerWithPoints(shop, 100);
  const order = await delivered(SMALL, 3, { as, pointsUsed: 100, ...(await toHoms(shop)) });
  await priceAt(SMALL, 15_000);
  const lines = [{ ...forSku(order, SMALL), reason: 'مخدوش' }];
  const first = await order.giveBack(lines, {
    restock: true,
    lines: [{ lineId: lines[0].lineId, restockQty: 0 }],
  });
  expect(first).toMatchObject({
    status: 'delivered',
    refunds: [],
    dueCents: 0,
    returns: [{ lines }],
  });
  expect(await exchangeOrderOf(first)).toMatchObject({
    ...{ status: 'confirmed', exchangeOfOrderId: order.id, address: order.address, refunds: [] },
    ...{ subtotalCents: 10_000, deliveryFeeCents: 0, pointsUsed: 33, paidCents: 9967 },
  });
  expect([await shop.stockOf(SMALL), await balanceOf(as)]).toEqual([6, 200]);
  const { entries } = await shop.staff.get(`/staff/cashbook?day=${damascusDay(Date.now())}`);
  expect(entries.filter(({ kind }) => kind !== 'payment')).toEqual([]);
});

test('the larger one is held at its price at the request, and waits for the difference', async () => {
  const order = await delivered(SMALL, 1);
  const lines = [forSku(order, LARGE)];
  const quote = await order.buyer.post(`${order.path}/return/quote`, { lines });
  expect(quote).toMatchObject({ dueCents: 17_000, refundCents: 0, creditCents: 10_000 });
  await expect(order.askReturn({ lines, expected: { ...quote, dueCents: 1 } })).rejects.toThrow(
    'price_changed',
  );
  const request = await order.askReturn({ lines, expected: quote });
  expect(await shop.stockOf(LARGE)).toBe(9);
  await priceAt(LARGE, 40_000);
  await shop.staff.post(`${request}/approve`);
  const first = await shop.staff.post(`${request}/receive`, { restock: true });
  expect(first).toMatchObject({ status: 'returned', refunds: [] });
  expect(await exchangeOrderOf(first)).toMatchObject({
    status: 'pending_payment',
    dueCents: 17_000,
  });
  expect([await shop.stockOf(SMALL), await shop.stockOf(LARGE)]).toEqual([10, 9]);
});

test("a guest's exchange keeps the token, and its excess goes back to whoever paid", async () => {
  const order = await delivered(LARGE, 1, { as: shop.anyone, paymentMethod: 'ersal' });
  passTime(8 * DAY);
  const lines = [{ ...forSku(order, SMALL), reason: 'كبيرة' }];
  expect(await shop.staff.refusal(`${order.path}/return`, { lines })).toBe('invalid');
  const { returns } = await shop.staff.post(`${order.path}/return`, { lines, reason: 'اتصل بنا' });
  await shop.staff.post(`/staff/returns/${returns[0].id}/approve`);
  const first = await shop.staff.post(`/staff/returns/${returns[0].id}/receive`, { restock: true });
  const { exchangeOrderId } = first.returns[0];
  expect(await order.buyer.get(`/orders/${exchangeOrderId}`)).toMatchObject({
    ...{ status: 'confirmed', placedAsGuest: true, exchangeOfOrderNumber: order.number },
    refunds: [{ amountCents: 17_000, cause: 'exchange' }],
  });
  expect((await shop.staff.get('/staff/refunds?limit=100')).items.at(-1)).toMatchObject({
    orderId: exchangeOrderId,
    proofs: [{ reference: first.proofs[0].reference }],
  });
  expect(await balanceOf(await shop.signIn(order.contactPhone))).toBe(0);
});

test('held units are released when the return is withdrawn or rejected', async () => {
  const order = await delivered(SMALL, 2);
  const lines = [forSku(order, LARGE, 2)];
  await order.askReturn({ lines });
  await order.buyer.post(`${order.path}/return/withdraw`);
  await shop.staff.post(`${await order.askReturn({ lines })}/reject`, { reason: 'مستعملة' });
  expect(await shop.stockOf(LARGE)).toBe(10);
});

test('an exchange needs a variant of the same product that is in stock, and each line a reason', async () => {
  const order = await delivered(SMALL, 2);
  const ask = (lines, reason = 'سبب') =>
    order.buyer.refusal(`${order.path}/return`, { lines, reason });
  await setStock(shop, LARGE, 1);
  expect(await ask([forSku(order, LARGE, 2)])).toBe('quantity_unavailable');
  expect(
    await ask([{ ...forSku(order, LARGE), exchangeFor: (await shop.variant('VAS-01-01')).id }]),
  ).toBe('invalid');
  const [exchanged, refunded] = [forSku(order, LARGE), forSku(order, undefined)];
  expect(await ask([{ ...exchanged, reason: 'صغيرة' }, refunded], null)).toBe('invalid');
  expect(
    await ask(
      [
        { ...exchanged, reason: 'صغيرة' },
        { ...refunded, reason: 'زائدة' },
      ],
      null,
    ),
  ).toBeUndefined();
  expect((await order.read()).returns).toMatchObject([{ refundCents: 10_000, dueCents: 17_000 }]);
});

test('credit that a corrected payment no longer covers comes back from the exchange order', async () => {
  const order = await delivered(SMALL, 2);
  const first = await order.giveBack([forSku(order, SMALL)]);
  const corrected = await shop.staff.post(`/staff/proofs/${first.proofs[0].id}/correct`, {
    receivedCents: 14_000,
    reason: 'وصل أقل',
  });
  expect(corrected).toMatchObject({ dueCents: 0, creditOutCents: 4000 });
  expect(await exchangeOrderOf(first)).toMatchObject({
    status: 'pending_payment',
    paidCents: 4000,
    dueCents: 6000,
  });
});

const correct = ({ proofs }, receivedCents) =>
  shop.staff.post(`/staff/proofs/${proofs[0].id}/correct`, { receivedCents, reason: 'خطأ' });

test('and goes forward again when the payment is corrected back, to an exchange of the exchange too', async () => {
  const order = await delivered(SMALL, 2);
  const first = await order.giveBack([forSku(order, SMALL)]);
  const { id, lines } = await exchangeOrderOf(first);
  for (const status of ['preparing', 'ready_for_pickup', 'delivered']) {
    await shop.staff.post(`/staff/orders/${id}/status`, { status });
  }
  const again = { reason: 'مخدوش', lines: [forSku({ lines }, SMALL)] };
  const { returns } = await order.buyer.post(`/orders/${id}/return`, again);
  await shop.staff.post(`/staff/returns/${returns[0].id}/approve`);
  const second = await shop.staff.post(`/staff/returns/${returns[0].id}/receive`, {
    restock: false,
  });

  await correct(first, 2000);
  expect(await exchangeOrderOf(second)).toMatchObject({ dueCents: 10_000 });
  expect(await correct(first, 13_000)).toMatchObject({ dueCents: 0, refunds: [] });
  expect(await exchangeOrderOf(second)).toMatchObject({ dueCents: 7000 });
  expect(await correct(first, 20_500)).toMatchObject({
    creditOutCents: 10_000,
    refunds: [{ amountCents: 500 }],
  });
  expect(await exchangeOrderOf(first)).toMatchObject({ shortfallCents: 0, refunds: [] });
  expect(await exchangeOrderOf(second)).toMatchObject({ status: 'confirmed', dueCents: 0 });
});

test.each([
  ['corrected', (order, first) => correct(first, 20_000)],
  [
    'recorded',
    ({ path }) =>
      shop.staff.post(`/staff${path}/payments`, {
        ...{ amountCents: 6000, method: 'ersal' },
        reference: newReference(),
      }),
  ],
  [
    'approved',
    (_order, { proofs }) =>
      shop.staff.post(`/staff/proofs/${proofs[1].id}/approve`, { receivedCents: 6000 }),
  ],
])('money that was missing at the exchange reaches it once it is %s', async (_how, pay) => {
  const order = await delivered(SMALL, 2);
  await correct(await order.read(), 14_000);
  await order.prove();
  const first = await order.giveBack([forSku(order, LARGE)]);
  expect(first).toMatchObject({ creditOutCents: 4000 });
  expect(await pay(order, first)).toMatchObject({ creditOutCents: 10_000, refunds: [] });
  expect(await exchangeOrderOf(first)).toMatchObject({ paidCents: 10_000, dueCents: 17_000 });
});
