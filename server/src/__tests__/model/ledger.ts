// The shop's rules, written a second time on purpose: the server is checked against this.
// Stock and points are never moved here. They are counted afresh from the orders, so that a unit or
// a point which the server loses between linked orders shows at once.
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

export const total = (items, of) => items.reduce((sum, item) => sum + of(item), 0);
export const dayOf = (at) => new Date(at + 3 * HOUR).toISOString().slice(0, 10);

export const UNPAID = ['pending_payment', 'payment_review'];
export const CANCELLABLE = [...UNPAID, 'confirmed'];
export const UNDELIVERED = [...CANCELLABLE, 'preparing', 'out_for_delivery', 'ready_for_pickup'];

export const kept = (line) => line.qty - line.returned;
export const subtotal = (order) => total(order.lines, (line) => line.price * line.qty);
export const goods = (order) => total(order.lines, (line) => line.price * kept(line));
export const allowance = (order) => total(order.lines, (line) => line.allowance);
export const pendingProof = (order) => order.proofs.find(({ result }) => result === 'pending');
export const refundsIn = (order, ...states) =>
  order.refunds.filter(({ state }) => states.includes(state));
export const openReturn = (order) =>
  order.returns.find(({ status }) => ['requested', 'approved'].includes(status));

export function pointsOn(order) {
  const back = subtotal(order) - goods(order);
  return order.points - Math.floor((order.points * back) / subtotal(order));
}

export const paid = (order) => total(order.proofs, (proof) => proof.received ?? 0) + order.creditIn;

export const held = (order) =>
  paid(order) - order.creditOut - total(refundsIn(order, 'claimed', 'sent'), ({ cents }) => cents);

export const owed = (order) =>
  order.status === 'cancelled'
    ? 0
    : Math.max(0, goods(order) - pointsOn(order) + order.feeKept - allowance(order));

export const missing = (order) => Math.max(0, owed(order) - held(order));
export const excess = (order) => Math.max(0, held(order) - owed(order));
const ended = (order) => ['cancelled', 'returned'].includes(order.status);
export const due = (order) => (ended(order) ? 0 : missing(order));

/** The service that "the account that paid" is at. */
export const payerOf = (order) =>
  order.proofs.findLast(({ result }) => result === 'approved')?.method ??
  (order.first && payerOf(order.first));

export class Ledger {
  orders = [];
  variants = [];
  /** Where an order can go, as a request names it. */
  places = [];
  /** By variant: what the shop was given, less what it wrote off. */
  supplied = new Map();
  /** Who invited whom, by phone. */
  invitations = new Map();
  /** Points that no order earned, by phone. */
  gifts = new Map();
  /** By `day method direction`. */
  cash = new Map();
  /** The orders that the move being played has reached. */
  touched = new Set();

  constructor(public now) {}

  supply(variantId, units) {
    this.supplied.set(variantId, (this.supplied.get(variantId) ?? 0) + units);
  }

  /** The variants of the same product, this one among them. */
  siblingsOf(variantId) {
    const { productId } = this.variants.find(({ id }) => id === variantId);
    return this.variants.filter((variant) => variant.productId === productId);
  }

  /** Below 0, orders were promised units that a count did not find. */
  spareOf(variantId) {
    const takenBy = (order) =>
      total(order.lines, (line) => (line.variantId === variantId ? kept(line) : 0)) +
      total(openReturn(order)?.parts ?? [], ({ wanted, qty }) =>
        wanted?.id === variantId ? qty : 0,
      );
    const live = this.orders.filter(({ status }) => status !== 'cancelled');
    return this.supplied.get(variantId) - total(live, takenBy);
  }

  stockOf(variantId) {
    return Math.max(0, this.spareOf(variantId));
  }

  /** What open orders and exchanges wait for. */
  heldOf(variantId) {
    const waiting = this.orders.flatMap((order) => [
      ...(UNDELIVERED.includes(order.status) ? order.lines : []),
      ...(openReturn(order)?.parts ?? []).map(({ wanted, qty }) => ({
        variantId: wanted?.id,
        qty,
      })),
    ]);
    return total(waiting, (units) => (units.variantId === variantId ? units.qty : 0));
  }

  /** Says what is on the shelf. Missing units that were delivered all the same have been found. */
  recount(variantId) {
    const shelf = this.spareOf(variantId) + this.heldOf(variantId);
    this.supply(variantId, Math.max(0, -shelf));
    return Math.max(0, shelf);
  }

  writeOff(variantId, units) {
    this.supply(variantId, -units);
  }

  balanceOf(phone) {
    const ordersOf = (whose) =>
      this.orders.filter((order) => order.attached && order.phone === whose);
    const earned = (order) => (order.deliveredAt ? Math.floor(goods(order) / 100) : 0);
    const spent = (order) => (order.status === 'cancelled' ? 0 : pointsOn(order));
    const friends = [...this.invitations].filter(
      ([friend, inviter]) =>
        inviter === phone && ordersOf(friend).some(({ deliveredAt }) => deliveredAt),
    );
    return (
      total(ordersOf(phone), (order) => earned(order) - spent(order)) +
      100 * friends.length +
      (this.gifts.get(phone) ?? 0)
    );
  }

