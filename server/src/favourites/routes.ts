import { favourite, favouriteAlerts, type Favourite } from '@showroom/domain/api/account';
import { done, pageOf, pageQuery, variantParams } from '@showroom/domain/api/fields';
import { and, eq } from 'drizzle-orm';
import { variantsForSale, type WithCatalogue } from '../catalogue';
import { only, paging } from '../database';
import { forAccount, OK, type Routes } from '../http';
import { found } from '../refusal';
import { accountOf } from '../viewer';
import { favourites } from './tables';

export const favouriteRoutes: Routes<WithCatalogue> = (api, { db, catalogue }) => {
  function favouriteView(saved: typeof favourites.$inferSelect): Favourite {
    const { variantId, alertPrice, alertStock, priceAtSaveCents } = saved;
    const summary = found(catalogue.summaryOf(variantId), 'Variant');
    return { ...summary, alertPrice, alertStock, priceAtSaveCents };
  }

  api.get(
    '/favourites',
    {
      config: forAccount,
      schema: { querystring: pageQuery, response: { 200: pageOf(favourite) } },
    },
    async (request) => {
      const pages = paging(favourites.seq, request.query);
      const rows = await db.sql
        .select()
        .from(favourites)
        .where(and(eq(favourites.userId, accountOf(request).id), pages.after))
        .orderBy(pages.order)
        .limit(pages.limit);
      return pages.of(rows, favouriteView);
    },
  );

  api.put(
    '/favourites/:variantId',
    {
      config: forAccount,
      schema: { params: variantParams, body: favouriteAlerts, response: { 200: favourite } },
    },
    (request) =>
      db.transaction(async (tx) => {
        // Locked, so that a price cannot drop unnoticed between being read and being saved.
        const [variant] = await variantsForSale(tx, [request.params.variantId], 'lock');
        const { variantId, unitPriceCents } = found(variant, 'Variant');
        const chosen = { userId: accountOf(request).id, variantId, ...request.body };
        const rows = await tx
          .insert(favourites)
          .values({ ...chosen, priceAtSaveCents: unitPriceCents })
          .onConflictDoUpdate({ target: [favourites.userId, favourites.variantId], set: chosen })
          .returning();
        return favouriteView(only(rows));
      }),
  );

  api.delete(
    '/favourites/:variantId',
    { config: forAccount, schema: { params: variantParams, response: { 200: done } } },
    async (request) => {
      const mine = eq(favourites.userId, accountOf(request).id);
      await db.sql
        .delete(favourites)
        .where(and(mine, eq(favourites.variantId, request.params.variantId)));
      return OK;
    },
  );
};
