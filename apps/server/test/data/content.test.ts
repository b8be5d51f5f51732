import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FeedBody } from '../../src/content/feedBody';
import { findContent, listContent } from '../../src/content/read';
import { ENDED_NOTICE_KEPT_MS } from '../../src/content/schedule';
import { saveContent } from '../../src/content/store';
import { openDatabase } from '../../src/db/database';
import { type DataServer, startDataServer } from './dataServer';
import { coupon, DAY, fromNow, HOUR, spot, times } from './records';

let server: DataServer;
beforeEach(async () => {
  server = await startDataServer();
});
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

const idsOf = (items: { id: string }[]) => items.map((item) => item.id);
const saveSpots = (...spots: ReturnType<typeof spot>[]) =>
  saveContent(server.db, { spots: spots.map((item) => ({ item })) });
const pass = (ms: number) => vi.setSystemTime(Date.now() + ms);

test('a delta holds what changed, and only the ids of what was unpublished or deleted', async () => {
  await saveSpots(spot('kept'), spot('edited'), spot('hidden'), spot('deleted'));
  const first = await server.guest.content();
  expect(first.reset).toBe(true);
  expect(first.spots).toHaveLength(4);

  await saveSpots(
    spot('edited', { name: '新しい名前' }),
    spot('hidden', { published: false, name: 'secret' }),
  );
  await saveContent(server.db, { deleted: { spots: ['deleted', 'never there'] } });
  const delta = await server.guest.content(first.cursor);
  expect(delta).toMatchObject({ reset: false, spots: [{ id: 'edited', name: '新しい名前' }] });
  expect(delta.removed.spots.toSorted()).toEqual(['deleted', 'hidden']);
  expect(JSON.stringify(delta)).not.toContain('secret');
  expect(await server.guest.content()).toMatchObject({
    spots: [{ id: 'edited' }, { id: 'kept' }],
    removed: { spots: [] },
  });
});

test('a cursor that the server never gave gets a reset and everything', async () => {
  await saveSpots(spot('a'));
  const { cursor } = await server.guest.content();
  for (const unknown of ['nonsense', '2027-01-01T00:00:00Z', `${cursor}0`, `x${cursor}`, '%00'])
    expect(await server.guest.content(unknown)).toMatchObject({ reset: true, spots: [{ id: 'a' }] });
});

test('drafts and scheduled notices never leave the server, not even as ids', async () => {
  const { cursor } = await server.guest.content();
  const notices = [
    { item: coupon('secret-1'), draft: true },
    { item: coupon('secret-2', { publishAt: fromNow(HOUR) }) },
  ];
  for (let round = 0; round < 2; round++)
    await saveContent(server.db, { notices, spots: [{ item: spot('secret-3', { published: false }) }] });
  expect(JSON.stringify([await server.guest.content(), await server.guest.content(cursor)])).not.toContain(
    'secret',
  );
  await saveContent(server.db, { deleted: { notices: ['secret-1', 'secret-2'], spots: ['secret-3'] } });
  expect(JSON.stringify(await server.guest.content(cursor))).not.toContain('secret');
});

test('a notice arrives in a delta when it falls due, stays after it ends, and leaves long after', async () => {
  await saveContent(server.db, {
    notices: [{ item: coupon('n', { publishAt: fromNow(HOUR), expireAt: fromNow(DAY) }) }],
  });
  const { revision } = (await findContent(server.db, 'notices', 'n'))!;
  const before = await server.guest.content();
  pass(HOUR);
  const due = await server.guest.content(before.cursor);
  expect(idsOf(due.notices)).toEqual(['n']);
  expect(await findContent(server.db, 'notices', 'n')).toMatchObject({ revision });
  pass(30 * DAY);
  expect(idsOf((await server.guest.content()).notices)).toEqual(['n']);
  pass(ENDED_NOTICE_KEPT_MS);
  expect(await server.guest.content(due.cursor)).toMatchObject({ notices: [], removed: { notices: ['n'] } });
});

