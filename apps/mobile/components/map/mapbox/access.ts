import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** The SDK needs a token even for our own tiles, and a blank one crashes it on Android. */
export const mapboxToken = (): string => process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';

let started = false;

export function startMapbox(): void {
  if (started) return;
  started = true;
  void setAccessToken(mapboxToken());
  setTelemetryEnabled(false);
}
