import { rmSync } from 'node:fs';
import { distanceM, toLatLng } from '@city-guide/core/geo';
import { type Route, routeSchema } from '@city-guide/core/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { onEarth } from '../../../../scripts/sample-city/plane';
import { geocodingRoutes } from '../../src/geocoding/routes';
import { routingRoutes } from '../../src/routing/routes';
import { startTestServer, type TestServer } from '../testServer';
import { at, writeGridCity } from './gridCity';

const cityDir = writeGridCity();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer([routingRoutes, geocodingRoutes], { cityDir });
});
afterAll(async () => {
  await server.close();
  rmSync(cityDir, { recursive: true });
});

const get = (url: string, query: Record<string, string>) => server.api.inject({ url, query });
const route = async (from: string, to: string, mode = 'walk', more = {}) =>
  routeSchema.parse((await get('/route', { from, to, mode, ...more })).json());
const refusal = async (url: string, query: Record<string, string>) => {
  const response = await get(url, query);
  return `${response.statusCode} ${response.json().error?.code}`;
};
const maneuvers = ({ steps }: Route) => steps.map(({ maneuver }) => maneuver);
const endOf = ({ geometry }: Route) => toLatLng(geometry.coordinates.at(-1)!);

describe('/route', () => {
  test('a walk has its turns, and streets in both languages without route numbers', async () => {
    const walk = await route(at(200, 50), at(350, 0));
    expect(walk.distanceM).toBeCloseTo(200, -1);
    expect(walk.durationSec).toBeCloseTo(150, -1.3);
    expect(maneuvers(walk)).toEqual(['depart', 'left', 'arrive']);
    expect(walk.steps[1]).toMatchObject({ street: '南通り', streetEn: 'Minami-dori', distanceM: 150 });
    expect(
      distanceM(toLatLng(walk.geometry.coordinates[walk.steps[1]!.index]!), onEarth([200, 0])),
    ).toBeLessThan(1);
  });

  test('says what an unnamed way is', async () => {
    const { steps } = await route(at(450, 0), at(580, -30));
    expect(steps.map(({ way }) => way)).toEqual([undefined, 'walkway', 'crosswalk', undefined]);
  });

  test('any route follows the streets, and its steps add up', () => {
    const metres = fc.integer({ min: 0, max: 1100 });
    const block = fc.integer({ min: 0, max: 11 }).map((tick) => tick * 100);
    return fc.assert(
      fc.asyncProperty(
        metres,
        block,
        block,
        metres,
        fc.constantFrom('walk', 'car'),
        async (x1, y1, x2, y2, mode) => {
          const found = await route(at(x1, y1), at(x2, y2), mode);
          // A car may begin and end anywhere within 30 m.
          expect(found.distanceM).toBeGreaterThanOrEqual(Math.abs(x1 - x2) + Math.abs(y1 - y2) - 65);
          expect(distanceM(endOf(found), onEarth([x2, y2]))).toBeLessThan(31);
          const sum = found.steps.reduce((total, step) => total + step.distanceM, 0);
          expect(Math.abs(sum - found.distanceM)).toBeLessThanOrEqual(found.steps.length);
          expect(found.steps.at(-1)).toMatchObject({
            maneuver: 'arrive',
            index: found.geometry.coordinates.length - 1,
          });
        },
      ),
      { seed: 2, numRuns: 60 },
    );
  });

  test('a step-free walk takes the slope, and neither the stairs nor the escalator', async () => {
    const ends = [at(20, 1100), at(20, 1200)] as const;
    expect(maneuvers(await route(...ends))).toContain('stairs');
    const stepFree = await route(...ends, 'walk', { stepFree: 'true' });
    expect(maneuvers(stepFree).join()).not.toMatch(/stairs|escalator/);
    expect(stepFree.distanceM).toBeCloseTo(660, -1);
    expect(maneuvers(await route(...ends, 'walk', { stepFree: 'false' }))).toContain('stairs');
  });

  test('a car that is under way carries on in its heading', async () => {
    const ends = [at(550, 300), at(450, 300), 'car'] as const;
    expect((await route(...ends)).distanceM).toBeCloseTo(100, -1);
    const [first, second] = (await route(...ends, { heading: '90.4' })).geometry.coordinates;
    expect(second![0]).toBeGreaterThan(first![0]);
  });

  test.each(['walk', 'car'])(
    'fault 5: by %s, a route to a pin deep in a park ends at the nearest way',
    async (mode) => {
      expect(
        distanceM(endOf(await route(at(500, 500), at(-300, 550), mode)), onEarth([0, 550])),
      ).toBeLessThan(2);
    },
  );

  test.each(['walk', 'car'])(
    'by %s, a lane that leads nowhere is passed over for the street',
    async (mode) => {
      const [yard, street] = [at(750, 740), at(250, 300)];
      expect(distanceM(endOf(await route(street, yard, mode)), onEarth([750, 700]))).toBeLessThan(2);
      expect((await route(yard, street, mode)).distanceM).toBeCloseTo(900, -1);
    },
  );

  test.each(['walk', 'car'])('by %s, being there already is a route of no length', async (mode) => {
    for (const here of [at(250, 300), at(300, 300), at(250, 310)]) {
      const found = await route(here, here, mode);
      expect(found).toMatchObject({ distanceM: 0, durationSec: 0 });
      expect(maneuvers(found)).toEqual(['depart', 'arrive']);
    }
  });

  test.each([
    ['outside the city', '35.68,139.76', '422 outside_area'],
    ['far from any road', at(500, -1500), '422 no_route'],
    ['on an island', at(4500, 500), '422 no_route'],
    ...[
      '',
      '33.5',
      '33.5,',
      ',138',
      '33.5,138,1',
      '91,138',
      '33.5,181',
      'NaN,138',
      '0x21,138',
      '1e999,138',
    ].map((to) => [`"${to}"`, to, '400 bad_request']),
  ])('refuses a point that is %s', async (_name, point, expected) => {
    expect(await refusal('/route', { from: at(0, 0), to: point, mode: 'walk' })).toBe(expected);
    expect(await refusal('/route', { from: point, to: at(0, 0), mode: 'car' })).toBe(expected);
  });

  test.each([{ mode: 'bike' }, { heading: '361' }, { heading: '' }, { stepFree: 'maybe' }])(
    'refuses %j',
    async (bad) => {
      expect(await refusal('/route', { from: at(0, 0), to: at(100, 0), mode: 'walk', ...bad })).toBe(
        '400 bad_request',
      );
    },
  );
});

