import type { PositionListener } from './position';

/** expo-location's web watch ignores the accuracy, and mixes up its own watch ids with the browser's. */
export async function watchPosition(precise: boolean, listener: PositionListener): Promise<() => void> {
  const id = navigator.geolocation.watchPosition(listener, null, { enableHighAccuracy: precise });
  return () => navigator.geolocation.clearWatch(id);
}
