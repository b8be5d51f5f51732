import { type Bounds, boundsOf, isWithin, type Position, toLatLng } from '@city-guide/core/geo';

export type Ring = Position[];

/**
 * Joins ways, given as node ids, end to end. A coastline's direction has a meaning, so it is `directed`;
 * the ways of a multipolygon run either way round.
 */
export function joinWays(ways: number[][], { directed }: { directed: boolean }): number[][] {
  const unused = new Set(ways.filter((way) => way.length > 1));
  const byEnd = new Map<number | undefined, number[][]>();
  for (const way of unused)
    for (const end of [way[0], way.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), way]);

  const extend = (chain: number[], joinsAt: 0 | -1): void => {
    while (chain[0] !== chain.at(-1)) {
      const end = chain.at(-1);
      const next = byEnd.get(end)?.find((way) => unused.has(way) && (!directed || way.at(joinsAt) === end));
      if (!next) return;
      unused.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
  };

  const chains: number[][] = [];
  for (const way of unused) {
    unused.delete(way);
    const chain = [...way];
    extend(chain, 0);
    extend(chain.reverse(), -1);
    chains.push(chain.reverse());
  }
  return chains;
}

export function isClosed(line: Position[]): boolean {
  const [first, last] = [line[0], line.at(-1)];
  return line.length > 3 && first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

export function* edgesOf(line: Position[]): Generator<[Position, Position]> {
  let previous: Position | undefined;
  for (const point of line) {
    if (previous) yield [previous, point];
    previous = point;
  }
}

/** In square degrees; positive when the ring runs anticlockwise. */
export function signedArea(ring: Ring): number {
  let twice = 0;
  for (const [[x1, y1], [x2, y2]] of edgesOf(ring)) twice += (x1 - x2) * (y1 + y2);
  return twice / 2;
}

/** The longitudes at which the ring crosses a latitude. */
function crossings(ring: Ring, lat: number): number[] {
  const found: number[] = [];
  for (const [[x1, y1], [x2, y2]] of edgesOf(ring))
    if (y1 > lat !== y2 > lat) found.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
  return found;
}

export function contains(ring: Ring, [lng, lat]: Position): boolean {
  return crossings(ring, lat).filter((crossing) => crossing > lng).length % 2 === 1;
}

const boxOf = (ring: Ring): Bounds => boundsOf(ring.map(toLatLng)) ?? [0, 0, 0, 0];

/** A point inside the polygon, even a bent one: the middle of its widest stretch at half height. */
export function pointInside(polygon: Ring[]): Position {
  const [west, south, , north] = boxOf(polygon[0] ?? []);
  const lat = (south + north) / 2;
  const lngs = polygon.flatMap((ring) => crossings(ring, lat)).sort((a, b) => a - b);
  let widest = { from: west, to: west };
  for (let at = 0; at < lngs.length; at += 2) {
    const [from = west, to = west] = lngs.slice(at, at + 2);
    if (to - from > widest.to - widest.from) widest = { from, to };
  }
  return [(widest.from + widest.to) / 2, lat];
}

/** Polygons in which each hole belongs to the smallest outer ring around it. Other holes are dropped. */
export function nestRings(outers: Ring[], holes: Ring[]): Ring[][] {
  const polygons = outers
    .map((outer) => ({ outer, box: boxOf(outer), area: Math.abs(signedArea(outer)), rings: [outer] }))
    .sort((a, b) => a.area - b.area);
  for (const hole of holes) {
    const [point, holeArea] = [pointInside([hole]), Math.abs(signedArea(hole))];
    polygons
      .find(
        ({ outer, box, area }) => area > holeArea && isWithin(toLatLng(point), box) && contains(outer, point),
      )
      ?.rings.push(hole);
  }
  return polygons.map(({ rings }) => rings);
}
