import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One job's endpoints, registered in a scope of their own. */
export type Routes = (api: Api, services: Services) => Promise<void> | void;

/** A call's `config`, for a count of its own against RATE_LIMIT: a crowd's photos must not use up its routes. */
export const countedApart = { rateLimit: {} };
