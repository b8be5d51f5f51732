// Seeded GPS traces for tests and benchmarks. The noise is a model, not a recording of phones.
import { type LatLng, offsetBy, toLatLng, toPosition } from '../geo';
import type { Maneuver, Route, RouteStep, TravelMode } from '../wire';
import { USUAL_SPEED_MPS } from './course';
import type { Fix } from './fix';
import { directionOf, onEarth, pointAt, toPath } from './path';
import { headingOf, minus, plus, times, toward, turnDeg, type Vector, ZERO } from './plane';

/** Metres east and north. */
export type Corner = [east: number, north: number];

/** From text such as "0,0 0,200 200,200". */
export const cornersOf = (text: string): Corner[] =>
  text.split(' ').map((pair) => pair.split(',').map(Number) as Corner);

export const place = ([east, north]: Corner): LatLng => offsetBy({ lat: 35, lng: 135 }, east, north);

export function seeded(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  const next = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  next();
  return next;
}

/** A route with a step at each corner. `details` adds to the step with the same index. */
export function routeThrough(
  corners: Corner[],
  mode: TravelMode = 'walk',
  details: Record<number, Partial<RouteStep>> = {},
): Route {
  const coordinates = corners.map((corner) => toPosition(place(corner)));
  const { points, along, lengthM } = toPath(coordinates);
  const maneuverAt = (index: number): Maneuver => {
    if (index === 0 || index === points.length - 1) return index === 0 ? 'depart' : 'arrive';
    const angle = turnDeg(
      minus(points[index]!, points[index - 1]!),
      minus(points[index + 1]!, points[index]!),
    );
    if (Math.abs(angle) < 20) return 'straight';
    return Math.abs(angle) > 170 ? 'uturn' : angle < 0 ? 'left' : 'right';
  };
  const steps = corners.map((_, index) => {
    const distanceM = Math.round((along[index + 1] ?? lengthM) - along[index]!);
    return {
      maneuver: maneuverAt(index),
      index,
      distanceM,
      durationSec: distanceM / USUAL_SPEED_MPS[mode],
      ...details[index],
    };
  });
  const durationSec = Math.round(lengthM / USUAL_SPEED_MPS[mode]);
  return {
    durationSec,
    distanceM: Math.round(lengthM),
    geometry: { type: 'LineString', coordinates },
    steps,
  };
}

/** Blocks of 60 to 200 m, going east and north by turns. */
export function townCorners(random: () => number, lengthM: number): Corner[] {
  const corners: Corner[] = [[0, 0]];
  for (let [east, north] = [0, 0]; east + north < lengthM; corners.push([east, north])) {
    const blockM = 60 + 140 * random();
    if (corners.length % 2) east += blockM;
    else north += blockM;
  }
  return corners;
}

export interface Phone {
  /** The standard deviation of the slow drift, on each axis. */
  driftM?: number;
  /** How often the signal bounces, and the fixes leap 30 to 90 m for up to 8 s. */
  echoesPerMinute?: number;
  /** False for a phone that gives no speed and no heading. */
  velocity?: boolean;
  headingBiasDeg?: number;
  speedFactor?: number;
  /** Fixes come at uneven intervals, of up to this many seconds. */
  longestGapSec?: number;
  /** Between these distances there are only a few fixes, from cell towers. */
  tunnelM?: [from: number, to: number];
}

export interface Journey {
  speedMps: number;
  /** Stands still for some seconds at a distance along the way. */
  pause?: { atM: number; seconds: number };
}

const STANDS_AT_END_SEC = 90;
const DRIFT_MEMORY = Math.exp(-1 / 40);

/** The fixes of someone who goes through these corners, and then stands at the last. */
export function traceThrough(
  corners: Corner[],
  { speedMps, pause }: Journey,
  phone: Phone = {},
  random = seeded(1),
): Fix[] {
  const {
    driftM = 0,
    echoesPerMinute = 0,
    velocity = true,
    headingBiasDeg = 0,
    speedFactor = 1,
    longestGapSec = 1,
    tunnelM,
  } = phone;
  const path = toPath(corners.map((corner) => toPosition(place(corner))));
  const normal = (): number => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const scatter = (sizeM: number): Vector => ({ x: sizeM * normal(), y: sizeM * normal() });
  const noise = Math.min(1, driftM);
  const fixes: Fix[] = [];
  let [drift, echo, echoUntil, alongM, paused, stood, dueSec] = [scatter(driftM), ZERO, 0, 0, 0, 0, 0];

  for (let timeSec = 0; stood < STANDS_AT_END_SEC; timeSec++) {
    const pausing = pause !== undefined && alongM >= pause.atM && paused++ < pause.seconds;
    const strideM = pausing || timeSec === 0 ? 0 : Math.min(speedMps, path.lengthM - alongM);
    alongM += strideM;
    if (alongM >= path.lengthM - 1e-6) stood++;
    drift = plus(times(drift, DRIFT_MEMORY), scatter(driftM * Math.sqrt(1 - DRIFT_MEMORY ** 2)));
    if (timeSec > echoUntil + 5 && random() < echoesPerMinute / 60) {
      [echo, echoUntil] = [toward(360 * random(), 30 + 60 * random()), timeSec + 1 + 7 * random()];
    }
    if (timeSec < dueSec) continue;

    const buried = tunnelM !== undefined && alongM > tunnelM[0] && alongM < tunnelM[1];
    dueSec = timeSec + (buried ? 10 : 1 + Math.floor(random() ** 2 * longestGapSec));
    const error = buried
      ? scatter(150)
      : plus(plus(drift, scatter(noise)), timeSec < echoUntil ? echo : ZERO);
    const course = strideM > 0 ? headingOf(directionOf(path, alongM - strideM, alongM)) : 360 * random();
    const measures = velocity && !buried;
    fixes.push({
      timeSec,
      ...onEarth(path, plus(pointAt(path, alongM), error)),
      accuracyM: buried ? 300 : Math.max(4, driftM * (1.2 + 0.6 * random())),
      speedMps: measures ? Math.max(0, strideM * speedFactor + 0.3 * noise * normal()) : null,
      headingDeg: measures
        ? (course + headingBiasDeg + (noise * normal() * 30) / Math.sqrt(1 + strideM) + 720) % 360
        : null,
    });
  }
  return fixes;
}

export const endOf = ({ geometry }: Route): LatLng => toLatLng(geometry.coordinates.at(-1)!);
