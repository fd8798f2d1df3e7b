import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { done } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import { MINUTE } from '@showroom/domain/time';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { FOREVER, OK } from '.';
import { now } from '../clock';
import { ROUTES } from '../features';
import { shippedPath } from '../paths';
import type { Shop } from '../shop';
import { guardRoutes } from './access';
import type { Api } from './api';
import { answerError } from './errors';
import { setSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './web';

/** A POST with nothing to say may come with no body, whatever its content type claims. */
function acceptEmptyBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, next) => parseJson(request, text || '{}', next),
  );
  api.addHook('preValidation', (request, _reply, next) => {
    if (request.method !== 'GET') request.body ??= {};
    next();
  });
}

async function registerApi(api: Api, shop: Shop): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the type checker, not again at run time.
  api.setSerializerCompiler(() => JSON.stringify);
  acceptEmptyBodies(api);
  guardRoutes(api, shop.db.sql);
  api.addHook('onSend', (_request, reply, _payload, next) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A cache would hand the same time back for a year.
    if (reply.getHeader('cache-control') !== FOREVER) reply.header('x-server-time', now());
    next();
  });
  // A stream for each answer costs twice the time of compressing it at once, and far more memory.
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 64 * 1024,
    zlibOptions: { level: 1 },
  });

  api.get('/health', { schema: { response: { 200: done } } }, async () => {
    await shop.db.sql.select({ up: sql`1` }).from(sql`(values (1)) as probe`);
    return OK;
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  for (const routes of ROUTES) routes(api, shop);
}

export async function buildServer(shop: Shop, proxies = 0): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest upload on a slow line.
    requestTimeout: 10 * MINUTE,
    // Fastify ignores a plain count of hops.
    trustProxy: proxies > 0 && ((_address: string, hop: number) => hop < proxies),
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Showroom API', version: '1' },
      components: {
        securitySchemes: {
          account: { type: 'http', scheme: 'bearer' },
          orderToken: { type: 'apiKey', in: 'header', name: 'X-Order-Token' },
          payToken: { type: 'apiKey', in: 'header', name: 'X-Pay-Token' },
        },
      },
    },
  });
  await app.register((api) => registerApi(api.withTypeProvider(), shop), { prefix: '/api' });
  await serveWebApp(app, shippedPath('dist/web'));
  return app;
}
