import { LIMITS } from './limits';
import { sizesInOrder } from './sizes';

/** In the order a buyer would rather keep them. */
export const TRAITS = ['colour', 'sizeLabel', 'fabric'] as const;
export type Trait = (typeof TRAITS)[number];

/** The SKU is a choice only between variants that share every trait. */
export type Axis = Trait | 'sku';

export interface Choosable extends Record<Axis, string | null> {
  stock: number;
  priceCents: number;
}

export interface Option<V> {
  value: string | null;
  /** Where a tap on the option lands. */
  target: V;
  /** The other choices that the tap would change. */
  alsoChanges: Trait[];
}

export interface Picker<V> {
  axis: Axis;
  options: Option<V>[];
}

export const differences = (a: Choosable, b: Choosable) =>
  TRAITS.filter((trait) => a[trait] !== b[trait]);

const traitsBut = (variant: Choosable, axis?: Axis) =>
  JSON.stringify(TRAITS.map((trait) => trait !== axis && variant[trait]));

/** The first item with the lowest costs, an earlier cost outranking all later ones. */
function cheapest<V>(items: readonly V[], costs: ((item: V) => number | boolean)[]): V | undefined {
  let left = items;
  // A later cost is worked out only for the items that tie on all earlier ones.
  for (const costOf of costs) {
    const amounts = left.map((item) => Number(costOf(item)));
    const least = amounts.reduce((a, b) => Math.min(a, b), Infinity);
    left = left.filter((_, at) => amounts[at] === least);
  }
  return left[0];
}

function nearest<V extends Choosable>(candidates: readonly V[], from: V, held?: Axis) {
  return cheapest(candidates, [
    (variant) => variant !== from,
    (variant) => differences(variant, from).length,
    (variant) => held !== undefined && variant[held] !== from[held],
    (variant) => variant.stock === 0,
    ...TRAITS.map((trait) => (variant: V) => variant[trait] !== from[trait]),
    (variant) => Math.abs(variant.priceCents - from.priceCents),
  ]);
}

function pickerOf<V extends Choosable>(axis: Axis, variants: readonly V[], from: V, held?: Axis) {
  const order = axis === 'sizeLabel' ? sizesInOrder(variants) : [];
  const byValue = new Map(order.map((size): [string | null, V[]] => [size, []]));
  for (const variant of variants) {
    const sharing = byValue.get(variant[axis]);
    if (sharing) sharing.push(variant);
    else byValue.set(variant[axis], [variant]);
  }
  const options = [...byValue].map(([value, sharing]) => {
    const target = nearest(sharing, from, held) ?? from;
    const alsoChanges = differences(target, from).filter((trait) => trait !== axis);
    return { value, target, alsoChanges };
  });
  return { axis, options };
}

/**
 * The choices open to a buyer looking at `current`. Every option leads to a variant that exists,
 * changing as few other choices as possible and preferring stock.
 *
 * `held` is the choice the buyer made last, which a tie keeps even ahead of stock. Without that,
 * two taps could undo each other for ever and leave a variant out of reach.
 */
export function pickersFor<V extends Choosable>(
  variants: readonly V[],
  current: V,
  held?: Axis,
): Picker<V>[] {
  const twins = variants.filter((variant) => differences(variant, current).length === 0);
  return [
    ...TRAITS.map((trait) => pickerOf(trait, variants, current, held)),
    pickerOf('sku', twins, current),
  ].filter(({ options }) => options.length > 1);
}

/** The target of one option of `pickersFor`, without weighing all the others. */
export function landingOf<V extends Choosable>(
  variants: readonly V[],
  current: V,
  tap: { axis: Axis; value: string | null; held?: Axis },
): V {
  const sharing = variants.filter((variant) => variant[tap.axis] === tap.value);
  return nearest(sharing, current, tap.held) ?? current;
}

/** What to offer in place of a sold-out variant. */
export const nearestInStock = <V extends Choosable>(variants: readonly V[], current: V) =>
  nearest(
    variants.filter(({ stock }) => stock > 0),
    current,
  );

/** A card shows the first variant of the lowest rank: the cheapest, in stock if any is. */
export const cardRank = (priceCents: number, stock: number) =>
  stock > 0 ? priceCents : priceCents + LIMITS.priceCents;

export const WORST_CARD_RANK = cardRank(LIMITS.priceCents, 0);

/** The variant on a product's card, and so where a link without a variant opens. */
export const openingVariant = <V extends Choosable>(variants: readonly V[]) =>
  cheapest(variants, [({ priceCents, stock }) => cardRank(priceCents, stock)]);

/** Whether some combination of the options does not exist. */
export const isSparse = (variants: readonly Choosable[]) =>
  new Set(variants.map((variant) => traitsBut(variant))).size <
  TRAITS.reduce((all, trait) => all * new Set(variants.map((one) => one[trait])).size, 1);

export const priceSpread = (prices: number[]) => Math.max(...prices) - Math.min(...prices);

/** The most that a tap in this picker moves the price while it changes no other choice. */
export function widestPriceStep(variants: readonly Choosable[], axis: Axis): number {
  const pricesByRest = new Map<string, number[]>();
  for (const variant of variants) {
    const rest = traitsBut(variant, axis);
    pricesByRest.set(rest, [...(pricesByRest.get(rest) ?? []), variant.priceCents]);
  }
  return Math.max(...[...pricesByRest.values()].map(priceSpread));
}
