import type { ErrorBody } from '@city-guide/core/wire';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway } from '../db/away';
import { ApiError } from '../errors';
import { createRefusalLog } from './logging';

const CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};
const RETRY_AFTER_SEC = 2;

const body = (code: string, message: string): ErrorBody => ({ error: { code, message } });

/** What the client is told. The text of an unexpected error stays here, since it may quote a query or a row. */
function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) return new ApiError(statusCode, CODES[statusCode] ?? 'bad_request', error.message);
  if (isDatabaseAway(error))
    return new ApiError(
      503,
      'database_unavailable',
      'The database is unavailable at the moment. Try again shortly.',
    );
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
}

type ErrorHandler = (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) => void;

export function createErrorHandler(): ErrorHandler {
  const logRefusal = createRefusalLog();
  return (error, request, reply) => {
    const { statusCode, code, message, retryAfterSec } = toApiError(error);
    if (statusCode === 500) request.log.error({ req: request, err: error }, 'Request failed');
    if (statusCode === 503) logRefusal(request, code, error instanceof ApiError ? undefined : error.code);
    if (statusCode === 503 || retryAfterSec) reply.header('retry-after', retryAfterSec ?? RETRY_AFTER_SEC);
    reply.code(statusCode).type('application/json').send(body(code, message));
  };
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  reply.code(404).send(body('not_found', 'There is nothing at this address.'));
}
