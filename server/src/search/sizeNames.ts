import type { Terms } from './textTerms';
import type { Concept } from './vocabulary';

/** For each kind, what buyers call it from this many centimetres up, largest first. */
const BED_WIDTHS = { 'king large': 175, double: 135, 'single small': 70 };
const SIZE_NAMES: Record<string, Record<string, number>> = {
  '@bed': BED_WIDTHS,
  '@mattress': BED_WIDTHS,
  '@corner-sofa': { large: 290, small: 150 },
  '@sofa': { large: 250, '3 seater': 185, '2 seater small': 120 },
  '@rug': { large: 195, medium: 135, small: 40 },
};

/** The words for a piece's size that its shop did not write, such as "double" for a 160 cm bed. */
export function sizeInWords(kind: Concept | undefined, widthCm: number): string | undefined {
  const names = [...(kind?.lineage ?? [])].map(({ term }) => SIZE_NAMES[term]).find(Boolean);
  return Object.entries(names ?? {}).find(([, least]) => widthCm >= least)?.[0];
}

/** A dining set of seven pieces is a table and six chairs. */
const SEATS_OF_PIECES = {
  '@five-pieces': '4 people',
  '@seven-pieces': '6 people',
  '@nine-pieces': '8 people',
};

export function seatsInWords(kind: Concept | undefined, names: { terms: Terms }[]): string[] {
  if (kind?.term !== '@dining-set') return [];
  return Object.entries(SEATS_OF_PIECES)
    .filter(([pieces]) => names.some(({ terms }) => terms.has(pieces)))
    .map(([, seats]) => seats);
}

/** A product that has any of these already says its size in words. */
export const SIZE_TERMS = ['single', 'double', 'two', 'three', 'four', 'small', 'large'].map(
  (name) => `@${name}`,
);
