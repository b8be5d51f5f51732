import type { LatLng } from '@city-guide/core/geo';
import type { TravelMode } from '@city-guide/core/wire';
import { useState } from 'react';
import { useRoutePreferences } from '@/stores/routePreferences';
import type { Goal, Leg, Trip } from '@/stores/savedTrip';
import { useFormat } from './useFormat';
import { type ParkAndWalk, useParkAndWalk } from './useParkAndWalk';
import { type RouteOrigin, useRouteOrigin } from './useRouteOrigin';
import { accessPoint, type RouteResult, useRouteResult } from './useRouteResult';
import type { RouteTarget } from './useRouteTarget';

export interface RoutePlan {
  origin: RouteOrigin;
  mode: TravelMode;
  setMode: (mode: TravelMode) => void;
  results: Record<TravelMode, RouteResult>;
  parking: (ParkAndWalk & { chosen: boolean; choose: (chosen: boolean) => void }) | null;
  /** What Start would begin, once there is a route. */
  trip: Trip | null;
}

function laterLegs({ to, tour }: RouteTarget, mode: TravelMode): Leg[] {
  return (tour?.later ?? []).map(({ name, spotId, ...stop }, index, stops) => ({
    name,
    spotId,
    mode,
    from: accessPoint(stops[index - 1] ?? to),
    to: accessPoint(stop),
  }));
}

/** Everything that the Route screen shows before Start. While not `active`, it requests nothing. */
export function useRoutePlan(
  goal: Goal,
  target: RouteTarget | null,
  firstMode: TravelMode | undefined,
  active: boolean,
): RoutePlan {
  const { local } = useFormat();
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const [chosenMode, setMode] = useState(firstMode);
  const [parks, setParks] = useState(true);
  const mode = chosenMode ?? target?.tour?.mode ?? 'walk';
  const previousStop = target?.tour?.previous;
  const origin = useRouteOrigin(active && target !== null, previousStop && accessPoint(previousStop));
  const [from, to] = [origin.point ?? null, target?.to ?? null];
  const results = { walk: useRouteResult(from, to, 'walk'), car: useRouteResult(from, to, 'car') };
  // On a my route the car is needed again for the next leg.
  const offer = useParkAndWalk(from, target?.tour ? undefined : target?.spot);

  function legsFrom(start: LatLng, place: RouteTarget): Trip['legs'] | null {
    const last = { name: place.name, spotId: place.spot?.id, to: place.to };
    if (mode === 'car' && offer && parks) {
      const { carPark, drive, walk } = offer;
      const via = accessPoint(carPark);
      return [
        { name: local(carPark.name, carPark.nameEn), from: start, to: via, mode, parks, route: drive },
        { ...last, from: via, mode: 'walk', route: walk },
      ];
    }
    const { route } = results[mode];
    return route ? [{ ...last, from: start, mode, route }, ...laterLegs(place, mode)] : null;
  }

  const legs = from && target && legsFrom(from, target);
  return {
    origin,
    mode,
    setMode,
    results,
    parking: offer && { ...offer, chosen: parks, choose: setParks },
    trip: legs && { goal, legs, stopsBefore: target.tour?.stopsBefore ?? 0, stepFree },
  };
}
