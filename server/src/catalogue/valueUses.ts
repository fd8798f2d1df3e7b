import type { ValueKind } from '@showroom/domain/values';
import { and, asc, countDistinct, eq, inArray, sql } from 'drizzle-orm';
import type { Sql } from '../database';
import { collections, products, variants } from './tables';

const isOfVariant = (kind: ValueKind) =>
  kind === 'colour' || kind === 'fabric' || kind === 'sizeLabel';

/** Each product that names a value of this kind, once for each time that it does. */
function usesOf(db: Sql, kind: ValueKind) {
  const use = (name: unknown, productId: unknown) => ({
    name: sql<string | null>`${name}`.as('name'),
    productId: sql<string>`${productId}`.as('product_id'),
  });
  if (isOfVariant(kind)) {
    return db.select(use(variants[kind], variants.productId)).from(variants).as('uses');
  }
  return db
    .select(use(kind === 'collection' ? collections.nameAr : products[kind], products.id))
    .from(products)
    .leftJoin(collections, eq(collections.id, products.collectionId))
    .as('uses');
}

export async function productsUsing(db: Sql, kind: ValueKind, name: string): Promise<string[]> {
  const uses = usesOf(db, kind);
  const rows = await db
    .selectDistinct({ id: uses.productId })
    .from(uses)
    .where(eq(uses.name, name));
  return rows.map(({ id }) => id);
}

export async function productCounts(db: Sql, kind: ValueKind) {
  const uses = usesOf(db, kind);
  const rows = await db
    .select({ name: uses.name, count: countDistinct(uses.productId) })
    .from(uses)
    .groupBy(uses.name);
  return new Map(rows.map(({ name, count }) => [name, count]));
}

/** A department has one collection of a name, so where it has both, one takes the other's pieces. */
async function replaceCollection(tx: Sql, from: string, to: string): Promise<void> {
  for (const old of await tx.select().from(collections).where(eq(collections.nameAr, from))) {
    const [kept] = await tx
      .update(collections)
      .set({ featured: sql`${collections.featured} or ${old.featured}` })
      .where(and(eq(collections.department, old.department), eq(collections.nameAr, to)))
      .returning();
    const itself = eq(collections.id, old.id);
    if (kept) {
      await tx
        .update(products)
        .set({ collectionId: kept.id })
        .where(eq(products.collectionId, old.id));
      await tx.delete(collections).where(itself);
    } else {
      const nameEn = old.nameEn === from ? to : old.nameEn;
      await tx.update(collections).set({ nameAr: to, nameEn }).where(itself);
    }
  }
}

/** Has the catalogue say `to` wherever it says `from`. Orders keep the words that were bought. */
export async function replaceValue(tx: Sql, kind: ValueKind, from: string, to: string) {
  if (kind === 'collection') return replaceCollection(tx, from, to);
  if (!isOfVariant(kind)) {
    await tx
      .update(products)
      .set({ [kind]: to })
      .where(eq(products[kind], from));
    return;
  }
  // In id order, as orders lock them.
  const locked = tx
    .select({ id: variants.id })
    .from(variants)
    .where(eq(variants[kind], from))
    .orderBy(asc(variants.id))
    .for('no key update');
  await tx
    .update(variants)
    .set({ [kind]: to })
    .where(inArray(variants.id, locked));
}
