/**
 * Checkout's states, and all the ways between them.
 *
 *   choosing   → preparing    Confirm is pressed
 *   preparing  → sending      the cart is with the shop, and the attempt is on disk
 *   preparing  → choosing     no connection, or the session has ended: nothing was sent
 *   sending    → choosing     the shop places the order, or refuses it
 *   sending    → unanswered   no verdict came, or the app was closed
 *   unanswered → choosing     the shop says what became of it
 * Only `choosing` takes a Confirm, and an order is sent once. The way out of `unanswered` is the
 * shop's word on the attempt's key, which also stops a request that is still on its way.
 */
import type { AttemptedOrder } from '@showroom/domain/api/attempts';
import type { Checkout } from '@showroom/domain/api/checkout';
import type { Totals } from '@showroom/domain/totals';

/** What one press of Confirm asked for, exactly as the screen showed it. */
export interface OrderWish {
  request: Checkout;
  totals: Totals;
  saveAddress: boolean;
}

export interface OrderAttempt extends OrderWish {
  idempotencyKey: string;
  /** Keys are scoped to the account that sent them. */
  asGuest: boolean;
  at: number;
}

/** How the last Confirm ended. */
export type Outcome =
  /** `newCheckout`: the answer came late, and the cart by then held other goods. */
  | { kind: 'placed'; order: AttemptedOrder; late: boolean; newCheckout: boolean }
  | { kind: 'refused'; error: unknown }
  | { kind: 'neverArrived' }
  /** So long ago that the shop can no longer tell. */
  | { kind: 'forgotten' };

export type CheckoutState =
  | { phase: 'choosing'; attempt: null; outcome?: Outcome }
  | { phase: 'preparing'; attempt: null; outcome?: undefined }
  | { phase: 'sending' | 'unanswered'; attempt: OrderAttempt; outcome?: undefined };

export type CheckoutEvent =
  | { type: 'confirmed' }
  | { type: 'stopped'; error: unknown }
  | { type: 'sent'; attempt: OrderAttempt }
  | { type: 'lost'; key: string }
  | { type: 'answered'; key: string; outcome: Outcome }
  | { type: 'outcomeRead' };

export const choosing: CheckoutState = { phase: 'choosing', attempt: null };

/** Only the attempt outlives the app, and whatever was happening to it, its answer is lost. */
export const stateAfterRestart = (attempt?: OrderAttempt | null): CheckoutState =>
  attempt ? { phase: 'unanswered', attempt } : choosing;

/** An event that does not belong to the state changes nothing. */
export function nextState(state: CheckoutState, event: CheckoutEvent): CheckoutState {
  switch (state.phase) {
    case 'choosing':
      if (event.type === 'confirmed') return { phase: 'preparing', attempt: null };
      return event.type === 'outcomeRead' && state.outcome ? choosing : state;
    case 'preparing':
      if (event.type === 'sent') return { phase: 'sending', attempt: event.attempt };
      if (event.type !== 'stopped') return state;
      return { phase: 'choosing', attempt: null, outcome: { kind: 'refused', error: event.error } };
    case 'sending':
    case 'unanswered':
      if (!('key' in event) || event.key !== state.attempt.idempotencyKey) return state;
      if (event.type === 'lost') return { phase: 'unanswered', attempt: state.attempt };
      return { phase: 'choosing', attempt: null, outcome: event.outcome };
  }
}
