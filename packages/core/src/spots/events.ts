import { cityWeekday, DAY_MS, startOfCityDay } from '../time';
import type { Spot } from '../wire';

export const EVENT_PERIODS = ['today', 'weekend'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

const SATURDAY = 6;

/** An event with no end lasts through its start day, and one with no dates at all never ends. */
function hasEnded({ eventStart, eventEnd }: Spot, today: number): boolean {
  const last = eventEnd ?? eventStart;
  return last !== undefined && Date.parse(last) < today;
}

/** Published, and if it is an event, not past its last day in the city's time. */
export function isVisible(spot: Spot, now: number, utcOffset: string): boolean {
  return spot.published && !(spot.category === 'event' && hasEnded(spot, startOfCityDay(now, utcOffset)));
}

/** On a Sunday, the weekend is what is left of it. */
function spanOf(period: EventPeriod, now: number, utcOffset: string): [from: number, until: number] {
  const today = startOfCityDay(now, utcOffset);
  const weekday = cityWeekday(now, utcOffset);
  if (period === 'today' || weekday === 0) return [today, today + DAY_MS];
  const saturday = today + (SATURDAY - weekday) * DAY_MS;
  return [saturday, saturday + 2 * DAY_MS];
}

export function isOnDuring(spot: Spot, period: EventPeriod, now: number, utcOffset: string): boolean {
  if (spot.category !== 'event' || (spot.eventStart ?? spot.eventEnd) === undefined) return false;
  const [from, until] = spanOf(period, now, utcOffset);
  return !hasEnded(spot, from) && (spot.eventStart === undefined || Date.parse(spot.eventStart) < until);
}

const startOf = ({ eventStart }: Spot): number => (eventStart ? Date.parse(eventStart) : 0);

/** What to put before someone who has not chosen yet: the next events, then sights that have a photo. */
export function pickHighlights(visible: readonly Spot[], most: number): Spot[] {
  const events = visible.filter((spot) => spot.category === 'event').sort((a, b) => startOf(a) - startOf(b));
  const sights = visible.filter((spot) => spot.category === 'sightseeing' && spot.photos.length > 0);
  return [...events.slice(0, Math.max(most / 2, most - sights.length)), ...sights].slice(0, most);
}
