import type { LatLng } from '../geo';
import type { Route, TravelMode } from '../wire';
import { type Path, toPath } from './path';
import { between, offsetFrom, type Vector } from './plane';
import { guideSteps, type GuideStep } from './steps';

export const ARRIVED_WITHIN_M = 30;

export const USUAL_SPEED_MPS: Record<TravelMode, number> = { walk: 1.3, car: 8 };

/** A route, prepared once so that each fix costs little. */
export interface Course {
  mode: TravelMode;
  path: Path;
  steps: GuideStep[];
  destination: Vector;
  /** The road ends too far from the destination to call that an arrival. */
  endsShort: boolean;
}

export function toCourse(route: Route, mode: TravelMode, to: LatLng): Course {
  const path = toPath(route.geometry.coordinates);
  const destination = offsetFrom(path.origin, to);
  const endsShort = between(path.points.at(-1)!, destination) > ARRIVED_WITHIN_M;
  return { mode, path, steps: guideSteps(route, path, destination, endsShort), destination, endsShort };
}
