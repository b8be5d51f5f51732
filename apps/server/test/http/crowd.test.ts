import { expect, onTestFinished, test } from 'vitest';
import { EMPTY_CITY } from '../data/client';
import { startTestServer } from '../testServer';

test('an address that has used up its photos and its syncs still gets content and routes', async () => {
  const { api, services, close } = await startTestServer(undefined, {
    cityDir: EMPTY_CITY,
    env: { RATE_LIMIT: '2' },
  });
  onTestFinished(close);
  const { lat, lng } = services.folder.city.start;
  for (const [url, status] of [
    ['/photos/none.webp', 404],
    ['/sync', 401],
    ['/content', 200],
    [`/route?from=${lat},${lng}&to=${lat},${lng}&mode=walk`, 200],
  ] as const) {
    const statuses = [];
    for (let turn = 0; turn < 3; turn++) statuses.push((await api.inject(url)).statusCode);
    expect(statuses, url).toEqual([status, status, 429]);
  }
});
