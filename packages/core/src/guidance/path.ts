import { type LatLng, offsetBy, type Position, toLatLng, toPosition } from '../geo';
import { between, clamp, minus, mix, offsetFrom, unit, type Vector } from './plane';

/** A line, laid flat around its first point. */
export interface Path {
  origin: LatLng;
  points: Vector[];
  /** How far along the line each point lies. */
  along: number[];
  lengthM: number;
}

export function toPath(coordinates: readonly Position[]): Path {
  const origin = toLatLng(coordinates[0]!);
  const points = coordinates.map((position) => offsetFrom(origin, toLatLng(position)));
  let lengthM = 0;
  const along = points.map((point, index) => (lengthM += between(point, points[index - 1] ?? point)));
  return { origin, points, along, lengthM };
}

export const onEarth = ({ origin }: Path, { x, y }: Vector): LatLng => offsetBy(origin, x, y);

/** The index of the point that begins the segment at this distance along. */
export function segmentAt({ along }: Path, alongM: number): number {
  let [low, high] = [0, along.length - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (along[middle]! <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointAt(path: Path, alongM: number): Vector {
  const index = segmentAt(path, alongM);
  const [start, end] = [path.along[index]!, path.along[index + 1]!];
  return mix(
    path.points[index]!,
    path.points[index + 1]!,
    clamp((alongM - start) / (end - start || 1), 0, 1),
  );
}

/** Which way a stretch runs, with its wiggles ignored. */
export const directionOf = (path: Path, fromM: number, toM: number): Vector =>
  unit(minus(pointAt(path, toM), pointAt(path, fromM)));

export function stretchOf(path: Path, fromM: number, toM: number): Position[] {
  const corners = path.points.slice(segmentAt(path, fromM) + 1, segmentAt(path, toM) + 1);
  return [pointAt(path, fromM), ...corners, pointAt(path, toM)].map((point) =>
    toPosition(onEarth(path, point)),
  );
}
