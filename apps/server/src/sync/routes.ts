import {
  LIBRARY_KINDS,
  SYNC_REQUEST_LIMITS,
  syncAnswerSchema,
  syncFeedSchema,
  syncRequestSchema,
  type User,
} from '@city-guide/core/wire';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { requireUser, security } from '../accounts/guards';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { readSyncFeed } from './read';
import { writeRecords } from './write';

const userIdOf = (request: FastifyRequest): string => request.getDecorator<User>('user').id;

/** Runs before the body's schema, which would first walk every item. */
async function refuseTooManyRecords({ body }: FastifyRequest): Promise<void> {
  const { recordsOfAKind } = SYNC_REQUEST_LIMITS;
  for (const kind of LIBRARY_KINDS) {
    const records = (body as Record<string, unknown> | null | undefined)?.[kind];
    if (Array.isArray(records) && records.length > recordsOfAKind)
      throw new ApiError(413, 'too_large', `Send at most ${recordsOfAKind} ${kind} at a time.`);
  }
}

export const syncRoutes: Routes = (api, { db }) => {
  api.decorateRequest('user', null);
  // Before the body is read, so that a stranger cannot make the server parse megabytes.
  api.addHook('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.setDecorator('user', await requireUser(db, request));
  });

  api.get(
    '/sync',
    {
      schema: {
        summary: "The user's library and redemptions: all, or what changed since a cursor",
        security,
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: syncFeedSchema },
      },
    },
    async (request, reply) => {
      const json = await readSyncFeed(db, userIdOf(request), request.query.since);
      reply.type('application/json; charset=utf-8');
      // Text skips the serializer, so the schema above only documents it.
      return json as never;
    },
  );

  api.put(
    '/sync',
    {
      bodyLimit: SYNC_REQUEST_LIMITS.bytes,
      preValidation: refuseTooManyRecords,
      schema: {
        summary: "Merge records into the user's library",
        security,
        body: syncRequestSchema,
        response: { 200: syncAnswerSchema },
      },
    },
    async (request) => {
      const results = await writeRecords(db, userIdOf(request), request.body);
      return { serverTime: new Date().toISOString(), results };
    },
  );
};
