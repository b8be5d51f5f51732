import { DAY_MS, MINUTE_MS, SECOND_MS, toIso } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { receiveRedemptions, redeem, redemptionsDocument, resendRedemptions } from '@/stores/redemptionStore';
import { useSession } from '@/stores/sessionStore';
import { comeBack, expectTexts, launchApp, moveTo, openLink, restartApp, setOnline, tap, wait } from './app';
import { device } from './device';
import { aNotice, aSpot, away, inHours, NOW } from './fixtures';
import { shiftPhoneClock } from './standIn/content';
import { redemptions } from './standIn/redemptions';
import { server } from './standIn/server';

const CODE = 'TEA-42';
const PATH = 'notices/Tea';
const POST = 'POST /redemptions';

async function openCoupon(fields: Partial<Notice> = {}) {
  const coupon = aNotice('Tea', {
    type: 'coupon',
    couponCode: CODE,
    oneTimeUse: true,
    spotIds: ['Cafe'],
    ...fields,
  });
  server.publish({ spots: [aSpot('Cafe')], notices: [coupon] });
  await launchApp(PATH);
  return coupon;
}

async function spendCoupon() {
  await tap('Use coupon');
  await tap('Use now');
}

/** Moves both clocks on, without running every timer in between. */
async function skip(ms: number) {
  jest.setSystemTime(Date.now() + ms);
  await comeBack();
}

async function becomeOwner(ownerId: string | null, token: string | null) {
  server.fail('GET /sync', 'unreachable');
  await act(async () => useSession.setState({ ownerId, token }));
  await wait();
}

const button = (name: string) => screen.getByRole('button', { name });
const expectNoCode = () => expect(screen.queryByText(CODE, { exact: false })).toBeNull();
const storedUses = () => redemptionsDocument.useStore.getState().value;
const tokensSent = () => server.callsTo(POST).map(({ token }) => token);

test('acceptance 8: the first use shows the code and time, and the second is blocked', async () => {
  await openCoupon({ couponTerms: 'One cup each', couponValidTo: inHours(2) });
  expectTexts('One cup each', '2 h left', '500 m', /May 15, 2030, 14:00$/);
  expect(button('Route to Cafe')).toBeEnabled();
  await tap('Use coupon');
  expectTexts(/in front of the staff.*one time only/);
  expectNoCode();

  server.delay(POST, 9 * SECOND_MS);
  await tap('Use now');
  expect(redemptions.size).toBe(0);
  expectTexts(CODE, 'May 15, 2030 12:00:00', 'Cafe（日本語）', /^お店の方へ/);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await wait(3 * SECOND_MS);
  expectTexts('12:00:03', 'Used 0 min 3 s ago');

  await tap('Back');
  expect(button('Already used')).toBeDisabled();
  expectNoCode();
  await restartApp(PATH);
  expect(button('Already used')).toBeDisabled();
});

test('the proof reopens for ten minutes as the same use, and never after, even by link', async () => {
  await openCoupon();
  await openLink('coupons/proof/Tea');
  expectTexts('Nothing to show');
  await tap('Close');
  await spendCoupon();
  await skip(9 * MINUTE_MS);
  await restartApp(PATH);
  await tap('Show again');
  expectTexts(CODE);
  expect(storedUses()).toHaveLength(1);

  await setOnline(false);
  await skip(MINUTE_MS);
  expectNoCode();
  shiftPhoneClock(-5 * MINUTE_MS);
  await restartApp(`coupons/proof/${storedUses()[0]!.id}`);
  expectTexts('Nothing to show');
});

test('uses at the same moment are one use', async () => {
  const coupon = await openCoupon();
  const use = () => redeem(coupon, { shops: [], moreShops: 0 });
  const ids = await act(() => Promise.all([use(), use(), use()]));
  await wait();
  expect(ids.filter(Boolean)).toHaveLength(1);
  expect(server.callsTo(POST)).toHaveLength(1);
});

test('a coupon opens and closes with its window, and a late confirmation is refused', async () => {
  await openCoupon({
    couponValidFrom: toIso(NOW + 2 * SECOND_MS),
    couponValidTo: toIso(NOW + 4 * SECOND_MS),
  });
  expect(button('Not started yet')).toBeDisabled();
  await wait(2 * SECOND_MS);
  await tap('Use coupon');
  await wait(3 * SECOND_MS);
  await tap('Use now');
  expectTexts('This coupon cannot be used now.');
  expect(button('This coupon has ended')).toBeDisabled();
  expect(storedUses()).toEqual([]);
});

test.each<[string, (coupon: Notice) => unknown]>([
  ['is withdrawn', () => server.withdraw('notices', 'Tea')],
  ['is cut short', (coupon) => server.publish({ notices: [{ ...coupon, couponValidTo: inHours(-1) }] })],
  ['is covered by another screen', () => openLink('spots/Cafe')],
  ['gives way to another notice', () => openLink('notices/Other')],
])('the question is taken back when its coupon %s', async (_name, happen) => {
  const coupon = await openCoupon();
  await tap('Use coupon');
  await comeBack();
  expect(button('Use now')).toBeOnTheScreen();
  await happen(coupon);
  await comeBack();
  expect(screen.queryByRole('button', { name: 'Use now' })).toBeNull();
  expect(storedUses()).toEqual([]);
});

test('the question names the coupon, and warns someone who is not at its shop', async () => {
  await openCoupon();
  await moveTo(away(-1500));
  await tap('Use coupon');
  const dialog = () => screen.getByTestId('dialog');
  expect(dialog()).toHaveTextContent(/Tea.*You seem to be 2\.0 km from Cafe/);
  await tap('Cancel');
  await moveTo(away(450));
  await tap('Use coupon');
  expect(dialog()).not.toHaveTextContent(/You seem/);
});

