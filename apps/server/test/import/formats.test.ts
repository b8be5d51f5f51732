import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES } from '../../src/import/limits';
import { FileError } from '../../src/import/messages';
import { lines, read } from './files';

const CLEAN = lines('名称,緯度,経度,住所', '港の食堂,33.5,138.01,本町1-2', '山のパン屋,33.51,137.99,川端3');
const toFullWidth = (text: string) =>
  text.replace(/[\d.]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
const encoded = (to: Encoding.Encoding) =>
  Uint8Array.from(Encoding.convert(CLEAN, { from: 'UNICODE', to, type: 'array' }));
const point = (coordinates: unknown, properties: object, type = 'Point') => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const collection = (...features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });
const GRID = [
  ['名称', '緯度', '経度', '住所'],
  ['港の食堂', 33.5, 138.01, '本町1-2'],
  ['山のパン屋', 33.51, 137.99, '川端3'],
];

describe('a file as people save it reads like the clean one', () => {
  it.each<[string, () => string | Uint8Array | Promise<Uint8Array>]>([
    ['Shift_JIS', () => encoded('SJIS')],
    ['EUC-JP', () => encoded('EUCJP')],
    ["Excel's Unicode text", () => Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['a BOM and CRLF', () => `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['tabs', () => CLEAN.replaceAll(',', '\t')],
    ['semicolons and decimal commas', () => `sep=;\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['title rows', () => `お店の一覧,,,\n令和12年4月現在\n\n${CLEAN}`],
    ['empty rows', () => CLEAN.replaceAll('\n', '\n,,,\n\n')],
    ['headings repeated on each page', () => CLEAN.replace('山の', '名称,緯度,経度,住所\n山の')],
    ['full-width digits', () => toFullWidth(CLEAN)],
    ['spaces around cells', () => CLEAN.replaceAll(',', '　, ')],
    ['English headings', () => CLEAN.replace(/.*/, 'Name,Latitude,Longitude,Address')],
    [
      'headings with units',
      () => CLEAN.replace(/.*/, '施設 名称,緯度（世界測地系）,経度(10進法),所在地_連結表記'),
    ],
    ['degrees and minutes', () => CLEAN.replace('33.5,', '北緯33度30分,')],
    ['XLSX', () => writeWorkbook(GRID).toBuffer()],
    [
      'XLSX with a cover sheet',
      () =>
        writeWorkbook([
          { sheet: '説明', data: [['お読みください']] },
          { sheet: '一覧', data: GRID },
        ]).toBuffer(),
    ],
    [
      'GeoJSON',
      () =>
        collection(...GRID.slice(1).map(([名称, lat, lng, 住所]) => point([lng, lat, 0], { 名称, 住所 }))),
    ],
  ])('%s', async (_, make) => {
    const clean = await read(CLEAN);
    expect(clean.spots).toMatchObject([
      { name: '港の食堂', lat: 33.5, lng: 138.01, address: '本町1-2' },
      { name: '山のパン屋' },
    ]);
    expect(await read(await make())).toMatchObject({ spots: clean.spots, skipped: [] });
  });
});

it('numbers rows as a spreadsheet does, and says why each is skipped', async () => {
  const { skipped, spots } = await read(
    lines(
      '一覧',
      '',
      'name,lat,lng,description',
      'A,33.5,138,"two\nlines"',
      '',
      ',33.5,138',
      'B,,',
      'C,138,33.5',
      'D,35.6,139.7',
      'E,north,138',
      'F,33.5,138,one,two',
      'G,0,0',
      `${'H'.repeat(301)},33.5,138`,
    ),
  );
  expect(spots).toMatchObject([{ name: 'A', description: 'two\nlines' }]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual(
    [
      /^6 .*name is empty/,
      /^7 .*missing/,
      /^8 .*swapped/,
      /^9 .*outside the city/,
      /^10 "north"/,
      /^11 .*more cells/,
      /^12 .*missing/,
      /^13 .*"name" is too long/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

it('skips the GeoJSON features that are not points', async () => {
  const line = point(
    [
      [138, 33.5],
      [138.01, 33.5],
    ],
    { name: 'B' },
    'LineString',
  );
  const { added, skipped } = await read(collection(point([138, 33.5], { name: 'A' }), line, null));
  expect(added).toEqual([{ row: 1, name: 'A' }]);
  expect(skipped).toMatchObject([{ row: 2, reason: 'The geometry is not a point.' }, { row: 3 }]);
});

it("reads Excel's own dates and times, and names the sheets that it leaves", async () => {
  const day = { value: new Date('2030-04-25'), format: 'yyyy/m/d' };
  const data = [
    ['イベント名', '緯度', '経度', '開始日', '開始時間'],
    ['朝市', 33.5, 138, day, { value: 0.375, format: 'h:mm' }],
  ];
  const { spots, notes } = await read(
    await writeWorkbook([
      { sheet: '春', data },
      { sheet: '秋', data },
    ]).toBuffer(),
    'event',
  );
  expect(spots).toMatchObject([{ eventStart: '2030-04-25T09:00:00+09:00' }]);
  expect(notes).toEqual([expect.stringContaining('秋')]);
});

describe('a file is refused with its cause', () => {
  const farCell = async () => {
    const parts = unzipSync(await writeWorkbook(GRID).toBuffer());
    const sheet = Buffer.from(parts['xl/worksheets/sheet1.xml']!).toString();
    const far = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet.replace('</sheetData>', far)) });
  };
  const understated = () => {
    const zip = Buffer.from(zipSync({ 'xl/a.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }));
    const DECLARED_SIZE_AT = 22;
    zip.writeUInt32LE(100, DECLARED_SIZE_AT);
    return zip;
  };

  it.each<[string, () => string | Uint8Array | Promise<Uint8Array>, RegExp]>([
    [
      'unknown headings',
      () => lines('一覧', '屋号;場所;緯度', 'a;b;1'),
      /needs columns.*名称.*緯度.*経度.*Found: 屋号, 場所, 緯度/,
    ],
    ['nothing', () => '', /empty/],
    ['only headings', () => 'name,lat,lng\n', /no rows/],
    [
      'an open quotation mark',
      () => lines('name,lat,lng', 'A,33.5,138', '"B,33.5,138', 'C,33.5,138'),
      /row 3/,
    ],
    ['two columns that disagree', () => lines('name,lat,lng,津波,津波', 'A,33.5,138,1,'), /Two columns/],
    ['cut-off JSON', () => '{"features": [', /not valid JSON/],
    ['GeoJSON under a comment', () => `// shelters\n${collection()}`, /not valid JSON/],
    ['other JSON', () => '[{"name": "A"}]', /not GeoJSON/],
    [
      'Windows-1252',
      () => Buffer.from('name,lat,lng\r\nBar \x96 one,33.5,138\r\n', 'latin1'),
      /Save it as "CSV UTF-8"/,
    ],
    ['a control character', () => CLEAN.replace('山', '\x1b'), /Line 3 holds a control character/],
    ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /not CSV, XLSX or GeoJSON/],
    ['a PDF', () => '%PDF-1.7', /not CSV, XLSX or GeoJSON/],
    ['a ZIP archive', () => zipSync({ 'a.csv': strToU8(CLEAN) }), /unpack it/],
    ['too many bytes', () => new Uint8Array(MAX_FILE_BYTES + 1), /larger than 40 MB/],
    ['too many rows', () => `name,lat,lng\n${'a,,\n'.repeat(MAX_ROWS + 1)}`, /more than 100,000 rows/],
    ['an archive that understates its size', understated, /when unpacked/],
    ['a stray cell far away', farCell, /cells/],
  ])('%s', async (_, make, message) => {
    await expect(read(await make())).rejects.toThrow(message);
  });

  it('and never with a crash, whatever is in it', async () => {
    const cell = fc.oneof(
      fc.string(),
      fc.constantFrom('33.5', '138', '"', '2030-04-25', '9999-99-99', '○', '\0'),
    );
    const csv = fc
      .array(fc.array(cell, { maxLength: 7 }))
      .map((rows) => `name,lat,lng,start,end,start_time,flood\n${rows.join('\n')}`);
    const json = fc
      .array(fc.jsonValue())
      .map((values) => collection(...values, ...values.map((value) => point(value, { name: value }))));
    const file = fc.oneof(csv, json, fc.uint8Array());
    await fc.assert(
      fc.asyncProperty(file, fc.constantFrom('event', 'shelter' as const), async (content, category) => {
        await read(content, category).catch((error) => expect(error).toBeInstanceOf(FileError));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

it('gives any name in one Unicode form, with nothing invisible in it', async () => {
  const character = fc.integer({ min: 0x20, max: 0xfffd }).filter((code) => code < 0xd800 || code > 0xdfff);
  const tricky = fc.constantFrom('か\u3099', '\u200B', 'ｶﾞ', '１', '　', '校');
  const unit = fc.oneof(
    character.map((code) => String.fromCharCode(code)),
    tricky,
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async (text) => {
      const name = `店${text}店`;
      const { spots } = await read(collection(point([138, 33.5], { name, address: name })));
      const clean = name.replace(/[\p{Cc}\u200B\uFEFF]/gu, '').normalize();
      expect(spots).toMatchObject([{ name: clean, address: clean.normalize('NFKC') }]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
