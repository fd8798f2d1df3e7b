import { allowance, excess, goods, kept, openReturn, pointsOn, total, WEEK } from './ledger';
import { reason, someAccount, split } from './moves';

function closeReturn(ledger, order, status) {
  openReturn(order).status = status;
  ledger.move(order, 'delivered');
}

/** Takes a part out of its line, and says what leaves with it. */
function takeOut(order, part) {
  const { line, qty } = part;
  const share = Math.floor((line.allowance * qty) / kept(line));
  const pointsBefore = pointsOn(order);
  line.returned += qty;
  const points = pointsBefore - pointsOn(order);
  const allowance = Math.min(share, line.price * qty - points);
  line.allowance -= allowance;
  return { ...part, points, allowance, money: line.price * qty - points - allowance };
}

function moveSpareAllowance(order, exchanged) {
  const spare = Math.max(0, allowance(order) - (goods(order) - pointsOn(order) + order.feeKept));
  let moved = 0;
  for (const part of exchanged) {
    const cents = Math.min(spare - moved, part.money);
    Object.assign(part, { allowance: part.allowance + cents, money: part.money - cents });
    moved += cents;
  }
  if (moved === 0) return;
  const parts = split(
    moved,
    order.lines.map((line) => line.allowance),
  );
  order.lines.forEach((line, index) => (line.allowance -= parts[index]));
}

function placeExchange(ledger, first, exchanged, account) {
  const worth = total(exchanged, ({ money }) => money);
  const credit = Math.min(worth, excess(first));
  first.creditOut += credit;
  const { phone, attached, token, pickup, method, generation } = first;
  const order = ledger.add({
    ...{ phone, attached, token, pickup, method, first, account },
    ...{ fee: 0, worth, creditIn: credit, generation: generation + 1 },
    lines: exchanged.map(({ wanted, qty, allowance }) => ({
      ...{ variantId: wanted.id, price: wanted.price },
      ...{ qty, returned: 0, allowance },
    })),
    points: total(exchanged, ({ line, wanted, qty, points }) =>
      wanted.id === line.variantId
        ? points
        : Math.min(points, Math.floor((wanted.price * qty) / 5)),
    ),
  });
  ledger.settle(order);
  return order;
}

function receive(ledger, order, { restock, lines, refundDeliveryFee }) {
  const request = openReturn(order);
  const leaving = order.lines.flatMap((line) => {
    const parts = request.parts.filter((part) => part.line === line);
    const back = total(parts, ({ qty }) => qty);
    const forSale =
      lines.find(({ lineId }) => lineId === line.id)?.restockQty ?? (restock ? back : 0);
    if (forSale > 0) ledger.recount(line.variantId);
    ledger.supply(line.variantId, forSale - back);
    return parts.map((part) => takeOut(order, part));
  });
  const exchanged = leaving.filter(({ wanted }) => wanted);
  moveSpareAllowance(order, exchanged);
  if (refundDeliveryFee) order.feeKept = 0;
  request.status = 'received';
  ledger.move(order, goods(order) > 0 ? 'delivered' : 'returned');
  const to = request.refundTo ?? order.account;
  if (exchanged.length > 0) request.exchange = placeExchange(ledger, order, exchanged, to);
  ledger.settle(order, { to });
}

function askReturn(ledger, order, dice, byStaff) {
  const partOf = (index) => {
    const line = dice.pick(order.lines);
    const variant = dice.below(3) > 0 ? dice.pick(ledger.siblingsOf(line.variantId)) : undefined;
    const price = variant?.id === line.variantId ? line.price : variant?.priceCents;
    const wanted = variant && { id: variant.id, price };
    return { line, wanted, qty: 1 + dice.below(kept(line)), reason: `سبب ${index}` };
  };
  const everything = dice.below(6) === 0;
  const parts = everything
    ? order.lines.filter(kept).map((line) => ({ line, qty: kept(line) }))
    : Array.from({ length: 1 + dice.below(2) }, (_, index) => partOf(index));
  const lines = parts.map(({ line, qty, wanted, reason }) => ({
    lineId: line.id,
    qty,
    reason,
    exchangeFor: wanted?.id,
  }));
  const unitsOf = (matches) => total(parts.filter(matches), ({ qty }) => qty);
  const refundTo = dice.below(4) === 0 ? someAccount(dice) : undefined;
  return {
    allowed:
      order.status === 'delivered' &&
      (byStaff || (order.attached && ledger.now < order.deliveredAt + WEEK)) &&
      parts.every(({ line }) => unitsOf((part) => part.line === line) <= kept(line)) &&
      parts.every(
        ({ wanted }) =>
          !wanted || unitsOf((part) => part.wanted?.id === wanted.id) <= ledger.stockOf(wanted.id),
      ),
    byStaff,
    likely: order.generation > 0,
    request: [
      `/orders/${order.id}/return`,
      { ...reason, lines: everything ? undefined : lines, refundTo },
    ],
    apply() {
      order.returns.push({ status: 'requested', parts, refundTo });
      ledger.move(order, 'return_requested');
    },
  };
}

const onReturn = (verb, moveOn) => (ledger, order, dice) => {
  const request = order.returns.at(-1);
  if (!request) return undefined;
  const { body, ...move } = moveOn(ledger, order, request, dice);
  return { ...move, request: [`/staff/returns/${request.id}/${verb}`, body] };
};

export const RETURN_MOVES = {
  askReturn: (ledger, order, dice) => askReturn(ledger, order, dice, false),
  openReturnAsStaff: (ledger, order, dice) => askReturn(ledger, order, dice, true),

  withdrawReturn: (ledger, order) => ({
    allowed: order.attached && !!openReturn(order),
    request: [`/orders/${order.id}/return/withdraw`],
    apply: () => closeReturn(ledger, order, 'withdrawn'),
  }),

  approveReturn: onReturn('approve', (_ledger, _order, request) => ({
    allowed: request.status === 'requested',
    apply: () => (request.status = 'approved'),
  })),

  rejectReturn: onReturn('reject', (ledger, order) => ({
    allowed: !!openReturn(order),
    body: reason,
    apply: () => closeReturn(ledger, order, 'rejected'),
  })),

  receiveReturn: onReturn('receive', (ledger, order, request, dice) => {
    const { line, qty } = dice.pick(request.parts);
    const body = {
      restock: dice.below(3) > 0,
      refundDeliveryFee: dice.below(2) > 0,
      lines: dice.below(2) > 0 ? [{ lineId: line.id, restockQty: dice.below(qty + 1) }] : [],
    };
    return {
      allowed: request.status === 'approved',
      body,
      apply: () => receive(ledger, order, body),
    };
  }),
};
