import { distanceM, isWithin, type LatLng } from '@city-guide/core/geo';
import { REUSE_WITHIN_M } from '@city-guide/core/guidance';
import { useEffect, useState } from 'react';
import { requestLocation, useLocation } from '@/stores/locationStore';
import { useCity } from './useCityContent';

const PATIENCE_MS = 10_000;

function steadied(held: LatLng | null, active: boolean): LatLng | null {
  const { position } = useLocation.getState();
  if (!active || !position || position.outdated) return null;
  return held && distanceM(held, position) <= REUSE_WITHIN_M
    ? held
    : { lat: position.lat, lng: position.lng };
}

/** The user's position, which changes only once they have gone far enough to need a new route. */
export function useSteadyPosition(active: boolean): LatLng | null {
  const [held, setHeld] = useState(() => steadied(null, active));
  useEffect(() => {
    const follow = (): void => setHeld((before) => steadied(before, active));
    follow();
    return active ? useLocation.subscribe(follow) : undefined;
  }, [active]);
  return active ? held : null;
}

export type RouteOrigin =
  | { status: 'denied' | 'locating'; point?: undefined }
  | { status: 'silent' | 'outside'; point?: undefined; act: () => void }
  /** `cityStart` and `stop` are for looking at a route from somewhere that the user is not. */
  | { status: 'here' | 'cityStart' | 'stop'; point: LatLng };

/** Where the Route screen plans from, or why it cannot. It asks for permission if nobody has yet. */
export function useRouteOrigin(active: boolean, previousStop?: LatLng): RouteOrigin {
  const city = useCity();
  const permission = useLocation((location) => location.permission);
  const position = useSteadyPosition(active);
  // Time spent on the system's question does not count against the wait for a position.
  const [gaveUpWhile, setGaveUpWhile] = useState<typeof permission | null>(null);
  const patient = gaveUpWhile !== permission;
  const [fromCityStart, setFromCityStart] = useState(false);
  const waiting = active && !position && !previousStop;
  if (position && gaveUpWhile) setGaveUpWhile(null);

  useEffect(() => {
    if (waiting && permission === 'undetermined' && !useLocation.getState().position) void requestLocation();
  }, [waiting, permission]);
  useEffect(() => {
    if (!waiting || !patient) return;
    const timer = setTimeout(() => setGaveUpWhile(permission), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting, patient, permission]);

  const retry = (): void => {
    setGaveUpWhile(null);
    void requestLocation();
  };

  if (permission === 'denied') return { status: 'denied' };
  if (active && previousStop) return { status: 'stop', point: previousStop };
  if (!position || !city) return patient ? { status: 'locating' } : { status: 'silent', act: retry };
  if (isWithin(position, city.bounds)) return { status: 'here', point: position };
  if (!fromCityStart) return { status: 'outside', act: () => setFromCityStart(true) };
  return { status: 'cityStart', point: { lat: city.start.lat, lng: city.start.lng } };
}
