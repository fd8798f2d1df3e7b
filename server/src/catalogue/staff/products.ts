import { idParams, pageOf } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/manage-catalogue';
import { cleanDigits } from '@showroom/domain/typed';
import { and, eq, ilike, inArray, or } from 'drizzle-orm';
import type * as z from 'zod';
import { nowDate } from '../../clock';
import { announce, isAnyOf, only, paging, type Sql } from '../../database';
import { alertBackInStock, alertPriceDrops } from '../alerts';
import { change, type Routes } from '../../http';
import { invalid } from '../../refusal';
import type { Storage } from '../../storage';
import type { WithCatalogue } from '../catalogue';
import { products, related, variants } from '../tables';
import { inShopSpelling, lockValueLists } from '../valueLists';
import { collectionIdFor } from './collections';
import { staffProduct, staffProducts } from './views';
import { refuseTakenCodes } from './writes';

type Fields = Omit<z.output<typeof contract.productPatch>, 'collection' | 'relatedIds'>;

/** These columns hold an empty text where the form gives null. */
function columnsOf<Given extends Fields>({ nameEn, descriptionAr, material, ...rest }: Given) {
  const text = (value: string | null | undefined) => (value === null ? '' : value);
  return {
    ...rest,
    nameEn: text(nameEn),
    descriptionAr: text(descriptionAr),
    material: text(material),
  };
}

async function setRelated(tx: Sql, productId: string, relatedIds: string[]): Promise<void> {
  const ids = [...new Set(relatedIds)];
  if (ids.includes(productId))
    throw invalid('relatedIds', 'invalid', 'A product cannot match itself');
  if ((await tx.$count(products, isAnyOf(products.id, ids))) < ids.length) {
    throw invalid('relatedIds', 'unknown', 'A matching piece does not exist');
  }
  await tx.delete(related).where(eq(related.productId, productId));
  if (ids.length === 0) return;
  await tx
    .insert(related)
    .values(ids.map((relatedProductId, rank) => ({ productId, relatedProductId, rank })));
}

/** Part of a name, code or SKU finds archived products too; the buyers' search forgives spelling. */
function matching({ db, catalogue }: Storage & WithCatalogue, text: string) {
  const part = `%${cleanDigits(text).replace(/[\\%_]/g, '\\$&')}%`;
  const withSku = db.sql
    .select({ id: variants.productId })
    .from(variants)
    .where(ilike(variants.sku, part));
  return or(
    ...[products.code, products.nameAr, products.nameEn].map((column) => ilike(column, part)),
    inArray(products.id, withSku),
    // Text with a digit in it is likely a code, which must not bring its neighbours along.
    /\d/.test(part) ? undefined : isAnyOf(products.id, catalogue.idsMatching(text)),
  );
}

export const productRoutes: Routes<WithCatalogue> = (api, shop) => {
  api.get(
    '/staff/products',
    {
      schema: {
        querystring: contract.staffProductsQuery,
        response: { 200: pageOf(contract.staffProduct) },
      },
    },
    async ({ query }) => {
      const page = paging(products.seq, query);
      const rows = await shop.db.sql
        .select({ id: products.id, seq: products.seq })
        .from(products)
        .where(and(page.after, query.q ? matching(shop, query.q) : undefined))
        .orderBy(page.order)
        .limit(page.limit);
      const { items: ids, nextCursor } = page.of(rows, ({ id }) => id);
      return { items: (await staffProducts(shop.db.sql, ids)).reverse(), nextCursor };
    },
  );

  api.get(
    '/staff/products/:id',
    { schema: { params: idParams, response: { 200: contract.staffProduct } } },
    ({ params }) => staffProduct(shop.db.sql, params.id),
  );

  api.post(
    '/staff/products',
    { schema: { body: contract.productInput, response: { 201: contract.staffProduct } } },
    async (request, reply) => {
      const product = await change(shop, request, async (tx) => {
        const { collection, relatedIds = [], ...fields } = await inShopSpelling(tx, request.body);
        await refuseTakenCodes(tx, products.code, new Map([['code', fields.code]]));
        const collectionId = await collectionIdFor(tx, fields.department, collection);
        const { id } = await tx
          .insert(products)
          .values({ ...columnsOf(fields), collectionId, createdAt: nowDate() })
          .returning({ id: products.id })
          .then(only);
        await setRelated(tx, id, relatedIds);
        announce(tx, 'product', [id]);
        return staffProduct(tx, id);
      });
      return reply.code(201).send(product);
    },
  );

  api.patch(
    '/staff/products/:id',
    {
      schema: {
        params: idParams,
        body: contract.productPatch,
        response: { 200: contract.staffProduct },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { id } = request.params;
        const body = await inShopSpelling(tx, request.body);
        if (body.code) await lockValueLists(tx);
        const itself = eq(products.id, id);
        await tx.select({ id: products.id }).from(products).where(itself).for('no key update');
        const before = await staffProduct(tx, id);
        const { collection = before.collection, relatedIds, ...fields } = body;
        if (fields.code && fields.code !== before.code) {
          await refuseTakenCodes(tx, products.code, new Map([['code', fields.code]]), before.code);
        }
        const department = fields.department ?? before.department;
        await tx
          .update(products)
          .set({
            ...columnsOf(fields),
            collectionId: await collectionIdFor(tx, department, collection),
          })
          .where(itself);
        if (relatedIds) await setRelated(tx, id, relatedIds);
        if (before.archived) {
          const variantIds = before.variants.map((variant) => variant.id);
          await alertPriceDrops(tx, variantIds);
          await alertBackInStock(tx, variantIds);
        }
        announce(tx, 'product', [id]);
        return staffProduct(tx, id);
      }),
  );
};
