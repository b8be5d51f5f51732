import type { LatLng } from '@city-guide/core/geo';
import { travelTimes } from './router';
import { type Engine, isNoRoute } from './valhalla/engine';

export interface ParkAndWalk {
  from: LatLng;
  to: LatLng;
  stepFree?: boolean;
}

/** For each car park, the seconds to drive there and walk on, and Infinity where either cannot be done. */
export async function parkAndWalkTimes(
  engine: Engine,
  trip: ParkAndWalk,
  carParks: LatLng[],
): Promise<number[]> {
  if (carParks.length === 0) return [];
  try {
    const [[drives], walks] = await Promise.all([
      travelTimes(engine, [trip.from], carParks, { mode: 'car' }),
      travelTimes(engine, carParks, [trip.to], { mode: 'walk', stepFree: trip.stepFree }),
    ]);
    return drives!.map((drive, at) => drive + walks[at]![0]!);
  } catch (error) {
    if (!isNoRoute(error)) throw error;
    // One car park far from any road fails the whole table, so halve the list until it stands alone.
    if (carParks.length === 1) return [Infinity];
    const half = carParks.length >> 1;
    return [
      ...(await parkAndWalkTimes(engine, trip, carParks.slice(0, half))),
      ...(await parkAndWalkTimes(engine, trip, carParks.slice(half))),
    ];
  }
}
