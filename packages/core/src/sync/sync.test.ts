import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addFavorites,
  EMPTY_LIBRARY,
  favoriteId,
  type Libraries,
  librariesSchema,
  type Library,
  libraryOf,
  liveFavorites,
  remove,
  withLibrary,
} from '../library';
import { fullLibrary, START } from '../library/testLibrary';
import { toIso } from '../time';
import type { SyncFeed } from '../wire';
import { TOMBSTONES_KEPT, withoutHistory } from './compact';
import { earlierOwners, inherit, provenOwners, withHolder } from './earlier';
import { mergeFeed } from './merge';
import { batchesToSend } from './queue';

const heart = (library: Library, refId: string, now: number) =>
  addFavorites(library, [{ kind: 'spot', refId }], now);
const unheart = (library: Library, refId: string, now: number) =>
  remove(library, { favorites: [favoriteId('spot', refId)] }, now).library;

const feedOf = (favorites: SyncFeed['favorites']): SyncFeed => ({
  cursor: 'next',
  reset: false,
  serverTime: toIso(START),
  favorites,
  mySpots: [],
  groups: [],
  routes: [],
  redemptions: [],
});

test('of years of deletions, an account keeps the unsent and the newest, and every live record', () => {
  const years = Array.from({ length: 5000 }, (_, n) => ({
    id: favoriteId('spot', `old ${n}`),
    updatedAt: toIso(START - n),
    deleted: true as const,
  }));
  const library = unheart(heart(heart(EMPTY_LIBRARY, 'kept', 0), 'unsent', 0), 'unsent', 1);
  const merged = mergeFeed(library, feedOf(years.toReversed()));
  expect(Object.keys(merged.favorites).sort()).toEqual(
    [...Object.keys(library.favorites), ...years.slice(0, TOMBSTONES_KEPT).map(({ id }) => id)].sort(),
  );
  expect(batchesToSend(merged)).toEqual(batchesToSend(library));
});

test('replaced stamps go once the server has the record', () => {
  const library = unheart(heart(EMPTY_LIBRARY, 'a', START), 'a', START);
  expect(mergeFeed(library, feedOf([])).replaced).toEqual(library.replaced);
  expect(mergeFeed(library, feedOf(Object.values(library.favorites)))).not.toHaveProperty('replaced');
});

test("the guest's library is no larger for what was once in it", () => {
  const before = heart(EMPTY_LIBRARY, 'kept', START);
  const after = unheart(heart(before, 'passing', START), 'passing', START);
  expect(JSON.stringify(withoutHistory(after))).toBe(JSON.stringify(withoutHistory(before)));
});

test('an earlier account is proven by its login and its password together', () => {
  let libraries: Libraries = withHolder({}, 'lost', 'aki@example.org', 'first password');
  libraries = withHolder(libraries, 'ben', 'ben@example.org', 'first password');
  libraries = withHolder(libraries, 'again', 'aki@example.org', 'second password');
  expect(earlierOwners(libraries, 'again')).toEqual(['lost']);
  expect(provenOwners(libraries, 'again', 'second password')).toEqual([]);
  expect(provenOwners(libraries, 'again', 'first password')).toEqual(['lost']);
  expect(provenOwners(libraries, 'ben', 'first password')).toEqual([]);
  expect(JSON.stringify(libraries)).not.toMatch(/example|password/);
});

test('inheriting keeps the last write to each record, whichever account has it, and queues what it brings', () => {
  const step = fc.record({ owner: fc.constantFrom('lost', 'again'), refId: fc.constantFrom('a', 'b', 'c') });
  const property = fc.property(fc.array(fc.tuple(step, fc.boolean())), (steps) => {
    let libraries: Libraries = {};
    const last = new Map<string, boolean>();
    steps.forEach(([{ owner, refId }, live], time) => {
      const before = libraryOf(libraries, owner);
      const after = (live ? heart : unheart)(before, refId, START + time);
      if (after !== before) last.set(refId, live);
      libraries = withLibrary(libraries, owner, after);
    });
    const inherited = inherit(libraries, 'lost', 'again');
    const library = libraryOf(inherited, 'again');
    const expected = [...last].flatMap(([refId, live]) => (live ? refId : []));
    expect(new Set(liveFavorites(library).map(({ refId }) => refId))).toEqual(new Set(expected));
    expect(new Set(library.unsent.favorites)).toEqual(new Set(Object.keys(library.favorites)));
    expect(Object.keys(inherited)).toEqual(['user:again']);
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('a stored library reads back the same, unless a record has lost its shape', () => {
  const libraries = withHolder({ guest: fullLibrary(3) }, 'aki', 'aki@example.org', 'password');
  const text = JSON.stringify(libraries);
  expect(librariesSchema.parse(JSON.parse(text))).toEqual(libraries);
  for (const field of ['refId', 'lat', 'memo', 'favoriteIds', 'stopIds', 'updatedAt'])
    expect(librariesSchema.safeParse(JSON.parse(text.replace(`"${field}"`, '"other"'))).success).toBe(false);
});
