import type { FastifyRequest } from 'fastify';
import type { Sql } from '../database';
import { Refusal } from '../refusal';
import { accountOf, isStaff, payerOf, signInNeeded, viewerOf } from '../viewer';
import type { Access, Api } from './api';

const ACCOUNT = { account: [] };
const ORDER_TOKEN = { orderToken: [] };
const PAY_TOKEN = { payToken: [] };

const SECURITY: Partial<Record<Access, Record<string, string[]>[]>> = {
  anyone: [ACCOUNT, ORDER_TOKEN, {}],
  buyer: [ACCOUNT, ORDER_TOKEN],
  payer: [PAY_TOKEN],
  uploader: [ACCOUNT, ORDER_TOKEN, PAY_TOKEN],
};

function check(access: Access, request: FastifyRequest): void {
  const { viewer } = request;
  if (access === 'anyone' || viewer.linkedOrderId) return;
  if (access === 'buyer' || access === 'uploader') {
    if (viewer.user || viewer.tokenOrderIds.length > 0) return;
    // A wrong token is answered like another person's order.
    const wrongToken = request.headers['x-order-token'] && 'id' in (request.params as object);
    throw wrongToken ? new Refusal('not_found', 'Order not found') : signInNeeded();
  }
  const { owner } = accountOf(request);
  if (access !== 'account' && !isStaff(viewer)) throw new Refusal('forbidden', 'Staff only');
  if (access === 'owner' && !owner) throw new Refusal('forbidden', 'Only an owner may do this');
}

/** Checks each route's access before its body is read. */
export function guardRoutes(api: Api, db: Sql): void {
  api.decorateRequest('viewer');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access ?? (route.url.includes('/staff/') ? 'staff' : undefined);
    if (!access) return;
    route.config = { ...route.config, access };
    route.onRequest = async (request) => {
      const byLink =
        access === 'payer' || (access === 'uploader' && request.headers['x-pay-token']);
      request.viewer = await (byLink ? payerOf : viewerOf)(db, request.headers);
      check(access, request);
    };
    route.schema = { ...route.schema, security: SECURITY[access] ?? [ACCOUNT] };
  });
}
