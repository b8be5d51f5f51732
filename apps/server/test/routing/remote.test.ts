import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { readCityFolder } from '../../src/city/cityFolder';
import { routingRoutes } from '../../src/routing/routes';
import { openActor } from '../../src/routing/valhalla/localEngine';
import { spawnServer } from '../serverProcess';
import { startTestServer } from '../testServer';
import { at, writeGridCity } from './gridCity';
import { startValhallaStandIn } from './valhallaStandIn';

const cityDir = writeGridCity({ driveOn: 'right' });
const WALK = `/route?from=${at(200, 50)}&to=${at(350, 0)}&mode=walk`;
const PATIENTLY = { timeout: 30_000 };
let valhalla: Awaited<ReturnType<typeof startValhallaStandIn>>;

beforeAll(async () => {
  const folder = await readCityFolder(cityDir);
  valhalla = await startValhallaStandIn(await openActor({ folder, dataDir: cityDir, say: () => {} }));
});
afterEach(() => void Object.assign(valhalla.control, { fault: undefined, gate: Promise.resolve() }));
afterAll(() => {
  valhalla.close();
  rmSync(cityDir, { recursive: true });
});

async function start(env = {}) {
  const server = await startTestServer([routingRoutes], {
    cityDir,
    env: { VALHALLA_URL: valhalla.url, ...env },
  });
  onTestFinished(server.close);
  return server;
}

function holdAnswers(): () => void {
  let release = () => {};
  valhalla.control.gate = new Promise((resolve) => (release = resolve));
  valhalla.control.calls = 0;
  return release;
}

test('routes through a Valhalla service, and builds no graph', async () => {
  const { api, services } = await start();
  expect((await api.inject(WALK)).json().steps[1]).toMatchObject({
    maneuver: 'left',
    street: '南通り',
    streetEn: 'Minami-dori',
  });
  const order = await api.inject({
    url: '/route/order',
    query: { stops: [at(0, 0), at(900, 0), at(400, 0)].join(';'), mode: 'car' },
  });
  expect(order.json().order).toEqual([0, 2, 1]);
  const island = await api.inject(`/route?from=${at(0, 0)}&to=${at(4500, 500)}&mode=car`);
  expect([island.statusCode, island.json().error.code]).toEqual([422, 'no_route']);
  expect(existsSync(join(services.dataDir, 'built'))).toBe(false);
});

test.each(['bad gateway', 'hang up'] as const)(
  'starts while the router is away (%s), answers 503, and recovers',
  async (fault) => {
    valhalla.control.fault = fault;
    const { api } = await start();
    const refused = await api.inject(WALK);
    expect([refused.statusCode, refused.json().error.code]).toEqual([503, 'router_unavailable']);
    expect(refused.headers['retry-after']).toBeDefined();
    const health = await api.inject('/health');
    expect([health.statusCode, health.json().error.message]).toEqual([503, 'Not answering: router.']);

    valhalla.control.fault = undefined;
    expect((await api.inject(WALK)).statusCode).toBe(200);
    await expect.poll(async () => (await api.inject('/health')).statusCode, PATIENTLY).toBe(200);
  },
);

test('refuses routes at once when too many are waiting, and still answers those', async () => {
  const { api } = await start({ ROUTE_QUEUE: '2' });
  const release = holdAnswers();
  const running = Array.from({ length: 64 }, async () => api.inject(WALK));
  await expect.poll(() => valhalla.control.calls, PATIENTLY).toBe(64);
  const more = Array.from({ length: 3 }, async () => api.inject(WALK));
  expect((await Promise.race(more)).json().error.code).toBe('overloaded');
  release();
  const statuses = (await Promise.all([...running, ...more])).map(({ statusCode }) => statusCode);
  expect(statuses.filter((status) => status === 200)).toHaveLength(66);
});

test('a crowd that asks for tables of times does not hold up a route', async () => {
  const { api } = await start();
  const release = holdAnswers();
  const query = { stops: [at(0, 0), at(900, 0)].join(';'), mode: 'car' };
  const tables = Array.from({ length: 70 }, async () => api.inject({ url: '/route/order', query }));
  await expect.poll(() => valhalla.control.calls, PATIENTLY).toBe(8);
  valhalla.control.gate = Promise.resolve();
  expect((await api.inject(WALK)).statusCode).toBe(200);
  release();
  await Promise.all(tables);
});

test('on SIGTERM, takes no new connections but answers the request under way', async () => {
  const server = await spawnServer({ city: cityDir, apiOnly: true, env: { VALHALLA_URL: valhalla.url } });
  onTestFinished(() => server.stop('SIGKILL'));
  const release = holdAnswers();
  const underWay = fetch(server.url + WALK);
  await expect.poll(() => valhalla.control.calls, PATIENTLY).toBe(1);
  const stopped = server.stop();
  await expect
    .poll(
      () =>
        fetch(`${server.url}/nothing`).then(
          () => 'open',
          () => 'closed',
        ),
      PATIENTLY,
    )
    .toBe('closed');
  release();
  expect(await (await underWay).json()).toMatchObject({ distanceM: 200 });
  await stopped;
});
