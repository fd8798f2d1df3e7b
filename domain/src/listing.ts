// What a listing is filtered and sorted by. Apart from the schemas, so that the web app's first
// download needs no zod.

export const FACETS = [
  'department',
  'collection',
  'category',
  'colour',
  'material',
  'origin',
  'weave',
  'pile',
] as const;
export type Facet = (typeof FACETS)[number];

export const SORTS = ['newest', 'price_asc', 'price_desc'] as const;
