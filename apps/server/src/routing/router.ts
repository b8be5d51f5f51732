import { type LatLng, toLatLng } from '@city-guide/core/geo';
import type { Route } from '@city-guide/core/wire';
import { type Engine, isNoRoute, noRoute } from './valhalla/engine';
import {
  hopefulRouteRequest,
  locateRequest,
  matrixRequest,
  routeRequest,
  type Travel,
  type Trip,
} from './valhalla/requests';
import { toRoute } from './valhalla/toRoute';

const MOST_DETOURS = 6;

export async function findRoute(engine: Engine, trip: Trip): Promise<Route> {
  const avoid: LatLng[] = [];
  for (let detours = 0; detours <= MOST_DETOURS; detours++) {
    const route = await routeAvoiding(engine, trip, avoid);
    const obstacles = trip.stepFree ? stepsOn(route) : [];
    if (obstacles.length === 0) return route;
    avoid.push(...obstacles);
  }
  throw noRoute();
}

async function routeAvoiding(engine: Engine, trip: Trip, avoid: LatLng[]): Promise<Route> {
  const answer = await engine('route', hopefulRouteRequest(trip, avoid)).catch((error: unknown) => {
    if (!isNoRoute(error)) throw error;
    return engine('route', routeRequest(trip, avoid));
  });
  return toRoute(answer.trip.legs[0]);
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
  // One point far from any road makes Valhalla fail the whole table, or get its other rows wrong.
  const points = [...new Set([...sources, ...targets])];
  const located = await engine('locate', locateRequest(points, travel));
  const nearRoad = new Set(points.filter((_, at) => located[at]?.edges?.length));
  const [rows, columns] = [
    sources.filter((point) => nearRoad.has(point)),
    targets.filter((point) => nearRoad.has(point)),
  ];
  if (rows.length === 0 || columns.length === 0) throw noRoute();
  const table = (await engine('sources_to_targets', matrixRequest(rows, columns, travel))).sources_to_targets;
  return sources.map((source) =>
    targets.map((target) => table[rows.indexOf(source)]?.[columns.indexOf(target)]?.time ?? Infinity),
  );
}
