import type { VocabularyFile } from './vocabularyFile';
import { baseForms, stemOf, withoutParticle, wordsOf } from './words';

type Role = 'product' | 'quality' | 'use' | 'ignored' | 'notSold';

/** One meaning, shared by all the words and phrases of a vocabulary group. */
export interface Concept {
  /** Its key in the index. */
  term: string;
  role: Role;
  /** Itself and everything it is a kind of. */
  lineage: Set<Concept>;
  alsoShows: Concept[];
}

export interface Phrase {
  concept: Concept;
  start: number;
  end: number;
}

const LONGEST_PHRASE = 3;

export const literalTerm = (word: string) => `=${word}`;
export const stemTerm = (word: string) => `~${stemOf(word)}`;
export const isProduct = (concept?: Concept) => concept?.role === 'product';

/** What a word has in common with its synonyms and inflections. */
export const termOf = (word: string, meaning: Concept | undefined) =>
  meaning && meaning.role !== 'notSold' ? meaning.term : stemTerm(word);

const phraseKey = (terms: string[]) => terms.toSorted().join(' ');

export class Vocabulary {
  private readonly concepts = new Map<string, Concept>();
  private readonly meanings = new Map<string, Concept>();
  private readonly phrases = new Map<string, Concept>();
  private readonly phraseTerms = new Set<string>();
  /** Every single word that it knows, those inside phrases included. */
  readonly words = new Set<string>();

  /** Where two files give one word different meanings, the later file wins. */
  constructor(files: VocabularyFile[]) {
    const entries = files.flatMap((file) => [
      { concept: this.concept('(not sold)', 'notSold'), words: file.notSold },
      { concept: this.concept('(ignored)', 'ignored'), words: file.ignored },
      ...this.groups(file.uses, 'use'),
      ...this.groups(file.qualities, 'quality'),
      ...this.groups(file.products, 'product'),
    ]);
    for (const file of files) this.relate({ ...file.uses, ...file.qualities, ...file.products });

    const names = entries.flatMap(({ concept, words }) =>
      words.map((text) => ({ concept, words: wordsOf(text) })),
    );
    for (const { concept, words } of names) {
      for (const word of words) this.words.add(word);
      if (words.length === 1) this.meanings.set(words.join(), concept);
    }
    // A phrase is stored by its words' meanings, so "طاولة وسط" also covers "منضدة وسط".
    for (const { concept, words } of names) {
      const terms = words
        .filter((word) => this.meaningOf(word)?.role !== 'ignored')
        .map((word) => this.termOf(word));
      if (words.length > 1 && terms.length > 1) {
        this.phrases.set(phraseKey(terms), concept);
        for (const term of terms) this.phraseTerms.add(term);
      }
    }
  }

  meaningOf(word: string): Concept | undefined {
    const direct = this.inflectedMeaning(word);
    if (direct) return direct;
    const rest = withoutParticle(word);
    return rest === undefined ? undefined : this.inflectedMeaning(rest);
  }

  termOf(word: string): string {
    return termOf(word, this.meaningOf(word));
  }

  /** The phrases among neighbouring terms, in any word order, longest first. */
  phrasesIn(terms: string[]): Phrase[] {
    const found: Phrase[] = [];
    for (let length = LONGEST_PHRASE; length > 1; length--) {
      for (let start = 0, end = length; end <= terms.length; start++, end++) {
        const parts = terms.slice(start, end);
        if (!parts.every((term) => this.phraseTerms.has(term))) continue;
        const concept = this.phrases.get(phraseKey(parts));
        if (concept) found.push({ concept, start, end });
      }
    }
    return found;
  }

  private inflectedMeaning(word: string): Concept | undefined {
    return (
      this.meanings.get(word) ??
      baseForms(word)
        .map((form) => this.meanings.get(form))
        .find(Boolean)
    );
  }

  private concept(name: string, role: Role): Concept {
    let concept = this.concepts.get(name);
    if (!concept) {
      concept = { term: `@${name}`, role, lineage: new Set(), alsoShows: [] };
      concept.lineage.add(concept);
      this.concepts.set(name, concept);
    }
    return concept;
  }

  private groups(groups: VocabularyFile['products'], role: Role) {
    return Object.entries(groups).map(([name, { words }]) => ({
      concept: this.concept(name, role),
      words,
    }));
  }

  private relate(groups: VocabularyFile['products']) {
    const named = (names: string[]) => names.flatMap((name) => this.concepts.get(name) ?? []);
    for (const [name, { kindOf, alsoShows }] of Object.entries(groups)) {
      const concept = this.concepts.get(name);
      concept?.alsoShows.push(...named(alsoShows));
      for (const broader of named(kindOf)) concept?.lineage.add(broader);
    }
    // A set visits what is added while it is iterated, so this reaches every ancestor.
    for (const { lineage } of this.concepts.values()) {
      for (const broader of lineage) for (const next of broader.lineage) lineage.add(next);
    }
  }
}
