import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { named, type Shape, type Tags } from '../../../../scripts/sample-city/map/feature';
import { encodeOsm } from '../../../../scripts/sample-city/map/pbf';
import type { Town } from '../../../../scripts/sample-city/map/town';
import { onEarth, type Point, range, rectangle } from '../../../../scripts/sample-city/plane';

/** A position in metres east and north of the grid's corner, as the API takes it. */
export const at = (x: number, y: number): string => Object.values(onEarth([x, y])).join();

const way = (tags: Tags, ...line: Point[]): Shape => ({ tags, line });
const street = { highway: 'residential' };
const path = { highway: 'footway' };
const ticks = range(12).map((tick) => tick * 100);

/** Streets every 100 m from 0 to 1100, of which the southernmost has a name. */
const grid = (east: number): Shape[] =>
  ticks.flatMap((fixed) => [
    way(
      { ...street, ...(fixed === 0 && { ...named('南通り', 'Minami-dori'), ref: '12' }) },
      ...ticks.map((x): Point => [east + x, fixed]),
    ),
    way(street, ...ticks.map((y): Point => [east + fixed, y])),
  ]);

const shapes = [
  ...grid(0),
  // An island that no bridge leads to.
  ...grid(4000),
  // A terrace to the north, with stairs, an escalator further east, and a slope further still.
  way(path, [0, 1200], [100, 1200], [300, 1200]),
  way({ highway: 'steps' }, [0, 1100], [0, 1200]),
  way({ highway: 'steps', conveying: 'yes' }, [100, 1100], [100, 1200]),
  way(path, [300, 1100], [300, 1200]),
  way(path, [500, 0], [500, -30], [500, -60]),
  way({ ...path, footway: 'crossing' }, [500, -30], [600, -30]),
  // A lane in a closed yard, which no street leads to.
  way(street, [740, 740], [760, 740], [760, 760]),
  way({ leisure: 'park', ...named('西公園', 'West Park') }, ...rectangle([-300, 500], 0, 500, 500)),
];

const markers = [
  { at: [550, 550], tags: { amenity: 'cafe', ...named('喫茶まる', 'Café Maru') } },
  {
    at: [850, 850],
    tags: {
      'addr:quarter': '本町',
      'addr:neighbourhood': '2',
      'addr:block_number': '3',
      'addr:housenumber': '4',
    },
  },
  { at: [2500, 2500], tags: { place: 'quarter', name: '北野' } },
];

/** Writes a city whose every way is known to the tests, and gives its folder. */
export function writeGridCity(settings: object = {}): string {
  const dir = mkdtempSync(join(tmpdir(), 'grid-city-'));
  const [from, to] = [way(street, [1100, 0], [1200, 0]), way(street, [1200, 0], [1200, 50])];
  const restriction = {
    from,
    via: [1200, 0],
    to,
    tags: { type: 'restriction', restriction: 'no_left_turn' },
  };
  writeFileSync(
    join(dir, 'map.osm.pbf'),
    encodeOsm({ shapes: [...shapes, from, to], markers, restriction } as unknown as Town),
  );
  const [low, high] = [onEarth([-3000, -3000]), onEarth([9000, 9000])];
  const city = {
    name: { ja: '格子市', en: 'Grid City' },
    utcOffset: '+09:00',
    bounds: [low.lng, low.lat, high.lng, high.lat],
    start: { name: { ja: '中央' }, ...onEarth([500, 500]) },
    osm: 'map.osm.pbf',
    attribution: [],
    ...settings,
  };
  writeFileSync(join(dir, 'city.json'), JSON.stringify(city));
  return dir;
}
