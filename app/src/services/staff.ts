import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import type {
  QueueCounts,
  QueuedProof,
  QueuedRefund,
  QueuedReturn,
} from '@showroom/domain/api/staff';
import { SECOND } from '@showroom/domain/time';
import {
  type InfiniteData,
  useInfiniteQuery,
  useIsFetching,
  useQuery,
} from '@tanstack/react-query';

import { api } from './api';
import { allItems, byCursor } from './paging';
import { queryClient } from './queryClient';

const REFRESH_MS = 5 * SECOND;
const PAGE_SIZE = 20;

/** Staff are not notified of other people's orders, so the screen in front asks again and again. */
export const useRefreshInterval = () => useIsFocused() && REFRESH_MS;

export function useQueueCounts() {
  return useQuery({
    queryKey: ['staff', 'counts'],
    queryFn: ({ signal }) => api.get<QueueCounts>('/staff/counts', { signal }),
    refetchInterval: useRefreshInterval(),
  });
}

interface Lists {
  proofs: QueuedProof;
  returns: QueuedReturn;
  refunds: QueuedRefund;
  orders: Order;
}

export function useStaffList<Name extends keyof Lists>(
  name: Name,
  filter: { status?: string; q?: string } = {},
) {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: ['staff', name, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Lists[Name]>>(`/staff/${name}`, {
        params: { ...filter, cursor, limit: PAGE_SIZE },
        signal,
      }),
    select: allItems<Lists[Name]>,
    refetchInterval: useRefreshInterval(),
    // An old copy of a queue would offer work that has been done.
    gcTime: 0,
  });
}

export const useIsReloading = (name: keyof Lists) =>
  useIsFetching({ queryKey: ['staff', name] }) > 0;

/** Takes finished work off the screen without waiting for the next refresh. */
export function dropFromQueue(name: keyof QueueCounts, id: string): void {
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey: ['staff', name] },
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => item.id !== id),
        })),
      },
  );
}
