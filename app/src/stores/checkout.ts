import { useEffect } from 'react';

import { lastingStorage } from '@/services/secureStorage';

import {
  type CheckoutEvent,
  type CheckoutState,
  choosing,
  nextState,
  stateAfterRestart,
} from './checkoutMachine';
import { deviceStore } from './deviceStore';

/** An attempt's key yields a guest's order token, but one that is forgotten means a second order. */
export const useCheckout = deviceStore<CheckoutState>(choosing, {
  name: 'order-attempt',
  keptIn: lastingStorage,
  afterExpiry: (state) => state,
  partialize: ({ attempt }) => ({ attempt }),
  merge: (stored) => stateAfterRestart((stored as Partial<CheckoutState> | undefined)?.attempt),
});

/** Applies at once, and resolves when it is on disk. */
export async function moveCheckout(event: CheckoutEvent): Promise<void> {
  await useCheckout.setState((state) => nextState(state, event), true);
}

let openScreens = 0;

/** For the checkout screen, whose buyer must lose nothing if the shop ends their session. */
export function useCheckoutOpen(): void {
  useEffect(() => {
    openScreens++;
    return () => void openScreens--;
  }, []);
}

export const isBuying = () => openScreens > 0 || useCheckout.getState().phase !== 'choosing';
