// What the map draws of a trip.
import { type LatLng, toLatLng } from '@city-guide/core/geo';
import { freshCover, markerOf, stretchOf } from '@city-guide/core/guidance';
import type { LiveValue, MapLine, MapPin, UserMarker } from '@/components/map/types';
import { useLocation } from '@/stores/locationStore';
import type { Leg } from '@/stores/savedTrip';
import { useTrip } from '@/stores/tripStore';

export function pinsOf(legs: readonly Leg[]): MapPin[] {
  return legs.map(({ to, name, parks }, index) => ({
    ...to,
    id: `stop-${index}`,
    label: name,
    icon: parks ? 'parking' : 'destination',
  }));
}

/** The walk from a car park belongs with the drive. Other later legs are drawn faintly. */
export function linesOf(legs: readonly Leg[]): MapLine[] {
  return legs.flatMap(({ route, mode }, index) => {
    const kind = index === 0 || legs[index - 1]!.parks ? mode : 'later';
    return route ? [{ id: `leg-${index}`, kind, coordinates: route.geometry.coordinates }] : [];
  });
}

export function coverUpTo(alongM: number): MapLine[] {
  const path = useTrip.getState().guidance?.course.path;
  return path && alongM > 0
    ? [{ id: 'covered', kind: 'covered', coordinates: stretchOf(path, 0, alongM) }]
    : [];
}

/** The legs up to the first real stop. */
export const nextLegs = (legs: readonly Leg[]): Leg[] => legs.slice(0, legs[0]?.parks ? 2 : 1);

export const extentOf = (legs: readonly Leg[]): LatLng[] =>
  nextLegs(legs).flatMap(({ from, to, route }) => [
    from,
    to,
    ...(route?.geometry.coordinates.map(toLatLng) ?? []),
  ]);

export const TRAVELLER: LiveValue<UserMarker | null> = {
  get: () => {
    const { guidance, signal } = useTrip.getState();
    const marker = guidance && markerOf(guidance);
    return (
      marker && {
        ...marker,
        accuracyM: useLocation.getState().position?.accuracyM ?? null,
        stale: signal !== 'good',
      }
    );
  },
  subscribe: useTrip.subscribe,
};

export const FRESH_COVER: LiveValue<MapLine[]> = {
  get: () => {
    const { guidance } = useTrip.getState();
    return guidance?.tracking.alongM
      ? [{ id: 'just-covered', kind: 'covered', coordinates: freshCover(guidance) }]
      : [];
  },
  subscribe: useTrip.subscribe,
};
