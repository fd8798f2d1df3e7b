import { expect } from 'vitest';
import { addPoints } from '../../rewards';
import { BREACHES_SQL } from '../books';
import { toHoms } from '../buying';
import { newPhone, withKey } from '../client';
import { setTime } from '../harness';
import {
  dayOf,
  expectedOf,
  held,
  HOUR,
  learnIds,
  Ledger,
  observedOf,
  refundsIn,
  subtotal,
  total,
  UNPAID,
} from './ledger';
import { CHANGE_MOVES } from './changeMoves';
import { METHODS } from './moves';
import { ORDER_MOVES } from './orderMoves';
import { PAYMENT_MOVES } from './paymentMoves';
import { REFUND_MOVES } from './refundMoves';
import { RETURN_MOVES } from './returnMoves';

const SKUS = ['VAS-01-01', 'VAS-01-02', 'CUR-01-01', 'CUR-01-02', 'CSH-01-01', 'CSH-01-02'];
const MOVES = {
  ...ORDER_MOVES,
  ...PAYMENT_MOVES,
  ...REFUND_MOVES,
  ...RETURN_MOVES,
  ...CHANGE_MOVES,
};

/** Plays one shop's buyers and staff against the real server and the ledger side by side. */
export class Play {
  ledger = new Ledger(Date.now());
  accounts = new Map();
  /** The cashbook of each day that has ended, as it read then. */
  pastDays = new Map();
  pastEntries = null;

  constructor(
    private shop,
    private dice,
    private tally,
  ) {}

  async start() {
    const { ledger, shop } = this;
    setTime(ledger.now);
    ledger.variants = await Promise.all(SKUS.map(shop.variant));
    for (const { id, stock } of ledger.variants) ledger.supply(id, stock);
    const { items: showrooms } = await shop.anyone.get('/showrooms');
    ledger.places = [await toHoms(shop), { fulfilment: 'pickup', showroomId: showrooms[0].id }];
    const [inviter, friend] = (this.regulars = [newPhone(), newPhone()]);
    const { id: userId, inviteCode } = (await this.signIn(inviter)).user;
    ledger.gifts.set(inviter, 30_000);
    await addPoints(shop.db.sql, { userId, delta: 30_000, kind: 'profile' });
    await this.signIn(friend, { inviteCode });
    ledger.invitations.set(friend, inviter);
  }

  count(what) {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }

  /** Plays the move, or answers false if there is nothing to play it on. */
  async step(move) {
    const outcome = await (move in MOVES ? this.onOrder(move) : this[move]());
    if (!outcome) return false;
    this.count(`${move} ${outcome}`);
    await this.expire();
    await this.checkOrders(this.ledger.touched);
    this.ledger.touched.clear();
    await this.checkBooks();
    return true;
  }

  async finish() {
    await this.checkOrders(this.ledger.orders);
    for (const [day, asItWas] of this.pastDays) expect(await this.cashbook(day)).toEqual(asItWas);
    for (const { generation } of this.ledger.orders) {
      if (generation > 0) this.count(generation > 1 ? 'exchange of an exchange' : 'exchange');
    }
  }

  async signIn(phone, more?) {
    this.accounts.set(phone, await this.shop.signIn(phone, more));
    for (const order of this.ledger.orders) order.attached ||= order.phone === phone;
    return this.accounts.get(phone);
  }

  async attach() {
    const order = this.dice.pick(this.ledger.orders.filter(({ attached }) => !attached));
    if (order) await this.signIn(order.phone);
    return order && 'done';
  }

  async restock() {
    const { id } = this.dice.pick(this.ledger.variants);
    const delta = this.dice.below(24) - 5;
    const allowed = this.ledger.stockOf(id) + delta >= 0;
    expect(await this.shop.staff.refusal(`/staff/variants/${id}/stock`, { delta })).toBe(
      allowed ? undefined : 'quantity_unavailable',
    );
    if (!allowed) return 'refused';
    this.ledger.recount(id);
    this.ledger.supply(id, delta);
    return 'done';
  }

