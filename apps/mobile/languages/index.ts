import type { Language } from '@city-guide/core/text';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { browse } from './browse';
import { common } from './common';
import { coupons } from './coupons';
import { guidance } from './guidance';
import { guides } from './guides';
import { library } from './library';
import { map } from './map';
import { notices } from './notices';
import { route } from './route';
import { settings } from './settings';
import { spot } from './spot';

const TEXTS = {
  account,
  browse,
  common,
  coupons,
  guidance,
  guides,
  library,
  map,
  notices,
  route,
  settings,
  spot,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Part in keyof typeof TEXTS]: (typeof TEXTS)[Part]['ja'] } };
  }
}

const textsIn = (language: Language): { translation: object } => ({
  translation: Object.fromEntries(Object.entries(TEXTS).map(([part, texts]) => [part, texts[language]])),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ja',
  fallbackLng: 'ja',
  resources: { ja: textsIn('ja'), en: textsIn('en') },
  initAsync: false,
  // React shows values as text, so escaping them here would only garble them.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'en' ? 'en' : 'ja');
