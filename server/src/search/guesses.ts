import type { Postings } from './postings';
import { swapsOf, typoBudget, typoCost } from './typos';
import { isProduct, literalTerm, type Vocabulary } from './vocabulary';
import { baseForms, withoutArticle, withoutParticle } from './words';

export interface Guess {
  word: string;
  cost: number;
}

/**
 * People mostly look for a kind of product that the shop has, and by the shop's name for it. The
 * less likely a word, the more is added to its cost, and the smaller its share of the typo budget:
 * with thousands of synonyms, almost any everyday word is one letter from one of them.
 */
const STANDING = {
  product: { handicap: 0, patience: 1 },
  named: { handicap: 0.15, patience: 1 },
  productSynonym: { handicap: 0.2, patience: 0.75 },
  synonym: { handicap: 0.3, patience: 0.6 },
  described: { handicap: 0.4, patience: 0.6 },
  absent: { handicap: 0.45, patience: 1 },
};

/** A word typed alone is seldom a colour's synonym or a word from a description, misspelt. */
const PATIENCE_ALONE = { ...STANDING, synonym: { patience: 0.45 }, described: { patience: 0.45 } };
/** One missing letter, or any likelier slip. */
const SMALL_SLIP = 0.75;
const COMPLETION_COST = 0.35;
const AFFIX_COST = 0.1;
/** Guesses this close to the best one are all searched for; the other words choose among them. */
const MARGIN = 0.3;
const MOST_GUESSES = 24;
const MOST_COMPLETIONS = 300;
const LONGEST_WORD = 24;

/** What a word may be the start of, or a misspelling of. */
export class Guesser {
  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly postings: Postings,
  ) {}

  /** Best first. */
  guess(typed: string, may: { complete: boolean; correct: boolean; alone?: boolean }): Guess[] {
    if (typed.length > LONGEST_WORD) return [];
    const costs = new Map<string, number>();
    const consider = (word: string, slip: number) => {
      const cost = slip + STANDING[this.standingOf(word)].handicap;
      if (cost < (costs.get(word) ?? Infinity)) costs.set(word, cost);
    };

    const starts = new Set([typed, withoutArticle(typed, 1), withoutParticle(typed) ?? typed]);
    for (const start of may.complete ? starts : []) {
      let left = MOST_COMPLETIONS;
      for (const word of this.postings.dictionary.atPrefix(start).keys()) {
        if (left-- === 0) break;
        if (word !== typed) consider(word, COMPLETION_COST + (start === typed ? 0 : MARGIN));
      }
    }
    if (may.correct) {
      for (const form of new Set([...starts, ...baseForms(typed)])) {
        for (const { word, cost } of this.corrections(form, form === typed, may.alone)) {
          consider(word, cost + (form === typed ? 0 : AFFIX_COST));
        }
      }
    }

    const guesses = Array.from(costs, ([word, cost]) => ({ word, cost }));
    guesses.sort((a, b) => a.cost - b.cost);
    const limit = (guesses[0]?.cost ?? 0) + MARGIN;
    return guesses.slice(0, MOST_GUESSES).filter(({ cost }) => cost < limit);
  }

  /** Whether a small slip in the shop's own name for a kind of product gives this word. */
  isNearProduct(typed: string): boolean {
    return (
      typed.length <= LONGEST_WORD &&
      this.corrections(typed, true).some(
        ({ word, cost }) => cost <= SMALL_SLIP && this.standingOf(word) === 'product',
      )
    );
  }

  private corrections(typed: string, whole: boolean, alone = false): Guess[] {
    const { dictionary } = this.postings;
    // A stem is already a guess, so it gets the allowance of a shorter word.
    const budget = typoBudget(typed.length - (whole ? 0 : 2));
    if (budget === 0) return [];
    const standings = alone ? PATIENCE_ALONE : STANDING;
    const priced = (words: string[]) =>
      words
        .map((word) => ({ word, cost: typoCost(typed, word) }))
        .filter(({ word, cost }) => cost <= budget * standings[this.standingOf(word)].patience);

    const swapped = swapsOf(typed).filter((word) => dictionary.has(word));
    const near = priced([...swapped, ...dictionary.fuzzyGet(typed, 1).keys()]);
    if (near.length > 0 || !whole || budget <= 1) return near;
    return priced([...dictionary.fuzzyGet(typed, 2).keys()]);
  }

  private standingOf(word: string): keyof typeof STANDING {
    const meaning = this.vocabulary.meaningOf(word);
    const used = this.postings.get(literalTerm(word))?.prominent;
    const stocked =
      meaning &&
      [meaning, ...meaning.alsoShows].some(({ term }) => this.postings.get(term)?.prominent);
    if (stocked && isProduct(meaning)) return used ? 'product' : 'productSynonym';
    if (used) return 'named';
    if (stocked) return 'synonym';
    return meaning ? 'absent' : 'described';
  }
}
