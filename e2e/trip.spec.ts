// With REAL_DATA set, this walks in Ishigaki. Without it, in the sample city.
import { distanceM, type LatLng, type Position, toLatLng, toPosition } from '@city-guide/core/geo';
import { stride, travellerOn, wrongTurnGoal } from '@city-guide/core/guidance';
import { contentFeedSchema, routeSchema } from '@city-guide/core/wire';
import type { Page } from '@playwright/test';
import { realCityDir } from '../apps/server/test-real/realCities';
import { spawnServer } from '../apps/server/test/serverProcess';
import { mapLines } from './support/map';
import { button, expect, shown, test as base } from './support/test';

const test = process.env.REAL_DATA
  ? base.extend({
      // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
      baseURL: async ({}, use) => {
        const server = await spawnServer({ city: realCityDir('ishigaki') });
        await use(server.url);
        await server.stop();
      },
    })
  : base;

const STRIDE = { metres: 8, ms: 400 };

const standAt = (page: Page, { lat, lng }: LatLng) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

async function walk(page: Page, line: Position[], from: LatLng, metres = Infinity) {
  let [traveller, here] = [travellerOn(line, from), from];
  while (traveller.alongM < Math.min(metres, traveller.path.lengthM)) {
    ({ traveller, fix: here } = stride(traveller, STRIDE.metres));
    await standAt(page, here);
    await page.waitForTimeout(STRIDE.ms);
  }
  return { traveller, here };
}

/** The nearest spot beyond 250 m that the road leads right up to. */
async function pickWalk(baseURL: string) {
  const { city, spots } = contentFeedSchema.parse(await (await fetch(`${baseURL}/content`)).json());
  const awayM = (spot: LatLng) => distanceM(city.start, spot);
  for (const spot of spots
    .filter((other) => awayM(other) > 250 && !other.entrance)
    .sort((a, b) => awayM(a) - awayM(b))) {
    const query = `from=${city.start.lat},${city.start.lng}&to=${spot.lat},${spot.lng}&mode=walk`;
    const line = routeSchema.parse(await (await fetch(`${baseURL}/route?${query}`)).json()).geometry
      .coordinates;
    if (distanceM(toLatLng(line.at(-1)!), spot) < 15) return { spot, start: toLatLng(line[0]!) };
  }
  throw new Error('No spot is beside a road');
}

test('a walker strays, is rerouted, loses the network and arrives', async ({ page, context, baseURL }) => {
  const { spot, start } = await pickWalk(baseURL!);
  const routeLine = async () => ((await mapLines(page))[0]?.coordinates ?? []) as Position[];
  await context.grantPermissions(['geolocation']);
  await standAt(page, start);
  await page.goto(`/spots/${encodeURIComponent(spot.id)}`);
  await button(page, 'Route').click();
  await button(page, 'Start').click();
  await expect.poll(routeLine).not.toEqual([]);
  const planned = await routeLine();

  const { traveller, here } = await walk(page, planned, start, 64);
  await expect.poll(async () => (await mapLines(page)).map(({ kind }) => kind)).toContain('covered');
  expect(await routeLine()).toEqual(planned);

  const { here: astray } = await walk(page, [here, wrongTurnGoal(traveller)].map(toPosition), here, 80);
  await expect.poll(routeLine).not.toEqual(planned);
  const rerouted = await routeLine();

  await context.setOffline(true);
  await expect(page.getByTestId('turn-banner')).toBeVisible();
  await walk(page, rerouted, astray);
  await expect(shown(page, 'You have arrived')).toBeVisible();
  await button(page, 'Back to spot details').click();
  await expect(button(page, 'Route')).toBeVisible();
});
