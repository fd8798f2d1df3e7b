import type { Checkout } from '@showroom/domain/api/orders';
import type { Totals } from '@showroom/domain/totals';

import { deviceStore } from './deviceStore';

export interface OrderWish {
  request: Checkout;
  /** As the buyer saw them. */
  totals: Totals;
  saveAddress: boolean;
}

export interface OrderAttempt extends OrderWish {
  idempotencyKey: string;
  /** Keys are scoped to the account, so a guest's attempt is repeated as a guest's. */
  asGuest: boolean;
  at: number;
}

/**
 * An order that was sent and has had no verdict. It is in secure storage because repeating it
 * yields a guest's order token.
 */
export const useOrderAttempt = deviceStore<{ attempt: OrderAttempt | null }>(
  { attempt: null },
  { name: 'order-attempt', secure: true },
);

/** Applies at once, and resolves when it is on disk. */
export async function setOrderAttempt(attempt: OrderAttempt | null): Promise<void> {
  await useOrderAttempt.setState({ attempt });
}
