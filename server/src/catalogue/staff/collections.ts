import { idParams, listOf } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/manage-catalogue';
import { type Department, labelOf } from '@showroom/domain/labels';
import { and, eq, exists } from 'drizzle-orm';
import { announce, only, type Sql } from '../../database';
import { change, type Routes } from '../../http';
import { found } from '../../refusal';
import { collectionColumns } from '../stored';
import { collections, products } from '../tables';
import { setsAnything } from './writes';

/** A collection comes to exist when a product first names it. */
export async function collectionIdFor(
  tx: Sql,
  department: Department,
  nameAr: string | null | undefined,
): Promise<string | null> {
  if (!nameAr) return null;
  await tx
    .insert(collections)
    .values({ department, nameAr, nameEn: labelOf(nameAr, 'en') })
    .onConflictDoNothing();
  const named = and(eq(collections.department, department), eq(collections.nameAr, nameAr));
  return only(await tx.select({ id: collections.id }).from(collections).where(named)).id;
}

export const collectionRoutes: Routes = (api, shop) => {
  for (const path of ['/collections', '/staff/collections']) {
    api.get(path, { schema: { response: { 200: listOf(contract.collection) } } }, async () => {
      const { sql } = shop.db;
      const members = sql.select().from(products).where(eq(products.collectionId, collections.id));
      const inUse = sql.select(collectionColumns).from(collections).where(exists(members));
      return { items: await inUse.orderBy(collections.seq) };
    });
  }

  api.patch(
    '/staff/collections/:id',
    {
      schema: {
        params: idParams,
        body: contract.collectionPatch,
        response: { 200: contract.collection },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { params, body } = request;
        const itself = eq(collections.id, params.id);
        if (setsAnything(body)) await tx.update(collections).set(body).where(itself);
        const members = await tx
          .select({ id: products.id })
          .from(products)
          .where(eq(products.collectionId, params.id));
        announce(
          tx,
          'product',
          members.map(({ id }) => id),
        );
        const [collection] = await tx.select(collectionColumns).from(collections).where(itself);
        return found(collection, 'Collection');
      }),
  );
};
