import {
  type Concept,
  isProduct,
  literalTerm,
  stemTerm,
  termOf,
  type Vocabulary,
} from './vocabulary';
import { isNumeric, sizeWord, withoutParticle, wordsOf } from './words';

export interface SearchableVariant {
  sku: string;
  /** Colour, fabric and size label, in any language. */
  options: string[];
  widthCm: number | null;
  lengthCm: number | null;
}

export interface Searchable {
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
  const all = wordsOf(text).map((word) => ({ word, meaning: vocabulary.meaningOf(word) }));
  const words = all.filter(({ meaning }) => meaning?.role !== 'ignored');
  const phrases = vocabulary.phrasesIn(words.map(({ word, meaning }) => termOf(word, meaning)));

  const kindAt = ({ meaning }: (typeof words)[number], at: number) =>
    phrases.find(({ concept, start, end }) => isProduct(concept) && start <= at && at < end)
      ?.concept ?? meaning;
  const kind =
    weight === WEIGHT.name ? headOf(words.map(kindAt).filter(isProduct), text) : undefined;
  const weightOf = (concept?: Concept) => {
    if (!concept || !isProduct(concept)) return weight;
    return kind?.lineage.has(concept) ? WEIGHT.kind : Math.min(weight, WEIGHT.mention);
  };

  const terms: Terms = new Map();
  const addConcept = ({ lineage }: Concept) => {
    for (const broader of lineage) raise(terms, broader.term, weightOf(broader));
  };
  for (const { concept } of phrases) if (concept.role !== 'notSold') addConcept(concept);
  for (const { word, meaning } of all) {
    raise(terms, literalTerm(word), weightOf(meaning));
    if (!meaning || meaning.role === 'notSold') {
      const parts = isNumeric(word) ? word.split('x') : [withoutParticle(word) ?? word];
      for (const part of new Set([word, ...parts])) raise(terms, stemTerm(part), weight);
    } else if (meaning.role !== 'ignored') {
      addConcept(meaning);
    }
  }
  return terms;
}

/** A colour, material, size or the like. They repeat all over a catalogue, so each is read once. */
export interface Label {
  id: number;
  terms: Terms;
}

/** Turns products into index terms. */
export class TermReader {
  private readonly labels = {
    attribute: new Map<string, Label>(),
    group: new Map<string, Label>(),
  };

  constructor(private readonly vocabulary: Vocabulary) {}

  read(product: Searchable): { terms: Terms; variantLabels: Label[][] } {
    const attribute = (text: string) => this.label(text, 'attribute');
    const prose = (text: string, weight: number) => ({
      terms: termsOfText(this.vocabulary, text, weight),
    });
    const variantLabels = product.variants.map(({ options, widthCm, lengthCm }) =>
      options.concat(widthCm && lengthCm ? sizeWord(widthCm, lengthCm) : []).map(attribute),
    );
    const places = [
      [prose(product.nameAr, WEIGHT.name), prose(product.nameEn, WEIGHT.name)],
      product.attributes.map(attribute).concat(...variantLabels),
      product.groups.map((text) => this.label(text, 'group')),
      [prose(product.description, WEIGHT.text)],
    ];

    const terms: Terms = new Map();
    for (const texts of places) {
      const here: Terms = new Map();
      for (const text of texts) text.terms.forEach((weight, term) => raise(here, term, weight));
      here.forEach((weight, term) => {
        const before = terms.get(term) ?? 0;
        terms.set(term, Math.max(before, weight) + Math.floor(ECHO * Math.min(before, weight)));
      });
    }
    return { terms, variantLabels };
  }

  private label(text: string, place: keyof TermReader['labels']): Label {
    const labels = this.labels[place];
    let label = labels.get(text);
    if (!label) {
      label = { id: labels.size, terms: termsOfText(this.vocabulary, text, WEIGHT[place]) };
      labels.set(text, label);
    }
    return label;
  }
}
