import { idParams, pageOf, pageQuery } from '@showroom/domain/api/fields';
import { returnInput, returnQuote, returnSelection } from '@showroom/domain/api/returns';
import * as staff from '@showroom/domain/api/staff';
import { feeKept } from '@showroom/domain/books';
import type { WithCatalogue } from '../catalogue';
import { forBuyer, type Routes } from '../http';
import * as orders from '../orders';
import * as decide from './decide';
import { priceReturn, requestReturn, requireReturnable } from './request';
import { isOpenReturn, returns } from './tables';

export const RETURN_QUEUE: orders.Queue = { table: returns, waiting: isOpenReturn(returns.status) };

export const returnRoutes: Routes<WithCatalogue> = (api, shop) => {
  const { buyerAction, onOrder, orderAction, staffActionVia } = orders;

  api.post(
    '/orders/:id/return/quote',
    {
      config: forBuyer,
      schema: { params: idParams, body: returnSelection, response: { 200: returnQuote } },
    },
    async ({ viewer, params, body }) => {
      const order = orders.visibleTo(viewer, await orders.readOrder(shop.db.sql, params.id));
      requireReturnable(order, orders.actsAsStaff(viewer, order));
      return (await priceReturn(shop.db.sql, shop.catalogue, order, body.lines)).quote;
    },
  );

  api.post(
    '/orders/:id/return',
    { config: forBuyer, schema: { ...onOrder, body: returnInput } },
    (request) =>
      orderAction(shop, request, (order) =>
        requestReturn(order, shop.catalogue, request.viewer, request.body),
      ),
  );

  api.post('/orders/:id/return/withdraw', { config: forBuyer, schema: onOrder }, (request) =>
    buyerAction(shop, request, (order) => decide.withdrawReturn(order, request.viewer)),
  );

  api.get(
    '/staff/returns',
    { schema: { querystring: pageQuery, response: { 200: pageOf(staff.queuedReturn) } } },
    async ({ viewer, query }) => {
      const page = await orders.queuePage(shop.db.sql, RETURN_QUEUE, query);
      const items = page.items.map(({ id, order }) => ({
        ...orders.returnView(order, orders.partOf(order.returns, id)),
        ...orders.orderHeading(order),
        order: orders.orderView(order, viewer),
        refundableFeeCents: feeKept(order),
      }));
      return { ...page, items };
    },
  );

  api.post(
    '/staff/returns/:id/approve',
    { schema: { ...onOrder, body: staff.returnApproval } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        decide.approveReturn(order, request.params.id, request.body.note),
      ),
  );

  api.post(
    '/staff/returns/:id/reject',
    { schema: { ...onOrder, body: staff.refusal } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        decide.rejectReturn(order, request.params.id, request.body.reason),
      ),
  );

  api.post(
    '/staff/returns/:id/receive',
    { schema: { ...onOrder, body: staff.returnReceipt } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        decide.receiveReturn(order, request.params.id, request.body),
      ),
  );
};
