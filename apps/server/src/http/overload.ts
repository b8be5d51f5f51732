import { overloaded } from '../errors';
import type { Api } from './api';

/** Refuses a request at once when too many are being worked on, rather than keeping all of them waiting. */
export function shedOverload(api: Api, mostAtOnce: number): void {
  const working = new Set<object>();
  // Counted from when its body has arrived until its answer is ready, so that slow phones hold no places.
  api.addHook('preValidation', (request, reply, done) => {
    if (request.routeOptions.url === '/health') return done();
    if (working.size >= mostAtOnce) return done(overloaded());
    working.add(request);
    reply.raw.once('close', () => working.delete(request));
    if (reply.raw.closed) working.delete(request);
    done();
  });
  api.addHook('onSend', (request, _reply, _payload, done) => {
    working.delete(request);
    done();
  });
}
