import { couponWindow } from '../coupons';
import { HOUR_MS, MINUTE_MS, startOfCityDay } from '../time';
import type { Notice } from '../wire';

const MORNING_MS = 10 * HOUR_MS;
const TIME_TO_GO_MS = 2 * HOUR_MS;

/**
 * When to remind of a coupon: at the last 10:00 that leaves two hours to use it, since many end at midnight.
 * Past that, an hour or a quarter before its end. Null when it has no end, or too near a one.
 */
export function reminderTime(notice: Notice, ms: number, utcOffset: string): number | null {
  const { from, to } = couponWindow(notice);
  if (notice.type !== 'coupon' || to === Infinity) return null;
  const lastMorning = startOfCityDay(to - TIME_TO_GO_MS - MORNING_MS, utcOffset) + MORNING_MS;
  return [lastMorning, to - HOUR_MS, to - 15 * MINUTE_MS].find((at) => at > ms && at >= from) ?? null;
}
