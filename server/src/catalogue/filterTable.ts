import type { Card } from '@showroom/domain/api/catalogue';
import { LIMITS } from '@showroom/domain/limits';
import { type Facet, FACETS } from '@showroom/domain/listing';
import { spellingKey } from '@showroom/domain/spelling';
import type { ShownProduct } from './shown';
import { addSlot, removeSlot, type SlotSet, wordsFor } from './slotSet';

/** For a colour or a dimension that the variant does not have. */
const NOT_GIVEN = 0;

export const VACANT = -1;

const columnsOf = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, [] as number[]])) as Record<Name, number[]>;

export interface FacetValue {
  value: string;
  /** Its place among its facet's values, from 1. */
  number: number;
  /** The listed products that have it. For a colour, on any variant. */
  slots: SlotSet;
}

function valuesOf({ stored, variants }: ShownProduct, facet: Facet) {
  if (facet === 'colour') return new Set(variants.flatMap(({ colour }) => colour ?? []));
  const value = facet === 'collection' ? stored.collection?.nameAr : stored[facet];
  return value ? [value] : [];
}

function enlarged(set: SlotSet, words: number): SlotSet {
  const larger = new Int32Array(words);
  larger.set(set);
  return larger;
}

/**
 * All that filters and sorting look at, packed into bits and integers. A product is known by its
 * slot, which is the order that it was first seen in. Its variants have neighbouring rows.
 */
export class FilterTable {
  readonly products: ShownProduct[] = [];
  listed: SlotSet = new Int32Array(1);
  /** Each facet's values, in the order first seen. */
  readonly facets = Object.fromEntries(FACETS.map((facet) => [facet, new Map()])) as Record<
    Facet,
    Map<string, FacetValue>
  >;
  /** By facet and `spellingKey`, under former names too. */
  private readonly spellings = new Map<string, FacetValue>();
  readonly bySlot = columnsOf('seq', 'lowestPrice', 'highestPrice', 'firstRow', 'rows', 'room');
  /** A row that holds no variant now has the slot `VACANT`. */
  readonly byRow = columnsOf('slot', 'colour', 'price', 'stock', 'width', 'length');
  private readonly slots = new Map<string, number>();

  productOf(id: string): ShownProduct | undefined {
    const slot = this.slots.get(id);
    return slot === undefined ? undefined : this.products[slot];
  }

  cardAt(row: number): Card {
    const slot = this.byRow.slot[row] ?? VACANT;
    const product = this.products[slot];
    if (!product) throw new RangeError(`Row ${row} holds no variant`);
    return product.card(row - (this.bySlot.firstRow[slot] ?? 0));
  }

  /** The value that a query means, however it is spelled. */
  valueNamed(facet: Facet, typed: string): FacetValue | undefined {
    return this.spellings.get(`${facet} ${spellingKey(typed)}`);
  }

  /** Gives the product's slot. */
  put(product: ShownProduct): number {
    const slot = this.slots.get(product.stored.id) ?? this.newSlot(product.stored.id);
    const before = this.products[slot];
    if (before) for (const set of this.setsOf(before)) removeSlot(set, slot);
    for (const set of this.setsOf(product)) addSlot(set, slot);
    this.products[slot] = product;
    this.writeColumns(slot, product);
    this.learnSpellings(product);
    return slot;
  }

  /** Staff can give a name to another value, so the latest product to use a spelling decides. */
  private learnSpellings(product: ShownProduct): void {
    for (const facet of FACETS) {
      for (const name of valuesOf(product, facet)) {
        const { formerNames = [] } =
          product.stored.values.find((value) => value.kind === facet && value.name === name) ?? {};
        for (const spelling of [name, ...formerNames]) {
          this.spellings.set(`${facet} ${spellingKey(spelling)}`, this.facetValue(facet, name));
        }
      }
    }
  }

  private newSlot(id: string): number {
    const slot = this.slots.size;
    this.slots.set(id, slot);
    if (wordsFor(slot + 1) > this.listed.length) {
      const words = 2 * this.listed.length;
      this.listed = enlarged(this.listed, words);
      for (const facet of FACETS) {
        for (const value of this.facets[facet].values()) value.slots = enlarged(value.slots, words);
      }
    }
    return slot;
  }

  private setsOf(product: ShownProduct): SlotSet[] {
    if (!product.isListed) return [];
    const sets = [this.listed];
    for (const facet of FACETS) {
      for (const value of valuesOf(product, facet)) sets.push(this.facetValue(facet, value).slots);
    }
    return sets;
  }

  private facetValue(facet: Facet, value: string): FacetValue {
    const values = this.facets[facet];
    let known = values.get(value);
    if (!known) {
      known = { value, number: values.size + 1, slots: new Int32Array(this.listed.length) };
      values.set(value, known);
    }
    return known;
  }

  private writeColumns(slot: number, { stored, variants }: ShownProduct): void {
    const { bySlot, byRow } = this;
    const firstRow = this.vacantRows(slot, variants.length);
    const prices = variants.map(({ priceCents }) => priceCents);
    bySlot.seq[slot] = stored.seq;
    bySlot.lowestPrice[slot] = Math.min(LIMITS.priceCents, ...prices);
    bySlot.highestPrice[slot] = Math.max(0, ...prices);
    bySlot.rows[slot] = variants.length;
    variants.forEach(({ colour, priceCents, stock, widthCm, lengthCm }, position) => {
      const row = firstRow + position;
      byRow.slot[row] = slot;
      byRow.colour[row] = colour ? this.facetValue('colour', colour).number : NOT_GIVEN;
      byRow.price[row] = priceCents;
      byRow.stock[row] = stock;
      byRow.width[row] = widthCm ?? NOT_GIVEN;
      byRow.length[row] = lengthCm ?? NOT_GIVEN;
    });
  }

  /** Empties a product's rows, and moves it to the end if they are too few. Gives the first. */
  private vacantRows(slot: number, needed: number): number {
    const { bySlot, byRow } = this;
    const [first = 0, room = 0] = [bySlot.firstRow[slot], bySlot.room[slot]];
    byRow.slot.fill(VACANT, first, first + room);
    const fits = needed <= room;
    bySlot.room[slot] = fits ? room : Math.max(needed, 2 * room);
    bySlot.firstRow[slot] = fits ? first : byRow.slot.length;
    if (!fits) {
      for (const column of Object.values(byRow)) {
        column.push(...Array<number>(bySlot.room[slot]).fill(VACANT));
      }
    }
    return bySlot.firstRow[slot];
  }
}
