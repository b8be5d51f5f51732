import { readFile } from 'node:fs/promises';
import {
  EMPTY_LIBRARY,
  addFavorites,
  encodeGroup,
  favoriteId,
  GROUP_COLORS,
  type Library,
  LONGEST_GROUP_CODE,
  saveGroup,
  saveRoute,
} from '@city-guide/core/library';
import type { Locator, Page } from '@playwright/test';
import { allPlaces, catalogueOf, fullLibrary, uuid } from '../packages/core/src/library/testLibrary';
import { dragPinBy, isInView, longPressMap, mapPinIds, mapPins, waitForMap } from './support/map';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test';

const NAMES = { castle: 'Yumenagi Castle', lighthouse: 'Cape Yunagi Lighthouse', cafe: 'Kissa Minato' };
const idsOf = (spots: string[]) => spots.map((id) => favoriteId('spot', id));

/** Three favorites, and the group "Weekend" and the route "Stroll" of some of them. */
async function givenFavorites(page: Page, members: string[] = []) {
  const now = Date.now();
  let guest: Library = addFavorites(
    EMPTY_LIBRARY,
    Object.keys(NAMES).map((refId) => ({ kind: 'spot', refId })),
    now,
  );
  if (members.length > 0) {
    guest = saveGroup(
      guest,
      { id: uuid(1), name: 'Weekend', color: GROUP_COLORS.blue, favoriteIds: idsOf(members) },
      now,
    );
    guest = saveRoute(guest, { id: uuid(2), name: 'Stroll', mode: 'walk', stopIds: idsOf(members) }, now);
  }
  await page.addInitScript(
    (text) => (localStorage['user:library'] ??= text),
    JSON.stringify({ format: 1, value: { guest } }),
  );
}

