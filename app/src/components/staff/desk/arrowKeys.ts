const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** The row that an arrow key leads to from the open one; nothing for any other key. */
export function rowAfterKey<Item extends { id: string }>(
  key: string,
  items: readonly Item[],
  openId: string | undefined,
): Item | undefined {
  const step = STEPS[key];
  if (!step) return undefined;
  const at = items.findIndex(({ id }) => id === openId);
  return items[Math.min(Math.max(at + step, 0), items.length - 1)];
}