test('a clerk can read the proof in Japanese, and sees a clock that is set whole days ahead', async () => {
  await openCoupon({ couponValidFrom: inHours(30), couponTerms: '一杯まで', couponTermsEn: 'One cup' });
  await setOnline(false);
  shiftPhoneClock(2 * DAY_MS);
  await comeBack();
  await spendCoupon();
  expectTexts('Tea（日本語）', /5月17日\(金\)/, '12:00:00', '利用から0分0秒', '一杯まで');
});

test('setting the clock back revives no ended coupon', async () => {
  await openCoupon({ couponValidTo: inHours(-1) });
  await setOnline(false);
  shiftPhoneClock(-DAY_MS / 2);
  await restartApp(PATH);
  expect(button('This coupon has ended')).toBeDisabled();
});

test("a wrong phone clock does not change the use's time, and clearing the cache does not undo it", async () => {
  shiftPhoneClock(2 * DAY_MS);
  await openCoupon({ couponValidTo: inHours(1) });
  await spendCoupon();
  expectTexts('May 15, 2030 12:00:00');
  await restartApp('settings');
  await tap(/^Clear cache/);
  await tap('Clear');
  shiftPhoneClock(-3 * DAY_MS);
  await restartApp(PATH);
  expect(button('Already used')).toBeDisabled();
});

test('a use made offline outlasts a restart, and is retried until it is answered', async () => {
  await openCoupon();
  await setOnline(false);
  await spendCoupon();
  expectTexts(CODE);
  await restartApp('coupons/history');
  expectTexts('Waiting to send');
  server.fail(POST, 429);
  await setOnline(true);
  expectTexts('Waiting to send');
  server.recover(POST);
  await wait(30 * SECOND_MS);
  expectTexts('Confirmed');
  const { id, redeemedAt } = storedUses()[0]!;
  const body = { id, redeemedAt, noticeId: 'Tea', deviceId: device.secrets.get('deviceId') };
  expect(server.callsTo(POST).at(-1)?.body).toEqual(body);
});

test('if the use cannot be stored, no code shows and the coupon is not spent', async () => {
  await openCoupon();
  device.beforeStorage = (operation, key) => {
    if (operation === 'write' && key === 'user:redemptions') throw new Error('Disk full');
  };
  await spendCoupon();
  expectTexts(/the coupon is not spent/);
  expectNoCode();
  expect(server.callsTo(POST)).toEqual([]);
  device.beforeStorage = () => {};
  await spendCoupon();
  expectTexts(CODE);
});

test('unreadable records are neither overwritten nor taken for none', async () => {
  device.storage.set('user:redemptions', '{"format":');
  const coupon = await openCoupon();
  expectTexts(/records could not be read/);
  expect(button('Use coupon')).toBeDisabled();
  await expect(redeem(coupon, { shops: [], moreShops: 0 })).rejects.toThrow();
  expect(device.storage.get('user:redemptions')).toBe('{"format":');
});

test('a reusable coupon counts its uses', async () => {
  await openCoupon({ oneTimeUse: false });
  for (const count of ['Used once so far', 'Used 2 times so far']) {
    await spendCoupon();
    await tap('Back');
    expectTexts(count);
  }
});

test('a duplicate says so on the proof and in the history, which outlasts a withdrawal', async () => {
  server.on(POST, () => ({ status: 'duplicate' }));
  await openCoupon();
  await spendCoupon();
  expectTexts('このクーポンは利用できません', 'This coupon cannot be used', /重複/, /duplicate/);
  expectNoCode();
  expect(screen.queryByRole('timer')).toBeNull();
  await tap('Back');
  expect(screen.queryByRole('button', { name: 'Show again' })).toBeNull();
  server.withdraw('notices', 'Tea');
  await restartApp('coupons/history');
  expectTexts('Tea', 'Duplicate');
});

test("a queued use goes only with its owner's token, and blocks the device for everyone", async () => {
  await openCoupon();
  await becomeOwner('ann', null);
  await spendCoupon();
  await tap('Back');
  for (const [owner, token] of [
    [null, null],
    ['ben', 'of-ben'],
  ] as const) {
    await becomeOwner(owner, token);
    await comeBack();
    expect(button('Already used')).toBeDisabled();
  }
  expect(tokensSent()).toEqual([]);
  await becomeOwner('ann', 'of-ann');
  expect(tokensSent()).toEqual(['of-ann']);
});

test("signing in claims a guest's use, even one on its way, and a reset sends it again", async () => {
  await openCoupon();
  server.delay(POST, SECOND_MS);
  await spendCoupon();
  await becomeOwner('ann', 'of-ann');
  await wait(3 * SECOND_MS);
  expect(tokensSent()).toEqual([undefined, 'of-ann']);
  await act(() => resendRedemptions('ann'));
  await wait();
  expect(tokensSent()).toEqual([undefined, 'of-ann', 'of-ann']);
});

test("an account's use on another phone blocks it here after signing out too, but no other account", async () => {
  await openCoupon();
  await becomeOwner('ann', 'of-ann');
  const elsewhere = { id: '3f0e1c52-7a4b-4c1d-9e2f-5b6a7c8d9e0f', noticeId: 'Tea', deviceId: 'tablet' };
  await act(() => receiveRedemptions('ann', [{ ...elsewhere, redeemedAt: toIso(NOW), status: 'accepted' }]));
  expect(button('Already used')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Show again' })).toBeNull();
  await becomeOwner(null, null);
  expect(button('Already used')).toBeDisabled();
  await becomeOwner('ben', 'of-ben');
  expect(button('Use coupon')).toBeEnabled();
});
