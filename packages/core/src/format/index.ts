import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';
import type { Language } from '../text';
import { offsetMs } from '../time';

/** Whole metres below 1 km, then kilometres to one decimal place. */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(Math.round(metres / 100) / 10).toFixed(1)} km`;
}

/** Rounded up to the minute. */
export function formatDuration(seconds: number, language: Language): string {
  const total = Math.max(1, Math.ceil(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const [hourUnit, minuteUnit, gap] = language === 'ja' ? ['時間', '分', ''] : [' h', ' min', ' '];
  return [hours && hours + hourUnit, minutes && minutes + minuteUnit].filter(Boolean).join(gap);
}

const DATE_PATTERNS = {
  monthDay: { ja: 'M月d日', en: 'MMM d' },
  day: { ja: 'M月d日(E)', en: 'EEE, MMM d' },
  date: { ja: 'yyyy年M月d日(E)', en: 'MMM d, yyyy' },
  dayTime: { ja: 'M月d日 H:mm', en: 'MMM d, HH:mm' },
  dateTime: { ja: 'yyyy年M月d日 H:mm', en: 'MMM d, yyyy, HH:mm' },
  time: { ja: 'H:mm', en: 'HH:mm' },
  clock: { ja: 'HH:mm:ss', en: 'HH:mm:ss' },
} as const;
export type DateStyle = keyof typeof DATE_PATTERNS;

/** An instant as the city's clocks show it, whatever the device's zone. */
export function formatInCity(
  instant: number | string,
  style: DateStyle,
  language: Language,
  utcOffset: string,
): string {
  const wallClock = new UTCDate(new Date(instant).getTime() + offsetMs(utcOffset));
  return format(wallClock, DATE_PATTERNS[style][language], language === 'ja' ? { locale: ja } : {});
}
