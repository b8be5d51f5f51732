import type { Page } from '@playwright/test';
import { button, expect, shown, test } from './support/test';

const heart = (page: Page) => button(page, /^Add .* to favorites$/);
const rows = (page: Page) => button(page, /^Actions for/);

test('two tabs keep and show each other’s favorites', async ({ page: first, context }) => {
  const [second, list] = [await context.newPage(), await context.newPage()];
  await list.goto('/favorites');
  await first.goto('/spots/castle');
  await second.goto('/spots/garden');
  for (const page of [first, second]) await heart(page).waitFor();
  await Promise.all([first, second].map((page) => heart(page).dispatchEvent('click')));
  await expect(rows(list)).toHaveCount(2);
  await list.reload();
  await expect(rows(list)).toHaveCount(2);
});

test('of two tabs that confirm a one-time coupon at once, one shows its code', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/notices/coupon-coffee');
    await button(tab, 'Use coupon').click();
    await button(tab, 'Use now').waitFor();
  }
  await Promise.all(tabs.map((tab) => button(tab, 'Use now').dispatchEvent('click')));
  const proofs = async () => (await Promise.all(tabs.map((tab) => shown(tab, 'MINATO100').count()))).sort();
  await expect.poll(proofs).toEqual([0, 1]);
  const uses = await page.evaluate(() => JSON.parse(localStorage.getItem('user:redemptions')!).value);
  expect(uses).toHaveLength(1);
});

test('signing in and out in one tab does so in the other', async ({ page: first, context }) => {
  const second = await context.newPage();
  await second.goto('/settings');
  await first.goto('/sign-in');
  await first.getByRole('tab', { name: 'Sign up' }).click();
  await first.getByLabel('Email').fill('two-tabs@example.com');
  await first.getByLabel('Password').fill('correct horse');
  await button(first, 'Create account').click();
  await expect(shown(second, 'two-tabs@example.com')).toBeVisible();
  await first.goto('/settings');
  await button(second, 'Sign out').click();
  await button(second, 'Sign out now').click();
  await expect(button(first, /^Sign in Sync/)).toBeVisible();
});
