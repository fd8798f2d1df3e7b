import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { HELD, IS_HELD, unitColumns } from '../catalogue';
import { collections, products, variants } from '../catalogue/tables';
import { isAnyOf, type Sql } from '../database';
import { CatalogueCodes, StoredCodes, type StoredCode } from './codes';
import { BATCH } from './pace';

const PAGE = BATCH * 4;

async function inPages(pageAfter: (code: string) => Promise<StoredCode[]>): Promise<StoredCodes> {
  const all: StoredCode[] = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const page = await pageAfter(after);
    all.push(...page);
    after = page.at(-1)?.code;
  }
  return new StoredCodes(all);
}

export async function storedCodes(db: Sql): Promise<CatalogueCodes> {
  const { id, sku, productId } = variants;
  return new CatalogueCodes(
    await inPages((after) =>
      db
        .select({ id: products.id, code: products.code, kin: products.nameAr })
        .from(products)
        .where(gt(products.code, after))
        .orderBy(products.code)
        .limit(PAGE),
    ),
    await inPages((after) =>
      db
        .select({ id, code: sku, kin: productId })
        .from(variants)
        .where(gt(sku, after))
        .orderBy(sku)
        .limit(PAGE),
    ),
  );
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
      archived: products.archived,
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

export function storedVariants(db: Sql, which: SQL | undefined) {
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
      archived: variants.archived,
      ...unitColumns,
      content: {
        images: contentOf(variants.imageKeys),
        roomImages: contentOf(variants.roomImageKeys),
      },
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .leftJoin(HELD, IS_HELD)
    .where(which)
    .orderBy(variants.seq);
}

export type StoredVariant = Awaited<ReturnType<typeof storedVariants>>[number];

export const liveVariantsOf = (productIds: string[]) =>
  and(isAnyOf(variants.productId, productIds), not(variants.archived));
