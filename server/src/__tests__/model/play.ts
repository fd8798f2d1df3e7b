import { HOUR } from '@showroom/domain/time';
import { expect } from 'vitest';
import { BREACHES_SQL } from '../books';
import { toHoms } from '../buying';
import { newPhone, withKey } from '../client';
import { setTime } from '../harness';
import { expectedOf, Ledger, observedOf, UNPAID } from './ledger';
import { ORDER_MOVES } from './orderMoves';

const SKUS = ['VAS-01-01', 'CHR-02-01', 'CUR-01-02', 'RUG-02-01'];

/** Plays one shop's buyers and staff against the real server and the ledger side by side. */
export class Play {
  ledger = new Ledger(Date.now());
  accounts = new Map();

  constructor(
    private shop,
    private dice,
    private tally,
  ) {}

  async start() {
    setTime(this.ledger.now);
    this.variants = await Promise.all(SKUS.map(this.shop.variant));
    for (const { id, stock } of this.variants) this.ledger.stock.set(id, stock);
    this.toHoms = await toHoms(this.shop);
    this.toShowroom = {
      fulfilment: 'pickup',
      showroomId: (await this.shop.anyone.get('/showrooms')).items[0].id,
    };
    this.regulars = [newPhone(), newPhone()];
    for (const phone of this.regulars) await this.signIn(phone);
  }

  /** Plays the move, or answers false if there is nothing to play it on. */
  async step(move) {
    const outcome = await (move in ORDER_MOVES ? this.onOrder(move) : this[move]());
    if (!outcome) return false;
    this.tally[`${move} ${outcome}`] = (this.tally[`${move} ${outcome}`] ?? 0) + 1;
    await this.checkBooks();
    return true;
  }

  async signIn(phone) {
    this.accounts.set(phone, await this.shop.signIn(phone));
    this.ledger.balances.set(phone, 0);
    for (const order of this.ledger.orders.filter((each) => each.phone === phone)) {
      order.attached = true;
      if (order.deliveredAt) this.ledger.addPoints(order, Math.floor(order.subtotal / 100));
    }
  }

  async attach() {
    const order = this.dice.pick(this.ledger.orders.filter(({ attached }) => !attached));
    if (order) await this.signIn(order.phone);
    return order && 'done';
  }

  async restock() {
    const { id } = this.dice.pick(this.variants);
    const delta = this.dice.below(24) - 5;
    const allowed = this.ledger.stock.get(id) + delta >= 0;
    expect(await this.shop.staff.refusal(`/staff/variants/${id}/stock`, { delta })).toBe(
      allowed ? undefined : 'quantity_unavailable',
    );
    if (allowed) this.ledger.addStock(id, delta);
    return allowed ? 'done' : 'refused';
  }

  async wait() {
    this.ledger.now += this.dice.pick([1, 1, 6, 12, 24, 48, 168]) * HOUR;
    setTime(this.ledger.now);
    await this.expire();
    return 'done';
  }

  async expire() {
    await this.shop.sweep();
    this.ledger.expire();
  }

  async place() {
    const { dice, ledger } = this;
    const attached = dice.below(3) > 0;
    const phone = attached ? dice.pick(this.regulars) : newPhone();
    const chosen = new Set([dice.pick(this.variants), dice.pick(this.variants)]);
    const lines = [...chosen].map(({ id, priceCents }) => ({
      variantId: id,
      price: priceCents,
      qty: 1 + dice.below(3),
      returned: 0,
    }));
    const pickup = dice.below(2) === 0;
    const subtotal = lines.reduce((sum, line) => sum + line.price * line.qty, 0);
    const points = attached ? dice.pick([0, 0, 100, 300, 1000]) : 0;
    const fee = pickup ? 0 : 1500;
    const total = subtotal + fee - points;
    const allowed =
      lines.every(({ variantId, qty }) => qty <= ledger.stock.get(variantId)) &&
      (points === 0 || (points * 5 <= subtotal && points <= ledger.balances.get(phone))) &&
      ledger.orders.filter((order) => order.phone === phone && UNPAID.includes(order.status))
        .length < 10;

    const checkout = {
      lines,
      contactName: 'زبون',
      contactPhone: phone,
      paymentMethod: 'sham_cash',
      pointsUsed: points,
      expectedTotalCents: total,
    };
    const buyer = this.accounts.get(phone) ?? this.shop.anyone;
    const { status, body } = await buyer.call(
      'POST',
      '/orders',
      { ...checkout, ...(pickup ? this.toShowroom : this.toHoms) },
      withKey(),
    );
    expect(status).toBe(allowed ? 201 : 409);
    if (!allowed) return 'refused';

    const order = {
      ...{
        phone,
        attached,
        pickup,
        lines,
        subtotal,
        points,
        total,
        feeLeft: fee,
        token: body.accessToken,
      },
      ...{
        path: `/orders/${body.id}`,
        deadline: ledger.now + 48 * HOUR,
        paid: 0,
        history: [],
        proofs: [],
        refunds: [],
        returns: [],
      },
    };
    lines.forEach((line, index) => (line.id = body.lines[index].id));
    for (const { variantId, qty } of lines) ledger.addStock(variantId, -qty);
    ledger.addPoints(order, -points);
    ledger.awaitMoney(order);
    ledger.orders.push(order);
    expect(observedOf(body)).toEqual(expectedOf(order));
    return 'done';
  }

  async onOrder(name) {
    const { dice, ledger, shop } = this;
    const moves = ledger.orders
      .slice(-25)
      .map((order) => ({ order, ...ORDER_MOVES[name](ledger, order, dice) }));
    // Mostly a move that can succeed, so that orders get far; the rest try the refusals.
    const move = dice.pick(dice.below(8) > 0 ? moves.filter(({ allowed }) => allowed) : moves);
    if (!move) return undefined;
    const { order } = move;
    const seen = await shop.staff.get(order.path);
    expect(observedOf(seen)).toEqual(expectedOf(order));
    const [pathOf, body] = move.request;
    const path = typeof pathOf === 'function' ? pathOf(seen) : pathOf;
    if (!path) return undefined;

    const buyer = order.attached
      ? this.accounts.get(order.phone)
      : shop.anyone.with({ 'x-order-token': order.token });
    const key = withKey();
    const send = () =>
      (path.startsWith('/staff') ? shop.staff : buyer).call('POST', path, body, key);
    const answer = await send();
    expect(answer.status, `${name} on ${order.status}`).toBeOneOf(
      move.allowed ? [200] : [400, 403, 409],
    );
    if (!move.allowed) return 'refused';
    move.apply();
    expect(observedOf(answer.body)).toEqual(expectedOf(order));
    if (dice.below(8) === 0) expect((await send()).body).toEqual(answer.body);
    if (order.status === 'pending_payment' && ledger.now >= order.deadline) await this.expire();
    return 'done';
  }

  async checkBooks() {
    const { rows } = await this.shop.db.sql.execute(`select
      (select count(*)::int from (${BREACHES_SQL}) as breaches) as breaches,
      (select json_object_agg(phone, points_balance) from users) as balances,
      (select json_object_agg(id, stock) from variants where sku in ('${SKUS.join("','")}')) as stock`);
    const stock = Object.fromEntries(this.ledger.stock);
    expect(rows[0]).toMatchObject({
      breaches: 0,
      balances: Object.fromEntries(this.ledger.balances),
      stock,
    });
    for (const id in stock) expect(this.shop.catalogue.summaryOf(id).stock).toBe(stock[id]);
  }
}
