import type { Page } from '@showroom/domain/api/fields';
import type { Order, TrackedOrder } from '@showroom/domain/api/orders';
import { LIMITS } from '@showroom/domain/limits';
import { SECOND } from '@showroom/domain/time';
import { useQuery } from '@tanstack/react-query';

import { api } from './api';

const REFRESH_MS = 15 * SECOND;

export interface Tracked {
  order: TrackedOrder;
  phone: string;
}

export async function trackOrder(request: { number: string; phone: string }): Promise<Tracked> {
  return { order: await api.post<TrackedOrder>('/orders/track', request), phone: request.phone };
}

/** Keeps a found order fresh. Only a pair known to match is repeated: misses count to the lock. */
export function useStillTracked(found: Tracked) {
  const request = { number: found.order.number, phone: found.phone };
  return useQuery({
    queryKey: ['tracking', request],
    queryFn: () => trackOrder(request),
    initialData: found,
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}

/** The signed-in account's order with this number, or null. Tracking itself reveals no id. */
export async function findOwnOrder(number: string, cursor?: string): Promise<Order | null> {
  const params = { cursor, limit: LIMITS.pageSize };
  const { items, nextCursor } = await api.get<Page<Order>>('/orders', { params });
  const order = items.find((own) => own.number === number);
  return order ?? (nextCursor ? findOwnOrder(number, nextCursor) : null);
}
