import { seatsInWords, SIZE_TERMS, sizeInWords } from './sizeNames';
import {
  type Kind,
  kindNamed,
  raise,
  type Terms,
  termsOfDescription,
  termsOfKind,
  termsOfText,
  WEIGHT,
} from './textTerms';
import { isProduct, type Vocabulary } from './vocabulary';
import { sizeWord, wordsOf } from './words';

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
  category: string;
  /** Department, category and collection. */
  groups: string[];
  variants: SearchableVariant[];
}

/** The share of its weight that a term adds when it was already found in a stronger place. */
const ECHO = 0.1;
const FEWEST_PIECES_OF_A_ROOM = 3;

/** A colour, material, size or the like. They repeat all over a catalogue, so each is read once. */
export interface Label {
  id: number;
  terms: Terms;
}

function sizeOf({ widthCm, lengthCm }: SearchableVariant): string[] {
  if (!widthCm) return [];
  return [lengthCm ? sizeWord(widthCm, lengthCm) : String(widthCm)];
}

/** The first measure in a name or a size label: 160 in `سرير 160 سم` and in `160×200`. */
const widthIn = (texts: string[]) =>
  texts.flatMap(wordsOf).flatMap((word) => /^\d{2,3}(?=x|$)/.exec(word) ?? [])[0];

/** Turns products into index terms. */
export class TermReader {
  private readonly labels = {
    attribute: new Map<string, Label>(),
    group: new Map<string, Label>(),
  };

  constructor(private readonly vocabulary: Vocabulary) {}

  read(product: Searchable): { terms: Terms; variantLabels: Label[][] } {
    const { names, kind } = this.namesOf(product);
    const attribute = (text: string) => this.label(text, 'attribute');
    const variantLabels = product.variants.map((variant) =>
      [...variant.options, ...sizeOf(variant)].map(attribute),
    );
    const said = [...names, ...variantLabels.flat()];
    if (!said.some(({ terms }) => SIZE_TERMS.some((term) => terms.has(term)))) {
      product.variants.forEach(({ widthCm, options }, at) => {
        const size = sizeInWords(
          kind?.concept,
          Number(widthCm ?? widthIn([...options, product.nameAr])),
        );
        if (size) variantLabels[at]?.push(attribute(size));
      });
    }
    const places = [
      names,
      [...product.attributes, ...seatsInWords(kind?.concept, names)]
        .map(attribute)
        .concat(...variantLabels),
      product.groups.map((text) => this.label(text, 'group')),
      [{ terms: termsOfDescription(this.vocabulary, product.description, kind) }],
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

  private namesOf({ nameAr, nameEn, category, description }: Searchable) {
    const { vocabulary } = this;
    const kinds = [nameAr, nameEn].map((name) => kindNamed(vocabulary, name));
    const kind = kinds.find(Boolean) ?? this.kindOfCategory(category, description);
    const names = [nameAr, nameEn].map((name, at) => {
      const own = kinds[at] ?? kind;
      return {
        terms: termsOfText(vocabulary, name, WEIGHT.name, { ofKind: own && termsOfKind(own) }),
      };
    });
    return { names, kind };
  }

  /**
   * A piece may be named by its model alone. A room, such as `غرف نوم`, says its kind only when the
   * description lists the room's pieces.
   */
  private kindOfCategory(category: string, description: string): Kind | undefined {
    const kindsIn = (text: string) =>
      new Set(
        wordsOf(text)
          .map((word) => this.vocabulary.meaningOf(word))
          .filter(isProduct),
      ).size;
    const telling = kindsIn(category) > 0 || kindsIn(description) >= FEWEST_PIECES_OF_A_ROOM;
    const kind = telling ? kindNamed(this.vocabulary, category) : undefined;
    return kind && { ...kind, certain: false };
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
