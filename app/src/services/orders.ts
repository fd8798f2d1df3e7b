import type { ChangeInput } from '@showroom/domain/api/changes';
import type { Page } from '@showroom/domain/api/fields';
import type { CancelInput, Order, PlacedOrder } from '@showroom/domain/api/orders';
import type { TransferAccount } from '@showroom/domain/api/payments';
import type { ReturnInput } from '@showroom/domain/api/returns';
import { type InfiniteData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { currentUser, saveOrderToken, useOrderTokens } from '@/stores/session';

import { api, everyOrderToken, failedWith } from './api';
import { allItems, byCursor, uniqueItems } from './paging';
import { queryClient, refreshQueries } from './queryClient';
import { useRetryKeys } from './retryKeys';

const PAGE_SIZE = 20;

const orderKeys = {
  list: ['orders', 'list'],
  detail: (orderId: string) => ['orders', 'detail', orderId] as const,
} as const;

type OrderPages = InfiniteData<Page<Order>, unknown>;

const heldTokens = () => useOrderTokens.getState().byOrderId;

/** Files the first order's token under its exchange order too, for the actions on that. */
async function inheritToken({ id, exchangeOfOrderId }: Order): Promise<void> {
  const token = exchangeOfOrderId && heldTokens()[exchangeOfOrderId];
  if (token && !heldTokens()[id]) await saveOrderToken(id, token);
}

async function fetchOrder(orderId: string, signal: AbortSignal): Promise<Order> {
  const order = await api.get<Order>(`/orders/${orderId}`, { headers: everyOrderToken(), signal });
  await inheritToken(order);
  return order;
}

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

async function fetchOrders(cursor: string | undefined, signal: AbortSignal): Promise<Page<Order>> {
  const headers = everyOrderToken();
  const guest = !currentUser();
  if (guest && !headers) return { items: [] };
  try {
    const params = { cursor, limit: PAGE_SIZE };
    const page = await api.get<Page<Order>>('/orders', { params, headers, signal });
    for (const order of [...page.items].reverse()) await inheritToken(order);
    return page;
  } catch (error) {
    // The shop knows none of the device's tokens any more.
    if (guest && failedWith(error, 'unauthenticated')) return { items: [] };
    throw error;
  }
}

const newestFirst = (pages: OrderPages) =>
  uniqueItems(pages, 'id').sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** The account's orders and those placed on this device as a guest. `data` is one flat list. */
export function useOrderList() {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: orderKeys.list,
    queryFn: ({ pageParam, signal }) => fetchOrders(pageParam, signal),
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
