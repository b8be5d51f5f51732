import type { LatLng } from '@city-guide/core/geo';
import type { StopOrder, TravelMode } from '@city-guide/core/wire';
import { useQuery } from '@tanstack/react-query';
import { failureOf, fetchStopOrder } from '@/api/routes';
import { useRoutePreferences } from '@/stores/routePreferences';
import { useRetryWhenOnline } from './useRouteResult';

export type QuickestOrder =
  | { status: 'off' | 'loading' }
  | ({ status: 'ready' } & StopOrder)
  | { status: 'failed'; offline: boolean; retry: () => void };

/** The quickest order to visit the stops, beginning at the first. Null asks for nothing. */
export function useQuickestOrder(stops: readonly LatLng[] | null, mode: TravelMode): QuickestOrder {
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const online = useRetryWhenOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['route', 'order', stops?.map(({ lat, lng }) => [lat, lng]), mode, stepFree],
    queryFn: () => fetchStopOrder(stops!, mode, stepFree),
    enabled: stops !== null,
    gcTime: 0,
  });
  if (!stops) return { status: 'off' };
  if (data) return { status: 'ready', ...data };
  if (!error || isFetching) return { status: 'loading' };
  return { status: 'failed', offline: failureOf(error, online) === 'offline', retry: () => void refetch() };
}
