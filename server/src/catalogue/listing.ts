import type { Listing, ListingQuery } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import type { Hit } from '../search';
import { filterProducts } from './filter';
import * as layout from './filterTable';
import { countShared, forEachSlot, hasSlot } from './slotSet';
import { VariantFilter } from './variantFilter';

const { FIRST_VARIANT, HIGHEST_PRICE, LOWEST_PRICE, PRICE, SEQ, STOCK, VARIANT_CELLS } = layout;

/**
 * Each match gets one number that orders it, with the newer product first among equals. The last
 * one of a page is the cursor, so a deep page costs what the first does and a new product repeats
 * no card.
 */
const TIES = 1e7;
const sortKey = (rank: number, seq: number) => rank * TIES + (TIES - 1 - (seq % TIES));

const SCORE_STEPS = 100;

function relevanceRank(score: number, inStock: boolean): number {
  const merit = 2 * Math.round(score * SCORE_STEPS) + Number(inStock);
  return LIMITS.priceCents - 1 - Math.min(Math.max(merit, 0), LIMITS.priceCents - 1);
}

/** The matches with the lowest keys, in order. */
class Leaders {
  readonly entries: { key: number; slot: number; hit?: Hit }[] = [];
  /** A key must be below this to get in. */
  worst = Infinity;

  constructor(private readonly size: number) {}

  add(key: number, slot: number, hit?: Hit): void {
    const { entries } = this;
    const entry = { key, slot, hit };
    let at = Math.min(entries.length, this.size - 1);
    for (let before; at > 0 && (before = entries[at - 1]) && before.key > key; at--) {
      entries[at] = before;
    }
    entries[at] = entry;
    this.worst = entries[this.size - 1]?.key ?? Infinity;
  }
}

interface Order {
  rank(slot: number, hit?: Hit): number;
  /** The lowest that the rank can be, known without choosing a variant. */
  atBest(slot: number, hit?: Hit): number;
}

function orderOf(
  table: layout.FilterTable,
  variants: VariantFilter,
  sort?: ListingQuery['sort'],
): Order {
  const cell = (slot: number, column: number) =>
    table.cells[(table.starts[slot] ?? 0) + column] ?? 0;
  const onCard = (slot: number, column: number, hit?: Hit) =>
    cell(slot, FIRST_VARIANT + VARIANT_CELLS * variants.cardVariant(slot, hit?.variants) + column);
  const age = (slot: number) => LIMITS.priceCents - 1 - Math.floor(cell(slot, SEQ) / TIES);

  switch (sort) {
    case 'newest':
      return { rank: age, atBest: age };
    case 'price_asc':
      return {
        rank: (slot, hit) => onCard(slot, PRICE, hit) - 1,
        atBest: (slot) => cell(slot, LOWEST_PRICE) - 1,
      };
    case 'price_desc':
      return {
        rank: (slot, hit) => LIMITS.priceCents - onCard(slot, PRICE, hit),
        atBest: (slot) => LIMITS.priceCents - cell(slot, HIGHEST_PRICE),
      };
    default:
      return {
        rank: (slot, hit) => relevanceRank(hit?.score ?? 0, onCard(slot, STOCK, hit) > 0),
        atBest: (_slot, hit) => relevanceRank(hit?.score ?? 0, true),
      };
  }
}

/** A page of the products that pass the filters, among a search's hits if there are any. */
export function listProducts(
  table: layout.FilterTable,
  query: ListingQuery,
  hits?: Hit[],
): Listing {
  const { cells, starts, products } = table;
  const { limit, cursor = -1, sort = hits ? undefined : 'newest' } = query;
  const variants = new VariantFilter(table, query);
  const { matches, facets } = filterProducts(table, query, variants, hits);

  const order = orderOf(table, variants, sort);
  const leaders = new Leaders(limit + 1);
  const consider = (slot: number, hit?: Hit) => {
    const seq = cells[(starts[slot] ?? 0) + SEQ] ?? 0;
    if (sortKey(order.atBest(slot, hit), seq) >= leaders.worst) return;
    const key = sortKey(order.rank(slot, hit), seq);
    if (key > cursor && key < leaders.worst) leaders.add(key, slot, hit);
  };
  // Backwards, since later slots are newer and so fill the page at once.
  if (!hits) forEachSlot(matches, consider);
  for (const hit of hits?.toReversed() ?? [])
    if (hasSlot(matches, hit.slot)) consider(hit.slot, hit);

  const page = leaders.entries.slice(0, limit);
  return {
    items: page
      .map(({ slot, hit }) => products[slot]?.card(variants.cardVariant(slot, hit?.variants)))
      .filter((card) => card !== undefined),
    total: countShared(matches, matches),
    nextCursor: leaders.entries.length > limit ? String(page.at(-1)?.key) : undefined,
    facets,
  };
}
