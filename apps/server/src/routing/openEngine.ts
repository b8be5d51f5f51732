import pLimit from 'p-limit';
import * as z from 'zod';
import { CommandError } from '../errors';
import { overloaded } from '../http/overload';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { findRoute } from './router';
import { type Engine, isNoRoute } from './valhalla/engine';
import { localEngine, openActor } from './valhalla/localEngine';
import { remoteEngine } from './valhalla/remoteEngine';

const settingsSchema = z.object({
  VALHALLA_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an address such as http://valhalla:8002' })
    .optional(),
  ROUTE_QUEUE: z.coerce.number().int().min(1).default(500),
  UV_THREADPOOL_SIZE: z.coerce.number().int().min(1).catch(4),
});

const REMOTE_CALLS_AT_ONCE = 64;

/** The city's router, and a check that fails while it cannot route in the city. */
export async function openEngine(
  services: Services,
): Promise<{ engine: Engine; check: () => Promise<unknown> }> {
  const { VALHALLA_URL, ROUTE_QUEUE, UV_THREADPOOL_SIZE } = readSettings(settingsSchema, services.env);
  const { city, osmFile } = services.folder;
  const engine = VALHALLA_URL ? remoteEngine(VALHALLA_URL) : localEngine(await openActor(services));
  const check = (): Promise<unknown> => findRoute(engine, { from: city.start, to: city.start, mode: 'walk' });

  // Valhalla answers "no road nearby" for a graph of somewhere else, too.
  await check().catch((error: unknown) => {
    const source = VALHALLA_URL ? 'The Valhalla service' : osmFile;
    if (isNoRoute(error))
      throw new CommandError(
        `${source} has no road near the city's start. Use an extract that covers the city, or move "start" in city.json.`,
      );
    if (!VALHALLA_URL)
      throw new CommandError(
        `The routing graph cannot be read. Delete built/ in ${services.dataDir} and start again.`,
      );
    services.say('The Valhalla service does not answer. Routes are unavailable until it does.');
  });

  // Files, compression and passwords share Node's threads, and must not wait behind a long line of routes.
  const atOnce = VALHALLA_URL ? REMOTE_CALLS_AT_ONCE : 2 * UV_THREADPOOL_SIZE;
  return { engine: queued(engine, atOnce, ROUTE_QUEUE), check };
}

function queued(engine: Engine, atOnce: number, mostWaiting: number): Engine {
  const limit = pLimit(atOnce);
  return (action, request) =>
    limit.activeCount + limit.pendingCount >= atOnce + mostWaiting
      ? Promise.reject(overloaded())
      : limit(() => engine(action, request));
}
