import { boundsOf, type LatLng } from '@city-guide/core/geo';
import type { OsmData, OsmNode, Tags } from './readOsm';

/** A tagged node, way or multipolygon, with the nodes that the extract has of it. */
export interface OsmFeature {
  /** Such as n123, w45 or r6. */
  id: string;
  tags: Tags;
  /** One run of nodes for a node or a way, and one for each outer way of a multipolygon. */
  lines: OsmNode[][];
}

export function featuresOf(osm: OsmData, wanted: (tags: Tags) => boolean): OsmFeature[] {
  const lineOf = (wayId: number): OsmNode[] =>
    (osm.ways.get(wayId)?.refs ?? []).flatMap((ref) => osm.nodes.get(ref) ?? []);
  const features: OsmFeature[] = [];
  const add = (id: string, tags: Tags, runs: OsmNode[][]): void => {
    const lines = runs.filter((line) => line.length > 0);
    if (lines.length > 0) features.push({ id, tags, lines });
  };
  for (const node of osm.nodes.values())
    if (node.tags && wanted(node.tags)) add(`n${node.id}`, node.tags, [[node]]);
  for (const { id, tags } of osm.ways.values()) if (wanted(tags)) add(`w${id}`, tags, [lineOf(id)]);
  for (const { id, tags, members } of osm.relations) {
    if (tags.type !== 'multipolygon' || !wanted(tags)) continue;
    const outer = members.filter(({ type, role }) => type === 'way' && role !== 'inner');
    add(
      `r${id}`,
      tags,
      outer.map(({ ref }) => lineOf(ref)),
    );
  }
  return features;
}

export function centreOf({ lines }: OsmFeature): LatLng {
  const [west, south, east, north] = boundsOf(lines.flat())!;
  const rounded = (degrees: number): number => Number(degrees.toFixed(7));
  return { lat: rounded((south + north) / 2), lng: rounded((west + east) / 2) };
}
