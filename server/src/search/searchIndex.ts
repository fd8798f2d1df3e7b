import { bestMatches, type Entry, type Hit, variantChooser } from './ranking';
import { Postings } from './postings';
import { type Searchable, TermReader } from './productTerms';
import { QueryReader } from './query';
import { onArabicKeyboard } from './typos';
import type { Vocabulary } from './vocabulary';
import { codeOf } from './words';

/** Finds products by their words. It knows nothing of price or stock, so they never touch it. */
export class SearchIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly byCode = new Map<string, Entry[]>();
  private readonly postings: Postings<Entry>;
  private readonly products: TermReader;
  private readonly queries: QueryReader<Entry>;

  constructor(vocabulary: Vocabulary) {
    this.postings = new Postings(vocabulary);
    this.products = new TermReader(vocabulary);
    this.queries = new QueryReader(vocabulary, this.postings);
  }

  /** Adds a product, or replaces the one with its id. */
  put(product: Searchable): void {
    this.remove(product.id);
    const { terms, variantTerms } = this.products.read(product);
    const variants = product.variants.map(({ id, sku }, at) => ({
      id,
      code: codeOf(sku),
      terms: variantTerms[at] ?? [],
    }));
    const codes = [...new Set([codeOf(product.code), ...variants.map(({ code }) => code)])];
    const entry: Entry = { id: product.id, codes, postings: [], variants };
    entry.postings = Array.from(terms, ([term, weight]) => this.postings.add(term, entry, weight));
    for (const code of codes) this.byCode.set(code, (this.byCode.get(code) ?? []).concat(entry));
    this.entries.set(product.id, entry);
  }

  remove(productId: string): void {
    const entry = this.entries.get(productId);
    if (!entry) return;
    for (const posting of entry.postings) this.postings.remove(posting, entry);
    for (const code of entry.codes) {
      const others = this.byCode.get(code)?.filter((other) => other !== entry);
      if (others?.length) this.byCode.set(code, others);
      else this.byCode.delete(code);
    }
    this.entries.delete(productId);
  }

  /** Every product that matches, in no order. */
  search(text: string): Hit[] {
    const coded = this.searchCode(codeOf(text));
    // Digits alone may be a size as well as a code.
    if (coded.length > 0 && /\p{L}/u.test(text)) return coded;

    let query = this.queries.read(text);
    if (query.clauses.every(({ trust }) => trust.size === 0) && /^[ -~]+$/.test(text)) {
      const retyped = this.queries.read(onArabicKeyboard(text));
      if (retyped.clauses.every(({ guessed, word }) => !guessed && word.length > 2))
        query = retyped;
    }
    const worded = bestMatches(query)
      .filter(({ entry }) => !coded.some(({ productId }) => productId === entry.id))
      .map(variantChooser(query));
    return coded.concat(worded);
  }

  private searchCode(code: string): Hit[] {
    return ((code && this.byCode.get(code)) || []).map(({ id, variants }) => {
      const variant = variants.find((each) => each.code === code);
      return { productId: id, score: Number.MAX_SAFE_INTEGER, variantIds: variant && [variant.id] };
    });
  }
}
