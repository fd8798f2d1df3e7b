import type { Order } from '@showroom/domain/api/orders';
import type { ProofInput } from '@showroom/domain/api/payments';
import type { LinkedBill, PayLink } from '@showroom/domain/api/payLinks';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import { SECOND } from '@showroom/domain/time';
import { useMutation, useQuery } from '@tanstack/react-query';

import { api, failedWith, type RequestOptions } from './api';
import { storeOrder } from './orders';
import { queryClient, refreshQueries } from './queryClient';
import { useRetryKeys } from './retryKeys';

/** The buyer pays by the order's id, and anyone else by a pay link's token. */
export type Payer = { orderId: string } | { payToken: string };

/** Whoever has only the link gets no notifications, so the page asks. */
const LINK_REFRESH_MS = 10 * SECOND;

export const billKey = (payToken: string) => ['tracking', 'pay-link', payToken] as const;

export const asPayer = (payer: { orderId?: string; payToken?: string }): RequestOptions =>
  payer.payToken ? { headers: { 'X-Pay-Token': payer.payToken } } : { orderId: payer.orderId };

export const useLinkedBill = (payToken: string) =>
  useQuery({
    queryKey: billKey(payToken),
    queryFn: ({ signal }) => api.get<LinkedBill>('/pay', { ...asPayer({ payToken }), signal }),
    refetchInterval: ({ state }) =>
      state.data?.dueCents !== 0 && !failedWith(state.error, 'not_found') && LINK_REFRESH_MS,
  });

async function storeBill(payToken: string, bill: LinkedBill): Promise<void> {
  await queryClient.cancelQueries({ queryKey: billKey(payToken) });
  queryClient.setQueryData(billKey(payToken), bill);
}

function usePayerAction<Body>(payer: Payer, action: string) {
  const { keyFor, forgetKeys } = useRetryKeys();
  return useMutation({
    mutationFn: async (body: Body) => {
      const options = { ...asPayer(payer), idempotencyKey: keyFor(action, body) };
      await ('orderId' in payer
        ? storeOrder(await api.post<Order>(`/orders/${payer.orderId}/${action}`, body, options))
        : storeBill(payer.payToken, await api.post<LinkedBill>(`/pay/${action}`, body, options)));
      forgetKeys();
    },
    // Either the screen was stale, or the request arrived and only its reply was lost.
    onError: () => void refreshQueries('orders', 'tracking'),
  });
}

export const useSendProof = (payer: Payer) => usePayerAction<ProofInput>(payer, 'proof');

export const useSwitchMethod = (payer: Payer) =>
  usePayerAction<{ paymentMethod: PaymentMethod }>(payer, 'payment-method');

export const makePayLink = (orderId: string) =>
  api.post<PayLink>(`/orders/${orderId}/pay-link`, {}, { orderId });
