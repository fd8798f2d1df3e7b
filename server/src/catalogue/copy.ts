// Browsing never waits for the database: each process answers from a copy of the catalogue.
//
//   stored.ts         reads a product whole, in one statement
//   catalogue.ts      rereads the products that a commit names, and puts them here
//   shown.ts          a product as buyers see it until its next change of price: page and cards
//   filterTable.ts    gives each product a slot: a bit in a set for each value that it has
//                     (slotSet.ts), and a row of integers for each variant
//   listing.ts        answers a query: filter.ts meets the sets and counts the facets,
//                     variantFilter.ts checks what one variant must pass, pagePicker.ts keeps a page
//   offers.ts, home.ts   are worked out again only after a change that they would show
//
// `listingModel.test.ts` holds all this to the listing's rules, written the slow and obvious way.

import type * as api from '@showroom/domain/api/catalogue';
import type { PageQuery } from '@showroom/domain/api/fields';
import { openingVariant } from '@showroom/domain/variantChoice';
import { now } from '../clock';
import { SearchIndex, type Vocabulary } from '../search';
import { FilterTable } from './filterTable';
import { homeTiles, tilesTheSame, type HomeTiles } from './home';
import { listProducts } from './listing';
import { OfferList } from './offers';
import { readsTheSame, searchable } from './searchable';
import { ShownProduct } from './shown';
import type { StoredProduct } from './stored';

const ON_HOME = 12;

/** This process's copy of the catalogue. Browsing reads it; orders never trust it. */
export class CatalogueCopy {
  private readonly table = new FilterTable();
  private readonly index: SearchIndex;
  private readonly offerList = new OfferList((id) => this.table.productOf(id));
  private readonly productIdOfVariant = new Map<string, string>();
  /** Products with a sale running or to come. */
  private readonly timed = new Map<string, ShownProduct>();
  private pricesChangeAt = Infinity;
  private tiles?: HomeTiles;

  constructor(vocabulary: Vocabulary) {
    this.index = new SearchIndex(vocabulary);
  }

  put(stored: StoredProduct): void {
    const before = this.table.productOf(stored.id);
    const product = new ShownProduct(stored, now());
    const slot = this.show(product);
    if (!before || !tilesTheSame(before, product)) this.tiles = undefined;
    if (before && readsTheSame(before.stored, stored)) return;
    for (const { id } of stored.variants) this.productIdOfVariant.set(id, stored.id);
    if (product.isListed) this.index.put(slot, searchable(stored));
    else this.index.remove(slot);
  }

  list(query: api.ListingQuery): api.Listing {
    this.catchUp();
    return listProducts(this.table, query, query.q ? this.index.search(query.q) : undefined);
  }

  product(id: string): api.Product | undefined {
    this.catchUp();
    const product = this.table.productOf(id);
    if (!product?.isListed) return undefined;
    const related = product.stored.relatedIds.flatMap((relatedId) => {
      const other = this.table.productOf(relatedId);
      const variant = openingVariant(other?.variants ?? []);
      return other && variant ? other.card(other.variants.indexOf(variant)) : [];
    });
    return product.page(related);
  }

  /** Archived variants too, with no stock. */
  summaryOf(variantId: string): api.VariantSummary | undefined {
    this.catchUp();
    return this.table.productOf(this.productIdOfVariant.get(variantId) ?? '')?.summary(variantId);
  }

  hasProducts(): boolean {
    return this.table.products.some(({ isListed }) => isListed);
  }

  /** The ids of the listed products that a search finds. */
  idsMatching(text: string): string[] {
    return this.index
      .search(text)
      .flatMap(({ slot }) => this.table.products[slot]?.stored.id ?? []);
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
      newest: this.list({ limit: ON_HOME, inStock: true }).items,
      flashSales: this.offerList.slice(0, ON_HOME).filter(({ endsAt }) => endsAt),
      ...(this.tiles ??= homeTiles(this.table.products)),
    };
  }

  private show(product: ShownProduct): number {
    const { stored } = product;
    this.offerList.put(product);
    if (product.pricesChangeAt === Infinity) this.timed.delete(stored.id);
    else this.timed.set(stored.id, product);
    this.pricesChangeAt = Math.min(this.pricesChangeAt, product.pricesChangeAt);
    return this.table.put(product);
  }

  /** Every read starts here, so a price turns at its very instant with no timer to wait for. */
  private catchUp(): number {
    const at = now();
    if (at < this.pricesChangeAt) return at;
    this.pricesChangeAt = Infinity;
    for (const { stored, pricesChangeAt } of this.timed.values()) {
      if (pricesChangeAt <= at) this.show(new ShownProduct(stored, at));
      else this.pricesChangeAt = Math.min(this.pricesChangeAt, pricesChangeAt);
    }
    return at;
  }
}
