import { type Facet, FACETS } from '@showroom/domain/api/catalogue';
import type { ShownProduct } from './shown';

/** Facets with one value for a whole product. Colour belongs to each variant. */
export const PRODUCT_FACETS = FACETS.filter((facet) => facet !== 'colour');

/** A row is the product's facet values, two cells more, and then each variant's cells. */
export const SEQ = PRODUCT_FACETS.length;
export const VARIANT_COUNT = SEQ + 1;
export const FIRST_VARIANT = SEQ + 2;
export const [COLOUR, PRICE, STOCK, WIDTH, LENGTH, VARIANT_CELLS] = [0, 1, 2, 3, 4, 5];

/** The number of a facet value that is not set. */
export const NONE = 0;

/**
 * All that filters look at, packed as integers. A listing reads every row, and one array is
 * several times faster to walk than objects scattered over the heap.
 */
export class FilterTable {
  cells = new Int32Array(1024);
  /** By slot, which is the order that products were first seen in. */
  readonly products: ShownProduct[] = [];
  readonly starts: number[] = [];
  private readonly sizes: number[] = [];
  /** Each facet's values in the order first seen, with the numbers that stand for them. */
  readonly values = Object.fromEntries(FACETS.map((facet) => [facet, new Map()])) as Record<
    Facet,
    Map<string, number>
  >;
  valueCount = NONE + 1;
  private readonly slots = new Map<string, number>();
  private used = 0;

  productOf(id: string): ShownProduct | undefined {
    const slot = this.slots.get(id);
    return slot === undefined ? undefined : this.products[slot];
  }

  /** Gives the product's slot. */
  put(product: ShownProduct): number {
    const { stored, variants } = product;
    const cells = PRODUCT_FACETS.map((facet) =>
      this.numberOf(facet, facet === 'collection' ? stored.collection?.nameAr : stored[facet]),
    );
    cells.push(stored.seq, variants.length);
    for (const { colour, priceCents, stock, widthCm, lengthCm } of variants) {
      cells.push(this.numberOf('colour', colour), priceCents, stock, widthCm, lengthCm);
    }

    const slot = this.slots.get(stored.id) ?? this.products.length;
    this.slots.set(stored.id, slot);
    this.products[slot] = product;
    const size = this.sizes[slot] ?? 0;
    if (cells.length > size) {
      this.starts[slot] = this.reserve((this.sizes[slot] = Math.max(cells.length, 2 * size)));
    }
    this.cells.set(cells, this.starts[slot]);
    return slot;
  }

  private numberOf(facet: Facet, value: string | null | undefined): number {
    if (!value) return NONE;
    const number = this.values[facet].get(value) ?? this.valueCount++;
    this.values[facet].set(value, number);
    return number;
  }

  private reserve(size: number): number {
    const start = this.used;
    this.used += size;
    if (this.used > this.cells.length) {
      const larger = new Int32Array(2 * this.used);
      larger.set(this.cells);
      this.cells = larger;
    }
    return start;
  }
}
