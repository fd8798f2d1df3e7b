import SearchableMap from 'minisearch/SearchableMap';
import { WEIGHT } from './productTerms';
import { literalTerm, type Vocabulary } from './vocabulary';
import { isNumeric } from './words';

export interface Posting<Product> {
  term: string;
  weights: Map<Product, number>;
  /** How many of the products have it outside their description. */
  prominent: number;
}

const LITERAL = literalTerm('');

/** Which products hold each term, and the list of words that a typed one may be corrected to. */
export class Postings<Product> {
  private readonly byTerm = new Map<string, Posting<Product>>();
  readonly dictionary = new SearchableMap<true>();

  constructor(private readonly vocabulary: Vocabulary) {
    for (const word of vocabulary.words) this.dictionary.set(word, true);
  }

  get(term: string): Posting<Product> | undefined {
    return this.byTerm.get(term);
  }

  add(term: string, product: Product, weight: number): Posting<Product> {
    let posting = this.byTerm.get(term);
    if (!posting) {
      posting = { term, weights: new Map(), prominent: 0 };
      this.byTerm.set(term, posting);
      const word = this.catalogueWord(term);
      if (word) this.dictionary.set(word, true);
    }
    posting.weights.set(product, weight);
    if (weight >= WEIGHT.group) posting.prominent++;
    return posting;
  }

  remove(posting: Posting<Product>, product: Product): void {
    if ((posting.weights.get(product) ?? 0) >= WEIGHT.group) posting.prominent--;
    posting.weights.delete(product);
    if (posting.weights.size > 0) return;
    this.byTerm.delete(posting.term);
    const word = this.catalogueWord(posting.term);
    if (word) this.dictionary.delete(word);
  }

  /** The word behind a term, if only the catalogue keeps it in the dictionary. */
  private catalogueWord(term: string): string | undefined {
    if (!term.startsWith(LITERAL)) return undefined;
    const word = term.slice(LITERAL.length);
    return isNumeric(word) || this.vocabulary.words.has(word) ? undefined : word;
  }
}
