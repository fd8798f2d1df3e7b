import {
  type CheckoutEvent,
  type CheckoutState,
  choosing,
  nextState,
  stateAfterRestart,
} from './checkoutMachine';
import { deviceStore } from './deviceStore';

/** In secure storage, because an attempt's key yields a guest's order token. */
export const useCheckout = deviceStore<CheckoutState>(choosing, {
  name: 'order-attempt',
  secure: true,
  outlastsExpiry: true,
  partialize: ({ attempt }) => ({ attempt }),
  merge: (stored) => stateAfterRestart((stored as Partial<CheckoutState> | undefined)?.attempt),
});

/** Applies at once, and resolves when it is on disk. */
export async function moveCheckout(event: CheckoutEvent): Promise<void> {
  await useCheckout.setState((state) => nextState(state, event), true);
}
