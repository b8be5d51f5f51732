import { isWithin, type LatLng } from '@city-guide/core/geo';
import { known, knownMotion } from '@city-guide/core/guidance';
import type { City } from '@city-guide/core/wire';
import * as Location from 'expo-location';
import { create } from 'zustand';
import { IS_PREVIEW } from '@/constants/config';
import { watchPosition } from '@/utils/position';
import { reportError } from '@/utils/reportError';
import { onForeground } from './connectionStore';
import { useContent } from './contentStore';

export interface DevicePosition extends LatLng {
  /** By the device's clock, in milliseconds. */
  time: number;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  /** The system remembered it from a while ago. That will do for sorting a list, but not for starting a route. */
  outdated?: boolean;
}

interface LocationState {
  /** `checking` only until the first answer from the system. */
  permission: 'checking' | 'undetermined' | 'granted' | 'denied';
  /** What the device last reported. */
  reported: DevicePosition | null;
  /** Where the app takes the user to be: `reported`, or the simulated position. */
  position: DevicePosition | null;
  simulated: boolean;
  /** What a simulated trip puts in the place of any other position. */
  fed: DevicePosition | null;
  /** Guidance is running, and needs a fix each second. */
  precise: boolean;
}

export const useLocation = create<LocationState>(() => ({
  permission: 'checking',
  reported: null,
  position: null,
  simulated: false,
  fed: null,
  precise: false,
}));

const OUTDATED_AFTER_MS = 2 * 60_000;

let stopWatching: Promise<() => void> | null = null;

/** Nobody is really in the sample town, so the preview stands at its start, unless permission is denied. */
function simulatedPosition(city: City | undefined, reported: DevicePosition | null): DevicePosition | null {
  if (!IS_PREVIEW || !city?.sample || (reported && isWithin(reported, city.bounds))) return null;
  const { position, simulated, fed } = useLocation.getState();
  return simulated && !fed
    ? position
    : {
        lat: city.start.lat,
        lng: city.start.lng,
        time: Date.now(),
        accuracyM: 5,
        speedMps: null,
        headingDeg: null,
      };
}

function update(change: Partial<Pick<LocationState, 'permission' | 'reported' | 'fed'>>): void {
  const { permission, reported, fed } = { ...useLocation.getState(), ...change };
  if (permission === 'denied' || permission === 'checking') {
    useLocation.setState({ permission, reported: null, position: null, simulated: false, fed: null });
    return;
  }
  const simulated = fed ?? simulatedPosition(useContent.getState().content?.city, reported);
  useLocation.setState({
    permission,
    reported,
    fed,
    position: simulated ?? reported,
    simulated: simulated !== null,
  });
}

const isOld = (time: number): boolean => Date.now() - time > OUTDATED_AFTER_MS;

function receive({ coords, timestamp }: Location.LocationObject, outdated = false): void {
  const { latitude: lat, longitude: lng, accuracy, speed, heading } = coords;
  update({
    reported: {
      lat,
      lng,
      time: timestamp,
      accuracyM: known(accuracy),
      ...knownMotion(speed, heading),
      outdated,
    },
  });
}

function stopWatch(): void {
  stopWatching?.then((stop) => stop()).catch(reportError);
  stopWatching = null;
}

function restartWatch(mayPrompt = false): void {
  stopWatch();
  const { permission, precise } = useLocation.getState();
  if (permission !== 'granted') return;
  stopWatching = watchPosition({ precise, mayPrompt }, receive);
  stopWatching.catch(reportError);
}

/** Follows the position as closely as the device can, until the returned function is called. */
export function watchPrecisely(): () => void {
  const setPrecise = (precise: boolean): void => {
    useLocation.setState({ precise });
    if (stopWatching) restartWatch();
  };
  setPrecise(true);
  return () => setPrecise(false);
}

/** Puts the user somewhere, for a simulated trip. Null goes back to where they are. */
export const feedPosition = (fed: DevicePosition | null): void => update({ fed });

function applyPermission({ status }: Location.LocationPermissionResponse, userAsked = false): void {
  // Nothing is reported in the background, so on return the last position may be from another part of town.
  const { reported } = useLocation.getState();
  update({
    permission: status,
    reported: reported && isOld(reported.time) ? { ...reported, outdated: true } : reported,
  });
  restartWatch(userAsked);
  if (status !== 'granted') return;
  Location.getLastKnownPositionAsync()
    .then((last) => last && !useLocation.getState().reported && receive(last, isOld(last.timestamp)))
    .catch(reportError);
}

function permissionUnavailable(error: unknown): void {
  reportError(error);
  update({ permission: 'denied' });
}

const checkPermission = (): Promise<void> =>
  Location.getForegroundPermissionsAsync().then(applyPermission, permissionUnavailable);

/** Shows the system's question if it may still be asked, and starts the position request afresh. */
export const requestLocation = (): Promise<void> =>
  Location.requestForegroundPermissionsAsync().then(
    (answer) => applyPermission(answer, true),
    permissionUnavailable,
  );

/** Follows the position if that is allowed already. It never asks. */
export function startLocation(): () => void {
  const stopForeground = onForeground(checkPermission);
  const stopCity = useContent.subscribe(
    ({ content }, before) => content?.city !== before.content?.city && update({}),
  );
  void checkPermission();
  return () => {
    stopForeground();
    stopCity();
    stopWatch();
  };
}
