import { asc, sql } from 'drizzle-orm';
import { announce, isAnyOf, listArgument, prepared, type Sql } from '../database';
import { quantityUnavailable } from '../refusal';
import { alertBackInStock } from './alerts';
import { variants } from './tables';

const addToStock = prepared('add_to_stock', (db) =>
  db
    .update(variants)
    .set({ stock: sql`${variants.stock} + moves.delta` })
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
  const fromNothing = moved.filter(({ id, stock }) => stock > 0 && stock === deltas.get(id));
  await alertBackInStock(
    tx,
    fromNothing.map(({ id }) => id),
  );
}

/** The one way stock changes: by a delta for each variant id, never below zero, with its alerts. */
export async function moveStock(tx: Sql, deltas: ReadonlyMap<string, number>): Promise<void> {
  await lockVariants(tx, [...deltas.keys()]);
  await moveLockedStock(tx, deltas);
}
