import { moveLockedStock, variantsForSale } from '../catalogue';
import type { Sql } from '../database';
import { quantityUnavailable } from '../refusal';

export function requireStock(
  variants: readonly { variantId: string; stock: number; unitPriceCents: number }[],
  wanted: ReadonlyMap<string, number>,
): void {
  const short = variants
    .filter(({ variantId, stock }) => stock < (wanted.get(variantId) ?? 0))
    .map(({ variantId, stock, unitPriceCents }) => ({ variantId, stock, unitPriceCents }));
  if (short.length > 0) throw quantityUnavailable(short);
}

/** Takes units off sale as an order does: all of them, and none that is archived. */
export async function takeUnits(tx: Sql, wanted: ReadonlyMap<string, number>): Promise<void> {
  requireStock(await variantsForSale(tx, [...wanted.keys()], 'lock'), wanted);
  await moveLockedStock(tx, new Map([...wanted].map(([variantId, qty]) => [variantId, -qty])));
}
