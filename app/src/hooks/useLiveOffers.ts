import type { Offer } from '@showroom/domain/api/catalogue';
import { useServerTime } from './useServerTime';

/** The offers still running: each leaves as its time reaches zero, with or without a connection. */
export function useLiveOffers(offers: readonly Offer[]): Offer[] {
  const ends = offers.flatMap(({ endsAt }) => (endsAt ? [Date.parse(endsAt)] : []));
  const lastEnd = useServerTime((now) => Math.max(0, ...ends.filter((end) => end <= now)));
  return offers.filter(({ endsAt, saleEndsAt, compareAtCents }) => {
    // A newer price may have been written over the offer's own.
    const stillOffered = saleEndsAt === endsAt && !!compareAtCents;
    return stillOffered && (!endsAt || Date.parse(endsAt) > lastEnd);
  });
}
