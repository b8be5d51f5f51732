import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIBRARY_KINDS, LIBRARY_LIMITS, ROUTE_STOPS } from '../wire';
import {
  addFavorites,
  addStop,
  duplicateGroup,
  EMPTY_LIBRARY,
  favoriteId,
  favoritesNamed,
  GROUP_COLORS,
  isLive,
  type Library,
  librarySchema,
  LimitError,
  liveRecords,
  remove,
  type Removed,
  restore,
  saveGroup,
  saveMySpot,
  saveRoute,
  type Selection,
  setMembership,
  spotAsFavorite,
} from '.';
import {
  FIRST_GROUP,
  FIRST_ROUTE,
  fullLibrary,
  mySpotNumbered,
  spotNumbered,
  START,
  uuid,
} from './testLibrary';

interface World {
  library: Library;
  undoable: Removed[];
}
type Step = (world: World, now: number) => World;

// A few low numbers, which the full library holds, and a few that it does not.
const number = fc.oneof(fc.nat(4), fc.integer({ min: 300, max: 303 }));
const favorite = fc.oneof(
  number.map((n) => favoriteId('spot', spotNumbered(n).id)),
  number.map((n) => favoriteId('myspot', uuid(n))),
);
const favorites = fc.array(favorite, { maxLength: 14 });
const group = number.map((n) => uuid(FIRST_GROUP + n));
const route = number.map((n) => uuid(FIRST_ROUTE + n));
const selection: fc.Arbitrary<Selection> = fc.oneof(
  fc.record({ favorites: fc.array(favorite, { maxLength: 3 }) }),
  fc.record({ mySpots: fc.tuple(number.map(uuid)) }),
  fc.record({ groups: fc.tuple(group) }),
  fc.record({ routes: fc.tuple(route) }),
  fc.record({ favorites, groups: fc.tuple(group), routes: fc.tuple(route) }),
);

const changing = <Input>(
  input: fc.Arbitrary<Input>,
  change: (library: Library, input: Input, now: number) => Library,
) => input.map((value): Step => (world, now) => ({ ...world, library: change(world.library, value, now) }));

const step: fc.Arbitrary<Step> = fc.oneof(
  changing(fc.array(number, { maxLength: 4 }), (library, ns, now) =>
    addFavorites(library, ns.map(spotNumbered).map(spotAsFavorite), now),
  ),
  changing(number, (library, n, now) => saveMySpot(library, mySpotNumbered(n), now)),
  changing(fc.record({ id: group, favoriteIds: favorites }), (library, draft, now) =>
    saveGroup(library, { ...draft, name: 'Day', color: GROUP_COLORS.teal }, now),
  ),
  changing(fc.tuple(group, favorites, fc.boolean()), (library, input, now) =>
    setMembership(library, ...input, now),
  ),
  changing(fc.tuple(group, group), (library, ids, now) => duplicateGroup(library, ...ids, now)),
  changing(fc.record({ id: route, stopIds: favorites }), (library, draft, now) =>
    saveRoute(library, { ...draft, name: 'Walk', mode: 'walk' }, now),
  ),
  changing(fc.tuple(route, favorite), (library, ids, now) => addStop(library, ...ids, now)),
  selection.map((chosen): Step => (world, now) => {
    const { library, removed } = remove(world.library, chosen, now);
    return { library, undoable: [...world.undoable, removed] };
  }),
  fc.nat().map((n): Step => (world, now) => {
    const removed = world.undoable[n % world.undoable.length];
    return removed ? { ...world, library: restore(world.library, removed, now) } : world;
  }),
);

// The clock jumps both ways.
const steps = fc.array(fc.tuple(step, fc.integer({ min: START - 5000, max: START + 5000 })), {
  maxLength: 30,
  size: 'max',
});
const start = fc.constantFrom(EMPTY_LIBRARY, EMPTY_LIBRARY, EMPTY_LIBRARY, fullLibrary(3, 1));
const RUNS = { seed: 5, numRuns: 100 };

function play(
  library: Library,
  sequence: [Step, number][],
  check = (_before: Library, _after: Library) => {},
) {
  let world: World = { library, undoable: [] };
  for (const [next, now] of sequence) {
    const before = world.library;
    try {
      world = next(world, now);
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
    }
    check(before, world.library);
  }
  return world.library;
}

function expectRules(library: Library) {
  const held = liveRecords(library, 'favorites');
  expect(new Set(held.map(({ kind, refId }) => `${kind}:${refId}`)).size).toBe(held.length);
  expect(
    held
      .filter(({ kind }) => kind === 'myspot')
      .map(({ refId }) => refId)
      .sort(),
  ).toEqual(
    liveRecords(library, 'mySpots')
      .map(({ id }) => id)
      .sort(),
  );
  for (const kind of ['favorites', 'groups', 'routes'] as const)
    expect(liveRecords(library, kind).length).toBeLessThanOrEqual(LIBRARY_LIMITS[kind]);
  const stops = liveRecords(library, 'routes').map(({ stopIds }) => stopIds);
  const lists = [...stops, ...liveRecords(library, 'groups').map(({ favoriteIds }) => favoriteIds)];
  expect(lists.filter((ids) => favoritesNamed(library, ids).length !== ids.length)).toEqual([]);
  expect(stops.filter((ids) => ids.length > ROUTE_STOPS.max)).toEqual([]);
}

test('any sequence keeps one favorite for each place, no dangling member, and the limits', () => {
  fc.assert(
    fc.property(start, steps, (library, sequence) => {
      const end = play(library, sequence, (_, after) => expectRules(after));
      const stored = JSON.parse(JSON.stringify(end));
      expect(librarySchema.parse(stored)).toEqual(stored);
    }),
    RUNS,
  );
});

test('every change is stamped later than what it replaces, and queued for the server', () => {
  const check = (before: Library, after: Library) => {
    for (const kind of LIBRARY_KINDS) {
      expect(Object.keys(before[kind]).filter((id) => !after[kind][id])).toEqual([]);
      for (const entry of Object.values(after[kind]).filter((each) => each !== before[kind][each.id])) {
        expect(entry.updatedAt > (before[kind][entry.id]?.updatedAt ?? '')).toBe(true);
        expect(after.unsent[kind]).toContain(entry.id);
      }
    }
  };
  fc.assert(
    fc.property(
      start,
      steps,
      (library, sequence) => void play({ ...library, unsent: EMPTY_LIBRARY.unsent }, sequence, check),
    ),
    RUNS,
  );
});

const withoutStamps = (library: Library) =>
  LIBRARY_KINDS.map((kind) =>
    Object.values(library[kind])
      .filter(isLive)
      .map(({ updatedAt, ...record }) => record),
  );

test('undo restores exactly, memberships and order included', () => {
  fc.assert(
    fc.property(start, steps, selection, (first, sequence, chosen) => {
      const before = play(first, sequence);
      const { library, removed } = remove(before, chosen, START);
      expect(withoutStamps(restore(library, removed, START))).toEqual(withoutStamps(before));
    }),
    RUNS,
  );
});
