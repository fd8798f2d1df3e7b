// The shop's own lists: the colours, fabrics, materials and the like that its products name.

/** Each is also the name of the product's or variant's field that holds such a value. */
export const VALUE_KINDS = [
  'colour',
  'fabric',
  'sizeLabel',
  'category',
  'collection',
  'material',
  'origin',
  'weave',
] as const;
export type ValueKind = (typeof VALUE_KINDS)[number];

/** The kinds that are shown as a swatch. */
export const SWATCH_KINDS = ['colour', 'fabric'] as const satisfies ValueKind[];
export type SwatchKind = (typeof SWATCH_KINDS)[number];

export const hasSwatch = (kind: string): kind is SwatchKind =>
  SWATCH_KINDS.some((swatchKind) => swatchKind === kind);

/** Staff set one colour, or the two of a two-tone. */
export const MOST_SWATCH_COLOURS = 2;
