import type { Tracking } from '@showroom/domain/api/tracking';
import { SECOND } from '@showroom/domain/time';
import { useQuery } from '@tanstack/react-query';

import { api, everyOrderToken, failedWith } from './api';

const REFRESH_MS = 15 * SECOND;

export interface Tracked {
  order: Tracking;
  phone: string;
}

/** With this device's order tokens, so that the answer says whether it can open the order. */
export async function trackOrder(request: { number: string; phone: string }): Promise<Tracked> {
  const headers = everyOrderToken();
  const order = await api.post<Tracking>('/orders/track', request, { headers });
  return { order, phone: request.phone };
}

/** Keeps a found order fresh. Only a pair known to match is repeated: misses count to the lock. */
export function useStillTracked(found: Tracked) {
  const request = { number: found.order.number, phone: found.phone };
  return useQuery({
    queryKey: ['tracking', request],
    queryFn: () => trackOrder(request),
    initialData: found,
    staleTime: REFRESH_MS,
    refetchInterval: ({ state }) => !failedWith(state.error, 'not_found') && REFRESH_MS,
    gcTime: 0,
  });
}
