export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toIso = (ms: number): string => new Date(ms).toISOString();

/** "+09:00" in milliseconds. Cities have a fixed offset because Hermes may lack named zones. */
export function offsetMs(utcOffset: string): number {
  const size = Number(utcOffset.slice(1, 3)) * HOUR_MS + Number(utcOffset.slice(4, 6)) * MINUTE_MS;
  return utcOffset.startsWith('-') ? -size : size;
}

/** The instant at which the city's day containing `ms` began. */
export function startOfCityDay(ms: number, utcOffset: string): number {
  const offset = offsetMs(utcOffset);
  return Math.floor((ms + offset) / DAY_MS) * DAY_MS - offset;
}

/** The city's calendar date at `ms`, as YYYY-MM-DD. */
export function cityDate(ms: number, utcOffset: string): string {
  return toIso(ms + offsetMs(utcOffset)).slice(0, 10);
}

/** The city's day of the week at `ms`; 0 is Sunday. */
export function cityWeekday(ms: number, utcOffset: string): number {
  return new Date(ms + offsetMs(utcOffset)).getUTCDay();
}

/** An instant on the city's clock, such as 2030-04-25T09:00:00+09:00. */
export function toCityIso(ms: number, utcOffset: string): string {
  return toIso(ms + offsetMs(utcOffset)).replace(/(\.000)?Z$/, utcOffset);
}
