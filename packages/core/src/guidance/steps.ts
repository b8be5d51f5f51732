// Turns the router's manoeuvres into those that a person needs to hear.
import type { Maneuver, Route, RouteStep } from '../wire';
import { directionOf, type Path, pointAt } from './path';
import { cross, dot, headingOf, minus, turnDeg, type Vector } from './plane';

export interface GuideStep extends Pick<RouteStep, 'maneuver' | 'street' | 'streetEn' | 'exit'> {
  alongM: number;
  /** The time from here to the route's end. */
  secondsLeft: number;
  /** It includes crossing a street. */
  crossing?: boolean;
  /** For `depart`, the way to set off. */
  headingDeg?: number;
  /** For `arrive`: the road ends short of the destination. */
  short?: boolean;
  /** For `arrive`: where the destination stands, if it is clearly to one side. */
  side?: 'left' | 'right';
}

type PlacedStep = RouteStep & GuideStep;

/** Up to this length, an unnamed way only links two others. */
const LINK_M = { crosswalk: 40, walkway: 15 };
const LONGEST_JUNCTION_M = 60;
const SIGHT_M = 20;
/** A smaller shift to the side needs no words. */
const SIDESTEP_M = 12;
/** A pin that is closer to the line may stand on either side of it. */
const BESIDE_M = 4;
const BENDS = /^(straight|uturn|(slight_|sharp_|keep_)?(left|right))$/;

const isBend = (step: PlacedStep): boolean => BENDS.test(step.maneuver);
const isLink = (step: PlacedStep): boolean =>
  isBend(step) && step.way !== undefined && step.distanceM <= LINK_M[step.way];

function maneuverFor(angleDeg: number): Maneuver {
  const [size, side] = [Math.abs(angleDeg), angleDeg < 0 ? 'left' : 'right'] as const;
  if (size < 30) return 'straight';
  if (size < 55) return `slight_${side}`;
  if (size < 135) return side;
  return size < 165 ? `sharp_${side}` : 'uturn';
}

/** Groups each run of links with the step that leads out of it. */
function junctionsOf(steps: PlacedStep[]): PlacedStep[][] {
  const junctions: PlacedStep[][] = [];
  for (const step of steps) {
    const open = junctions.at(-1);
    if (open && isLink(open.at(-1)!) && isBend(step) && step.alongM - open[0]!.alongM <= LONGEST_JUNCTION_M)
      open.push(step);
    else junctions.push([step]);
  }
  return junctions;
}

/** One step for a junction of footways, named for the turn that it makes as a whole. */
function asOneStep(path: Path, junction: PlacedStep[]): GuideStep[] {
  const [first, last] = [junction[0]!, junction.at(-1)!];
  if (!isBend(first) || first.way === undefined) return junction;
  const wayIn = directionOf(path, first.alongM - SIGHT_M, first.alongM);
  const wayOut = directionOf(path, last.alongM, last.alongM + Math.min(SIGHT_M, last.distanceM));
  const maneuver = maneuverFor(turnDeg(wayIn, wayOut));
  const crossing = junction.some(({ way }) => way === 'crosswalk');
  const shiftM = Math.abs(cross(wayIn, minus(pointAt(path, last.alongM), pointAt(path, first.alongM))));
  const whole = { ...first, street: last.street, streetEn: last.streetEn, maneuver, crossing };
  if (maneuver !== 'straight')
    return maneuver === 'uturn' && junction.length > 1 ? [{ ...first, crossing }, last] : [whole];
  // Changing to the far pavement: "straight on" would hide which way to cross.
  return shiftM > SIDESTEP_M ? [{ ...first, crossing }, last] : [whole];
}

/** The way to go from a place on the path, as far as can be seen before the next turn. */
export function headingOnward(path: Path, fromM: number, turnM: number): number {
  const toM = turnM > fromM ? Math.min(turnM, fromM + SIGHT_M) : fromM + SIGHT_M;
  return headingOf(directionOf(path, fromM, toM));
}

function sideOf(path: Path, destination: Vector): GuideStep['side'] {
  const wayIn = directionOf(path, path.lengthM - BESIDE_M, path.lengthM);
  const offset = minus(destination, path.points.at(-1)!);
  const leftM = cross(wayIn, offset);
  if (Math.abs(leftM) < Math.max(BESIDE_M, Math.abs(dot(wayIn, offset)))) return undefined;
  return leftM > 0 ? 'left' : 'right';
}

/** Always begins with `depart` and ends with `arrive`, whatever steps the route came with. */
export function guideSteps(route: Route, path: Path, destination: Vector, endsShort: boolean): GuideStep[] {
  let secondsLeft = route.durationSec;
  const placed = route.steps.map((step): PlacedStep => {
    const here = {
      ...step,
      alongM: path.along[step.index] ?? path.lengthM,
      secondsLeft: Math.max(0, secondsLeft),
    };
    secondsLeft -= step.durationSec;
    return here;
  });
  const { street, streetEn } = placed[0] ?? {};
  const headingDeg = headingOnward(path, 0, placed[1]?.alongM ?? path.lengthM);
  const steps: GuideStep[] = [
    { maneuver: 'depart', alongM: 0, secondsLeft: route.durationSec, street, streetEn, headingDeg },
  ];

  const turns = placed.filter(({ maneuver }) => maneuver !== 'depart' && maneuver !== 'arrive');
  for (const step of junctionsOf(turns).flatMap((junction) => asOneStep(path, junction))) {
    const newStreet = step.street !== undefined && step.street !== steps.at(-1)!.street;
    if (step.maneuver !== 'straight' || newStreet) steps.push(step);
  }
  const side = endsShort ? undefined : sideOf(path, destination);
  return [...steps, { maneuver: 'arrive', alongM: path.lengthM, secondsLeft: 0, short: endsShort, side }];
}
