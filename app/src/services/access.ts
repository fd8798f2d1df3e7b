/** Who is staff, whose phone is blocked, and clearing unpaid orders. */
import type {
  BlockedPhone,
  CancelledOrders,
  Member,
  UnpaidOrder,
} from '@showroom/domain/api/access';
import type { Page } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api } from './api';
import { allItems, pagesAt } from './paging';
import { refreshQueries } from './queryClient';
import { useRetryKeys } from './retryKeys';

const pathOf = (list: 'members' | 'blocked', phone: string) =>
  `/staff/${list}/${encodeURIComponent(phone)}`;

/** Also after a failure: the change may have been made though its reply was lost. */
function useChange<Input, Answer>(mutationFn: (input: Input) => Promise<Answer>) {
  return useMutation({
    mutationFn,
    onSettled: () => void refreshQueries('staff', 'orders', 'account'),
  });
}

export const useMembers = () =>
  useQuery({
    queryKey: ['staff', 'members'],
    queryFn: async ({ signal }) =>
      (await api.get<Page<Member>>('/staff/members', { signal })).items,
  });

export const useSaveMember = () =>
  useChange(({ phone, owner }: { phone: string; owner?: boolean }) =>
    api.put<Member>(pathOf('members', phone), { owner }),
  );

export const useRemoveMember = () =>
  useChange((phone: string) => api.delete(pathOf('members', phone)));

function usePages<Item>(list: 'blocked' | 'unpaid') {
  return useInfiniteQuery({
    ...pagesAt<Page<Item>>(`/staff/${list}`, { limit: LIMITS.pageSize }),
    queryKey: ['staff', list],
    select: allItems<Item>,
  });
}

export const useBlockedPhones = () => usePages<BlockedPhone>('blocked');

export const useBlockPhone = () =>
  useChange(({ phone, reason }: { phone: string; reason: string }) =>
    api.put<CancelledOrders>(pathOf('blocked', phone), { reason }),
  );

export const useUnblockPhone = () =>
  useChange((phone: string) => api.delete(pathOf('blocked', phone)));

export const useUnpaidOrders = () => usePages<UnpaidOrder>('unpaid');

export function useCancelUnpaid() {
  const { keyFor, forgetKeys } = useRetryKeys();
  const path = '/staff/orders/cancel-unpaid';
  return useChange(async (body: { orderIds: string[]; reason: string }) => {
    const answer = await api.post<CancelledOrders>(path, body, {
      idempotencyKey: keyFor(path, body),
    });
    forgetKeys();
    return answer;
  });
}
