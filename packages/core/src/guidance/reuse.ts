import { distanceM, type LatLng } from '../geo';
import type { TravelMode } from '../wire';

export const REUSE_WITHIN_M = 50;
const REUSE_FOR_MS = 10 * 60_000;

export interface RouteRequest {
  from: LatLng;
  to: LatLng;
  mode: TravelMode;
  /** Only matters on foot. */
  stepFree: boolean;
}

/** Whether two requests differ in nothing but where they start. */
export function isSameJourney(a: RouteRequest, b: RouteRequest): boolean {
  const sameOptions = a.mode === b.mode && (a.mode === 'car' || a.stepFree === b.stepFree);
  return sameOptions && a.to.lat === b.to.lat && a.to.lng === b.to.lng;
}

/** A clock that was set back makes the age negative, and then the real age is unknown. */
export const isFresh = (ageMs: number): boolean => ageMs >= 0 && ageMs < REUSE_FOR_MS;

/** Whether the answer to an earlier request, `ageMs` old, also answers this one. */
export function canReuse(earlier: RouteRequest, ageMs: number, request: RouteRequest): boolean {
  return (
    isFresh(ageMs) &&
    isSameJourney(earlier, request) &&
    distanceM(earlier.from, request.from) <= REUSE_WITHIN_M
  );
}
