import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { setStock, toHoms } from '../../server/src/__tests__/buying';
import { newPhone, withKey } from '../../server/src/__tests__/client';
import { useShop } from '../../server/src/__tests__/harness';
import { orders } from '../../server/src/orders/tables';
import { addPoints } from '../../server/src/rewards';
import { openApp } from './phone';

const shop = useShop();
const SKUS = ['CSH-01-01', 'VAS-01-01', 'CLK-01-01'];
/** Only this one is also bought on the account's other phone. */
const SHARED = 2;
let variantIds, homs;

beforeAll(async () => {
  for (const sku of SKUS) await setStock(shop, sku, 100_000);
  variantIds = await Promise.all(SKUS.map(async (sku) => (await shop.variant(sku)).id));
  homs = (await toHoms(shop)).address;
});

const often = (weight, arbitrary) => ({ weight, arbitrary });
const fate = fc.oneof(
  often(4, fc.constant('answered')),
  often(3, fc.constantFrom('dropped', 'reply lost', 'delayed')),
  often(2, fc.constantFrom('killed waiting', 'delayed and killed', 'repriced', 'session ended')),
);
const trouble = {
  fates: fc.array(fate, { minLength: 3, maxLength: 3 }),
  writesLeft: fc.option(fc.nat(9), { nil: Infinity, freq: 2 }),
};
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const piece = fc.nat(2);
const steps = fc.array(
  fc.oneof(
    often(5, step('add', { piece, qty: fc.integer({ min: 1, max: 2 }) })),
    often(1, step('remove', { piece: fc.nat(SHARED - 1) })),
    often(6, step('confirm', { ...trouble, delayOrder: fc.nat(3).map((n) => n === 0) })),
    often(4, step('sync', trouble)),
    often(2, step('choose', { delivered: fc.boolean(), points: fc.constantFrom(0, 100, 900) })),
    often(2, step('signIn')),
    often(2, step('reprice')),
    often(2, step('deliverDelayed')),
    often(1, step('addElsewhere')),
    often(1, step('endSession')),
    often(1, step('kill')),
  ),
  { minLength: 15, maxLength: 30 },
);

const quantities = (lines) =>
  variantIds.map((id) => lines.find((l) => l.variantId === id)?.qty ?? 0);

const termsOf = (order) => ({
  lines: order.lines.map(({ variantId, qty, unitPriceCents }) => [variantId, qty, unitPriceCents]),
  figures: [order.deliveryFeeCents, order.pointsUsed, order.totalCents],
  place: order.showroom?.id ?? order.address.street,
  paymentMethod: order.paymentMethod,
  placedAsGuest: order.placedAsGuest,
});

const termsShown = ({ lines, totals, choices, user }) =>
  termsOf({
    ...totals,
    ...choices,
    lines: lines.map((line) => ({ ...line, unitPriceCents: line.priceCents })),
    address: homs,
    placedAsGuest: !user,
  });

const reached = new Set();
let confirmsMade = 0;

const offeredNow = async () => ({
  paymentMethods: ['sham_cash'],
  showrooms: (await shop.anyone.get('/showrooms')).items,
  governorates: (await shop.anyone.get('/governorates')).items,
  addresses: [],
});

const variantOf = async (piece) =>
  (await shop.anyone.get(`/variants?id=${variantIds[piece]}`)).items[0];

const sessionOf = ({ headers, user }) => ({ token: headers.authorization.slice(7), user });

