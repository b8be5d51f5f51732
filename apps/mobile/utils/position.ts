import * as Location from 'expo-location';

export type PositionListener = (position: Location.LocationObject) => void;

/** Reports positions until the returned function is called. `precise` is for guidance, and costs battery. */
export async function watchPosition(precise: boolean, listener: PositionListener): Promise<() => void> {
  const options = precise
    ? { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 }
    : { accuracy: Location.Accuracy.Balanced, timeInterval: 5000, distanceInterval: 10 };
  const subscription = await Location.watchPositionAsync(options, listener);
  return () => subscription.remove();
}
