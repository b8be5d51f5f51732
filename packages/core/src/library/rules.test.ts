import { expect, test } from 'vitest';
import {
  addFavorites,
  addStop,
  byName,
  duplicateGroup,
  EMPTY_LIBRARY,
  favoriteId,
  favoritesNamed,
  GROUP_COLORS,
  isReadyToStart,
  LimitError,
  liveFavorites,
  liveRecord,
  liveRecords,
  minutesSaved,
  nextGroupColor,
  put,
  remove,
  restore,
  saveGroup,
  saveMySpot,
  saveRoute,
  searchPlaces,
  spotAsFavorite,
  textProblem,
  toStop,
  totalOf,
  isAvailable,
} from '.';
import {
  allPlaces,
  catalogueOf,
  FIRST_GROUP,
  FIRST_ROUTE,
  fullLibrary,
  mySpotNumbered,
  spotNumbered,
  START,
  uuid,
} from './testLibrary';

const spots = [0, 1, 2].map(spotNumbered);
const [a, b, c] = spots.map(({ id }) => favoriteId('spot', id)) as [string, string, string];
const three = addFavorites(EMPTY_LIBRARY, spots.map(spotAsFavorite), START);
const day = { id: uuid(FIRST_GROUP), name: 'Day 1', color: GROUP_COLORS.orange, favoriteIds: [a, b, c] };
const grouped = saveGroup(three, day, START);
const full = fullLibrary(2);

test('a favorite has the same id on every device and in every version', () => {
  // From Python's uuid.uuid5.
  expect(favoriteId('spot', '夢凪城')).toBe('42ce5527-4dda-54da-b8b7-7bf330137cf0');
});

test('a second heart changes nothing, even at the limit', () => {
  expect(addFavorites(full, spots.map(spotAsFavorite), START + 1)).toBe(full);
});

test.each([
  ['favorites', () => addFavorites(full, [spotAsFavorite(spotNumbered(900))], START)],
  ['favorites', () => saveMySpot(full, mySpotNumbered(900), START)],
  ['groups', () => duplicateGroup(full, day.id, uuid(9000), START)],
  ['routes', () => saveRoute(full, { id: uuid(9000), name: 'More', mode: 'car', stopIds: [a, b] }, START)],
  ['stops', () => addStop(full, uuid(FIRST_ROUTE), favoriteId('myspot', uuid(0)), START)],
] as const)('one more is refused at the limit of %s', (limit, add) => {
  expect(add).toThrow(new LimitError(limit));
});

test('a library that a merge took past a limit can still be edited', () => {
  const merged = put(full, 'groups', [{ ...day, id: uuid(9000) }], START);
  const renamed = saveGroup(merged, { ...day, name: 'Renamed' }, START);
  expect(liveRecord(renamed, 'groups', day.id)?.name).toBe('Renamed');
});

test('a later heart does not return a favorite to its groups', () => {
  const again = addFavorites(
    remove(grouped, { favorites: [b] }, START).library,
    [spotAsFavorite(spots[1]!)],
    START,
  );
  expect(liveRecord(again, 'groups', day.id)?.favoriteIds).toEqual([a, c]);
});

test('deleting a group keeps its favorites', () => {
  expect(liveFavorites(remove(grouped, { groups: [day.id] }, START).library)).toHaveLength(3);
});

test('undo keeps what was changed in between', () => {
  const { library, removed } = remove(grouped, { favorites: [b] }, START);
  const edited = saveGroup(library, { ...day, name: 'Sunday', favoriteIds: [c, a] }, START);
  expect(liveRecord(restore(edited, removed, START), 'groups', day.id)).toMatchObject({
    name: 'Sunday',
    favoriteIds: [c, b, a],
  });
});

test('readers skip what a merge leaves dangling', () => {
  const own = favoriteId('myspot', uuid(0));
  const orphaned = put(
    saveMySpot(three, mySpotNumbered(0), START),
    'mySpots',
    [{ id: uuid(0), deleted: true }],
    START,
  );
  expect(favoritesNamed(orphaned, [own, a, uuid(77), a, 'constructor']).map(({ id }) => id)).toEqual([a]);
  expect(liveRecord(orphaned, 'groups', 'constructor')).toBeUndefined();
});

test.each([
  ['👨‍👩‍👧‍👦'.repeat(30), undefined],
  ['か\u3099'.repeat(30), undefined],
  [` ${'あ'.repeat(30)}\u3000`, undefined],
  ['あ'.repeat(31), 'tooLong'],
  [' \u3000', 'required'],
  ['a\0b', 'unusable'],
])('lengths count characters as people see them: %#', (text, problem) => {
  expect(textProblem(text, 30)).toBe(problem);
});

test('a copy gets a free name that fits', () => {
  const long = saveGroup(three, { ...day, name: '🇯🇵'.repeat(30) }, START);
  const twice = duplicateGroup(duplicateGroup(long, day.id, uuid(1), START), uuid(1), uuid(2), START);
  expect(
    liveRecords(twice, 'groups')
      .slice(1)
      .map(({ name }) => name),
  ).toEqual([`${'🇯🇵'.repeat(26)} (2)`, `${'🇯🇵'.repeat(26)} (3)`]);
});

test('groups are listed with their numbers in order, and a new one gets an unused colour', () => {
  const groups = ['Day 10', 'day ２', 'Day 1'].map((name, n) => ({
    ...day,
    id: uuid(n),
    name,
    updatedAt: '',
  }));
  expect(byName(groups).map(({ name }) => name)).toEqual(['Day 1', 'day ２', 'Day 10']);
  expect(nextGroupColor(grouped)).toBe(GROUP_COLORS.blue);
});

test('a route passes over an unpublished stop, and waits for one that is not downloaded', () => {
  const two = catalogueOf(spots.slice(0, 2));
  expect(isReadyToStart(allPlaces(three, two))).toBe(true);
  expect(isReadyToStart(allPlaces(three, { ...two, complete: false }))).toBe(false);
  expect(isReadyToStart(allPlaces(three, catalogueOf(spots.slice(0, 1))))).toBe(false);
});

test('a stop is at the entrance', () => {
  const entrance = { lat: 1, lng: 2 };
  const stops = allPlaces(three, catalogueOf([{ ...spots[0]!, entrance }]))
    .filter(isAvailable)
    .map(toStop);
  expect(stops).toMatchObject([entrance]);
});

test('a total is all of the legs or nothing, and a saving agrees with the minutes shown', () => {
  const leg = { durationSec: 70, distanceM: 90 };
  expect(totalOf([leg, leg])).toEqual({ durationSec: 140, distanceM: 180 });
  expect(totalOf([leg, undefined])).toBeNull();
  expect(minutesSaved({ order: [], givenDurationSec: 610, durationSec: 599 })).toBe(1);
});

test('search folds kana and width, and finds an unpublished spot by its saved name', () => {
  const places = allPlaces(three, catalogueOf([{ ...spots[0]!, nameKana: 'ラーメン' }, spots[1]!]));
  const found = (query: string) => searchPlaces(places, query).map(({ id }) => id);
  expect(found('ﾗｰﾒﾝ')).toEqual([a]);
  expect(found('SHOP ２')).toEqual([c]);
  expect(found(' ')).toEqual([a, b, c]);
});
