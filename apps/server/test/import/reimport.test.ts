import type { Category, Spot } from '@city-guide/core/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { listContent } from '../../src/content/read';
import { saveContent } from '../../src/content/store';
import { applyImport, previewImport } from '../../src/import/importFile';
import type { PlanOptions } from '../../src/import/plan';
import { toReport } from '../../src/import/report';
import { EMPTY_CITY } from '../data/client';
import { startTestServer, type TestServer } from '../testServer';
import { CITY, lines } from './files';

let server: TestServer;
const empty = () => server.services.db.deleteFrom('content').execute();
beforeAll(async () => {
  server = await startTestServer([], { cityDir: EMPTY_CITY });
});
beforeEach(async () => void (await empty()));
afterAll(() => server.close());

const preview = (file: string, options: Partial<PlanOptions> = {}) =>
  previewImport(server.services.db, Buffer.from(file), {
    category: 'shelter',
    fileName: 'list.csv',
    city: CITY,
    ...options,
  });

async function load(file: string, options?: Partial<PlanOptions>) {
  const plan = await preview(file, options);
  await applyImport(server.services.db, plan);
  return { ...toReport(plan, 'en'), ids: plan.rows.map(({ spot }) => spot.id) };
}

const spots = async () => (await listContent(server.services.db, 'spots')).map(({ item }) => item);
const named = async (name: string) => (await spots()).find((spot) => spot.name === name)!;
const edit = async (name: string, fields: Partial<Spot>) =>
  saveContent(server.services.db, {
    spots: [{ item: { ...(await named(name)), ...fields, updatedAt: '2030-01-01T00:00:00Z' } }],
  });

const HEAD = '名称,緯度,経度,洪水,電話番号';
const [NORTH, SOUTH, EAST] = ['北小,33.51,138,1,000-1', '南小,33.49,138,1,', '東小,33.5,138.01,,'];
const ALL = lines(HEAD, NORTH, SOUTH, EAST);

it('writes nothing for the same file again', async () => {
  await load(ALL);
  expect((await preview(ALL)).entries).toEqual([]);
});

