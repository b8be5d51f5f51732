import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const IS_PREVIEW = Platform.OS === 'web';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

export const APP_SCHEME = String(Constants.expoConfig?.scheme ?? 'cityguide');

function apiUrl(): string {
  // The built preview belongs to the server that serves it, whatever address phones are built for.
  if (IS_PREVIEW && !__DEV__) return window.location.origin;
  // In development a phone finds the API on the machine that serves its code.
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || `http://${metroHost}:8080`;
}

export const API_URL = apiUrl();
