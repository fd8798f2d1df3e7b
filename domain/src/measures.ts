import { parseAmount } from './money';
import { foldText } from './spelling';

export type ParsedWhole = { value: number } | { problem: 'ambiguous' | 'notWhole' };

/** `perUnit` is how many thousandths of the result one typed unit is. */
function parseScaled(typed: string, perUnit: number): ParsedWhole {
  // Money where a count belongs means that a row's cells have slipped.
  if (/\$|USD|دولار/i.test(typed)) return { problem: 'notWhole' };
  const hundredths = parseAmount(typed);
  if ('problem' in hundredths) {
    return { problem: hundredths.problem === 'ambiguous' ? 'ambiguous' : 'notWhole' };
  }
  const value = (hundredths.cents * perUnit) / 100_000;
  return Number.isInteger(value) ? { value } : { problem: 'notWhole' };
}

/** A number of pieces, as people type it. */
export const parseCount = (typed: string) =>
  parseScaled(typed.replace(/(?:قطع[ةه]?|pcs|pieces?)\s*$/i, ''), 1000);

const UNITS = new Map([
  ...['', 'cm', 'سم', 'سنتيمتر', 'سنتمتر'].map((unit) => [unit, 1000] as const),
  ...['m', 'م', 'متر', 'امتار'].map((unit) => [unit, 100_000] as const),
  ...['mm', 'مم', 'ملم'].map((unit) => [unit, 100] as const),
]);

/** Whole centimetres, from `160`, `160 سم` or `1.6 م`. */
export function parseCentimetres(typed: string): ParsedWhole {
  const [, number = '', unit = ''] = /^(\P{L}*)(\p{L}*)\.?$/u.exec(foldText(typed)) ?? [];
  const perUnit = UNITS.get(unit);
  return perUnit ? parseScaled(number, perUnit) : { problem: 'notWhole' };
}
