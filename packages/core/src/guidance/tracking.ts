// Whether the traveller is on the route, and how far along.
import { type Course, USUAL_SPEED_MPS } from './course';
import { type Estimate, isSettled } from './estimate';
import { type Evidence, narrowM, NO_EVIDENCE, weighLeaving, wideM } from './leaving';
import { type Match, matchOn } from './match';
import { directionOf } from './path';
import { between, clamp, dot, length, times, unit, type Vector } from './plane';

export interface Tracking {
  /** `joining` until the route is first reached, as when the trip begins inside a park. */
  phase: 'joining' | 'following' | 'off';
  alongM: number;
  furthestM: number;
  /** The place on the route that `alongM` stands for, or while not following, the place to head for. */
  match: Match | null;
  /** The least distance from the route while joining. */
  closestM: number;
  /** While not following: how far the traveller may yet move before any part of the route can be near. */
  clearM: number;
  evidence: Evidence;
}

const BEHIND_M = 25;
const AHEAD_M = 50;
/** Someone who has yet to reach the route has left it once they are this much further away than they were. */
const RETREAT_M = 40;

export const startTracking = (alongM: number): Tracking => ({
  phase: 'joining',
  alongM,
  furthestM: alongM,
  match: null,
  closestM: Infinity,
  clearM: 0,
  evidence: NO_EVIDENCE,
});

/** Shorter than 1 when the traveller is slow, since a slow heading is mostly noise. */
function directionOfTravel({ mode }: Course, { velocity }: Estimate): Vector {
  return times(unit(velocity), clamp((2 * length(velocity)) / USUAL_SPEED_MPS[mode] - 0.6, 0, 1));
}

function search(
  course: Course,
  estimate: Estimate,
  expectedM: number,
  fromM: number,
  toM: number,
): ReturnType<typeof matchOn> {
  const direction = directionOfTravel(course, estimate);
  return matchOn(course.path, { at: estimate.at, direction, expectedM, fromM, toM });
}

interface Sighting {
  match: Match;
  near: boolean;
  clearM: number;
  /** From 1 when the traveller goes the route's way there, to -1 when against it. */
  agreement: number;
}

/** Looks for someone who is not where they were last seen: along the whole route, unless all of it is still far. */
function findAgain(course: Course, before: Tracking, estimate: Estimate, stillClearM = 0): Sighting {
  const aroundM = stillClearM > 0 ? before.match?.alongM : undefined;
  const [fromM, toM] =
    aroundM === undefined ? [0, course.path.lengthM] : [aroundM - AHEAD_M, aroundM + AHEAD_M];
  const { best: match, nearest } = search(course, estimate, before.alongM, fromM, toM);
  // Half, so that the place to head for is also chosen afresh in good time.
  const clearM = aroundM === undefined ? (nearest.distanceM - wideM(course, estimate)) / 2 : stillClearM;
  const way = directionOf(course.path, match.alongM - 5, match.alongM + 15);
  const near = estimate.agreed > 0 && match.distanceM <= narrowM(course, estimate);
  return { match, near, clearM, agreement: dot(way, directionOfTravel(course, estimate)) };
}

/** Coming back is harder than leaving, so that the state does not flap. Merely crossing the route is not enough. */
const hasRejoined = (course: Course, estimate: Estimate, { match, agreement }: Sighting): boolean =>
  match.distanceM <= 0.6 * narrowM(course, estimate) && agreement > 0.6;

const onRouteAt = (match: Match): Tracking => ({ ...startTracking(match.alongM), phase: 'following', match });

function seek(course: Course, before: Tracking, previous: Estimate | null, estimate: Estimate): Tracking {
  const sighting = findAgain(
    course,
    before,
    estimate,
    previous ? before.clearM - between(previous.at, estimate.at) : 0,
  );
  const { match, near, clearM } = sighting;
  const isOn = near && (before.phase === 'joining' || hasRejoined(course, estimate, sighting));
  // One fix is enough to begin where the route does, but not to skip a part of it.
  if (isOn && (isSettled(estimate) || Math.abs(match.alongM - before.alongM) <= AHEAD_M))
    return onRouteAt(match);
  if (!isSettled(estimate)) return { ...before, match, clearM };
  const retreated = match.distanceM > before.closestM + RETREAT_M + 2 * estimate.accuracyM;
  return {
    ...before,
    match,
    clearM,
    closestM: Math.min(before.closestM, match.distanceM),
    phase: retreated ? 'off' : before.phase,
  };
}

/** Leaving the stretch in hand is not leaving the route after a short cut, or after an echo pushed progress ahead. */
function leave(course: Course, before: Tracking, estimate: Estimate): Tracking {
  const sighting = findAgain(course, before, estimate);
  const { match, near, agreement } = sighting;
  const behind = match.alongM < before.furthestM - BEHIND_M;
  const stillOn = behind ? near && agreement > -0.5 : hasRejoined(course, estimate, sighting);
  return stillOn ? onRouteAt(match) : { ...before, phase: 'off', match };
}

function follow(course: Course, before: Tracking, previous: Estimate, estimate: Estimate): Tracking {
  const movedM = between(estimate.at, before.match?.point ?? previous.at);
  const [fromM, toM] = [before.furthestM - BEHIND_M, before.alongM + AHEAD_M + 2 * movedM];
  const { best, nearest } = search(course, estimate, before.alongM, fromM, toM);
  const seconds = estimate.timeSec - previous.timeSec;
  const { left, evidence } = weighLeaving(course, before.evidence, estimate, nearest, seconds);
  if (left) return leave(course, before, estimate);

  // A position that is far from the route, or only guessed, says nothing about progress along it.
  const unsure = best.distanceM > wideM(course, estimate) || (estimate.agreed === 0 && !estimate.measured);
  const match = unsure ? (before.match ?? best) : best;
  const furthestM = isSettled(estimate) ? Math.max(before.furthestM, match.alongM) : before.furthestM;
  return { ...before, evidence, match, alongM: match.alongM, furthestM };
}

export function track(
  course: Course,
  before: Tracking,
  previous: Estimate | null,
  estimate: Estimate,
): Tracking {
  return previous && before.phase === 'following'
    ? follow(course, before, previous, estimate)
    : seek(course, before, previous, estimate);
}
