import { device, listen, listeners, toLocationObject } from '../device';

const permission = () => ({
  status: device.locationPermission,
  granted: device.locationPermission === 'granted',
  canAskAgain: device.locationPermission !== 'denied',
});

export const location = {
  Accuracy: { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => permission(),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    if (device.locationPermission === 'undetermined') device.locationPermission = device.locationAnswer;
    return permission();
  }),
  getLastKnownPositionAsync: jest.fn(async () => null),
  watchPositionAsync: jest.fn(async (_options: unknown, listener: (position: unknown) => void) => {
    if (device.position) listener(toLocationObject(device.position));
    // Each watch is its own subscription, even with the same listener.
    return listen(listeners.position, (position) => listener(position));
  }),
};

export const netInfo = {
  configure: () => {},
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    listener({ isConnected: device.online });
    return listen(listeners.network, listener).remove;
  },
};
