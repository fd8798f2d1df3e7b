import { expect } from 'vitest';
import { CANCELLABLE, paid, subtotal, total } from './ledger';
import { mayActAlone, reason } from './moves';

/** How lines are split or joined is the server's choice; what they hold at each price is not. */
function contentsOf(lines) {
  const contents = {};
  for (const { variantId, price, qty, allowance } of lines.filter((line) => line.qty > 0)) {
    const [units, allowed] = contents[`${variantId} at ${price}`] ?? [0, 0];
    contents[`${variantId} at ${price}`] = [units + qty, allowed + allowance];
  }
  return contents;
}

function change(ledger, order, dice, byStaff) {
  const line = dice.pick(order.lines);
  const other = dice.pick(
    ledger.siblingsOf(line.variantId).filter(({ id }) => id !== line.variantId),
  );
  const stays = dice.below(line.qty + 1);
  const swapped = dice.below(line.qty - stays + 1);
  const leaves = line.qty - stays;
  const short = ledger.spareOf(line.variantId) < 0;
  const restock = !byStaff || dice.below(4) > (short ? 2 : 0);
  const moves = leaves === 0 || dice.below(4) === 0;
  const pickup = moves ? !order.pickup : order.pickup;

  const lines = [
    ...order.lines.filter((each) => each !== line),
    {
      ...line,
      qty: stays,
      allowance: line.allowance - Math.floor((line.allowance * leaves) / line.qty),
    },
    { variantId: other.id, price: other.priceCents, qty: swapped, allowance: 0 },
  ];
  const goods = subtotal({ lines });
  const points =
    goods < subtotal(order) ? Math.min(order.points, Math.floor(goods / 500) * 100) : order.points;
  const fee = moves ? (pickup ? 0 : 1500) : order.fee;
  const body = {
    lines: [
      { lineId: line.id, qty: stays, restock },
      ...(swapped > 0 ? [{ lineId: line.id, qty: swapped, variantId: other.id, restock }] : []),
    ],
    ...(moves && ledger.places[Number(pickup)]),
    ...reason,
    expectedTotalCents: goods + fee - points + (dice.below(10) === 0 ? 1 : 0),
  };
  const open = byStaff
    ? [...CANCELLABLE, 'preparing', 'ready_for_pickup'].includes(order.status)
    : CANCELLABLE.includes(order.status) && mayActAlone(order, paid(order));
  return {
    allowed:
      open &&
      total(lines, ({ qty }) => qty) > 0 &&
      swapped <= ledger.stockOf(other.id) &&
      body.expectedTotalCents === goods + fee - points,
    byStaff,
    likely: short,
    request: [`/orders/${order.id}/change`, body],
    apply(answer) {
      if (!restock) ledger.writeOff(line.variantId, leaves);
      order.lines = answer.lines.map(({ variantId, unitPriceCents, qty, allowanceCents }) => ({
        ...{ variantId, price: unitPriceCents, qty },
        ...{ returned: 0, allowance: allowanceCents },
      }));
      expect(contentsOf(order.lines)).toEqual(contentsOf(lines));
      if (moves && order.status === 'ready_for_pickup') ledger.move(order, 'preparing');
      Object.assign(order, { points, pickup, fee, feeKept: fee });
      ledger.settle(order);
    },
  };
}

export const CHANGE_MOVES = {
  change: (ledger, order, dice) => change(ledger, order, dice, false),
  changeAsStaff: (ledger, order, dice) => change(ledger, order, dice, true),
};
