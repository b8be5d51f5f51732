import { readFile } from 'node:fs/promises';
import type { LatLng } from '@city-guide/core/geo';
import { OSMTransform } from 'osm-pbf-parser-node';
import { CommandError } from '../errors';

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

const beingRead = new Map<string, Promise<OsmData>>();

/** Callers that ask at the same time share one reading, so none may change it. */
export function readOsm(file: string): Promise<OsmData> {
  const reading = beingRead.get(file) ?? read(file).finally(() => beingRead.delete(file));
  beingRead.set(file, reading);
  return reading;
}

async function read(file: string): Promise<OsmData> {
  const osm: OsmData = { nodes: new Map(), ways: new Map(), relations: [] };
  try {
    // Written here and not piped, because the parser throws on a damaged file where a pipe cannot catch it.
    const blocks = new OSMTransform().end(await readFile(file));
    for await (const block of blocks as AsyncIterable<Item[]>) for (const item of block) add(osm, item);
  } catch {
    throw notAnExtract(file);
  }
  if (osm.ways.size === 0) throw notAnExtract(file);
  return osm;
}

const notAnExtract = (file: string): CommandError =>
  new CommandError(
    `${file} is not a whole OpenStreetMap extract in .osm.pbf format. Download or export it again.`,
  );

function add(osm: OsmData, item: Item): void {
  const { id, tags } = item;
  if (item.type === 'node') osm.nodes.set(id, { id, lat: item.lat, lng: item.lon, tags });
  else if (item.type === 'way') osm.ways.set(id, { id, refs: item.refs, tags: tags ?? {} });
  else if (item.type === 'relation') osm.relations.push({ id, members: item.members, tags: tags ?? {} });
}
