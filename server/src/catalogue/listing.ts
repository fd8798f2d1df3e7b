import type { Listing, ListingQuery } from '@showroom/domain/api/catalogue';
import type { Hit } from '../search';
import { filterProducts } from './filter';
import type { FilterTable } from './filterTable';
import { PagePicker } from './pagePicker';
import { countShared, hasSlot, slotBelow } from './slotSet';
import { VariantFilter } from './variantFilter';

/** A page of the products that pass the filters, among a search's hits if there are any. */
export function listProducts(table: FilterTable, query: ListingQuery, hits?: Hit[]): Listing {
  const variants = new VariantFilter(table, query);
  const { matches, facets } = filterProducts(table, query, variants, hits);

  // Backwards, since later slots are newer and so fill the page at once.
  const picker = new PagePicker(
    table,
    variants,
    query,
    query.sort ?? (hits ? 'best' : 'inStockFirst'),
  );
  if (hits) {
    for (const hit of hits.toReversed())
      if (hasSlot(matches, hit.slot)) picker.offer(hit.slot, hit);
  } else {
    for (let slot = table.products.length; (slot = slotBelow(matches, slot)) >= 0;)
      picker.offer(slot);
  }
  return { total: countShared(matches, matches), facets, ...picker.page() };
}
