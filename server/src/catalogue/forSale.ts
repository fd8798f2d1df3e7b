import { priceAt } from '@showroom/domain/price';
import { asc, eq, sql } from 'drizzle-orm';
import { now, nowDate } from '../clock';
import { isAnyOf, prepared, type Sql } from '../database';
import { salesOfVariant } from './sales';
import { products, variants } from './tables';

function selectForSale(db: Sql) {
  return db
    .select({
      variantId: variants.id,
      productId: variants.productId,
      name: products.nameAr,
      nameEn: products.nameEn,
      sku: variants.sku,
      colour: variants.colour,
      sizeLabel: variants.sizeLabel,
      fabric: variants.fabric,
      priceCents: variants.priceCents,
      stock: sql<number>`case when ${variants.archived} or ${products.archived} then 0 else ${variants.stock} end`,
      sales: salesOfVariant,
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(isAnyOf(variants.id, sql.placeholder('ids')))
    .orderBy(asc(variants.id));
}

const readForSale = prepared('read_for_sale', selectForSale);
const lockForSale = prepared('lock_for_sale', (db) =>
  selectForSale(db).for('no key update', { of: variants }),
);

/**
 * Price and stock from the database, which is all that money may rely on. Locking goes in id
 * order, so that two orders never wait for each other.
 */
export async function variantsForSale(db: Sql, ids: readonly string[], lock?: 'lock') {
  const rows = await (lock ? lockForSale : readForSale)(db).execute({ ids, now: nowDate() });
  const at = now();
  return rows.map(({ sales, priceCents, ...variant }) => ({
    unitPriceCents: priceAt({ priceCents, compareAtCents: null }, sales, at).priceCents,
    ...variant,
  }));
}

export type VariantForSale = Awaited<ReturnType<typeof variantsForSale>>[number];
