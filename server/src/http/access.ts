import type { FastifyRequest } from 'fastify';
import { accountOf, isStaff, signInNeeded, viewerOf } from '../accounts/viewer';
import type { Sql } from '../database';
import { Refusal } from '../refusal';
import type { Access, Api } from './api';

function check(access: Access, request: FastifyRequest): void {
  const { viewer } = request;
  if (access === 'anyone') return;
  if (access === 'buyer') {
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
      request.viewer = await viewerOf(db, request.headers);
      check(access, request);
    };
    const security: Record<string, string[]>[] = [{ account: [] }];
    if (access === 'buyer' || access === 'anyone') security.push({ orderToken: [] });
    if (access === 'anyone') security.push({});
    route.schema = { ...route.schema, security };
  });
}
