import { done, idParams, pageOf, pageQuery } from '@showroom/domain/api/fields';
import * as contract from '@showroom/domain/api/manage-catalogue';
import { priceAt, type Sale } from '@showroom/domain/price';
import { and, eq, gt, lte, not, sql, type SQL } from 'drizzle-orm';
import { now, nowDate } from '../../clock';
import { announce, only, paging, type Sql } from '../../database';
import { alertPriceDrops } from '../alerts';
import { change, OK, type Routes } from '../../http';
import { found, invalid } from '../../refusal';
import type { Storage } from '../../storage';
import { flashSales, products, variants } from '../tables';
import { staffVariant } from './views';

const otherSales = sql<Sale[]>`(
  select coalesce(json_agg(json_build_object(
    'salePriceCents', other.sale_price_cents,
    'startsAt', extract(epoch from other.starts_at) * 1000,
    'endsAt', extract(epoch from other.ends_at) * 1000)), '[]')
  from ${flashSales} as other
  where other.variant_id = ${variants.id} and other.id <> ${flashSales.id})`;

const selectSales = (db: Sql, where: SQL | undefined) =>
  db
    .select({
      id: flashSales.id,
      seq: flashSales.seq,
      variantId: variants.id,
      productId: products.id,
      sku: variants.sku,
      nameAr: products.nameAr,
      nameEn: products.nameEn,
      priceCents: variants.priceCents,
      salePriceCents: flashSales.salePriceCents,
      startsAt: flashSales.startsAt,
      endsAt: flashSales.endsAt,
      otherSales,
    })
    .from(flashSales)
    .innerJoin(variants, eq(variants.id, flashSales.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(where);

type SaleRow = Awaited<ReturnType<typeof selectSales>>[number];

const view = ({ seq, startsAt, endsAt, otherSales, ...sale }: SaleRow): contract.FlashSale => ({
  ...sale,
  priceWithoutCents: priceAt({ ...sale, compareAtCents: null }, otherSales, now()).priceCents,
  startsAt: startsAt.toISOString(),
  endsAt: endsAt.toISOString(),
});

/** A sale's start is a price drop. Marking it is what makes one server alone send the alerts. */
export async function announceStartedSales({ db }: Storage): Promise<void> {
  const started = and(not(flashSales.announced), lte(flashSales.startsAt, nowDate()));
  if ((await db.sql.$count(flashSales, started)) === 0) return;
  await db.transaction(async (tx) => {
    const sales = await tx.update(flashSales).set({ announced: true }).where(started).returning();
    await alertPriceDrops(
      tx,
      sales.map(({ variantId }) => variantId),
    );
  });
}

export const flashSaleRoutes: Routes = (api, shop) => {
  api.get(
    '/staff/flash-sales',
    { schema: { querystring: pageQuery, response: { 200: pageOf(contract.flashSale) } } },
    async ({ query }) => {
      const page = paging(flashSales.seq, query);
      const unfinished = and(gt(flashSales.endsAt, nowDate()), page.after);
      const rows = await selectSales(shop.db.sql, unfinished).orderBy(page.order).limit(page.limit);
      return page.of(rows, view);
    },
  );

  api.post(
    '/staff/flash-sales',
    { schema: { body: contract.flashSaleInput, response: { 201: contract.flashSale } } },
    async (request, reply) => {
      const { variantId, salePriceCents } = request.body;
      const [startsAt, endsAt] = [new Date(request.body.startsAt), new Date(request.body.endsAt)];
      const sale = await change(shop, request, async (tx) => {
        const variant = await staffVariant(tx, variantId);
        if (salePriceCents >= variant.priceCents) {
          throw invalid('salePriceCents', 'outOfRange', 'A sale price must be below the price');
        }
        if (endsAt <= nowDate())
          throw invalid('endsAt', 'outOfRange', 'This sale has already ended');

        const announced = startsAt <= nowDate();
        const { id } = await tx
          .insert(flashSales)
          .values({ variantId, salePriceCents, startsAt, endsAt, announced })
          .returning({ id: flashSales.id })
          .then(only);
        if (announced) await alertPriceDrops(tx, [variantId]);
        announce(tx, 'product', [variant.productId]);
        return view(only(await selectSales(tx, eq(flashSales.id, id))));
      });
      return reply.code(201).send(sale);
    },
  );

  api.delete(
    '/staff/flash-sales/:id',
    { schema: { params: idParams, response: { 200: done } } },
    (request) =>
      change(shop, request, async (tx) => {
        const itself = eq(flashSales.id, request.params.id);
        const [sale] = await selectSales(tx, itself);
        announce(tx, 'product', [found(sale, 'Flash sale').productId]);
        await tx.delete(flashSales).where(itself);
        return OK;
      }),
  );
};
