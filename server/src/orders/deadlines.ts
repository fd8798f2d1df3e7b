import { dueCentsOf, REMINDER_LEAD } from '@showroom/domain/orderActions';
import { and, asc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { type Database } from '../database';
import { notify } from '../notifications';
import type { Storage } from '../storage';
import { holdOrder } from './hold';
import { updateOrder, type HeldOrder } from './steps';
import { orders } from './tables';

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
    facts: { orderNumber: order.number, amountCents: dueCentsOf(order) },
    at: nowDate(),
  });
}

/** Holding an overdue order cancels it; one whose deadline is only near is reminded. */
export async function keepDeadlines({ db }: Storage, stop?: AbortSignal): Promise<void> {
  const dueWithin = (reminded: boolean, lead: number) =>
    and(eq(orders.reminded, reminded), lte(orders.paymentDeadline, new Date(now() + lead)));
  await visitWaiting(db, dueWithin(true, 0), remindOnce, stop);
  await visitWaiting(db, dueWithin(false, REMINDER_LEAD), remindOnce, stop);
}