async function play(script) {
  const disk = new Map();
  const otherPhone = await shop.signIn();
  const gift = { userId: otherPhone.user.id, delta: 1000, kind: 'review', refId: variantIds[0] };
  await shop.db.transaction((tx) => addPoints(tx, gift));
  const offered = await offeredNow();
  /** The units that the buyer has asked for and not ordered. */
  const wanted = [0, 0, 0];
  let [signIns, repricings, session, last] = [0, 0, null, null];
  const decided = new Map();

  // Every other time one price rises as another falls, which can leave a total as it was.
  async function reprice() {
    const swing = repricings++ % 2 ? 0 : 500;
    const prices = [3000 + swing, 3000 - swing, 2000 + 100 * (repricings >> 2)];
    for (const [at, priceCents] of prices.entries()) {
      await shop.staff.patch(`/staff/variants/${variantIds[at]}`, { priceCents });
    }
  }

  // A phone gets five codes in ten minutes, and the last is for the end of the game.
  async function endSession() {
    if (!session || signIns >= 3) return;
    await session.post('/auth/sign-out');
    session = null;
  }

  const line = {
    fates: [],
    writesLeft: Infinity,
    delayed: [],
    async fateOf(path) {
      if (path === '/orders' && line.delayOrder) return 'delayed';
      const next = line.fates.shift() ?? 'answered';
      const meanwhile = { repriced: reprice, 'session ended': endSession }[next];
      await meanwhile?.();
      return meanwhile ? 'answered' : next;
    },
  };
  await reprice();
  let app = await openApp(shop.url, disk, line);

  async function through({ fates, writesLeft, delayOrder }, work) {
    Object.assign(line, { fates: [...fates], writesLeft, delayOrder });
    await Promise.race([work(), app.killed]);
    Object.assign(line, { fates: [], writesLeft: Infinity });
  }

  function look() {
    const [cart, draft] = [app.useCart.getState(), app.useCheckoutDraft.getState()];
    const review = app.reviewOf({ cart, draft, offered, user: app.currentUser() });
    app.keepShown(review);
    return review;
  }

  const moves = {
    async add({ piece, qty }) {
      app.addToCart(await variantOf(piece), qty);
      wanted[piece] += qty;
    },
    remove({ piece }) {
      wanted[piece] -= app.cartQty(variantIds[piece]);
      app.setCartQty(variantIds[piece], 0);
    },
    async addElsewhere() {
      const lines = [{ variantId: variantIds[SHARED], delta: 1 }];
      await otherPhone.post('/cart/changes', { lines }, withKey());
      wanted[SHARED]++;
    },
    choose: ({ delivered, points }) =>
      app.changeDraft({
        fulfilment: delivered ? 'delivery' : 'pickup',
        pointsWanted: points,
        saveAddress: false,
        typed: { address: homs },
      }),
    async confirm(trouble) {
      const review = look();
      if (review.lines.length === 0) return;
      const contactName = `Confirm ${confirmsMade++}`;
      // A press that the machine should ignore is made all the same, and must order nothing.
      if (last) decided.set(contactName, false);
      else last = { contactName, review };
      const typed = { contactName, contactPhone: newPhone(), address: homs };
      await through(trouble, () => app.confirmReview(review, typed));
    },
    sync: (trouble) => through(trouble, () => app.syncCart().catch(() => undefined)),
    async signIn() {
      if (session && app.currentUser()) return;
      if (!session) signIns++;
      session ??= await shop.signIn(otherPhone.phone);
      app.startSession(sessionOf(session));
    },
    deliverDelayed: () => Promise.all(line.delayed.splice(0).map((arrive) => arrive())),
    kill: () => void app.kill(),
    reprice,
    endSession,
  };

  async function check() {
    const rows = await shop.db.sql.select({ id: orders.id, name: orders.contactName }).from(orders);
    const made = (contactName) => rows.filter(({ name }) => name === contactName);
    const { phase, outcome } = app.useCheckout.getState();
    if (last && phase === 'choosing') {
      const [row] = made(last.contactName);
      decided.set(last.contactName, !!row);
      if (outcome) expect(outcome.order?.id).toBe(row?.id);
      reached.add(outcome?.error?.code ?? (outcome?.late ? 'placed late' : outcome?.kind));
      if (row) {
        const order = await shop.staff.get(`/orders/${row.id}`);
        expect(termsOf(order)).toEqual(termsShown(last.review));
        expect(row.id in app.useOrderTokens.getState().byOrderId).toBe(order.placedAsGuest);
        quantities(order.lines).forEach((qty, at) => (wanted[at] = Math.max(0, wanted[at] - qty)));
      }
      last = null;
      // The worst moment for a delayed order: just after the buyer has heard that there is none.
      if (outcome?.kind === 'neverArrived') await moves.deliverDelayed();
    }
    // What the buyer has been told stays true, whatever arrives later.
    for (const [contactName, placed] of decided) expect(made(contactName)).toHaveLength(+placed);
  }

  const calm = { fates: [], writesLeft: Infinity };
  const ending = ['signIn', 'sync', 'deliverDelayed', 'sync'].map((kind) => ({ kind, ...calm }));
  for (const move of [...script, ...ending]) {
    await moves[move.kind](move);
    if (!app.isAlive()) app = await openApp(shop.url, disk, line);
    await check();
  }
  expect(app.useCheckout.getState().phase).toBe('choosing');
  expect(quantities(app.useCart.getState().lines)).toEqual(wanted);
  expect(quantities((await otherPhone.get('/cart')).lines)).toEqual(wanted);
}

