import { distanceM, type LatLng, toLatLng } from '@city-guide/core/geo';
import { type Route, routeSchema, TRAVEL_MODES, type TravelMode } from '@city-guide/core/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { crossing, type Point } from '../../../../scripts/sample-city/plane';
import { listContent } from '../../src/content/read';
import type { OsmWay } from '../../src/osm/readOsm';
import { routingRoutes } from '../../src/routing/routes';
import { startTestServer, type TestServer } from '../testServer';
import { legsOf, osm, pairsOf, pointsOf, streets, streetsAlong, streetUnder } from './sampleStreets';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer([routingRoutes]);
});
afterAll(() => server.close());

async function route(from: LatLng, to: LatLng, mode: TravelMode, more = {}) {
  const query = { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}`, mode, ...more };
  return routeSchema.parse((await server.api.inject({ url: '/route', query })).json());
}

const named = (name: string) => streets.filter(({ tags }) => tags['name:en'] === name);
const endsOf = (way: OsmWay) => [pointsOf(way)[0]!, pointsOf(way).at(-1)!] as const;
const kindsAlong = (found: Route) => streetsAlong(found).map(({ way }) => way.tags.highway);
const goesWrongWay = (found: Route) =>
  streetsAlong(found).some(({ way, forward }) => way.tags.oneway === 'yes' && !forward);

test.each(TRAVEL_MODES)(
  'by %s, every spot and stop can be reached from the start, and left again',
  async (mode) => {
    const { db, folder } = server.services;
    const spots = (await listContent(db, 'spots')).map(({ item }) => ({
      name: item.name,
      ...(item.entrance ?? item),
    }));
    const stops = (await listContent(db, 'transportGuides')).flatMap(({ item }) => item.stops);
    expect(Math.min(spots.length, stops.length)).toBeGreaterThan(0);
    const reach = async (place: LatLng & { name: string }) => {
      const [there] = await Promise.all([
        route(folder.city.start, place, mode),
        route(place, folder.city.start, mode),
      ]);
      expect(distanceM(toLatLng(there.geometry.coordinates.at(-1)!), place), place.name).toBeLessThan(300);
    };
    for (const place of [...spots, ...stops]) await reach(place);
  },
);

test('cars obey every one-way, and walkers need not', async () => {
  const oneWays = streets.filter(({ tags }) => tags.oneway === 'yes');
  expect(oneWays.length).toBeGreaterThan(3);
  for (const way of oneWays) {
    const [entry, exit] = endsOf(way);
    expect(goesWrongWay(await route(exit, entry, 'car'))).toBe(false);
    const points = pointsOf(way);
    const [early, late] = [points[2]!, points[8]!];
    const back = await route(late, early, 'car');
    expect(streetsAlong(back).length).toBeGreaterThan(0);
    expect(goesWrongWay(back)).toBe(false);
    expect(streetsAlong(await route(early, late, 'car'))).toContainEqual({ way, forward: true });
    expect(streetsAlong(await route(late, early, 'walk'))).toContainEqual({ way, forward: false });
  }
});

test('cars do not make the forbidden turn, though they may make it in reverse', async () => {
  const { members } = osm.relations.find(({ tags }) => tags.restriction === 'no_right_turn')!;
  const member = (name: string) => osm.ways.get(members.find(({ role }) => role === name)!.ref)!;
  const [from, to] = [member('from'), member('to')];
  // Both ways end at the junction. A drive may stop some metres short, so keep well clear of it.
  const clearOfJunction = (way: OsmWay) =>
    pointsOf(way).findLast((at) => distanceM(at, endsOf(way)[1]) > 100)!;
  const [before, after] = [clearOfJunction(from), clearOfJunction(to)];
  const turns = (found: Route, out: OsmWay, into: OsmWay) =>
    streetsAlong(found).some(({ way }, i, all) => way === out && all[i + 1]?.way === into);

  expect(turns(await route(before, after, 'car'), from, to)).toBe(false);
  expect(turns(await route(after, before, 'car'), to, from)).toBe(true);
});

test('walkers climb the castle’s steps, and a step-free walk takes the slope', async () => {
  const [foot, top] = endsOf(named('Ote Stone Steps')[0]!);
  expect(kindsAlong(await route(foot, top, 'walk'))).toContain('steps');
  const stepFree = await route(foot, top, 'walk', { stepFree: 'true' });
  expect(kindsAlong(stepFree)).not.toContain('steps');
  expect(stepFree.steps.map(({ streetEn }) => streetEn)).toContain('Gentle Slope');
});

test('walkers follow the embankment, and cars keep off it', async () => {
  const path = named('Tsukimi Embankment Path').flatMap(pointsOf);
  const [from, to] = [path[5]!, path[15]!];
  const walk = await route(from, to, 'walk');
  expect(walk.steps.map(({ streetEn }) => streetEn)).toContain('Tsukimi Embankment Path');
  expect(new Set(kindsAlong(walk))).toEqual(new Set(['footway']));
  const drive = kindsAlong(await route(from, to, 'car'));
  expect(drive.length).toBeGreaterThan(0);
  expect(drive).not.toContain('footway');
});

const river = pairsOf(pointsOf([...osm.ways.values()].find(({ tags }) => tags.waterway === 'river')!));
const flat = (leg: LatLng[]) => leg.map(({ lat, lng }): Point => [lng * 1e5, lat * 1e5]) as [Point, Point];
const crossesRiver = (leg: LatLng[]) => river.some((reach) => crossing(flat(leg), flat(reach)));

test.each(TRAVEL_MODES)('by %s, the river is crossed only on bridges', async (mode) => {
  const anywhereOn = (name: string) =>
    fc.constantFrom(
      ...named(name)
        .flatMap(pointsOf)
        .map(({ lat, lng }) => ({ lat, lng })),
    );
  const acrossTheRiver = fc.asyncProperty(
    anywhereOn('Kawabata Street'),
    anywhereOn('Higashi-Kawabata Street'),
    async (west, east) => {
      const crossings = legsOf(await route(west, east, mode)).filter(crossesRiver);
      expect(crossings.length).toBeGreaterThan(0);
      for (const leg of crossings) {
        const tags = streetUnder(leg)?.way.tags;
        expect(tags?.bridge).toBe('yes');
        if (mode === 'car') expect(tags?.highway).not.toBe('footway');
      }
    },
  );
  await fc.assert(acrossTheRiver, { seed: 1, numRuns: 30 });
});
