import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { basemapRoutes } from '../../src/basemap/routes';
import { startTestServer, type TestServer } from '../testServer';
import { readTile } from './readTile';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer([basemapRoutes]);
});
afterAll(() => server.close());

describe("the sample city's tiles", () => {
  it('hold streets, buildings, rail and bilingual names around the start', async () => {
    const { features, isOn } = await readTile(server.api, server.services.folder.city.start);
    expect(isOn('sea')).toBe(false);
    expect(features('building').length).toBeGreaterThan(100);
    expect(features('rail')).not.toEqual([]);
    expect(features('road').map(({ properties }) => properties)).toContainEqual(
      expect.objectContaining({ kind: 'major', name: expect.any(String), nameEn: expect.any(String) }),
    );
  });

  it('show sea at the corner of the bounds, and well beyond them', async () => {
    const [lng, lat] = server.services.folder.city.bounds;
    expect((await readTile(server.api, { lng, lat })).isOn('sea')).toBe(true);
    expect((await readTile(server.api, { lng: lng - 1, lat }, 9)).isOn('sea')).toBe(true);
  });

  it('leave buildings out when zoomed out', async () => {
    const { features } = await readTile(server.api, server.services.folder.city.start, 12);
    expect(features('building')).toEqual([]);
  });
});

describe.each(['/map/tiles/0/0/0.pbf', '/map/glyphs/NotoSans/0-255.pbf'])('%s', (url) => {
  it('is compressed for a client that accepts it', async () => {
    const plain = await server.api.inject(url);
    const packed = await server.api.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
    expect([plain.statusCode, plain.headers['content-encoding']]).toEqual([200, undefined]);
    expect(gunzipSync(packed.rawPayload).equals(plain.rawPayload)).toBe(true);
  });

  it('is cached, and not sent again while unchanged', async () => {
    const { headers } = await server.api.inject(url);
    expect(headers['cache-control']).toContain('max-age');
    const again = await server.api.inject({ url, headers: { 'if-none-match': String(headers.etag) } });
    expect(again.statusCode).toBe(304);
  });
});

it.each([
  ['/map/tiles/14/0/0.pbf', 204],
  ['/map/tiles/99/0/0.pbf', 204],
  ['/map/tiles/a/0/0.pbf', 400],
  ['/map/glyphs/Other/0-255.pbf', 404],
  ['/map/glyphs/NotoSans/..%2F..%2Fpackage.json', 404],
])('answers %s with %i', async (url, status) => {
  expect((await server.api.inject(url)).statusCode).toBe(status);
});
