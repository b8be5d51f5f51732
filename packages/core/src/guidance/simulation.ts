// A made-up traveller, for trying guidance at a desk.
import type { LatLng, Position } from '../geo';
import type { Fix } from './fix';
import { matchOn } from './match';
import { directionOf, onEarth, type Path, pointAt, toPath } from './path';
import { headingOf, offsetFrom, plus, toward, ZERO } from './plane';

export interface Traveller {
  path: Path;
  alongM: number;
}

const matchAnywhere = (path: Path, at: LatLng): ReturnType<typeof matchOn>['best'] =>
  matchOn(path, {
    at: offsetFrom(path.origin, at),
    direction: ZERO,
    expectedM: 0,
    fromM: 0,
    toM: path.lengthM,
  }).best;

const ON_LINE_M = 15;

/** Someone who follows a line from where they are, first going to its start if they are not on it. */
export function travellerOn(line: readonly Position[], from: LatLng): Traveller {
  const path = toPath(line);
  const { alongM, distanceM } = matchAnywhere(path, from);
  return distanceM <= ON_LINE_M
    ? { path, alongM }
    : { path: toPath([[from.lng, from.lat], ...line]), alongM: 0 };
}

/** Moves on for one second, and stands still at the end. */
export function stride(
  { path, alongM: fromM }: Traveller,
  speedMps: number,
): { traveller: Traveller; fix: Omit<Fix, 'timeSec'> } {
  const alongM = Math.min(path.lengthM, fromM + speedMps);
  const headingDeg = alongM > fromM ? headingOf(directionOf(path, fromM, alongM)) : null;
  const fix = { ...onEarth(path, pointAt(path, alongM)), accuracyM: 5, speedMps: alongM - fromM, headingDeg };
  return { traveller: { path, alongM }, fix };
}

const WRONG_TURN_M = 200;

/** Somewhere to the side of the traveller that is as far as can be from their route. */
export function wrongTurnGoal({ path, alongM }: Traveller): LatLng {
  const headingDeg = headingOf(directionOf(path, alongM - 5, alongM + 5));
  const goals = [-90, 90, -45, 45, 0].map((turnDeg) => {
    const goal = onEarth(path, plus(pointAt(path, alongM), toward(headingDeg + turnDeg, WRONG_TURN_M)));
    return { goal, awayM: Math.round(matchAnywhere(path, goal).distanceM) };
  });
  return goals.sort((a, b) => b.awayM - a.awayM)[0]!.goal;
}
