import { BONUS_POINTS, type PointsKind } from '@showroom/domain/points';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { nowDate } from '../clock';
import { only, type Sql } from '../database';
import { Refusal } from '../refusal';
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

/** Makes changes to an account's points take turns. It may be a deleted one: its orders stay. */
export const lockPointsOf = async (tx: Sql, userId: string) =>
  only(await tx.select().from(users).where(eq(users.id, userId)).for('no key update'));

export const claimHashOf = (kind: 'profile' | 'invite', phone: string) => fingerprint(kind, phone);

export async function hasEarned(db: Sql, kind: 'profile' | 'invite', phone: string) {
  return (await db.$count(bonusClaims, eq(bonusClaims.claimHash, claimHashOf(kind, phone)))) > 0;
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
    .values({ claimHash: claimHashOf(kind, earner.phone) })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) return;
  await addPoints(tx, { userId: paidTo, delta: BONUS_POINTS[kind], kind, refId: earner.id });
}

/** Gives an order's account back points that it paid with. */
export async function restorePoints(
  tx: Sql,
  { id, userId }: { id: string; userId: string | null },
  points: number,
): Promise<void> {
  if (userId) await addPoints(tx, { userId, delta: points, kind: 'reversal', refId: id });
}

/** Takes an order's points from an account again, if it still has them. */
export async function spendPoints(
  tx: Sql,
  userId: string,
  { id, pointsUsed }: { id: string; pointsUsed: number },
): Promise<void> {
  if (pointsUsed === 0) return;
  const { pointsBalance: balance } = await lockPointsOf(tx, userId);
  if (balance < pointsUsed) {
    const maxPoints = Math.max(balance, 0);
    throw new Refusal('points_unavailable', `The account has ${maxPoints} points`, { maxPoints });
  }
  await addPoints(tx, { userId, delta: -pointsUsed, kind: 'redeem', refId: id });
}
