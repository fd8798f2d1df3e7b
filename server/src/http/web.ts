import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export const FOREVER = 'public, max-age=31536000, immutable';

const HASHED_NAME = /[.-][a-f0-9]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets)(\/|\?|$)/;

/** Serves the web build; any path that is not a file or the API is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    logLevel: 'silent',
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED_NAME.test(path) ? FOREVER : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || NOT_A_SCREEN.test(request.url)) {
      throw new Refusal('not_found', 'No such route');
    }
    return reply.sendFile('index.html');
  });
}
