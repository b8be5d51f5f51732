import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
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

export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Request');
  done();
}
