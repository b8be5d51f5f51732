import { readFile } from 'node:fs/promises';
import { type Page, test } from '@playwright/test';
import sharp from 'sharp';
import { EDITOR, signInEditor } from '../apps/server/test/admin/editorClient';
import { clientOf, EMPTY_CITY, PASSWORD, signUp } from '../apps/server/test/data/client';
import { type ServerProcess, spawnServer } from '../apps/server/test/serverProcess';
import {
  choose,
  DESK,
  field,
  openMenu,
  openRecord,
  publishSwitch,
  save,
  setUpEditor,
  startNew,
  submitCredentials,
} from './support/office';
import { button, expect, expectAccessible, shown } from './support/test';

// One editor's first day, in one page, on a city that starts empty.
test.describe.configure({ mode: 'serial' });

let server: ServerProcess;
let page: Page;
const problems: string[] = [];
const feed = () => clientOf(server.url).content();

async function photo() {
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  return { name: 'stall.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() };
}

test.beforeAll(async ({ browser }) => {
  server = await spawnServer({ city: EMPTY_CITY });
  page = await (await browser.newContext(DESK)).newPage();
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(server.url) && problems.push(request.url()),
  );
});
test.afterEach(() => expect(problems).toEqual([]));
test.afterAll(async () => {
  await page.context().close();
  await server.stop();
});

test('the set-up link works once, and only editors can sign in', async () => {
  const link = await setUpEditor(page, server);
  await button(page, 'Profile').click();
  await openMenu(page, 'Logout');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await page.goto(link);
  await expect(button(page, 'Make the account')).toBeVisible();
  await submitCredentials(page, { ...EDITOR, email: 'late@example.org' });
  await expect(shown(page, 'This link has been used')).toBeVisible();

  await page.goto(`${server.url}/admin`);
  await submitCredentials(page, { email: (await signUp(server.url)).email, password: PASSWORD });
  await expect(shown(page, 'This account is not an editor.')).toBeVisible();
  await submitCredentials(page);
  await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
});

test("an event gets a position from the map, a photo, and times on the city's clock", async () => {
  await startNew(page, 'Events');
  await field(page, 'Name').fill('朝市');
  await field(page, 'Starts').fill('2090-04-25T09:00');
  await button(page, 'Save').click();
  await expect(field(page, 'Latitude')).toHaveAttribute('aria-invalid', 'true');

  await page.getByRole('region', { name: 'Map' }).click();
  await page.locator('input[type=file]').setInputFiles(await photo());
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await publishSwitch(page).check();
  await expectAccessible(page);
  await save(page);

  await expect(shown(page, 'Apr 25, 2090, 09:00')).toBeVisible();
  await expectAccessible(page);
  const { spots, city } = await feed();
  expect(spots).toMatchObject([
    { category: 'event', lat: expect.closeTo(city.start.lat, 3), photos: [expect.stringMatching(/webp$/)] },
  ]);
  expect(Date.parse(spots[0]!.eventStart!)).toBe(Date.parse('2090-04-25T00:00Z'));
});

test("saving over someone else's edit is refused, and keeps what was typed", async () => {
  await openRecord(page, '朝市');
  await field(page, 'Address').fill('mine');
  const colleague = await signInEditor(server.url);
  const path = `spots/${(await feed()).spots[0]!.id}`;
  await colleague.send('PUT', path, { ...(await colleague.send('GET', path)).body, address: 'theirs' });

  await button(page, 'Save').click();
  await expect(shown(page, 'Someone else saved')).toBeVisible();
  expect((await feed()).spots).toMatchObject([{ address: 'theirs' }]);
  await expect(field(page, 'Address')).toHaveValue('mine');
  await button(page, 'Replace it with mine').click();
  await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
  expect((await feed()).spots).toMatchObject([{ address: 'mine' }]);
});

test('a session that ends in the middle of an edit loses nothing', async () => {
  await openRecord(page, '朝市');
  await field(page, 'Phone').fill('000-1');
  const token = await page.evaluate(() => JSON.parse(localStorage.getItem('city-guide.editor')!).token);
  await clientOf(server.url, token).send('DELETE', '/auth/session');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await submitCredentials(page, { ...EDITOR, password: 'a wrong password' });
  await expect(shown(page, 'the password is wrong')).toBeVisible();
  await submitCredentials(page);
  await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
  expect((await feed()).spots).toMatchObject([{ phone: '000-1' }]);
});

test('an item that a colleague deleted can be saved again, without the photo that went with it', async () => {
  await page.getByRole('link', { name: '朝市' }).click();
  await field(page, 'Phone').fill('000-2');
  const colleague = await signInEditor(server.url);
  const { id } = (await feed()).spots[0]!;
  const { revision } = (await colleague.send('GET', `spots/${id}`)).body;
  await colleague.send('DELETE', `spots/${id}?revision=${revision}`);

  await button(page, 'Save').click();
  await button(page, 'Replace it with mine').click();
  await expect(page.getByRole('alert').filter({ hasText: 'photos have been deleted' })).toBeVisible();
  await button(page, 'Remove').click();
  await button(page, 'Save').click();
  await button(page, 'Replace it with mine').click();
  await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
  expect((await feed()).spots).toMatchObject([{ id, phone: '000-2', photos: [] }]);
});

