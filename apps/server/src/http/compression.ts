import { gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { Api } from './api';

/** Less than this fits in one packet anyway. */
const THRESHOLD = 1024;
/** Up to this size, compressing on the spot takes less time than handing the work to another thread. */
const MOST_INLINE = 32 * 1024;
const ACCEPTS_GZIP = /\bgzip\s*(,|$)/;

export async function compressAnswers(api: Api): Promise<void> {
  api.addHook('onSend', ({ headers }, reply, payload, done) => {
    const isSmallText =
      typeof payload === 'string' && payload.length >= THRESHOLD && payload.length <= MOST_INLINE;
    if (!isSmallText || !ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')) return done();
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    done(null, gzipSync(payload, { level: 1 }));
  });
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: THRESHOLD,
    globalDecompression: false,
  });
}
