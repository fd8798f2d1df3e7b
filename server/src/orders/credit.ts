/** The money of exchanged goods, which moves between an order and its exchange orders. */
import { creditFollowing } from '@showroom/domain/credit';
import { addEntry } from './entries';
import { holdOrder } from './hold';
import { settleOrder } from './settle';
import { takeStep, type HeldOrder } from './steps';
import { creditAwaitedFrom } from './view';

/** A negative amount comes back. Settle both orders afterwards. */
export async function moveCredit(
  first: HeldOrder,
  exchange: HeldOrder,
  amountCents: number,
  reason?: string,
): Promise<void> {
  await addEntry(first, { kind: 'credit_out', amountCents, reason, otherOrderId: exchange.id });
  await addEntry(exchange, { kind: 'credit_in', amountCents, reason, otherOrderId: first.id });
  const facts = { amountCents: Math.abs(amountCents), note: reason };
  takeStep(first, amountCents > 0 ? 'credit_moved' : 'credit_returned', facts);
  takeStep(exchange, amountCents > 0 ? 'credit_received' : 'credit_returned', facts);
}

/**
 * Passes an order's gain or loss on to its exchange orders, and to theirs in turn: the oldest gains
 * first, and the newest loses first. They are always locked after it.
 */
export async function passOnCredit(order: HeldOrder, gainedCents: number, reason?: string) {
  const creditAwaitedCents = creditAwaitedFrom(order);
  let left = creditFollowing({ ...order, creditAwaitedCents }, gainedCents);
  for (const request of left > 0 ? order.returns : order.returns.toReversed()) {
    if (left === 0 || !request.exchangeOrderId) continue;
    const exchange = await holdOrder(order.tx, request.exchangeOrderId, order.staff);
    const { creditInCents } = exchange;
    const amountCents =
      left > 0
        ? Math.min(left, request.exchangedCents - creditInCents)
        : Math.max(left, -creditInCents);
    if (amountCents === 0) continue;
    left -= amountCents;
    await moveCredit(order, exchange, amountCents, reason);
    await passOnCredit(exchange, amountCents, reason);
    await settleOrder(exchange, { cause: 'exchange', note: reason, leavesTime: true });
  }
}
