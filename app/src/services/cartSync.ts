import type { Cart } from '@showroom/domain/api/account';
import { SECOND } from '@showroom/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { changeCart, useCart } from '@/stores/cart';
import { currentUser, useUser } from '@/stores/session';

import { api, ApiFailure, failedWith, newIdempotencyKey } from './api';
import { resolveAttempt } from './orderAttempt';
import { fetchVariants, learnPrices } from './prices';

const RETRY_MS = 5 * SECOND;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Exchanges and orders go one at a time, so that none sees the cart halfway through another. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  return (lastTurn = lastTurn.then(work, work));
}

/** Makes a request for the cart's owner, and stops if someone else has the device before or after. */
async function asOwner<Answer>(request: () => Promise<Answer>): Promise<Answer> {
  const { ownerId } = useCart.getState();
  const check = () => {
    const isTheirs = ownerId === currentUser()?.id && ownerId === useCart.getState().ownerId;
    if (!isTheirs) throw new ApiFailure('unauthenticated');
  };
  check();
  const answer = await request();
  check();
  return answer;
}

async function tellShop(path: string, { key, ...body }: { key: string; [field: string]: unknown }) {
  try {
    await asOwner(() => api.post(path, body, { idempotencyKey: key }));
  } catch (error) {
    // These would be refused again every time, and hold up all later changes.
    if (!failedWith(error, 'invalid', 'not_found', 'idempotency_conflict')) throw error;
  }
}

/** Tells the account's cart all that it has yet to hear. Call it in a turn. */
export async function sendCartChanges(ownerId: string): Promise<void> {
  await changeCart({ type: 'signedIn', ownerId, mergeKey: newIdempotencyKey() });
  const { merge } = useCart.getState();
  if (merge) {
    await tellShop('/cart/merge', { ...merge, keepSoldOut: true });
    await changeCart({ type: 'merged' });
  }
  for (;;) {
    await changeCart({ type: 'sending', key: newIdempotencyKey() });
    const { sending } = useCart.getState();
    if (!sending) return;
    await tellShop('/cart/changes', { ...sending });
    await changeCart({ type: 'sent' });
  }
}

async function describe(variantIds: string[]) {
  if (variantIds.length === 0) return;
  await changeCart({ type: 'described', variantIds, variants: await fetchVariants(variantIds) });
}

async function exchange() {
  // Until this is known, there is no telling which of the cart's pieces are still wanted.
  await resolveAttempt();
  const user = currentUser();
  if (!user) return describe(useCart.getState().lines.map((line) => line.variantId));
  await sendCartChanges(user.id);
  const { lines } = await asOwner(() => api.get<Cart>('/cart'));
  learnPrices(lines);
  await changeCart({ type: 'fetched', lines });
}

let waiting: Promise<void> | null = null;

/**
 * Settles an unanswered order, sends an account's queued changes, then brings every line's price
 * and stock up to date. Callers that arrive during an exchange share the next.
 */
export function syncCart(): Promise<void> {
  return (waiting ??= inTurn(() => {
    waiting = null;
    return exchange();
  }));
}

/** Syncs on mount, on returning to the app and on reconnecting, and retries while that fails. */
export function useCartSync() {
  return useQuery({
    queryKey: ['cart', useUser()?.id],
    queryFn: () => syncCart().then(() => true),
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
}

/** Mounted once: an account's changes go out as they are made. */
export function useCartReplay(): void {
  const { refetch } = useCartSync();
  useEffect(
    () =>
      useCart.subscribe(({ unsent }, before) => {
        const changed = Object.entries(unsent).some(([id, delta]) => before.unsent[id] !== delta);
        if (changed && currentUser()) void syncCart().catch(() => refetch());
      }),
    [refetch],
  );
}