test('the feed is served while a long write holds up a notice that has fallen due', async () => {
  await saveContent(server.db, { notices: [{ item: coupon('n', { publishAt: fromNow(HOUR) }) }] });
  pass(HOUR);
  const during = await server.db.transaction().execute(async (trx) => {
    await saveContent(trx, {});
    return server.guest.content();
  });
  expect(during.notices).toEqual([]);
  expect(idsOf((await server.guest.content(during.cursor)).notices)).toEqual(['n']);
});

test('a sync with no changes is under 1 kB with its headers, however long the parking rule', async () => {
  const parkingProgram = {
    freeMinutes: 30,
    rule: times(2000, (i) => String.fromCodePoint(0x4e00 + i)).join(''),
  };
  await saveContent(server.db, { parkingProgram: { item: parkingProgram } });
  const first = await server.guest.content();
  expect(first.parkingProgram).toEqual(parkingProgram);
  const { rawPayload, headers } = await server.api.inject({
    url: `/content?since=${first.cursor}`,
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(rawPayload.length + JSON.stringify(headers).length).toBeLessThan(1000);
});

test('a cached feed still carries the present time, and is compressed only for those who accept it', async () => {
  await server.guest.content();
  pass(HOUR);
  expect((await server.guest.content()).serverTime).toBe(new Date().toISOString());
  for (const accepted of ['identity', 'gzip;q=0']) {
    const answer = await server.api.inject({ url: '/content', headers: { 'accept-encoding': accepted } });
    expect(answer.json()).toMatchObject({ serverTime: new Date().toISOString() });
  }
});

test('the compressed feed unpacks to the plain one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary' }),
      fc.nat(3000),
      fc.date({ noInvalidDate: true }),
      async (text, repeats, now) => {
        const body = await FeedBody.from(text.repeat(repeats));
        expect(gunzipSync(Buffer.concat(body.gzipped(now))).equals(Buffer.concat(body.plain(now)))).toBe(
          true,
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

test('a copy that follows deltas ends up equal to a whole one', async () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    action: fc.constantFrom('publish', 'unpublish', 'delete'),
    thenSync: fc.boolean(),
  });
  const copy = new Map<string, unknown>();
  let { cursor } = await server.guest.content();
  for (const [index, { id, action, thenSync }] of fc.sample(step, { seed: 2, numRuns: 60 }).entries()) {
    if (action === 'delete') await saveContent(server.db, { deleted: { spots: [id] } });
    else await saveSpots(spot(id, { name: `v${index}`, published: action === 'publish' }));
    if (!thenSync) continue;
    const delta = await server.guest.content(cursor);
    cursor = delta.cursor;
    for (const item of delta.spots) copy.set(item.id, item);
    for (const removed of delta.removed.spots) copy.delete(removed);
    expect(copy).toEqual(new Map((await server.guest.content()).spots.map((item) => [item.id, item])));
  }
});

test('saving over a newer revision is refused, and nothing of that save is kept', async () => {
  const stale = await saveSpots(spot('a'));
  await saveContent(server.db, {
    spots: [{ item: spot('a', { name: 'theirs' }), ifRevision: stale, source: 'file' }],
  });
  const late = { spots: [{ item: spot('b') }], notices: [{ item: coupon('n'), ifRevision: stale }] };
  await expect(saveContent(server.db, late)).rejects.toMatchObject({ statusCode: 409 });
  await expect(saveContent(server.db, { spots: [{ item: spot('a'), ifRevision: stale }] })).rejects.toThrow();
  expect(await listContent(server.db, 'spots')).toMatchObject([{ item: { name: 'theirs' } }]);
  await saveSpots(spot('a'));
  expect(await listContent(server.db, 'spots', { source: 'file' })).toHaveLength(1);
});

test("during another process's long write the feed answers, and afterwards has all of it", async () => {
  const command = await openDatabase(server.database);
  const before = await server.guest.content();
  let waiting: Promise<number> | undefined;
  await command.transaction().execute(async (trx) => {
    await saveContent(trx, { spots: times(2500, (index) => ({ item: spot(`s${index}`) })) });
    waiting = saveSpots(spot('queued'));
    expect(await server.guest.content()).toMatchObject({ cursor: before.cursor, spots: [] });
  });
  await waiting;
  await command.destroy();
  expect(new Set(idsOf((await server.guest.content(before.cursor)).spots)).size).toBe(2501);
});
