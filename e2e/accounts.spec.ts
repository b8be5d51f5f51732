import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { OAuth2Server } from 'oauth2-mock-server';
import { CLI, spawnServer } from '../apps/server/test/serverProcess';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test';

const EMAIL = 'two-browsers@example.com';
const COUPON = '/notices/coupon-coffee';

const signInRow = (page: Page) => button(page, /^Sign in Sync/);

async function enter(page: Page, tab: string, action: string) {
  await page.goto('/settings');
  await signInRow(page).click();
  await page.getByRole('tab', { name: tab }).click();
  await page.getByLabel('Email').fill(EMAIL);
  await page.getByLabel('Password').fill('correct horse');
  await expectAccessible(page);
  await button(page, action).click();
  await expect(shown(page, /Last synced/)).toBeVisible();
}

async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await button(page, 'Sign out now').click();
  await expect(signInRow(page)).toBeVisible();
}

async function openGroups(page: Page) {
  await openTab(page, 'Favorites');
  await page.getByRole('tab', { name: 'Groups' }).click();
}

async function addGroup(page: Page, name: string) {
  await openGroups(page);
  await button(page, 'New group').last().click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  const sent = page.waitForResponse((response) => response.request().method() === 'PUT');
  await button(page, 'Save').click();
  await sent;
}

async function expectGroup(page: Page, name: string) {
  await openTab(page, 'Settings');
  await button(page, /^Sync now/).click();
  await openGroups(page);
  await expect(shown(page, name).first()).toBeVisible();
}

async function expectCouponBlocked(page: Page) {
  await page.goto(COUPON);
  await expect(button(page, 'Already used')).toBeDisabled();
}

test('two browsers on one account share groups, and a one-time coupon used before signing in', async ({
  page: first,
  browser,
}) => {
  const second = await (await browser.newContext()).newPage();
  await second.goto(COUPON);
  await expect(button(second, 'Use coupon')).toBeEnabled();

  await first.goto(COUPON);
  await button(first, 'Use coupon').click();
  await button(first, 'Use now').click();
  await expect(shown(first, 'MINATO100')).toBeVisible();
  const claimed = first.waitForResponse(
    (response) => response.url().endsWith('/redemptions') && 'authorization' in response.request().headers(),
  );
  await Promise.all([claimed, enter(first, 'Sign up', 'Create account')]);
  await addGroup(first, 'Harbour day');

  await enter(second, 'Sign in', 'Sign in');
  await expectGroup(second, 'Harbour day');
  await addGroup(second, 'Rainy day');
  await expectGroup(first, 'Rainy day');
  await expectCouponBlocked(second);

  for (const page of [first, second]) {
    await page.goto('/settings');
    await signOut(page);
    await openGroups(page);
    await expect(shown(page, 'Harbour day')).toHaveCount(0);
    await expectCouponBlocked(page);
  }
  await second.context().close();
});

test('after a restore has lost the account, registering again brings its groups back', async ({
  browser,
}) => {
  const server = await spawnServer();
  const newDevice = async () => (await browser.newContext({ baseURL: server.url })).newPage();
  const [phone, tablet] = [await newDevice(), await newDevice()];
  const run = (command: string) =>
    execFileSync(process.execPath, [
      CLI,
      command,
      join(server.dataDir, 'early.db'),
      '--data',
      server.dataDir,
    ]);
  try {
    run('backup');
    await enter(phone, 'Sign up', 'Create account');
    await addGroup(phone, 'Harbour day');
    await openTab(phone, 'Settings');
    await signOut(phone);
    run('restore');
    await enter(phone, 'Sign up', 'Create account');
    await enter(tablet, 'Sign in', 'Sign in');
    await expectGroup(tablet, 'Harbour day');
  } finally {
    await Promise.all([phone.context().close(), tablet.context().close(), server.stop()]);
  }
});

test('a provider’s page signs in, and the account can be deleted', async ({ page }) => {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  const server = await spawnServer({
    env: { OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: 'app', OIDC_NAME: 'City ID' },
  });
  try {
    await page.goto(`${server.url}/settings`);
    await signInRow(page).click();
    await button(page, 'Continue with City ID').click();
    await expect(shown(page, /Last synced/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await expect(signInRow(page)).toBeVisible();
  } finally {
    await server.stop();
    await provider.stop();
  }
});
