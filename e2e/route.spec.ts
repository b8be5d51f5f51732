import { drawn, mapLines } from './support/map';
import { button, denyLocation, expect, expectAccessible, shown, test } from './support/test';

test('acceptance 2: with location denied, Route explains why and draws nothing', async ({ page }) => {
  const asked: string[] = [];
  page.on('request', (request) => request.url().includes('/route?') && asked.push(request.url()));
  await denyLocation(page);
  await page.goto('/spots/lighthouse');
  await button(page, 'Route').click();
  await expect(shown(page, 'Allow location to get a route')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect.poll(() => drawn(page, 'pin-image').catch(() => [])).not.toEqual([]);
  expect(await mapLines(page)).toEqual([]);
  expect(asked).toEqual([]);
});

test('acceptance 3: Walk and Car each show minutes and km, and a line along streets', async ({ page }) => {
  await page.goto('/spots/lighthouse');
  await expect(shown(page, /^\d+ min walk · \d+ min drive$/)).toBeVisible();
  await button(page, 'Route').click();
  for (const [label, kind] of [
    ['Walk', 'walk'],
    ['Car', 'car'],
  ]) {
    await page.getByRole('tab', { name: new RegExp(`^${label}, \\d+ min, \\d\\.\\d km$`) }).click();
    await expect
      .poll(() => drawn(page, 'line').catch(() => []))
      .toContainEqual(expect.objectContaining({ kind }));
    expect((await mapLines(page))[0]!.coordinates.length).toBeGreaterThan(5);
  }
  await expectAccessible(page);

  await button(page, 'Simulate trip').click();
  await expect.poll(async () => (await mapLines(page)).map(({ kind }) => kind)).toContain('covered');
  await expectAccessible(page);
});
