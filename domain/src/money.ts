import { cleanDigits } from './typed';

export function sum<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** `1250.00`: what a transfer form or a sheet takes. */
export function plainAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `$1,250.00` */
export function formatCents(cents: number): string {
  const grouped = plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

export type ParsedAmount = { cents: number } | { problem: 'ambiguous' | 'unreadable' };

// A whole part, plain or in threes, then at most two decimals after a different mark.
const AMOUNT = /^(\d+|[1-9]\d{0,2}([.,٬ '])\d{3}(?:\2\d{3})*)(?:([.,٫])(\d{1,2}))?$/;

/** Dollars as people type them. `1,250` may mean 1250 or 1.25, so it is refused. */
export function parseAmount(text: string): ParsedAmount {
  const bare = cleanDigits(text)
    .replace(/^(?:US)?\$|^USD|\$$|USD$|دولار$/i, '')
    .replace(/\s+/g, ' ')
    .replace(/،/g, ',')
    .trim();
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(bare)) return { problem: 'ambiguous' };
  const [, whole, groupMark, decimalMark, decimals = ''] = AMOUNT.exec(bare) ?? [];
  if (!whole || (groupMark && groupMark === decimalMark)) return { problem: 'unreadable' };
  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { problem: 'unreadable' };
}

/** `floor(amount × part / whole)`, exactly: the product can pass 2^53. */
export function shareOf(amount: number, part: number, whole: number): number {
  return part === 0 ? 0 : Number((BigInt(amount) * BigInt(part)) / BigInt(whole));
}

/** Splits an amount by weights. Each part is a step of a running total, so none loses a cent. */
export function spread(amount: number, weights: readonly number[]): number[] {
  const whole = sum(weights, (weight) => weight);
  let weighed = 0;
  return weights.map((weight) => {
    const before = shareOf(amount, weighed, whole);
    weighed += weight;
    return shareOf(amount, weighed, whole) - before;
  });
}
