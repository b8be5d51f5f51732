import * as Location from 'expo-location';

export type PositionListener = (position: Location.LocationObject) => void;

export interface WatchOptions {
  /** For guidance. It costs battery. */
  precise: boolean;
  /** Android may offer to switch location on. Closing that dialog counts as a return to the app. */
  mayPrompt: boolean;
}

/** Reports positions until the returned function is called. */
export async function watchPosition(
  { precise, mayPrompt }: WatchOptions,
  listener: PositionListener,
): Promise<() => void> {
  const options = precise
    ? { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 }
    : { accuracy: Location.Accuracy.Balanced, timeInterval: 5000, distanceInterval: 10 };
  const subscription = await Location.watchPositionAsync(
    { ...options, mayShowUserSettingsDialog: mayPrompt },
    listener,
  );
  return () => subscription.remove();
}
