import type { IncomingMessage } from 'node:http';
import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Api } from './api';
import type { HttpSettings } from './settings';

/** Where an error was thrown, without its message, which may quote a position, a token or a row. */
function describeError(error: Error & { code?: unknown }): {
  type: string;
  code: unknown;
  message: string;
  stack: string;
} {
  const frames = String(error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { type: error.name, code: error.code, message: '', stack: frames.join('\n') };
}

/** JSON lines. A request appears as its route's pattern, never its address, headers or body. */
export function loggerOptions(
  level: HttpSettings['LOG_LEVEL'],
  say: (line: string) => void,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream: { write: (line) => say(line.trimEnd()) },
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: describeError,
    },
    hooks: {
      // Fastify quotes whole addresses in some warnings, and a line with no words of its own takes its error's.
      logMethod([first, second], write) {
        const [fields, words] = typeof first === 'string' ? [{}, first] : [first, second];
        write.call(this, fields, String(words ?? '').replace(/\?[^\s"]+/g, ''));
      },
    },
  };
}

const REFUSAL_LOG_EVERY_MS = 5000;

/** Logs why requests get 503. A line for each would bury the log just when the server is busiest, so it counts them. */
export function createRefusalLog(): (request: FastifyRequest, code: string, cause?: string) => void {
  const tallies = new Map<string, { quietUntil: number; count: number }>();
  return (request, code, cause) => {
    const key = `${code} ${cause}`;
    const { quietUntil, count } = tallies.get(key) ?? { quietUntil: 0, count: 0 };
    const now = Date.now();
    if (now < quietUntil) return void tallies.set(key, { quietUntil, count: count + 1 });
    tallies.set(key, { quietUntil: now + REFUSAL_LOG_EVERY_MS, count: 0 });
    request.log.warn({ req: request, code, cause, count: count + 1 }, 'Request refused');
  };
}

/** Behind a proxy that is not trusted, every user counts as that proxy, which shows only once a crowd comes. */
export function warnOfUntrustedProxy(api: Api): void {
  const check = ({ headers }: IncomingMessage): void => {
    if (!headers['x-forwarded-for']) return;
    api.server.off('request', check);
    api.log.warn(
      "A request came through a proxy. Set TRUST_PROXY to the proxy's address, or all users share one rate limit",
    );
  };
  api.server.on('request', check);
}

export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Request');
  done();
}
