import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, shown, test } from './support/test';

const CODE = 'MINATO100';

async function spendCoupon(page: Page) {
  await button(page, 'Use coupon').click();
  await expect(shown(page, /in front of the staff/)).toBeVisible();
  await expect(page.getByText(CODE)).toHaveCount(0);
  await button(page, 'Use now').dblclick();
  await expect(shown(page, CODE)).toBeVisible();
}

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("acceptance 8: a one-time coupon shows its code and the city's time once, then is blocked", async ({
    page,
  }) => {
    await page.goto('/notices/coupon-coffee');
    await expect(shown(page, / – .*, 23:59$/)).toBeVisible();
    await expectAccessible(page);
    const answer = page.waitForResponse('**/redemptions');
    await spendCoupon(page);
    const response = await answer;
    expect(await response.json()).toEqual({ status: 'accepted' });
    const usedAt = new Date(response.request().postDataJSON().redeemedAt);
    const inCity = usedAt.toLocaleTimeString('en-GB', { timeZone: 'Asia/Tokyo' });
    await expect(shown(page, new RegExp(`\\d{4} ${inCity}$`))).toBeVisible();

    const clock = page.getByRole('timer');
    await expect(clock).not.toHaveText(await clock.innerText());
    const bandStyle = () => page.getByTestId('moving-band').first().getAttribute('style');
    await expect.poll(bandStyle).not.toBe(await bandStyle());
    await expectAccessible(page);

    await page.goto('/notices/coupon-coffee');
    await expect(button(page, 'Already used')).toBeDisabled();
    await button(page, 'Show again').click();
    await expect(shown(page, CODE)).toBeVisible();
    await page.goto('/coupons/history');
    await expect(shown(page, 'Confirmed')).toHaveCount(1);
  });
});

test('a coupon used with no signal reaches the server after a restart', async ({ page }) => {
  await page.goto('/notices/coupon-coffee');
  await expect(button(page, 'Use coupon')).toBeVisible();
  // The page itself still has to load, as an installed app would.
  await page.route('**/redemptions', (route) => route.abort());
  await spendCoupon(page);
  await page.goto('/coupons/history');
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.unroute('**/redemptions');
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Confirmed')).toBeVisible();
});

test('a second tab follows a use: its question spends nothing, and it reopens the same proof', async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  await other.goto('/notices/coupon-coffee');
  await button(other, 'Use coupon').click();
  await page.goto('/notices/coupon-coffee');
  await spendCoupon(page);
  await button(other, 'Use now').click();
  await expect(shown(other, 'This coupon cannot be used now.')).toBeVisible();
  await expect(button(other, 'Already used')).toBeDisabled();
  await button(other, 'Show again').click();
  await expect(other).toHaveURL(page.url());
  await other.goto('/coupons/history');
  await expect(shown(other, 'Confirmed')).toHaveCount(1);
});

test('a device whose records were wiped is refused by the server, and loses the code', async ({ page }) => {
  await page.goto('/notices/coupon-coffee');
  const answer = page.waitForResponse('**/redemptions');
  await spendCoupon(page);
  await answer;
  // As after reinstalling on iOS, where the keychain keeps the device's id.
  await page.goto('/health');
  await page.evaluate(() => localStorage.removeItem('user:redemptions'));
  await page.goto('/notices/coupon-coffee');
  await button(page, 'Use coupon').click();
  await button(page, 'Use now').click();
  await expect(shown(page, 'This coupon cannot be used')).toBeVisible();
  await expect(page.getByText(CODE)).toHaveCount(0);
  await expectAccessible(page);
});

test('on a small phone the clerk sees the proof without scrolling, and the console stays clean', async ({
  page,
}) => {
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/notices');
  await expectAccessible(page);
  await button(page, /off a coffee/).click();
  await spendCoupon(page);
  for (const part of [page.getByRole('timer'), shown(page, CODE), shown(page, /^お店の方へ/)])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect(logged).toEqual([]);
});
