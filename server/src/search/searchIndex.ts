import { type Posting, Postings } from './postings';
import { type Searchable, TermReader } from './productTerms';
import { type Query, QueryReader } from './query';
import { Ranker } from './ranking';
import { WEIGHT } from './textTerms';
import { onArabicKeyboard } from './typos';
import { chooseVariants, VariantChooser } from './variantChoice';
import type { Vocabulary } from './vocabulary';
import { codeOf } from './words';

export interface Hit {
  slot: number;
  score: number;
  /** The positions of the variants that fit the query best, when it tells them apart. */
  variants?: number[];
}

interface Entry {
  /** Its product code, then each variant's SKU. */
  codes: string[];
  postings: Posting[];
  variantLabels: number[][];
}

const CODE_SCORE = 10_000;

/**
 * Finds products by their words. It knows nothing of price or stock, so they never touch it.
 * A product is known by its slot: a small number that the caller gives it.
 */
export class SearchIndex {
  private readonly entries: (Entry | undefined)[] = [];
  private readonly slotsByCode = new Map<string, number[]>();
  private readonly ranker = new Ranker();
  private readonly chooser = new VariantChooser();
  private readonly postings: Postings;
  private readonly products: TermReader;
  private readonly queries: QueryReader;

  constructor(vocabulary: Vocabulary) {
    this.postings = new Postings(vocabulary);
    this.products = new TermReader(vocabulary);
    this.queries = new QueryReader(vocabulary, this.postings);
  }

  /** Adds a product, or replaces the one in its slot. */
  put(slot: number, product: Searchable): void {
    this.remove(slot);
    const { terms, variantLabels } = this.products.read(product);
    const postings: Posting[] = [];
    terms.forEach((weight, term) => postings.push(this.postings.add(term, slot, weight)));
    const codes = [product.code, ...product.variants.map(({ sku }) => sku)].map(codeOf);
    for (const code of new Set(codes)) {
      this.slotsByCode.set(code, (this.slotsByCode.get(code) ?? []).concat(slot));
    }
    this.ranker.makeRoomFor(slot);
    this.entries[slot] = {
      codes,
      postings,
      variantLabels: variantLabels.map((labels) => labels.map((each) => this.chooser.learn(each))),
    };
  }

  remove(slot: number): void {
    const entry = this.entries[slot];
    this.entries[slot] = undefined;
    for (const posting of entry?.postings ?? []) this.postings.remove(posting, slot);
    for (const code of entry?.codes ?? []) {
      const others = this.slotsByCode.get(code)?.filter((other) => other !== slot);
      if (others?.length) this.slotsByCode.set(code, others);
      else this.slotsByCode.delete(code);
    }
  }

  /** Every product that matches, in no order. */
  search(text: string): Hit[] {
    const hits = this.searchCode(codeOf(text));
    // Digits alone may be a size as well as a code.
    if (hits.length > 0 && /\p{L}/u.test(text)) return hits;
    const coded = hits.map(({ slot }) => slot);

    const query = this.read(text);
    const wishes = this.chooser.wishesOf(query);
    for (const { slot, score } of this.ranker.bestMatches(query)) {
      if (coded.includes(slot)) continue;
      const entry = wishes.length > 0 ? this.entries[slot] : undefined;
      const choice = entry && chooseVariants(entry.variantLabels, wishes);
      const penalty = (choice?.scattered ?? 0) * WEIGHT.attribute;
      hits.push({ slot, score: score - penalty, variants: choice?.positions });
    }
    return hits;
  }

  private read(text: string): Query {
    const query = this.queries.read(text);
    if (query.clauses.some(({ trust }) => trust.size > 0) || !/^[ -~]+$/.test(text)) return query;
    const retyped = this.queries.read(onArabicKeyboard(text));
    const readsWell = retyped.clauses.every(({ guessed, word }) => !guessed && word.length > 2);
    return readsWell ? retyped : query;
  }

  private searchCode(code: string): Hit[] {
    return ((code && this.slotsByCode.get(code)) || []).map((slot) => {
      const variant = (this.entries[slot]?.codes.indexOf(code) ?? 0) - 1;
      return { slot, score: CODE_SCORE, variants: variant < 0 ? undefined : [variant] };
    });
  }
}
