import type { Order } from '@showroom/domain/api/orders';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { failedWith } from '@/services/api';
import { requireSignIn } from '@/stores/signInRequest';

/**
 * A buyer's action on an order. When the shop wants more than a guest's token, it asks for the
 * code sent to the order's phone and carries on.
 */
export function useOwnerAction<Body>(
  order: Order,
  mutation: UseMutationResult<Order, Error, Body>,
) {
  const [signingIn, setSigningIn] = useState(false);

  async function signIn() {
    setSigningIn(true);
    const signedIn = await requireSignIn({ phone: order.contactPhone });
    setSigningIn(false);
    return signedIn;
  }

  /** Resolves to whether it was done; a failure is in `error`. */
  async function run(body: Body, mayAsk = true): Promise<boolean> {
    try {
      await mutation.mutateAsync(body);
      return true;
    } catch (error) {
      const unproven = failedWith(error, 'sign_in_required', 'unauthenticated');
      return unproven && mayAsk && (await signIn()) && run(body, false);
    }
  }

  return { run, signingIn, busy: mutation.isPending, error: signingIn ? null : mutation.error };
}
