import polyglotI18nProvider from 'ra-i18n-polyglot';
import english from 'ra-language-english';
import { mergeTranslations, resolveBrowserLocale } from 'react-admin';
import { en } from './en';
import { ja } from './ja';
import { reactAdminJa } from './reactAdminJa';

const MESSAGES = { en: mergeTranslations(english, en), ja: mergeTranslations(english, reactAdminJa, ja) };

export const i18nProvider = polyglotI18nProvider(
  (locale) => (locale === 'ja' ? MESSAGES.ja : MESSAGES.en),
  resolveBrowserLocale('ja') === 'ja' ? 'ja' : 'en',
  [
    { locale: 'ja', name: '日本語' },
    { locale: 'en', name: 'English' },
  ],
  { allowMissing: true },
);
