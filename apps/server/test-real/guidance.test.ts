import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { toLatLng } from '@city-guide/core/geo';
import { toCourse } from '@city-guide/core/guidance';
import { routeSchema } from '@city-guide/core/wire';
import { expect, test } from 'vitest';
import { CLI, spawnServer } from '../test/serverProcess';
import { realCityDir, referencePairs } from './realCities';

test('guidance meets its targets on the reference traces', () => {
  const [scorer, traces] = ['tools/score-guidance.mjs', 'cases/guidance.jsonl.gz'].map((file) =>
    join(process.env.REAL_DATA!, file),
  );
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [scorer!, traces!, process.execPath, CLI, 'replay'],
    { encoding: 'utf8' },
  );
  console.log(stdout);
  expect(status, stderr).toBe(0);
});

test('Tokyo’s footways and crossings come to far fewer steps than the router gives', async () => {
  const server = await spawnServer({ city: realCityDir('tokyo'), apiOnly: true });
  let [given, kept] = [0, 0];
  try {
    for (const { from, to } of referencePairs('tokyo')
      .filter(({ mode }) => mode === 'walk')
      .slice(0, 60)) {
      const route = routeSchema.parse(
        await (await fetch(`${server.url}/route?from=${from}&to=${to}&mode=walk`)).json(),
      );
      given += route.steps.length;
      kept += toCourse(route, 'walk', toLatLng(route.geometry.coordinates.at(-1)!)).steps.length;
    }
  } finally {
    await server.stop();
  }
  console.log(`${given} steps from the router became ${kept}`);
  expect(kept / given).toBeLessThan(0.7);
});
