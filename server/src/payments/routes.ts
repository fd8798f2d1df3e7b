import { pageOf, pageQuery } from '@showroom/domain/api/fields';
import { methodChange, proofInput } from '@showroom/domain/api/orders';
import * as staff from '@showroom/domain/api/staff';
import { damascusDay } from '@showroom/domain/time';
import { accountOf, type Viewer } from '../accounts/viewer';
import { now } from '../clock';
import { forBuyer, type Routes } from '../http';
import { buyerAction, onOrder, staffActionVia, type Queue } from '../orders';
import { RETURN_QUEUE } from '../returns';
import { cashbookOf } from './cashbook';
import { PROOF_QUEUE, queuedProofs, queuedRefunds, REFUND_QUEUE } from './queues';
import { claimRefund, markRefundSent, releaseRefund } from './refunding';
import { approveProof, rejectProof, takeBackApproval } from './review';
import { submitProof, switchMethod } from './submit';
import { proofs, refunds } from './tables';

function reviewOf(request: { viewer: Viewer; params: { id: string } }) {
  return { proofId: request.params.id, staffId: accountOf(request).id };
}

function handlingOf(request: { viewer: Viewer; params: { id: string } }) {
  return { refundId: request.params.id, staff: accountOf(request) };
}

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

  api.get(
    '/staff/proofs',
    { schema: { querystring: pageQuery, response: { 200: pageOf(staff.queuedProof) } } },
    ({ query }) => queuedProofs(sql, query),
  );

  api.post(
    '/staff/proofs/:id/approve',
    { schema: { ...onOrder, body: staff.approval } },
    (request) =>
      staffActionVia(proofs, shop, request, (order) =>
        approveProof(order, reviewOf(request), request.body.receivedCents),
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
          refuse(order, reviewOf(request), request.body.reason),
        ),
    );
  }

  api.get(
    '/staff/refunds',
    { schema: { querystring: pageQuery, response: { 200: pageOf(staff.queuedRefund) } } },
    ({ query }) => queuedRefunds(sql, query),
  );

  api.post('/staff/refunds/:id/claim', { schema: onOrder }, (request) =>
    staffActionVia(refunds, shop, request, (order) => claimRefund(order, handlingOf(request))),
  );

  api.post('/staff/refunds/:id/release', { schema: onOrder }, (request) =>
    staffActionVia(refunds, shop, request, (order) => releaseRefund(order, handlingOf(request))),
  );

  api.post(
    '/staff/refunds/:id/sent',
    { schema: { ...onOrder, body: staff.refundSending } },
    (request) =>
      staffActionVia(refunds, shop, request, (order) =>
        markRefundSent(order, handlingOf(request), request.body),
      ),
  );

  api.get('/staff/counts', { schema: { response: { 200: staff.queueCounts } } }, async () => {
    const lengthOf = ({ table, waiting }: Queue) => sql.$count(table, waiting);
    return {
      proofs: await lengthOf(PROOF_QUEUE),
      returns: await lengthOf(RETURN_QUEUE),
      refunds: await lengthOf(REFUND_QUEUE),
    };
  });

  api.get(
    '/staff/cashbook',
    { schema: { querystring: staff.cashbookQuery, response: { 200: staff.cashbook } } },
    ({ query }) => cashbookOf(sql, query.day ?? damascusDay(now())),
  );
};
