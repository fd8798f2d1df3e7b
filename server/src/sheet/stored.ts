import { HOLDING_STATUSES } from '@showroom/domain/orderSteps';
import { and, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import { collections, products, variants } from '../catalogue/tables';
import { isAnyOf, type Sql } from '../database';
import { orderLines, orders } from '../orders/tables';
import { comparableCode } from './cells';
import { BATCH } from './pace';

/** Every stored product's or variant's id, by its comparable code. */
export async function idsByCode(db: Sql, of: 'product' | 'variant'): Promise<Map<string, string>> {
  const [table, code] = of === 'product' ? [products, products.code] : [variants, variants.sku];
  const ids = new Map<string, string>();
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { id: string; code: string }[] = await db
      .select({ id: table.id, code })
      .from(table)
      .where(gt(code, after))
      .orderBy(code)
      .limit(BATCH * 4);
    for (const row of page) ids.set(comparableCode(row.code), row.id);
    after = page.at(-1)?.code;
  }
  return ids;
}

const relatedCodes = (condition: SQL) => sql<string[]>`(
  select coalesce(json_agg(piece.code order by related.rank), '[]')
  from related join products as piece on piece.id = related.related_product_id
  where related.product_id = products.id and ${condition})`;

const PIECE_IS_EXPORTED = sql`not piece.archived and exists (
  select from variants where variants.product_id = piece.id and not variants.archived)`;

export function storedProducts(db: Sql, ids: string[]) {
  return db
    .select({
      id: products.id,
      code: products.code,
      department: products.department,
      collection: collections.nameAr,
      category: products.category,
      nameAr: products.nameAr,
      nameEn: products.nameEn,
      descriptionAr: products.descriptionAr,
      material: products.material,
      origin: products.origin,
      weave: products.weave,
      pile: products.pile,
      related: relatedCodes(PIECE_IS_EXPORTED),
      relatedWithArchived: relatedCodes(sql`true`),
    })
    .from(products)
    .leftJoin(collections, eq(collections.id, products.collectionId))
    .where(isAnyOf(products.id, ids))
    .orderBy(products.seq);
}

export type StoredProduct = Awaited<ReturnType<typeof storedProducts>>[number];

const contentOf = (keys: typeof variants.imageKeys | typeof variants.roomImageKeys) =>
  sql<string[] | null>`(
    select json_agg(media.content_hash order by picture.position)
    from unnest(${keys}) with ordinality as picture(key, position)
    join media on media.key = picture.key)`;

/** Stock and held units are read in one statement, so an order cannot slip between them. */
export function storedVariants(db: Sql, which: SQL | undefined) {
  const held = db
    .select({ variantId: orderLines.variantId, units: sql`sum(${orderLines.qty})`.as('units') })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(inArray(orders.status, [...HOLDING_STATUSES]))
    .groupBy(orderLines.variantId)
    .as('held');
  return db
    .select({
      id: variants.id,
      productId: variants.productId,
      code: products.code,
      sku: variants.sku,
      colour: variants.colour,
      sizeLabel: variants.sizeLabel,
      widthCm: variants.widthCm,
      lengthCm: variants.lengthCm,
      heightCm: variants.heightCm,
      fabric: variants.fabric,
      priceCents: variants.priceCents,
      compareAtCents: variants.compareAtCents,
      forSale: variants.stock,
      held: sql<number>`coalesce(${held.units}, 0)::int`,
      imageContent: contentOf(variants.imageKeys),
      roomImageContent: contentOf(variants.roomImageKeys),
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .leftJoin(held, eq(held.variantId, variants.id))
    .where(which)
    .orderBy(variants.seq);
}

export type StoredVariant = Awaited<ReturnType<typeof storedVariants>>[number];

export const liveVariantsOf = (productIds: string[]) =>
  and(isAnyOf(variants.productId, productIds), not(variants.archived));
