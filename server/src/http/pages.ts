import { join } from 'node:path';
import { setTimeout as after } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import type { PageSource, RenderPage } from '@showroom/domain/pages';
import { SECOND } from '@showroom/domain/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { now } from '../clock';
import { Refusal } from '../refusal';

/** Without an answer the page still opens, and the app asks for itself. */
const PATIENCE_MS = SECOND;

function sourceIn(app: FastifyInstance): PageSource {
  async function ask(path: string) {
    const waiting = new AbortController();
    const answer = await Promise.race([
      app.inject(`/api${path}`),
      after(PATIENCE_MS, undefined, { signal: waiting.signal }),
    ]).finally(() => waiting.abort());
    return answer?.statusCode === 200 ? answer : undefined;
  }
  return {
    now: now(),
    json: async (path) => (await ask(path))?.json(),
    async picture(path) {
      const answer = await ask(path);
      return (
        answer &&
        `data:${answer.headers['content-type']};base64,${answer.rawPayload.toString('base64')}`
      );
    },
  };
}

/** The page of a screen, written by the web build in `root`. */
export async function pageFor({ server, protocol, host, url }: FastifyRequest, root: string) {
  const address = `${protocol}://${host}${url}`;
  if (!URL.canParse(address)) throw new Refusal('not_found', 'No such route');
  const build: { renderPage: RenderPage } = await import(
    pathToFileURL(join(root, 'pages.mjs')).href
  );
  return build.renderPage(address, sourceIn(server));
}
