import { deflateSync } from 'node:zlib';
import type { LatLng } from '@city-guide/core/geo';
import Pbf from 'pbf';
import { onEarth, type Point, range } from '../plane';
import type { Tags } from './feature';
import type { Town } from './town';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const ITEMS_PER_BLOCK = 8000;
const MEMBER_TYPES = { node: 0, way: 1 };

type Intern = (text: string) => number;
interface Node extends LatLng {
  id: number;
  tags: Tags;
}

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));
const batches = <T>(items: T[]) =>
  range(Math.ceil(items.length / ITEMS_PER_BLOCK)).map((i) =>
    items.slice(i * ITEMS_PER_BLOCK, (i + 1) * ITEMS_PER_BLOCK),
  );

function fileBlock(type: string, data: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data, { level: 9 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

function dataBlock(writeGroup: (pbf: Pbf, intern: Intern) => void): Buffer {
  const strings = new Map([['', 0]]);
  const intern: Intern = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((pbf) => writeGroup(pbf, intern));
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return fileBlock(
    'OSMData',
    message((pbf) => [table, group].forEach((bytes, i) => pbf.writeBytesField(i + 1, bytes))),
  );
}

const denseNodes = (nodes: Node[], intern: Intern) =>
  message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(intern), 0]),
    );
  });

const element = (id: number, tags: Tags, intern: Intern, writeRest: (pbf: Pbf) => void) =>
  message((pbf) => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(intern));
    pbf.writePackedVarint(3, Object.values(tags).map(intern));
    writeRest(pbf);
  });

/** The town as an OpenStreetMap extract. */
export function encodeOsm({ shapes, markers, restriction }: Town): Buffer {
  const nodes = new Map<string, Node>();
  const nodeAt = (point: Point): Node => {
    const at = onEarth(point);
    const key = `${at.lat},${at.lng}`;
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...at, tags: {} });
    return nodes.get(key)!;
  };
  const ways = shapes.map(({ line, tags }, i) => ({
    id: i + 1,
    tags,
    refs: line.map((point) => nodeAt(point).id),
  }));
  for (const { at, tags } of markers) Object.assign(nodeAt(at).tags, tags);
  const members = [
    shapes.indexOf(restriction.from) + 1,
    nodeAt(restriction.via).id,
    shapes.indexOf(restriction.to) + 1,
  ];

  return Buffer.concat([
    fileBlock(
      'OSMHeader',
      message((pbf) => ['OsmSchema-V0.6', 'DenseNodes'].forEach((need) => pbf.writeStringField(4, need))),
    ),
    ...batches([...nodes.values()]).map((batch) =>
      dataBlock((group, intern) => group.writeBytesField(2, denseNodes(batch, intern))),
    ),
    ...batches(ways).map((batch) =>
      dataBlock((group, intern) => {
        for (const { id, tags, refs } of batch) {
          group.writeBytesField(
            3,
            element(id, tags, intern, (pbf) => pbf.writePackedSVarint(8, deltas(refs))),
          );
        }
      }),
    ),
    dataBlock((group, intern) => {
      const relation = element(1, restriction.tags, intern, (pbf) => {
        pbf.writePackedVarint(8, ['from', 'via', 'to'].map(intern));
        pbf.writePackedSVarint(9, deltas(members));
        pbf.writePackedVarint(10, [MEMBER_TYPES.way, MEMBER_TYPES.node, MEMBER_TYPES.way]);
      });
      group.writeBytesField(4, relation);
    }),
  ]);
}
