import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { mySpotNamed, spotNamed } from '../../test/spots';
import { distanceM, offsetBy } from '../geo';
import type { Language } from '../text';
import type { City } from '../wire';
import { frameParking, frameRows, inPinOrder, nearest, nextOrigin, orderByName, type Place } from '.';

const HERE = { lat: 35, lng: 135 };
const sorted = (places: Place[], language: Language) =>
  orderByName(places, language).map((at) => places[at]!.name);

test('the order by distance holds every point once, ascending, anywhere on Earth', () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point), point, (points, from) => {
      const ordered = nearest(points, from, Infinity);
      expect(new Set(ordered).size).toBe(points.length);
      const distances = ordered.map((each) => distanceM(from, each));
      distances.slice(1).forEach((metres, at) => expect(metres).toBeGreaterThan(distances[at]! - 0.011));
    }),
    { seed: 1 },
  );
});

test('Japanese names are in dictionary order of their readings', () => {
  const places = [
    spotNamed('川', { nameKana: 'かわ' }),
    spotNamed('学校', { nameKana: 'がっこう' }),
    spotNamed('第10', { nameKana: 'だい10' }),
    spotNamed('第2', { nameKana: 'だい２' }),
    spotNamed('「アトリエ」'),
    spotNamed('朝市', { nameKana: 'あさいち' }),
    spotNamed('朝', { nameKana: 'あさ' }),
  ];
  expect(sorted(places, 'ja')).toEqual(['朝', '朝市', '「アトリエ」', '学校', '川', '第2', '第10']);
});

test('English names ignore case and accents, and those with none come last', () => {
  const places = [
    spotNamed('城'),
    spotNamed('z', { nameEn: 'Zoo' }),
    spotNamed('o', { nameEn: 'Ōte' }),
    mySpotNamed('bench'),
  ];
  expect(sorted(places, 'en')).toEqual(['bench', 'o', 'z', '城']);
  expect(sorted([], 'en')).toEqual([]);
});

test('fault 18: 5,000 names are sorted with no collator, and folded in bulk', () => {
  const places = Array.from({ length: 5000 }, (_, n) => spotNamed(`ミセ${(n * 2017) % 5000}`));
  const spies = [
    vi.spyOn(String.prototype, 'localeCompare'),
    vi.spyOn(Intl, 'Collator'),
    vi.spyOn(String.prototype, 'normalize'),
  ];
  const names = sorted(places, 'ja');
  const [compares, collators, foldings] = spies.map((spy) => spy.mock.calls.length);
  vi.restoreAllMocks();
  expect(names).toEqual(places.map((_, n) => `ミセ${n}`));
  expect([compares, collators]).toEqual([0, 0]);
  expect(foldings).toBeLessThan(10);
});

test('the origin ignores jitter, waits while the list is in use, and goes with the permission', () => {
  const [near, far] = [offsetBy(HERE, 10, 10), offsetBy(HERE, 200, 0)];
  expect(nextOrigin(HERE, near, false)).toBe(HERE);
  expect(nextOrigin(HERE, far, true)).toBe(HERE);
  expect(nextOrigin(HERE, far, false)).toBe(far);
  expect(nextOrigin(null, far, true)).toBe(far);
  expect(nextOrigin(HERE, null, true)).toBeNull();
});

const CITY = { bounds: [134, 34, 136, 36], start: offsetBy(HERE, 2900, 0) } as City;
const ELSEWHERE = { lat: 0, lng: 0 };

test('the camera frames a user in town with the first rows, and otherwise all the rows', () => {
  const rows = Array.from({ length: 30 }, (_, n) => spotNamed(`${n}`, offsetBy(HERE, n * 100, 0)));
  expect(frameRows(rows, HERE, CITY)).toEqual([[HERE, rows[0]], rows.slice(1, 6)]);
  expect(frameRows(rows, ELSEWHERE, CITY)).toEqual([rows, []]);
});

test('parking is framed on the car park and the shop nearest the user, or else the city’s start', () => {
  const rows = Array.from({ length: 30 }, (_, n) =>
    spotNamed(`${n}`, { ...offsetBy(HERE, n * 100, 0), category: n < 10 ? 'parking' : 'issuing_shop' }),
  );
  expect(frameParking(rows, HERE, CITY)).toEqual([
    [rows[0], rows[10]],
    [HERE, rows[1], rows[2], rows[11], rows[12]],
  ]);
  expect(frameParking(rows, ELSEWHERE, CITY)[0]).toEqual([rows[9], rows[29]]);
});

test('own spots and sights have the first claim on room, and car parks and shops take turns', () => {
  const places = [
    ...['s1', 's2', 's3'].map((name) => spotNamed(name, { category: 'issuing_shop' })),
    ...['p1', 'p2'].map((name) => spotNamed(name, { category: 'parking' })),
    spotNamed('sight', { category: 'sightseeing' }),
    mySpotNamed('mine'),
  ];
  expect(inPinOrder(places).map(({ name }) => name)).toEqual(['mine', 'sight', 's1', 'p1', 's2', 'p2', 's3']);
});
