import { idParams, pageOf, pageQuery } from '@showroom/domain/api/fields';
import * as schemas from '@showroom/domain/api/orders';
import { staffOrdersQuery, statusChange } from '@showroom/domain/api/staff';
import { and, eq } from 'drizzle-orm';
import type { WithCatalogue } from '../catalogue';
import { belongsTo, isBuyerOf, isStaff } from '../accounts/viewer';
import { change, forAnyone, forBuyer, requiredKeyOf, type Routes } from '../http';
import { found } from '../refusal';
import { cancelAsBuyer } from './cancel';
import { deliveryFeeOf } from './destination';
import { setStatus } from './fulfil';
import { buyerAction, staffAction, upToDate } from './hold';
import { listOrders, matchingOrders } from './lists';
import { orderTokenOf, placeOrder } from './place';
import { priceLines, quoteOf } from './pricing';
import { readOrder } from './read';
import { orders } from './tables';
import { trackOrder } from './tracking';
import { orderView } from './view';

/** The schema of a route that names a record in its path and answers with the order. */
export const onOrder = { params: idParams, response: { 200: schemas.order } };

const orderPage = { 200: pageOf(schemas.order) };

export const orderRoutes: Routes<WithCatalogue> = (api, shop) => {
  const { db } = shop;

  api.post(
    '/orders/quote',
    { config: forAnyone, schema: { body: schemas.quoteRequest, response: { 200: schemas.quote } } },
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
      schema: { body: schemas.checkout, response: { 201: schemas.placedOrder } },
    },
    async (request, reply) => {
      const idempotencyKey = requiredKeyOf(request);
      const buyer = { userId: request.viewer.user?.id, networkAddress: request.ip, idempotencyKey };
      const order = await change(shop, request, (tx) =>
        placeOrder(tx, shop.catalogue, buyer, request.body),
      );
      const accessToken = order.placedAsGuest ? orderTokenOf(order.id, idempotencyKey) : undefined;
      return reply.code(201).send({ ...order, accessToken });
    },
  );

  api.post(
    '/orders/track',
    { schema: { body: schemas.trackRequest, response: { 200: schemas.trackedOrder } } },
    (request) => trackOrder(db, request.ip, request.body),
  );

  api.get(
    '/orders',
    { config: forBuyer, schema: { querystring: pageQuery, response: orderPage } },
    ({ viewer, query }) => listOrders(db, belongsTo(viewer, orders.userId, orders.id), query),
  );

  api.get('/orders/:id', { config: forBuyer, schema: onOrder }, async ({ viewer, params }) => {
    const order = await readOrder(db.sql, params.id);
    const visible = isStaff(viewer) || isBuyerOf(viewer, order);
    return orderView(await upToDate(db, found(visible ? order : null, 'Order')));
  });

  api.post(
    '/orders/:id/cancel',
    { config: forBuyer, schema: { ...onOrder, body: schemas.cancelInput } },
    (request) =>
      buyerAction(shop, request, (order) => cancelAsBuyer(order, request.viewer, request.body)),
  );

  api.get(
    '/staff/orders',
    { schema: { querystring: staffOrdersQuery, response: orderPage } },
    async ({ query }) => {
      const matches = query.q ? await matchingOrders(db.sql, query.q) : undefined;
      return listOrders(db, and(query.status && eq(orders.status, query.status), matches), query);
    },
  );

  api.post('/staff/orders/:id/status', { schema: { ...onOrder, body: statusChange } }, (request) =>
    staffAction(shop, request, (order) => setStatus(order, request.body)),
  );
};
