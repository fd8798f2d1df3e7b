import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Storage } from '../storage';
import type { Viewer } from '../viewer';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** `Needs` is what a feature uses beyond storage, such as `WithCatalogue`. */
export type Routes<Needs = unknown> = (api: Api, shop: Storage & Needs) => void;

/**
 * `anyone` reads credentials if there are any; `buyer` needs an account or an order token;
 * `payer` needs a pay link's token; `uploader` is either of those two.
 * A route that names none reads no credentials, unless it is under /staff.
 */
export type Access = 'anyone' | 'buyer' | 'payer' | 'uploader' | 'account' | 'staff' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer;
  }
}
