import { distanceM, type LatLng } from '@city-guide/core/geo';
import { issuesTickets } from '@city-guide/core/spots';
import type { Route, Spot } from '@city-guide/core/wire';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchBestCarPark } from '@/api/routes';
import { useRoutePreferences } from '@/stores/routePreferences';
import { useContentList } from './useCityContent';
import { accessPoint, useRouteResult } from './useRouteResult';

/** The most that the server compares at once. */
const MOST_CAR_PARKS = 200;

export interface ParkAndWalk {
  carPark: Spot;
  drive: Route;
  walk: Route;
}

async function bestCarPark(spots: Spot[], from: LatLng, to: LatLng, stepFree: boolean): Promise<Spot | null> {
  const carParks = spots
    .filter(({ category }) => category === 'parking')
    .sort((a, b) => distanceM(a, to) - distanceM(b, to))
    .slice(0, MOST_CAR_PARKS);
  if (carParks.length === 0) return null;
  return carParks[await fetchBestCarPark({ from, to, stepFree }, carParks.map(accessPoint))] ?? null;
}

/** For a shop that issues parking tickets, the partner car park with the least drive plus walk. */
export function useParkAndWalk(from: LatLng | null, shop: Spot | undefined): ParkAndWalk | null {
  const spots = useContentList('spots');
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const to = from && shop && issuesTickets(shop) ? accessPoint(shop) : null;
  const { data: carPark } = useQuery({
    queryKey: ['route', 'parking', from, to, stepFree],
    queryFn: () => bestCarPark(spots, from!, to!, stepFree),
    enabled: to !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const via = to && carPark ? accessPoint(carPark) : null;
  const { route: drive } = useRouteResult(from, via, 'car');
  const { route: walk } = useRouteResult(via, to, 'walk');
  return carPark && drive && walk ? { carPark, drive, walk } : null;
}
