import { type Bounds, isWithin, type LatLng } from '../geo';
import type { Category } from '../wire';
import { isSpot, type Place } from './place';

const MOST_FRAMED = 20;

/** What the camera shows for a list: its first rows with the user, if they are in town, or else all of it. */
export function pointsToFrame(rows: readonly LatLng[], user: LatLng | null, city: Bounds): readonly LatLng[] {
  return rows.length > 0 && user && isWithin(user, city) ? [user, ...rows.slice(0, MOST_FRAMED)] : rows;
}

const PIN_RANKS: Record<Category, number> = {
  event: 1,
  sightseeing: 1,
  townwalk: 2,
  trial_zone: 2,
  shelter: 2,
  shop: 3,
  parking: 4,
  issuing_shop: 5,
};

/** Where pins crowd, the earlier keep their size: the user's own, then sights, and the many small shops last. */
export function inPinOrder(places: readonly Place[]): Place[] {
  const byRank: Place[][] = [];
  for (const place of places) (byRank[isSpot(place) ? PIN_RANKS[place.category] : 0] ??= []).push(place);
  return byRank.flat();
}
