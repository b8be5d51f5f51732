import { signInEditor } from '../apps/server/test/admin/editorClient';
import { EMPTY_CITY } from '../apps/server/test/data/client';
import { type ServerProcess, spawnServer } from '../apps/server/test/serverProcess';
import { DESK, setUpEditor } from './support/office';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test';

test.describe('with an editor', () => {
  let city: ServerProcess;
  test.beforeAll(async () => {
    city = await spawnServer({ city: EMPTY_CITY });
  });
  test.afterAll(() => city.stop());

  test('acceptance 11: tapping a notification opens its notice and clears its dot', async ({
    browser,
    page,
  }) => {
    const desk = await browser.newContext(DESK);
    await setUpEditor(await desk.newPage(), city);
    await desk.close();
    const editor = await signInEditor(city.url);
    const publish = async (title: string) => {
      const notice = { type: 'news', title, body: 'At the harbour', oneTimeUse: false, published: true };
      const answer = await editor.send('POST', 'notices', { ...notice, publishAt: '2020-01-01T00:00:00Z' });
      expect(answer.status).toBe(201);
    };

    await publish('Morning market');
    await page.goto(`${city.url}/settings`);
    await expect(page.getByRole('tab', { name: 'Notices, 1 unread' })).toBeVisible();
    await page.getByRole('switch', { name: 'Notifications' }).click();
    await expect.poll(() => page.evaluate(() => localStorage.getItem('user:knownNotices'))).toContain('ids');
    await expect(button(page, 'Open')).toHaveCount(0);

    await publish('Fireworks tonight');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Open').click();
    await expect(page.getByRole('heading', { name: 'Fireworks tonight' })).toBeVisible();
    await expect(page).toHaveURL(/\/notices\/.+/);
    await button(page, 'Back').click();
    await openTab(page, 'Notices, 1 unread');
    await expect(button(page, /Fireworks tonight/)).not.toHaveAccessibleName(/Unread/);
    await expect(button(page, /Morning market/)).toHaveAccessibleName(/Unread/);
  });
});

test('Settings keeps its choices, and the guide returns after Clear cache', async ({ page }) => {
  await page.goto('/settings');
  await expect(shown(page, /^\d+\.\d+\.\d+$/)).toBeVisible();
  await button(page, /Clear cache/).click();
  const everything = page.waitForResponse(/\/content$/);
  await button(page, 'Clear').click();
  expect((await everything).ok()).toBe(true);
  await button(page, /Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /Language/).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.reload();
  await expect(button(page, /テーマ.*ダーク/)).toBeVisible();
  await expectAccessible(page);
});