  async countShort() {
    const { ledger, dice } = this;
    const { id } = dice.pick(ledger.variants);
    if (ledger.heldOf(id) === 0) return undefined;
    const [from, to] = [ledger.recount(id), dice.below(ledger.heldOf(id))];
    await this.shop.staff.post(`/staff/variants/${id}/stock`, { from, to, onShelf: true });
    ledger.supply(id, to - from);
    return 'done';
  }

  async reprice() {
    const variant = this.dice.pick(this.ledger.variants);
    variant.priceCents = 300 + this.dice.below(this.dice.pick([2000, 30_000]));
    const price = { priceCents: variant.priceCents, compareAtCents: null };
    await this.shop.staff.patch(`/staff/variants/${variant.id}`, price);
    return 'done';
  }

  async wait() {
    const { ledger } = this;
    const today = dayOf(ledger.now);
    const asItEnds = await this.cashbook(today);
    ledger.now += this.dice.pick([1, 1, 6, 12, 24, 48, 168]) * HOUR;
    setTime(ledger.now);
    if (dayOf(ledger.now) !== today) {
      this.pastDays.set(today, asItEnds);
      this.pastEntries = (await this.readBooks()).past;
    }
    await this.shop.sweep();
    for (const order of ledger.expired()) ledger.cancel(order, { at: order.deadline });
    return 'done';
  }

  /** A move can leave an order waiting past its deadline. */
  async expire() {
    const expired = this.ledger.expired();
    if (expired.length > 0) await this.shop.sweep();
    for (const order of expired) this.ledger.cancel(order);
  }

  async place() {
    const { dice, ledger } = this;
    const attached = dice.below(4) > 0;
    const phone = attached ? dice.pick(this.regulars) : newPhone();
    const chosen = new Set([dice.pick(ledger.variants), dice.pick(ledger.variants)]);
    const lines = [...chosen].map(({ id, priceCents }) => ({
      ...{ variantId: id, price: priceCents, qty: 1 + dice.below(3) },
      ...{ returned: 0, allowance: 0 },
    }));
    const place = dice.pick(ledger.places);
    const pickup = place.fulfilment === 'pickup';
    const most = Math.min(subtotal({ lines }) / 5, Math.max(ledger.balanceOf(phone), 0));
    const hundreds = Math.floor(most / 100);
    const points = attached
      ? 100 * dice.pick([0, 1, hundreds, hundreds, hundreds, hundreds + 1])
      : 0;
    const fee = pickup ? 0 : 1500;
    const allowed =
      lines.every(({ variantId, qty }) => qty <= ledger.stockOf(variantId)) &&
      (points === 0 || (points * 5 <= subtotal({ lines }) && points <= ledger.balanceOf(phone))) &&
      ledger.orders.filter((order) => order.phone === phone && UNPAID.includes(order.status))
        .length < 10;

    const method = dice.pick(METHODS);
    const checkout = {
      ...{ lines, contactName: 'زبون', contactPhone: phone, paymentMethod: method, ...place },
      pointsUsed: points,
      expectedTotalCents: Math.max(0, subtotal({ lines }) + fee - points),
    };
    const buyer = this.accounts.get(phone) ?? this.shop.anyone;
    const { status, body } = await buyer.call('POST', '/orders', checkout, withKey());
    expect(status).toBe(allowed ? 201 : 409);
    if (!allowed) return 'refused';
    const { id, accessToken: token } = body;
    ledger.add({ id, token, phone, attached, pickup, lines, points, fee, method, generation: 0 });
    return 'done';
  }