describe('/route/order', () => {
  const stopsAt = (...eastings: number[]) => eastings.map((x) => at(x, 300)).join(';');

  test.each(['walk', 'car'])('by %s, keeps the first stop and is free to change the last', async (mode) => {
    const answer = (await get('/route/order', { stops: stopsAt(50, 950, 350, 650), mode })).json();
    expect(answer.order).toEqual([0, 2, 3, 1]);
    expect(answer.givenDurationSec).toBeGreaterThan(answer.durationSec * 1.8);
  });

  test('its time is that of the legs, and two stops may be at one point', async () => {
    const answer = (await get('/route/order', { stops: stopsAt(50, 650, 650), mode: 'walk' })).json();
    const leg = await route(at(50, 300), at(650, 300));
    expect(answer.order).toEqual([0, 1, 2]);
    expect(Math.abs(answer.durationSec - leg.durationSec)).toBeLessThanOrEqual(2);
  });

  test.each([
    [stopsAt(50), '400 bad_request'],
    [stopsAt(...Array<number>(11).fill(50)), '400 bad_request'],
    [stopsAt(50, 150, 4550), '422 no_route'],
    [stopsAt(50, -1500, 150), '422 no_route'],
    [`${stopsAt(50)};35,139`, '422 outside_area'],
  ])('refuses %s', async (stops, expected) => {
    expect(await refusal('/route/order', { stops, mode: 'walk' })).toBe(expected);
  });
});

describe('/route/parking', () => {
  const trip = { from: at(50, 300), to: at(850, 300) };

  test('weighs the drive and the walk, and passes over car parks that cannot be reached', async () => {
    const unreachable = ['35,139', at(500, -1500), at(4500, 500)];
    // The last two are equally far from the shop, but one is on the way.
    const candidates = [...unreachable, at(150, 300), at(950, 300), at(750, 300)].join(';');
    expect((await get('/route/parking', { ...trip, candidates })).json()).toEqual({ index: 5 });
    expect(await refusal('/route/parking', { ...trip, candidates: unreachable.join(';') })).toBe(
      '422 no_route',
    );
  });
});

describe('/geocode/reverse', () => {
  const query = (x: number, y: number) => ({
    lat: String(onEarth([x, y]).lat),
    lng: String(onEarth([x, y]).lng),
  });

  test.each([
    [853, 853, '本町2丁目3-4', '本町2丁目3-4'],
    [560, 570, '喫茶まる付近', 'Near Café Maru'],
    [250, 20, '南通り付近', 'Near Minami-dori'],
    [-300, 500, '西公園付近', 'Near West Park'],
    [2400, 3000, '北野付近', 'Near 北野'],
    [8500, 8500, '格子市付近', 'Near Grid City'],
  ])('names %i, %i as %s', async (x, y, ja, en) => {
    expect((await get('/geocode/reverse', query(x, y))).json()).toEqual({ label: ja });
    expect((await get('/geocode/reverse', { ...query(x, y), lang: 'en' })).json()).toEqual({ label: en });
  });

  test('gives an address only within a few metres of it', async () => {
    expect((await get('/geocode/reverse', query(850, 870))).json().label).toMatch(/^\D+付近$/);
  });

  test.each([
    [{ lat: '35', lng: '139' }, '422 outside_area'],
    [{ lat: '', lng: '138' }, '400 bad_request'],
    [{ lat: '95', lng: '138' }, '400 bad_request'],
    [{ lat: '33.5' }, '400 bad_request'],
  ])('refuses %j', async (bad, expected) => {
    expect(await refusal('/geocode/reverse', bad as Record<string, string>)).toBe(expected);
  });
});
