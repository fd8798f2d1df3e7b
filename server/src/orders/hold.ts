import { hasExpired } from '@showroom/domain/orderActions';
import { eq, sql } from 'drizzle-orm';
import { now } from '../clock';
import { prepared, type Database, type Sql } from '../database';
import { cancelOrder } from './cancel';
import { readOrder, type WholeOrder } from './read';
import type { HeldOrder, Staff } from './steps';
import { orders } from './tables';

const lockOrder = prepared('lock_order', (db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id')))
    .for('no key update'),
);

/** Locks an order. One that has expired is cancelled first, so the deadline is exact. */
export async function holdOrder(
  tx: Sql,
  id: string,
  staff: Staff | null = null,
): Promise<HeldOrder> {
  await lockOrder(tx).execute({ id });
  const order = { tx, staff: null, ...(await readOrder(tx, id)) };
  if (hasExpired(order, now())) {
    // A late rejection can put an order back to waiting after its deadline.
    const lastStepAt = order.events.at(-1)?.at ?? order.statusAt;
    const at = new Date(Math.max(order.paymentDeadline.getTime(), lastStepAt.getTime()));
    await cancelOrder(order, 'expired', { at });
  }
  return { ...order, staff };
}

/** For reads: the order as it stands now, even if the timed sweep has not reached it yet. */
export async function upToDate<Read extends WholeOrder>(db: Database, order: Read): Promise<Read> {
  if (!hasExpired(order, now())) return order;
  const { tx, staff, ...expired } = await db.transaction((tx) => holdOrder(tx, order.id));
  return { ...order, ...expired };
}
