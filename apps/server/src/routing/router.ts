import { type LatLng, toLatLng } from '@city-guide/core/geo';
import type { Route } from '@city-guide/core/wire';
import { type Engine, noRoute } from './valhalla/engine';
import { matrixRequest, routeRequest, type Travel, type Trip } from './valhalla/requests';
import { toRoute } from './valhalla/toRoute';

const MOST_DETOURS = 6;

export async function findRoute(engine: Engine, trip: Trip): Promise<Route> {
  const avoid: LatLng[] = [];
  for (let detours = 0; detours <= MOST_DETOURS; detours++) {
    const route = toRoute((await engine('route', routeRequest(trip, avoid))).trip.legs[0]);
    const obstacles = trip.stepFree ? stepsOn(route) : [];
    if (obstacles.length === 0) return route;
    avoid.push(...obstacles);
  }
  throw noRoute();
}

/** A point on each flight of steps. Valhalla keeps a wheelchair off stairs, but would send it up an escalator. */
function stepsOn({ steps, geometry: { coordinates } }: Route): LatLng[] {
  return steps
    .filter(({ maneuver }) => maneuver === 'escalator' || maneuver === 'stairs')
    .map(({ index }) => {
      const [foot, next] = [
        toLatLng(coordinates[index]!),
        toLatLng(coordinates[index + 1] ?? coordinates[index]!),
      ];
      return { lat: (foot.lat + next.lat) / 2, lng: (foot.lng + next.lng) / 2 };
    });
}

/** Seconds from each source to each target, and Infinity where there is no way. */
export async function travelTimes(
  engine: Engine,
  sources: LatLng[],
  targets: LatLng[],
  travel: Travel,
): Promise<number[][]> {
  const answer = await engine('sources_to_targets', matrixRequest(sources, targets, travel));
  return answer.sources_to_targets.map((row) => row.map(({ time }) => time ?? Infinity));
}
