import { isWithin, type LatLng } from '../geo';
import type { Category, City } from '../wire';
import { nearest } from './order';
import { isSpot, type ParkingRole, parkingRole, type Place } from './place';

const MOST_FRAMED = 6;

/** What the camera must show, and what it adds while there is room. */
export type Framing = [needed: readonly LatLng[], wanted: readonly LatLng[]];

/** A list's first rows with the user, if they are in town, or else all of it. */
export function frameRows(rows: readonly Place[], user: LatLng | null, city: City): Framing {
  if (!user || !isWithin(user, city.bounds)) return [rows, []];
  return [[user, ...rows.slice(0, 1)], rows.slice(1, MOST_FRAMED)];
}

/** The nearest car parks and the nearest shops, close enough for both to keep their shapes. */
export function frameParking(rows: readonly Place[], user: LatLng | null, city: City): Framing {
  const inTown = user && isWithin(user, city.bounds) ? [user] : [];
  const ofRole = (role: ParkingRole): Place[] =>
    nearest(
      rows.filter((row) => parkingRole(row) === role),
      inTown[0] ?? city.start,
      MOST_FRAMED / 2,
    );
  const [carParks, shops] = [ofRole('parking'), ofRole('issuing_shop')];
  const first = [...carParks.slice(0, 1), ...shops.slice(0, 1)];
  if (first.length === 0) return frameRows(rows, user, city);
  return [first, [...inTown, ...carParks.slice(1), ...shops.slice(1)]];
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
  const ranks: Partial<Record<Category, Place[]>>[] = [];
  for (const place of places)
    ((ranks[isSpot(place) ? PIN_RANKS[place.category] : 0] ??= {})[place.category] ??= []).push(place);
  const ordered: Place[] = [];
  for (const queues of ranks.filter(Boolean).map((rank) => Object.values(rank))) {
    const turns = Math.max(...queues.map(({ length }) => length));
    for (let turn = 0; turn < turns; turn++)
      for (let at = 0; at < queues.length; at++)
        if (turn < queues[at]!.length) ordered.push(queues[at]![turn]!);
  }
  return ordered;
}
