import { randomUUID } from 'node:crypto';
import { SYNC_REQUEST_LIMITS, type SyncOutcome } from '@city-guide/core/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { hardCap } from '../../src/sync/write';
import { signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { DAY, favorite, fromNow, group, MINUTE, myRoute, mySpot, times } from './records';

let server: DataServer;
beforeAll(async () => {
  server = await startDataServer();
});
afterAll(() => server.close());

const verdicts = (outcomes: SyncOutcome[]) => outcomes.map((outcome) => outcome.reason ?? outcome.status);
const tombstone = (id: string, updatedAt = fromNow(0)) => ({ id, updatedAt, deleted: true });

test('each kind goes up and comes down, and a delta holds only what changed', async () => {
  const me = await signUp(server.url);
  const library = { favorites: [favorite()], mySpots: [mySpot()], groups: [group()], routes: [myRoute()] };
  expect(verdicts(await me.push(library))).toEqual(times(4, () => 'accepted'));
  const first = await me.pull();
  expect(first).toMatchObject({ reset: true, ...library });

  const renamed = { ...library.groups[0], name: 'Day 2', updatedAt: fromNow(0) };
  expect(verdicts(await me.push({ ...library, groups: [renamed] }))).toEqual(times(4, () => 'accepted'));
  const delta = await me.pull(first.cursor);
  expect(delta).toMatchObject({ reset: false, favorites: [], mySpots: [], groups: [renamed], routes: [] });
  expect(await me.pull(delta.cursor)).toMatchObject({ reset: false, cursor: delta.cursor, groups: [] });
  expect(await me.pull(`${delta.cursor}0`)).toMatchObject({ reset: true, groups: [renamed] });
});

test('the later write wins by its instant, whatever its offset', async () => {
  const me = await signUp(server.url);
  const later = group({ name: 'later', updatedAt: '2025-01-01T01:00:00Z' });
  await me.push({ groups: [later] });
  const earlier = { ...later, name: 'earlier', updatedAt: '2025-01-01T09:30:00+09:00' };
  expect(verdicts(await me.push({ groups: [earlier] }))).toEqual(['superseded']);
  expect((await me.pull()).groups).toEqual([later]);
});

test('fault 9: a deletion wins a tie and outlasts a stale device, and keeps nothing of the record', async () => {
  const me = await signUp(server.url);
  const bench = mySpot();
  await me.push({ mySpots: [bench] });
  await me.push({ mySpots: [{ ...bench, deleted: true }] });
  expect(verdicts(await me.push({ mySpots: [bench] }))).toEqual(['superseded']);
  expect((await me.send('GET', '/sync')).body).toHaveProperty('mySpots', [
    tombstone(bench.id, bench.updatedAt),
  ]);
  expect(verdicts(await me.push({ mySpots: [{ ...bench, updatedAt: fromNow(0) }] }))).toEqual(['accepted']);
});

test('the result does not depend on the order or repetition of writes', async () => {
  const me = await signUp(server.url);
  const version = fc.record({ second: fc.nat(2), name: fc.constantFrom('a', 'b'), deleted: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(version, { minLength: 2, maxLength: 5 }), async (versions) => {
      const as = (id: string) =>
        versions.map(({ second, ...fields }) =>
          group({ id, ...fields, updatedAt: `2025-01-01T00:00:0${second}Z` }),
        );
      const [together, apart] = [randomUUID(), randomUUID()];
      await me.push({ groups: [...as(together), ...as(together)] });
      for (const record of as(apart).toReversed()) await me.push({ groups: [record] });
      const { groups } = await me.pull();
      expect(groups).toContainEqual({ ...groups.find(({ id }) => id === together), id: apart });
    }),
    { seed: 3, numRuns: 20 },
  );
});

test('a bad record is refused by itself, with a reason', async () => {
  const me = await signUp(server.url);
  const good = group();
  const bad = [
    group({ name: '' }),
    group({ name: 'a\0b' }),
    group({ color: 'red' }),
    null,
    7,
    { id: 'x', deleted: true },
  ];
  const outcomes = await me.push({ groups: [...bad, good, group({ updatedAt: fromNow(DAY) })] });
  expect(verdicts(outcomes)).toEqual([...bad.map(() => 'invalid'), 'accepted', 'future_stamp']);
  expect(outcomes[2]).toMatchObject({
    kind: 'groups',
    status: 'refused',
    message: expect.stringContaining('color'),
  });
  expect((await me.pull()).groups).toEqual([good]);
});

test('nulls, unknown fields, a bare tombstone and a slightly fast clock are all accepted', async () => {
  const me = await signUp(server.url);
  const bench = mySpot({ updatedAt: fromNow(MINUTE) });
  const gone = tombstone(randomUUID());
  await me.push({
    mySpots: [{ ...bench, ownerId: null, addressLabel: null, memo: null, deleted: null, extra: 1 }],
    routes: [gone],
  });
  const { mySpots, routes } = await me.pull();
  expect({ mySpots, routes }).toEqual({ mySpots: [bench], routes: [gone] });
});

test('at the hard cap additions are refused, while edits and deletions work and make room', async () => {
  const me = await signUp(server.url);
  const groups = times(hardCap('groups') + 1, () => group());
  expect(verdicts(await me.push({ groups })).slice(-2)).toEqual(['accepted', 'over_limit']);
  const edit = { ...groups[0], name: 'edited', updatedAt: fromNow(0) };
  const outcomes = await me.push({ groups: [edit, groups.at(-1), group(), tombstone(groups[1]!.id)] });
  expect(verdicts(outcomes)).toEqual(['accepted', 'accepted', 'over_limit', 'accepted']);
});

test('a library at the hard cap fits in one request each way', async () => {
  const me = await signUp(server.url);
  const favorites = times(hardCap('favorites'), () => favorite({ name: '名'.repeat(100) }));
  const favoriteIds = favorites.map(({ id }) => id);
  const outcomes = await me.push({
    favorites,
    mySpots: times(hardCap('mySpots'), () =>
      mySpot({ memo: 'あ'.repeat(200), addressLabel: '町'.repeat(200) }),
    ),
    groups: times(hardCap('groups'), () => group({ favoriteIds })),
    routes: times(hardCap('routes'), () => myRoute({ stopIds: favoriteIds.slice(0, 10) })),
  });
  expect(new Set(verdicts(outcomes))).toEqual(new Set(['accepted']));
  const feed = await me.pull();
  expect([...feed.favorites, ...feed.mySpots, ...feed.groups, ...feed.routes]).toHaveLength(outcomes.length);
});

test('an oversized body gets 413, and a malformed one 400', async () => {
  const { token } = await signUp(server.url);
  const put = async (payload: object) =>
    (
      await server.api.inject({
        method: 'PUT',
        url: '/sync',
        headers: { authorization: `Bearer ${token}` },
        payload,
      })
    ).statusCode;
  expect(await put({ groups: ['x'.repeat(SYNC_REQUEST_LIMITS.bytes)] })).toBe(413);
  expect(await put({ groups: times(SYNC_REQUEST_LIMITS.recordsOfAKind + 1, () => 0) })).toBe(413);
  expect(await put({ groups: 'none' })).toBe(400);
});

test("no user can read or write another's records", async () => {
  const [mine, theirs] = [await signUp(server.url), await signUp(server.url)];
  const secret = group({ name: 'secret' });
  await theirs.push({ groups: [secret] });
  const { cursor } = await theirs.pull();
  await mine.push({
    groups: [{ ...secret, name: 'overwritten', ownerId: theirs.user.id, updatedAt: fromNow(0) }],
  });
  expect(await mine.pull(cursor)).toMatchObject({ reset: true, groups: [{ name: 'overwritten' }] });
  await mine.push({ groups: [tombstone(secret.id, fromNow(MINUTE))] });
  expect((await theirs.pull()).groups).toEqual([secret]);
  expect((await server.guest.send('GET', '/sync')).status).toBe(401);
  expect((await server.guest.send('PUT', '/sync', { groups: [secret] })).status).toBe(401);
});
