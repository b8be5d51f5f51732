// The evidence that the traveller has left the route.
import type { Course } from './course';
import { ECHO_SEC, ENOUGH_FIXES, type Estimate, isEchoFree, isSettled, LONGEST_GAP_SEC } from './estimate';
import type { Match } from './match';
import { between, clamp, dot, length, minus, times, unit } from './plane';

export interface Evidence {
  /** How far the velocity says that the traveller has lately moved away from the route. */
  outwardM: number;
  /** Since when, and for how many fixes, they have been outside the wide corridor. */
  outside: { sinceSec: number; fixes: number } | null;
}

export const NO_EVIDENCE: Evidence = { outwardM: 0, outside: null };

/**
 * Half-widths in metres, to which a share of the accuracy is added. The narrow corridor counts only when the
 * velocity agrees that the traveller walked or drove out of it. Fixes alone must stay outside the wide one.
 */
const CORRIDORS = {
  walk: { narrow: 18, wide: 30, outward: 16 },
  car: { narrow: 23, wide: 38, outward: 20 },
};
/** Added to the narrow corridor when the velocity is only worked out from the fixes, or these may be an echo. */
const MARGIN_M = { unmeasured: 8, echo: 60 };
const OUTSIDE_SEC = 4;
const OUTWARD_MEMORY_M = 120;
/** A car outruns any drift, so its fixes show its velocity. A walker's do not. */
const ABOVE_DRIFT_MPS = 4;
/** With no speed or heading, a longer gap can hide the start of an echo. */
const SHORT_GAP_SEC = 3;

export const narrowM = ({ mode }: Course, { accuracyM }: Estimate): number =>
  CORRIDORS[mode].narrow + 0.5 * accuracyM;

export const wideM = ({ mode }: Course, { accuracyM }: Estimate): number =>
  CORRIDORS[mode].wide + 1.5 * accuracyM;

const hasVelocity = ({ mode }: Course, { measured, agreed, velocity }: Estimate): boolean =>
  measured || (mode === 'car' && agreed > 1 && length(velocity) > ABOVE_DRIFT_MPS);

/** Adds one fix to the evidence. `nearest` is the route's nearest point. */
export function weighLeaving(
  course: Course,
  before: Evidence,
  estimate: Estimate,
  nearest: Match,
  seconds: number,
): { evidence: Evidence; left: boolean } {
  const { outward } = CORRIDORS[course.mode];
  const distanceM = Math.min(nearest.distanceM, between(estimate.lastFix, nearest.point));
  const echoFree = isEchoFree(estimate);

  // One noisy heading does not speak for the whole of a gap, and one fix is never enough.
  const countedSec = hasVelocity(course, estimate) ? clamp(seconds, 0, LONGEST_GAP_SEC) : 0;
  const step = times(estimate.velocity, Math.min(countedSec, countedSec ** 0.8));
  const gainedM = dot(step, unit(minus(estimate.at, nearest.point)));
  const keptM = before.outwardM * Math.exp(-length(step) / OUTWARD_MEMORY_M);
  const outwardM = clamp(keptM + Math.min(gainedM, 0.8 * outward), 0, nearest.distanceM);
  const headingOut = outwardM > outward && gainedM > 0.4 * length(step);
  const beyondM = distanceM - narrowM(course, estimate);
  const farEnough =
    echoFree && (estimate.measured || seconds <= SHORT_GAP_SEC)
      ? beyondM > (estimate.measured ? 0 : MARGIN_M.unmeasured)
      : beyondM > MARGIN_M.echo && before.outwardM > outward;

  const { sinceSec, fixes } = before.outside ?? { sinceSec: estimate.timeSec, fixes: 0 };
  const outside =
    distanceM > wideM(course, estimate) ? { sinceSec, fixes: fixes + Number(estimate.agreed > 0) } : null;
  const longEnough = estimate.timeSec - sinceSec >= (echoFree ? OUTSIDE_SEC : ECHO_SEC);
  const stayedOut = outside !== null && outside.fixes >= ENOUGH_FIXES && longEnough;
  return {
    evidence: { outwardM, outside },
    left: isSettled(estimate) && ((headingOut && farEnough) || stayedOut),
  };
}
