import { gzip, gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';

/** Less than this fits in one packet anyway. */
const THRESHOLD = 1024;
/** Up to this size, compressing on the spot takes less time than handing the work to another thread. */
const MOST_INLINE = 32 * 1024;
/** zlib's usual tables take longer to clear than a short text takes to compress. */
const QUICK = { level: 1, memLevel: 6, windowBits: 13 };
const GZIP_NOT_REFUSED = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export const acceptsGzip = ({ headers }: Pick<FastifyRequest, 'headers'>): boolean =>
  GZIP_NOT_REFUSED.test(headers['accept-encoding'] ?? '');

export async function compressAnswers(api: Api): Promise<void> {
  // A text is compressed in one call. The plugin, which takes files, would make a chain of streams for each.
  api.addHook('onSend', (request, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < THRESHOLD || !acceptsGzip(request)) return done();
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    if (payload.length <= MOST_INLINE) done(null, gzipSync(payload, QUICK));
    else gzip(payload, done);
  });
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: THRESHOLD,
    globalDecompression: false,
  });
}
