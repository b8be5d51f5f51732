// Stand-ins for native code. Everything of ours above these runs as it does on a phone.

jest.mock('zustand', () => jest.requireActual('./stores').zustand);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fakeStorage').asyncStorage,
);
jest.mock('expo-file-system', () => jest.requireActual('./fakeStorage').fileSystem);
jest.mock('expo-secure-store', () => jest.requireActual('./fakeStorage').secureStore);
jest.mock('expo-location', () => jest.requireActual('./fakeSensors').location);
jest.mock('expo-notifications', () => jest.requireActual('./fakeNotifications').notifications);
jest.mock('expo-task-manager', () => jest.requireActual('./fakeNotifications').taskManager);
jest.mock('expo-background-task', () => jest.requireActual('./fakeNotifications').backgroundTask);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakeSensors').netInfo);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: jest.requireActual('../device').device.language }],
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest(encoding),
  getRandomBytes: (count: number) => new Uint8Array(jest.requireActual('node:crypto').randomBytes(count)),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => {}),
  isAvailableAsync: async () => true,
}));
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
// The source, which Metro uses too. In the CommonJS build, gesture callbacks do not become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Without the scheme that a build embeds, no redirect address can be made.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: ({ scheme, path }: { scheme: string; path: string }) => `${scheme}://${path}`,
}));
