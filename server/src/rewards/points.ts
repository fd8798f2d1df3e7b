import { BONUS_POINTS, purchasePoints, type PointsKind } from '@showroom/domain/points';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { nowDate } from '../clock';
import { only, type Sql } from '../database';
import { fingerprint } from '../secrets';
import { bonusClaims, pointsEntries } from './tables';

/** The one way a balance changes, so it is always the sum of its entries. */
export async function addPoints(
  tx: Sql,
  entry: { userId: string; delta: number; kind: PointsKind; refId?: string },
): Promise<void> {
  if (entry.delta === 0) return;
  await tx
    .update(users)
    .set({ pointsBalance: sql`${users.pointsBalance} + ${entry.delta}` })
    .where(eq(users.id, entry.userId));
  await tx.insert(pointsEntries).values({ ...entry, at: nowDate() });
}

/** Pays a bonus unless the phone that earned it has earned it before. */
export async function payBonusOnce(
  tx: Sql,
  kind: 'profile' | 'invite',
  earner: { id: string; phone: string | null },
  paidTo = earner.id,
): Promise<void> {
  if (!earner.phone) return;
  const claimed = await tx
    .insert(bonusClaims)
    .values({ claimHash: fingerprint(kind, earner.phone) })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) return;
  await addPoints(tx, { userId: paidTo, delta: BONUS_POINTS[kind], kind, refId: earner.id });
}

/** For the moment an order is both delivered and attached to an account, whichever came last. */
export async function rewardPurchase(
  tx: Sql,
  userId: string,
  order: { id: string; subtotalCents: number },
): Promise<void> {
  const delta = purchasePoints(order.subtotalCents);
  await addPoints(tx, { userId, delta, kind: 'purchase', refId: order.id });
  const buyer = only(await tx.select().from(users).where(eq(users.id, userId)));
  if (buyer.invitedBy) await payBonusOnce(tx, 'invite', buyer, buyer.invitedBy);
}
