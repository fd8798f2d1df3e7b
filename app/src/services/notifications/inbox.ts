import type { Notifications } from '@showroom/domain/api/notifications';
import { useInfiniteQuery } from '@tanstack/react-query';

import { api, type RequestOptions } from '@/services/api';
import { allItems, byCursor } from '@/services/paging';
import { useOrderTokens, useSession } from '@/stores/session';

/** What the server knows a device by: its account, the orders it placed as a guest, or both. */
export interface PushToken {
  account: string | null;
  orders: string[];
}

export function currentPushToken(): PushToken | null {
  const account = useSession.getState().token;
  const orders = Object.values(useOrderTokens.getState().byOrderId);
  return account || orders.length > 0 ? { account, orders } : null;
}

export const fetchNotifications = ({ account, orders }: PushToken, options?: RequestOptions) =>
  api.get<Notifications>('/notifications', {
    ...options,
    headers: {
      ...(account && { Authorization: `Bearer ${account}` }),
      ...(orders.length > 0 && { 'X-Order-Token': orders.join(',') }),
    },
  });

export const useInbox = () =>
  useInfiniteQuery({
    ...byCursor,
    queryKey: ['account', 'inbox'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const token = currentPushToken();
      if (!token) return { items: [], version: '' } as Notifications;
      return fetchNotifications(token, { params: { cursor }, signal });
    },
    select: allItems,
  });
