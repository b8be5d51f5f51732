import {
  boundsOf,
  type LatLng,
  METRES_PER_DEGREE,
  offsetBy,
  RADIANS_PER_DEGREE,
  toLatLng,
} from '@city-guide/core/geo';
import Flatbush from 'flatbush';
import type { Place } from './places';

/** Finds the place that is nearest to a point, if one lies within the reach. */
export type FindNearest = (point: LatLng, reachM: number) => { place: Place; metres: number } | undefined;

export function indexPlaces(places: Place[]): FindNearest {
  if (places.length === 0) return () => undefined;
  const index = new Flatbush(places.length);
  for (const { line } of places) index.add(...boundsOf(line.map(toLatLng))!);
  index.finish();
  return (point, reachM) => {
    const [low, high] = [offsetBy(point, -reachM, -reachM), offsetBy(point, reachM, reachM)];
    let nearest: ReturnType<FindNearest>;
    for (const found of index.search(low.lng, low.lat, high.lng, high.lat)) {
      const place = places[found]!;
      const metres = metresTo(place, point);
      if (metres <= (nearest?.metres ?? reachM)) nearest = { place, metres };
    }
    return nearest;
  };
}

/** Inside an area counts as this far at most, so that a shop at hand still beats the park around it. */
const INSIDE_M = 8;

function metresTo({ kind, line }: Place, { lat, lng }: LatLng): number {
  const eastScale = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const corners = line.map(([x, y]) => [(x - lng) * eastScale, (y - lat) * METRES_PER_DEGREE] as const);
  let metres = Infinity;
  let inside = false;
  corners.forEach(([x, y], at) => {
    const [nextX, nextY] = corners[at + 1] ?? [x, y];
    const [dx, dy] = [nextX - x, nextY - y];
    const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    metres = Math.min(metres, Math.hypot(x + along * dx, y + along * dy));
    if (y > 0 !== nextY > 0 && x - (y * dx) / dy > 0) inside = !inside;
  });
  const isArea = kind !== 'street' && String(line[0]) === String(line.at(-1));
  return isArea && inside ? Math.min(metres, INSIDE_M) : metres;
}
