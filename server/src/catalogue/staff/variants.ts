import { idParams } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/manage-catalogue';
import { isFairComparison, type ListedPrice } from '@showroom/domain/price';
import { eq } from 'drizzle-orm';
import { announce, type Sql } from '../../database';
import { change, type Routes } from '../../http';
import { publishPictures } from '../../media';
import { found, invalid } from '../../refusal';
import type { Viewer } from '../../viewer';
import { alertBackInStock, alertPriceDrops } from '../alerts';
import { variants } from '../tables';
import { inShopSpelling, lockValueLists, ValueLists } from '../valueLists';
import { stockRoutes } from './stock';
import { staffProduct, staffVariant } from './views';
import { refuseTakenCodes, setsAnything } from './writes';

const PHOTO_FIELDS = ['imageKeys', 'roomImageKeys'] as const;
type Photos = Partial<Record<(typeof PHOTO_FIELDS)[number], string[]>>;

// Room for the most variants, each with all its photos.
const BATCH_BYTES = 512 * 1024;

async function publishPhotos(tx: Sql, viewer: Viewer, all: Photos[]): Promise<void> {
  for (const field of PHOTO_FIELDS) {
    const keys = new Set(all.flatMap((photos) => photos[field] ?? []));
    await publishPictures(tx, viewer, [...keys], field);
  }
}

function checkPrices(price: ListedPrice, path = 'compareAtCents'): void {
  if (isFairComparison(price)) return;
  throw invalid(path, 'notAbovePrice', 'The price before discount must be above the price');
}

/** `pathOf` names a variant's field as the request had it. */
async function addVariants(
  tx: Sql,
  { params, viewer }: { params: { id: string }; viewer: Viewer },
  typed: contract.VariantInput[],
  pathOf: (position: number, field: string) => string,
) {
  const lists = await ValueLists.lock(tx);
  const { id: productId } = await staffProduct(tx, params.id);
  typed.forEach(({ priceCents, compareAtCents = null }, at) =>
    checkPrices({ priceCents, compareAtCents }, pathOf(at, 'compareAtCents')),
  );
  await refuseTakenCodes(
    tx,
    variants.sku,
    new Map(typed.map(({ sku }, at) => [pathOf(at, 'sku'), sku])),
  );
  await publishPhotos(tx, viewer, typed);
  await tx
    .insert(variants)
    .values(typed.map((fields) => ({ ...lists.resolve(fields), productId })));
  await lists.save(tx);
  announce(tx, 'product', [productId]);
  return staffProduct(tx, productId);
}

export const variantRoutes: Routes = (api, shop) => {
  const added = { params: idParams, response: { 201: contract.staffProduct } };

  api.post(
    '/staff/products/:id/variants',
    { schema: { ...added, body: contract.variantInput } },
    async (request, reply) => {
      const add = (tx: Sql) => addVariants(tx, request, [request.body], (_, field) => field);
      return reply.code(201).send(await change(shop, request, add));
    },
  );

  api.post(
    '/staff/products/:id/variants/batch',
    { bodyLimit: BATCH_BYTES, schema: { ...added, body: contract.variantBatch } },
    async (request, reply) => {
      const add = (tx: Sql) =>
        addVariants(tx, request, request.body.variants, (at, field) => `variants.${at}.${field}`);
      return reply.code(201).send(await change(shop, request, add));
    },
  );

  api.patch(
    '/staff/variants/:id',
    {
      schema: {
        params: idParams,
        body: contract.variantPatch,
        response: { 200: contract.staffVariant },
      },
    },
    (request) =>
      change(shop, request, async (tx) => {
        const { params, viewer } = request;
        const body = await inShopSpelling(tx, request.body);
        if (body.sku) await lockValueLists(tx);
        await publishPhotos(tx, viewer, [body]);
        const itself = eq(variants.id, params.id);
        const [row] = await tx.select().from(variants).where(itself).for('no key update');
        const before = found(row, 'Variant');
        const { sku = before.sku, priceCents = before.priceCents, compareAtCents } = body;
        if (sku !== before.sku)
          await refuseTakenCodes(tx, variants.sku, new Map([['sku', sku]]), before.sku);
        if (compareAtCents && compareAtCents !== before.compareAtCents) {
          checkPrices({ priceCents, compareAtCents });
        }
        if (setsAnything(body)) await tx.update(variants).set(body).where(itself);
        await alertPriceDrops(tx, [before.id]);
        if (before.archived) await alertBackInStock(tx, [before.id]);
        announce(tx, 'product', [before.productId]);
        return staffVariant(tx, before.id);
      }),
  );

  stockRoutes(api, shop);
};
