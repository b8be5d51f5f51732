import { type DateStyle, formatDistance, formatDuration, formatInCity } from '@city-guide/core/format';
import { inLanguage, type Language } from '@city-guide/core/text';
import { useTranslation } from 'react-i18next';
import { useCity } from './useCityContent';

export interface Format {
  language: Language;
  utcOffset: string;
  /** Content's text in the app's language: `local(spot.name, spot.nameEn)`. */
  local: <Text extends string | undefined>(ja: Text, en?: string) => Text | string;
  distance: (metres: number) => string;
  duration: (seconds: number) => string;
  /** In the city's time. */
  when: (instant: number | string, style: DateStyle) => string;
}

export function useFormat(): Format {
  const language: Language = useTranslation().i18n.language === 'en' ? 'en' : 'ja';
  const utcOffset = useCity()?.utcOffset ?? '+00:00';
  return {
    language,
    utcOffset,
    local: (ja, en) => inLanguage(language, ja, en),
    distance: formatDistance,
    duration: (seconds) => formatDuration(seconds, language),
    when: (instant, style) => formatInCity(instant, style, language, utcOffset),
  };
}
