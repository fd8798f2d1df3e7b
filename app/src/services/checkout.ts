import type { PlacedOrder, Quote, QuoteRequest } from '@showroom/domain/api/orders';
import { PAYMENT_WINDOW } from '@showroom/domain/orderActions';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';
import { removeOrderedLines, setCartQty } from '@/stores/cart';
import { clearDraft } from '@/stores/checkoutDraft';
import {
  type OrderAttempt,
  type OrderWish,
  setOrderAttempt,
  useOrderAttempt,
} from '@/stores/orderAttempt';
import { currentUser, useUser } from '@/stores/session';

import { api, ApiFailure, isTransient, newIdempotencyKey } from './api';
import { storeOrder } from './orders';
import { refreshQueries } from './queryClient';
import { serverNow } from './serverClock';

export const useQuote = (request: QuoteRequest) =>
  useQuery({
    queryKey: ['quote', useUser()?.id, request],
    queryFn: ({ signal }) => api.post<Quote>('/orders/quote', request, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

/** An attempt older than the time to pay is dropped: any order it made has lapsed or been paid. */
export function hasUnansweredOrder(): boolean {
  const { attempt } = useOrderAttempt.getState();
  if (!attempt) return false;
  const isFresh = serverNow() - attempt.at < PAYMENT_WINDOW;
  if (!isFresh) void setOrderAttempt(null);
  return isFresh;
}

/** While an attempt has no verdict, it is the only thing that is ever sent. */
async function send(wish: OrderWish): Promise<PlacedOrder> {
  const attempt = useOrderAttempt.getState().attempt ?? {
    ...wish,
    idempotencyKey: newIdempotencyKey(),
    asGuest: !currentUser(),
    at: serverNow(),
  };
  await setOrderAttempt(attempt);
  try {
    const order = await api.post<PlacedOrder>('/orders', attempt.request, {
      idempotencyKey: attempt.idempotencyKey,
      headers: attempt.asGuest ? { Authorization: null } : {},
    });
    await storeOrder(order);
    return order;
  } catch (error) {
    if (error instanceof ApiFailure && !isTransient(error)) {
      // Whatever was refused, the screen should now show it as the shop sees it.
      void refreshQueries('cart', 'shop', 'account');
      await Promise.all([setOrderAttempt(null), refreshQueries('quote')]);
    }
    throw error;
  }
}

function keepAddress({ request }: OrderAttempt) {
  api.post('/me/addresses', request.address).then(
    () => refreshQueries('account'),
    () => showToast(i18n.t('checkout:addressNotSaved'), { tone: 'error' }),
  );
}

async function tidyUp() {
  const { attempt } = useOrderAttempt.getState();
  if (!attempt) return;
  const variantIds = attempt.request.lines.map(({ variantId }) => variantId);
  // A guest who has signed in since has these lines in the account's cart, which must be told.
  if (attempt.asGuest && currentUser()) variantIds.forEach((id) => setCartQty(id, 0));
  else void removeOrderedLines(variantIds);
  if (attempt.saveAddress) keepAddress(attempt);
  clearDraft();
  void refreshQueries('catalogue');
  await setOrderAttempt(null);
}

export const usePlaceOrder = (onPlaced: (order: PlacedOrder) => void) =>
  useMutation({
    mutationFn: send,
    onSuccess: (order) => {
      onPlaced(order);
      return tidyUp();
    },
  });

export type Placing = ReturnType<typeof usePlaceOrder>;
