// Whether the traveller is on the route, and how far along.
import { type Course, USUAL_SPEED_MPS } from './course';
import type { Estimate } from './estimate';
import { type Match, matchOn } from './match';
import { directionOf } from './path';
import { between, clamp, dot, length, minus, times, unit, type Vector } from './plane';

export interface Tracking {
  /** `joining` until the route is first reached, as when the trip begins inside a park. */
  phase: 'joining' | 'following' | 'off';
  alongM: number;
  furthestM: number;
  /** The place on the route that `alongM` stands for, or while not following, the place to head for. */
  match: Match | null;
  /** The least distance from the route while joining. */
  closestM: number;
  /** How far the phone's own speed and heading say that the traveller has lately moved away from the route. */
  outwardM: number;
  /** Since when, and for how many fixes, they have been outside the wide corridor. */
  outside: { sinceSec: number; fixes: number } | null;
}

/**
 * Half-widths in metres, to which a share of the accuracy is added. The narrow corridor counts only when speed
 * and heading agree that the traveller walked or drove out of it. Fixes alone must stay outside the wide one.
 */
const CORRIDORS = {
  walk: { narrow: 18, wide: 30, outward: 16, wideSec: 8 },
  car: { narrow: 23, wide: 38, outward: 20, wideSec: 4 },
};
const ACCURACY_SHARE = { narrow: 0.5, wide: 1.5 };
const OUTWARD_MEMORY_M = 120;
const BEHIND_M = 25;
const AHEAD_M = 50;
/** Someone who has yet to reach the route has left it once they are this much further away than they were. */
const RETREAT_M = 40;
/** Fewer fixes in a row may all be one echo. */
const ENOUGH_FIXES = 3;
/** Few echoes last longer. */
const ECHO_SEC = 10;

export const startTracking = (alongM: number): Tracking => ({
  phase: 'joining',
  alongM,
  furthestM: alongM,
  match: null,
  closestM: Infinity,
  outwardM: 0,
  outside: null,
});

export const isSettled = (estimate: Estimate): boolean => estimate.agreed >= ENOUGH_FIXES;

const narrowM = ({ mode }: Course, { accuracyM }: Estimate): number =>
  CORRIDORS[mode].narrow + ACCURACY_SHARE.narrow * accuracyM;

const wideM = ({ mode }: Course, { accuracyM }: Estimate): number =>
  CORRIDORS[mode].wide + ACCURACY_SHARE.wide * accuracyM;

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
  /** From 1 when the traveller goes the route's way there, to -1 when against it. */
  agreement: number;
}

/** Looks along the whole route, for someone who is not where they were last seen on it. */
function findAgain(course: Course, before: Tracking, estimate: Estimate): Sighting {
  const { best: match } = search(course, estimate, before.alongM, 0, course.path.lengthM);
  const way = directionOf(course.path, match.alongM - 5, match.alongM + 15);
  const near = estimate.agreed > 0 && match.distanceM <= narrowM(course, estimate);
  return { match, near, agreement: dot(way, directionOfTravel(course, estimate)) };
}

/** Coming back is harder than leaving, so that the state does not flap. Merely crossing the route is not enough. */
const hasRejoined = (course: Course, estimate: Estimate, { match, agreement }: Sighting): boolean =>
  match.distanceM <= 0.6 * narrowM(course, estimate) && agreement > 0.6;

const onRouteAt = (match: Match): Tracking => ({ ...startTracking(match.alongM), phase: 'following', match });

function seek(course: Course, before: Tracking, estimate: Estimate): Tracking {
  const sighting = findAgain(course, before, estimate);
  const { match, near } = sighting;
  const isOn = near && (before.phase === 'joining' || hasRejoined(course, estimate, sighting));
  // One fix is enough to begin where the route does, but not to skip a part of it.
  if (isOn && (isSettled(estimate) || Math.abs(match.alongM - before.alongM) <= AHEAD_M))
    return onRouteAt(match);
  if (!isSettled(estimate)) return { ...before, match };
  const retreated = match.distanceM > before.closestM + RETREAT_M + 2 * estimate.accuracyM;
  return {
    ...before,
    match,
    closestM: Math.min(before.closestM, match.distanceM),
    phase: retreated ? 'off' : before.phase,
  };
}

/** Adds one fix to the evidence that the traveller has left the route, whose nearest point is `nearest`. */
function weighLeaving(
  course: Course,
  before: Tracking,
  estimate: Estimate,
  nearest: Match,
  seconds: number,
): Pick<Tracking, 'outwardM' | 'outside'> & { left: boolean } {
  const corridor = CORRIDORS[course.mode];
  const distanceM = Math.min(nearest.distanceM, between(estimate.lastFix, nearest.point));
  const watched = estimate.timeSec - estimate.watchedSinceSec >= ECHO_SEC;

  const step = times(estimate.velocity, estimate.measured ? seconds : 0);
  const gainedM = dot(step, unit(minus(estimate.at, nearest.point)));
  const keptM = before.outwardM * Math.exp(-length(step) / OUTWARD_MEMORY_M);
  const outwardM = clamp(keptM + gainedM, 0, nearest.distanceM);
  const headingOut = outwardM > corridor.outward && gainedM > 0.4 * length(step);
  const walkedOut = watched && headingOut && distanceM > narrowM(course, estimate);

  const { sinceSec, fixes } = before.outside ?? { sinceSec: estimate.timeSec, fixes: 0 };
  const outside =
    distanceM > wideM(course, estimate) ? { sinceSec, fixes: fixes + Number(estimate.agreed > 0) } : null;
  const longEnough = estimate.timeSec - sinceSec >= (watched ? corridor.wideSec : ECHO_SEC);
  const stayedOut = outside !== null && outside.fixes >= ENOUGH_FIXES && longEnough;
  return { outwardM, outside, left: isSettled(estimate) && (walkedOut || stayedOut) };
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
  const seconds = clamp(estimate.timeSec - previous.timeSec, 0, 5);
  const { left, ...evidence } = weighLeaving(course, before, estimate, nearest, seconds);
  if (left) return leave(course, before, estimate);

  // A position that is far from the route, or only guessed, says nothing about progress along it.
  const unsure = best.distanceM > wideM(course, estimate) || (estimate.agreed === 0 && !estimate.measured);
  const match = unsure ? (before.match ?? best) : best;
  const furthestM = isSettled(estimate) ? Math.max(before.furthestM, match.alongM) : before.furthestM;
  return { ...before, ...evidence, match, alongM: match.alongM, furthestM };
}

export function track(
  course: Course,
  before: Tracking,
  previous: Estimate | null,
  estimate: Estimate,
): Tracking {
  return previous && before.phase === 'following'
    ? follow(course, before, previous, estimate)
    : seek(course, before, estimate);
}
