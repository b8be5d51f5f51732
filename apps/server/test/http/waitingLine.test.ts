import { expect, onTestFinished, test, vi } from 'vitest';
import { MOST_WAIT_MS, waitingLine } from '../../src/waitingLine';

test('work that has waited too long is refused undone, and later work is still done', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const line = waitingLine(1);
  const work = vi.fn(async () => 'done');
  void line(() => new Promise((resolve) => setTimeout(resolve, MOST_WAIT_MS + 1)));
  const early = line(work).catch((error) => error.code);
  await vi.advanceTimersByTimeAsync(MOST_WAIT_MS);
  const late = line(work);
  await vi.advanceTimersByTimeAsync(1);
  expect([await early, await late]).toEqual(['overloaded', 'done']);
  expect(work).toHaveBeenCalledOnce();
});
