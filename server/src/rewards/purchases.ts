import { purchasePoints } from '@showroom/domain/points';
import { and, eq, isNotNull, sql, sum } from 'drizzle-orm';
import { only, type Sql } from '../database';
import { orderLines, orders } from '../orders/tables';
import { addPoints, claimHashOf, lockPointsOf, payBonusOnce } from './points';
import { bonusClaims, pointsEntries } from './tables';

/** What an account has from a guest's order. Those are placed with no points, so all was earned. */
async function pointsFrom(tx: Sql, userId: string, orderId: string): Promise<number> {
  const { points } = only(
    await tx
      .select({ points: sum(pointsEntries.delta).mapWith(Number) })
      .from(pointsEntries)
      .where(and(eq(pointsEntries.userId, userId), eq(pointsEntries.refId, orderId))),
  );
  return points ?? 0;
}

/** Brings an order's purchase points to what its delivered and kept goods earn. It must be locked. */
export async function syncPurchasePoints(tx: Sql, orderId: string): Promise<void> {
  const { unitPriceCents, qty, returnedQty } = orderLines;
  const { userId, placedAsGuest, deliveredAt, pointsEarned, keptCents } = only(
    await tx
      .select({
        userId: orders.userId,
        placedAsGuest: orders.placedAsGuest,
        deliveredAt: orders.deliveredAt,
        pointsEarned: orders.pointsEarned,
        keptCents: sum(sql`${unitPriceCents}::bigint * (${qty} - ${returnedQty})`).mapWith(Number),
      })
      .from(orders)
      .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
      .where(eq(orders.id, orderId))
      .groupBy(orders.id),
  );
  const earned = deliveredAt ? purchasePoints(keptCents) : 0;
  if (!userId || earned === pointsEarned) return;
  // What the holder of a mistyped phone spent is never taken from the true buyer.
  const least = placedAsGuest ? -(await pointsFrom(tx, userId, orderId)) : -Infinity;
  const delta = Math.max(earned - pointsEarned, least);
  await addPoints(tx, { userId, delta, kind: delta > 0 ? 'purchase' : 'reversal', refId: orderId });
  await tx
    .update(orders)
    .set({ pointsEarned: pointsEarned + delta })
    .where(eq(orders.id, orderId));
}

/** For the moment an order is both delivered and attached to an account, whichever came last. */
export async function rewardPurchase(tx: Sql, userId: string, order: { id: string }) {
  await syncPurchasePoints(tx, order.id);
  const buyer = await lockPointsOf(tx, userId);
  if (buyer.invitedBy) await payBonusOnce(tx, 'invite', buyer, buyer.invitedBy);
}

/** For a guest's order that leaves the account. Resolves to its points that were still unspent. */
export async function releasePurchasePoints(tx: Sql, userId: string, orderId: string) {
  const { pointsBalance } = await lockPointsOf(tx, userId);
  const unspent = Math.max(0, Math.min(pointsBalance, await pointsFrom(tx, userId, orderId)));
  await addPoints(tx, { userId, delta: -unspent, kind: 'reversal', refId: orderId });
  return unspent;
}

/** For a delivery that was undone. The invite bonus stays if another delivery has earned it. */
export async function takeBackPurchase(tx: Sql, userId: string, order: { id: string }) {
  await syncPurchasePoints(tx, order.id);
  const { invitedBy, phone } = await lockPointsOf(tx, userId);
  if (!invitedBy || !phone) return;
  const delivered = and(eq(orders.userId, userId), isNotNull(orders.deliveredAt));
  if ((await tx.$count(orders, delivered)) > 0) return;
  const { bonus } = only(
    await tx
      .select({ bonus: sum(pointsEntries.delta).mapWith(Number) })
      .from(pointsEntries)
      .where(and(eq(pointsEntries.userId, invitedBy), eq(pointsEntries.refId, userId))),
  );
  if (!bonus) return;
  await addPoints(tx, { userId: invitedBy, delta: -bonus, kind: 'reversal', refId: userId });
  await tx.delete(bonusClaims).where(eq(bonusClaims.claimHash, claimHashOf('invite', phone)));
}
