import type { Listing, ListingQuery } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import type { Hit } from '../search';
import { Filter, NO_MATCH } from './filter';
import {
  FIRST_VARIANT,
  type FilterTable,
  PRICE,
  type Row,
  STOCK,
  VARIANT_CELLS,
} from './filterTable';

/**
 * Each match gets one number that orders it, with the newer product first among equals. The last
 * one of a page is the cursor, so a deep page costs what the first does and a new product repeats
 * no card.
 */
const TIES = 1e7;
const LAST_KEY = LIMITS.priceCents * TIES - 1;
const sortKey = (rank: number, seq: number) => rank * TIES + (TIES - 1 - (seq % TIES));

const SCORE_STEPS = 100;

function relevanceRank(score: number, inStock: boolean): number {
  const merit = 2 * Math.round(score * SCORE_STEPS) + Number(inStock);
  return LIMITS.priceCents - 1 - Math.min(Math.max(merit, 0), LIMITS.priceCents - 1);
}

/** The matches with the lowest keys, in order. */
class Leaders {
  readonly entries: { key: number; row: Row; position: number }[] = [];
  private worst = Infinity;

  constructor(private readonly size: number) {}

  offer(key: number, row: Row, position: number): void {
    if (key >= this.worst) return;
    const { entries } = this;
    const entry = { key, row, position };
    let at = Math.min(entries.length, this.size - 1);
    for (let before; at > 0 && (before = entries[at - 1]) && before.key > key; at--) {
      entries[at] = before;
    }
    entries[at] = entry;
    this.worst = entries[this.size - 1]?.key ?? Infinity;
  }
}

/** A page of the products that pass the filters, among a search's hits if there are any. */
export function listProducts(table: FilterTable, query: ListingQuery, hits?: Hit[]): Listing {
  const { cells, rows } = table;
  const { limit, cursor = -1, sort = hits ? 'relevance' : 'newest' } = query;
  const filter = new Filter(table, query);
  const leaders = new Leaders(limit + 1);
  let total = 0;

  // Backwards, since later rows are newer and so fill the page at once.
  for (let at = (hits ?? rows).length - 1; at >= 0; at--) {
    const hit = hits?.[at];
    const row = hit ? table.rowOf(hit.productId) : rows[at];
    const position = row ? filter.match(row, hit?.variantIds) : NO_MATCH;
    if (!row || position === NO_MATCH) continue;
    total++;

    const variant = row.start + FIRST_VARIANT + position * VARIANT_CELLS;
    const price = cells[variant + PRICE] ?? 0;
    let key;
    if (sort === 'newest') key = LAST_KEY - row.seq;
    else if (sort === 'price_asc') key = sortKey(price - 1, row.seq);
    else if (sort === 'price_desc') key = sortKey(LIMITS.priceCents - price, row.seq);
    else key = sortKey(relevanceRank(hit?.score ?? 0, cells[variant + STOCK] !== 0), row.seq);
    if (key > cursor) leaders.offer(key, row, position);
  }

  const page = leaders.entries.slice(0, limit);
  return {
    items: page.map(({ row, position }) => row.product.card(position)),
    total,
    nextCursor: leaders.entries.length > limit ? String(page.at(-1)?.key) : undefined,
    facets: filter.facets(),
  };
}
