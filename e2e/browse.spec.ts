import type { Page } from '@playwright/test';
import {
  drawn,
  isInView,
  mapCamera,
  mapPinIds,
  mapPins,
  panMap,
  pressPin,
  screenPoint,
  selectedPinId,
  showOnMap,
  waitForMap,
} from './support/map';
import { button, denyLocation, expect, expectAccessible, openTab, shown, test } from './support/test';

const CASTLE = { lat: 33.498471, lng: 137.98997 };

const rows = (page: Page) => page.getByTestId('spot-row').filter({ visible: true });
const row = (page: Page, name: string) => rows(page).filter({ has: page.getByText(name, { exact: true }) });
const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });

/** The list recycles its rows, so their order is where they stand on the screen. */
const fromTheTop = (page: Page, testId: string) =>
  rows(page)
    .getByTestId(testId)
    .evaluateAll((parts) =>
      parts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((part) => part.textContent ?? ''),
    );

/** Whether nothing, such as the tab bar, covers the row's top or bottom. */
const showsWhole = (page: Page, name: string) =>
  row(page, name).evaluate((element) => {
    const { left, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(left + 100, y)));
  });

const handleTop = async (page: Page) => Math.round((await page.getByTestId('sheet-handle').boundingBox())!.y);

async function dragHandleTo(page: Page, y: number) {
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, y, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 1: pins and rows appear, nearest first; fault 20: every spelling finds the same', async ({
  page,
}) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 33.498471, longitude: 137.99 });
  await page.goto('/');
  await expect(shown(page, /^A sample city/)).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Map');
  await expect(shown(page, 'Nearest first')).toBeVisible();
  await expect.poll(async () => (await fromTheTop(page, 'spot-name'))[0]).toBe('Yumenagi Castle');
  const metres = (await fromTheTop(page, 'spot-distance')).map(
    (text) => parseFloat(text) * (text.endsWith('km') ? 1000 : 1),
  );
  expect(metres.length).toBeGreaterThan(3);
  expect(metres).toEqual(metres.toSorted((a, b) => a - b));
  await expect.poll(async () => (await drawn(page, 'pin-image')).map(({ id }) => id)).toContain('castle');
  await expectAccessible(page);

  const found = [];
  for (const query of ['ﾗｰﾒﾝ', 'らーめん', 'ラーメン']) {
    await page.getByRole('searchbox').fill('zzz');
    await expect(shown(page, 'Nothing found for “zzz”')).toBeVisible();
    await page.getByRole('searchbox').fill(query);
    await expect.poll(() => mapPinIds(page)).toContain('ramen');
    found.push(await fromTheTop(page, 'spot-name'));
  }
  expect(found).toEqual([found[0], found[0], found[0]]);
});

