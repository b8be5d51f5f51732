import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { readCityFolder } from '../../src/city/cityFolder';
import { type DatabaseOptions, openDatabase, sqlitePath } from '../../src/db/database';
import { claimMeta, readMeta, writeMeta } from '../../src/db/meta';
import { inSnapshot } from '../../src/db/transactions';
import { databaseEnv, dropDatabase } from '../testDatabase';
import { EMPTY_CITY } from './client';
import { times } from './records';

let options: DatabaseOptions;
beforeEach(async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'city-guide-'));
  options = {
    dataDir,
    url: (await databaseEnv(dataDir)).DATABASE_URL,
    city: (await readCityFolder(EMPTY_CITY)).city,
  };
});
afterEach(async () => {
  await dropDatabase(options.dataDir);
  rmSync(options.dataDir, { recursive: true });
});

test('instances that open a new database together all succeed, and one of them wins a claim', async () => {
  const instances = await Promise.all(times(6, () => openDatabase(options)));
  const claims = await Promise.all(instances.map((db) => claimMeta(db, 'first', 'me')));
  expect(claims.filter(Boolean)).toHaveLength(1);
  await Promise.all(instances.map((db) => db.destroy()));
});

test('a database remembers its city and refuses another', async () => {
  await (await openDatabase(options)).destroy();
  const city = { ...options.city, id: 'other', name: { ja: '別の町' } };
  await expect(openDatabase({ ...options, city })).rejects.toThrow(/belongs to Empty Town, not to 別の町/);
});

test('a database from a newer release is refused', async () => {
  const db = await openDatabase(options);
  await writeMeta(db, 'format', '999');
  await db.destroy();
  await expect(openDatabase(options)).rejects.toThrow(/newer release/);
});

test('a damaged file and a wrong address each stop the start with their remedy', async () => {
  writeFileSync(sqlitePath(options.dataDir), 'not a database '.repeat(100));
  await expect(openDatabase({ ...options, url: '' })).rejects.toThrow(/restore a backup/);
  await expect(openDatabase({ ...options, url: 'mysql://example' })).rejects.toThrow(/postgres:\/\//);
});

test('a failed write leaves nothing behind and holds up no other', async () => {
  const db = await openDatabase(options);
  const twice = db.transaction().execute(async (trx) => {
    for (const value of ['a', 'b']) await trx.insertInto('meta').values({ key: 'k', value }).execute();
  });
  await expect(twice).rejects.toThrow();
  await expect(
    db.insertInto('meta').values({ key: 'city', value: 'b' }).returningAll().execute(),
  ).rejects.toThrow();
  expect(await claimMeta(db, 'k', 'c')).toBe(true);
  await db.destroy();
});

test('a snapshot does not see a write made meanwhile', async () => {
  const db = await openDatabase(options);
  await inSnapshot(db, async (snapshot) => {
    await readMeta(snapshot, 'k');
    await writeMeta(db, 'k', 'new');
    expect([await readMeta(snapshot, 'k'), await readMeta(db, 'k')]).toEqual([undefined, 'new']);
  });
  await db.destroy();
});

test('SQLite writes through a WAL and syncs each commit in full', async () => {
  const db = await openDatabase({ ...options, url: '' });
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  await db.destroy();
});

test('a start does not wait for another process that is writing', async () => {
  const db = await openDatabase(options);
  await db.transaction().execute(async (trx) => {
    await writeMeta(trx, 'city_name', 'Empty Town');
    const other = await openDatabase(options);
    expect(await readMeta(other, 'city')).toBe(options.city.id);
    await other.destroy();
  });
  await db.destroy();
});

test('only its owner may read a SQLite database', async () => {
  const db = await openDatabase({ ...options, url: '' });
  for (const ending of ['', '-wal'])
    expect(statSync(sqlitePath(options.dataDir) + ending).mode & 0o077).toBe(0);
  await db.destroy();
});
