import type { Collection } from '@showroom/domain/api/manage-catalogue';
import type { Value } from '@showroom/domain/api/values';
import type { Sale } from '@showroom/domain/price';
import { eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import { nowDate } from '../clock';
import { isAnyOf, prepared, type Sql } from '../database';
import { media } from '../media/tables';
import { salesOfVariant } from './sales';
import { catalogueValues, collections, products, related, variants } from './tables';

export type StoredVariant = Omit<
  typeof variants.$inferSelect,
  'seq' | 'productId' | 'stockMissing'
> & {
  /** Those running or still to come. */
  sales: Sale[];
};

export type StoredProduct = Omit<typeof products.$inferSelect, 'collectionId' | 'createdAt'> & {
  collection: Collection | null;
  variants: StoredVariant[];
  relatedIds: string[];
  blurhashes: Record<string, string>;
  /** Those of its colours, fabrics and the like to which staff have given more than a name. */
  values: Value[];
};

const { collectionId, createdAt, ...productColumns } = getTableColumns(products);

// These two go into answers as they are, so they name their fields.
export const collectionColumns = {
  id: collections.id,
  department: collections.department,
  nameAr: collections.nameAr,
  nameEn: collections.nameEn,
  featured: collections.featured,
};

export const valueColumns = {
  kind: catalogueValues.kind,
  name: catalogueValues.name,
  formerNames: catalogueValues.formerNames,
  nameEn: catalogueValues.nameEn,
  colours: catalogueValues.colours,
  imageKey: catalogueValues.imageKey,
};

const {
  seq: variantOrder,
  productId: owner,
  stockMissing,
  ...variantColumns
} = getTableColumns(variants);

/** The arguments of `json_build_object` for these columns. */
const fieldsOf = (columns: Record<string, Column>) =>
  sql.join(
    Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
    sql`, `,
  );

// One statement for a whole product, so that it is never seen half changed.
const selectProducts = (db: Sql) =>
  db
    .select({
      ...productColumns,
      collection: collectionColumns,
      variants: sql<StoredVariant[]>`(
        select coalesce(json_agg(
          json_build_object(${fieldsOf(variantColumns)}, 'sales', ${salesOfVariant})
          order by ${variantOrder}
        ), '[]')
        from ${variants} where ${owner} = ${products.id}
      )`,
      relatedIds: sql<string[]>`(
        select coalesce(json_agg(${related.relatedProductId} order by ${related.rank}), '[]')
        from ${related} where ${related.productId} = ${products.id}
      )`,
      blurhashes: sql<Record<string, string>>`(
        select coalesce(json_object_agg(${media.key}, ${media.blurhash}), '{}')
        from ${media} where ${media.key} = any(array(
          select unnest(${variants.imageKeys} || ${variants.roomImageKeys})
          from ${variants} where ${owner} = ${products.id}
        ))
      )`,
      values: sql<Value[]>`(
        select coalesce(json_agg(json_build_object(${fieldsOf(valueColumns)}) order by ${catalogueValues.seq}), '[]')
        from ${catalogueValues} where ${catalogueValues.described} and ${valueColumns.name} = any(array(
          select unnest(array[${variants.colour}, ${variants.fabric}, ${variants.sizeLabel}])
          from ${variants} where ${owner} = ${products.id}
        ) || array[${products.category}, ${collections.nameAr}, ${products.material},
          ${products.origin}, ${products.weave}])
      )`,
    })
    .from(products)
    .leftJoin(collections, eq(collections.id, collectionId));

const byIds = prepared('products_by_ids', (db) =>
  selectProducts(db).where(isAnyOf(products.id, sql.placeholder('ids'))),
);

export async function readProducts(db: Sql, ids: readonly string[]): Promise<StoredProduct[]> {
  const rows = await byIds(db).execute({ ids, now: nowDate() });
  return rows.sort((a, b) => a.seq - b.seq);
}

export async function readProductIds(db: Sql): Promise<string[]> {
  const rows = await db.select({ id: products.id }).from(products).orderBy(products.seq);
  return rows.map(({ id }) => id);
}
