import type { Card, ListingQuery } from '@showroom/domain/api/catalogue';
import type { Page } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import type { Hit } from '../search';
import * as layout from './filterTable';
import type { VariantFilter } from './variantFilter';

const { FIRST_VARIANT, HIGHEST_PRICE, LOWEST_PRICE, PRICE, SEQ, STOCK, VARIANT_CELLS } = layout;

// Numbers, since the order is looked at for every match.
const ORDER = { newest: 0, price_asc: 1, price_desc: 2, best: 3, inStockFirst: 4 } as const;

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
  /** One more than a page, to know whether another follows. */
  private readonly leaders: { key: number; slot: number; hit?: Hit }[] = [];
  /** A key must be below this to get in. */
  private worst = Infinity;
  private readonly order: (typeof ORDER)[keyof typeof ORDER];

  constructor(
    private readonly table: layout.FilterTable,
    private readonly variants: VariantFilter,
    private readonly query: ListingQuery,
    sort: keyof typeof ORDER,
  ) {
    this.order = ORDER[sort];
  }

  offer(slot: number, hit?: Hit): void {
    const start = this.table.starts[slot] ?? 0;
    // Most matches lose even at their best, and are spared the choice of a variant.
    if (this.keyFor(start, undefined, hit) >= this.worst) return;
    const position = this.variants.cardVariant(slot, hit?.variants);
    const key = this.keyFor(start, start + FIRST_VARIANT + position * VARIANT_CELLS, hit);
    const { cursor = -1, limit } = this.query;
    if (key <= cursor || key >= this.worst) return;

    const { leaders } = this;
    let at = Math.min(leaders.length, limit);
    for (let ahead; at > 0 && (ahead = leaders[at - 1]) && ahead.key > key; at--)
      leaders[at] = ahead;
    leaders[at] = { key, slot, hit };
    this.worst = leaders[limit]?.key ?? Infinity;
  }

  page(): Page<Card> {
    const { leaders, table, variants } = this;
    const shown = leaders.slice(0, this.query.limit);
    return {
      items: shown
        .map(({ slot, hit }) =>
          table.products[slot]?.card(variants.cardVariant(slot, hit?.variants)),
        )
        .filter((card) => card !== undefined),
      nextCursor: leaders.length > shown.length ? String(shown.at(-1)?.key) : undefined,
    };
  }

  /** The key with the variant whose cells start at `variant`; with none, the lowest it can be. */
  private keyFor(start: number, variant: number | undefined, hit?: Hit): number {
    const { cells } = this.table;
    const seq = cells[start + SEQ] ?? 0;
    switch (this.order) {
      case ORDER.newest:
        return RANKS * TIES - 1 - seq;
      case ORDER.price_asc:
        return keyOf((cells[variant ? variant + PRICE : start + LOWEST_PRICE] ?? 0) - 1, seq);
      case ORDER.price_desc:
        return keyOf(RANKS - (cells[variant ? variant + PRICE : start + HIGHEST_PRICE] ?? 0), seq);
      case ORDER.inStockFirst:
        return keyOf(Number(!!variant && cells[variant + STOCK] === 0), seq);
      case ORDER.best:
        return keyOf(relevanceRank(hit, !variant || cells[variant + STOCK] !== 0), seq);
    }
  }
}
