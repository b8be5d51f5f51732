import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mapFeatures } from '../../src/basemap/features';
import { contains, joinWays, pointInside, type Ring } from '../../src/basemap/rings';
import type { OsmRelation, Tags } from '../../src/osm/readOsm';

/** Node 23 lies 2 east and 3 north on a grid; node 99 is missing from the extract. */
function drawn(layer: string, ways: [number[], Tags?][], relations: OsmRelation[] = []) {
  const nodes = Array.from({ length: 99 }, (_, id) => ({ id, lng: Math.floor(id / 10), lat: id % 10 }));
  const osm = {
    nodes: new Map(nodes.map((node) => [node.id, node])),
    ways: new Map(ways.map(([refs, tags = {}], id) => [id, { id, refs, tags }])),
    relations,
  };
  return [...mapFeatures(osm, [0, 0, 9, 9])].filter((feature) => feature.layer === layer);
}

const lake = (...roles: string[]): OsmRelation => ({
  id: 1,
  tags: { type: 'multipolygon', natural: 'water' },
  members: roles.map((role, ref) => ({ type: 'way', ref, role })),
});

describe('map features', () => {
  it('assemble a multipolygon from ways that run either way, with its hole', () => {
    const features = drawn(
      'water',
      [[[0, 50, 55]], [[0, 5, 55]], [[11, 21, 22, 11]]],
      [lake('outer', '', 'inner')],
    );
    expect(features).toMatchObject([{ geometry: { coordinates: [[{ length: 5 }, { length: 4 }]] } }]);
  });

  it('leave out a multipolygon that the extract cuts open', () => {
    expect(drawn('water', [[[0, 50, 55]]], [lake('outer', 'outer')])).toEqual([]);
  });

  it('turn a reversed one-way round, and keep what is left of a cut street', () => {
    expect(
      drawn('road', [[[11, 12, 99], { highway: 'residential', oneway: '-1', bridge: 'yes' }]]),
    ).toMatchObject([
      {
        properties: { kind: 'minor', level: 'bridge', oneWay: true },
        geometry: {
          coordinates: [
            [1, 2],
            [1, 1],
          ],
        },
      },
    ]);
  });

  it('label a park in both languages', () => {
    const park = { leisure: 'park', name: '第１公園', 'name:en': 'First Park' };
    expect(drawn('label', [[[0, 20, 22, 2, 0], park]])).toMatchObject([
      { properties: { name: '第1公園', nameEn: 'First Park' }, geometry: { coordinates: [1, 1] } },
    ]);
  });

  it('put the label of a bent area inside it', () => {
    const horseshoe: Ring = [
      [0, 0],
      [5, 0],
      [5, 5],
      [4, 5],
      [4, 1],
      [1, 1],
      [1, 5],
      [0, 5],
      [0, 0],
    ];
    expect(contains(horseshoe, pointInside([horseshoe]))).toBe(true);
  });

  it('join the pieces of a coast in any order, keeping its direction', () => {
    const pieces = Array.from({ length: 12 }, (_, at) => [at, at + 1]);
    fc.assert(
      fc.property(fc.shuffledSubarray(pieces, { minLength: pieces.length }), (shuffled) => {
        expect(joinWays(shuffled, { directed: true })).toEqual([[...Array(13).keys()]]);
      }),
      { seed: 1 },
    );
  });
});
