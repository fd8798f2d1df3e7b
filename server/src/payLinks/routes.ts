/** A pay link lets anyone pay for one order, and shows them nothing of the buyer or the goods. */
import { idParams } from '@showroom/domain/api/fields';
import { methodChange, proofInput } from '@showroom/domain/api/payments';
import { linkedBill, payLink, type LinkedBill } from '@showroom/domain/api/payLinks';
import { payLinkHasEnded, progressOf } from '@showroom/domain/paying';
import { DAY } from '@showroom/domain/time';
import type { FastifyRequest } from 'fastify';
import { now } from '../clock';
import { change, forBuyer, forPayer, type Routes } from '../http';
import { limitOf, spendAttempt } from '../limits';
import {
  boughtBy,
  holdOrder,
  paymentOf,
  readOrder,
  upToDate,
  wrongStatus,
  type HeldOrder,
  type WholeOrder,
} from '../orders';
import { submitProof, switchMethod } from '../payments';
import { found } from '../refusal';
import { fingerprint, randomToken } from '../secrets';
import { linkedOrderIdOf } from '../viewer';
import { payLinks } from './tables';

const linksOfOrder = limitOf('pay links', 50, DAY);

function billOf(order: WholeOrder): LinkedBill {
  const { number, status, dueCents } = found(
    payLinkHasEnded(order, now()) ? null : order,
    'Pay link',
  );
  const open = dueCents > 0;
  return {
    ...{ number, status, dueCents },
    paymentDeadline: open ? order.paymentDeadline.toISOString() : null,
    payment: open ? paymentOf(order) : null,
    progress: open ? progressOf(order) : null,
  };
}

function requireDue(order: WholeOrder): void {
  if (order.dueCents === 0) throw wrongStatus(order, 'Nothing is due on this order');
}

export const payLinkRoutes: Routes = (api, shop) => {
  const { db } = shop;
  const response = { 200: linkedBill };

  api.post(
    '/orders/:id/pay-link',
    { config: forBuyer, schema: { params: idParams, response: { 200: payLink } } },
    async (request) => {
      // What a repeat is answered from is stored, so it is only a half of the token. The other
      // half is the request's key, which is stored as a hash.
      const key = String(request.headers['idempotency-key'] ?? '');
      const tokenOf = (half: string) => fingerprint('pay link', half, key);
      const half = await change(shop, request, async (tx) => {
        const order = boughtBy(request.viewer, await holdOrder(tx, request.params.id));
        requireDue(order);
        await spendAttempt(tx, linksOfOrder(order.id));
        const made = randomToken();
        await tx
          .insert(payLinks)
          .values({ tokenHash: fingerprint(tokenOf(made)), orderId: order.id });
        return made;
      });
      const token = tokenOf(half);
      return { url: `${request.protocol}://${request.host}/pay#${token}`, token };
    },
  );

  api.get('/pay', { config: forPayer, schema: { response } }, async (request) =>
    billOf(await upToDate(db, await readOrder(db.sql, linkedOrderIdOf(request)))),
  );

  const payerAction = (request: FastifyRequest, action: (order: HeldOrder) => Promise<void>) =>
    change(shop, request, async (tx) => {
      const order = await holdOrder(tx, linkedOrderIdOf(request));
      requireDue(order);
      await action({ ...order, byPayLink: true });
      return billOf(await readOrder(tx, order.id));
    });

  api.post('/pay/proof', { config: forPayer, schema: { body: proofInput, response } }, (request) =>
    payerAction(request, (order) => submitProof(order, request.viewer, request.body)),
  );

  api.post(
    '/pay/payment-method',
    { config: forPayer, schema: { body: methodChange, response } },
    (request) => payerAction(request, (order) => switchMethod(order, request.body.paymentMethod)),
  );
};
