import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { basemapRoutes } from '../src/basemap/routes';
import { readTile } from '../test/basemap/readTile';
import { startTestServer } from '../test/testServer';

async function tilesOf(
  city: string,
): Promise<(lat: number, lng: number, zoom?: number) => ReturnType<typeof readTile>> {
  const cityDir = join(process.env.REAL_DATA ?? '', 'data', 'cities', city);
  const { api, close } = await startTestServer([basemapRoutes], { cityDir });
  onTestFinished(close);
  return (lat, lng, zoom) => readTile(api, { lat, lng }, zoom);
}

it("Ishigaki's tiles hold its sea, streets and buildings", async () => {
  const tileAt = await tilesOf('ishigaki');
  for (const zoom of [8, 11, 14]) {
    const [naguraBay, mountOmoto] = [await tileAt(24.4, 124.11, zoom), await tileAt(24.427, 124.183, zoom)];
    expect([naguraBay.isOn('sea'), mountOmoto.isOn('sea')]).toEqual([true, false]);
  }
  const downtown = await tileAt(24.3405, 124.158);
  expect(downtown.isOn('sea')).toBe(false);
  expect(downtown.features('road').length).toBeGreaterThan(100);
  expect(downtown.features('building').length).toBeGreaterThan(1000);
});

it("Tokyo's tiles hold the palace's moats, which are multipolygons, and no sea", async () => {
  const palace = await (await tilesOf('tokyo'))(35.6825, 139.7565);
  expect(palace.features('sea')).toEqual([]);
  expect(palace.features('water').length).toBeGreaterThan(5);
  expect(palace.features('label').map(({ properties }) => properties?.name)).toContain('桔梗濠');
});
