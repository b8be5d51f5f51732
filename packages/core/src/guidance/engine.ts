import { ARRIVED_WITHIN_M, type Course } from './course';
import { type Cue, DEPARTURE_CUED, dueCue, NOTHING_CUED } from './cues';
import { type Estimate, estimateFrom, isEchoFree } from './estimate';
import type { Fix } from './fix';
import { directionOf, onEarth } from './path';
import { between, dot, length, offsetFrom, type Vector } from './plane';
import { startTracking, track, type Tracking } from './tracking';

export type Ending = 'arrived' | 'routeEnded';

export interface Guidance {
  course: Course;
  estimate: Estimate | null;
  tracking: Tracking;
  /** An index into the course's steps. */
  nextStep: number;
  cued: number;
  /** Smoothed, for timing cues. */
  speedMps: number;
  /** For how long the traveller has been close to the end without reaching it. */
  lingeredSec: number;
  ending: Ending | null;
}

export type GuidanceEvent =
  { type: 'cue'; cue: Cue } | { type: 'headToRoute' | 'offRoute' | 'backOnRoute' | Ending };

/** What to keep of a trip, so that it can go on after a restart without repeating itself. */
export interface Bookmark {
  alongM: number;
  cued: number;
  ending: Ending | null;
}

const UNDER_WAY_MPS = 3;
const PASSED_BY_M = 6;
const TURNED_BACK_M = 15;
const END_WITHIN_M = 20;
/** With more of the route left, something lies between the traveller and the destination, such as a canal. */
const LAST_STRETCH_M = 100;
/** Someone who stays this long about the end is there, even if the fixes have drifted short of it. */
const LINGER = { withinM: 40, seconds: 20 };
/** A fix a little older than the last came out of order. One that is much older means that the clock was set back. */
const OUT_OF_ORDER_SEC = 30;

function stepAfter({ steps }: Course, alongM: number, from: number): number {
  let index = from;
  while (index < steps.length - 1 && alongM > steps[index]!.alongM + PASSED_BY_M) index++;
  while (index > 1 && alongM < steps[index - 1]!.alongM - TURNED_BACK_M) index--;
  return index;
}

export function startGuidance(
  course: Course,
  { alongM, cued, ending }: Bookmark = { alongM: 0, cued: NOTHING_CUED, ending: null },
): Guidance {
  const nextStep = stepAfter(course, alongM, 1);
  return {
    course,
    estimate: null,
    tracking: startTracking(alongM),
    nextStep,
    cued,
    speedMps: 0,
    lingeredSec: 0,
    ending,
  };
}

export const bookmarkOf = ({ tracking, cued, ending }: Guidance): Bookmark => ({
  alongM: tracking.alongM,
  cued,
  ending,
});

function checkEnding(
  state: Guidance,
  estimate: Estimate,
  seconds: number,
): Pick<Guidance, 'ending' | 'lingeredSec'> {
  const { course, tracking, ending } = state;
  if (ending === 'arrived' || estimate.agreed === 0 || !isEchoFree(estimate))
    return { ending, lingeredSec: state.lingeredSec };
  const following = tracking.phase === 'following';
  const leftM = course.path.lengthM - tracking.alongM;
  const toEndM = following ? Math.max(leftM, between(estimate.at, course.path.points.at(-1)!)) : Infinity;
  const beside = between(estimate.at, course.destination) <= ARRIVED_WITHIN_M;
  const stoppedBeside = beside && state.speedMps < 0.6 && tracking.furthestM > LAST_STRETCH_M;
  const lingeredSec = toEndM <= LINGER.withinM || stoppedBeside ? state.lingeredSec + seconds : 0;
  const lingered = lingeredSec >= LINGER.seconds;

  if (beside && (ending || !following || leftM <= LAST_STRETCH_M || lingered))
    return { ending: 'arrived', lingeredSec };
  const passedEnd = following && leftM < 1 && toEndM <= LINGER.withinM;
  if (ending || !(course.endsShort ? toEndM <= END_WITHIN_M || passedEnd || lingered : passedEnd || lingered))
    return { ending, lingeredSec };
  return { ending: course.endsShort ? 'routeEnded' : 'arrived', lingeredSec };
}

function changesBetween(before: Guidance, after: Guidance): GuidanceEvent[] {
  if (after.ending) return after.ending === before.ending ? [] : [{ type: after.ending }];
  const [was, is] = [before.tracking, after.tracking];
  if (is.phase === 'joining')
    return was.closestM === Infinity && is.closestM < Infinity ? [{ type: 'headToRoute' }] : [];
  if (is.phase === was.phase) return [];
  if (is.phase === 'off') return [{ type: 'offRoute' }];
  return was.phase === 'off' ? [{ type: 'backOnRoute' }] : [];
}

export interface Outcome {
  state: Guidance;
  events: GuidanceEvent[];
}

function moveOn(before: Guidance, estimate: Estimate, seconds: number): Outcome {
  const { course } = before;
  const tracking = before.ending
    ? before.tracking
    : track(course, before.tracking, before.estimate, estimate);
  const speedMps =
    before.speedMps + (length(estimate.velocity) - before.speedMps) * (1 - Math.exp(-seconds / 3));
  const moved = {
    ...before,
    estimate,
    tracking,
    speedMps,
    nextStep: stepAfter(course, tracking.alongM, before.nextStep),
  };
  const state = { ...moved, ...checkEnding(moved, estimate, seconds) };
  const events = changesBetween(before, state);

  const due =
    !state.ending && tracking.phase === 'following' && dueCue(course, { ...state, alongM: tracking.alongM });
  if (!due) return { state, events };
  return { state: { ...state, cued: due.cued }, events: [...events, { type: 'cue', cue: due.cue }] };
}

/** Takes in one fix. It reads no clock and changes nothing, so any trip can be replayed. */
export function advance(before: Guidance, fix: Fix): Outcome {
  const sinceSec = fix.timeSec - (before.estimate?.timeSec ?? -Infinity);
  const repeated = sinceSec <= 0 && sinceSec > -OUT_OF_ORDER_SEC;
  if (repeated || !Number.isFinite(fix.timeSec + fix.lat + fix.lng)) return { state: before, events: [] };
  const estimate = estimateFrom(before.estimate, fix, offsetFrom(before.course.path.origin, fix));
  return moveOn(before, estimate, Math.min(Math.abs(sinceSec), 5));
}

/** Starts on another route, and keeps what is known of the traveller and their phone. */
export function changeCourse({ course: old, estimate, speedMps }: Guidance, course: Course): Outcome {
  const state = { ...startGuidance(course), speedMps };
  if (!estimate) return { state, events: [] };
  const carried = (point: Vector): Vector => offsetFrom(course.path.origin, onEarth(old.path, point));
  // "Head north" means nothing to a driver who is doing just that, and would hold up the next turn.
  const underWay = dot(estimate.velocity, directionOf(course.path, 0, 20)) > UNDER_WAY_MPS;
  const cued = course.mode === 'car' && underWay ? DEPARTURE_CUED : state.cued;
  return moveOn(
    { ...state, cued },
    { ...estimate, at: carried(estimate.at), lastFix: carried(estimate.lastFix) },
    0,
  );
}
