import type { LatLng } from '@city-guide/core/geo';
import { travelTimes } from './router';
import { type Engine, noRoute } from './valhalla/engine';

interface ParkAndWalk {
  from: LatLng;
  to: LatLng;
  stepFree?: boolean;
}

/** The car park with the least drive plus walk. Those that cannot be driven to or walked from are passed over. */
export async function bestCarPark(
  engine: Engine,
  { from, to, stepFree }: ParkAndWalk,
  carParks: LatLng[],
): Promise<LatLng> {
  const [[drives], walks] = await Promise.all([
    travelTimes(engine, [from], carParks, { mode: 'car' }),
    travelTimes(engine, carParks, [to], { mode: 'walk', stepFree }),
  ]);
  const seconds = drives!.map((drive, at) => drive + walks[at]![0]!);
  const least = Math.min(...seconds);
  if (least === Infinity) throw noRoute();
  return carParks[seconds.indexOf(least)]!;
}