test('an order is exactly what its Confirm showed, and the cart keeps all the rest', async () => {
  await fc.assert(fc.asyncProperty(steps, play), {
    seed: Number(process.env.MODEL_SEED ?? 1),
    numRuns: Number(process.env.CHECKOUT_GAMES ?? 25),
    endOnFailure: true,
  });
  expect([...reached]).toEqual(
    expect.arrayContaining([
      'placed',
      'placed late',
      'neverArrived',
      'price_changed',
      'unauthenticated',
    ]),
  );
}, 900_000);

test('a phone whose keychain refuses, killed mid-order, finds that order again', async () => {
  const disk = new Map();
  const line = {
    keychainRefuses: true,
    fateOf: (path) => (path === '/orders' ? 'killed waiting' : 'answered'),
  };
  const killed = await openApp(shop.url, disk, line);
  killed.addToCart(await variantOf(0), 1);
  const [cart, offered] = [killed.useCart.getState(), await offeredNow()];
  const typed = { contactName: 'زبون', contactPhone: newPhone(), address: homs };
  void killed.confirmReview(killed.reviewOf({ cart, draft: {}, offered, user: null }), typed);
  await killed.killed;

  const app = await openApp(shop.url, disk, line);
  await app.syncCart();
  const { items } = await (await shop.signIn(typed.contactPhone)).get('/orders');
  expect(items).toMatchObject([{ id: app.useCheckout.getState().outcome?.order.id }]);
  expect(Object.keys(app.useOrderTokens.getState().byOrderId)).toEqual([items[0].id]);
  expect(app.useCart.getState().lines).toEqual([]);
  expect(disk.get('order-attempt')).not.toContain('idempotencyKey');
});

test('a session that ends away from checkout leaves no cart or address, and loses no edit', async () => {
  const [disk, buyer] = [new Map(), await shop.signIn()];
  const app = await openApp(shop.url, disk, { fateOf: () => 'answered' });
  app.startSession(sessionOf(buyer));
  app.addToCart(await variantOf(0), 2);
  await app.syncCart();
  app.changeDraft({ typed: { contactName: 'اسم خاص', address: homs } });
  app.addToCart(await variantOf(1), 1);
  await buyer.post('/auth/sign-out');
  await expect(app.syncCart()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(app.useCart.getState().lines).toEqual([]);
  expect(app.useCheckoutDraft.getState()).toEqual({});
  expect([...disk.values()].join()).not.toMatch(/خاص|الحضارة/);

  app.startSession(sessionOf(await shop.signIn(buyer.phone)));
  await app.syncCart();
  expect(quantities(app.useCart.getState().lines)).toEqual([2, 1, 0]);
});
