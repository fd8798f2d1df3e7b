// Opens the web app with no connection. It stores the build's own files and nothing from the API.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Written in by `scripts/build-web.ts`. */
declare const BUILD_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const PATIENCE_MS = 1500;

/** The shop's page if it comes in time, so that a new build is seen at once; else the stored one. */
async function openPage({ request }: { request: Request }): Promise<Response> {
  const fresh = fetch(request);
  const stored = await matchPrecache('/index.html');
  if (!stored) return fresh;
  return Promise.race([
    fresh.then((answer) => (answer.status >= 500 ? stored : answer)).catch(() => stored),
    new Promise<Response>((resolve) => setTimeout(() => resolve(stored), PATIENCE_MS)),
  ]);
}

// The first route that matches wins, and the stored files would match `/` too.
registerRoute(new NavigationRoute(openPage, { denylist: [/^\/api\//] }));
precacheAndRoute(BUILD_FILES);

void skipWaiting();
clientsClaim();
