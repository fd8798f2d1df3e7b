import type { Tracking } from '@showroom/domain/api/tracking';
import { actionsAt } from '@showroom/domain/orderActions';
import { MINUTE } from '@showroom/domain/time';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { users } from '../accounts/tables';
import { now } from '../clock';
import type { Database } from '../database';
import { addressLimitOf, holdWithin, limitOf, recordFailure } from '../limits';
import { found, Refusal } from '../refusal';
import { isBuyerOf, viewerOf, type Viewer } from '../viewer';
import { collectGuestOrders } from './attach';
import { upToDate } from './hold';
import { readOrder } from './read';
import { orders } from './tables';
import { trackedView } from './view';

const missesOfNumber = limitOf('tracking number', 5, 10 * MINUTE);
const missesOfPhone = limitOf('tracking phone', 5, 10 * MINUTE);
// Wide, because many Syrian phones share one network address.
const missesFrom = addressLimitOf('tracking address', 50, 10 * MINUTE);

/** Tracking needs no credentials, so those that are refused do not stop it. */
function asNobody(error: unknown): Viewer {
  if (!(error instanceof Refusal)) throw error;
  return { user: null, tokenOrderIds: [] };
}

export async function trackOrder(
  db: Database,
  { ip, headers }: FastifyRequest,
  { number, phone }: { number: string; phone: string },
): Promise<Tracking> {
  const viewer = await viewerOf(db.sql, headers).catch(asNobody);
  await collectGuestOrders(db, viewer);
  const limits = [missesOfNumber(number), missesOfPhone(phone), missesFrom(ip)];
  const match = await db.transaction(async (tx) => {
    await holdWithin(tx, ...limits);
    const [order] = await tx
      .select({ id: orders.id, ownerPhone: users.phone })
      .from(orders)
      .leftJoin(users, eq(users.id, orders.userId))
      .where(and(eq(orders.number, number), eq(orders.contactPhone, phone)));
    if (!order) await recordFailure(tx, ...limits);
    return order;
  });
  const { id, ownerPhone } = found(match, 'Order');
  const order = await upToDate(db, await readOrder(db.sql, id));
  const opensBySignIn = order.userId === null || ownerPhone === phone;
  const actions = actionsAt(order, now()).filter(
    (action) => !order.placedAsGuest || action !== 'change',
  );
  return {
    ...trackedView(order),
    afterSignIn: opensBySignIn ? actions : null,
    ownOrderId: isBuyerOf(viewer, order) ? id : undefined,
  };
}
