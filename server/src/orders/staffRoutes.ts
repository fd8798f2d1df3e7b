import * as books from '@showroom/domain/api/books';
import { idParams, listOf } from '@showroom/domain/api/fields';
import { refusal, statusChange } from '@showroom/domain/api/staff';
import type { Routes } from '../http';
import { onOrder, staffAction } from './actions';
import { giveAllowance } from './allowance';
import { extendDeadline } from './deadlines';
import { advanceOrder, stepBack } from './fulfil';
import { reopenOrder } from './reopen';
import { staffLogOf } from './staffLog';

export const staffOrderRoutes: Routes = (api, shop) => {
  api.post('/staff/orders/:id/status', { schema: { ...onOrder, body: statusChange } }, (request) =>
    staffAction(shop, request, (order) => advanceOrder(order, request.body)),
  );

  api.post(
    '/staff/orders/:id/step-back',
    { schema: { ...onOrder, body: books.stepBackInput } },
    (request) => staffAction(shop, request, (order) => stepBack(order, request.body)),
  );

  api.post(
    '/staff/orders/:id/allowance',
    { schema: { ...onOrder, body: books.allowanceInput } },
    (request) => staffAction(shop, request, (order) => giveAllowance(order, request.body)),
  );

  api.post(
    '/staff/orders/:id/deadline',
    { schema: { ...onOrder, body: books.deadlineExtension } },
    (request) => staffAction(shop, request, (order) => extendDeadline(order, request.body)),
  );

  api.post('/staff/orders/:id/reopen', { schema: { ...onOrder, body: refusal } }, (request) =>
    staffAction(shop, request, (order) => reopenOrder(order, request.body.reason)),
  );

  api.get(
    '/staff/orders/:id/log',
    { schema: { params: idParams, response: { 200: listOf(books.staffLogEntry) } } },
    async ({ params }) => ({ items: await staffLogOf(shop.db.sql, params.id) }),
  );
};
