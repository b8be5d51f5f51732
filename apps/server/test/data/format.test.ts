import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sessionSchema } from '@city-guide/core/wire';
import Sqlite from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/backup/restore';
import { listContent } from '../../src/content/read';
import { openDatabase, sqlitePath } from '../../src/db/database';
import { readMeta } from '../../src/db/meta';
import { FORMAT_VERSION } from '../../src/db/migrate';
import { clientOf, PASSWORD } from './client';
import { startDataServer } from './dataServer';
import { times, use } from './records';

const VERSIONS = times(FORMAT_VERSION, (index) => index + 1);

/** A data folder as the release with that format left it, and a server of today. */
async function setUp(version: number) {
  const dataDir = mkdtempSync(join(tmpdir(), 'city-guide-'));
  const old = new Sqlite(sqlitePath(dataDir));
  old.exec('pragma foreign_keys = off');
  old.exec(readFileSync(join(import.meta.dirname, 'formats', `${version}.sql`), 'utf8'));
  old.close();
  const server = await startDataServer();
  onTestFinished(async () => {
    await server.close();
    rmSync(dataDir, { recursive: true });
  });
  return { dataDir, server };
}

test.each(VERSIONS)('a database of format %i opens in place', async (version) => {
  const { dataDir, server } = await setUp(version);
  const db = await openDatabase({ dataDir, city: server.database.city });
  expect(await readMeta(db, 'format')).toBe(String(FORMAT_VERSION));
  expect(await listContent(db, 'spots')).toMatchObject([
    { item: { id: 'draft' }, draft: true },
    { item: { id: 'shelter' }, source: 'shelters.csv', sourceKey: '1' },
  ]);
  expect(await db.selectFrom('photos').select('bytes').execute()).toEqual([
    { bytes: Buffer.from([0, 1, 255]) },
  ]);
  await db.destroy();
});

test.each(VERSIONS)('a backup of format %i is restored and served', async (version) => {
  const { dataDir, server } = await setUp(version);
  await restore(server.database, sqlitePath(dataDir));
  expect(await server.guest.content()).toMatchObject({
    spots: [{ name: '中央小学校', hazards: [{ kind: 'flood', note: '2階以上' }] }],
    notices: [{ id: 'coupon' }],
    transportGuides: [{ id: 'bus' }],
    trialPrograms: [{ id: 'trial' }],
    parkingProgram: { freeMinutes: 30 },
  });

  const signIn = async (email: string) =>
    sessionSchema.parse(
      (await server.guest.send('POST', '/auth/session', { email, password: PASSWORD })).body,
    );
  expect((await signIn('editor@example.org')).user.role).toBe('editor');
  const library = await clientOf(server.url, (await signIn('visitor@example.org')).token).pull();
  const favoriteIds = library.favorites.map(({ id }) => id).toSorted();
  expect(library).toMatchObject({
    mySpots: [{ name: '川辺のベンチ' }],
    redemptions: [{ status: 'accepted' }],
  });
  expect(favoriteIds).toHaveLength(2);
  expect(library.routes).toMatchObject([{ stopIds: expect.arrayContaining(favoriteIds) }]);
  expect(library.groups.map((each) => (each.deleted ? 'deleted' : each.name)).toSorted()).toEqual([
    'Day 1',
    'deleted',
  ]);

  const again = use('coupon', { deviceId: 'phone', redeemedAt: library.redemptions[0]!.redeemedAt });
  expect(await server.guest.redeem(again)).toBe('duplicate');
});
