import { test } from '@playwright/test';
import { EMPTY_CITY } from '../apps/server/test/data/client';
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
} from './support/office';
import { button, expect, openTab, shown } from './support/test';

const SHOP = 'Harbour Bakery';
const COUPON = 'A free roll with any loaf';

let server: ServerProcess;
test.beforeAll(async () => {
  server = await spawnServer({ city: EMPTY_CITY });
});
test.afterAll(() => server.stop());

test("an editor's shop and coupon reach the app, and unpublishing the shop marks its favorite", async ({
  browser,
  page: phone,
}) => {
  const desk = await (await browser.newContext(DESK)).newPage();
  await setUpEditor(desk, server);

  await startNew(desk, 'Spots');
  await choose(desk, 'Category', 'Shop');
  await field(desk, 'Name').fill(SHOP);
  await field(desk, 'Latitude').fill('33.5');
  await field(desk, 'Longitude').fill('137.996');
  await publishSwitch(desk).check();
  await save(desk);

  await startNew(desk, 'Notices');
  await desk.getByRole('radio', { name: 'Coupon' }).check();
  await field(desk, 'Title').fill(COUPON);
  await field(desk, 'Coupon code').fill('ROLL');
  await choose(desk, 'Related spots', SHOP);
  await publishSwitch(desk).check();
  await save(desk);

  await phone.goto(server.url);
  await openTab(phone, 'Notices');
  await expect(shown(phone, COUPON).last()).toBeVisible();
  await openTab(phone, 'Map');
  await button(phone, `Add ${SHOP} to favorites`).click();
  await openTab(phone, 'Favorites');
  await expect(shown(phone, SHOP).last()).toBeVisible();
  await expect(shown(phone, 'No longer available')).toHaveCount(0);

  await openMenu(desk, 'Spots');
  await expect(desk.getByRole('link', { name: SHOP })).toBeVisible();
  await openRecord(desk, SHOP);
  await publishSwitch(desk).uncheck();
  await save(desk);
  await desk.context().close();

  await phone.reload();
  await expect(shown(phone, 'No longer available')).toBeVisible();
  await expect(shown(phone, SHOP)).toBeVisible();
});
