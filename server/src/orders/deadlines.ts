import type { DeadlineExtension } from '@showroom/domain/api/books';
import { extensionRange, mayExtendDeadline, REMINDER_LEAD } from '@showroom/domain/orderActions';
import { and, asc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { type Database } from '../database';
import { notify } from '../notifications';
import { proofs } from '../payments/tables';
import { invalid } from '../refusal';
import type { Storage } from '../storage';
import { holdOrder } from './hold';
import { takeStep, updateOrder, wrongStatus, type HeldOrder } from './steps';
import { expirable, orders } from './tables';

const BATCH = 200;
const WORKERS = 4;

async function visitWaiting(
  db: Database,
  due: SQL | undefined,
  visit: (order: HeldOrder) => Promise<void>,
  stop?: AbortSignal,
): Promise<void> {
  while (!stop?.aborted) {
    const batch = await db.sql
      .select({ id: orders.id })
      .from(orders)
      .where(and(sql`${orders.status} = 'pending_payment'`, due))
      .orderBy(asc(orders.paymentDeadline))
      .limit(BATCH);
    const queue = batch.values();
    const work = async () => {
      for (const { id } of queue)
        await db.transaction(async (tx) => visit(await holdOrder(tx, id)));
    };
    await Promise.all(Array.from({ length: WORKERS }, work));
    if (batch.length < BATCH) return;
  }
}

async function remindOnce(order: HeldOrder): Promise<void> {
  if (order.reminded || order.status !== 'pending_payment') return;
  if (now() < order.paymentDeadline.getTime() - REMINDER_LEAD) return;
  await updateOrder(order, { reminded: true });
  notify(order.tx, {
    kind: 'payment_reminder',
    userId: order.userId,
    orderId: order.id,
    facts: { orderNumber: order.number, amountCents: order.dueCents },
    at: nowDate(),
  });
}

/** Holding an expired order cancels it; one whose deadline is only near is reminded. */
export async function keepDeadlines({ db }: Storage, stop?: AbortSignal): Promise<void> {
  const dueWithin = (reminded: boolean, lead: number) =>
    and(eq(orders.reminded, reminded), lte(orders.paymentDeadline, new Date(now() + lead)));
  await visitWaiting(db, and(dueWithin(true, 0), expirable), remindOnce, stop);
  await visitWaiting(db, dueWithin(false, REMINDER_LEAD), remindOnce, stop);
}

/** Money is due, and no proof of it waits. */
export const UNPROVED = sql`${orders.dueCents} > 0
  and ${orders.id} not in (select order_id from ${proofs} where result = 'pending')`;

/** `isOverdue` as a condition, leaving out the orders that are about to cancel themselves. */
export function overdueAt(at: Date): SQL {
  return sql`${UNPROVED} and ${lte(orders.paymentDeadline, at)}
    and not (${orders.status} = 'pending_payment' and ${expirable})`;
}

export async function extendDeadline(order: HeldOrder, extension: DeadlineExtension) {
  if (!mayExtendDeadline(order)) throw wrongStatus(order, 'Nothing is due on this order');
  const { earliest, latest } = extensionRange(order, now());
  const deadline = Date.parse(extension.paymentDeadline);
  if (deadline <= earliest || deadline > latest) {
    throw invalid('paymentDeadline', 'outOfRange', 'A deadline moves on by up to 14 days');
  }
  await updateOrder(order, { paymentDeadline: new Date(deadline), reminded: false });
  takeStep(order, 'deadline_extended', { note: extension.reason, amountCents: order.dueCents });
}
