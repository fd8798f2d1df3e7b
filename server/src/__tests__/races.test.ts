import { HOUR } from '@showroom/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectBooksToBalance } from './books';
import {
  balanceOf,
  buyerWithPoints,
  checkoutFor,
  newReference,
  placeOrder,
  setStock,
} from './buying';
import { newPhone, withKey } from './client';
import { passTime, POSTGRES, setTime, startShop, useShop } from './harness';

// PGlite has one connection, so these only really race on PostgreSQL, where they use two servers.
const shop = useShop();
let other;
beforeAll(async () => void (other = POSTGRES ? await startShop({ beside: shop }) : shop));
afterAll(async () => {
  await expectBooksToBalance(shop);
  if (other !== shop) await other.close();
});

const ROUNDS = POSTGRES ? 8 : 1;
const via = (index, client) => [shop, other][index % 2].anyone.with(client.headers);

/** Sends the POSTs together, alternating servers, and gives each one's error code or 'ok'. */
async function race(...requests) {
  const codes = await Promise.all(
    requests.map(([client, ...rest], index) => via(index, client).refusal(...rest)),
  );
  return codes.map((code) => code ?? 'ok');
}

const tally = (codes) =>
  codes.reduce((counts, code) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('50 buyers at once for 5 units make exactly 5 orders', async () => {
  const checkout = await checkoutFor(shop, shop.anyone, { 'SOF-03-01': 1 });
  const codes = await race(
    ...times(50, () => [
      shop.anyone,
      '/orders',
      { ...checkout, contactPhone: newPhone() },
      withKey(),
    ]),
  );
  expect(tally(codes)).toEqual({ ok: 5, quantity_unavailable: 45 });
  await expect.poll(() => shop.stockOf('SOF-03-01')).toBe(0);
});

test('carts that hold the same things in opposite order all go through', async () => {
  for (const sku of ['VAS-01-01', 'VAS-01-02']) await setStock(shop, sku, 20);
  const checkout = await checkoutFor(shop, shop.anyone, { 'VAS-01-01': 1, 'VAS-01-02': 1 });
  const linesOf = (index) => (index % 2 ? checkout.lines : checkout.lines.toReversed());
  const codes = await race(
    ...times(20, (index) => [
      shop.anyone,
      '/orders',
      { ...checkout, lines: linesOf(index), contactPhone: newPhone() },
      withKey(),
    ]),
  );
  expect(tally(codes)).toEqual({ ok: 20 });
});

test('one key sent eight times at once makes one order; one phone still holds three', async () => {
  const checkout = await checkoutFor(shop, shop.anyone, { 'RUG-08-01': 1 });
  const key = withKey();
  expect(tally(await race(...times(8, () => [shop.anyone, '/orders', checkout, key])))).toEqual({
    ok: 8,
  });
  await expect.poll(() => shop.stockOf('RUG-08-01')).toBe(9);
  expect(
    tally(await race(...times(6, () => [shop.anyone, '/orders', checkout, withKey()]))),
  ).toEqual({ ok: 2, too_many_unpaid_orders: 4 });
});

test("one account's points are spent once", async () => {
  const buyer = await buyerWithPoints(shop, 600);
  const checkout = await checkoutFor(shop, buyer, { 'RUG-07-02': 1 }, { pointsUsed: 600 });
  expect(tally(await race(...times(6, () => [buyer, '/orders', checkout, withKey()])))).toEqual({
    ok: 1,
    points_unavailable: 5,
  });
  expect(await balanceOf(buyer)).toBe(0);
});

test(
  'two cashiers count one transfer once, receive one return once, and send one refund once',
  { repeats: ROUNDS - 1 },
  async () => {
    const order = await placeOrder(shop, { as: await shop.signIn() });
    const twice = async (path, body?) =>
      tally(await race(...times(2, () => [shop.staff, path, body])));
    const once = { ok: 1, wrong_status: 1 };
    expect(await twice(`${await order.prove()}/approve`)).toEqual(once);
    for (const status of ['preparing', 'ready_for_pickup', 'delivered']) {
      expect(await twice(`/staff${order.path}/status`, { status })).toEqual(once);
    }
    const request = await order.askReturn();
    await shop.staff.post(`${request}/approve`);
    expect(await twice(`${request}/receive`, { restock: true })).toEqual(once);
    const { refunds, paidCents } = await order.read();
    expect([paidCents, refunds.length]).toEqual([3000, 1]);
    expect(await twice(`/staff/refunds/${refunds[0].id}/claim`)).toEqual(once);
    expect(await twice(`/staff/refunds/${refunds[0].id}/sent`, { reference: 'BACK1' })).toEqual(
      once,
    );
  },
);

test(
  'cancel against approve ends cancelled, with the money owed back',
  { repeats: ROUNDS - 1 },
  async () => {
    const order = await placeOrder(shop, { as: await shop.signIn() });
    const proof = await order.prove();
    expect(
      await race(
        [order.buyer, `${order.path}/cancel`],
        [shop.staff, `${proof}/approve`, { receivedCents: 3000 }],
      ),
    ).toEqual(['ok', 'ok']);
    expect(await order.read()).toMatchObject({
      status: 'cancelled',
      paidCents: 3000,
      refunds: [{ amountCents: 3000 }],
    });
  },
);

test('cancel against preparing has one winner', { repeats: ROUNDS - 1 }, async () => {
  const order = await placeOrder(shop, { as: await shop.signIn() });
  await order.pay();
  const [cancel, prepare] = await race(
    [order.buyer, `${order.path}/cancel`],
    [shop.staff, `/staff${order.path}/status`, { status: 'preparing' }],
  );
  const { status, refunds } = await order.read();
  expect([cancel, prepare, status, refunds.length]).toEqual(
    cancel === 'ok'
      ? ['ok', 'wrong_status', 'cancelled', 1]
      : ['wrong_status', 'ok', 'preparing', 0],
  );
});

test('delivery against sign-in credits the purchase once', { repeats: ROUNDS - 1 }, async () => {
  const order = await placeOrder(shop);
  await order.pay();
  await order.move('preparing');
  await order.move('ready_for_pickup');
  const [buyer] = await Promise.all([other.signIn(order.contactPhone), order.move('delivered')]);
  expect(await balanceOf(buyer)).toBe(30);
});

test(
  'cancel against expiry on two servers gives stock back once',
  { repeats: ROUNDS - 1 },
  async () => {
    const order = await placeOrder(shop, { buy: { 'MAT-01-01': 2 } });
    setTime(Date.parse(order.paymentDeadline) - 3, { running: true });
    await Promise.all([race([order.buyer, `${order.path}/cancel`]), shop.sweep(), other.sweep()]);
    passTime(HOUR);
    const { events } = await order.read();
    expect(events.map(({ status }) => status)).toEqual(['pending_payment', 'cancelled']);
    await expect.poll(() => shop.stockOf('MAT-01-01')).toBe(9);
  },
);

/** Each round, the other request is sent first. */
let rounds = 0;
async function raceEitherWay(one, another) {
  return rounds++ % 2 ? race(one, another) : (await race(another, one)).toReversed();
}

test('a correction against a claim has one winner', { repeats: ROUNDS - 1 }, async () => {
  const order = await placeOrder(shop);
  const { proofs, refunds } = await order.pay(4000);
  const [correction, claim] = await raceEitherWay(
    [shop.staff, `/staff/proofs/${proofs[0].id}/correct`, { receivedCents: 3200, reason: 'خطأ' }],
    [shop.staff, `/staff/refunds/${refunds[0].id}/claim`, { amountCents: 1000 }],
  );
  const [{ amountCents, claimedAt }] = (await order.read()).refunds;
  expect([correction, claim, amountCents, claimedAt !== null]).toEqual(
    claim === 'ok' ? ['wrong_status', 'ok', 1000, true] : ['ok', 'price_changed', 200, false],
  );
});

test(
  "a recorded payment against its own proof's approval counts once",
  { repeats: ROUNDS - 1 },
  async () => {
    const order = await placeOrder(shop);
    const reference = newReference();
    const codes = await raceEitherWay(
      [
        shop.staff,
        `/staff${order.path}/payments`,
        { amountCents: 3000, method: 'sham_cash', reference },
      ],
      [shop.staff, `${await order.prove({ reference })}/approve`, { receivedCents: 3000 }],
    );
    expect(codes).toEqual(codes[0] === 'ok' ? ['ok', 'wrong_status'] : ['invalid', 'ok']);
    expect(await order.read()).toMatchObject({ paidCents: 3000, proofs: [{}], refunds: [] });
  },
);

test(
  'a reopening against a buyer for the last unit has one winner',
  { repeats: ROUNDS - 1 },
  async () => {
    const order = await placeOrder(shop, { buy: { 'RUG-04-01': 1 } });
    await order.buyer.post(`${order.path}/cancel`);
    await setStock(shop, 'RUG-04-01', 1);
    const codes = await raceEitherWay(
      [shop.staff, `/staff${order.path}/reopen`, { reason: 'دفع متأخراً' }],
      [shop.anyone, '/orders', await checkoutFor(shop, shop.anyone, { 'RUG-04-01': 1 }), withKey()],
    );
    expect(tally(codes)).toEqual({ ok: 1, quantity_unavailable: 1 });
    await expect.poll(() => shop.stockOf('RUG-04-01')).toBe(0);
  },
);
