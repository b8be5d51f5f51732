import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { CITY_FILE } from '../../../../scripts/sample-city/cityFile';
import { contentFile } from '../../../../scripts/sample-city/content/contentFile';
import { encodeOsm } from '../../../../scripts/sample-city/map/pbf';
import { buildTown } from '../../../../scripts/sample-city/map/town';
import { readOsm } from '../../src/osm/readOsm';
import { SAMPLE_CITY_DIR } from '../../src/paths';

const town = buildTown();
const committed = async (name: string) => JSON.parse(await readFile(join(SAMPLE_CITY_DIR, name), 'utf8'));

// The bytes depend on the zlib that Node was built with, so the maps are compared as read.
test('the generator reproduces the committed map', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'city-guide-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await writeFile(join(dir, CITY_FILE.osm), encodeOsm(town));
  const [fresh, kept] = await Promise.all(
    [dir, SAMPLE_CITY_DIR].map(async (folder) => {
      const { nodes, ways, relations } = await readOsm(join(folder, CITY_FILE.osm));
      return JSON.stringify([...nodes.values(), ...ways.values(), ...relations]);
    }),
  );
  expect(fresh === kept, 'Run npm run sample-city').toBe(true);
});

test('the generator reproduces the committed city and content', async () => {
  expect(await committed('city.json')).toEqual(CITY_FILE);
  expect(await committed(CITY_FILE.content)).toEqual(JSON.parse(contentFile(town)));
});
