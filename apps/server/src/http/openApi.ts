import { gzipSync } from 'node:zlib';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { acceptsGzip } from './compression';

/** Serves /openapi.json, made from the schemas of the endpoints that are added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'City Guide API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  let gzipped: Buffer | undefined;
  api.get('/openapi.json', { schema: { hide: true } }, (request, reply) => {
    if (!acceptsGzip(request)) return api.swagger();
    reply
      .type('application/json; charset=utf-8')
      .headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    return (gzipped ??= gzipSync(JSON.stringify(api.swagger())));
  });
}
