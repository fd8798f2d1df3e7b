import { moveLockedStock, variantsForSale } from '../catalogue';
import type { Sql } from '../database';
import { quantityUnavailable } from '../refusal';

interface Stocked {
  variantId: string;
  stock: number;
  unitPriceCents: number;
}

/** If there are any variants of which too few are on sale, refuses and says what is left. */
export function refuseShort(short: readonly Stocked[]): void {
  if (short.length === 0) return;
  throw quantityUnavailable(
    short.map(({ variantId, stock, unitPriceCents }) => ({ variantId, stock, unitPriceCents })),
  );
}

export function requireStock(variants: readonly Stocked[], wanted: ReadonlyMap<string, number>) {
  refuseShort(variants.filter(({ variantId, stock }) => stock < (wanted.get(variantId) ?? 0)));
}

/** Takes units off sale as an order does: all of them, and none that is archived. */
export async function takeUnits(tx: Sql, wanted: ReadonlyMap<string, number>): Promise<void> {
  requireStock(await variantsForSale(tx, [...wanted.keys()], 'lock'), wanted);
  await moveLockedStock(tx, new Map([...wanted].map(([variantId, qty]) => [variantId, -qty])));
}
