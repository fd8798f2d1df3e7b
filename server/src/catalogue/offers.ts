import type { Offer } from '@showroom/domain/api/catalogue';
import type { ShownProduct } from './shown';

interface Place {
  productId: string;
  variantId: string;
  /** Lower comes first, column by column. */
  order: number[];
}

const NEVER = Number.MAX_SAFE_INTEGER;

function placesOf({ stored, variants }: ShownProduct): Place[] {
  return variants.flatMap(({ id, compareAtCents, saleEndsAt, stock }, position) => {
    if (compareAtCents === null) return [];
    const endsAt = saleEndsAt ? Date.parse(saleEndsAt) : NEVER;
    const order = [endsAt, Number(stock === 0), -stored.seq, position];
    return { productId: stored.id, variantId: id, order };
  });
}

function compare(a: Place, b: Place): number {
  const column = a.order.findIndex((value, at) => value !== b.order[at]);
  return (a.order[column] ?? 0) - (b.order[column] ?? 0);
}

/** The discounted variants: flash sales by their end, then the rest, with the sold out last. */
export class OfferList {
  private readonly places = new Map<string, Place[]>();
  private sorted?: Place[];

  constructor(private readonly productOf: (id: string) => ShownProduct | undefined) {}

  put(product: ShownProduct): void {
    const before = this.places.get(product.stored.id) ?? [];
    const after = placesOf(product);
    if (JSON.stringify(before) === JSON.stringify(after)) return;
    this.places.set(product.stored.id, after);
    this.sorted = undefined;
  }

  slice(start: number, end: number): Offer[] {
    this.sorted ??= [...this.places.values()].flat().sort(compare);
    return this.sorted
      .slice(start, end)
      .flatMap(({ productId, variantId }) => this.productOf(productId)?.offer(variantId) ?? []);
  }
}
