import { basename, dirname } from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { FOREVER } from '.';
import { Refusal } from '../refusal';
import { pageFor } from './pages';

/** Each file in there has a hash of its content in its name. */
const ASSETS = 'assets';
const NOT_A_SCREEN = /^\/(api|assets)(\/|\?|$)/;

function cachingOf(path: string): string {
  if (basename(dirname(path)) === ASSETS) return FOREVER;
  // A browser asks for the icon again at every change of screen.
  return path.endsWith('.png') ? 'public, max-age=86400' : 'no-cache';
}

function noSuchRoute(): never {
  throw new Refusal('not_found', 'No such route');
}

/** Serves the web build; any path that is not a file or the API is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    logLevel: 'silent',
    setHeaders(response, path) {
      response.setHeader('cache-control', cachingOf(path));
    },
  });

  await app.register(compress, { global: false, encodings: ['gzip'], globalDecompression: false });
  app.setNotFoundHandler(noSuchRoute);
  app.get('/*', { schema: { hide: true }, compress: {} }, async (request, reply) => {
    if (NOT_A_SCREEN.test(request.url)) noSuchRoute();
    const page = await pageFor(request, root);
    // It holds prices and the time, so not even the back button may bring an old one.
    return reply.header('cache-control', 'no-store').type('text/html; charset=utf-8').send(page);
  });
}
