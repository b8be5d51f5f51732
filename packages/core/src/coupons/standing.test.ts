import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, toIso } from '../time';
import type { Notice } from '../wire';
import {
  claimGuestUses,
  couponStanding,
  type CouponUse,
  isProofOpen,
  isRedeemableAt,
  mergeRedemptions,
  PROOF_MS,
} from '.';

const FROM = Date.parse('2030-05-01T00:00:00+09:00');
const TO = FROM + 3 * DAY_MS;
const COUPON: Notice = {
  id: 'tea',
  type: 'coupon',
  title: 'お茶',
  body: '',
  publishAt: toIso(FROM - DAY_MS),
  couponValidFrom: toIso(FROM),
  couponValidTo: toIso(TO),
  oneTimeUse: true,
};
const REQUEST = { id: 'use', noticeId: 'tea', deviceId: 'phone', redeemedAt: toIso(FROM) };
const aUse = (fields: Partial<CouponUse>): CouponUse => ({
  ...REQUEST,
  ownerId: null,
  onThisDevice: true,
  queued: false,
  ...fields,
});

test.each([
  [FROM - 1, { kind: 'upcoming', from: FROM }],
  [FROM, { kind: 'usable' }],
  [TO, { kind: 'usable', leftMs: 0 }],
  [TO + 1, { kind: 'ended' }],
])('both edges of the window are inside it: %i', (ms, standing) => {
  expect(couponStanding(COUPON, [], null, ms)).toEqual(standing);
});

test('an unused coupon is usable exactly when the server would accept it', () => {
  const instant = fc.integer({ min: 0, max: 8 }).map((days) => FROM + days * DAY_MS);
  const date = fc.option(instant.map(toIso), { nil: undefined });
  const dates = fc.record({
    publishAt: instant.map(toIso),
    expireAt: date,
    couponValidFrom: date,
    couponValidTo: date,
  });
  fc.assert(
    fc.property(dates, instant, (fields, ms) => {
      const notice = { ...COUPON, ...fields };
      expect(couponStanding(notice, [], null, ms).kind === 'usable').toBe(isRedeemableAt(notice, ms));
    }),
    { seed: 8 },
  );
});

test.each<[string, Partial<CouponUse>, string]>([
  ["another owner's on this device", { ownerId: 'ben' }, 'used'],
  ['a refused one on this device', { status: 'invalid' }, 'used'],
  ["the owner's elsewhere", { ownerId: 'ann', onThisDevice: false }, 'used'],
  ["the owner's refused one elsewhere", { ownerId: 'ann', onThisDevice: false, status: 'invalid' }, 'usable'],
  ["another owner's elsewhere", { ownerId: 'ben', onThisDevice: false }, 'usable'],
  ['one of another coupon', { noticeId: 'cake' }, 'usable'],
])('which use spends a one-time coupon: %s', (_name, fields, kind) => {
  expect(couponStanding(COUPON, [aUse(fields)], 'ann', FROM).kind).toBe(kind);
});

test('a proof is open for ten minutes, and only where it was made', () => {
  const use = aUse({ proof: { shops: [], moreShops: 0 } });
  expect(isProofOpen(use, FROM + PROOF_MS - 1)).toBe(true);
  expect(isProofOpen(use, FROM + PROOF_MS)).toBe(false);
  expect(isProofOpen(aUse({}), FROM)).toBe(false);
});

test("signing in claims the guest's uses and nobody else's", () => {
  const others = aUse({ id: 'other', ownerId: 'ben' });
  expect(claimGuestUses([aUse({}), others], 'ann')).toEqual([aUse({ ownerId: 'ann', queued: true }), others]);
});

test('a synced redemption keeps what the device knew, and is recognised after a reinstall', () => {
  const received = [{ ...REQUEST, status: 'accepted' as const }];
  const here = { ownerId: 'ann', deviceId: 'phone' };
  const held = aUse({ ownerId: 'ann', queued: true, title: { ja: 'お茶' } });
  expect(mergeRedemptions([held], received, here)).toEqual([{ ...held, status: 'accepted', queued: false }]);
  expect(mergeRedemptions([], received, here)).toMatchObject([{ onThisDevice: true }]);
  expect(mergeRedemptions([], received, { ...here, deviceId: 'tablet' })).toMatchObject([
    { onThisDevice: false },
  ]);
});
