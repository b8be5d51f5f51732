import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Actor } from '@valhallajs/valhallajs';

const METHODS = {
  '/valhalla/route': 'route',
  '/valhalla/locate': 'locate',
  '/valhalla/sources_to_targets': 'matrix',
} as const;

/** Valhalla's HTTP API, errors included, in front of the real library. */
export async function startValhallaStandIn(actor: Actor) {
  const control = {
    /** As a proxy answers for a service that is down, or with no answer at all. */
    fault: undefined as 'bad gateway' | 'hang up' | undefined,
    /** Answers wait for this. */
    gate: Promise.resolve(),
    calls: 0,
  };
  const server = createServer(async (request, response) => {
    const query = (await json(request)) as object;
    control.calls++;
    await control.gate;
    if (control.fault === 'hang up') return void response.destroy();
    if (control.fault) return void response.writeHead(502).end('<h1>Bad Gateway</h1>');
    try {
      const method = METHODS[request.url as keyof typeof METHODS];
      response.end(JSON.stringify(await actor[method](query)));
    } catch (error) {
      const {
        code,
        message,
        httpCode = 400,
      } = error as { code: number; message?: string; httpCode?: number };
      response
        .writeHead(httpCode)
        .end(JSON.stringify({ error_code: code, error: message, status_code: httpCode }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/valhalla/`, control, close };
}
