import { type MyRoute, myRouteSchema, type Route, ROUTE_STOPS, type StopOrder } from '../wire';
import { liveIds } from './favorites';
import { LimitError, requireRoom } from './limits';
import type { SavedPlace } from './places';
import { type Library, liveRecord, liveRecords, put } from './state';

export type RouteDraft = Pick<MyRoute, 'id' | 'name' | 'stopIds' | 'mode'>;

type Journey = Pick<Route, 'durationSec' | 'distanceM'>;

const routeDraftSchema = myRouteSchema.omit({ updatedAt: true, deleted: true });

/** A route with too few stops is kept, and counts as incomplete. */
export function saveRoute(library: Library, draft: RouteDraft, now: number): Library {
  const stopIds = liveIds(library, draft.stopIds);
  if (stopIds.length > ROUTE_STOPS.max) throw new LimitError('stops');
  const route = routeDraftSchema.parse({ ...draft, name: draft.name.trim(), stopIds });
  requireRoom(
    'routes',
    liveRecords(library, 'routes').length,
    liveRecord(library, 'routes', route.id) ? 0 : 1,
  );
  return put(library, 'routes', [route], now);
}

export function addStop(library: Library, routeId: string, favoriteId: string, now: number): Library {
  const route = liveRecord(library, 'routes', routeId);
  if (!route || route.stopIds.includes(favoriteId)) return library;
  return saveRoute(library, { ...route, stopIds: [...route.stopIds, favoriteId] }, now);
}

export const isIncomplete = (stops: readonly unknown[]): boolean => stops.length < ROUTE_STOPS.min;

/** The whole minutes that one time is shorter than another, as both are shown: rounded up. */
export const minutesSaved = ({ givenDurationSec, durationSec }: StopOrder): number =>
  Math.max(0, Math.ceil(givenDurationSec / 60) - Math.ceil(durationSec / 60));

/** The sum over all legs, or null while any is missing: a partial sum would read as the whole. */
export function totalOf(legs: readonly (Journey | undefined)[]): Journey | null {
  const total = { durationSec: 0, distanceM: 0 };
  for (const leg of legs) {
    if (!leg) return null;
    total.durationSec += leg.durationSec;
    total.distanceM += leg.distanceM;
  }
  return total;
}

/** A stop that is no longer available is passed over. One that is only not downloaded must be waited for. */
export function isReadyToStart(places: readonly SavedPlace[]): boolean {
  const stops = places.filter(({ status }) => status !== 'gone');
  return !isIncomplete(stops) && stops.every(({ status }) => status === 'available');
}
