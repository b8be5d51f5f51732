import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const IS_PREVIEW = Platform.OS === 'web';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

/** In development a phone finds the API on the machine that serves its code. */
function defaultApiUrl(): string {
  if (IS_PREVIEW && !__DEV__) return window.location.origin;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:8080`;
}

export const API_URL = (process.env.EXPO_PUBLIC_API_URL || defaultApiUrl()).replace(/\/$/, '');
