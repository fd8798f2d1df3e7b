import { parseAmount, plainAmount } from '@showroom/domain/money';
import { cleanDigits } from '@showroom/domain/typed';
import type { ListingParams } from '@/navigation/routes';
import { BOUNDS, RANGES, type Bound } from './filters';

export type TypedBounds = Partial<Record<Bound, string>>;
export type BoundProblems = Partial<Record<Bound, 'notANumber' | 'reversed'>>;

const isPrice = (bound: Bound) => bound.endsWith('Cents');

/** The bounds of a link as the sheet's fields show them: prices in dollars. */
export function asTyped(filters: ListingParams): TypedBounds {
  const typed: TypedBounds = {};
  for (const bound of BOUNDS) {
    const value = filters[bound];
    if (value)
      typed[bound] = isPrice(bound) ? plainAmount(Number(value)).replace(/\.00$/, '') : value;
  }
  return typed;
}

function parseBound(bound: Bound, text: string): string | undefined {
  if (!isPrice(bound)) return /^\d+$/.exec(text)?.[0];
  // No money moves here, and nobody filters furniture by a tenth of a cent: `1,000` is a thousand.
  const amount = parseAmount(text.replace(/^(\D*\d{1,3})[.,،](\d{3}\D*)$/, '$1$2'));
  return 'cents' in amount ? String(amount.cents) : undefined;
}

/** `bounds` names every bound, so that an emptied field takes its filter away. */
export function readTyped(typed: TypedBounds) {
  const bounds: TypedBounds = {};
  const problems: BoundProblems = {};
  for (const bound of BOUNDS) {
    const text = cleanDigits(typed[bound] ?? '');
    bounds[bound] = parseBound(bound, text);
    if (text && !bounds[bound]) problems[bound] = 'notANumber';
  }
  for (const range of RANGES) {
    if (Number(bounds[`min${range}`]) > Number(bounds[`max${range}`]))
      problems[`max${range}`] = 'reversed';
  }
  return { bounds, problems };
}
