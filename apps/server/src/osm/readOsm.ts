import type { LatLng } from '@city-guide/core/geo';
import { createOSMStream } from 'osm-pbf-parser-node';

export type Tags = Record<string, string | undefined>;
export interface OsmNode extends LatLng {
  id: number;
  tags?: Tags;
}
export interface OsmWay {
  id: number;
  /** Node ids. An extract may lack some of them at its edge. */
  refs: number[];
  tags: Tags;
}
export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: Tags;
}
export interface OsmData {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

type Item = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
);

export async function readOsm(file: string): Promise<OsmData> {
  const osm: OsmData = { nodes: new Map(), ways: new Map(), relations: [] };
  for await (const item of createOSMStream(file) as AsyncIterable<Item>) {
    const { id, tags } = item;
    if (item.type === 'node') osm.nodes.set(id, { id, lat: item.lat, lng: item.lon, tags });
    else if (item.type === 'way') osm.ways.set(id, { id, refs: item.refs, tags: tags ?? {} });
    else if (item.type === 'relation') osm.relations.push({ id, members: item.members, tags: tags ?? {} });
  }
  return osm;
}
