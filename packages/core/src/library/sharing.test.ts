import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { MySpot } from '../wire';
import {
  decodeGroup,
  EMPTY_LIBRARY,
  encodeGroup,
  favoritesNamed,
  GROUP_COLORS,
  gpxFileName,
  isAvailable,
  LimitError,
  liveFavorites,
  liveRecord,
  liveRecords,
  LONGEST_GROUP_CODE,
  saveMySpot,
  saveSharedGroup,
  textProblem,
  toGpx,
} from '.';
import {
  allPlaces,
  catalogueOf,
  fullLibrary,
  mySpotNumbered,
  spotNumbered,
  START,
  uuid,
} from './testLibrary';

const look = { name: '1日目 <&?#%>', color: GROUP_COLORS.pink };
const spot = spotNumbered(0);
const bench = { name: 'Bench', category: 'townwalk', lat: 35.5, lng: -135.25 } as const;
let made = 5000;
const newId = () => uuid(made++);
const sender = saveSharedGroup(EMPTY_LIBRARY, { ...look, id: uuid(1) }, [spot, bench], newId, START);
const code = encodeGroup(look, allPlaces(sender, catalogueOf([spot])))!;

test('any name comes through a link unchanged, in characters that need no escaping', () => {
  const names = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 30 })
    .filter((name) => !textProblem(name, 30));
  fc.assert(
    fc.property(names, (name) => {
      const own = saveMySpot(EMPTY_LIBRARY, { ...mySpotNumbered(0), ...bench, name }, START);
      const text = encodeGroup({ ...look, name }, allPlaces(own, catalogueOf([])))!;
      expect(text).toMatch(/^[\w-]+[\da-f]$/);
      expect(decodeGroup(text)).toEqual({ ...look, name, members: [{ ...bench, name: name.trim() }] });
    }),
    { seed: 5 },
  );
});

test('a link holds 200 own places with the longest names, and no memo, address or id', () => {
  const text = encodeGroup(look, allPlaces(fullLibrary(200), catalogueOf([])))!;
  expect(decodeGroup(text)).toHaveProperty('members.length', 200);
  expect(Buffer.from(text, 'base64url').toString()).not.toMatch(/秘|本町|0000-4000/);
});

test('an unpublished spot stays out of a link, and one that is only not downloaded stays in', () => {
  const shared = (complete: boolean) =>
    decodeGroup(encodeGroup(look, allPlaces(sender, { ...catalogueOf([]), complete }))!);
  expect(shared(true)).toHaveProperty('members', [bench]);
  expect(shared(false)).toHaveProperty('members', [spot.id, bench]);
});

test('a link that is cut anywhere is damaged, and an altered one never reads as another group', () => {
  const whole = decodeGroup(code);
  for (let at = 0; at < code.length; at++) {
    expect(decodeGroup(code.slice(0, at))).toBe('damaged');
    expect(['damaged', whole]).toContainEqual(decodeGroup(`${code.slice(0, at)}Q${code.slice(at + 1)}`));
  }
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => decodeGroup(text) === 'damaged'),
    { seed: 5 },
  );
});

test('a link with a sound checksum is still checked field by field', () => {
  const places = allPlaces(sender, catalogueOf([spot]));
  for (const bad of [{ color: 'url(x)' }, { name: ' ' }, { name: 'x'.repeat(31) }])
    expect(decodeGroup(encodeGroup({ ...look, ...bad }, places)!)).toBe('damaged');
  const own = places.filter(isAvailable)[1]!;
  for (const bad of [
    { name: '' },
    { name: 'a\0' },
    { name: 'x'.repeat(41) },
    { lat: 91 },
    { lng: NaN },
    { category: 'bar' },
  ]) {
    const mySpot = { ...own.mySpot, ...bad } as MySpot;
    expect(decodeGroup(encodeGroup(look, [{ ...own, mySpot }])!)).toBe('damaged');
  }
});

test('too much for a link is refused at both ends', () => {
  expect(decodeGroup('a'.repeat(LONGEST_GROUP_CODE + 1))).toBe('oversized');
  const own = saveMySpot(EMPTY_LIBRARY, { ...mySpotNumbered(0), name: '👨‍👩‍👧‍👦'.repeat(40) }, START);
  expect(encodeGroup(look, Array(50).fill(allPlaces(own, catalogueOf([]))[0]))).toBeNull();
});

test('saving a copy keeps the order, and adds no place twice', () => {
  const again = saveSharedGroup(sender, { ...look, id: uuid(2) }, [bench, spot, bench], newId, START);
  expect(liveFavorites(again)).toHaveLength(2);
  expect(liveRecords(again, 'mySpots')).toHaveLength(1);
  const members = favoritesNamed(again, liveRecord(again, 'groups', uuid(2))!.favoriteIds);
  expect(members.map(({ kind }) => kind)).toEqual(['myspot', 'spot']);
});

test('a copy that does not fit is refused whole', () => {
  const save = () =>
    saveSharedGroup(fullLibrary(0, 1), { ...look, id: uuid(2) }, [bench, spotNumbered(900)], newId, START);
  expect(save).toThrow(new LimitError('favorites'));
});

test('names stay text in GPX, and a position is never written with an exponent', () => {
  const gpx = toGpx('A & B', [{ name: '</name><x>\u0007\ud800🍜', lat: 1e-7, lng: 135 }]);
  expect(gpx).toContain('<metadata><name>A &amp; B</name></metadata>');
  expect(gpx).toContain('<wpt lat="0.000000" lon="135.000000"><name>&lt;/name&gt;&lt;x&gt;🍜</name></wpt>');
});

test.each([
  ['Day 1', 'Day-1.gpx'],
  ['../1日目/#?🍜', '1日目-🍜.gpx'],
  ['...', 'group.gpx'],
  ['🍜'.repeat(99), `${'🍜'.repeat(60)}.gpx`],
])('a group’s name makes one plain file name: %#', (name, file) => {
  expect(gpxFileName(name)).toBe(file);
});
