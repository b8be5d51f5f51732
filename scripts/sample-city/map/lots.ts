import {
  crossing,
  gap,
  heading,
  inside,
  type Line,
  mix,
  moved,
  type Point,
  rectangle,
  segments,
  squaresUnder,
} from '../plane';
import { randomFor } from '../random';
import { type Character, districtAt } from './districts';
import type { Road } from './feature';
import { COAST, RAILWAY } from './land';
import type { Edge } from './network';

/** A plot that fronts a street. */
export interface Lot {
  at: Point;
  outline: Line;
  road: Road;
}

type Span = [least: number, most: number];
const SIZES: Record<Character, { front: Span; depth: Span; spacing: Span }> = {
  old: { front: [9, 17], depth: [13, 20], spacing: [1, 2] },
  centre: { front: [15, 30], depth: [16, 25], spacing: [2, 6] },
  homes: { front: [12, 19], depth: [11, 17], spacing: [4, 15] },
};
const HALF_WIDTHS: Record<string, number> = { primary: 11, secondary: 9, tertiary: 7 };
const halfWidth = ({ tags }: Road) => HALF_WIDTHS[tags.highway!] ?? 4;

const overlaps = (a: Line, b: Line) =>
  inside(a[0]!, b) ||
  inside(b[0]!, a) ||
  segments(a).some((side) => segments(b).some((other) => crossing(side, other)));

class TakenGround {
  private readonly squares = new Map<string, Line[]>();

  take(outline: Line): void {
    for (const key of squaresUnder(outline, 30))
      this.squares.set(key, [...(this.squares.get(key) ?? []), outline]);
  }

  isFree(outline: Line): boolean {
    return !squaresUnder(outline, 30).some((key) =>
      this.squares.get(key)?.some((other) => overlaps(outline, other)),
    );
  }
}

const strip = (from: Point, to: Point, half: number) =>
  rectangle(mix(from, to), heading(from, to), gap(from, to) + 2, 2 * half);

/** Lines both sides of every street with plots, the main roads first, keeping off `reserved` ground. */
export function layLots(edges: readonly Edge[], reserved: readonly Line[], standing: readonly Line[]): Lot[] {
  const random = randomFor('lots');
  const ground = new TakenGround();
  for (const { from, to, road } of edges) ground.take(strip(from, to, halfWidth(road)));
  for (const [from, to] of segments(RAILWAY)) ground.take(strip(from, to, 8));
  for (const outline of standing) ground.take(outline);
  const isDry = (at: Point) => inside(at, COAST) && !reserved.some((ring) => inside(at, ring));

  const lots: Lot[] = [];
  for (const { from, to, road } of edges.filter((edge) => !/footway|steps/.test(edge.road.tags.highway!))) {
    const [angle, district] = [heading(from, to), districtAt(from)];
    const sizes = SIZES[district.character];
    if (gap(from, district.at) > 520) continue;
    for (const side of [1, -1]) {
      for (let along = 0; along < gap(from, to); along += 3) {
        const [front, depth] = [random.between(...sizes.front), random.between(...sizes.depth)];
        const setback = halfWidth(road) + random.between(...sizes.spacing) / 3 + 0.7;
        const at = moved(from, angle, along, side * (setback + depth / 2));
        const outline = rectangle(at, angle, front, depth);
        if (!ground.isFree(outline) || !outline.every(isDry)) continue;
        ground.take(rectangle(at, angle, front + 2 * random.between(...sizes.spacing), depth + 2));
        lots.push({ at, outline, road });
        along += front - 3;
      }
    }
  }
  return lots;
}
