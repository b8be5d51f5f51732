import { MOST_PINS } from '@city-guide/core/map';
import {
  drawn,
  mapCamera,
  mapPins,
  pressPin,
  screenPoint,
  selectedPinId,
  showOnMap,
  waitForMap,
} from './support/map';
import { button, expect, shown, test } from './support/test';

const ARCADE = { lat: 33.49865, lng: 137.99838 };
/** Pins' names come before streets', and in the arcade they leave no room. */
const STATION = { lat: 33.502356, lng: 137.995147 };

test('the map draws our own tiles and pins, asks no other host, and clusters below zoom 13', async ({
  page,
  baseURL,
}) => {
  const elsewhere: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(baseURL!))
      elsewhere.push(request.url());
  });
  await page.goto('/map');
  await expect.poll(() => mapPins(page)).not.toEqual([]);
  await showOnMap(page, STATION, 16);
  for (const layer of ['building', 'ground-street', 'road-name', 'pin-image'])
    expect(await drawn(page, layer), layer).not.toEqual([]);

  await showOnMap(page, ARCADE, 13);
  expect(await drawn(page, 'cluster')).toEqual([]);
  await showOnMap(page, ARCADE, 12.9);
  expect(await drawn(page, 'sea')).not.toEqual([]);
  const [largest] = (await drawn(page, 'cluster')).sort((a, b) => b.point_count - a.point_count);
  const { x, y } = await screenPoint(page, largest.at);
  await page.mouse.click(x, y);
  await expect.poll(async () => (await mapCamera(page)).zoom).toBe(14);
  expect(elsewhere).toEqual([]);
});

test('a city with too many pins to send is clustered by its true numbers', async ({ page }) => {
  await page.route('**/content*', async (route) => {
    const feed = await (await route.fetch()).json();
    const spots = Array.from({ length: 4000 }, (_, n) => ({
      ...feed.spots.find(({ id }: { id: string }) => id === 'castle'),
      id: `spot-${n}`,
      lat: ARCADE.lat + Math.sin(n) / 400,
      lng: ARCADE.lng + Math.sin(n * 7.7) / 400,
    }));
    await route.fulfill({ json: feed.reset ? { ...feed, spots } : feed });
  });
  await page.goto('/map');
  await showOnMap(page, ARCADE, 10);
  await expect
    .poll(async () => (await drawn(page, 'cluster')).map(({ point_count, more }) => point_count + more)[0])
    .toBe(4000);
  expect((await mapPins(page)).length).toBeLessThanOrEqual(MOST_PINS);
});

test('pins and the selection outlast a change of theme', async ({ page }) => {
  await page.goto('/map');
  await pressPin(page, 'castle');
  await expect.poll(() => selectedPinId(page)).toBe('castle');
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForMap(page);
  expect(await drawn(page, 'selected-image')).toMatchObject([{ id: 'castle' }]);
});

test('a map that will not load leaves the list working, and can be loaded again', async ({ page }) => {
  await page.route('**/maplibre-gl-*.js', (route) => route.abort());
  await page.goto('/map');
  await expect(shown(page, 'The map could not be shown')).toBeVisible();
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Reload the map').click();
  await expect.poll(() => mapPins(page)).not.toEqual([]);
});
