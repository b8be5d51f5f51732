import { canReuse, isFresh, type RouteRequest } from '@city-guide/core/guidance';
import { latLngSchema, type Route, routeSchema, travelModeSchema } from '@city-guide/core/wire';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { fetchRoute } from '@/api/routes';

const KEY = 'cache:routes';
const MOST_ROUTES = 60;
/** About 400 kB, so that routes never crowd the user's own data out of AsyncStorage. */
const MOST_POINTS = 12_000;

const entrySchema = z.object({
  request: z.object({ from: latLngSchema, to: latLngSchema, mode: travelModeSchema, stepFree: z.boolean() }),
  at: z.number(),
  route: routeSchema,
});
type Entry = z.infer<typeof entrySchema>;
type Pending = Omit<Entry, 'route'> & { route: Promise<Route> };

/** The newest first. A route belongs to its positions, so cities cannot get mixed up here. */
const useCache = create(() => ({
  entries: [] as Entry[],
  pending: [] as Pending[],
  loading: null as Promise<void> | null,
}));

const answers =
  (request: RouteRequest) =>
  (entry: Entry | Pending): boolean =>
    canReuse(entry.request, Date.now() - entry.at, request);

async function load(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(KEY);
    if (stored) useCache.setState({ entries: z.array(entrySchema).parse(JSON.parse(stored)) });
  } catch {
    // An unreadable cache is an empty one: the routes are asked for again.
  }
}

function loadOnce(): Promise<void> {
  const loading = useCache.getState().loading ?? load();
  useCache.setState({ loading });
  return loading;
}

function remember(entry: Entry): void {
  let points = 0;
  const entries = [entry, ...useCache.getState().entries]
    .filter(
      ({ at, route }) =>
        isFresh(entry.at - at) && (points += route.geometry.coordinates.length) <= MOST_POINTS,
    )
    .slice(0, MOST_ROUTES);
  useCache.setState({ entries });
  // With storage full, the cache lasts only as long as the process.
  AsyncStorage.setItem(KEY, JSON.stringify(entries)).catch(() => undefined);
}

export const cachedRoute = (request: RouteRequest): Route | undefined =>
  useCache.getState().entries.find(answers(request))?.route;

/** A route from the cache, from a request that is already under way, or else from the server. */
export async function planRoute(request: RouteRequest): Promise<Route> {
  await loadOnce();
  const known = cachedRoute(request) ?? useCache.getState().pending.find(answers(request))?.route;
  if (known) return known;

  const asked = { request, at: Date.now(), route: fetchRoute(request) };
  useCache.setState(({ pending }) => ({ pending: [...pending, asked] }));
  try {
    const route = await asked.route;
    remember({ request, at: Date.now(), route });
    return route;
  } finally {
    useCache.setState(({ pending }) => ({ pending: pending.filter((other) => other !== asked) }));
  }
}

export async function clearRouteCache(): Promise<void> {
  await loadOnce();
  useCache.setState({ entries: [] });
  await AsyncStorage.removeItem(KEY);
}
