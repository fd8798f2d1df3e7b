import { onShelf, shareShelf } from '@showroom/domain/stock';
import { asc, sql } from 'drizzle-orm';
import { announce, isAnyOf, listArgument, prepared, type Sql } from '../database';
import { quantityUnavailable } from '../refusal';
import { alertBackInStock } from './alerts';
import { unitsOf } from './held';
import { variants } from './tables';

// Units that were held but are not on the shelf do not go back on sale.
const writtenOff = sql`least(${variants.stockMissing}, greatest(moves.delta, 0))`;

const addToStock = prepared('add_to_stock', (db) =>
  db
    .update(variants)
    .set({
      stock: sql`${variants.stock} + moves.delta - ${writtenOff}`,
      stockMissing: sql`${variants.stockMissing} - ${writtenOff}`,
    })
    .from(
      sql`unnest(${listArgument(sql.placeholder('ids'), 'uuid')},
        ${listArgument(sql.placeholder('deltas'), 'int')}) as moves(id, delta)`,
    )
    .where(sql`${variants.id} = moves.id and ${variants.stock} + moves.delta >= 0`)
    .returning({ id: variants.id, productId: variants.productId, stock: variants.stock }),
);

/** In id order, as orders lock them, so that two transactions never wait for each other. */
export function lockVariants(tx: Sql, ids: readonly string[]) {
  return tx
    .select({ id: variants.id, stock: variants.stock })
    .from(variants)
    .where(isAnyOf(variants.id, ids))
    .orderBy(asc(variants.id))
    .for('no key update');
}

/** `moveStock` for variants that are locked already. */
export async function moveLockedStock(tx: Sql, deltas: ReadonlyMap<string, number>): Promise<void> {
  const moved = await addToStock(tx).execute({
    ids: [...deltas.keys()],
    deltas: [...deltas.values()],
  });
  if (moved.length < deltas.size) throw quantityUnavailable(undefined);
  announce(
    tx,
    'product',
    moved.map(({ productId }) => productId),
  );
  const fromNothing = moved.filter(({ id, stock }) => stock > 0 && stock <= (deltas.get(id) ?? 0));
  await alertBackInStock(
    tx,
    fromNothing.map(({ id }) => id),
  );
}

/** Takes units off sale, or releases held ones: never below zero, and with the alerts. */
export async function moveStock(tx: Sql, deltas: ReadonlyMap<string, number>): Promise<void> {
  await lockVariants(tx, [...deltas.keys()]);
  await moveLockedStock(tx, deltas);
}

/** For units that reach or leave the shelf itself: a count, a supplier's delivery, a return. */
export async function moveShelf(tx: Sql, deltas: ReadonlyMap<string, number>): Promise<void> {
  if (deltas.size === 0) return;
  await lockVariants(tx, [...deltas.keys()]);
  const moves = [...(await unitsOf(tx, [...deltas.keys()]))].map(([id, units]) => {
    const shelf = Math.max(onShelf(units) + (deltas.get(id) ?? 0), 0);
    const { stock, missing } = shareShelf(shelf, units.held);
    return { id, missing, delta: stock - units.stock };
  });
  const ids = moves.map(({ id }) => id);
  const missing = moves.map((move) => move.missing);
  await tx
    .update(variants)
    .set({ stockMissing: sql`counts.missing` })
    .from(
      sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(missing)}::int[]) as counts(id, missing)`,
    )
    .where(sql`${variants.id} = counts.id and ${variants.stockMissing} <> counts.missing`);
  await moveLockedStock(tx, new Map(moves.map(({ id, delta }) => [id, delta])));
}
