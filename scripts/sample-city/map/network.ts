import { area, crossing, gap, heading, type Line, type Point, segments, squaresUnder } from '../plane';
import type { Road } from './feature';

/** A straight piece of road. Pieces that meet share the very same point object. */
export interface Edge {
  from: Point;
  to: Point;
  road: Road;
}

const SAME_PLACE_M = 1.5;

function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function pointMerger(): (point: Point) => Point {
  const known = new Map<string, Point[]>();
  return (point) => {
    const [x, y] = point;
    const around = squaresUnder(
      [
        [x - SAME_PLACE_M, y - SAME_PLACE_M],
        [x + SAME_PLACE_M, y + SAME_PLACE_M],
      ],
      10,
    );
    const twin = around
      .flatMap((key) => known.get(key) ?? [])
      .find((other) => gap(other, point) < SAME_PLACE_M);
    if (!twin) addTo(known, squaresUnder([point], 10)[0]!, point);
    return twin ?? point;
  };
}

/** Cuts the roads wherever they cross. Edges keep the order and direction of their roads. */
export function connect(roads: readonly Road[]): Edge[] {
  const pieces = roads.flatMap((road) =>
    segments(road.line).map((ends) => ({ road, ends, cuts: [...ends] })),
  );
  const squares = new Map<string, typeof pieces>();
  for (const piece of pieces) {
    const keys = squaresUnder(piece.ends, 60);
    for (const other of new Set(keys.flatMap((key) => squares.get(key) ?? []))) {
      const at = crossing(piece.ends, other.ends);
      if (at) for (const { cuts } of [piece, other]) cuts.push(at);
    }
    for (const key of keys) addTo(squares, key, piece);
  }
  const merge = pointMerger();
  const joined = new Set<string>();
  const isNew = ({ from, to }: Edge) =>
    from !== to && !joined.has(`${to};${from}`) && joined.size < joined.add(`${from};${to}`).size;
  return pieces
    .flatMap(({ road, ends: [start], cuts }) =>
      segments(cuts.sort((a, b) => gap(start, a) - gap(start, b)).map(merge)).map(([from, to]) => ({
        from,
        to,
        road,
      })),
    )
    .filter(isNew);
}

export function edgesByPoint(edges: readonly Edge[]): Map<Point, Edge[]> {
  const meeting = new Map<Point, Edge[]>();
  for (const edge of edges) for (const end of [edge.from, edge.to]) addTo(meeting, end, edge);
  return meeting;
}

const farEnd = (edge: Edge, near: Point): Point => (edge.from === near ? edge.to : edge.from);

/** Trims the ends that overshoot a junction or lead nowhere. */
export function trimmed(edges: readonly Edge[]): Edge[] {
  const meeting = edgesByPoint(edges);
  const kept = edges.filter(
    ({ from, to, road }) => road.deadEnd || (meeting.get(from)!.length > 1 && meeting.get(to)!.length > 1),
  );
  return kept.length === edges.length ? kept : trimmed(kept);
}

/** The outlines of the land that the roads enclose. */
export function enclosures(edges: readonly Edge[]): Line[] {
  const exits = new Map<Point, Point[]>();
  for (const [at, meeting] of edgesByPoint(edges)) {
    exits.set(
      at,
      meeting.map((edge) => farEnd(edge, at)).sort((a, b) => heading(at, a) - heading(at, b)),
    );
  }
  const unwalked = new Map([...exits].map(([at, ends]) => [at, new Set(ends)]));
  const rings: Line[] = [];
  for (const [start, ends] of unwalked) {
    for (const first of ends) {
      const ring = [start];
      for (let [from, to] = [start, first]; unwalked.get(from)!.delete(to);) {
        ring.push(to);
        const choices = exits.get(to)!;
        [from, to] = [to, choices.at(choices.indexOf(from) - 1)!];
      }
      rings.push(ring);
    }
  }
  return rings.filter((ring) => area(ring) > 1);
}
