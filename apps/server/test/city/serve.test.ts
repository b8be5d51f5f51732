import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { readCityFolder } from '../../src/city/cityFolder';
import { CommandError } from '../../src/errors';
import { httpSettingsSchema } from '../../src/http/settings';
import { readOsm } from '../../src/osm/readOsm';
import { readSettings } from '../../src/settings';
import { at, writeGridCity } from '../routing/gridCity';
import { CLI, spawnServer } from '../serverProcess';

function gridCity(settings?: object): string {
  const dir = writeGridCity(settings);
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** What a start that must fail says, apart from its progress. */
async function refusalOf(city: string, args: string[] = [], nodeArgs: string[] = []): Promise<string> {
  const serve = [
    CLI,
    'serve',
    '--api-only',
    '--port',
    '0',
    '--city',
    city,
    '--data',
    join(city, 'data'),
    ...args,
  ];
  const failure = await promisify(execFile)(process.execPath, [...nodeArgs, ...serve], {
    timeout: 100_000,
  }).catch((error) => error);
  const lines = String(failure.stderr)
    .split('\n')
    .filter((line) => line && !line.endsWith('…'));
  expect([failure.code, failure.stdout, lines]).toEqual([1, '', [expect.any(String)]]);
  return lines[0]!;
}

test('two first starts at once share a data folder, and a later start builds nothing', async () => {
  const city = gridCity({ spotsFromOsm: true });
  const options = { city, dataDir: join(city, 'data'), apiOnly: true };
  const firsts = await Promise.all([spawnServer(options), spawnServer(options)]);
  await Promise.all(firsts.map((server) => server.stop()));
  expect(firsts.map((server) => server.output()).join()).toContain('Building the routing graph…');

  const { url, output, stop } = await spawnServer(options);
  try {
    const get = async (path: string) => (await fetch(url + path)).json();
    expect(output()).not.toContain('…');
    expect(await get('/health')).toEqual({ status: 'ok' });
    expect((await get('/content')).spots).toHaveLength(2);
    expect((await get(`/route?from=${at(0, 0)}&to=${at(300, 0)}&mode=car`)).distanceM).toBe(300);
    const { paths } = await get('/openapi.json');
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(['/health', '/content', '/route', '/geocode/reverse', '/sync']),
    );
    expect(paths['/route'].get.parameters).toContainEqual(
      expect.objectContaining({ name: 'from', required: true }),
    );
  } finally {
    await stop();
  }
});

test('a busy or impossible port stops the start with one line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());
  const { port } = other.address() as AddressInfo;
  expect(await refusalOf(gridCity(), ['--port', String(port)])).toMatch(`Port ${port} is in use`);
  expect(await refusalOf(gridCity(), ['--port', '80a'])).toMatch(/--port.*up to 65535/);
});

test('an unsupported platform stops the start with one line', async () => {
  const pretend = 'data:text/javascript,import os from "node:os"; os.platform = () => "aix"';
  expect(await refusalOf(gridCity(), [], ['--import', pretend])).toMatch(/router cannot run.*VALHALLA_URL/);
});

test('a damaged extract, or one of somewhere else, stops the start with one line', async () => {
  const cut = gridCity();
  truncateSync(join(cut, 'map.osm.pbf'), 900);
  expect(await refusalOf(cut)).toMatch(/map\.osm\.pbf is not a whole OpenStreetMap extract/);
  const elsewhere = gridCity({
    bounds: [10, 10, 10.01, 10.01],
    start: { name: { ja: '駅' }, lat: 10, lng: 10 },
  });
  expect(await refusalOf(elsewhere)).toMatch(/no road near the city's start/);
});

test.each(['', '<?xml version="1.0"?><osm/>', '\0\0\0\u0005hello, this is no extract'])(
  '%j is no extract',
  async (text) => {
    const file = join(gridCity(), 'map.osm.pbf');
    writeFileSync(file, text);
    await expect(readOsm(file)).rejects.toThrow(CommandError);
  },
);

test('city.json may have a byte order mark and Windows line ends', async () => {
  const dir = gridCity();
  const clean = await readCityFolder(dir);
  const file = join(dir, 'city.json');
  writeFileSync(file, `\uFEFF${readFileSync(file, 'utf8').replaceAll(',', ',\r\n')}`);
  expect(await readCityFolder(dir)).toEqual(clean);
});

test.each([
  [{ utcOffset: 'JST' }, /"utcOffset".*\+09:00/],
  [{ bounds: [139, 33, 137, 34] }, /"bounds".*west, south, east, north/],
  [{ start: { name: { ja: '駅' }, lat: 1, lng: 1 } }, /"start".*inside the bounds/],
  [{ seed: [{ file: 'a.csv', category: 'shelters' }] }, /"seed\.0\.category".*"shelter"/],
  [{ seed: [{ file: 'a.csv', category: 'shelter' }] }, /a\.csv, which is not there/],
  [{ osm: '.' }, /which is not there/],
  [{ spotsFromOSM: true }, /spotsFromOSM/],
])('a city with %j is refused', async (settings, message) => {
  await expect(readCityFolder(gridCity(settings))).rejects.toThrow(message);
});

test.each([
  ['{\n"name": 1,\n}', /^[^\n]*not valid JSON[^\n]*$/],
  [Buffer.from([0x22, 0x8e, 0x73, 0x22]), /Save it again as UTF-8/],
  [undefined, /Cannot read .*city\.json.*--city/],
])('an unreadable city.json is refused (%#)', async (bytes, message) => {
  const dir = gridCity();
  if (bytes) writeFileSync(join(dir, 'city.json'), bytes);
  else rmSync(join(dir, 'city.json'));
  await expect(readCityFolder(dir)).rejects.toThrow(message);
});

test.each([
  { RATE_LIMIT: 'none' },
  { TRUST_PROXY: 'true' },
  { TRUST_PROXY: '0.0.0.0/0' },
  { TRUST_PROXY: '10.0.0.0/80' },
  { MAX_REQUESTS: '0' },
])('the setting %j is refused', (env) => {
  expect(() => readSettings(httpSettingsSchema, env)).toThrow(Object.keys(env)[0]);
});
