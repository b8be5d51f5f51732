import { type Path, segmentAt } from './path';
import { between, clamp, dot, length, minus, plus, times, type Vector } from './plane';

export interface Match {
  alongM: number;
  point: Vector;
  /** From the traveller to `point`. */
  distanceM: number;
}

export interface Search {
  at: Vector;
  /** The way the traveller is going, at length 1, or at length 0 when that is not known. */
  direction: Vector;
  expectedM: number;
  fromM: number;
  toM: number;
}

/** A stretch that runs across the traveller's way counts as this much further away, and one against it as twice. */
const WRONG_WAY_M = 12;
/** A leap along the route counts as some distance too, so that of two passes of one place the nearer in order wins. */
const LEAP_COST = 0.15;
const MOST_LEAP_COST_M = 25;
const EARLIER_WINS = 0.001;

/** Where on a part of the path the traveller most likely is, and how close that part comes to them. */
export function matchOn(path: Path, search: Search): { best: Match; nearest: Match } {
  const { at, direction, expectedM, fromM, toM } = search;
  let best: Match = { alongM: expectedM, point: at, distanceM: Infinity };
  let nearest = best;
  let leastCost = Infinity;
  const last = segmentAt(path, toM);

  for (let index = segmentAt(path, fromM); index <= last; index++) {
    const [start, startM, endM] = [path.points[index]!, path.along[index]!, path.along[index + 1]!];
    const way = times(minus(path.points[index + 1]!, start), 1 / (endM - startM || 1));
    const alongM = clamp(clamp(startM + dot(minus(at, start), way), fromM, toM), startM, endM);
    const point = plus(start, times(way, alongM - startM));
    const match = { alongM, point, distanceM: between(at, point) };
    const leapM = Math.abs(alongM - expectedM);
    const cost =
      match.distanceM +
      WRONG_WAY_M * (length(direction) - dot(way, direction)) +
      Math.min(MOST_LEAP_COST_M, LEAP_COST * leapM) +
      EARLIER_WINS * leapM;
    if (cost < leastCost) [best, leastCost] = [match, cost];
    if (match.distanceM < nearest.distanceM) nearest = match;

    // A line gets at most a metre closer for each metre of its length, so a far part is passed over unseen.
    const hopelessM = match.distanceM - leastCost;
    if (alongM + hopelessM > endM) index = Math.max(index, segmentAt(path, alongM + hopelessM) - 1);
  }
  return { best, nearest };
}
