import { type Guess, Guesser } from './guesses';
import type { Posting, Postings } from './postings';
import {
  type Concept,
  headOf,
  isProduct,
  literalTerm,
  stemTerm,
  type Vocabulary,
} from './vocabulary';
import { isNumeric, SHORTEST_WORD, withoutArticle, withoutParticle } from './words';

/** One word of a query: a product satisfies it by holding any of its terms. */
export interface Clause {
  /** How far each term is trusted to be what the buyer meant. */
  trust: Map<Posting, number>;
  /** Its likeliest reading, corrected if need be. */
  word: string;
  meaning?: Concept;
  guessed: boolean;
}

export interface Query {
  clauses: Clause[];
  /** The word that names the kind of product wanted, unless the shop has no such thing. */
  head?: Clause;
}

const TRUST = { phrase: 1.1, literal: 1, synonym: 0.92, related: 0.5, guess: 0.55 };
/** A guess that costs more than this gives way to reading the word as two. */
const DOUBTFUL_GUESS = 0.7;
const LONGEST_TYPICAL_WORD = 6;
const MOST_WORDS = 12;

export class QueryReader {
  private readonly guesser: Guesser;

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly postings: Postings,
  ) {
    this.guesser = new Guesser(vocabulary, postings);
  }

  read(text: string): Query {
    const clauses = this.clausesOf(
      this.joinHalves(this.vocabulary.wordsIn(text).slice(0, MOST_WORDS)),
    );
    if (clauses.every(({ meaning }) => meaning?.role === 'use')) {
      // Shoes are not sold here, so only the very word finds the shoe cabinet.
      for (const clause of clauses) {
        clause.trust.clear();
        this.trust(clause, literalTerm(clause.word), TRUST.literal);
      }
    }

    let stocked = clauses.every(({ meaning, guessed }) => guessed || meaning?.role !== 'notSold');
    for (const { concept, start, end } of this.vocabulary.phrasesIn(
      clauses.map(({ word }) => word),
    )) {
      const parts = clauses.slice(start, end);
      if (concept.role === 'notSold') return { clauses: [] };
      // A "TV table" or a "sofa bed" is a thing of its own, which other tables cannot stand in for.
      const compound = parts.every(({ meaning }) => isProduct(meaning) || meaning?.role === 'use');
      if (compound && !this.postings.get(concept.term)) stocked = false;
      for (const clause of parts) {
        // Six chairs are not six pieces, nor four chairs and a six somewhere else.
        if (concept.role === 'count' && !isProduct(clause.meaning)) clause.trust.clear();
        this.trust(clause, concept.term, TRUST.phrase * (clause.guessed ? TRUST.guess : 1));
        for (const { term } of concept.alsoShows) this.trust(clause, term, TRUST.related / 2);
      }
    }

    this.promoteToKind(clauses);
    const kinds = clauses.filter(({ meaning }) => meaning?.role === 'product');
    const certain = kinds.filter(({ guessed }) => !guessed);
    return { clauses, head: stocked ? headOf(certain.length ? certain : kinds, text) : undefined };
  }

  /** `سفرة` before any product word asks for dining sets, if the shop has them. */
  private promoteToKind(clauses: Clause[]): void {
    const alone = this.vocabulary.kindAlone(clauses);
    const clause = alone && clauses[alone.at];
    if (!clause || !this.postings.get(alone.concept.term)) return;
    clause.meaning = alone.concept;
    this.trust(clause, alone.concept.term, TRUST.phrase);
    for (const { term } of alone.concept.alsoShows) this.trust(clause, term, TRUST.related);
  }

  private clausesOf(words: string[]): Clause[] {
    const phrases = this.vocabulary.phrasesIn(words);
    const all = words.flatMap((word, at) =>
      phrases.some(({ start, end }) => start <= at && at < end)
        ? this.asTyped(word)
        : this.withGuesses(word, at === words.length - 1, words.length === 1),
    );
    const telling = all.filter(({ meaning }) => meaning?.role !== 'ignored');
    if (telling.length > 0) return telling;
    // With nothing else typed, "من" is more likely the start of "منضدة".
    return all.slice(-1).map((clause) => {
      const guesses = this.guesser.guess(clause.word, { complete: true, correct: false });
      if (guesses[0]) this.trustGuesses(clause, guesses, guesses[0]);
      return clause;
    });
  }

  private asTyped(word: string): Clause {
    const meaning = this.vocabulary.meaningOf(word);
    const clause: Clause = { trust: new Map(), word, meaning, guessed: false };
    this.trustWord(clause, word, 1);
    return clause;
  }

  /** كتبة can be read as كتب with an ending, but it is far more likely كنبة. */
  private isMisread({ word, meaning }: Clause): boolean {
    if (!meaning || meaning.role === 'notSold' || this.postings.dictionary.has(word)) return false;
    if (isProduct(meaning) && this.postings.get(meaning.term)) return false;
    return this.guesser.isNearProduct(word);
  }

  private withGuesses(word: string, last: boolean, alone: boolean): Clause[] {
    const typed = this.asTyped(word);
    const clause: Clause = this.isMisread(typed)
      ? { trust: new Map(), word, guessed: false }
      : typed;
    const { meaning } = clause;
    const found = [...clause.trust.keys()];
    // An ending can make half a word look whole: ستا is on its way to ستارة, and not ستة.
    const listed = this.vocabulary.words.has(word) ? meaning : undefined;
    const settled = listed && (!isProduct(listed) || this.postings.get(listed.term));
    // A bed that is sold as "180 cm" answers 180×200.
    if (isNumeric(word) && found.length === 0) {
      this.trust(clause, stemTerm(word.replace(/x.*/, '')), TRUST.related);
    }
    if (settled || isNumeric(word)) return [clause];

    const exact = meaning || this.postings.get(literalTerm(word)) || found.some((p) => p.prominent);
    const guesses = this.guesser.guess(word, {
      complete: last || word.length > 2,
      correct: !exact,
      alone,
    });
    const [best] = guesses;
    if (!exact && (!best || (best.cost > DOUBTFUL_GUESS && word.length > LONGEST_TYPICAL_WORD))) {
      const halves = this.split(word);
      if (halves) return halves.map((half) => this.asTyped(half));
    }
    if (best && !exact) {
      Object.assign(clause, { word: best.word, guessed: true });
      clause.meaning = this.vocabulary.meaningOf(best.word);
    }
    if (best) this.trustGuesses(clause, guesses, best);
    return [clause];
  }

  private trustGuesses(clause: Clause, guesses: Guess[], best: Guess) {
    // Something the shop does not sell, misspelt, is still something it does not sell.
    const wanted = clause.meaning?.role === 'notSold' ? [best] : guesses;
    for (const { word, cost } of wanted) {
      this.trustWord(clause, word, TRUST.guess * (1 - (cost - best.cost)));
    }
  }

  private trustWord(clause: Clause, word: string, share: number) {
    const meaning = this.vocabulary.meaningOf(word);
    this.trust(clause, literalTerm(word), share * TRUST.literal);
    this.trust(clause, this.vocabulary.termOf(word), share * TRUST.synonym);
    // A guess at a shade, widened to its whole colour, would be two guesses.
    const related = share === 1 || isProduct(meaning) ? meaning?.alsoShows : [];
    for (const { term } of related ?? []) this.trust(clause, term, share * TRUST.related);
    if (meaning || clause.trust.size > 0) return;
    this.trust(clause, stemTerm(withoutParticle(word) ?? word), share * TRUST.synonym);
  }

  private trust(clause: Clause, term: string, trust: number) {
    const posting = this.postings.get(term);
    if (posting && trust > (clause.trust.get(posting) ?? 0)) clause.trust.set(posting, trust);
  }

  private isKnown(word: string): boolean {
    return this.postings.dictionary.has(word) || this.vocabulary.meaningOf(word) !== undefined;
  }

  /** Two words typed without the space. */
  private split(word: string): string[] | undefined {
    for (let at = word.length - SHORTEST_WORD; at >= SHORTEST_WORD; at--) {
      const halves = [word.slice(0, at), withoutArticle(word.slice(at))];
      if (halves.every((half) => this.isKnown(half))) return halves;
    }
    return undefined;
  }

  /** One word typed with a space inside. */
  private joinHalves(words: string[]): string[] {
    return words.reduce<string[]>((joined, word) => {
      const previous = joined.at(-1);
      const broken =
        previous !== undefined &&
        !(this.isKnown(previous) && this.isKnown(word)) &&
        this.postings.dictionary.has(previous + word);
      return broken ? joined.with(-1, previous + word) : [...joined, word];
    }, []);
  }
}