  chooseMove(name) {
    const { dice, ledger } = this;
    const moves = ledger.orders.slice(-25).flatMap((order) => {
      const move = MOVES[name](ledger, order, dice);
      return move ? [{ order, ...move }] : [];
    });
    // Mostly a move that can succeed, so that orders get far; the rest try the refusals.
    if (dice.below(8) === 0) return dice.pick(moves);
    const allowed = moves.filter((move) => move.allowed);
    const likely = allowed.filter((move) => move.likely);
    return dice.pick(likely.length > 0 && dice.below(3) > 0 ? likely : allowed);
  }

  async onOrder(name) {
    const { dice, ledger, shop } = this;
    const move = this.chooseMove(name);
    if (!move) return undefined;
    const { order } = move;
    const [path, body] = move.request;
    const account = order.attached ? this.accounts.get(order.phone) : shop.anyone;
    const buyer = order.token ? account.with({ 'x-order-token': order.token }) : account;
    const actor = move.byStaff || path.startsWith('/staff') ? shop.staff : buyer;
    const key = withKey();
    const send = () => actor.call('POST', path, body, key);
    const answer = await send();
    const story = `${name} ${JSON.stringify([body, answer.body.error, expectedOf(order, ledger.now)])}`;
    expect(answer.status, story).toBeOneOf(move.allowed ? [200] : [400, 403, 409, 429]);
    if (!move.allowed) return 'refused';
    move.apply(answer.body);
    this.compare(order, answer.body, story);
    ledger.touched.delete(order);
    if (dice.below(8) === 0) expect((await send()).body).toEqual(answer.body);
    return 'done';
  }

  compare(order, answer, story?) {
    learnIds(order, answer);
    expect(observedOf(answer), story).toEqual(expectedOf(order, this.ledger.now));
  }

  async checkOrders(orders) {
    for (const order of orders)
      this.compare(order, await this.shop.staff.get(`/orders/${order.id}`));
  }

  async cashbook(day) {
    const cashbook = await this.shop.staff.get(`/staff/cashbook?day=${day}`);
    const booked = (method, direction) =>
      this.ledger.cash.get(`${day} ${method} ${direction}`) ?? 0;
    expect(cashbook.totals).toMatchObject(
      METHODS.map((method) => ({
        method,
        inCents: booked(method, 'in'),
        outCents: booked(method, 'out'),
      })),
    );
    return cashbook;
  }

  async readBooks() {
    const { rows } = await this.shop.db.sql.execute(`select
      (select coalesce(json_agg(rule), '[]') from (${BREACHES_SQL}) as breaches) as breaches,
      (select json_object_agg(phone, points_balance) from users) as balances,
      (select json_object_agg(id, stock) from variants where sku in ('${SKUS.join("','")}')) as stock,
      (select json_object_agg(id, stock_missing) from variants where sku in ('${SKUS.join("','")}')) as missing,
      (select coalesce(sum(case when kind like 'payment%' then amount_cents else -amount_cents end), 0)::float
        from money_entries where method is not null) as till,
      (select md5(string_agg(entry::text, '' order by seq)) from money_entries as entry
        where at < '${dayOf(this.ledger.now)} 00:00+03') as past`);
    return rows[0];
  }

  async checkBooks() {
    const { ledger } = this;
    const stock = Object.fromEntries(ledger.variants.map(({ id }) => [id, ledger.stockOf(id)]));
    const phones = [...this.accounts.keys()];
    const onItsWay = (order) => total(refundsIn(order, 'claimed'), ({ cents }) => cents);
    expect(await this.readBooks()).toMatchObject({
      breaches: [],
      balances: Object.fromEntries(phones.map((phone) => [phone, ledger.balanceOf(phone)])),
      stock,
      missing: Object.fromEntries(
        ledger.variants.map(({ id }) => [id, stock[id] - ledger.spareOf(id)]),
      ),
      till: total(ledger.orders, (order) => held(order) + onItsWay(order)),
      past: this.pastEntries,
    });
    for (const id in stock) expect(this.shop.catalogue.summaryOf(id).stock).toBe(stock[id]);
  }
}