test('a notice is previewed as the app formats it, and can be scheduled', async () => {
  await startNew(page, 'Notices');
  await field(page, 'Title').fill('花火');
  await field(page, 'Text').fill('**「花火」**です <img src=x>');
  const preview = page.getByRole('group', { name: 'Preview: Text', exact: true });
  await expect(preview.locator('strong')).toHaveText('「花火」');
  await expect(preview).toContainText('<img src=x>');
  const chooser = page.locator('input[type=file]').first();
  await chooser.setInputFiles([
    { name: 'memo.png', mimeType: 'image/png', buffer: Buffer.from('x') },
    await photo(),
  ]);
  await expect(shown(page, 'memo.png: This is not a picture')).toBeVisible();
  await expect(preview.locator('img')).toHaveAttribute('src', /^\/photos\//);
  await field(page, 'Shown from').fill('2090-08-01T10:00');
  await publishSwitch(page).check();
  await save(page);
  await expect(shown(page, 'Scheduled')).toBeVisible();
  expect((await feed()).notices).toEqual([]);
});

test('a guide with a stop, a trial programme and the parking programme reach the app', async () => {
  await startNew(page, 'Transport guides');
  await choose(page, 'Service', 'Loop bus');
  await field(page, 'Title').fill('循環バス');
  await button(page, 'Add').click();
  await field(page, 'Name').fill('駅前');
  await button(page, 'Pick on the map').click();
  await page.getByRole('region', { name: 'Map' }).click();
  await publishSwitch(page).check();
  await save(page);

  await startNew(page, 'Trial programmes');
  await field(page, 'Title').fill('川辺');
  await field(page, 'First day').fill('2090-04-01');
  await field(page, 'Last day').fill('2090-05-01');
  await publishSwitch(page).check();
  await save(page);

  await openMenu(page, 'Parking programme');
  await field(page, 'Rule').fill('買い物で無料');
  for (const minutes of [30, 45]) {
    await field(page, 'Free minutes').fill(String(minutes));
    await field(page, 'Free minutes').click();
    await page.mouse.wheel(0, 100);
    await button(page, 'Save').click();
    await expect.poll(async () => (await feed()).parkingProgram?.freeMinutes).toBe(minutes);
    // Save is also disabled while it waits for the answer, which then refills the form.
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(button(page, 'Save')).toBeDisabled();
  }
  expect(await feed()).toMatchObject({
    transportGuides: [{ mode: 'loop_bus', stops: [{ name: '駅前', lng: expect.closeTo(137.995, 2) }] }],
    trialPrograms: [{ startDate: '2090-04-01', endDate: '2090-05-01' }],
  });
});

test('a file is previewed and imported, its next edition unpublishes what left, and an export changes nothing', async () => {
  const upload = (name: string, buffer: Buffer) =>
    page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer });
  const shelters = (...rows: string[]) =>
    upload('shelters.csv', Buffer.from(['名称,緯度,経度,津波', ...rows].join('\n')));
  const apply = async (counts: string) => {
    await button(page, 'Import').click();
    await expect(shown(page, counts)).toBeVisible();
  };
  await openMenu(page, 'Import a file');
  await choose(page, 'Category of its spots', 'Shelter');
  await shelters('北小,33.51,138,○', '南小,33.49,138,○', '東小,33.5,138.01,○', '西小,33.5,137.99,△');
  await expect(page.getByRole('row', { name: /^5 西小 The hazard mark "△"/ })).toBeVisible();
  await expectAccessible(page);
  await apply('3 added, 0 changed, 0 unpublished, 1 skipped.');

  await shelters('北小,33.51,138,2階以上');
  await page.getByRole('checkbox', { name: '南小' }).uncheck();
  await apply('0 added, 1 changed, 1 unpublished, 0 skipped.');
  expect((await feed()).spots.map(({ name }) => name).sort()).toEqual(['北小', '南小', '朝市']);

  await openMenu(page, 'Spots');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  await openMenu(page, 'Import a file');
  await choose(page, 'Category of its spots', 'Shop');
  await upload('spots.csv', await readFile(await download.path()));
  await expect(shown(page, 'Unchanged: 4')).toBeVisible();
});

test('spots are unpublished from the list and deleted from their form, in Japanese too', async () => {
  await openMenu(page, 'Spots');
  await button(page, 'English').click();
  await openMenu(page, '日本語');
  await page.getByRole('row', { name: /北小/ }).getByRole('checkbox').check();
  await button(page, '非公開にする').click();
  await button(page, '実行する').click();
  await expect(page.getByRole('row', { name: /北小.*非公開/ })).toBeVisible();
  await page.getByRole('link', { name: '南小' }).click();
  await button(page, '削除').click();
  await button(page, '実行する').click();
  await expect.poll(async () => (await feed()).spots.map(({ name }) => name)).toEqual(['朝市']);
});
