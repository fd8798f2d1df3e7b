import {
  type Concept,
  headOf,
  isA,
  isProduct,
  literalTerm,
  stemTerm,
  type Vocabulary,
} from './vocabulary';
import { isArabic, isNumeric, withoutParticle } from './words';

/** How much a word says about a product, by where it stands. */
export const WEIGHT = {
  kind: 100,
  /** What its kind is a kind of: a corner sofa follows the plain sofas. */
  broaderKind: 88,
  /** One piece of a set, or a kind that only its category or a doubtful name gives. */
  leastKind: 80,
  name: 60,
  attribute: 45,
  mention: 35,
  group: 30,
  text: 10,
  /** Another kind in a single piece's description, such as the mattress that suits a bed. */
  aside: 8,
};

export type Terms = Map<string, number>;

export function raise(terms: Terms, term: string, weight: number) {
  if (weight > (terms.get(term) ?? 0)) terms.set(term, weight);
}

/** So that for "blue" a navy piece follows the blue ones. */
const BELOW_ITS_OWN = 2;
const SET = '@set';

/** A text's words, each with its meaning there, and the phrases among them. */
function readText(vocabulary: Vocabulary, text: string) {
  const all = vocabulary
    .wordsIn(text)
    .map((word) => ({ word, meaning: vocabulary.meaningOf(word) }));
  const words = all.filter(({ meaning }) => meaning?.role !== 'ignored');
  return { all, words, phrases: vocabulary.phrasesIn(words.map(({ word }) => word)) };
}

export interface Kind {
  concept: Concept;
  /** False when the text may name something else: a set with it, or an unknown thing for it. */
  certain: boolean;
}

/** The kind of product that a name says. */
export function kindNamed(vocabulary: Vocabulary, name: string): Kind | undefined {
  const { words, phrases } = readText(vocabulary, name);
  const kinds = words.flatMap(({ meaning }, at) => {
    const phrase = phrases.find((one) => isProduct(one.concept) && one.start <= at && at < one.end);
    const concept = phrase?.concept ?? meaning;
    return concept && isProduct(concept) ? { concept, at } : [];
  });
  const alone = vocabulary.kindAlone(words);
  if (alone && !kinds.some(({ at }) => at <= alone.at)) return { ...alone, certain: true };

  const head = headOf(kinds, name);
  if (!head) return undefined;
  // `حامل ستارة` and "curtain holder" are no curtains.
  const beside = words[head.at + (isArabic(name) ? -1 : 1)];
  const unknownHead = beside && !beside.meaning && !isNumeric(beside.word);
  const inSet = name.includes('+') || words.some(({ meaning }) => meaning?.term === SET);
  // A `كرسي فوتيه` is an armchair.
  const next = inSet ? undefined : kinds.find(({ at }) => at === head.at + 1)?.concept;
  const concept = next?.lineage.has(head.concept) ? next : head.concept;
  return { concept, certain: !unknownHead && (!inSet || isA(concept, SET)) };
}

/** The terms that make a product one of its kind. */
export function termsOfKind({ concept, certain }: Kind): Terms {
  const broader = certain && !isA(concept, SET) ? WEIGHT.broaderKind : WEIGHT.leastKind;
  const terms: Terms = new Map();
  for (const one of concept.lineage) terms.set(one.term, isProduct(one) ? broader : WEIGHT.name);
  return terms.set(concept.term, certain ? WEIGHT.kind : WEIGHT.leastKind);
}

/** A line of a specification that answers no: `يتضمن مرتبة: لا`. */
const DENIED = /:\s*(?:لا|لا يوجد|بدون|no|none)[\s.]*$/i;

/** What a description says that a product is or has. A set's lists its pieces. */
export function termsOfDescription(vocabulary: Vocabulary, text: string, kind?: Kind): Terms {
  const affirmed = text.split(/[\n•]/).filter((line) => !DENIED.test(line));
  const single = kind?.certain && !isA(kind.concept, SET);
  return termsOfText(vocabulary, affirmed.join(' '), WEIGHT.text, {
    mention: single ? WEIGHT.aside : WEIGHT.text,
  });
}

/** `ofKind` weighs the words that name the product's own kind, and `mention` any other kind. */
export function termsOfText(
  vocabulary: Vocabulary,
  text: string,
  weight: number,
  { ofKind, mention = WEIGHT.mention }: { ofKind?: Terms; mention?: number } = {},
) {
  const { all, phrases } = readText(vocabulary, text);
  const weightOf = (concept?: Concept) => {
    if (!concept || !isProduct(concept)) return weight;
    return ofKind?.get(concept.term) ?? Math.min(weight, mention);
  };

  const terms: Terms = new Map(ofKind);
  const addConcept = (concept: Concept) => {
    for (const broader of concept.lineage) {
      const lower = broader === concept || isProduct(broader) ? 0 : BELOW_ITS_OWN;
      raise(terms, broader.term, Math.min(weightOf(broader), weightOf(concept)) - lower);
    }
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
