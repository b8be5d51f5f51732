import { type Bounds, isWithin, type LatLng } from '../geo';
import type { Category } from '../wire';
import { isSpot, type Place } from './place';

const MOST_FRAMED = 6;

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
  issuing_shop: 4,
};

/**
 * Where pins crowd, the earlier keep their size: the user's own, then sights, and parking last.
 * Categories of one rank take turns, so that neither crowds the other out.
 */
export function inPinOrder(places: readonly Place[]): Place[] {
  const turns: Place[][][] = [];
  const seen: Partial<Record<Category, number>> = {};
  for (const place of places) {
    const turn = (seen[place.category] = (seen[place.category] ?? -1) + 1);
    const ofRank = (turns[isSpot(place) ? PIN_RANKS[place.category] : 0] ??= []);
    (ofRank[turn] ??= []).push(place);
  }
  return turns.flat(2);
}
