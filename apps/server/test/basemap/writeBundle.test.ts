import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { spotSchema } from '@city-guide/core/wire';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { basemapRoutes } from '../../src/basemap/routes';
import { tilePath, tilesOf } from '../../src/basemap/tiles';
import { writeBundle } from '../../src/basemap/writeBundle';
import { saveContent } from '../../src/content/store';
import { startTestServer, type TestServer } from '../testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer([basemapRoutes]);
});
afterAll(() => server.close());

const spot = (id: string, fields = {}) =>
  spotSchema.parse({
    id,
    category: 'shelter',
    name: id,
    description: '',
    address: '',
    lat: 33.5,
    lng: 138,
    photos: [],
    issuesFreeParking: false,
    published: true,
    updatedAt: '2030-01-01T00:00:00Z',
    ...fields,
  });

it('bundles the tiles as served, every glyph range, and a dated copy of the published shelters', async () => {
  const { services, api } = server;
  const out = join(services.dataDir, 'bundle');
  await writeBundle(services, out);
  await saveContent(services.db, {
    spots: [
      { item: spot('new-open') },
      { item: spot('new-closed', { published: false }) },
      { item: spot('new-draft'), draft: true },
      { item: spot('new-shop', { category: 'shop' }) },
    ],
  });
  const before = Date.now();
  await writeBundle(services, out);

  const { city, syncedAt, spots } = JSON.parse(readFileSync(join(out, 'content.json'), 'utf8'));
  expect(city).toEqual(services.folder.city);
  expect(syncedAt).toBeGreaterThanOrEqual(before);
  expect(spots.filter(({ id }: { id: string }) => id.startsWith('new-'))).toEqual([spot('new-open')]);
  for (const path of Array.from(tilesOf(city.bounds), tilePath)) {
    const served = (await api.inject(`/map/tiles/${path}`)).rawPayload;
    expect(readFileSync(join(out, 'basemap/tiles', path)).equals(served)).toBe(true);
  }
  expect(readdirSync(join(out, 'basemap/glyphs/NotoSans'))).toHaveLength(256);
});

it('refuses to replace a folder that is not a bundle', async () => {
  const out = join(server.services.dataDir, 'documents');
  mkdirSync(out);
  writeFileSync(join(out, 'content.json'), 'mine');
  await expect(writeBundle(server.services, out)).rejects.toThrow('not a bundle');
  expect(readFileSync(join(out, 'content.json'), 'utf8')).toBe('mine');
});
