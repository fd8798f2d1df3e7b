import * as desk from '@showroom/domain/api/desk';
import { pageOf } from '@showroom/domain/api/fields';
import { order } from '@showroom/domain/api/orders';
import { cashbook, queueCounts, queuedProof } from '@showroom/domain/api/staff';
import { cashbookFileName, deskSearchOf } from '@showroom/domain/desk';
import { sum } from '@showroom/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { damascusDay } from '@showroom/domain/time';
import { and, count, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { now, nowDate } from '../clock';
import type { Routes } from '../http';
import { listOrders, onOrder, overdueAt, staffAction, UNPROVED, type Queue } from '../orders';
import { orders } from '../orders/tables';
import { PROOF_QUEUE, queuedProofs, REFUND_QUEUE } from '../payments';
import { proofs } from '../payments/tables';
import { RETURN_QUEUE } from '../returns';
import { cashbookOf } from './cashbook';
import { cashbookCsv } from './cashbookCsv';
import { planDelivery, toDeliverOn } from './deliveries';
import { matchingOrders, matchingProofs } from './search';

const sentBy = sql<PaymentMethod>`${proofs.account} ->> 'method'`;

const OWING = {
  due: () => UNPROVED,
  overdue: () => overdueAt(nowDate()),
};

export const deskRoutes: Routes = (api, shop) => {
  const { db } = shop;

  api.get(
    '/staff/orders',
    { schema: { querystring: desk.staffOrdersQuery, response: { 200: pageOf(order) } } },
    async ({ viewer, query }) => {
      const { q, status, owing, deliveryDay } = query;
      const filter = and(
        status && eq(orders.status, status),
        owing && OWING[owing](),
        deliveryDay ? toDeliverOn(deliveryDay) : undefined,
      );
      const where = q ? await matchingOrders(db.sql, deskSearchOf(q), filter, query) : filter;
      return listOrders(db, viewer, where, query);
    },
  );

  api.get(
    '/staff/proofs',
    { schema: { querystring: desk.proofsQuery, response: { 200: pageOf(queuedProof) } } },
    async ({ viewer, query }) => {
      const { q, method } = query;
      const filter = and(
        method && eq(sentBy, method),
        q ? matchingProofs(deskSearchOf(q)) : undefined,
      );
      return queuedProofs(db.sql, viewer, query, filter);
    },
  );

  api.get('/staff/counts', { schema: { response: { 200: queueCounts } } }, async () => {
    const lengthOf = ({ table, waiting }: Queue) => db.sql.$count(table, waiting);
    const [byMethod, returns, refunds, overdue] = await Promise.all([
      db.sql
        .select({ method: sentBy, waiting: count() })
        .from(proofs)
        .where(PROOF_QUEUE.waiting)
        .groupBy(sentBy),
      lengthOf(RETURN_QUEUE),
      lengthOf(REFUND_QUEUE),
      db.sql.$count(orders, OWING.overdue()),
    ]);
    const proofsByMethod = Object.fromEntries([
      ...PAYMENT_METHODS.map((method) => [method, 0]),
      ...byMethod.map(({ method, waiting }) => [method, waiting]),
    ]);
    const waitingProofs = sum(byMethod, ({ waiting }) => waiting);
    return { proofs: waitingProofs, returns, refunds, overdue, proofsByMethod };
  });

  api.post(
    '/staff/orders/:id/delivery-day',
    { schema: { ...onOrder, body: desk.deliveryPlan } },
    (request) => staffAction(shop, request, (held) => planDelivery(held, request.body)),
  );

  api.get(
    '/staff/cashbook',
    { schema: { querystring: desk.cashbookQuery, response: { 200: cashbook.or(z.string()) } } },
    async ({ query }, reply) => {
      const { day = damascusDay(now()), from = day, to = day } = query;
      const book = await cashbookOf(db.sql, from, to);
      if (query.format === 'json') return book;
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${cashbookFileName(from, to)}"`)
        .send(cashbookCsv(book));
    },
  );
};
