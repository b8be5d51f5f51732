import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CommandError } from '../errors';
import type { Api } from './api';

/** Both bundlers put a hash of the content in the name of every file in these folders. */
const HASHED = /^(\/admin)?\/(_expo\/static|assets)\//;
const FOR_EVER = 'public, max-age=31536000, immutable';

/** No upgrade to https, since a preview on the local network has none. */
const CONTENT_SECURITY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  // Editors may link to photos on other sites, and the map draws in workers made from blobs.
  imgSrc: ["'self'", 'https:', 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  // The app sends its crash reports to another site.
  connectSrc: ["'self'", 'https:', 'data:', 'blob:'],
};

/** A browser opening a page, as against a script that calls the API or asks for a file. */
const isNavigation = ({ headers }: FastifyRequest): boolean => headers.accept?.includes('text/html') ?? false;

/** Serves the app preview at / and the back office at /admin, from the folder that holds their builds. */
export async function servePages(api: Api, distDir: string): Promise<void> {
  await serveSite(api, '/', join(distDir, 'web'));
  await serveSite(api, '/admin/', join(distDir, 'admin'));
}

async function serveSite(api: Api, prefix: string, root: string): Promise<void> {
  if (!existsSync(join(root, 'index.html')))
    throw new CommandError(`${root} is not built. Run "npm run build", or serve with --api-only.`);
  await api.register(async (site) => {
    await site.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY },
      // A provider's sign-in page opens in a window that must be able to report back.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: { includeSubDomains: false },
    });
    site.addHook('onSend', (request, reply, _payload, done) => {
      const isHashedFile = HASHED.test(request.routeOptions.url ?? '') && reply.statusCode < 400;
      reply.header('cache-control', isHashedFile ? FOR_EVER : 'no-cache').header('vary', 'accept-encoding');
      done();
    });
    await site.register(fastifyStatic, {
      root,
      prefix,
      wildcard: false,
      cacheControl: false,
      preCompressed: true,
      globIgnore: ['**/*.gz'],
    });
    const options = { schema: { hide: true } };
    const sendPage = (_request: FastifyRequest, reply: FastifyReply): FastifyReply =>
      reply.sendFile('index.html');
    site.get(`${prefix}*`, options, (request, reply) =>
      isNavigation(request) ? sendPage(request, reply) : reply.callNotFound(),
    );
    if (prefix !== '/') site.get(prefix.slice(0, -1), options, sendPage);
  });
}
