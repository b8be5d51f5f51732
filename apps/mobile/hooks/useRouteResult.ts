import type { LatLng } from '@city-guide/core/geo';
import { isSameJourney, type RouteRequest } from '@city-guide/core/guidance';
import type { Route, TravelMode } from '@city-guide/core/wire';
import { type UseQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/api/queryClient';
import { failureOf, type RouteFailure } from '@/api/routes';
import { useConnection } from '@/stores/connectionStore';
import { cachedRoute, planRoute } from '@/stores/routeCache';
import { useRoutePreferences } from '@/stores/routePreferences';

export type RouteResult =
  | { status: 'loading'; route?: undefined }
  | { status: 'ready'; route: Route }
  | { status: 'failed'; route?: undefined; failure: RouteFailure; retry: () => void };

/** Where a route to or from this place ends: at its entrance, if it has one. */
export function accessPoint(place: LatLng & { entrance?: LatLng }): LatLng {
  const { lat, lng } = place.entrance ?? place;
  return { lat, lng };
}

/** The route cache decides what is fresh, so a query keeps nothing once its screen is gone. */
export function routeQuery(request: RouteRequest | null): UseQueryOptions<Route> {
  const asked = request && { ...request, stepFree: request.stepFree && request.mode === 'walk' };
  return {
    queryKey: ['route', asked],
    queryFn: () => planRoute(asked!),
    enabled: asked !== null,
    initialData: () => (asked ? cachedRoute(asked) : undefined),
    gcTime: 0,
    // While the user walks on, the route from a little way back stays until the new one is there.
    placeholderData: (route, query) => {
      const before = query?.queryKey[1] as RouteRequest | null | undefined;
      return before && asked && isSameJourney(before, asked) ? route : undefined;
    },
  };
}

export function toRouteResult(query: UseQueryResult<Route>, online: boolean): RouteResult {
  if (query.data) return { status: 'ready', route: query.data };
  if (!query.isError || query.isFetching) return { status: 'loading' };
  return { status: 'failed', failure: failureOf(query.error, online), retry: () => void query.refetch() };
}

/** Whether there is a network. When it comes back, what failed without it is asked for again. */
export function useRetryWhenOnline(): boolean {
  const online = useConnection((connection) => connection.online);
  useEffect(() => {
    if (!online) return;
    void queryClient.refetchQueries(
      { queryKey: ['route'], type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  }, [online]);
  return online;
}

/** Nothing is requested until both ends are known. */
export function useRouteResult(from: LatLng | null, to: LatLng | null, mode: TravelMode): RouteResult {
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const online = useRetryWhenOnline();
  return toRouteResult(useQuery(routeQuery(from && to && { from, to, mode, stepFree })), online);
}
