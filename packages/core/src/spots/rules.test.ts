import { describe, expect, test } from 'vitest';
import { mySpotNamed, spotNamed } from '../../test/spots';
import {
  countByCategory,
  dialable,
  findRemedy,
  hazardNote,
  hazardsByUse,
  hazardsOf,
  isOnDuring,
  isVisible,
  pickHighlights,
  type PlaceFilter,
  placeTest,
} from '.';

const JST = '+09:00';
/** 15 May 2030 is a Wednesday. */
const may = (dayAndTime: string) => `2030-05-${dayAndTime}:00${JST}`;
const at = (dayAndTime: string) => Date.parse(may(dayAndTime));
const event = (start?: string, end?: string) =>
  spotNamed(`from ${start}`, {
    category: 'event',
    eventStart: start && may(start),
    eventEnd: end && may(end),
  });

describe('events', () => {
  test.each([
    ['its end', event('10T10:00', '15T10:00')],
    ['its start, with no end', event('15T00:00')],
  ])('show through the city’s day of %s', (_, spot) => {
    expect(isVisible(spot, at('15T23:59'), JST)).toBe(true);
    expect(isVisible(spot, at('16T00:00'), JST)).toBe(false);
  });

  test('dates end only events, and nothing unpublished shows', () => {
    expect(isVisible({ ...event('01T10:00'), category: 'shop' }, at('15T12:00'), JST)).toBe(true);
    expect(isVisible(event(), at('15T12:00'), JST)).toBe(true);
    expect(isVisible(spotNamed('draft', { published: false }), at('15T12:00'), JST)).toBe(false);
  });

  test.each([
    [event('15T23:00'), '15T00:00', true, false],
    [event('01T10:00', '18T00:00'), '15T12:00', true, true],
    [event('19T23:59'), '15T12:00', false, true],
    [event('20T00:00'), '15T12:00', false, false],
    [event('19T10:00'), '19T12:00', true, true],
    [event('25T10:00'), '19T12:00', false, false],
    [event(undefined, '16T10:00'), '15T12:00', true, false],
    [event(), '15T12:00', false, false],
  ])('today and this weekend, case %#', (spot, now, today, weekend) => {
    expect(isOnDuring(spot, 'today', at(now), JST)).toBe(today);
    expect(isOnDuring(spot, 'weekend', at(now), JST)).toBe(weekend);
  });

  test('highlights are the next events, leaving room for sights with photos', () => {
    const sight = (name: string, photos: string[]) => spotNamed(name, { category: 'sightseeing', photos });
    const spots = [sight('plain', []), sight('castle', ['/a']), event('20T10:00'), event('16T10:00')];
    expect(pickHighlights(spots, 2).map(({ name }) => name)).toEqual(['from 16T10:00', 'castle']);
  });
});

describe('filters', () => {
  const places = [
    spotNamed('car park', { category: 'parking' }),
    spotNamed('issuer', { category: 'issuing_shop' }),
    spotNamed('museum', { category: 'sightseeing', issuesFreeParking: true }),
    spotNamed('shop', { category: 'shop', lat: 36 }),
    spotNamed('hill', { category: 'shelter', hazards: [{ kind: 'tsunami' }] }),
    spotNamed('unknown', { category: 'shelter' }),
    mySpotNamed('my garage', { category: 'parking' }),
  ];
  const group = { spotIds: new Set(['hill', 'my garage']), mySpotIds: new Set(['shop']) };

  test.each<[PlaceFilter, string[]]>([
    [{ category: 'shop' }, ['issuer', 'museum', 'shop']],
    [{ category: 'parking' }, ['car park', 'issuer', 'museum', 'my garage']],
    [{ category: 'parking', role: 'parking' }, ['car park']],
    [{ category: 'shelter', hazard: 'tsunami' }, ['hill']],
    [{ category: 'shelter', hazard: 'flood' }, []],
    [{ group }, ['hill']],
    [{ category: 'shop', coupons: new Set(['shop', 'hill']) }, ['shop']],
    [{ area: [134, 35.5, 136, 37] }, ['shop']],
  ])('%o', (filter, names) => {
    expect(places.filter(placeTest(filter, 0, JST)).map(({ name }) => name)).toEqual(names);
  });

  test('counts agree with the lists', () => {
    expect(countByCategory(places)).toEqual({
      parking: 4,
      shop: 3,
      issuing_shop: 2,
      sightseeing: 1,
      shelter: 2,
    });
  });

  test('the remedy is the least drastic one that shows something', () => {
    const remedy = (filter: PlaceFilter, among = places) => findRemedy(among, filter, 0, JST);
    expect(remedy({ category: 'shelter', hazard: 'flood' })).toEqual({ clear: 'hazard', count: 2 });
    expect(remedy({ category: 'shelter', hazard: 'flood' }, [places[0]!])).toEqual({
      clear: 'category',
      count: 1,
    });
    expect(remedy({ category: 'shelter', group }, [places[0]!])).toEqual({ clear: 'all', count: 1 });
    expect(remedy({ category: 'shelter' }, [])).toBeNull();
  });
});

test('a condition at the end of a shelter’s name holds for each hazard that has none', () => {
  const hotel = spotNamed('ホテル（５階以上）', {
    hazards: [{ kind: 'tsunami' }, { kind: 'flood', note: '屋上' }],
  });
  expect(hazardsOf(hotel)?.map(({ note }) => note)).toEqual(['5階以上', '屋上']);
  expect(hazardsOf({ ...hotel, name: '中学校（校舎２階以上）' })?.[0]?.note).toBe('校舎2階以上');
  expect(hazardsOf({ ...hotel, name: 'ホテル（本館）' })).toEqual(hotel.hazards);
  expect(hazardsOf({ ...hotel, hazards: undefined })).toBeUndefined();
});

test('hazards are offered by their number of sites, and those with none are still offered', () => {
  const hill = spotNamed('hill', { hazards: [{ kind: 'tsunami' }] });
  const hall = spotNamed('hall', { hazards: [{ kind: 'earthquake' }, { kind: 'tsunami' }] });
  expect(hazardsByUse([hall, hill]).slice(0, 4)).toEqual(['tsunami', 'earthquake', 'flood', 'landslide']);
});

test('a floor condition is put in English, and any other is left whole', () => {
  const notes = [
    '２階以上',
    '3階以上',
    '11階以上',
    '５階以上の通路及び階段',
    '校舎２階以上',
    '3階以上（西棟のみ）',
  ];
  expect(notes.map((note) => hazardNote(note, 'en'))).toEqual([
    '2nd floor and up',
    '3rd floor and up',
    '11th floor and up',
    '5th floor and up, corridors and stairs',
    'school building, 2nd floor and up',
    '3階以上（西棟のみ）',
  ]);
  expect(hazardNote('3階以上', 'ja')).toBe('3階以上');
});

test.each([
  ['０９８０ー８２ー１２３４', '0980821234'],
  ['+81 (980) 82-1234; +81 90 1111 2222', '+81980821234'],
  ['0980-82-1234 (9:00-17:00)', '0980821234'],
  ['0980-82-1234（内線12）', '0980821234'],
  ['(0980) 82-1234', '0980821234'],
  ['0980-82-1234 9:00～17:00', '0980821234'],
  ['0980-82-1234　090-1111-2222', '0980821234'],
  ['+81 90 1111 2222', '+819011112222'],
  ['なし', null],
])('the phone field %s dials %s', (field, number) => expect(dialable(field)).toBe(number));
