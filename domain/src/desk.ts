/** The cashier's rules: what to expect of a transfer, and how to find it. */
import { settle, type Books } from './books';
import { parseAmount } from './money';
import { parseMobile } from './phone';
import { foldText } from './spelling';

/** What a transfer for this order would most likely be: what is missing, or else its whole price. */
export function expectedOn(order: Books & { totalCents: number }): number {
  const { dueCents, shortfallCents } = settle(order);
  return dueCents || shortfallCents || order.totalCents;
}

/** The order with more money counted, or less, for a preview. The proof that it came by is decided. */
export function withPayment<Order extends Books & { proofs: readonly { id: string }[] }>(
  order: Order,
  cents: number,
  proofId?: string,
): Order {
  const proofs = order.proofs.filter(({ id }: { id: string }) => id !== proofId);
  return { ...order, proofs, paidCents: order.paidCents + cents };
}

/** Under half of what was expected, or over double: likelier a slip of the hand than the truth. */
export function isFarFrom(cents: number, expectedCents: number): boolean {
  return cents * 2 < expectedCents || cents > expectedCents * 2;
}

const SHORTEST_CODE = 4;
/** علي and عمر are whole names. */
const SHORTEST_NAME = 3;

export interface DeskSearch {
  /** Letters and digits that an order must all have, each anywhere in one of its fields. */
  parts: string[];
  /** The text read as an amount, which finds an order by itself. */
  cents: number | undefined;
}

const bare = (text: string) => foldText(text).replace(/[^\p{L}\d]/gu, '');

function partsOf(typed: string): string[] {
  // Spaces in a number, a phone or a reference mean nothing. A name's words come in any order.
  if (/\d/.test(foldText(typed))) {
    const code = bare(parseMobile(typed) ?? typed).replace(/^00(?=963)/, '');
    return code.length < SHORTEST_CODE ? [] : [code];
  }
  const words = typed.split(/\s+/).map(bare).filter(Boolean);
  const parts = words.some((word) => word.length >= SHORTEST_NAME) ? words : [words.join('')];
  return parts.join('').length < SHORTEST_NAME ? [] : parts;
}

/** What a cashier typed from a statement or heard on the phone. */
export function deskSearchOf(typed: string): DeskSearch {
  const amount = parseAmount(typed);
  const folded = foldText(typed);
  if (!('cents' in amount) || /^0\d/.test(folded))
    return { parts: partsOf(typed), cents: undefined };
  // `520.00` and `$5200` are amounts only, and must not find the reference that ends in 52000.
  const digitsOnly = /^[\d ]+$/.test(folded);
  return { parts: digitsOnly ? partsOf(typed) : [], cents: amount.cents };
}

export const isTooShort = ({ parts, cents }: DeskSearch) => !parts.length && cents === undefined;

export const CASHBOOK_DAYS = 366;

/** What a line of the cashbook did to the shop's money. */
export const netOf = ({ direction, amountCents }: { direction: string; amountCents: number }) =>
  direction === 'in' ? amountCents : -amountCents;

export const cashbookFileName = (from: string, to: string) =>
  `cashbook-${from === to ? from : `${from}-to-${to}`}.csv`;
