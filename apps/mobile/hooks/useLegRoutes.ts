import type { LatLng } from '@city-guide/core/geo';
import { TRAVEL_MODES, type TravelMode } from '@city-guide/core/wire';
import { useQueries } from '@tanstack/react-query';
import { useRoutePreferences } from '@/stores/routePreferences';
import {
  accessPoint,
  routeQuery,
  type RouteResult,
  toRouteResult,
  useRetryWhenOnline,
} from './useRouteResult';

export type LegRoutes = Record<TravelMode, RouteResult>;

/** The walk and the drive from each stop to the next. */
export function useLegRoutes(stops: readonly (LatLng & { entrance?: LatLng })[]): LegRoutes[] {
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const online = useRetryWhenOnline();
  const legs = stops.slice(1).map((to, index) => ({ from: accessPoint(stops[index]!), to: accessPoint(to) }));
  const results = useQueries({
    queries: legs.flatMap((leg) => TRAVEL_MODES.map((mode) => routeQuery({ ...leg, mode, stepFree }))),
  }).map((query) => toRouteResult(query, online));
  return legs.map((_, index) => ({ walk: results[2 * index]!, car: results[2 * index + 1]! }));
}