  book(direction, method, cents) {
    const key = `${dayOf(this.now)} ${method} ${direction}`;
    this.cash.set(key, (this.cash.get(key) ?? 0) + cents);
  }

  add(facts) {
    const order = {
      ...{ creditIn: 0, creditOut: 0, account: null, feeKept: facts.fee, ...facts },
      ...{ deadline: this.now + 48 * HOUR, history: [], proofs: [], refunds: [], returns: [] },
    };
    this.orders.push(order);
    this.move(order, 'pending_payment');
    return order;
  }

  move(order, status) {
    order.status = status;
    order.history.push(status);
    this.touched.add(order);
  }

  settle(order, { time = false, to = order.account } = {}) {
    this.touched.add(order);
    if (due(order) > 0 && (time || order.status === 'confirmed')) {
      order.deadline = Math.max(order.deadline, this.now + 12 * HOUR);
    }
    if (CANCELLABLE.includes(order.status)) {
      const waiting = pendingProof(order) ? 'payment_review' : 'pending_payment';
      const status = due(order) > 0 ? waiting : 'confirmed';
      if (status !== order.status) this.move(order, status);
    }
    let gap = excess(order) - total(refundsIn(order, 'due'), ({ cents }) => cents);
    if (gap > 0) order.refunds.push({ cents: gap, state: 'due', to });
    for (const refund of refundsIn(order, 'due').reverse()) {
      if (gap >= 0) break;
      const left = refund.cents + gap;
      gap = left;
      if (left > 0) refund.cents = left;
      else refund.state = 'gone';
    }
  }

  nameAccount(order, account) {
    order.account = account;
    for (const request of order.returns) request.refundTo = undefined;
    for (const refund of refundsIn(order, 'due')) refund.to = account;
    for (const refund of refundsIn(order, 'claimed', 'sent')) refund.renamed = true;
  }

  cancel(order, { restock = true, at = this.now } = {}) {
    for (const { id } of restock ? [] : this.variants) {
      this.writeOff(
        id,
        total(order.lines, (line) => (line.variantId === id ? line.qty : 0)),
      );
    }
    this.move(order, 'cancelled');
    order.cancelledAt = at;
    this.settle(order);
  }

  /** Those that cancel themselves now. */
  expired() {
    return this.orders.filter(
      (order) =>
        order.status === 'pending_payment' &&
        this.now >= order.deadline &&
        !(order.history.includes('confirmed') && held(order) > 0),
    );
  }
}

/** The same facts, from the ledger's order and from the server's. */
export const expectedOf = (order, now) => ({
  history: order.history,
  total: subtotal(order) + order.fee - order.points,
  points: order.points,
  paid: paid(order),
  due: due(order),
  shortfall: missing(order) - due(order),
  allowance: allowance(order),
  deadline: order.deadline,
  overdue: due(order) > 0 && !pendingProof(order) && now >= order.deadline,
  exchangeOf: order.first?.id ?? null,
  refunds: refundsIn(order, 'due', 'claimed', 'sent').map(({ cents, state, to, via }) => ({
    ...{ cents, state, to },
    via: state === 'sent' ? via : null,
  })),
  proofs: order.proofs.map(({ result, received = null, method }) => ({ result, received, method })),
  returns: order.returns.map(({ status, exchange }) => [status, exchange?.id ?? null]),
  lines: order.lines.map((line) => [
    line.variantId,
    line.price,
    line.qty,
    line.returned,
    line.allowance,
  ]),
});

export const observedOf = (answer) => ({
  history: answer.events.map(({ status }) => status),
  total: answer.totalCents,
  points: answer.pointsUsed,
  paid: answer.paidCents,
  due: answer.dueCents,
  shortfall: answer.shortfallCents,
  allowance: answer.allowanceCents,
  deadline: Date.parse(answer.paymentDeadline),
  overdue: answer.overdue,
  exchangeOf: answer.exchangeOfOrderId,
  refunds: answer.refunds.map(({ amountCents, status, claimedAt, refundTo, sentVia }) => ({
    cents: amountCents,
    state: status === 'due' && claimedAt ? 'claimed' : status,
    to: refundTo,
    via: sentVia,
  })),
  proofs: answer.proofs.map(({ result, receivedCents, account }) => ({
    result,
    received: receivedCents,
    method: account.method,
  })),
  returns: answer.returns.map(({ status, exchangeOrderId }) => [status, exchangeOrderId]),
  lines: answer.lines.map((line) => [
    ...[line.variantId, line.unitPriceCents, line.qty],
    ...[line.returnedQty, line.allowanceCents],
  ]),
});

/** The server chooses the ids. */
export function learnIds(order, answer) {
  const listed = { ...order, refunds: refundsIn(order, 'due', 'claimed', 'sent') };
  for (const kind of ['lines', 'proofs', 'refunds', 'returns']) {
    listed[kind].forEach((record, index) => (record.id = answer[kind][index]?.id));
  }
  order.returns.forEach(({ exchange }, index) => {
    if (exchange) exchange.id ??= answer.returns[index]?.exchangeOrderId;
  });
}