describe('ids survive with no id column', () => {
  it.each([
    ['a corrected position', '北小,33.53,138.02,1,000-1', ['lat', 'lng']],
    ['a new name', '北義務教育学校,33.51,138,1,000-1', ['name']],
    ['a lost designation', '北小,33.51,138,×,000-1', ['hazards']],
    ['a removed phone number', '北小,33.51,138,1,', ['phone']],
  ])('%s', async (_, row, fields) => {
    const [north, south, east] = (await load(ALL)).ids;
    const again = await load(lines(HEAD, EAST, row, SOUTH), { fileName: 'list (2).csv' });
    expect(again).toMatchObject({
      ids: [east, north, south],
      added: [],
      left: [],
      changed: [{ row: 3, fields }],
    });
  });

  it("an editor's change of name, position and category", async () => {
    const { ids } = await load(ALL);
    await edit('北小', { name: '別名', lat: 33.55, category: 'sightseeing' });
    expect((await load(ALL)).ids).toEqual(ids);
  });

  it('any order, removals and renumbering, among namesakes too', async () => {
    const places = Array.from({ length: 8 }, (_, index) => ({
      index,
      name: `公園${index % 3}`,
      lat: 33.41 + index / 50,
    }));
    const file = (rows: typeof places) =>
      lines('ID,名称,緯度,経度', ...rows.map(({ name, lat }, at) => `${at + 1},${name},${lat},138`));
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(places, { minLength: 1 }), async (rows) => {
        await empty();
        const { ids } = await load(file(places));
        const again = await load(file(rows));
        expect(again.ids).toEqual(rows.map(({ index }) => ids[index]));
        expect(again.left).toHaveLength(places.length - rows.length);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('namesakes that all moved a little, although their numbers shifted', async () => {
    const { ids } = await load(
      lines('NO,名称,緯度,経度', '1,公園,33.45,138', '2,公園,33.5,138', '3,公園,33.55,138'),
    );
    const again = await load(lines('NO,名称,緯度,経度', '1,公園,33.5001,138', '2,公園,33.5501,138'));
    expect(again).toMatchObject({ ids: ids.slice(1), left: [{ id: ids[0] }] });
  });
});

it('follows an id through a new name and position, but never a running number', async () => {
  for (const [heading, category, isSame] of [
    ['ID', 'shop', true],
    ['NO', 'shelter', false],
  ] as [string, Category, boolean][]) {
    const first = await load(lines(`${heading},名称,緯度,経度`, '1,北小,33.51,138'), { category });
    const second = await load(lines(`${heading},名称,緯度,経度`, '1,南小,33.49,138'), { category });
    expect(second.ids[0] === first.ids[0]).toBe(isSame);
  }
});

it("keeps apart an event's dates at one place", async () => {
  const file = (...days: number[]) =>
    lines('イベント名,緯度,経度,開始日', ...days.map((day) => `朝市,33.5,138,2030-04-${day}`));
  const { ids } = await load(file(11, 18), { category: 'event' });
  expect((await load(file(18, 25, 26), { category: 'event' })).ids[0]).toBe(ids[1]);
});

it('keeps what the file does not carry', async () => {
  await load(ALL);
  const additions = { photos: ['/photos/a.webp'], nameEn: 'South', phone: '000-9', published: false };
  await edit('南小', { ...additions, hazards: [{ kind: 'flood' }, { kind: 'tsunami' }] });
  await load(ALL.replace(SOUTH, '南小,33.49,138,×,'));
  expect(await named('南小')).toMatchObject({ ...additions, hazards: [{ kind: 'tsunami' }] });
  await load(lines('名称,緯度,経度', '北小,33.51,138'));
  expect(await named('北小')).toMatchObject({ phone: '000-1', hazards: [{ kind: 'flood' }] });
});

describe('a spot that left the file', () => {
  const WITHOUT_EAST = lines(HEAD, NORTH, SOUTH);
  beforeEach(async () => void (await load(ALL)));

  it('is unpublished, whatever the file is now called, and comes back with its row', async () => {
    expect((await load(WITHOUT_EAST, { fileName: '2031.csv' })).left).toMatchObject([{ name: '東小' }]);
    expect((await named('東小')).published).toBe(false);
    await load(ALL, { fileName: '2032.csv' });
    expect(await spots()).toMatchObject([{ published: true }, { published: true }, { published: true }]);
  });

  it('stays if the editor says so, and is listed again next time', async () => {
    await load(WITHOUT_EAST, { fileName: '2031.csv', keep: [(await named('東小')).id] });
    expect((await named('東小')).published).toBe(true);
    expect((await load(WITHOUT_EAST, { fileName: '2032.csv' })).left).toMatchObject([{ name: '東小' }]);
  });

  it('is not one whose row was only skipped', async () => {
    expect(await load(ALL.replace(EAST, '東小,33.5,138.01,△,'))).toMatchObject({
      left: [],
      skipped: [{ row: 4 }],
    });
  });

  it('is not one from another list', async () => {
    expect(
      (await load(lines(HEAD, NORTH, '西ビル,33.5,137.99,1,'), { fileName: 'towers.csv' })).left,
    ).toEqual([]);
  });

  it('is not every spot, when no row can be read', async () => {
    await expect(load(lines(HEAD, '別の所,138,33.5,1,'))).rejects.toThrow('nothing was changed');
    expect((await spots()).filter(({ published }) => published)).toHaveLength(3);
  });
});

it('saves nothing when one spot was saved after the plan was made', async () => {
  await load(ALL);
  const added = Array.from({ length: 600 }, (_, index) => `新${index},33.42,${137.95 + index / 1e4},1,`);
  const plan = await preview(lines(HEAD, ...added, NORTH, SOUTH, '東小,33.5,138.01,1,'));
  await edit('東小', { nameEn: 'East' });
  await expect(applyImport(server.services.db, plan)).rejects.toMatchObject({ statusCode: 409 });
  expect(await spots()).toHaveLength(3);
});
