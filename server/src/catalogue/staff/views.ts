import * as contract from '@showroom/domain/api/manage-catalogue';
import type { Units } from '@showroom/domain/stock';
import { eq } from 'drizzle-orm';
import { isAnyOf, type Sql } from '../../database';
import { answerOf } from '../../http';
import { found } from '../../refusal';
import { unitsOf } from '../held';
import { readProducts } from '../stored';
import { products, variants } from '../tables';

const variantView = (variant: Omit<contract.StaffVariant, 'held' | 'missing'>, units?: Units) =>
  answerOf(contract.staffVariant, {
    ...variant,
    held: units?.held ?? 0,
    missing: units?.missing ?? 0,
  });

/** Read from the database and not the copy, so that an answer shows its own change. */
export async function staffProducts(db: Sql, ids: string[]) {
  const stored = await readProducts(db, ids);
  const units = await unitsOf(
    db,
    stored.flatMap((product) => product.variants.map(({ id }) => id)),
  );
  const pieces = await db
    .select({
      id: products.id,
      code: products.code,
      nameAr: products.nameAr,
      nameEn: products.nameEn,
    })
    .from(products)
    .where(
      isAnyOf(
        products.id,
        stored.flatMap(({ relatedIds }) => relatedIds),
      ),
    );

  return stored.map((product) =>
    answerOf(contract.staffProduct, {
      ...product,
      collection: product.collection?.nameAr ?? null,
      related: product.relatedIds.flatMap((id) => pieces.find((piece) => piece.id === id) ?? []),
      variants: product.variants.map((variant) =>
        variantView({ ...variant, productId: product.id }, units.get(variant.id)),
      ),
    }),
  );
}

export async function staffProduct(db: Sql, id: string): Promise<contract.StaffProduct> {
  const [product] = await staffProducts(db, [id]);
  return found(product, 'Product');
}

export async function staffVariant(db: Sql, id: string): Promise<contract.StaffVariant> {
  const [row] = await db.select().from(variants).where(eq(variants.id, id));
  return variantView(found(row, 'Variant'), (await unitsOf(db, [id])).get(id));
}
