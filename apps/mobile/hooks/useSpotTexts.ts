import { hazardNote } from '@city-guide/core/spots';
import type { Hazard, Spot } from '@city-guide/core/wire';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

interface SpotTexts {
  /** Null when the spot has no dates. An event within one day always gives its hours. */
  dates: (spot: Spot, withTimes?: boolean) => string | null;
  hazard: (hazard: Hazard) => string;
}

export function useSpotTexts(): SpotTexts {
  const { t } = useTranslation();
  const { when, language } = useFormat();
  const dayAndTime = (instant: string): string => `${when(instant, 'day')} ${when(instant, 'time')}`;
  return {
    dates: ({ eventStart: start, eventEnd: end }, withTimes) => {
      const show = (instant: string): string => (withTimes ? dayAndTime(instant) : when(instant, 'day'));
      if (!start) return end ? t('spot.event.until', { to: show(end) }) : null;
      if (!end) return show(start);
      if (when(start, 'date') !== when(end, 'date'))
        return t('spot.event.range', { from: show(start), to: show(end) });
      const allDay = when(end, 'time') === '23:59' && /^0?0:00$/.test(when(start, 'time'));
      return allDay
        ? when(start, 'day')
        : t('spot.event.range', { from: dayAndTime(start), to: when(end, 'time') });
    },
    hazard: ({ kind, note }) => {
      const hazard = t(`spot.hazard.${kind}`);
      return note ? t('spot.shelter.withNote', { hazard, note: hazardNote(note, language) }) : hazard;
    },
  };
}
