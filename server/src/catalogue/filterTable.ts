import { type Facet, FACETS } from '@showroom/domain/listing';
import { spellingKey } from '@showroom/domain/spelling';
import type { ShownProduct } from './shown';
import { addSlot, removeSlot, type SlotSet, wordsFor } from './slotSet';

/** A product's row is these cells, followed by those of each variant. */
export const [SEQ, LOWEST_PRICE, HIGHEST_PRICE, VARIANT_COUNT, FIRST_VARIANT] = [0, 1, 2, 3, 4];
export const [COLOUR, PRICE, STOCK, WIDTH, LENGTH, VARIANT_CELLS] = [0, 1, 2, 3, 4, 5];

/** In the cell of a colour or a dimension that the variant does not have. */
const NOT_GIVEN = 0;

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

function enlarged(array: Int32Array, length: number): Int32Array {
  const larger = new Int32Array(length);
  larger.set(array);
  return larger;
}

/**
 * All that filters and sorting look at, packed into bits and integers. A product is known by its
 * slot, which is the order that it was first seen in.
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
  cells: Int32Array = new Int32Array(0);
  /** By slot, where its row is in `cells`. */
  readonly starts: number[] = [];
  private readonly sizes: number[] = [];
  private readonly slots = new Map<string, number>();
  private used = 0;

  productOf(id: string): ShownProduct | undefined {
    const slot = this.slots.get(id);
    return slot === undefined ? undefined : this.products[slot];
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
    this.writeRow(slot, product);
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

  private writeRow(slot: number, { stored, variants }: ShownProduct): void {
    const prices = variants.map(({ priceCents }) => priceCents);
    const row = [stored.seq, Math.min(...prices), Math.max(...prices), variants.length];
    for (const { colour, priceCents, stock, widthCm, lengthCm } of variants) {
      const colourNumber = colour ? this.facetValue('colour', colour).number : NOT_GIVEN;
      row.push(colourNumber, priceCents, stock, widthCm ?? NOT_GIVEN, lengthCm ?? NOT_GIVEN);
    }

    const room = this.sizes[slot] ?? 0;
    if (row.length > room) {
      this.starts[slot] = this.used;
      this.used += this.sizes[slot] = Math.max(row.length, 2 * room);
      if (this.used > this.cells.length) this.cells = enlarged(this.cells, 2 * this.used);
    }
    this.cells.set(row, this.starts[slot]);
  }
}
