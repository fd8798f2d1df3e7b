import type { ChangeInput } from '@showroom/domain/api/changes';
import type { Page } from '@showroom/domain/api/fields';
import type {
  CancelInput,
  Order,
  PlacedOrder,
  ReturnInput,
  TransferAccount,
} from '@showroom/domain/api/orders';
import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { currentUser, saveOrderToken, useOrderTokens } from '@/stores/session';

import { api, failedWith } from './api';
import { allItems, byCursor, uniqueItems } from './paging';
import { queryClient, refreshQueries } from './queryClient';
import { useRetryKeys } from './retryKeys';

const PAGE_SIZE = 20;

export const orderKeys = {
  all: ['orders'],
  list: ['orders', 'list'],
  detail: (orderId: string) => ['orders', 'detail', orderId] as const,
} as const;

type OrderPages = InfiniteData<Page<Order>, unknown>;

const fetchOrder = (orderId: string, signal: AbortSignal) =>
  api.get<Order>(`/orders/${orderId}`, { orderId, signal });

export function useOrder(orderId: string, refetchInterval: number | false = false) {
  const list = () => queryClient.getQueryState<OrderPages>(orderKeys.list);
  return useQuery<Order>({
    queryKey: orderKeys.detail(orderId),
    queryFn: ({ signal }) => fetchOrder(orderId, signal),
    initialData: () => {
      const pages = list()?.data;
      return pages && allItems(pages).find((order) => order.id === orderId);
    },
    initialDataUpdatedAt: () => list()?.dataUpdatedAt,
    refetchInterval,
  });
}

/** The orders that this device holds tokens for, but for those already `listed`. */
async function fetchGuestOrders(listed: Order[], signal: AbortSignal): Promise<Order[]> {
  const orders = await Promise.all(
    Object.keys(useOrderTokens.getState().byOrderId)
      .filter((orderId) => !listed.some((order) => order.id === orderId))
      .map((orderId) =>
        fetchOrder(orderId, signal).catch((error: unknown) => {
          if (failedWith(error, 'not_found', 'unauthenticated')) return [];
          throw error;
        }),
      ),
  );
  return orders.flat();
}

const newestFirst = (pages: OrderPages) =>
  uniqueItems(pages, 'id').sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** The account's orders and those placed on this device as a guest. `data` is one flat list. */
export function useOrderList() {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: orderKeys.list,
    queryFn: async ({ pageParam: cursor, signal }): Promise<Page<Order>> => {
      const page = currentUser()
        ? await api.get<Page<Order>>('/orders', { params: { cursor, limit: PAGE_SIZE }, signal })
        : { items: [] };
      if (cursor) return page;
      return { ...page, items: [...page.items, ...(await fetchGuestOrders(page.items, signal))] };
    },
    select: newestFirst,
  });
}

/** Shows an order that the server has just answered, and refreshes all that it may have moved. */
export async function storeOrder({ accessToken, ...order }: PlacedOrder): Promise<void> {
  if (accessToken) await saveOrderToken(order.id, accessToken);
  // A read that began before the change would otherwise land on top of it.
  await queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  void queryClient.invalidateQueries({ queryKey: orderKeys.list });
  void refreshQueries('account', 'staff');
}

/** Posts to a route that answers with the order. */
export function useOrderAction<Body = void>(orderId: string, path: string) {
  const { keyFor, forgetKeys } = useRetryKeys();
  return useMutation({
    mutationFn: (body: Body) =>
      api.post<Order>(path, body, { orderId, idempotencyKey: keyFor(path, body) }),
    onSuccess: (order) => {
      forgetKeys();
      return storeOrder(order);
    },
    onError: (error) => {
      // The screen offered something that the order no longer allows.
      if (failedWith(error, 'wrong_status', 'return_window_closed')) {
        void refreshQueries('orders', 'staff');
      }
      if (failedWith(error, 'price_changed', 'quantity_unavailable')) {
        void refreshQueries('orders', 'staff', 'catalogue', 'shop');
      }
    },
  });
}

export const useCancelOrder = (orderId: string) =>
  useOrderAction<CancelInput>(orderId, `/orders/${orderId}/cancel`);

export const useRequestReturn = (orderId: string) =>
  useOrderAction<ReturnInput>(orderId, `/orders/${orderId}/return`);

export const useWithdrawReturn = (orderId: string) =>
  useOrderAction(orderId, `/orders/${orderId}/return/withdraw`);

export const useChangeOrder = (orderId: string) =>
  useOrderAction<ChangeInput>(orderId, `/orders/${orderId}/change`);

export const useNameRefundAccount = (orderId: string) =>
  useOrderAction<{ refundTo: TransferAccount | null }>(
    orderId,
    `/orders/${orderId}/refund-account`,
  );
