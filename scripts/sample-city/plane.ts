import { type LatLng, offsetBy } from '@city-guide/core/geo';

/** Metres east and north of the island's middle. */
export type Point = readonly [x: number, y: number];
export type Line = readonly Point[];

/** Open sea, about 120 km south of Honshu. */
const ORIGIN = { lat: 33.5, lng: 138 };

export function onEarth([x, y]: Point): LatLng {
  const { lat, lng } = offsetBy(ORIGIN, x, y);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Reads "x,y x,y …". */
export const points = (text: string): Point[] =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number) as [number, number]);

export const gap = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const heading = (a: Point, b: Point): number => Math.atan2(b[1] - a[1], b[0] - a[0]);
export const mix = (a: Point, b: Point, t = 0.5): Point => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
];
export const segments = (line: Line): [Point, Point][] => line.slice(1).map((to, i) => [line[i]!, to]);
export const closed = (ring: Line): Point[] => [...ring, ring[0]!];
export const range = (count: number): number[] => Array.from({ length: count }, (_, i) => i);

/** The point `ahead` metres along `angle` and `left` metres to its left. */
export function moved([x, y]: Point, angle: number, ahead: number, left = 0): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + ahead * cos - left * sin, y + ahead * sin + left * cos];
}

export const rectangle = (centre: Point, angle: number, length: number, depth: number): Point[] =>
  points('-1,-1 1,-1 1,1 -1,1 -1,-1').map(([x, y]) =>
    moved(centre, angle, (x * length) / 2, (y * depth) / 2),
  );

/** A closed, slightly uneven oval. */
export const oval = (centre: Point, width: number, height = width, unevenness = 0.05): Point[] =>
  closed(
    range(40).map((i) => {
      const angle = (i / 40) * 2 * Math.PI;
      const swell = 1 + unevenness * (Math.sin(3 * angle + centre[0]) + Math.sin(2 * angle + centre[1]));
      return moved(centre, 0, width * swell * Math.cos(angle), height * swell * Math.sin(angle));
    }),
  );

/** Rounds the corners by cutting them repeatedly. The two ends stay where they are. */
export function curve(line: Line, rounds = 3): Line {
  if (rounds === 0) return line;
  const cut = segments(line).flatMap(([a, b]) => [mix(a, b, 0.25), mix(a, b, 0.75)]);
  return curve([line[0]!, ...cut.slice(1, -1), line.at(-1)!], rounds - 1);
}

export const parallel = (line: Line, left: (index: number) => number): Point[] =>
  line.map((at, i) => moved(at, heading(line[i - 1] ?? at, line[i + 1] ?? at), 0, left(i)));

/** Where two segments cross, if they do. */
export function crossing([a, b]: [Point, Point], [c, d]: [Point, Point]): Point | null {
  const [ux, uy, vx, vy] = [b[0] - a[0], b[1] - a[1], d[0] - c[0], d[1] - c[1]];
  const turn = ux * vy - uy * vx;
  if (Math.abs(turn) < 1e-6) return null;
  const shares = [
    ((c[0] - a[0]) * vy - (c[1] - a[1]) * vx) / turn,
    ((c[0] - a[0]) * uy - (c[1] - a[1]) * ux) / turn,
  ];
  return shares.every((share) => share > -1e-6 && share < 1 + 1e-6) ? mix(a, b, shares[0]) : null;
}

export function inside([x, y]: Point, ring: Line): boolean {
  let within = false;
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1]!, ring[i]!];
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) within = !within;
  }
  return within;
}

/** Positive when the ring runs anticlockwise. */
export const area = (ring: Line): number =>
  segments(ring).reduce((sum, [a, b]) => sum + (a[0] * b[1] - b[0] * a[1]) / 2, 0);

export function box(line: Line): { low: Point; high: Point } {
  const [xs, ys] = [line.map(([x]) => x), line.map(([, y]) => y)];
  return { low: [Math.min(...xs), Math.min(...ys)], high: [Math.max(...xs), Math.max(...ys)] };
}

export const middle = (line: Line): Point => mix(box(line).low, box(line).high);

export const nearest = <T>(to: Point, items: readonly T[], place: (item: T) => Point): T =>
  items.reduce((best, item) => (gap(to, place(item)) < gap(to, place(best)) ? item : best));

/** The squares of a grid that the line's box touches, as keys. */
export function squaresUnder(line: Line, size: number): string[] {
  const { low, high } = box(line);
  const span = (axis: 0 | 1) => {
    const first = Math.floor(low[axis] / size);
    return range(Math.floor(high[axis] / size) - first + 1).map((i) => first + i);
  };
  return span(0).flatMap((x) => span(1).map((y) => `${x},${y}`));
}

/** The ring with each point drawn `metres` towards the centre. */
export const shrunk = (ring: Line, centre: Point, metres: number): Point[] =>
  ring.map((at) => mix(at, centre, metres / gap(at, centre)));
