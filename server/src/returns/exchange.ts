import { randomUUID } from 'node:crypto';
import type { TransferAccount } from '@showroom/domain/api/payments';
import type { ReturnedLine } from '@showroom/domain/api/returns';
import { allowanceOn } from '@showroom/domain/books';
import { PAYMENT_WINDOW } from '@showroom/domain/orderActions';
import type { planReturn } from '@showroom/domain/returns';
import { sumQuantities, valueOfLines } from '@showroom/domain/totals';
import { nowDate } from '../clock';
import {
  addEntry,
  insertOrder,
  moveCredit,
  recordStep,
  settleOrder,
  untouchedOrder,
  type HeldOrder,
} from '../orders';

/** The units that a return keeps off sale while it is open, by variant. */
export function unitsHeldBy({ lines }: { lines: readonly ReturnedLine[] }): Map<string, number> {
  const wanted = lines.flatMap(({ exchange, qty }) => (exchange ? [{ ...exchange, qty }] : []));
  return sumQuantities(wanted, ({ variantId }) => variantId);
}

type Plan = ReturnType<
  typeof planReturn<HeldOrder['lines'][number], NonNullable<ReturnedLine['exchange']>>
>;

/** The buyer, the place and the ways to pay and be repaid are the first order's. */
function inheritedFrom(first: HeldOrder) {
  const { userId, placedAsGuest, accessTokenHash, contactName, contactPhone } = first;
  const { phoneCorrected, fulfilment, address, showroom, paymentMethod, account } = first;
  return {
    ...{ userId, placedAsGuest, accessTokenHash, contactName, contactPhone },
    ...{ phoneCorrected, fulfilment, address, showroom, paymentMethod, account },
    exchangeOfOrderId: first.id,
    exchangeOfOrderNumber: first.number,
  };
}

/**
 * Makes the order for a received return's exchanged units, and moves their money to it. Their stock
 * was taken at the request, and their points were spent on the first order.
 */
export async function placeExchange(
  first: HeldOrder,
  { exchanged, pointsMoved, quote: { creditCents } }: Plan,
  refundTo: TransferAccount | null,
): Promise<HeldOrder> {
  const { tx, staff } = first;
  const [id, at] = [randomUUID(), nowDate()];
  const lines = exchanged.map(({ line, exchange, qty, allowanceCents }, position) => ({
    ...line,
    ...exchange,
    ...{ id: randomUUID(), orderId: id, position, qty, returnedQty: 0, allowanceCents },
  }));
  const subtotalCents = valueOfLines(lines);
  const inserted = await insertOrder(tx, {
    ...untouchedOrder(),
    ...inheritedFrom(first),
    ...{ id, lines, refundTo, subtotalCents, deliveryFeeCents: 0, dueCents: 0 },
    pointsUsed: pointsMoved,
    totalCents: subtotalCents - pointsMoved,
    statusAt: at,
    createdAt: at,
    paymentDeadline: new Date(at.getTime() + PAYMENT_WINDOW),
  });
  const order = { ...inserted, tx, staff };
  recordStep(order, 'placed_for_exchange', { at });
  const allowanceCents = allowanceOn(order);
  if (allowanceCents > 0) {
    await addEntry(first, { kind: 'allowance', amountCents: -allowanceCents, otherOrderId: id });
    await addEntry(order, {
      kind: 'allowance',
      amountCents: allowanceCents,
      otherOrderId: first.id,
    });
  }
  if (creditCents > 0) await moveCredit(first, order, creditCents);
  await settleOrder(order, { cause: 'exchange' });
  return order;
}
