import type { TrackedOrder } from '@showroom/domain/api/orders';
import { MINUTE } from '@showroom/domain/time';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { addressLimitOf, holdWithin, limitOf, recordFailure } from '../limits';
import { found } from '../refusal';
import { upToDate } from './hold';
import { readOrder } from './read';
import { orders } from './tables';
import { trackedView } from './view';

const missesOfNumber = limitOf('tracking number', 5, 10 * MINUTE);
const missesOfPhone = limitOf('tracking phone', 5, 10 * MINUTE);
// Wide, because many Syrian phones share one network address.
const missesFrom = addressLimitOf('tracking address', 50, 10 * MINUTE);

export async function trackOrder(
  db: Database,
  networkAddress: string,
  { number, phone }: { number: string; phone: string },
): Promise<TrackedOrder> {
  const limits = [missesOfNumber(number), missesOfPhone(phone), missesFrom(networkAddress)];
  const match = await db.transaction(async (tx) => {
    await holdWithin(tx, ...limits);
    const [order] = await tx
      .select({ id: orders.id })
      .from(orders)
      .where(and(eq(orders.number, number), eq(orders.contactPhone, phone)));
    if (!order) await recordFailure(tx, ...limits);
    return order;
  });
  return trackedView(await upToDate(db, await readOrder(db.sql, found(match, 'Order').id)));
}
