import type { Page } from '@playwright/test';
import { EDITOR } from '../../apps/server/test/admin/editorClient';
import type { ServerProcess } from '../../apps/server/test/serverProcess';
import { button, expect } from './test';

/** An editor's desk, far from the city's time zone. */
export const DESK = {
  viewport: { width: 1280, height: 900 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

export const field = (page: Page, label: string) => page.getByLabel(new RegExp(`^${label}\\s*\\*?$`));

export const openMenu = (page: Page, name: string) => page.getByRole('menuitem', { name }).click();

export async function startNew(page: Page, list: string) {
  await openMenu(page, list);
  await expect(page.locator('#react-admin-title')).toContainText(list);
  await page.getByRole('link', { name: 'Create' }).click();
  await expect(button(page, 'Save')).toBeVisible();
}

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

export async function submitCredentials(page: Page, { email, password } = EDITOR) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

/** Follows the link that a first start prints. */
export async function setUpEditor(page: Page, server: ServerProcess): Promise<string> {
  const findLink = () => /http:\S+#\/setup\S+/.exec(server.output())?.[0];
  await expect.poll(findLink).toBeDefined();
  await page.goto(findLink()!);
  await submitCredentials(page);
  await expect(page.getByRole('menuitem', { name: 'Spots' })).toBeVisible();
  return findLink()!;
}

export const publishSwitch = (page: Page) => page.getByLabel('Publish in the app');

/** Saves a form, and waits for its list. */
export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
}

export async function openRecord(page: Page, name: string) {
  await page.getByPlaceholder('Search').fill(name);
  await expect(page).toHaveURL(/filter=/);
  await page.getByRole('link', { name, exact: true }).click();
  await expect(button(page, 'Save')).toBeVisible();
}
