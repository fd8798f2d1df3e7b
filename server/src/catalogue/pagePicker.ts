import type { Card, ListingQuery } from '@showroom/domain/api/catalogue';
import type { Page } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import type { Hit } from '../search';
import type { FilterTable } from './filterTable';
import type { VariantFilter } from './variantFilter';

// Numbers, since the order is looked at for every match.
const ORDER = { newest: 0, price_asc: 1, price_desc: 2, best: 3, inStockFirst: 4 } as const;

const AT_BEST = -1;

const RANKS = LIMITS.priceCents;
const TIES = 1e7;
const SCORE_STEPS = 100;

/** The newer product comes first among those of one rank. */
const keyOf = (rank: number, seq: number) => rank * TIES + (TIES - 1 - (seq % TIES));

function relevanceRank(hit: Hit | undefined, inStock: boolean): number {
  const merit = 2 * Math.round((hit?.score ?? 0) * SCORE_STEPS) + Number(inStock);
  return RANKS - 1 - Math.min(Math.max(merit, 0), RANKS - 1);
}

/**
 * Keeps one page of the matches offered to it. Each match gets a key, one number that orders it,
 * and a page's last key is the cursor, so a product added meanwhile repeats no card.
 */
export class PagePicker {
  // The leaders, in order: one more than a page, to know whether another follows.
  private readonly keys: number[] = [];
  private readonly rows: number[] = [];
  /** A key must be below this to get in. */
  private worst = Infinity;
  private readonly order: (typeof ORDER)[keyof typeof ORDER];

  constructor(
    private readonly table: FilterTable,
    private readonly variants: VariantFilter,
    private readonly query: ListingQuery,
    sort: keyof typeof ORDER,
  ) {
    this.order = ORDER[sort];
  }

  offer(slot: number, hit?: Hit): void {
    // Most matches lose even at their best, and are spared the choice of a variant.
    if (this.keyFor(slot, AT_BEST, hit) >= this.worst) return;
    const row = this.variants.cardRow(slot, hit?.variants);
    const key = this.keyFor(slot, row, hit);
    const { cursor = -1, limit } = this.query;
    if (key <= cursor || key >= this.worst) return;

    const { keys, rows } = this;
    let at = Math.min(keys.length, limit);
    for (; at > 0 && (keys[at - 1] ?? 0) > key; at--) {
      keys[at] = keys[at - 1] ?? 0;
      rows[at] = rows[at - 1] ?? 0;
    }
    keys[at] = key;
    rows[at] = row;
    if (keys.length > limit) this.worst = keys[limit] ?? Infinity;
  }

  page(): Page<Card> {
    const { limit } = this.query;
    return {
      items: this.rows.slice(0, limit).map((row) => this.table.cardAt(row)),
      nextCursor: this.keys.length > limit ? String(this.keys[limit - 1]) : undefined,
    };
  }

  /** The key with the variant of a row on its card; `AT_BEST`, the lowest that it can be. */
  private keyFor(slot: number, row: number, hit?: Hit): number {
    const { bySlot, byRow } = this.table;
    const seq = bySlot.seq[slot] ?? 0;
    const atBest = row === AT_BEST;
    switch (this.order) {
      case ORDER.newest:
        return RANKS * TIES - 1 - seq;
      case ORDER.price_asc:
        return keyOf(((atBest ? bySlot.lowestPrice[slot] : byRow.price[row]) ?? 0) - 1, seq);
      case ORDER.price_desc:
        return keyOf(RANKS - ((atBest ? bySlot.highestPrice[slot] : byRow.price[row]) ?? 0), seq);
      case ORDER.inStockFirst:
        return keyOf(Number(!atBest && byRow.stock[row] === 0), seq);
      case ORDER.best:
        return keyOf(relevanceRank(hit, atBest || byRow.stock[row] !== 0), seq);
    }
  }
}
