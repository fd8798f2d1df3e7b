import type { Listing, ListingQuery } from '@showroom/domain/api/catalogue';
import { type Facet, FACETS } from '@showroom/domain/listing';
import type { Hit } from '../search';
import type { FacetValue, FilterTable } from './filterTable';
import {
  addAll,
  addSlot,
  countShared,
  keepShared,
  type SlotSet,
  SlotSetPool,
  wordsFor,
} from './slotSet';
import type { VariantFilter } from './variantFilter';

const pool = new SlotSetPool();

/** The products that pass every filter, and each facet's counts. The set holds until the next call. */
export function filterProducts(
  table: FilterTable,
  query: ListingQuery,
  variants: VariantFilter,
  hits?: Hit[],
): { matches: SlotSet; facets: Listing['facets'] } {
  pool.reset(wordsFor(table.products.length));
  const candidates = pool.empty();
  if (hits) for (const { slot } of hits) addSlot(candidates, slot);
  else addAll(candidates, table.listed);

  // Within bounds, a colour counts only where a variant of that colour is itself within them.
  let byColour: SlotSet[] | undefined;
  if (variants.isBounded) {
    byColour = Array.from({ length: table.facets.colour.size + 1 }, () => pool.empty());
    variants.sortByColour(byColour);
    const inAnyColour = pool.empty();
    for (const set of byColour) addAll(inAnyColour, set);
    keepShared(candidates, inAnyColour);
  }
  const slotsOf = (facet: Facet, { number, slots }: FacetValue) =>
    (facet === 'colour' && byColour?.[number]) || slots;

  const allowed = new Map<Facet, SlotSet>();
  for (const facet of FACETS) {
    const chosen = query[facet];
    if (!chosen) continue;
    const set = pool.empty();
    for (const name of chosen) {
      const value = table.valueNamed(facet, name);
      if (value) addAll(set, slotsOf(facet, value));
    }
    allowed.set(facet, set);
  }
  const passingAllBut = (ignored?: Facet) => {
    const passing = pool.empty();
    passing.set(candidates);
    for (const [facet, set] of allowed) if (facet !== ignored) keepShared(passing, set);
    return passing;
  };

  const matches = passingAllBut();
  const facets = {} as Listing['facets'];
  for (const facet of FACETS) {
    const among = allowed.has(facet) ? passingAllBut(facet) : matches;
    facets[facet] = [];
    for (const value of table.facets[facet].values()) {
      const count = countShared(among, slotsOf(facet, value));
      if (count > 0) facets[facet].push({ value: value.value, count });
    }
  }
  return { matches, facets };
}
