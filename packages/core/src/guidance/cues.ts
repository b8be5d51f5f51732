// When each instruction is due.
import type { Course } from './course';
import { type GuideStep, headingOnward } from './steps';

export interface Cue {
  /** `far` follows a turn onto a long stretch, `soon` gives time to prepare, and `now` is the turn itself. */
  stage: 'far' | 'soon' | 'now';
  step: GuideStep;
  distanceM: number;
  /** A step that follows too closely to get its own cue. */
  then?: GuideStep;
}

const STAGES = ['far', 'soon', 'now'] as const;

/** How long before a step each cue comes, and at least how far. */
const LEADS = {
  walk: {
    soon: { seconds: 40, leastM: 50 },
    now: { seconds: 10, leastM: 15 },
    join: { seconds: 15, leastM: 25 },
  },
  car: {
    soon: { seconds: 22, leastM: 150 },
    now: { seconds: 6, leastM: 35 },
    join: { seconds: 7, leastM: 50 },
  },
};

function leadM({ mode }: Course, lead: keyof typeof LEADS.walk, speedMps: number): number {
  const { seconds, leastM } = LEADS[mode][lead];
  return Math.max(leastM, seconds * speedMps);
}

/** The step after this one, if the two are close enough to be told together. */
export function joinedStep(course: Course, index: number, speedMps: number): GuideStep | undefined {
  const [step, next] = [course.steps[index]!, course.steps[index + 1]];
  return next && next.alongM - step.alongM <= leadM(course, 'join', speedMps) ? next : undefined;
}

/** Cues are numbered in the order they come. Only a higher number than the last is given, so none comes twice. */
const numberOf = (index: number, stage: Cue['stage']): number =>
  index * STAGES.length + STAGES.indexOf(stage);

export const NOTHING_CUED = -1;
export const DEPARTURE_CUED = numberOf(0, 'now');

function stageAt(course: Course, distanceM: number, speedMps: number): Cue['stage'] | null {
  const [soonM, nowM] = [leadM(course, 'soon', speedMps), leadM(course, 'now', speedMps)];
  if (distanceM <= nowM) return 'now';
  // With too little room before the next stage, one cue would tread on the other.
  if (distanceM <= soonM) return distanceM > 1.8 * nowM ? 'soon' : null;
  return distanceM > 2 * soonM ? 'far' : null;
}

interface Place {
  nextStep: number;
  alongM: number;
  speedMps: number;
  /** The number of the last cue given. */
  cued: number;
}

type Due = { cue: Cue; cued: number };

/** Which way to set off from here, which may be past the route's first short steps. */
function departure(course: Course, { nextStep, alongM, speedMps }: Place): Due {
  const [{ street, streetEn }, next] = [course.steps[nextStep - 1]!, course.steps[nextStep]!];
  const headingDeg = headingOnward(course.path, alongM, next.alongM);
  const step = { ...course.steps[0]!, street, streetEn, headingDeg };
  const then = next.alongM - alongM <= leadM(course, 'join', speedMps) ? next : undefined;
  return {
    cue: { stage: 'now', step, distanceM: 0, then },
    cued: then ? numberOf(nextStep, 'now') : DEPARTURE_CUED,
  };
}

export function dueCue(course: Course, place: Place): Due | null {
  const { nextStep, alongM, speedMps, cued } = place;
  if (cued === NOTHING_CUED && alongM <= leadM(course, 'soon', speedMps)) return departure(course, place);
  const step = course.steps[nextStep]!;
  const distanceM = Math.max(0, step.alongM - alongM);
  const stage = stageAt(course, distanceM, speedMps);
  // The arrival has its own announcement.
  if (!stage || numberOf(nextStep, stage) <= cued || (stage === 'now' && step.maneuver === 'arrive'))
    return null;
  const then = stage === 'now' ? joinedStep(course, nextStep, speedMps) : undefined;
  return { cue: { stage, step, distanceM, then }, cued: numberOf(then ? nextStep + 1 : nextStep, stage) };
}
