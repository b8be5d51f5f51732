import type { Point } from '../plane';
import type { Marker, Road, Shape, Tags } from './feature';
import { type Edge, edgesByPoint } from './network';
import { CENTRAL_AVENUE, STATION_AVENUE } from './roads';
import { isOverRiver } from './streets';

export interface Restriction {
  from: Shape;
  via: Point;
  to: Shape;
  tags: Tags;
}

interface Way extends Shape {
  line: Point[];
  road: Road;
  onBridge: boolean;
}

function bridgeTags({ bridge }: Road): Tags {
  return { bridge: 'yes', layer: '1', 'bridge:name': bridge!.name!, 'bridge:name:en': bridge!['name:en']! };
}

/** Strings edges into ways, which break at bridges and at `breakAt`. */
function joinEdges(edges: readonly Edge[], breakAt: Point): Way[] {
  const ways: Way[] = [];
  for (const edge of edges) {
    const { from, to, road } = edge;
    const [last, onBridge] = [ways.at(-1), isOverRiver(edge)];
    if (last?.road === road && last.onBridge === onBridge && last.line.at(-1) === from && from !== breakAt) {
      last.line.push(to);
    } else {
      ways.push({
        line: [from, to],
        road,
        onBridge,
        tags: { ...road.tags, ...(onBridge && bridgeTags(road)) },
      });
    }
  }
  return ways;
}

function junctionTags(meeting: Edge[]): Tags | null {
  const classes = [...new Set(meeting.map(({ road }) => road))].map(({ tags }) => tags.highway!);
  const main = classes.filter((highway) => /ary$/.test(highway)).length;
  if (main > 1 && meeting.length > 2) return { highway: 'traffic_signals' };
  const hasPath = classes.includes('footway') || classes.includes('pedestrian');
  return main > 0 && hasPath ? { highway: 'crossing', crossing: 'marked' } : null;
}

/** The streets as OpenStreetMap has them, with their signals, crossings and the one banned turn. */
export function streetWays(edges: readonly Edge[]): {
  ways: Shape[];
  junctions: Marker[];
  restriction: Restriction;
} {
  const meetings = [...edgesByPoint(edges)];
  const [via] = meetings.find(([, meeting]) =>
    [STATION_AVENUE, CENTRAL_AVENUE].every((avenue) => meeting.some(({ road }) => road === avenue)),
  )!;
  const ways = joinEdges(edges, via);
  const ending = (avenue: Road) => ways.find(({ road, line }) => road === avenue && line.at(-1) === via)!;
  const junctions = meetings.flatMap(([at, meeting]) => {
    const tags = junctionTags(meeting);
    return tags ? [{ at, tags }] : [];
  });
  const tags = { type: 'restriction', restriction: 'no_right_turn' };
  return {
    ways,
    junctions,
    restriction: { from: ending(STATION_AVENUE), via, to: ending(CENTRAL_AVENUE), tags },
  };
}
