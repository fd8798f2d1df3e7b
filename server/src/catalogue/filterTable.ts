import { type Facet, FACETS } from '@showroom/domain/api/catalogue';
import type { ShownProduct } from './shown';

/** Facets with one value for a whole product. Colour belongs to each variant. */
export const PRODUCT_FACETS = FACETS.filter((facet) => facet !== 'colour');

/** A row is the product's facet values, its number of variants, and then each variant's cells. */
export const VARIANT_COUNT = PRODUCT_FACETS.length;
export const FIRST_VARIANT = VARIANT_COUNT + 1;
export const [COLOUR, PRICE, STOCK, WIDTH, LENGTH, VARIANT_CELLS] = [0, 1, 2, 3, 4, 5];

/** The number of a facet value that is not set. */
export const NONE = 0;

export interface Row {
  product: ShownProduct;
  seq: number;
  start: number;
  size: number;
}

/**
 * All that filters look at, packed as integers. A listing reads every row, and one array is
 * several times faster to walk than objects scattered over the heap.
 */
export class FilterTable {
  cells = new Int32Array(1024);
  readonly rows: Row[] = [];
  /** Each facet's values in the order first seen, with the numbers that stand for them. */
  readonly values = Object.fromEntries(FACETS.map((facet) => [facet, new Map()])) as Record<
    Facet,
    Map<string, number>
  >;
  valueCount = NONE + 1;
  private readonly byProduct = new Map<string, Row>();
  private used = 0;

  rowOf(productId: string): Row | undefined {
    return this.byProduct.get(productId);
  }

  put(product: ShownProduct): void {
    const { stored, variants } = product;
    const cells = PRODUCT_FACETS.map((facet) =>
      this.numberOf(facet, facet === 'collection' ? stored.collection?.nameAr : stored[facet]),
    );
    cells.push(variants.length);
    for (const { colour, priceCents, stock, widthCm, lengthCm } of variants) {
      cells.push(this.numberOf('colour', colour), priceCents, stock, widthCm, lengthCm);
    }

    let row = this.byProduct.get(stored.id);
    if (!row) {
      row = { product, seq: stored.seq, start: 0, size: 0 };
      this.byProduct.set(stored.id, row);
      this.rows.push(row);
    }
    if (cells.length > row.size) {
      row.size = Math.max(cells.length, 2 * row.size);
      row.start = this.reserve(row.size);
    }
    row.product = product;
    this.cells.set(cells, row.start);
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
