import { readFileSync } from 'node:fs';
import { expect, shown, test } from './support/test';

test('Settings shows the version that was built, whatever the bundler had cached', async ({ page }) => {
  const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
  await page.goto('/settings');
  await expect(shown(page, version)).toBeVisible();
});
