/** One point is worth one cent, and points are spent in whole hundreds. */
export const POINTS_STEP = 100;

export const BONUS_POINTS = { review: 20, profile: 50, invite: 100 } as const;

export const POINTS_KINDS = [
  'purchase',
  'review',
  'profile',
  'invite',
  'redeem',
  'reversal',
] as const;

export type PointsKind = (typeof POINTS_KINDS)[number];

/** The largest whole hundred within the balance and a fifth of the subtotal. */
export function maxPoints(subtotalCents: number, balance: number): number {
  const allowed = Math.max(0, Math.min(Math.floor(subtotalCents / 5), balance));
  return allowed - (allowed % POINTS_STEP);
}

export function purchasePoints(valueCents: number): number {
  return Math.floor(valueCents / 100);
}
