import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, toIso } from '@city-guide/core/time';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { type CityFolder, readCityFolder } from '../../src/city/cityFolder';
import { listContent } from '../../src/content/read';
import { saveContent } from '../../src/content/store';
import { type Database, openDatabase } from '../../src/db/database';
import { CommandError } from '../../src/errors';
import { SAMPLE_CITY_DIR } from '../../src/paths';
import { relativeTime } from '../../src/seed/relativeTime';
import { seedCity } from '../../src/seed/seedCity';
import { databaseEnv, dropDatabase } from '../testDatabase';

const sample = await readCityFolder(SAMPLE_CITY_DIR);
const SPOT = { id: 'a', category: 'shop', name: '店', lat: 33.5, lng: 138 };
const withSpot = (fields: object) => JSON.stringify({ spots: [{ ...SPOT, ...fields }] });

let dir: string;
let db: Database;
const open = async () =>
  openDatabase({ dataDir: dir, url: (await databaseEnv(dir)).DATABASE_URL, city: sample.city });
const spots = async () => (await listContent(db, 'spots')).map(({ item }) => item);

async function seed(content: string | Buffer, folder: Partial<CityFolder> = {}) {
  const contentFile = join(dir, 'content.json');
  await writeFile(contentFile, content);
  await seedCity({ db, folder: { ...sample, contentFile, ...folder }, say: () => {} });
}

beforeEach(async () => {
  dir = await mkdtemp(join(tmpdir(), 'city-guide-'));
  db = await open();
});
afterEach(async () => {
  await db.destroy();
  await dropDatabase(dir);
  await rm(dir, { recursive: true });
});

test('it seeds once, so what an editor deletes stays deleted', async () => {
  await seed(`\uFEFF${withSpot({})}`);
  expect(await spots()).toMatchObject([{ ...SPOT, published: true, photos: [] }]);
  await saveContent(db, { deleted: { spots: ['a'] } });
  await seed(withSpot({}));
  expect(await spots()).toEqual([]);
});

test('of two instances that start together, one seeds', async () => {
  const other = await open();
  const said: string[] = [];
  await Promise.all(
    [db, other].map((db) => seedCity({ db, folder: sample, say: (line) => said.push(line) })),
  ).finally(() => other.destroy());
  expect(said).toHaveLength(1);
  expect((await spots()).filter(({ category }) => category === 'parking')).toHaveLength(60);
});

test('picture files are stored, and web addresses are left alone', async () => {
  await writeFile(join(dir, 'a.svg'), '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>');
  const notice = { id: 'n', type: 'news', title: '題', body: '前![絵](a.svg)後', publishAt: 'now' };
  await seed(
    JSON.stringify({
      spots: [{ ...SPOT, photos: ['a.svg', 'https://example.com/b.jpg'] }],
      notices: [notice],
    }),
  );
  const { photos } = (await spots())[0]!;
  expect(photos).toEqual([expect.stringMatching(/^\/photos\/\w+\.webp$/), 'https://example.com/b.jpg']);
  expect((await listContent(db, 'notices'))[0]!.item.body).toBe(`前![絵](${photos[0]})後`);
});

test.each([
  ['{\n"spots": [,\n]}', /not valid JSON/],
  [Buffer.from([0x22, 0x93, 0x58, 0x22]), /UTF-8/],
  [withSpot({ nmae: 'x' }), /spots\[0\].*nmae/],
  [withSpot({ eventStart: 'tomorrow' }), /spots\[0\]\.eventStart: Expected a time/],
  [withSpot({ lat: 35 }), /outside the city/],
  [withSpot({ photos: ['missing.jpg'] }), /Cannot read .*missing\.jpg/],
  [withSpot({ photos: ['content.json'] }), /content\.json: .*picture/],
  [JSON.stringify({ spots: [SPOT, SPOT] }), /spots\[1\]\.id: "a" is used twice/],
])('broken content %# stops the start with one line', async (content, cause) => {
  const error = await seed(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(CommandError);
  expect(error.message).toMatch(cause);
  expect(error.message).not.toContain('\n');
});

test('a broken seed file leaves the database new, and the next start fills it', async () => {
  const file = join(dir, 'shelters.csv');
  const folder: Partial<CityFolder> = { spotsFromOsm: true, seed: [{ file, category: 'shelter' }] };
  await expect(seed(withSpot({}), folder)).rejects.toThrow(/shelters\.csv/);
  expect(await spots()).toEqual([]);
  await writeFile(file, '名称,緯度,経度\n体育館,33.501,138.001\n');
  await seed(withSpot({}), folder);
  expect((await spots()).map(({ name }) => name)).toEqual(expect.arrayContaining(['店', '体育館', '夢凪城']));
});

test.each([
  ['now-2h', '2030-05-18T22:00'],
  ['today', '2030-05-19T00:00'],
  ['today+13 18:30', '2030-06-01T18:30'],
  ['saturday 10:00', '2030-05-18T10:00'],
])('just after midnight on a Sunday in the city, "%s" is %s', (text, time) => {
  const now = Date.parse('2030-05-19T00:40:00+09:00');
  expect(toIso(relativeTime(text, now, '+09:00')!)).toBe(toIso(Date.parse(`${time}+09:00`)));
});

test('"saturday" always begins a weekend that has not ended', () => {
  const holds = (now: number) => {
    const start = relativeTime('saturday', now, '+00:00')!;
    return new Date(start).getUTCDay() === 6 && now < start + 2 * DAY_MS && start - now <= 5 * DAY_MS;
  };
  fc.assert(fc.property(fc.integer({ min: 0, max: 4e12 }), holds), { seed: 1 });
});
