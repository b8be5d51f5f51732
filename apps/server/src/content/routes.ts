import type {} from '@fastify/compress';
import { contentFeedSchema } from '@city-guide/core/wire';
import * as z from 'zod';
import { countedApart, type Routes } from '../http/api';
import { acceptsGzip } from '../http/compression';
import { FeedCache } from './feedCache';

export const contentRoutes: Routes = (api, { db, folder }) => {
  const feed = new FeedCache(db, folder.city);
  api.get(
    '/content',
    {
      config: countedApart,
      compress: false,
      schema: {
        summary: 'Published content: all of it, or what changed since a cursor',
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: contentFeedSchema },
      },
    },
    async (request, reply) => {
      const body = await feed.bodySince(request.query.since);
      const gzip = acceptsGzip(request);
      if (gzip) reply.header('content-encoding', 'gzip');
      reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
      // Bytes skip the serializer, so the schema above only documents them.
      return Buffer.concat(gzip ? body.gzipped(new Date()) : body.plain(new Date())) as never;
    },
  );
};
