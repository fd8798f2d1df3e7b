import { DAY } from '@showroom/domain/time';
import { and, eq, gt, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { isAnyOf, type Sql } from '../database';
import { favourites } from '../favourites/tables';
import { notify } from '../notifications';
import { variantsForSale, type VariantForSale } from './forSale';
import { products, variants } from './tables';

/** Of these variants, those on sale that somebody has saved. */
async function savedAmong(tx: Sql, variantIds: readonly string[]): Promise<VariantForSale[]> {
  if (variantIds.length === 0) return [];
  const saved = await tx
    .select({ id: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(
      and(
        inArray(
          variants.id,
          tx
            .select({ id: favourites.variantId })
            .from(favourites)
            .where(isAnyOf(favourites.variantId, variantIds)),
        ),
        sql`not (${variants.archived} or ${products.archived})`,
      ),
    );
  return variantsForSale(
    tx,
    saved.map(({ id }) => id),
  );
}

function alert(
  tx: Sql,
  kind: 'price_drop' | 'back_in_stock',
  variant: VariantForSale,
  readers: { userId: string }[],
): void {
  const { variantId, productId, name, nameEn, sku, colour, sizeLabel, fabric } = variant;
  const options = { sku, colour, sizeLabel, fabric };
  const amountCents = variant.unitPriceCents;
  const facts = { variantId, productId, nameAr: name, nameEn, options, amountCents };
  for (const { userId } of readers) {
    notify(tx, { kind, userId, orderId: null, facts, at: nowDate() });
  }
}

/**
 * Call after anything that may have lowered these variants' prices. Saving the new price is what
 * makes each drop alert once; it is saved with the alert off too, so no old drop fires later.
 */
export async function alertPriceDrops(tx: Sql, variantIds: readonly string[]): Promise<void> {
  for (const variant of await savedAmong(tx, variantIds)) {
    const lowered = await tx
      .update(favourites)
      .set({ priceAtSaveCents: variant.unitPriceCents })
      .where(
        and(
          eq(favourites.variantId, variant.variantId),
          gt(favourites.priceAtSaveCents, variant.unitPriceCents),
        ),
      )
      .returning();
    alert(
      tx,
      'price_drop',
      variant,
      lowered.filter(({ alertPrice }) => alertPrice),
    );
  }
}

/** Once a day at most, or anyone could ring every watcher's phone by ordering and cancelling. */
export async function alertBackInStock(tx: Sql, variantIds: readonly string[]): Promise<void> {
  const { variantId, alertStock, stockAlertedAt } = favourites;
  const notLately = or(isNull(stockAlertedAt), lte(stockAlertedAt, new Date(now() - DAY)));
  for (const variant of await savedAmong(tx, variantIds)) {
    if (variant.stock === 0) continue;
    const waiting = await tx
      .update(favourites)
      .set({ stockAlertedAt: nowDate() })
      .where(and(eq(variantId, variant.variantId), eq(alertStock, true), notLately))
      .returning({ userId: favourites.userId });
    alert(tx, 'back_in_stock', variant, waiting);
  }
}
