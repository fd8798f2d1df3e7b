import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { nowDate } from '../clock';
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

export async function alertBackInStock(tx: Sql, variantIds: readonly string[]): Promise<void> {
  for (const variant of await savedAmong(tx, variantIds)) {
    if (variant.stock === 0) continue;
    const waiting = await tx
      .select({ userId: favourites.userId })
      .from(favourites)
      .where(and(eq(favourites.variantId, variant.variantId), eq(favourites.alertStock, true)));
    alert(tx, 'back_in_stock', variant, waiting);
  }
}