async function centreOf(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

type Drag = (page: Page, target: Locator, by: { x: number; y: number }) => Promise<void>;

const dragWithMouse: Drag = async (page, target, by) => {
  const { x, y } = await centreOf(target);
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(x + by.x, y + by.y, { steps: 12 });
  await page.waitForTimeout(200);
  await page.mouse.up();
};

const dragWithFinger: Drag = async (page, target, by) => {
  const { x, y } = await centreOf(target);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await page.waitForTimeout(200);
  for (let step = 1; step <= 12; step++) {
    const touchPoints = [{ x: x + (by.x * step) / 12, y: y + (by.y * step) / 12 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await page.waitForTimeout(200);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

const memberOrder = (page: Page) =>
  page
    .getByTestId(/^handle-/)
    .evaluateAll((handles) => handles.map((handle) => handle.dataset.testid!.slice('handle-'.length)));

test('acceptance 4 and 5: from the empty state to a my spot with a row and a pin', async ({ page }) => {
  await page.goto('/favorites');
  await expect(shown(page, 'Tap the heart on a spot to keep it here.')).toBeVisible();
  await openTab(page, 'Map');
  await longPressMap(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Riverside bench');
  await expect(page.getByRole('textbox', { name: 'Address' })).not.toHaveValue('');
  const lookup = page.waitForRequest(/geocode\/reverse/);
  await dragPinBy(page, { x: 60, y: 30 });
  const lat = Number(new URL((await lookup).url()).searchParams.get('lat'));
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Spots' })).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL(/favorites/);
  await page.reload();
  await expect(shown(page, 'Riverside bench')).toBeVisible();
  await openTab(page, 'Map');
  await expect
    .poll(() => mapPins(page))
    .toContainEqual(expect.objectContaining({ label: 'Riverside bench', lat: expect.closeTo(lat, 5) }));
});

test('acceptance 6: a new group shows only its own pins and rows, in view', async ({ page }) => {
  await givenFavorites(page);
  await page.goto('/favorites');
  await expect(shown(page, NAMES.castle)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Groups' }).click();
  await button(page, 'New group').last().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Day 1');
  await button(page, 'Choose favorites').click();
  for (const name of [NAMES.castle, NAMES.lighthouse]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Show on map').click();
  await expect.poll(async () => (await mapPinIds(page)).sort()).toEqual(['castle', 'lighthouse']);
  await expect(page.getByTestId('spot-name').filter({ visible: true })).toHaveText([
    NAMES.castle,
    NAMES.lighthouse,
  ]);
  await waitForMap(page);
  for (const pin of await mapPins(page)) await expect.poll(() => isInView(page, pin)).toBe(true);
});

for (const [pointer, drag] of [
  ['mouse', dragWithMouse],
  ['finger', dragWithFinger],
] as const) {
  test.describe(`with a ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'finger' });

    test('acceptance 7: swiping a stop’s favorite away leaves its route incomplete, until that is undone', async ({
      page,
    }) => {
      await givenFavorites(page, ['castle', 'cafe']);
      await page.goto('/favorites');
      await drag(page, shown(page, NAMES.castle), { x: -150, y: 0 });
      await button(page, 'Delete').click();
      await page.getByRole('tab', { name: 'My routes' }).click();
      await expect(shown(page, 'Incomplete')).toBeVisible();
      await expect(button(page, 'Start Stroll')).toBeDisabled();
      await button(page, 'Undo').click();
      await expect(button(page, 'Start Stroll')).toBeEnabled();
    });

    test('members are dragged into order, and a long list still scrolls', async ({ page }) => {
      await givenFavorites(page, ['castle', 'lighthouse', 'cafe']);
      await page.goto(`/group?id=${uuid(1)}`);
      await drag(page, page.getByTestId(`handle-${NAMES.castle}`), { x: 0, y: 160 });
      const order = [NAMES.lighthouse, NAMES.cafe, NAMES.castle];
      await expect.poll(() => memberOrder(page)).toEqual(order);
      await button(page, 'Save').click();
      await expect(shown(page, 'Saved “Weekend”')).toBeVisible();
      await page.setViewportSize({ width: 320, height: 568 });
      await page.goto(`/group?id=${uuid(1)}`);
      await expect.poll(() => memberOrder(page)).toEqual(order);
      await shown(page, 'Colour').hover();
      await (pointer === 'mouse'
        ? page.mouse.wheel(0, 400)
        : drag(page, shown(page, '3 places'), { x: 0, y: -300 }));
      await expect(button(page, 'Choose favorites')).toBeInViewport();
    });
  });
}

test('a group becomes a route in the quickest order, with totals and legs that open Route', async ({
  page,
}) => {
  await givenFavorites(page, ['castle', 'lighthouse', 'cafe']);
  await page.goto(`/group?id=${uuid(1)}`);
  await button(page, 'Plan a route').click();
  await page.getByRole('switch', { name: 'Quickest order' }).click();
  await expect(shown(page, /^Saves \d+ min/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create route').click();
  for (const mode of ['walk', 'car'])
    await expect(page.getByTestId(`total-${mode}`)).toContainText(/\d+ min/);
  await expectAccessible(page);
  await shown(page, `${NAMES.castle} → ${NAMES.cafe}`).click();
  await expect(page).toHaveURL(/\/directions\?.*leg=0/);
});

test('a group is exported as GPX, and its link opens cold in another browser', async ({ page, browser }) => {
  await givenFavorites(page, ['castle', 'cafe']);
  await page.goto(`/group?id=${uuid(1)}`);
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>A & B</b>');
  await button(page, 'Actions for Weekend').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export as GPX').click();
  const names = await page.evaluate(
    (gpx) =>
      [...new DOMParser().parseFromString(gpx, 'application/xml').querySelectorAll('name')].map(
        (name) => name.textContent,
      ),
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(names).toEqual(['<b>A & B</b>', NAMES.castle, NAMES.cafe]);

  await button(page, 'Share').click();
  const receiver = await (await browser.newContext()).newPage();
  await receiver.goto(await page.getByRole('textbox', { name: 'Link' }).inputValue());
  await expect(shown(receiver, NAMES.cafe)).toBeVisible();
  await expectAccessible(receiver);
  await button(receiver, 'Save a copy').click();
  await expect(button(receiver, 'Show <b>A & B</b> on map')).toBeVisible();
  await receiver.context().close();
});

test('the server accepts the longest link, and a longer one gets a message', async ({ page }) => {
  const code = encodeGroup(
    { name: 'All', color: GROUP_COLORS.blue },
    allPlaces(fullLibrary(200), catalogueOf([])),
  );
  await page.goto(`/shared-group?g=${code}`);
  await expect(shown(page, '200 places')).toBeVisible();
  await page.goto(`/shared-group?g=${'a'.repeat(LONGEST_GROUP_CODE + 1)}`);
  await expect(shown(page, 'This link is too big')).toBeVisible();
});
