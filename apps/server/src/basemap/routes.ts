import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { MAP_FONT } from '@city-guide/core/map';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/api';
import { acceptsGzip } from '../http/compression';
import { builtTiles, gzippedTileFile } from './buildTiles';
import { GLYPH_FILES, GLYPHS_DIR } from './glyphs';
import { tilePath, tilesOf } from './tiles';

const CACHE_CONTROL = 'public, max-age=3600, stale-while-revalidate=604800';
/** One look at a map is dozens of requests, each answered from memory. */
const config = { rateLimit: false } as const;
const index = z.string().regex(/^\d{1,8}$/, 'Expected a whole number');

type Sender = (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply>;

/** Sends a file, which is read on first use. All of a city's together are about the size of its extract. */
function senderOf(readGzipped: () => Promise<Buffer>): Sender {
  let file: { gzipped: Buffer; etag: string } | undefined;
  return async (request, reply) => {
    if (!file) {
      const gzipped = await readGzipped();
      file = { gzipped, etag: `W/"${createHash('sha1').update(gzipped).digest('base64url')}"` };
    }
    reply.headers({ 'cache-control': CACHE_CONTROL, etag: file.etag, vary: 'accept-encoding' });
    if (request.headers['if-none-match'] === file.etag) return reply.code(304).send();
    reply.type('application/x-protobuf');
    if (!acceptsGzip(request)) return reply.send(gunzipSync(file.gzipped));
    return reply.header('content-encoding', 'gzip').send(file.gzipped);
  };
}

export const basemapRoutes: Routes = async (api, services) => {
  const dir = await builtTiles(services);
  const tiles = new Map(
    Array.from(tilesOf(services.folder.city.bounds), (tile) => [
      tilePath(tile),
      senderOf(() => readFile(gzippedTileFile(dir, tile))),
    ]),
  );
  const glyphs = new Map(
    GLYPH_FILES.map((name) => [
      `${MAP_FONT}/${name}`,
      senderOf(async () => gzipSync(await readFile(join(GLYPHS_DIR, name)))),
    ]),
  );

  api.get(
    '/map/tiles/:z/:x/:y.pbf',
    {
      config,
      schema: {
        summary: 'A vector tile of the basemap; 204 outside the city',
        params: z.object({ z: index, x: index, y: index }),
      },
    },
    (request, reply) => {
      const { params } = request;
      const send = tiles.get(tilePath({ z: +params.z, x: +params.x, y: +params.y }));
      return send ? send(request, reply) : reply.code(204).header('cache-control', CACHE_CONTROL).send();
    },
  );

  api.get(
    '/map/glyphs/:font/:file',
    {
      config,
      schema: {
        summary: `Glyphs for map labels, such as ${MAP_FONT}/0-255.pbf`,
        params: z.object({ font: z.string(), file: z.string() }),
      },
    },
    (request, reply) => {
      const send = glyphs.get(`${request.params.font}/${request.params.file}`);
      if (!send) throw new ApiError(404, 'not_found', 'There are no such glyphs.');
      return send(request, reply);
    },
  );
};
