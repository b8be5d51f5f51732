import { drawn, isInView, mapPins, pressPin, waitForMap } from './support/map';
import { button, expect, expectAccessible, shown, test } from './support/test';

test('acceptance 12: the bicycle rental card opens its usage guide and port pins', async ({ page }) => {
  await page.goto('/transport');
  await expect(button(page, /Loop bus/)).toBeVisible();
  await expect(button(page, /Rapid transit/)).toBeVisible();
  await button(page, /Bicycle rental/).click();
  await expect(shown(page, 'Pick up an electric bicycle at any port')).toBeVisible();
  await expect(shown(page, 'Day pass: ¥1,000')).toBeVisible();
  await waitForMap(page);
  const ports = await mapPins(page);
  expect(ports).toHaveLength(7);
  for (const port of ports) expect(await isInView(page, port)).toBe(true);
  // Where ports crowd, the map draws some of them as dots.
  const pins = await drawn(page, 'pin-image');
  expect(new Set(pins.map(({ image }) => image))).toEqual(new Set(['pin_bike_rental']));
  await expectAccessible(page);

  await button(page, 'Route to Harbour Port').click();
  await expect(page.getByRole('tab', { name: /^Walk.*min/ })).toBeVisible();
});

test('the trial shows its programme and rules, and a zone’s pin opens Spot Detail', async ({ page }) => {
  await page.goto('/trial');
  await expect(shown(page, 'Running now')).toBeVisible();
  await expect(shown(page, 'Take your rubbish home')).toBeVisible();
  await expectAccessible(page);
  await pressPin(page, 'zone-cafe');
  await expect(page).toHaveURL(/spots\/zone-cafe$/);
});
