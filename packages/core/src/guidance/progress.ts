// What the screen shows of a guidance state.
import type { LatLng, Position } from '../geo';
import { joinedStep } from './cues';
import type { Guidance } from './engine';
import { directionOf, onEarth, stretchOf } from './path';
import { between, clamp, headingOf, length, minus } from './plane';
import type { GuideStep } from './steps';

export interface Progress {
  step: GuideStep;
  then?: GuideStep;
  toStepM: number;
  leftM: number;
  secondsLeft: number;
}

export function progressOf({ course, tracking, nextStep, speedMps }: Guidance): Progress {
  const [passed, step] = [course.steps[nextStep - 1]!, course.steps[nextStep]!];
  const toStepM = Math.max(0, step.alongM - tracking.alongM);
  const share = clamp(toStepM / (step.alongM - passed.alongM || 1), 0, 1);
  return {
    step,
    then: joinedStep(course, nextStep, speedMps),
    toStepM,
    leftM: course.path.lengthM - tracking.alongM,
    secondsLeft: step.secondsLeft + share * (passed.secondsLeft - step.secondsLeft),
  };
}

/** A straight line to somewhere. */
export interface Beeline {
  distanceM: number;
  bearingDeg: number;
}

export function beelineTo(
  { course, estimate, tracking }: Guidance,
  goal: 'route' | 'destination',
): Beeline | null {
  const target = goal === 'route' ? tracking.match?.point : course.destination;
  if (!estimate || !target) return null;
  return { distanceM: between(target, estimate.at), bearingDeg: headingOf(minus(target, estimate.at)) };
}

const SNAP_WITHIN_M = 15;
const MOVING_MPS = 0.6;

/** Where to draw the traveller: on the line while they are close to it, so that the arrow does not wander. */
export function markerOf({
  course,
  estimate,
  tracking,
  ending,
}: Guidance): (LatLng & { headingDeg: number | null }) | null {
  if (!estimate) return null;
  const { phase, match, alongM } = tracking;
  if (!ending && phase === 'following' && match && between(match.point, estimate.at) <= SNAP_WITHIN_M) {
    const headingDeg = headingOf(directionOf(course.path, alongM - 3, alongM + 8));
    return { ...onEarth(course.path, match.point), headingDeg };
  }
  const headingDeg = length(estimate.velocity) > MOVING_MPS ? headingOf(estimate.velocity) : null;
  return { ...onEarth(course.path, estimate.at), headingDeg };
}

const COVERED_CHUNK_M = 500;

/** How much of the covered part can be drawn once and left alone. Only the rest is redrawn with each fix. */
export const settledCoverM = ({ tracking }: Guidance): number =>
  Math.floor(tracking.alongM / COVERED_CHUNK_M) * COVERED_CHUNK_M;

export const freshCover = (state: Guidance): Position[] =>
  stretchOf(state.course.path, settledCoverM(state), state.tracking.alongM);

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const compassPoint = (bearingDeg: number): (typeof COMPASS)[number] =>
  COMPASS[Math.round(bearingDeg / 45) % 8]!;

/** A distance to a turn, no finer than a position is known. */
export function roundedM(metres: number): number {
  const stepM = metres < 50 ? 5 : metres < 300 ? 10 : metres < 1000 ? 50 : 100;
  return Math.round(metres / stepM) * stepM;
}
