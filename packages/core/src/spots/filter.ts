import { type Bounds, isWithin } from '../geo';
import type { Category, HazardKind } from '../wire';
import { type EventPeriod, isOnDuring } from './events';
import { categoriesOf, isSpot, type ParkingRole, parkingRole, type Place } from './place';
import { isDesignatedFor } from './shelters';

export interface PlaceFilter {
  category?: Category;
  period?: EventPeriod;
  hazard?: HazardKind;
  role?: ParkingRole;
  group?: { spotIds: ReadonlySet<string>; mySpotIds: ReadonlySet<string> };
  /** The ids of the spots that have a coupon. */
  coupons?: ReadonlySet<string>;
  area?: Bounds;
}
export type FilterName = keyof PlaceFilter;

export type PlaceTest = (place: Place) => boolean;

export function placeTest(filter: PlaceFilter, now: number, utcOffset: string): PlaceTest {
  const { category, period, hazard, role, group, coupons, area } = filter;
  return (place) =>
    (!category || categoriesOf(place).includes(category)) &&
    (!period || (isSpot(place) && isOnDuring(place, period, now, utcOffset))) &&
    (!hazard || isDesignatedFor(place, hazard)) &&
    (!role || parkingRole(place) === role) &&
    (!group || (isSpot(place) ? group.spotIds : group.mySpotIds).has(place.id)) &&
    (!coupons || coupons.has(place.id)) &&
    (!area || isWithin(place, area));
}

/** Each way to loosen a filter, the least drastic first. A category takes its own refinements with it. */
const LOOSENINGS: FilterName[][] = [
  ['area'],
  ['period'],
  ['hazard'],
  ['role'],
  ['coupons'],
  ['category', 'period', 'hazard', 'role'],
  ['group'],
];

export interface Remedy {
  clear: FilterName | 'all';
  /** How many places it would show. */
  count: number;
}

/** The filter that hides every one of the places, or null when there are no places to show anyway. */
export function findRemedy(
  places: readonly Place[],
  filter: PlaceFilter,
  now: number,
  utcOffset: string,
): Remedy | null {
  if (places.length === 0) return null;
  for (const names of LOOSENINGS) {
    const clear = names[0]!;
    if (!filter[clear]) continue;
    const looser = { ...filter };
    for (const name of names) delete looser[name];
    const count = places.filter(placeTest(looser, now, utcOffset)).length;
    if (count > 0) return { clear, count };
  }
  return { clear: 'all', count: places.length };
}
