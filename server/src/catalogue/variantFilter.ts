import type { ListingQuery } from '@showroom/domain/api/catalogue';
import { cardRank, WORST_CARD_RANK } from '@showroom/domain/variantChoice';
import * as layout from './filterTable';
import { addSlot, slotBelow, type SlotSet } from './slotSet';

const { COLOUR, FIRST_VARIANT, LENGTH, PRICE, STOCK, VARIANT_CELLS, VARIANT_COUNT, WIDTH } = layout;

const NOT_ASKED_FOR = WORST_CARD_RANK + 1;
const UNBOUNDED = 2 ** 30 - 1;

/** The filters that one and the same variant must pass: stock, price, size and colour. */
export class VariantFilter {
  /** Whether any filter but colour is set. */
  readonly isBounded: boolean;
  private readonly bounds;
  private readonly colours?: (number | undefined)[];

  constructor(
    private readonly table: layout.FilterTable,
    query: ListingQuery,
  ) {
    const least = (bound = 0) => Math.min(bound, UNBOUNDED);
    const most = (bound = UNBOUNDED) => least(bound);
    // A piece with no such dimension passes no bound on it.
    const leastSize = (min?: number, max?: number) =>
      Math.max(least(min), Number(max !== undefined));
    this.bounds = {
      minStock: query.inStock ? 1 : 0,
      minPrice: least(query.minPriceCents),
      minWidth: leastSize(query.minWidthCm, query.maxWidthCm),
      minLength: leastSize(query.minLengthCm, query.maxLengthCm),
      maxPrice: most(query.maxPriceCents),
      maxWidth: most(query.maxWidthCm),
      maxLength: most(query.maxLengthCm),
    };
    const { maxPrice, maxWidth, maxLength, ...lower } = this.bounds;
    this.isBounded =
      Math.min(maxPrice, maxWidth, maxLength) < UNBOUNDED || Object.values(lower).some(Boolean);
    this.colours = query.colour?.map((colour) => table.valueNamed('colour', colour)?.number);
  }

  /** Adds each product to the set of every colour in which it has a variant within the bounds. */
  sortByColour(products: SlotSet, byColour: SlotSet[]): void {
    const { cells, starts } = this.table;
    for (let slot = starts.length; (slot = slotBelow(products, slot)) >= 0;) {
      const start = starts[slot] ?? 0;
      const end = start + FIRST_VARIANT + VARIANT_CELLS * (cells[start + VARIANT_COUNT] ?? 0);
      for (let at = start + FIRST_VARIANT; at < end; at += VARIANT_CELLS) {
        const set = this.isWithinBounds(at) && byColour[cells[at + COLOUR] ?? 0];
        if (set) addSlot(set, slot);
      }
    }
  }

  /** The position of the variant on a matching product's card. Those a search asked for go first. */
  cardVariant(slot: number, askedFor?: number[]): number {
    const { cells, starts } = this.table;
    const start = starts[slot] ?? 0;
    let best = 0;
    let bestRank = UNBOUNDED;
    for (let position = 0; position < (cells[start + VARIANT_COUNT] ?? 0); position++) {
      const at = start + FIRST_VARIANT + position * VARIANT_CELLS;
      if (!this.isWithinBounds(at) || this.colours?.includes(cells[at + COLOUR]) === false)
        continue;
      let rank = cardRank(cells[at + PRICE] ?? 0, cells[at + STOCK] ?? 0);
      if (askedFor && !askedFor.includes(position)) rank += NOT_ASKED_FOR;
      if (rank >= bestRank) continue;
      best = position;
      bestRank = rank;
    }
    return best;
  }

  private isWithinBounds(at: number): boolean {
    const { bounds } = this;
    const { cells } = this.table;
    const price = cells[at + PRICE] ?? 0;
    const width = cells[at + WIDTH] ?? 0;
    const length = cells[at + LENGTH] ?? 0;
    // Any bound that is broken gives a negative margin, whose sign survives the "or".
    const margins =
      ((cells[at + STOCK] ?? 0) - bounds.minStock) |
      (price - bounds.minPrice) |
      (bounds.maxPrice - price) |
      (width - bounds.minWidth) |
      (bounds.maxWidth - width) |
      (length - bounds.minLength) |
      (bounds.maxLength - length);
    return margins >= 0;
  }
}
