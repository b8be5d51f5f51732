import { useEffect, useState } from 'react';
import { now } from '@/stores/clockStore';
import { onForeground } from '@/stores/connectionStore';
import { useContent } from '@/stores/contentStore';

/** The corrected time, renewed at each whole `stepMs`, after a sync and on return to the foreground. */
export function useNow(stepMs: number): number {
  const [time, setTime] = useState(now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, stepMs - (now() % stepMs) + 1);
    };
    const tick = (): void => {
      setTime(now());
      schedule();
    };
    schedule();
    const stopForeground = onForeground(tick);
    const stopSync = useContent.subscribe(({ syncedAt }, before) => syncedAt !== before.syncedAt && tick());
    return () => {
      clearTimeout(timer);
      stopForeground();
      stopSync();
    };
  }, [stepMs]);
  return time;
}
