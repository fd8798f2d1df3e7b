import { idParams, pageOf, pageQuery } from '@showroom/domain/api/fields';
import { returnInput, returnQuote, returnSelection } from '@showroom/domain/api/orders';
import * as staff from '@showroom/domain/api/staff';
import { isBuyerOf } from '../accounts/viewer';
import { forBuyer, type Routes } from '../http';
import * as orders from '../orders';
import { found } from '../refusal';
import { planReturn, requestReturn, requireReturnable } from './request';
import * as settle from './settle';
import { isOpenReturn, returns } from './tables';

export const RETURN_QUEUE: orders.Queue = { table: returns, waiting: isOpenReturn(returns.status) };

export const returnRoutes: Routes = (api, shop) => {
  const { buyerAction, onOrder, staffActionVia } = orders;

  api.post(
    '/orders/:id/return/quote',
    {
      config: forBuyer,
      schema: { params: idParams, body: returnSelection, response: { 200: returnQuote } },
    },
    async ({ viewer, params, body }) => {
      const order = await orders.readOrder(shop.db.sql, params.id);
      requireReturnable(found(isBuyerOf(viewer, order) ? order : null, 'Order'));
      return planReturn(order, body.lines).sums;
    },
  );

  api.post(
    '/orders/:id/return',
    { config: forBuyer, schema: { ...onOrder, body: returnInput } },
    (request) =>
      buyerAction(shop, request, (order) => requestReturn(order, request.viewer, request.body)),
  );

  api.post('/orders/:id/return/withdraw', { config: forBuyer, schema: onOrder }, (request) =>
    buyerAction(shop, request, (order) => settle.withdrawReturn(order, request.viewer)),
  );

  api.get(
    '/staff/returns',
    { schema: { querystring: pageQuery, response: { 200: pageOf(staff.queuedReturn) } } },
    async ({ query }) => {
      const page = await orders.queuePage(shop.db.sql, RETURN_QUEUE, query);
      const items = page.items.map(({ id, order }) => ({
        ...orders.returnView(orders.partOf(order.returns, id)),
        ...orders.orderHeading(order),
        order: orders.orderView(order),
        refundableFeeCents: settle.refundableFeeCents(order),
      }));
      return { ...page, items };
    },
  );

  api.post(
    '/staff/returns/:id/approve',
    { schema: { ...onOrder, body: staff.returnApproval } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        settle.approveReturn(order, request.params.id, request.body.note),
      ),
  );

  api.post(
    '/staff/returns/:id/reject',
    { schema: { ...onOrder, body: staff.refusal } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        settle.rejectReturn(order, request.params.id, request.body.reason),
      ),
  );

  api.post(
    '/staff/returns/:id/receive',
    { schema: { ...onOrder, body: staff.returnReceipt } },
    (request) =>
      staffActionVia(returns, shop, request, (order) =>
        settle.receiveReturn(order, request.params.id, request.body),
      ),
  );
};
