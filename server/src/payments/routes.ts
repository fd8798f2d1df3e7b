import * as books from '@showroom/domain/api/books';
import { listOf, pageOf, pageQuery, reference } from '@showroom/domain/api/fields';
import { methodChange, proofInput } from '@showroom/domain/api/payments';
import * as staff from '@showroom/domain/api/staff';
import * as z from 'zod';
import { forBuyer, type Routes } from '../http';
import { buyerAction, onOrder, staffAction, staffActionVia } from '../orders';
import { correctPayment, takeBackApproval } from './correct';
import { queuedRefunds } from './queues';
import { claimRefund, markRefundSent, releaseRefund, unsendRefund } from './refunding';
import { findReuse } from './reuse';
import { approveProof, recordPayment, rejectProof } from './review';
import { submitProof, switchMethod } from './submit';
import { proofs, refunds } from './tables';

export const paymentRoutes: Routes = (api, shop) => {
  const { sql } = shop.db;

  api.post(
    '/orders/:id/proof',
    { config: forBuyer, schema: { ...onOrder, body: proofInput } },
    (request) =>
      buyerAction(shop, request, (order) => submitProof(order, request.viewer, request.body)),
  );

  api.post(
    '/orders/:id/payment-method',
    { config: forBuyer, schema: { ...onOrder, body: methodChange } },
    (request) =>
      buyerAction(shop, request, (order) => switchMethod(order, request.body.paymentMethod)),
  );

  api.post(
    '/staff/proofs/:id/approve',
    { schema: { ...onOrder, body: staff.approval } },
    (request) =>
      staffActionVia(proofs, shop, request, (order) =>
        approveProof(order, request.params.id, request.body),
      ),
  );

  for (const [path, refuse] of Object.entries({
    reject: rejectProof,
    'take-back': takeBackApproval,
  })) {
    api.post(
      `/staff/proofs/:id/${path}`,
      { schema: { ...onOrder, body: staff.refusal } },
      (request) =>
        staffActionVia(proofs, shop, request, (order) =>
          refuse(order, request.params.id, request.body.reason),
        ),
    );
  }

  api.post(
    '/staff/proofs/:id/correct',
    { schema: { ...onOrder, body: books.paymentCorrection } },
    (request) =>
      staffActionVia(proofs, shop, request, (order) =>
        correctPayment(order, request.params.id, request.body),
      ),
  );

  api.post(
    '/staff/orders/:id/payments',
    { schema: { ...onOrder, body: books.paymentRecord } },
    (request) => staffAction(shop, request, (order) => recordPayment(order, request.body)),
  );

  api.get(
    '/staff/references/:reference',
    { schema: { params: z.object({ reference }), response: { 200: listOf(books.referenceUse) } } },
    async ({ params }) => ({ items: (await findReuse(sql, [params]))(params) }),
  );

  api.get(
    '/staff/refunds',
    { schema: { querystring: pageQuery, response: { 200: pageOf(staff.queuedRefund) } } },
    ({ viewer, query }) => queuedRefunds(sql, viewer, query),
  );

  api.post(
    '/staff/refunds/:id/claim',
    { schema: { ...onOrder, body: staff.refundClaim } },
    (request) =>
      staffActionVia(refunds, shop, request, (order) =>
        claimRefund(order, request.params.id, request.body),
      ),
  );

  api.post('/staff/refunds/:id/release', { schema: onOrder }, (request) =>
    staffActionVia(refunds, shop, request, (order) => releaseRefund(order, request.params.id)),
  );

  api.post(
    '/staff/refunds/:id/sent',
    { schema: { ...onOrder, body: staff.refundSending } },
    (request) =>
      staffActionVia(refunds, shop, request, (order) =>
        markRefundSent(order, request.params.id, request.body),
      ),
  );

  api.post(
    '/staff/refunds/:id/unsend',
    { schema: { ...onOrder, body: staff.refusal } },
    (request) =>
      staffActionVia(refunds, shop, request, (order) =>
        unsendRefund(order, request.params.id, request.body.reason),
      ),
  );
};
