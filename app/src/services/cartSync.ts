import type { Cart } from '@showroom/domain/api/account';
import { SECOND } from '@showroom/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { changeCart, useCart } from '@/stores/cart';
import { currentUser, useUser } from '@/stores/session';

import { api, ApiFailure, failedWith, newIdempotencyKey } from './api';
import { fetchVariants, learnPrices } from './prices';

const RETRY_MS = 5 * SECOND;

/** Awaits a request, and stops the exchange if someone else has taken over the device meanwhile. */
async function asOwner<Answer>(request: Promise<Answer>): Promise<Answer> {
  const { ownerId } = useCart.getState();
  const answer = await request;
  if (ownerId !== currentUser()?.id) throw new ApiFailure('unauthenticated');
  return answer;
}

async function mergeGuestLines() {
  const { merge } = useCart.getState();
  if (!merge) return;
  try {
    await asOwner(api.post('/cart/merge', { lines: merge.lines }, { idempotencyKey: merge.key }));
  } catch (error) {
    // These would be refused again every time, and hold up all later changes.
    if (!failedWith(error, 'invalid', 'not_found', 'idempotency_conflict')) throw error;
  }
  await changeCart({ type: 'merged' });
}

async function sendChanges() {
  for (const [variantId, qty] of Object.entries(useCart.getState().unsent)) {
    try {
      await asOwner(api.put(`/cart/lines/${variantId}`, { qty }));
    } catch (error) {
      // The line stays on the device, where it shows red until the buyer lowers or removes it.
      if (failedWith(error, 'quantity_unavailable')) continue;
      if (!failedWith(error, 'invalid', 'not_found')) throw error;
    }
    await changeCart({ type: 'sent', variantId, qty });
  }
}

async function describe(variantIds: string[]) {
  if (variantIds.length === 0) return;
  await changeCart({ type: 'described', variantIds, variants: await fetchVariants(variantIds) });
}

async function exchange() {
  const user = currentUser();
  if (!user) {
    if (useCart.getState().ownerId) await changeCart({ type: 'signedOut' });
    return describe(useCart.getState().lines.map((line) => line.variantId));
  }
  await changeCart({ type: 'signedIn', ownerId: user.id, mergeKey: newIdempotencyKey() });
  await mergeGuestLines();
  await sendChanges();
  const { lines } = await asOwner(api.get<Cart>('/cart'));
  learnPrices(lines);
  await changeCart({ type: 'fetched', lines });
  await describe(Object.keys(useCart.getState().unsent));
}

let running: Promise<void> = Promise.resolve();
let waiting: Promise<void> | null = null;

/**
 * Sends an account's queued changes, then brings every line's price and stock up to date.
 * One exchange runs at a time, and callers that arrive during it share the next.
 */
export function syncCart(): Promise<void> {
  const next = () => {
    waiting = null;
    return (running = exchange());
  };
  return (waiting ??= running.then(next, next));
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
        const changed = Object.entries(unsent).some(([id, qty]) => before.unsent[id] !== qty);
        if (changed) void syncCart().catch(() => refetch());
      }),
    [refetch],
  );
}
