import { type Language, LANGUAGES } from '@city-guide/core/text';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { i18n } from '@/languages';
import { createPreferences } from './createPreferences';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const useSettings = createPreferences(
  'settings',
  z.object({
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable().catch(null),
    theme: z.enum(THEME_CHOICES).catch('system'),
    /** The opt-in to a notification for each new notice. */
    notifications: z.boolean().catch(false),
  }),
);

const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en');

export function applyLanguage(): void {
  const language = useSettings.getState().language ?? deviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useSettings.subscribe(applyLanguage);
