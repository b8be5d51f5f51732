import { type Bounds, isWithin, type Position, toLatLng } from '@city-guide/core/geo';
import { surroundingsOf } from '@city-guide/core/map';
import { edgesOf, isClosed, nestRings, type Ring, signedArea } from './rings';

const FULL_TURN = 2 * Math.PI;
/** Land that takes up less of the horizon than this is a cape or a cut island, and is not carried on. */
const NARROW_LAND = FULL_TURN / 10;

export function boxRing([west, south, east, north]: Bounds): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** How far along the way from `from` to `to` it is inside the box: `[enters, leaves]`, with 1 at `to`. */
function spanInside(from: Position, to: Position, [west, south, east, north]: Bounds): [number, number] {
  const between = (start: number, end: number, low: number, high: number): [number, number] => {
    if (start === end) return start < low || start > high ? [Infinity, -Infinity] : [-Infinity, Infinity];
    const [a, b] = [(low - start) / (end - start), (high - start) / (end - start)];
    return [Math.min(a, b), Math.max(a, b)];
  };
  const [across, up] = [between(from[0], to[0], west, east), between(from[1], to[1], south, north)];
  return [Math.max(across[0], up[0]), Math.min(across[1], up[1])];
}

const along = ([x1, y1]: Position, [x2, y2]: Position, part: number): Position => [
  x1 + (x2 - x1) * part,
  y1 + (y2 - y1) * part,
];

function piecesInside(line: Position[], box: Bounds): Position[][] {
  const pieces: Position[][] = [];
  for (const [from, to] of edgesOf(line)) {
    const [enters, leaves] = spanInside(from, to, box);
    if (Math.max(enters, 0) >= Math.min(leaves, 1)) continue;
    if (pieces.length === 0 || !isWithin(toLatLng(from), box))
      pieces.push([along(from, to, Math.max(enters, 0))]);
    pieces.at(-1)?.push(leaves < 1 ? along(from, to, leaves) : to);
  }
  return pieces;
}

/** The view from the middle of the city to the edge of its surroundings. */
function horizonOf(bounds: Bounds) {
  const frame = surroundingsOf(bounds);
  const centre = along([bounds[0], bounds[1]], [bounds[2], bounds[3]], 0.5);
  const angle = ([lng, lat]: Position): number => Math.atan2(lng - centre[0], lat - centre[1]);
  const clockwise = (from: Position, to: Position): number =>
    (angle(to) - angle(from) + FULL_TURN) % FULL_TURN;
  const beyond = (point: Position): Position => along(centre, point, spanInside(centre, point, frame)[1]);
  /** Out to the frame, clockwise along it, and back in. */
  const roundabout = (from: Position, to: Position): Position[] => {
    const corners = boxRing(frame)
      .slice(1)
      .filter((corner) => clockwise(from, corner) < clockwise(from, to))
      .sort((a, b) => clockwise(from, a) - clockwise(from, b));
    return [beyond(from), ...corners, beyond(to)];
  };
  return { frame, clockwise, roundabout };
}
type Horizon = ReturnType<typeof horizonOf>;

interface Shore {
  line: Position[];
  start: Position;
  end: Position;
}

/** The sea lies to a coastline's right, so from where one leaves, it reaches clockwise to the next. */
function closeShores(shores: Shore[], { clockwise, roundabout }: Horizon): Ring[] {
  const unused = new Set(shores);
  const rings: Ring[] = [];
  for (const first of unused) {
    const parts: Position[][] = [];
    for (let shore = first; unused.delete(shore);) {
      const { line, end } = shore;
      shore = [...unused].reduce(
        (best, other) => (clockwise(end, other.start) < clockwise(end, best.start) ? other : best),
        first,
      );
      parts.push(line, roundabout(end, shore.start));
    }
    rings.push([...parts.flat(), first.start]);
  }
  return rings;
}

/**
 * The sea around a city, from its joined coastlines, as polygons with islands for holes. A coast that the
 * bounds cut is carried straight on, so that the map has no square edge. With no coastline, all is land.
 */
export function seaPolygons(coastlines: Position[][], bounds: Bounds): Ring[][] {
  const horizon = horizonOf(bounds);
  const rings = coastlines.filter(isClosed);
  const shores: Shore[] = [];
  for (const line of coastlines.filter((coast) => !isClosed(coast)).flatMap((c) => piecesInside(c, bounds))) {
    const [start, end] = [line[0], line.at(-1)];
    if (!start || !end) continue;
    const closed = [...line, start];
    const gap = Math.min(horizon.clockwise(start, end), horizon.clockwise(end, start));
    if (gap < NARROW_LAND && signedArea(closed) > 0) rings.push(closed);
    else shores.push({ line, start, end });
  }
  const islands = rings.filter((ring) => signedArea(ring) > 0);
  const enclosedSeas = rings.filter((ring) => signedArea(ring) < 0);
  const isAtSea = shores.length === 0 && islands.length > 0;
  const openSeas = isAtSea ? [boxRing(horizon.frame)] : closeShores(shores, horizon);
  return nestRings([...openSeas, ...enclosedSeas], islands);
}
