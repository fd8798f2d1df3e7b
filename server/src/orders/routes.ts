import { checkout, quote, quoteRequest } from '@showroom/domain/api/checkout';
import { pageOf, pageQuery } from '@showroom/domain/api/fields';
import * as schemas from '@showroom/domain/api/orders';
import { refundAccountInput } from '@showroom/domain/api/payments';
import { tracking } from '@showroom/domain/api/tracking';
import type { WithCatalogue } from '../catalogue';
import { change, forAnyone, forBuyer, requiredKeyOf, type Routes } from '../http';
import { belongsTo } from '../viewer';
import { buyerAction, onOrder, visibleTo } from './actions';
import { collectGuestOrders } from './attach';
import { cancelAsBuyer } from './cancel';
import { deliveryFeeOf } from './destination';
import { upToDate } from './hold';
import { listOrders } from './lists';
import { orderTokenOf, placeOrder } from './place';
import { priceLines, quoteOf } from './pricing';
import { readOrder } from './read';
import { nameRefundAccount } from './refundAccount';
import { staffOrderRoutes } from './staffRoutes';
import { orders } from './tables';
import { trackOrder } from './tracking';
import { orderView } from './view';

const orderPage = { 200: pageOf(schemas.order) };

export const orderRoutes: Routes<WithCatalogue> = (api, shop) => {
  const { db } = shop;

  api.post(
    '/orders/quote',
    { config: forAnyone, schema: { body: quoteRequest, response: { 200: quote } } },
    async ({ viewer: { user }, body }) =>
      quoteOf(await priceLines(db.sql, body.lines), await deliveryFeeOf(db.sql, user, body), {
        wanted: body.pointsUsed,
        balance: user?.pointsBalance ?? 0,
      }),
  );

  api.post(
    '/orders',
    {
      config: forAnyone,
      schema: { body: checkout, response: { 201: schemas.placedOrder } },
    },
    async (request, reply) => {
      const idempotencyKey = requiredKeyOf(request);
      const buyer = { userId: request.viewer.user?.id, networkAddress: request.ip, idempotencyKey };
      const order = await change(shop, request, (tx) =>
        placeOrder(tx, shop.catalogue, buyer, request.body),
      );
      const accessToken = order.placedAsGuest ? orderTokenOf(order.id, idempotencyKey) : undefined;
      return reply.code(201).send({ accessToken, ...order });
    },
  );

  api.post(
    '/orders/track',
    { schema: { body: schemas.trackRequest, response: { 200: tracking } } },
    (request) => trackOrder(db, request, request.body),
  );

  api.get(
    '/orders',
    { config: forBuyer, schema: { querystring: pageQuery, response: orderPage } },
    async ({ viewer, query }) => {
      await collectGuestOrders(db, viewer);
      return listOrders(db, viewer, belongsTo(viewer, orders.userId, orders.id), query);
    },
  );

  api.get('/orders/:id', { config: forBuyer, schema: onOrder }, async ({ viewer, params }) => {
    const order = visibleTo(viewer, await readOrder(db.sql, params.id));
    return orderView(await upToDate(db, order), viewer);
  });

  api.post(
    '/orders/:id/cancel',
    { config: forBuyer, schema: { ...onOrder, body: schemas.cancelInput } },
    (request) =>
      buyerAction(shop, request, (order) => cancelAsBuyer(order, request.viewer, request.body)),
  );

  api.post(
    '/orders/:id/refund-account',
    { config: forBuyer, schema: { ...onOrder, body: refundAccountInput } },
    (request) =>
      buyerAction(shop, request, (order) =>
        nameRefundAccount(order, request.viewer, request.body.refundTo),
      ),
  );

  staffOrderRoutes(api, shop);
};
