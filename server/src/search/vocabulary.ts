import { groupsOf, type VocabularyFile } from './vocabularyFile';
import { baseForms, isArabic, stemOf, withoutParticle, wordsOf } from './words';

type Role = 'product' | 'quality' | 'count' | 'colour' | 'use' | 'ignored' | 'notSold';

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
const TIMBER_REDS = ['احمر', 'red'];

export const literalTerm = (word: string) => `=${word}`;
export const stemTerm = (word: string) => `~${stemOf(word)}`;
export const isProduct = (concept?: Concept) => concept?.role === 'product';

export const isA = (concept: Concept | undefined, term: string) =>
  [...(concept?.lineage ?? [])].some((broader) => broader.term === term);

/** What a word has in common with its synonyms and inflections. */
export const termOf = (word: string, meaning: Concept | undefined) =>
  meaning && meaning.role !== 'notSold' ? meaning.term : stemTerm(word);

/** The thing that a text names: its first product word in Arabic, its last in English. */
export function headOf<T>(candidates: T[], text: string): T | undefined {
  return candidates.at(isArabic(text) || /\b(?:for|with|and)\b/i.test(text) ? 0 : -1);
}

interface Word {
  word: string;
  meaning?: Concept;
}

/** The same in any word order that keeps the head: a `مسند كرسي` is not a `كرسي مسند`. */
function phraseKey(words: Word[]): string {
  const kinds = words.filter(({ meaning }) => isProduct(meaning));
  const head = headOf(kinds, kinds[0]?.word ?? '')?.meaning?.term;
  return [head, ...words.map(({ word, meaning }) => termOf(word, meaning)).sort()].join(' ');
}

export class Vocabulary {
  private readonly concepts = new Map<string, Concept>();
  private readonly meanings = new Map<string, Concept>();
  private readonly phrases = new Map<string, Concept>();
  private readonly kindsAlone = new Map<Concept | undefined, Concept>();
  private readonly phraseTerms = new Set<string>();
  /** Every single word that it knows, those inside phrases included. */
  readonly words = new Set<string>();

  /** Where two files give one word different meanings, the later file wins. */
  constructor(files: VocabularyFile[]) {
    const entries = files.flatMap((file) => [
      { concept: this.concept('(not sold)', 'notSold'), words: file.notSold },
      { concept: this.concept('(ignored)', 'ignored'), words: file.ignored },
      ...this.groups(file.colours, 'colour'),
      ...this.groups(file.uses, 'use'),
      ...this.groups(file.qualities, 'quality'),
      ...this.groups(file.counts, 'count'),
      ...this.groups(file.products, 'product'),
    ]);
    for (const file of files) this.relate(groupsOf(file));

    const names = entries.flatMap(({ concept, words }) =>
      words.map((text) => ({ concept, words: wordsOf(text) })),
    );
    for (const { concept, words } of names) {
      for (const word of words) this.words.add(word);
      if (words.length === 1) this.meanings.set(words.join(), concept);
    }
    // A phrase is stored by its words' meanings, so "طاولة وسط" also covers "منضدة وسط".
    for (const { concept, words } of names) {
      const parts = this.withMeanings(words).filter(({ meaning }) => meaning?.role !== 'ignored');
      if (parts.length > 1) {
        this.phrases.set(phraseKey(parts), concept);
        for (const { word, meaning } of parts) this.phraseTerms.add(termOf(word, meaning));
      }
    }
    for (const [name, { alone }] of files.flatMap(({ products }) => Object.entries(products))) {
      for (const { meaning } of this.withMeanings(alone.flatMap(wordsOf))) {
        if (meaning) this.kindsAlone.set(meaning, this.concept(name, 'product'));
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

  /** A text's words, but for colours that are none: `زان أحمر` is a timber, "light grey" no lamp. */
  wordsIn(text: string): string[] {
    const words = wordsOf(text);
    return words.flatMap((word, at) => {
      const beside = words[at + (isArabic(word) ? -1 : 1)];
      if (beside === undefined) return word;
      if (word === 'light') return this.meaningOf(beside)?.role === 'colour' ? 'pale' : word;
      if (!TIMBER_REDS.includes(word)) return word;
      const timber = this.meaningOf(beside);
      return timber?.term !== '@wood' && isA(timber, '@wood') ? [] : word;
    });
  }

  /** The kind that a word such as `زاوية` names when it leads a text, and where it stands. */
  kindAlone(words: Word[]): { concept: Concept; at: number } | undefined {
    const at = words.findIndex(({ meaning }) => meaning?.term !== '@set');
    const concept = this.kindsAlone.get(words[at]?.meaning);
    // In English it leads "corner table" too.
    const leads =
      isArabic(words[at]?.word ?? '') || !words.some(({ meaning }) => isProduct(meaning));
    return concept && leads ? { concept, at } : undefined;
  }

  /** The phrases among neighbouring words, longest first. */
  phrasesIn(texts: string[]): Phrase[] {
    const words = this.withMeanings(texts);
    const inPhrases = words.map(({ word, meaning }) => this.phraseTerms.has(termOf(word, meaning)));
    const found: Phrase[] = [];
    for (let length = LONGEST_PHRASE; length > 1; length--) {
      for (let start = 0, end = length; end <= words.length; start++, end++) {
        if (inPhrases.slice(start, end).includes(false)) continue;
        const concept = this.phrases.get(phraseKey(words.slice(start, end)));
        if (concept) found.push({ concept, start, end });
      }
    }
    return found;
  }

  private withMeanings(words: string[]): Word[] {
    return words.map((word) => ({ word, meaning: this.meaningOf(word) }));
  }

  private inflectedMeaning(word: string): Concept | undefined {
    return (
      this.meanings.get(word) ??
      // A borrowed word's long vowel is often doubled: رووز.
      this.meanings.get(word.replace(/([وي])\1/, '$1')) ??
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
