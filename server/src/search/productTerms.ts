import { type Concept, literalTerm, stemTerm, type Vocabulary } from './vocabulary';
import { isNumeric, sizeWord, withoutParticle, wordsOf } from './words';

export interface SearchableVariant {
  id: string;
  sku: string;
  /** Colour, fabric and size label, in any language. */
  options: string[];
  widthCm: number;
  lengthCm: number;
}

export interface Searchable {
  id: string;
  code: string;
  nameAr: string;
  nameEn: string;
  description: string;
  /** Material, origin, weave and pile. */
  attributes: string[];
  /** Department, category and collection. */
  groups: string[];
  variants: SearchableVariant[];
}

/** How much a word says about a product, by where it stands. */
export const WEIGHT = { kind: 100, name: 60, attribute: 45, mention: 35, group: 30, text: 10 };

/** The share of its weight that a term adds when it was already found in a stronger place. */
const ECHO = 0.1;

type Terms = Map<string, number>;

function raise(terms: Terms, term: string, weight: number) {
  if (weight > (terms.get(term) ?? 0)) terms.set(term, weight);
}

/** The thing that a text names: its first product word in Arabic, its last in English. */
export function headOf<T>(candidates: T[], text: string): T | undefined {
  const headFirst = /\p{Script=Arabic}|\b(?:for|with)\b/iu.test(text);
  return candidates.at(headFirst ? 0 : -1);
}

function termsOfText(vocabulary: Vocabulary, text: string, weight: number): Terms {
  const terms: Terms = new Map();
  const allWords = wordsOf(text);
  const words = allWords.filter((word) => !vocabulary.isIgnored(word));
  const phrases = vocabulary.phrasesIn(words.map((word) => vocabulary.termOf(word)));
  const meanings = words.map((word) => vocabulary.meaningOf(word));

  const named = meanings.flatMap((meaning, at) => {
    const covering = phrases.filter(({ start, end }) => start <= at && at < end);
    const concepts = [...covering.map(({ concept }) => concept), meaning];
    return concepts.find((concept) => concept?.role === 'product') ?? [];
  });
  const kind = weight === WEIGHT.name ? headOf(named, text) : undefined;
  const weightOf = (concept?: Concept) => {
    if (concept?.role !== 'product') return weight;
    return kind?.lineage.has(concept) ? WEIGHT.kind : Math.min(weight, WEIGHT.mention);
  };

  for (const concept of [...meanings, ...phrases.map((phrase) => phrase.concept)]) {
    if (!concept || concept.role === 'notSold') continue;
    for (const broader of concept.lineage) raise(terms, broader.term, weightOf(broader));
  }
  for (const word of allWords) {
    const meaning = vocabulary.meaningOf(word);
    raise(terms, literalTerm(word), weightOf(meaning));
    if (meaning && meaning.role !== 'notSold') continue;
    const parts = isNumeric(word) ? word.split('x') : [withoutParticle(word) ?? word];
    for (const part of [word, ...parts]) raise(terms, stemTerm(part), weight);
  }
  return terms;
}

/** Turns products into index terms. */
export class TermReader {
  // Colours, materials and sizes repeat all over a catalogue, so each is read once.
  private readonly labels = new Map<string, Terms>();

  constructor(private readonly vocabulary: Vocabulary) {}

  read(product: Searchable): { terms: Terms; variantTerms: Terms[][] } {
    const variantTerms = product.variants.map(({ options, widthCm, lengthCm }) =>
      [...options, sizeWord(widthCm, lengthCm)].map((text) => this.label(text, WEIGHT.attribute)),
    );
    const places = [
      [product.nameAr, product.nameEn].map((name) =>
        termsOfText(this.vocabulary, name, WEIGHT.name),
      ),
      product.attributes.map((text) => this.label(text, WEIGHT.attribute)),
      variantTerms.flat(),
      product.groups.map((text) => this.label(text, WEIGHT.group)),
      [termsOfText(this.vocabulary, product.description, WEIGHT.text)],
    ];

    const terms: Terms = new Map();
    for (const texts of places) {
      const here: Terms = new Map();
      for (const text of texts) for (const [term, weight] of text) raise(here, term, weight);
      for (const [term, weight] of here) {
        const before = terms.get(term) ?? 0;
        terms.set(term, Math.max(before, weight) + Math.floor(ECHO * Math.min(before, weight)));
      }
    }
    return { terms, variantTerms };
  }

  private label(text: string, weight: number): Terms {
    const key = `${weight} ${text}`;
    const terms = this.labels.get(key) ?? termsOfText(this.vocabulary, text, weight);
    this.labels.set(key, terms);
    return terms;
  }
}
