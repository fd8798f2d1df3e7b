export const TURN = Math.PI * 2;
export const QUARTER_TURN = Math.PI / 2;
export const SIDES = [-1, 1] as const;
export const CORNERS = SIDES.flatMap((x) => SIDES.map((z) => [x, z] as const));

export const range = (count: number) => Array.from({ length: count }, (_, index) => index);

/** The centres of `count` equal parts of a span that is centred on zero. */
export const centres = (count: number, span: number) =>
  range(count).map((index) => ((index + 0.5) / count - 0.5) * span);

export const angles = (count: number) => range(count).map((index) => (index / count) * TURN);

/** The item at an index that wraps round the list. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(Math.floor(index) % items.length);
  if (item === undefined) throw new Error('Cannot cycle through an empty list.');
  return item;
}
