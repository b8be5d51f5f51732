import { AppState, Linking } from 'react-native';
import { device, listen, listeners, resetDevice } from '../device';
import { NOW } from '../fixtures';
import { server } from '../standIn/server';
import { resetTray } from './fakeNotifications';
import { resetStores } from './stores';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetDevice();
  resetTray();
  resetStores();
  server.reset();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => listen(listeners.appState, listener));
  jest
    .spyOn(Linking, 'addEventListener')
    .mockImplementation((_type, listener) => listen(listeners.url, listener));
  jest.spyOn(Linking, 'getInitialURL').mockImplementation(async () => device.launchUrl);
});
