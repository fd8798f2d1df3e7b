import { foldText } from './spelling';

interface Sized {
  sizeLabel: string | null;
  widthCm?: number | null;
  lengthCm?: number | null;
  heightCm?: number | null;
  priceCents: number;
}

/** No piece is this many metres long, and hardly any this few centimetres. */
const MOST_METRES = 12;

/** From small to large, as `foldText` spells them. A longer name comes before one that it holds. */
const SIZE_WORDS: [RegExp, number][] = [
  [/\bxs\b|صغيره? جدا/, 0],
  [/\bxxl\b|سوبر كين[جغ]|super king/, 6],
  [/\bxl\b|extra large|كبيره? جدا|كين[جغ]|king/, 5],
  [/نفر ونص|مفرد ونص|\bm\b|وسط|medium/, 2],
  [/\bs\b|صغير|small|مفرد|فردي|single/, 1],
  [/كوين|queen/, 4],
  [/\bl\b|كبير|large|مزدوج|مجوز|نفرين|double/, 3],
];

const COUNT_WORDS = [
  /واحد|^(?:مقعد|باب|قطعه)$|\bone\b/,
  /ثنائي|اثن|(?:مقعد|باب|قطعت|شخص|درفت|ضلفت)[اي]ن|\btwo\b/,
  /[ثت]لا[ثت]|three/,
  /اربع|رباعي|four/,
  /خمس|خماسي|five/,
  /(?:^| )سته?(?: |$)|سداسي|six/,
  /سبع|seven/,
  /ثمان|eight/,
];

const numbersIn = (label: string) =>
  (label.replace(/(\d)[٫,](?=\d)/g, '$1.').match(/\d+(?:\.\d+)?/g) ?? []).map(Number);

const product = (sides: number[]) => sides.reduce((all, side) => all * side, 1);

/** The ways to tell how large a variant is, the surest first. Each gives nothing where it cannot. */
const MEASURES: ((variant: Sized, label: string) => number | undefined)[] = [
  ({ widthCm, lengthCm }) => (widthCm && lengthCm ? widthCm * lengthCm : undefined),
  ({ widthCm, lengthCm }, label) => {
    const said = numbersIn(label);
    const sides = said.length > 0 ? said : [widthCm || lengthCm || 0].filter(Boolean);
    const inCm = sides.map((side) => (side <= MOST_METRES ? side * 100 : side));
    const count = COUNT_WORDS.findIndex((word) => word.test(label)) + 1;
    return inCm.length > 0 ? product(inCm.slice(0, 2)) : count * 100 || undefined;
  },
  ({ heightCm }) => heightCm ?? undefined,
  (_, label) => SIZE_WORDS.find(([word]) => word.test(label))?.[1],
  ({ priceCents }) => priceCents,
];

/**
 * The size labels of a product's variants, from small to large. Only a measure that every size has
 * is used, so with nothing else to go by the cheaper counts as the smaller.
 */
export function sizesInOrder(variants: readonly Sized[]): (string | null)[] {
  const cheapest = new Map<string | null, Sized>();
  for (const variant of variants) {
    const known = cheapest.get(variant.sizeLabel);
    if (!known || variant.priceCents < known.priceCents) cheapest.set(variant.sizeLabel, variant);
  }
  const sizes = [...cheapest].map(([label, variant]) => ({
    label,
    measures: MEASURES.map((measure) => measure(variant, foldText(label ?? ''))),
  }));
  const shared = [...MEASURES.keys()].filter((at) =>
    sizes.every(({ measures }) => measures[at] !== undefined),
  );
  return sizes
    .sort(
      (a, b) =>
        shared.map((at) => (a.measures[at] ?? 0) - (b.measures[at] ?? 0)).find(Boolean) ?? 0,
    )
    .map(({ label }) => label);
}
