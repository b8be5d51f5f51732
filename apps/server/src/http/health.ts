import { errorSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { ApiError } from '../errors';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyInstance {
    /** What the server depends on, by name. A check rejects while its subject is away. */
    healthChecks: Map<string, () => Promise<unknown>>;
  }
}

/** One round of checks answers everyone who asks within this time. */
const FRESH_MS = 1000;
const TIMEOUT_MS = 3000;

export function serveHealth(api: Api): void {
  api.decorate('healthChecks', new Map());
  let round: Promise<string[]> | undefined;

  async function findAway(): Promise<string[]> {
    const away = await Promise.all(
      [...api.healthChecks].map(async ([name, check]) => ((await passes(check)) ? [] : [name])),
    );
    setTimeout(() => (round = undefined), FRESH_MS).unref();
    return away.flat();
  }

  api.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Whether the database and the router answer',
        response: { 200: z.object({ status: z.literal('ok') }), 503: errorSchema },
      },
    },
    async () => {
      const away = await (round ??= findAway());
      if (away.length > 0) throw new ApiError(503, 'unavailable', `Not answering: ${away.join(', ')}.`);
      return { status: 'ok' as const };
    },
  );
}

function passes(check: () => Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, TIMEOUT_MS, false);
    void check()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}
