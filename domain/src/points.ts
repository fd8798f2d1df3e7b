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

/** Points pay for at most a fifth of goods. */
export const pointsCap = (valueCents: number) => Math.floor(valueCents / 5);

/** The largest whole hundred within the balance and the cap. */
export function maxPoints(subtotalCents: number, balance: number): number {
  const allowed = Math.max(0, Math.min(pointsCap(subtotalCents), balance));
  return allowed - (allowed % POINTS_STEP);
}

export function purchasePoints(valueCents: number): number {
  return Math.floor(valueCents / 100);
}
