import { useIsFocused } from '@react-navigation/native';
import type { ReferenceUse, StaffLogEntry } from '@showroom/domain/api/books';
import type { OrderFilter, ProofFilter } from '@showroom/domain/api/desk';
import type { Page } from '@showroom/domain/api/fields';
import type { Order } from '@showroom/domain/api/orders';
import type {
  Cashbook,
  QueueCounts,
  QueuedProof,
  QueuedRefund,
  QueuedReturn,
} from '@showroom/domain/api/staff';
import { cashbookFileName } from '@showroom/domain/desk';
import { SECOND } from '@showroom/domain/time';
import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useIsFetching,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { api } from './api';
import { allItems, fetchAll, pagesAt } from './paging';
import { queryClient, refreshQueries } from './queryClient';
import { saveFile } from './saveFile';

const REFRESH_MS = 5 * SECOND;
const PAGE_SIZE = 25;

/** Staff are not notified of other people's orders, so the screen in front asks again and again. */
export const useRefreshInterval = () => useIsFocused() && REFRESH_MS;

/** The queues' counts, and what the shop still has to set up. */
export const refreshStaffHome = () => refreshQueries('staff', 'shop');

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
  filter: OrderFilter | ProofFilter = {},
  { enabled = true } = {},
) {
  return useInfiniteQuery({
    ...pagesAt<Page<Lists[Name]>>(`/staff/${name}`, { ...filter, limit: PAGE_SIZE }),
    queryKey: ['staff', name, filter],
    select: allItems<Lists[Name]>,
    enabled,
    // The rows stay in place while a search is typed.
    placeholderData: keepPreviousData,
    refetchInterval: useRefreshInterval(),
    // An old copy of a queue would offer work that has been done.
    gcTime: 0,
  });
}

export const useIsReloading = (name: keyof Lists) =>
  useIsFetching({ queryKey: ['staff', name] }) > 0;

/** Takes finished work off the screen without waiting for the next refresh. */
export function dropFromQueue(name: keyof Lists, id: string): void {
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

const usesOf = (reference: string | null) =>
  queryOptions({
    queryKey: ['staff', 'references', reference],
    queryFn: reference
      ? async () => (await api.get<Page<ReferenceUse>>(`/staff/references/${reference}`)).items
      : skipToken,
  });

/** The orders that a transfer's reference was sent for. */
export const useReferenceUses = (reference: string | null) => useQuery(usesOf(reference));
export const fetchReferenceUses = (reference: string) => queryClient.fetchQuery(usesOf(reference));

export function useStaffLog(orderId: string) {
  return useQuery({
    queryKey: ['staff', 'log', orderId],
    queryFn: ({ signal }) =>
      api.get<Page<StaffLogEntry>>(`/staff/orders/${orderId}/log`, { signal }),
    refetchInterval: useRefreshInterval(),
  });
}

/** Every order to deliver on a day, or with `none` every one that has no day yet. */
export function useDeliveries(deliveryDay: string) {
  return useQuery({
    queryKey: ['staff', 'deliveries', deliveryDay],
    queryFn: ({ signal }) => fetchAll<Order>('/staff/orders', signal, { deliveryDay }),
    refetchInterval: useRefreshInterval(),
  });
}

export interface DayRange {
  from: string;
  to: string;
}

export function useCashbook(params: DayRange) {
  return useQuery({
    queryKey: ['staff', 'cashbook', params],
    queryFn: ({ signal }) => api.get<Cashbook>('/staff/cashbook', { params, signal }),
  });
}

export function useCashbookExport({ from, to }: DayRange) {
  return useMutation({
    mutationFn: async () => {
      const options = { params: { from, to, format: 'csv' }, responseType: 'arraybuffer' } as const;
      await saveFile(cashbookFileName(from, to), await api.get('/staff/cashbook', options));
    },
  });
}
