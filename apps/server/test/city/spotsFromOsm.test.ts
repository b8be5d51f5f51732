import { offsetBy } from '@city-guide/core/geo';
import type { City } from '@city-guide/core/wire';
import { expect, test } from 'vitest';
import type { OsmData, Tags } from '../../src/osm/readOsm';
import { spotsFromOsm } from '../../src/osm/spotsFromOsm';
import { addressOf } from '../../src/osm/tagText';

const city = { bounds: [137.9, 33.4, 138.1, 33.6] } as City;
const east = (metres: number) => offsetBy({ lat: 33.5, lng: 138 }, metres, 0);

/** Nodes are numbered from 1, and each is so many metres east. */
function spotsOf(
  nodes: [number, Tags?][],
  ways: [number[], Tags][] = [],
  relations: OsmData['relations'] = [],
) {
  const osm: OsmData = {
    nodes: new Map(nodes.map(([metres, tags], at) => [at + 1, { id: at + 1, ...east(metres), tags }])),
    ways: new Map(ways.map(([refs, tags], at) => [at + 1, { id: at + 1, refs, tags }])),
    relations,
  };
  return spotsFromOsm(osm, city);
}

test('a place keeps its reading, English name, other names, hours, phone and address', () => {
  const tags = {
    amenity: 'restaurant',
    cuisine: 'ramen;constructor',
    name: '一番 (Ichiban)',
    'name:ja': '一番',
    'name:en': 'Ichiban',
    'name:ja-Hira': 'いちばん',
    alt_name: '一番亭; 1番;一番',
    opening_hours: 'Mo-Sa 11:00-20:00',
    'contact:phone': '000-111;000-222',
    'addr:street': '字本町12-3',
  };
  expect(spotsOf([[0, tags]])).toMatchObject([
    {
      id: 'osm-n1',
      category: 'shop',
      name: '一番',
      nameEn: 'Ichiban',
      nameKana: 'いちばん',
      aliases: ['一番 (Ichiban)', '一番亭', '1番'],
      description: '飲食店（ラーメン）',
      hours: 'Mo-Sa 11:00-20:00',
      phone: '000-111',
      address: '字本町12-3',
      issuesFreeParking: false,
    },
  ]);
});

test('leaves out shelters, car parks, and places that are nameless, closed or outside the city', () => {
  expect(
    spotsOf([
      [0, { amenity: 'shelter', emergency: 'assembly_point', name: '避難所' }],
      [0, { amenity: 'parking', name: '駐車場' }],
      [0, { shop: 'gift' }],
      [0, { shop: 'gift', name: '-' }],
      [0, { shop: 'vacant', name: '空き店舗' }],
      [0, { leisure: 'garden', access: 'private', name: '庭' }],
      [50_000, { shop: 'gift', name: '隣町の店' }],
    ]),
  ).toEqual([]);
});

test('a place that is mapped twice is one spot, while two branches are two', () => {
  const shop = { shop: 'convenience', name: 'マート' };
  const spots = spotsOf(
    [[5, shop], [0], [20], [300, shop]],
    [[[2, 3, 2], { ...shop, name: 'ﾏｰﾄ', phone: '000' }]],
  );
  expect(spots.map(({ id, phone }) => [id, phone])).toEqual([
    ['osm-n1', '000'],
    ['osm-n4', undefined],
  ]);
});

test('an area is pinned at its middle and entered by its main gate, even if the extract lacks a node', () => {
  const park = {
    id: 7,
    members: [{ type: 'way' as const, ref: 1, role: 'outer' }],
    tags: { type: 'multipolygon', leisure: 'park', name: '公園' },
  };
  const [spot] = spotsOf([[0, { entrance: 'main' }], [200]], [[[1, 2, 99, 1], {}]], [park]);
  expect(spot).toMatchObject({
    id: 'osm-r7',
    category: 'sightseeing',
    lng: expect.closeTo(east(100).lng, 6),
    entrance: east(0),
  });
});

test.each([
  [
    { city: '夢凪市', quarter: '本町', neighbourhood: '2', block_number: '3', housenumber: '4' },
    '夢凪市本町2丁目3-4',
  ],
  [{ street: '県道1号', housenumber: '夢凪市本町１２' }, '夢凪市本町12'],
  [{ street: 'Main Street', housenumber: '5' }, 'Main Street 5'],
  [{ full: '夢凪市本町1', city: '夢凪市' }, '夢凪市本町1'],
  [{ street: '県道1号' }, undefined],
  [{ neighbourhood: '2丁目', block_number: '5' }, undefined],
])('the address of %j is %s', (parts, address) => {
  expect(
    addressOf(Object.fromEntries(Object.entries(parts).map(([key, value]) => [`addr:${key}`, value]))),
  ).toBe(address);
});
