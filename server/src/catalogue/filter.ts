import { FACETS, type Listing, type ListingQuery } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import * as layout from './filterTable';

const { COLOUR, FIRST_VARIANT, LENGTH, PRICE, SEQ, STOCK, VARIANT_CELLS, VARIANT_COUNT, WIDTH } =
  layout;

export type Filters = Omit<ListingQuery, 'q' | 'sort' | 'limit' | 'cursor'>;

export const NO_MATCH = -1;
const SOLD_OUT = LIMITS.priceCents + 1;
const NOT_ASKED_FOR = 2 * SOLD_OUT;
const UNBOUNDED = 2 ** 30 - 1;

const bound = (value: number | undefined, otherwise: number) =>
  Math.min(value ?? otherwise, UNBOUNDED);

/** A card shows the variant of the lowest rank: the cheapest, and one in stock if there is any. */
export const rankOf = (priceCents: number, stock: number) =>
  stock > 0 ? priceCents : priceCents + SOLD_OUT;

/** One request's filters. It counts the facets of the rows that it is asked about. */
export class Filter {
  private readonly cells: Int32Array;
  /** By value number: 1 where its facet is filtered and the value is not among those chosen. */
  private readonly refused: Uint8Array;
  private readonly counts: Int32Array;
  /** By colour: the last row counted, so that a product counts once however many sizes it has. */
  private readonly countedAt: Int32Array;
  private readonly filtered: number[] = [];
  private readonly bounds;

  constructor(
    private readonly table: layout.FilterTable,
    filters: Filters,
  ) {
    this.cells = table.cells;
    this.refused = new Uint8Array(table.valueCount);
    this.counts = new Int32Array(table.valueCount);
    this.countedAt = new Int32Array(table.valueCount).fill(-1);
    for (const facet of FACETS) {
      const chosen: string[] | undefined = filters[facet];
      if (!chosen) continue;
      for (const [value, number] of table.values[facet]) {
        if (!chosen.includes(value)) this.refused[number] = 1;
      }
      if (facet !== 'colour') this.filtered.push(layout.PRODUCT_FACETS.indexOf(facet));
    }
    // A product with no value for a filtered facet does not match it.
    this.refused[layout.NONE] = 1;
    this.bounds = {
      minStock: filters.inStock ? 1 : 0,
      minPrice: bound(filters.minPriceCents, 0),
      maxPrice: bound(filters.maxPriceCents, UNBOUNDED),
      minWidth: bound(filters.minWidthCm, 0),
      maxWidth: bound(filters.maxWidthCm, UNBOUNDED),
      minLength: bound(filters.minLengthCm, 0),
      maxLength: bound(filters.maxLengthCm, UNBOUNDED),
    };
  }

  /**
   * The position of the variant that the row's card shows, or NO_MATCH. One variant must pass
   * every filter. Among those, the ones that a search asked for come first.
   */
  match(start: number, askedFor?: number[]): number {
    const { cells, refused, counts, countedAt, filtered, bounds } = this;

    let missed = NO_MATCH;
    for (const column of filtered) {
      const value = cells[start + column] ?? 0;
      if (!refused[value]) continue;
      if (missed !== NO_MATCH) return NO_MATCH;
      missed = value;
    }

    let best = NO_MATCH;
    let bestRank = UNBOUNDED;
    const variants = cells[start + VARIANT_COUNT] ?? 0;
    for (let position = 0, at = start + FIRST_VARIANT; position < variants; position++) {
      const colour = cells[at + COLOUR] ?? 0;
      const price = cells[at + PRICE] ?? 0;
      const stock = cells[at + STOCK] ?? 0;
      const width = cells[at + WIDTH] ?? 0;
      const length = cells[at + LENGTH] ?? 0;
      at += VARIANT_CELLS;
      if (stock < bounds.minStock || price < bounds.minPrice || price > bounds.maxPrice) continue;
      if (width < bounds.minWidth || width > bounds.maxWidth) continue;
      if (length < bounds.minLength || length > bounds.maxLength) continue;

      if (missed === NO_MATCH && countedAt[colour] !== start) {
        countedAt[colour] = start;
        counts[colour] = (counts[colour] ?? 0) + 1;
      }
      if (refused[colour]) continue;
      // Failing one facet alone, it counts under that facet and nowhere else.
      if (missed !== NO_MATCH) {
        counts[missed] = (counts[missed] ?? 0) + 1;
        return NO_MATCH;
      }

      let rank = rankOf(price, stock);
      if (askedFor && !askedFor.includes(position)) {
        rank += NOT_ASKED_FOR;
      }
      if (rank < bestRank) {
        best = position;
        bestRank = rank;
      }
    }

    if (best === NO_MATCH) return NO_MATCH;
    for (let column = 0; column < SEQ; column++) {
      const value = cells[start + column] ?? 0;
      counts[value] = (counts[value] ?? 0) + 1;
    }
    return best;
  }

  facets(): Listing['facets'] {
    const facets: Partial<Listing['facets']> = {};
    for (const facet of FACETS) {
      const counted: Listing['facets'][typeof facet] = (facets[facet] = []);
      this.table.values[facet].forEach((number, value) => {
        const count = this.counts[number];
        if (count) counted.push({ value, count });
      });
    }
    return facets as Listing['facets'];
  }
}
