// The phone around the app: its storage, network, position and links. It outlasts `restartApp`.

const freshDevice = () => ({
  language: 'en',
  online: true,
  storage: new Map<string, string>(),
  files: new Map<string, string>(),
  secrets: new Map<string, string>(),
  /** Runs before each AsyncStorage or file operation. Throw from it to make that one fail. */
  beforeStorage: (_operation: 'read' | 'write', _key: string, _value?: string): void => {},
  locationPermission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the user answers when asked for an undetermined permission. */
  locationAnswer: 'granted' as 'granted' | 'denied',
  /** Null: the position request never answers. */
  position: { lat: 35, lng: 135 } as Fix | null,
  launchUrl: null as string | null,
});

export interface Fix {
  lat: number;
  lng: number;
  accuracyM?: number;
  speedMps?: number | null;
  headingDeg?: number | null;
}

export const device = freshDevice();
export const resetDevice = () => Object.assign(device, freshDevice());

export const listeners = {
  network: new Set<(state: { isConnected: boolean }) => void>(),
  position: new Set<(position: unknown) => void>(),
  appState: new Set<(state: string) => void>(),
  url: new Set<(event: { url: string }) => void>(),
};

export function listen<Listener>(set: Set<Listener>, listener: Listener) {
  set.add(listener);
  return { remove: () => void set.delete(listener) };
}

export const toLocationObject = ({ lat, lng, accuracyM = 5, speedMps = null, headingDeg = null }: Fix) => ({
  timestamp: Date.now(),
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps, heading: headingDeg },
});
