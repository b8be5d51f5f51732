import { text as collect } from 'node:stream/consumers';
import { CATEGORIES, HAZARD_KINDS, type Spot } from '@city-guide/core/wire';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { exportCsv } from '../../src/import/exportCsv';
import { changedFields } from '../../src/import/merge';
import { planImport } from '../../src/import/plan';
import { readRows } from '../../src/import/readRows';
import { spot } from '../data/records';
import { CITY, read } from './files';

const exported = (spots: Spot[]) => collect(exportCsv([spots], CITY.utcOffset));

const piece = fc.constantFrom(...'=+-@＝\'" ,;\t\r\n\v\x1b()○×1２ｱが店😀', '0312345678', 'SUM(A1)', '名称');
const words = fc.string({ unit: piece, minLength: 1, maxLength: 6 });
const oneLine = words.filter((text) => !/[\r\n]/.test(text));
const position = {
  lat: fc.double({ min: 33.4, max: 33.6, noNaN: true }),
  lng: fc.double({ min: 137.9, max: 138.1, noNaN: true }),
};
const instant = (year: number) =>
  fc
    .date({ min: new Date(`${year}-01-01`), max: new Date(`${year}-12-31`), noInvalidDate: true })
    .map((date) => date.toISOString());
const fields = fc.record(
  {
    ...position,
    category: fc.constantFrom(...CATEGORIES),
    name: words.filter((text) => text.trim() !== ''),
    published: fc.boolean(),
    issuesFreeParking: fc.boolean(),
    ...Object.fromEntries(
      ['nameEn', 'nameKana', 'description', 'descriptionEn', 'address', 'hours', 'phone'].map((name) => [
        name,
        words,
      ]),
    ),
    aliases: fc.array(oneLine, { maxLength: 3 }),
    photos: fc.subarray(['/photos/a.webp', 'https://example.org/a;b.jpg']),
    entrance: fc.record(position, { noNullPrototype: true }),
    eventStart: instant(2030),
    eventEnd: instant(2031),
    parkingCapacity: fc.nat(500),
    hazards: fc.uniqueArray(
      fc.record({ kind: fc.constantFrom(...HAZARD_KINDS), note: words }, { requiredKeys: ['kind'] }),
      { selector: ({ kind }) => kind },
    ),
  },
  { requiredKeys: [] },
);
const anySpots = fc
  .array(fields, { minLength: 1, maxLength: 4 })
  .map((list) => list.map((some, index) => spot(String(index), some)));

it('imports back unchanged, into the same database or an empty one', async () => {
  await fc.assert(
    fc.asyncProperty(anySpots, async (spots) => {
      const file = await readRows(Buffer.from(await exported(spots)), { category: 'shop', city: CITY });
      const options = { category: 'shop', fileName: 'spots.csv' } as const;
      expect(file.skipped).toEqual([]);
      expect(
        planImport(
          file,
          spots.map((item) => ({ item, revision: 1 })),
          options,
        ).entries,
      ).toEqual([]);
      const fresh = planImport(file, [], options).rows.map((row) => row.spot);
      expect(fresh.map(({ id }) => id)).toEqual(spots.map(({ id }) => id));
      expect(fresh.flatMap((copy, index) => changedFields(spots[index]!, copy))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('never holds a formula', async () => {
  await fc.assert(
    fc.asyncProperty(anySpots, async (spots) => {
      for (const cell of parse(await exported(spots), { bom: true }).flat())
        expect(cell).not.toMatch(/^\s*[=+\-@＝]|^[\t\r]/);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('is what Excel opens as UTF-8 without turning text into numbers or dates', async () => {
  const chunks = [];
  for await (const chunk of exportCsv([[spot('a', { phone: '0312345678', address: '1-2-3' })]], '+09:00'))
    chunks.push(chunk);
  expect(chunks[0]).toMatch(/^\uFEFF"spot_id",.*\r\n$/);
  expect(chunks[1]).toContain(`"'1-2-3","'0312345678"`);
});

it('does not undo what was saved after it was made, unless told to', async () => {
  const [a, b] = [spot('a'), spot('b')];
  const file = await exported([a, { ...b, name: '直した名前' }]);
  const newer = { ...a, phone: '000-1', updatedAt: '2099-01-01T00:00:00Z' };
  const known = [newer, b].map((item) => ({ item, revision: 1 }));
  const options = { category: 'shop', fileName: 'spots.csv' } as const;
  const plan = async (text: string) => planImport(await readRows(Buffer.from(text), options), known, options);
  expect(await plan(file)).toMatchObject({
    skipped: [{ row: 2, said: { en: expect.stringContaining('saved since') } }],
    entries: [{ item: { id: 'b', name: '直した名前' } }],
  });
  expect((await plan(file.replace(/"\d{4}-[^"]*"\r/, '\r'))).entries).toHaveLength(2);
});

it('finds the spot although spaces were typed around its id and category', async () => {
  const { spots } = await read('spot_id,category,published,名称,緯度,経度\na ,event　,１,朝市 ,33.5,138');
  expect(spots).toMatchObject([{ id: 'a', category: 'event', name: '朝市', published: true }]);
});

it('refuses a copied row that still has its id', async () => {
  const { added, skipped } = await read(await exported([spot('a'), spot('a', { name: '写し' })]));
  expect(added).toHaveLength(1);
  expect(skipped).toMatchObject([{ row: 3, reason: expect.stringContaining('row 2') }]);
});
