import type { LatLng } from '@city-guide/core/geo';
import type { Stop } from '@city-guide/core/library';
import { latLngSchema, type Spot, type TravelMode } from '@city-guide/core/wire';
import { useTranslation } from 'react-i18next';
import { useLibraryStatus } from '@/stores/libraryStore';
import type { Goal } from '@/stores/savedTrip';
import { useHasAllContent, useSpotsById } from './useCityContent';
import { useFormat } from './useFormat';
import { useMyRouteStops, useMySpots } from './useLibraryPlaces';
import { accessPoint } from './useRouteResult';

export interface RouteTarget {
  name: string;
  /** Where the route ends. */
  to: LatLng;
  spot?: Spot;
  /** For a my route: its mode, the stop that this leg leaves, how many come before this one, and those after. */
  tour?: { mode: TravelMode; previous?: Stop; stopsBefore: number; later: Stop[] };
}

/** What the Route screen's parameters lead to. A my route with no `leg` leads to its first stop. */
export function useRouteTarget({
  spotId,
  mySpotId,
  myRouteId,
  leg,
  lat,
  lng,
  name,
}: Goal & { leg?: number }): RouteTarget | 'loading' | 'gone' {
  const { t } = useTranslation();
  const { local } = useFormat();
  const spots = useSpotsById();
  const mySpot = useMySpots().find(({ id }) => id === mySpotId);
  const myRoute = useMyRouteStops(myRouteId);
  const libraryLoaded = useLibraryStatus() !== 'loading';
  const contentLoaded = useHasAllContent();

  const spot = spots.get(spotId ?? '');
  if (spot) return { name: local(spot.name, spot.nameEn), to: accessPoint(spot), spot };
  if (mySpot) return { name: mySpot.name, to: accessPoint(mySpot) };

  const index = leg === undefined ? 0 : leg + 1;
  const stop = myRoute && myRoute.stops.length > 1 ? myRoute.stops[index] : undefined;
  if (myRoute && stop) {
    const { route, stops } = myRoute;
    const tour = {
      mode: route.mode,
      previous: stops[index - 1],
      stopsBefore: index,
      later: stops.slice(index + 1),
    };
    return { name: stop.name, to: accessPoint(stop), spot: spots.get(stop.spotId ?? ''), tour };
  }

  const point = latLngSchema.safeParse({ lat, lng }).data;
  if (point) return { name: name || t('route.pickedPlace'), to: point };
  return libraryLoaded && contentLoaded ? 'gone' : 'loading';
}
