import { cityDate } from '../time';
import type { TrialProgram } from '../wire';

export interface TrialSchedule {
  running: TrialProgram[];
  /** The first that has yet to begin. */
  next?: TrialProgram;
}

/** A programme runs from the start of its first day to the end of its last, in the city's time. */
export function trialSchedule(
  programs: readonly TrialProgram[],
  now: number,
  utcOffset: string,
): TrialSchedule {
  const today = cityDate(now, utcOffset);
  const unfinished = programs
    .filter(({ endDate }) => endDate >= today)
    .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
  return {
    running: unfinished.filter(({ startDate }) => startDate <= today),
    next: unfinished.find(({ startDate }) => startDate > today),
  };
}
