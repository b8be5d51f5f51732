import * as z from 'zod';
import { CommandError } from '../errors';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { SLOW_WORK_THREADS, THREADS, waitingLine } from '../waitingLine';
import { findRoute } from './router';
import { type Engine, isNoRoute } from './valhalla/engine';
import { localEngine, openActor } from './valhalla/localEngine';
import { remoteEngine } from './valhalla/remoteEngine';

const settingsSchema = z.object({
  VALHALLA_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an address such as http://valhalla:8002' })
    .optional(),
  ROUTE_QUEUE: z.coerce.number().int().min(1).default(500),
});

/** Calls at once. A table of times costs as much as dozens of routes, so tables stand in a line of their own. */
const AT_ONCE = {
  // Enough to keep the threads at work through a long turn of the event loop, and few enough that a file is soon read.
  local: { routes: 16 * THREADS, tables: SLOW_WORK_THREADS },
  remote: { routes: 64, tables: 8 },
};

/** The city's router, and a check that fails while it cannot route in the city. */
export async function openEngine(
  services: Services,
): Promise<{ engine: Engine; check: () => Promise<unknown> }> {
  const { VALHALLA_URL, ROUTE_QUEUE } = readSettings(settingsSchema, services.env);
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

  const atOnce = VALHALLA_URL ? AT_ONCE.remote : AT_ONCE.local;
  const [routes, tables] = [waitingLine(atOnce.routes, ROUTE_QUEUE), waitingLine(atOnce.tables, ROUTE_QUEUE)];
  return {
    engine: (action, request) => (action === 'route' ? routes : tables)(() => engine(action, request)),
    check,
  };
}
