import type { Listing } from '@showroom/domain/api/catalogue';
import { lengthMeaning } from '@showroom/domain/dimensions';
import { FACETS, SORTS, type Facet } from '@showroom/domain/listing';
import { DEPARTMENTS, PILES } from '@showroom/domain/labels';
import { LIMITS } from '@showroom/domain/limits';
import type { ListingParams } from '@/navigation/routes';

export type Facets = Listing['facets'];

export const RANGES = ['PriceCents', 'WidthCm', 'LengthCm'] as const;
export type Range = (typeof RANGES)[number];

export const BOUNDS = RANGES.flatMap((range) => [`min${range}`, `max${range}`] as const);
export type Bound = (typeof BOUNDS)[number];

export const RUG_FACETS: readonly Facet[] = ['origin', 'weave', 'pile'];
const CLOSED_LISTS: Partial<Record<Facet, readonly string[]>> = {
  department: DEPARTMENTS,
  pile: PILES,
};

export const chosen = (filters: ListingParams, facet: Facet): string[] =>
  [filters[facet] ?? []].flat();

/**
 * One spelling for each set of filters, so that they share a cache entry, without whatever a
 * mangled link holds that the server would refuse.
 */
export function tidy(params: ListingParams = {}): ListingParams {
  const filters: ListingParams = {};
  const q = typeof params.q === 'string' && params.q.trim().slice(0, LIMITS.searchLength);
  if (q) filters.q = q;
  for (const facet of FACETS) {
    const values = chosen(params, facet).filter(
      (value) =>
        value?.trim() &&
        value.length <= LIMITS.nameLength &&
        (CLOSED_LISTS[facet]?.includes(value) ?? true),
    );
    if (values.length) filters[facet] = [...new Set(values)].sort();
  }
  for (const bound of BOUNDS) {
    if (/^\d{1,12}$/.test(params[bound] ?? '')) filters[bound] = params[bound];
  }
  if (params.inStock === 'true') filters.inStock = 'true';
  if (SORTS.some((sort) => sort === params.sort)) filters.sort = params.sort;
  return filters;
}

export const change = (filters: ListingParams, changes: ListingParams) =>
  tidy({ ...filters, ...changes });

export function toggle(filters: ListingParams, facet: Facet, value: string): ListingParams {
  const values = chosen(filters, facet);
  const next = values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
  return change(filters, { [facet]: next });
}

/** Drops the filters that belong to the department being left, which could only match nothing. */
export function inDepartment(filters: ListingParams, department: string | undefined) {
  const ofDepartment = ['collection', 'category', ...RUG_FACETS];
  return change(filters, {
    ...Object.fromEntries(ofDepartment.map((facet) => [facet, []])),
    department,
  });
}

/** Keeps where the buyer is: the department, the search and the order. */
export const cleared = ({ department, q, sort }: ListingParams) => tidy({ department, q, sort });

/** The departments that the results come from, whether the buyer chose one or searched their way there. */
function departmentsOf(filters: ListingParams, facets?: Facets) {
  const picked = chosen(filters, 'department');
  const found = picked.length > 0 ? picked : facets?.department.map(({ value }) => value);
  return DEPARTMENTS.filter((key) => !found?.length || found.includes(key));
}

export const offersRugFilters = (filters: ListingParams, facets?: Facets) =>
  departmentsOf(filters, facets).join() === 'rugs' ||
  RUG_FACETS.some((facet) => chosen(filters, facet).length > 0);

/** What a range is called for these results: a rug has a length where a sofa has a depth. */
export function rangeName(range: Range, filters: ListingParams, facets?: Facets) {
  if (range !== 'LengthCm') return range;
  const categories = filters.category ? chosen(filters, 'category') : [''];
  const [meaning, ...others] = departmentsOf(filters, facets).flatMap((department) =>
    categories.map((category) => lengthMeaning({ department, category })),
  );
  return meaning && others.every((other) => other === meaning) ? meaning : range;
}
