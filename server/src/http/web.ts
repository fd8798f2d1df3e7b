import { basename, dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export const FOREVER = 'public, max-age=31536000, immutable';

/** Each file in there has a hash of its content in its name. */
const ASSETS = 'assets';
const NOT_A_SCREEN = /^\/(api|assets)(\/|\?|$)/;

/** Serves the web build; any path that is not a file or the API is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    logLevel: 'silent',
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        basename(dirname(path)) === ASSETS ? FOREVER : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || NOT_A_SCREEN.test(request.url)) {
      throw new Refusal('not_found', 'No such route');
    }
    return reply.sendFile('index.html');
  });
}
