import type { Listing, ListingQuery } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import type { Hit } from '../search';
import { Filter, NO_MATCH } from './filter';
import { FIRST_VARIANT, type FilterTable, PRICE, SEQ, STOCK, VARIANT_CELLS } from './filterTable';

/**
 * Each match gets one number that orders it, with the newer product first among equals. The last
 * one of a page is the cursor, so a deep page costs what the first does and a new product repeats
 * no card.
 */
const TIES = 1e7;
const sortKey = (rank: number, seq: number) => rank * TIES + (TIES - 1 - (seq % TIES));

const PRICE_DIRECTION = { newest: 0, price_asc: 1, price_desc: -1 };
const SCORE_STEPS = 100;

function relevanceRank(score: number, inStock: boolean): number {
  const merit = 2 * Math.round(score * SCORE_STEPS) + Number(inStock);
  return LIMITS.priceCents - 1 - Math.min(Math.max(merit, 0), LIMITS.priceCents - 1);
}

/** The matches with the lowest keys, in order. */
class Leaders {
  readonly entries: { key: number; slot: number; position: number }[] = [];
  /** A key must be below this to get in. */
  worst = Infinity;

  constructor(private readonly size: number) {}

  add(key: number, slot: number, position: number): void {
    const { entries } = this;
    const entry = { key, slot, position };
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
  const { cells, starts, products } = table;
  const { limit, cursor = -1, sort } = query;
  const byPrice = PRICE_DIRECTION[sort ?? 'newest'];
  const firstPriceRank = byPrice > 0 ? -1 : LIMITS.priceCents;
  const filter = new Filter(table, query);
  const leaders = new Leaders(limit + 1);
  let total = 0;

  // Backwards, since later slots are newer and so fill the page at once.
  for (let at = (hits ?? starts).length - 1; at >= 0; at--) {
    const hit = hits?.[at];
    const slot = hit ? hit.slot : at;
    const start = starts[slot] ?? 0;
    const position = filter.match(start, hit?.variants);
    if (position === NO_MATCH) continue;
    total++;

    const variant = start + FIRST_VARIANT + position * VARIANT_CELLS;
    const seq = cells[start + SEQ] ?? 0;
    let rank = LIMITS.priceCents - 1 - Math.floor(seq / TIES);
    if (byPrice) rank = firstPriceRank + byPrice * (cells[variant + PRICE] ?? 0);
    else if (hit && !sort) rank = relevanceRank(hit.score, cells[variant + STOCK] !== 0);
    const key = sortKey(rank, seq);
    if (key > cursor && key < leaders.worst) leaders.add(key, slot, position);
  }

  const page = leaders.entries.slice(0, limit);
  return {
    items: page.flatMap(({ slot, position }) => products[slot]?.card(position) ?? []),
    total,
    nextCursor: leaders.entries.length > limit ? String(page.at(-1)?.key) : undefined,
    facets: filter.facets(),
  };
}