test('acceptance 9: offline after one sync, shelters are listed under the offline bar', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, /^Shelters, \d+/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Shelters, \d+/).click();
  await expect(row(page, 'Yumenagi City Hall')).toContainText('Tsunami (3rd floor and up)');
  await expect(shown(page, /^Offline – showing data from/).last()).toBeVisible();

  // The preview's own code comes from the network, so a cold start keeps that and loses the API and the tiles.
  await page.route(/\/content|\/map\/(tiles|glyphs)/, (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto('/map?category=shelter');
  await expect(row(page, 'Yumenagi City Hall')).toBeVisible();
  await expect(shown(page, /^Offline – showing data from/).last()).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: car parks and issuing shops have distinct pins, and a car park states the rule', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/map');
  await chip(page, 'Parking').click();
  await expect(chip(page, 'Car parks 60')).toBeVisible();
  await expect(chip(page, 'Ticket shops 150')).toBeVisible();
  await expect
    .poll(async () => [...new Set((await drawn(page, 'pin-image')).map(({ image }) => image))].sort())
    .toEqual(['pin_issuing_shop', 'pin_parking']);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectAccessible(page);
  await pressPin(page, 'parking-1');
  await row(page, 'Honmachi Parking 1').getByTestId('spot-name').click();
  await expect(page.getByRole('heading', { name: '30-minute free parking ticket' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ticket shops nearby' })).toBeVisible();
  await expectAccessible(page);
});

test('fault 13: the last row’s pin brings it into view at half height, where it stays after a detail', async ({
  page,
}) => {
  await denyLocation(page);
  await page.goto('/map?category=shop');
  await expect(shown(page, 'Allow location to sort by distance')).toBeVisible();
  await waitForMap(page);
  const pins = await mapPins(page);
  const last = pins.toSorted((a, b) => a.label!.localeCompare(b.label!, 'en')).at(-1)!;
  await pressPin(page, last.id);
  await expect.poll(() => selectedPinId(page)).toBe(last.id);
  await expect.poll(() => showsWhole(page, last.label!)).toBe(true);
  expect((await fromTheTop(page, 'spot-name')).at(-1)).toBe(last.label);
  expect(await rows(page).count()).toBeLessThan(30);

  const camera = await mapCamera(page);
  await row(page, last.label!).getByTestId('spot-name').click();
  await button(page, 'Back').click();
  await expect(chip(page, 'Shops')).toBeChecked();
  await expect.poll(() => showsWhole(page, last.label!)).toBe(true);
  expect(await mapCamera(page)).toEqual(camera);
});

test('the sheet drags to a peek and to full, a row is shown on the map, and an area narrows the list', async ({
  page,
}) => {
  await page.goto('/map?category=sightseeing');
  await waitForMap(page);
  await page.getByTestId('sheet-handle').hover();
  const half = await handleTop(page);
  await dragHandleTo(page, 800);
  await expect.poll(() => handleTop(page)).toBeGreaterThan(700);
  await dragHandleTo(page, 60);
  await expect(button(page, 'Show more of the map')).toBeVisible();

  await button(page, 'Show Yumenagi Castle on the map').click();
  await expect.poll(() => handleTop(page)).toBe(half);
  await expect.poll(() => showsWhole(page, 'Yumenagi Castle')).toBe(true);
  await waitForMap(page);
  expect(await isInView(page, CASTLE)).toBe(true);
  await panMap(page, { x: 30, y: 0 });
  await button(page, 'Search this area').click();
  await expect.poll(() => rows(page).count()).toBeLessThan(4);
  await expect(row(page, 'Yumenagi Castle')).toBeVisible();
});

test('a pin low on the map stays in view when the sheet rises from its peek', async ({ page }) => {
  await page.goto('/map?category=sightseeing');
  await showOnMap(page, CASTLE, 16);
  await dragHandleTo(page, 800);
  await expect.poll(() => handleTop(page)).toBeGreaterThan(700);
  await panMap(page, { x: 0, y: 300 });
  const { x, y } = await screenPoint(page, CASTLE);
  await page.mouse.click(x, y);
  await expect.poll(() => showsWhole(page, 'Yumenagi Castle')).toBe(true);
  await expect.poll(() => isInView(page, CASTLE)).toBe(true);
  expect((await mapCamera(page)).zoom).toBe(16);
});

test('Home’s search opens a full list with the field ready, and a search returns to the map', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Find a place').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect.poll(() => handleTop(page)).toBeLessThan(150);
  await page.keyboard.type('lighthouse\n');
  await expect.poll(() => handleTop(page)).toBeGreaterThan(350);
  await expect.poll(async () => (await drawn(page, 'pin-image')).map(({ id }) => id)).toContain('lighthouse');
});

test('a link opens a spot from a cold start, and a broken photo gives way to the placeholder', async ({
  page,
}) => {
  await page.goto('/spots/castle');
  await expect(shown(page, /^夢凪城$/)).toBeVisible();
  await button(page, 'Next photo').click();
  await expect(shown(page, /^2 \/ \d$/)).toBeVisible();
  await expectAccessible(page);
  await page.route('**/photos/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Yumenagi Castle' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo 1 / })).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
