import { DAY_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { type Tables, toFlag } from '../db/schema';

/** An ended notice stays in the feed this long, so that an old notification can still say that it has ended. */
export const ENDED_NOTICE_KEPT_MS = 180 * DAY_MS;

export type Schedule = Pick<Tables['content'], 'live' | 'due_at'>;

export const unscheduled = (live: boolean): Schedule => ({ live: toFlag(live), due_at: null });

/** Whether a notice that is no draft is in the feed at `now`, and when that next changes. */
export function scheduleOf({ publishAt, expireAt }: Notice, now: number): Schedule {
  const from = Date.parse(publishAt);
  if (now < from) return { live: 0, due_at: from };
  if (expireAt === undefined) return unscheduled(true);
  const until = Date.parse(expireAt) + ENDED_NOTICE_KEPT_MS;
  return now < until ? { live: 1, due_at: until } : unscheduled(false);
}
