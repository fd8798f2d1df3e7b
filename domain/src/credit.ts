import { settle, type Books } from './books';

export interface CreditBooks extends Books {
  /** The exchanged goods' money that has not moved to their exchange orders, for lack of it. */
  creditAwaitedCents: number;
}

/**
 * How much credit moves when an order has gained or lost money, which `books` counts already.
 * Positive: what it can now spare goes to its exchange orders before any is refunded. Negative:
 * what it no longer covers comes back from them before any is due.
 */
export function creditFollowing(books: CreditBooks, gainedCents: number): number {
  const { owedCents, heldCents } = settle(books);
  const spareCents = heldCents - owedCents;
  return gainedCents > 0
    ? Math.max(0, Math.min(gainedCents, spareCents, books.creditAwaitedCents))
    : Math.min(0, Math.max(gainedCents, spareCents, 0 - books.creditOutCents));
}
