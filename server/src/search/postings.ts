import SearchableMap from 'minisearch/SearchableMap';
import { WEIGHT } from './textTerms';
import { literalTerm, type Vocabulary } from './vocabulary';
import { isNumeric } from './words';

export interface Posting {
  term: string;
  /** One number for each product that holds the term, packing its slot and weight, by slot. */
  holders: number[];
  /** How many of them have it outside their description. */
  prominent: number;
}

export const slotOf = (holder: number) => holder >> 8;
export const weightOf = (holder: number) => holder & 0xff;

const LITERAL = literalTerm('');

function placeOf(holders: number[], slot: number): number {
  let [low, high] = [0, holders.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slotOf(holders[middle] ?? 0) < slot) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Which products hold each term, and the list of words that a typed one may be corrected to. */
export class Postings {
  private readonly byTerm = new Map<string, Posting>();
  readonly dictionary = new SearchableMap<true>();

  constructor(private readonly vocabulary: Vocabulary) {
    for (const word of vocabulary.words) this.dictionary.set(word, true);
  }

  get(term: string): Posting | undefined {
    return this.byTerm.get(term);
  }

  add(term: string, slot: number, weight: number): Posting {
    const holder = (slot << 8) | weight;
    let posting = this.byTerm.get(term);
    if (!posting) {
      posting = { term, holders: [holder], prominent: 0 };
      this.byTerm.set(term, posting);
      const word = this.catalogueWord(term);
      if (word) this.dictionary.set(word, true);
    } else if (holder > (posting.holders.at(-1) ?? 0)) {
      posting.holders.push(holder);
    } else {
      posting.holders.splice(placeOf(posting.holders, slot), 0, holder);
    }
    if (weight >= WEIGHT.group) posting.prominent++;
    return posting;
  }

  remove(posting: Posting, slot: number): void {
    const [holder = 0] = posting.holders.splice(placeOf(posting.holders, slot), 1);
    if (weightOf(holder) >= WEIGHT.group) posting.prominent--;
    if (posting.holders.length > 0) return;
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
