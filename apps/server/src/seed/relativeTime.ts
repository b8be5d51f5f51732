import { cityWeekday, DAY_MS, HOUR_MS, MINUTE_MS, startOfCityDay } from '@city-guide/core/time';

const BY_HOURS = /^now(?:([+-]\d{1,4})h)?$/;
const BY_DAYS = /^(today|saturday)([+-]\d{1,4})?(?: ([01]\d|2[0-3]):([0-5]\d))?$/;

/**
 * Reads "now-3h", "today+2 18:00" or "saturday+1", in the city's time. `now` is taken on the hour, and
 * `saturday` is this weekend's, which on a Sunday was yesterday. Gives undefined for any other text.
 */
export function relativeTime(text: string, now: number, utcOffset: string): number | undefined {
  const today = startOfCityDay(now, utcOffset);
  const byHours = BY_HOURS.exec(text);
  if (byHours) return today + (Math.floor((now - today) / HOUR_MS) + Number(byHours[1] ?? 0)) * HOUR_MS;
  const byDays = BY_DAYS.exec(text);
  if (!byDays) return undefined;
  const [, anchor, days = 0, hours = 0, minutes = 0] = byDays;
  const toAnchor = anchor === 'saturday' ? 6 - (cityWeekday(now, utcOffset) || 7) : 0;
  return today + (toAnchor + Number(days)) * DAY_MS + Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
}
