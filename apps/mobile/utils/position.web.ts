import type { PositionListener, WatchOptions } from './position';

const REPEAT_MS = 1000;

/** expo-location's web watch ignores the accuracy, and mixes up its own watch ids with the browser's. */
export async function watchPosition(
  { precise }: WatchOptions,
  listener: PositionListener,
): Promise<() => void> {
  let repeating: ReturnType<typeof setInterval> | undefined;
  const stopRepeating = (): void => clearInterval(repeating);
  // A browser reports only changes and failures, so its silence means that the user is still there.
  const receive: PositionListener = ({ coords }) => {
    const report = (): void => listener({ coords, timestamp: Date.now() });
    stopRepeating();
    if (precise && !coords.speed) repeating = setInterval(report, REPEAT_MS);
    report();
  };
  const id = navigator.geolocation.watchPosition(receive, stopRepeating, { enableHighAccuracy: precise });
  return () => {
    stopRepeating();
    navigator.geolocation.clearWatch(id);
  };
}
