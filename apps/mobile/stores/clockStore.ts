import * as z from 'zod';
import { create } from 'zustand';
import { createPreferences } from './createPreferences';

const useServerClock = createPreferences(
  'clock',
  z.object({ offsetMs: z.number().catch(0), lastServerTime: z.number().catch(0) }),
);

/** When `lastServerTime` was learned or loaded, on a timer that the user cannot set. */
const useSince = create(() => ({ uptimeMs: performance.now() }));

/** The time by the server's clock, as far as we know it. It is never earlier than the server's last answer. */
export function now(): number {
  const { offsetMs, lastServerTime } = useServerClock.getState();
  const earliest = lastServerTime + Math.floor(performance.now() - useSince.getState().uptimeMs);
  return Math.max(Date.now() + offsetMs, earliest);
}

export function noteServerTime(serverTime: string): void {
  const lastServerTime = Date.parse(serverTime);
  useSince.setState({ uptimeMs: performance.now() });
  useServerClock.setState({ lastServerTime, offsetMs: lastServerTime - Date.now() });
}
