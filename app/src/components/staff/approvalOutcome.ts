import type { QueuedProof } from '@showroom/domain/api/staff';

/** What approving an amount would do, and the sum that matters in that case. */
export function approvalOutcome(
  { orderStatus, dueCents }: Pick<QueuedProof, 'orderStatus' | 'dueCents'>,
  receivedCents: number,
) {
  if (orderStatus === 'cancelled') return { kind: 'late', cents: receivedCents } as const;
  if (receivedCents < dueCents) return { kind: 'short', cents: dueCents - receivedCents } as const;
  if (receivedCents > dueCents) return { kind: 'over', cents: receivedCents - dueCents } as const;
  return { kind: 'exact', cents: receivedCents } as const;
}
