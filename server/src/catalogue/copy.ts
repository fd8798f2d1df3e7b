import type * as api from '@showroom/domain/api/catalogue';
import type { PageQuery } from '@showroom/domain/api/fields';
import { now } from '../clock';
import { SearchIndex, type Vocabulary } from '../search';
import { rankOf } from './filter';
import { FilterTable } from './filterTable';
import { homeTiles } from './home';
import { listProducts } from './listing';
import { OfferList } from './offers';
import { readsTheSame, searchable } from './searchable';
import { ShownProduct } from './shown';
import type { StoredProduct } from './stored';

const ON_HOME = 12;

function cheapestCard(product: ShownProduct): api.Card {
  const ranks = product.variants.map(({ priceCents, stock }) => rankOf(priceCents, stock));
  return product.card(ranks.indexOf(Math.min(...ranks)));
}

/** This process's copy of the catalogue. Browsing reads it; orders never trust it. */
export class CatalogueCopy {
  private readonly table = new FilterTable();
  private readonly index: SearchIndex;
  private readonly offerList = new OfferList((id) => this.shown(id));
  private readonly productIdOfVariant = new Map<string, string>();
  /** Products with a sale running or to come. */
  private readonly timed = new Map<string, ShownProduct>();
  private pricesChangeAt = Infinity;

  constructor(vocabulary: Vocabulary) {
    this.index = new SearchIndex(vocabulary);
  }

  put(stored: StoredProduct): void {
    const before = this.shown(stored.id)?.stored;
    const product = this.show(stored, now());
    if (before && readsTheSame(before, stored)) return;
    for (const { id } of stored.variants) this.productIdOfVariant.set(id, stored.id);
    if (product.isListed) this.index.put(searchable(stored));
    else this.index.remove(stored.id);
  }

  list(query: api.ListingQuery): api.Listing {
    this.catchUp();
    return listProducts(this.table, query, query.q ? this.index.search(query.q) : undefined);
  }

  product(id: string): api.Product | undefined {
    this.catchUp();
    const product = this.shown(id);
    if (!product?.isListed) return undefined;
    const related = product.stored.relatedIds.flatMap((relatedId) => {
      const other = this.shown(relatedId);
      return other?.isListed ? cheapestCard(other) : [];
    });
    return product.page(related);
  }

  /** Archived variants too, with no stock. */
  summaryOf(variantId: string): api.VariantSummary | undefined {
    this.catchUp();
    return this.shown(this.productIdOfVariant.get(variantId))?.summary(variantId);
  }

  hasProducts(): boolean {
    return this.table.rows.some(({ product }) => product.isListed);
  }

  /** The ids of the listed products that a search finds. */
  idsMatching(text: string): string[] {
    return this.index.search(text).map(({ productId }) => productId);
  }

  offers({ cursor = 0, limit }: PageQuery): api.Offers {
    const at = this.catchUp();
    const items = this.offerList.slice(cursor, cursor + limit + 1);
    return {
      now: new Date(at).toISOString(),
      items: items.slice(0, limit),
      nextCursor: items.length > limit ? String(cursor + limit) : undefined,
    };
  }

  home(): api.Home {
    return {
      newest: this.list({ limit: ON_HOME }).items,
      flashSales: this.offerList.slice(0, ON_HOME).filter(({ endsAt }) => endsAt),
      ...homeTiles(this.table.rows),
    };
  }

  private shown(id: string | undefined): ShownProduct | undefined {
    return id === undefined ? undefined : this.table.rowOf(id)?.product;
  }

  private show(stored: StoredProduct, at: number): ShownProduct {
    const product = new ShownProduct(stored, at);
    this.table.put(product);
    this.offerList.put(product);
    if (product.pricesChangeAt === Infinity) this.timed.delete(stored.id);
    else this.timed.set(stored.id, product);
    this.pricesChangeAt = Math.min(this.pricesChangeAt, product.pricesChangeAt);
    return product;
  }

  /** Every read starts here, so a price turns at its very instant with no timer to wait for. */
  private catchUp(): number {
    const at = now();
    if (at < this.pricesChangeAt) return at;
    this.pricesChangeAt = Infinity;
    for (const { stored, pricesChangeAt } of this.timed.values()) {
      if (pricesChangeAt <= at) this.show(stored, at);
      else this.pricesChangeAt = Math.min(this.pricesChangeAt, pricesChangeAt);
    }
    return at;
  }
}
