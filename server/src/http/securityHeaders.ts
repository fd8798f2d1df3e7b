import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// Made once; Fastify's helmet plugin would build it again for every request.
const forPages = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // The demo is reached over plain HTTP on a local network.
      upgradeInsecureRequests: null,
    },
  },
});

/** An answer of the API is never a page, so it needs few of a page's headers, and may run nothing. */
const FOR_API = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export const setSecurityHeaders: onRequestHookHandler = (request, reply, next) => {
  if (!request.url.startsWith('/api/')) {
    return forPages(request.raw, reply.raw, () => next());
  }
  reply.headers(FOR_API);
  next();
};
