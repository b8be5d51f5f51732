import pLimit from 'p-limit';
import { overloaded } from './errors';

/** Work that began later than this would be answered after the app has given up and asked again. */
export const MOST_WAIT_MS = 4000;

export type WaitingLine = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs so much work at once. What finds the line full, or has stood in it too long, is refused with 503. */
export function waitingLine(atOnce: number, mostWaiting = Infinity): WaitingLine {
  const limit = pLimit(atOnce);
  return (work) => {
    if (limit.activeCount + limit.pendingCount >= atOnce + mostWaiting) return Promise.reject(overloaded());
    const deadline = performance.now() + MOST_WAIT_MS;
    return limit(() => (performance.now() < deadline ? work() : Promise.reject(overloaded())));
  };
}

/** Node's pool of threads, which routes, passwords, files and compression share. */
export const THREADS = Number(process.env.UV_THREADPOOL_SIZE) || 4;

/** What slow work may take of the pool, so that a route always finds a thread soon. */
export const SLOW_WORK_THREADS = Math.ceil(THREADS / 2);
