import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { backUp } from '../../src/backup/backUp';
import { TABLES } from '../../src/backup/copyTables';
import { restore } from '../../src/backup/restore';
import { saveContent } from '../../src/content/store';
import { connectSqlite, type Database } from '../../src/db/database';
import { readMeta, writeMeta } from '../../src/db/meta';
import { databaseEnv, dropDatabase } from '../testDatabase';
import { clientOf, PASSWORD, signUp } from './client';
import { type DataServer, startDataServer } from './dataServer';
import { coupon, group, spot, times, use } from './records';

let server: DataServer;
let dir: string;
let file: string;
beforeEach(async () => {
  server = await startDataServer();
  dir = mkdtempSync(join(tmpdir(), "city-guide-o'backup "));
  file = join(dir, 'backup.db');
});
afterEach(async () => {
  await server.close();
  rmSync(dir, { recursive: true });
});

const addSpot = (id: string) => saveContent(server.db, { spots: [{ item: spot(id) }] });

async function everyRow(db: Database): Promise<unknown> {
  const tables = TABLES.filter((table) => table !== 'feed').map(async (table) => {
    const rows = await db.selectFrom(table).selectAll().execute();
    return [table, rows.map((row) => JSON.stringify(row)).toSorted()];
  });
  return Object.fromEntries(await Promise.all(tables));
}

async function editBackup(edit: (db: Database) => Promise<unknown>): Promise<void> {
  const db = connectSqlite(file);
  await edit(db);
  await db.destroy();
}

test('every row survives a move to SQLite and back to the database under test', async () => {
  await saveContent(server.db, {
    spots: times(1100, (index) => ({ item: spot(`s${index}`) })),
    notices: [{ item: coupon('n') }],
  });
  const photos = times(20, (index) => ({
    id: `p${index}`,
    type: 'image/webp',
    bytes: Buffer.from([0, 255, index]),
  }));
  await server.db.insertInto('photos').values(photos).execute();
  const me = await signUp(server.url);
  await me.push({ groups: [group({ name: '一日目 🚲' })] });
  await me.redeem(use('n'));

  const [sqlite, last] = [await startDataServer({ DATABASE_URL: '' }), await startDataServer()];
  await backUp(server.database, file);
  await restore(sqlite.database, file);
  await backUp(sqlite.database, `${file}2`);
  await restore(last.database, `${file}2`);
  expect(await everyRow(last.db)).toEqual(await everyRow(server.db));
  expect((await clientOf(last.url, me.token).pull()).groups).toMatchObject([{ name: '一日目 🚲' }]);
  expect(readdirSync(dir)).toEqual(['backup.db', 'backup.db2']);
  expect(statSync(file).mode & 0o077).toBe(0);
  await Promise.all([sqlite.close(), last.close()]);
});

test('clients that are ahead of the backup get a reset, even once the counters have caught up', async () => {
  const me = await signUp(server.url);
  await addSpot('old');
  await backUp(server.database, file);
  await addSpot('lost');
  await me.push({ groups: [group({ name: 'lost' })] });
  const [content, library] = [await server.guest.content(), await me.pull()];

  await restore(server.database, file);
  expect(await server.guest.content(content.cursor)).toMatchObject({ reset: true, spots: [{ id: 'old' }] });
  await me.push({ groups: [group({ name: 'new' })] });
  expect(await me.pull(library.cursor)).toMatchObject({ reset: true, groups: [{ name: 'new' }] });
});

test('a restore keeps what it replaced, so that it can be undone', async () => {
  await backUp(server.database, file);
  await addSpot('new');
  const kept = await restore(server.database, file);
  expect((await server.guest.content()).spots).toEqual([]);
  await restore(server.database, kept!);
  expect((await server.guest.content()).spots).toMatchObject([{ id: 'new' }]);
});

test('a session that was signed out stays ended', async () => {
  const me = await signUp(server.url);
  await backUp(server.database, file);
  await me.send('DELETE', '/auth/session');
  await restore(server.database, file);
  expect((await me.send('GET', '/sync')).status).toBe(401);
  expect(
    (await server.guest.send('POST', '/auth/session', { email: me.email, password: PASSWORD })).status,
  ).toBe(200);
});

test.each<[string, () => unknown, RegExp]>([
  ['is missing', () => rmSync(file), /no file/],
  ['is empty', () => writeFileSync(file, ''), /not a whole/],
  ['is text', () => writeFileSync(file, 'name,lat,lng\n'.repeat(100)), /not a whole/],
  ['is cut short', () => writeFileSync(file, readFileSync(file).subarray(0, -5000)), /not a whole/],
  ['lacks its last bytes', () => writeFileSync(file, readFileSync(file).subarray(0, -10)), /not a whole/],
  ["is another city's", () => editBackup((db) => writeMeta(db, 'city', 'other')), /is a backup of/],
  ['is from a newer release', () => editBackup((db) => writeMeta(db, 'format', '999')), /newer release/],
  [
    'fails at its last table',
    () => editBackup((db) => sql`drop table redemptions`.execute(db)),
    /redemptions/,
  ],
])('a backup that %s changes nothing', async (_, spoil, message) => {
  await backUp(server.database, file);
  await spoil();
  await addSpot('kept');
  const before = await everyRow(server.db);
  await expect(restore(server.database, file)).rejects.toThrow(message);
  expect(await everyRow(server.db)).toEqual(before);
});

test('a backup overwrites no file, and does not invent a database', async () => {
  writeFileSync(file, 'precious');
  await expect(backUp(server.database, file)).rejects.toThrow(/already exists/);
  const unused = { ...server.database, url: (await databaseEnv(dir)).DATABASE_URL, dataDir: dir };
  await expect(backUp(unused, `${file}2`).finally(() => dropDatabase(dir))).rejects.toThrow(/no database/);
  expect(readFileSync(file, 'utf8')).toBe('precious');
});

test("a backup by a newer release leaves the database, and the copy, in the older one's format", async () => {
  await writeMeta(server.db, 'format', '1');
  await backUp(server.database, file);
  expect(await readMeta(server.db, 'format')).toBe('1');
  await editBackup(async (copy) => expect(await readMeta(copy, 'format')).toBe('1'));
});
