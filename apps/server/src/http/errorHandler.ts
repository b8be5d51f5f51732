import type { ErrorBody } from '@city-guide/core/wire';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

const body = (code: string, message: string): ErrorBody => ({ error: { code, message } });

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) {
    reply.code(status).send(body(error.code, error.message));
  } else if (status < 500) {
    reply.code(status).send(body(CODES[status] ?? 'bad_request', error.message));
  } else {
    request.log.error(
      { route: request.routeOptions.url, code: error.code, type: error.name },
      'Request failed',
    );
    reply.code(500).send(body('internal', 'Something went wrong on the server. Try again.'));
  }
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  reply.code(404).send(body('not_found', 'There is nothing at this address.'));
}
