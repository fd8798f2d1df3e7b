import type { PlacedOrder } from '@showroom/domain/api/orders';
import { onlineManager } from '@tanstack/react-query';

import { moveCheckout, useCheckout } from '@/stores/checkout';
import type { OrderAttempt, OrderWish } from '@/stores/checkoutMachine';
import { currentUser } from '@/stores/session';

import { api, ApiFailure, failedWith, isTransient, newIdempotencyKey } from './api';
import { inTurn, sendCartChanges, syncCart } from './cartSync';
import { finishOrder, isCurrent } from './orderAttempt';
import { storeOrder } from './orders';
import { refreshQueries } from './queryClient';
import { serverNow } from './serverClock';

/** Fetches again all that checkout shows: the cart, what the shop offers, addresses and points. */
export const refreshCheckout = () =>
  Promise.allSettled([syncCart(), refreshQueries('shop', 'account')]);

/** A key that another tab has closed is a conflict, and asking about it says the rest. */
const isVerdict = (error: unknown) =>
  error instanceof ApiFailure && !isTransient(error) && !failedWith(error, 'idempotency_conflict');

async function prepare(wish: OrderWish, accountId: string | undefined): Promise<OrderAttempt> {
  const checkBuyer = () => {
    if (accountId && currentUser()?.id !== accountId) throw new ApiFailure('unauthenticated');
  };
  // An order sent down a line known to be dead would be left in doubt for nothing.
  if (!onlineManager.isOnline()) await api.get('/health');
  checkBuyer();
  // The shop takes the ordered units out of the account's cart, so that must hold them first.
  if (accountId) await sendCartChanges(accountId);
  const idempotencyKey = newIdempotencyKey();
  const attempt = { ...wish, idempotencyKey, asGuest: !accountId, at: serverNow() };
  try {
    await moveCheckout({ type: 'sent', attempt });
    checkBuyer();
  } catch (error) {
    const outcome = { kind: 'refused', error } as const;
    await moveCheckout({ type: 'answered', key: idempotencyKey, outcome });
  }
  return attempt;
}

/** Resolves to the shop's refusal, if that is how it ended. */
async function send(attempt: OrderAttempt) {
  const { idempotencyKey: key, request, asGuest } = attempt;
  try {
    const order = await api.post<PlacedOrder>('/orders', request, {
      idempotencyKey: key,
      headers: asGuest ? { Authorization: null } : {},
    });
    if (isCurrent(attempt)) await storeOrder(order);
    await finishOrder(attempt, order);
  } catch (error) {
    if (isVerdict(error)) return { key, error };
    await moveCheckout({ type: 'lost', key });
  }
  return undefined;
}

/** A press of Confirm. `accountId` is the account that the screen showed, if any. */
export async function confirmOrder(wish: OrderWish, accountId?: string): Promise<void> {
  if (useCheckout.getState().phase !== 'choosing') return;
  void moveCheckout({ type: 'confirmed' });
  const refusal = await inTurn(async () => {
    const attempt = await prepare(wish, accountId);
    return isCurrent(attempt) ? send(attempt) : undefined;
  }).catch((error: unknown) => void moveCheckout({ type: 'stopped', error }));

  if (refusal) {
    // Whatever was refused, the screen shows it as the shop sees it before the button returns.
    await refreshCheckout();
    const { key, error } = refusal;
    await moveCheckout({ type: 'answered', key, outcome: { kind: 'refused', error } });
  }
  // The cart's query asks about a lost answer, and goes on asking until it has one.
  if (useCheckout.getState().phase === 'unanswered') await refreshQueries('cart');
}
