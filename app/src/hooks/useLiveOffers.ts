import type { Offer } from '@showroom/domain/api/catalogue';
import { useRepriceAt } from './useRepriceAt';
import { useServerTime } from './useServerTime';

/** The offers still running: each leaves as its time reaches zero, with or without a connection. */
export function useLiveOffers(offers: readonly Offer[]): Offer[] {
  const ends = offers.flatMap(({ endsAt }) => (endsAt ? [Date.parse(endsAt)] : []));
  const lastEnd = useServerTime((now) => Math.max(0, ...ends.filter((end) => end <= now)));
  useRepriceAt(lastEnd ? new Date(lastEnd).toISOString() : null);
  return offers.filter(({ endsAt }) => !endsAt || Date.parse(endsAt) > lastEnd);
}
