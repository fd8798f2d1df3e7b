import type { ListingQuery } from '@showroom/domain/api/catalogue';
import { cardRank, WORST_CARD_RANK } from '@showroom/domain/variantChoice';
import { VACANT, type FilterTable } from './filterTable';
import { addSlot, hasSlot, keepWithin, SlotSetPool, wordsFor, type SlotSet } from './slotSet';

const NOT_ASKED_FOR = WORST_CARD_RANK + 1;
const UNBOUNDED = 2 ** 30 - 1;

const pool = new SlotSetPool();

/** The rows that pass the bounds on stock, price and size, or nothing if there are no bounds. */
function rowsWithin({ byRow }: FilterTable, query: ListingQuery): SlotSet | undefined {
  let rows: SlotSet | undefined;
  function keep(column: number[], least = 0, most = UNBOUNDED) {
    if (least === 0 && most === UNBOUNDED) return;
    rows ??= pool.empty().fill(-1);
    keepWithin(rows, column, Math.min(least, UNBOUNDED), Math.min(most, UNBOUNDED));
  }
  // A piece with no such dimension passes no bound on it.
  const keepSize = (column: number[], least = 0, most?: number) =>
    keep(column, Math.max(least, Number(most !== undefined)), most);

  pool.reset(wordsFor(byRow.slot.length));
  keep(byRow.stock, query.inStock ? 1 : 0);
  keep(byRow.price, query.minPriceCents, query.maxPriceCents);
  keepSize(byRow.width, query.minWidthCm, query.maxWidthCm);
  keepSize(byRow.length, query.minLengthCm, query.maxLengthCm);
  return rows;
}

/**
 * The filters that one and the same variant must pass: stock, price, size and colour. It holds until
 * the next one is made.
 */
export class VariantFilter {
  private readonly within?: SlotSet;
  private readonly colours?: (number | undefined)[];

  constructor(
    private readonly table: FilterTable,
    query: ListingQuery,
  ) {
    this.within = rowsWithin(table, query);
    this.colours = query.colour?.map((colour) => table.valueNamed('colour', colour)?.number);
  }

  /** Whether any filter but colour is set. */
  get isBounded(): boolean {
    return this.within !== undefined;
  }

  /** Adds each product to the set of every colour in which it has a variant within the bounds. */
  sortByColour(byColour: SlotSet[]): void {
    const { slot: slots, colour: colours } = this.table.byRow;
    const { within } = this;
    for (let word = 0; within && word < within.length; word++) {
      for (let bits = within[word] ?? 0; bits !== 0; bits &= bits - 1) {
        const row = (word << 5) + 31 - Math.clz32(bits & -bits);
        const slot = slots[row] ?? VACANT;
        const set = slot !== VACANT && byColour[colours[row] ?? 0];
        if (set) addSlot(set, slot);
      }
    }
  }

  /** The row of the variant on a matching product's card. Those a search asked for go first. */
  cardRow(slot: number, askedFor?: number[]): number {
    const { within, colours } = this;
    const { bySlot, byRow } = this.table;
    const first = bySlot.firstRow[slot] ?? 0;
    let best = first;
    let bestRank = UNBOUNDED;
    for (let row = first, end = first + (bySlot.rows[slot] ?? 0); row < end; row++) {
      if (within && !hasSlot(within, row)) continue;
      if (colours && !colours.includes(byRow.colour[row])) continue;
      let rank = cardRank(byRow.price[row] ?? 0, byRow.stock[row] ?? 0);
      if (askedFor && !askedFor.includes(row - first)) rank += NOT_ASKED_FOR;
      if (rank >= bestRank) continue;
      best = row;
      bestRank = rank;
    }
    return best;
  }
}
