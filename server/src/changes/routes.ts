import { changeInput, changeQuote, changeWish } from '@showroom/domain/api/changes';
import { idParams } from '@showroom/domain/api/fields';
import type { WithCatalogue } from '../catalogue';
import { forBuyer, type Routes } from '../http';
import { onOrder, orderAction, readOrder, upToDate, visibleTo } from '../orders';
import { changeOrder } from './apply';
import { requireChangeable, workOut } from './plan';

export const changeRoutes: Routes<WithCatalogue> = (api, shop) => {
  const { db, catalogue } = shop;

  api.post(
    '/orders/:id/change/quote',
    {
      config: forBuyer,
      schema: { params: idParams, body: changeWish, response: { 200: changeQuote } },
    },
    async ({ viewer, params, body }) => {
      const order = await upToDate(db, visibleTo(viewer, await readOrder(db.sql, params.id)));
      requireChangeable(viewer, order, body);
      return (await workOut(db.sql, viewer, order, body)).quote;
    },
  );

  api.post(
    '/orders/:id/change',
    { config: forBuyer, schema: { ...onOrder, body: changeInput } },
    (request) =>
      orderAction(shop, request, (order) =>
        changeOrder(order, catalogue, request.viewer, request.body),
      ),
  );
};
