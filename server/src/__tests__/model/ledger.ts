// The shop's rules, written a second time on purpose: the server is checked against this.
const HOUR = 3_600_000;
export const WEEK = 168 * HOUR;

const total = (items, of) => items.reduce((sum, item) => sum + of(item), 0);

export const UNPAID = ['pending_payment', 'payment_review'];
export const CANCELLABLE = [...UNPAID, 'confirmed'];
export const UNDELIVERED = [...CANCELLABLE, 'preparing', 'out_for_delivery', 'ready_for_pickup'];

export class Ledger {
  orders = [];
  stock = new Map();
  balances = new Map();

  constructor(public now) {}

  addStock(variantId, units) {
    this.stock.set(variantId, this.stock.get(variantId) + units);
  }

  addPoints(order, points) {
    if (order.attached) this.balances.set(order.phone, this.balances.get(order.phone) + points);
  }

  move(order, status) {
    order.status = status;
    order.history.push(status);
  }

  owe(order, cents) {
    if (cents > 0) order.refunds.push({ cents, sent: false });
  }

  grace(order) {
    order.deadline = Math.max(order.deadline, this.now + 12 * HOUR);
  }

  cancel(order, { restock = true, at = this.now } = {}) {
    this.move(order, 'cancelled');
    order.cancelledAt = at;
    this.addPoints(order, order.points);
    if (restock) for (const line of order.lines) this.addStock(line.variantId, line.qty);
    this.owe(order, order.paid - total(order.refunds, ({ cents }) => cents));
  }

  expire() {
    for (const order of this.orders) {
      if (order.status !== 'pending_payment' || this.now < order.deadline) continue;
      this.cancel(order, { at: Math.max(order.deadline, order.waitingSince) });
    }
  }

  awaitMoney(order) {
    this.move(order, 'pending_payment');
    order.waitingSince = this.now;
  }

  reject(order, proof, backToWaiting) {
    const first = order.proofs.every(({ result }) => result !== 'rejected');
    proof.result = 'rejected';
    if (!backToWaiting) return;
    this.awaitMoney(order);
    if (first) this.grace(order);
  }

  receive(order, { restock, refundDeliveryFee }) {
    const value = () => total(order.lines, (line) => line.returned * line.price);
    const restored = () => Math.floor((order.points * value()) / order.subtotal);
    const refunded = () => value() - restored();
    const kept = () => Math.floor((order.subtotal - value()) / 100);
    const before = { points: restored() + kept(), money: refunded() };
    for (const { line, qty } of order.returns.at(-1).parts) {
      line.returned += qty;
      if (restock) this.addStock(line.variantId, qty);
    }
    const fee = refundDeliveryFee ? order.feeLeft : 0;
    order.feeLeft -= fee;
    order.returns.at(-1).status = 'received';
    this.addPoints(order, restored() + kept() - before.points);
    this.owe(order, refunded() - before.money + fee);
    this.move(order, value() === order.subtotal ? 'returned' : 'delivered');
  }
}

/** The same facts, from the ledger's order and from the server's. */
export const expectedOf = (order) => ({
  history: order.history,
  paid: order.paid,
  due: UNPAID.includes(order.status) ? order.total - order.paid : 0,
  deadline: order.deadline,
  refunds: order.refunds,
  proofs: order.proofs.map(({ result }) => result),
  returns: order.returns.map(({ status }) => status),
  returned: order.lines.map(({ returned }) => returned),
});

export const observedOf = (answer) => ({
  history: answer.events.map(({ status }) => status),
  paid: answer.paidCents,
  due: answer.dueCents,
  deadline: Date.parse(answer.paymentDeadline),
  refunds: answer.refunds.map(({ amountCents, status }) => ({
    cents: amountCents,
    sent: status === 'sent',
  })),
  proofs: answer.proofs.map(({ result }) => result),
  returns: answer.returns.map(({ status }) => status),
  returned: answer.lines.map(({ returnedQty }) => returnedQty),
});
