import type { TravelMode } from '../wire';
import { USUAL_SPEED_MPS } from './course';
import type { Fix } from './fix';
import { replay, type ReplayResult } from './replay';
import {
  type Corner,
  endOf,
  type Phone,
  routeThrough,
  seeded,
  townCorners,
  traceThrough,
} from './testTraces';

const TOWN: Phone = { driftM: 4, echoesPerMinute: 0.2 };
const TOWERS: Phone = { driftM: 9, echoesPerMinute: 1 };

export const PHONES = {
  'open sky': TOWN,
  'between towers': TOWERS,
  'no speed or heading': { ...TOWERS, velocity: false },
  'biased speed and heading': { ...TOWERS, headingBiasDeg: 25, speedFactor: 1.3 },
  'irregular gaps': { ...TOWERS, longestGapSec: 12 },
  'dropped fixes': { ...TOWN, longestGapSec: 4 },
  'a tunnel': { ...TOWN, tunnelM: [200, 600] },
  'all of these': { ...TOWERS, velocity: false, longestGapSec: 12, tunnelM: [200, 600] },
} satisfies Record<string, Phone>;

export interface Score {
  km: number;
  falseAlarms: number;
  wrongArrivals: number;
  /** How far each wrong turn went before it was noticed, in rising order, with Infinity for never. */
  noticedAfterM: number[];
}

function replayed(corners: Corner[], mode: TravelMode, trace: Fix[]): ReplayResult {
  const route = routeThrough(corners, mode);
  return replay({
    id: 0,
    mode,
    route,
    destination: endOf(route),
    fixes: trace.map((fix) => [fix.timeSec, fix.lat, fix.lng, fix.accuracyM, fix.speedMps, fix.headingDeg]),
  });
}

/** Each route is travelled twice: to its end with a stop on the way, and straight on past its last turn. */
export function scoreTrips(mode: TravelMode, phone: Phone, routes: number): Score {
  const score: Score = { km: 0, falseAlarms: 0, wrongArrivals: 0, noticedAfterM: [] };
  const speedMps = USUAL_SPEED_MPS[mode];
  for (let seed = 1; seed <= routes; seed++) {
    const random = seeded(seed);
    const corners = townCorners(random, 1200);
    const [[eastBefore, northBefore], [east, north], [endEast, endNorth]] = corners.slice(-3) as [
      Corner,
      Corner,
      Corner,
    ];
    const pause = { atM: 100, seconds: 60 };
    const kept = replayed(corners, mode, traceThrough(corners, { speedMps, pause }, phone, random));
    const nearSec = pause.seconds + (endEast + endNorth - 80) / speedMps;

    const beyond: Corner = [
      east + 300 * Math.sign(east - eastBefore),
      north + 300 * Math.sign(north - northBefore),
    ];
    const strayed = replayed(
      corners,
      mode,
      traceThrough([...corners.slice(0, -1), beyond], { speedMps }, phone, random),
    );
    const leftSec = (east + north) / speedMps;

    score.km += (endEast + endNorth + east + north) / 1000;
    score.falseAlarms += kept.offRouteAt.length + strayed.offRouteAt.filter((at) => at <= leftSec).length;
    score.wrongArrivals += Number((kept.arrivedAt ?? 0) < nearSec) + Number(strayed.arrivedAt !== null);
    // After a false alarm there may be nothing left to notice.
    if (strayed.offRouteAt.some((at) => at <= leftSec)) continue;
    score.noticedAfterM.push(
      ((strayed.offRouteAt.find((at) => at > leftSec) ?? Infinity) - leftSec) * speedMps,
    );
  }
  score.noticedAfterM.sort((a, b) => a - b);
  return score;
}
