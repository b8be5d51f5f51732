import { DAY_MS } from '../time';
import type { Notice } from '../wire';
import { type CouponUse, latestFirst } from './uses';
import { couponWindow, hasEnded } from './window';

export type CouponStanding =
  | { kind: 'upcoming'; from: number }
  /** `leftMs` is given once the end is less than a day away. */
  | { kind: 'usable'; leftMs?: number }
  | { kind: 'used'; at: number }
  | { kind: 'ended' };

/**
 * The uses that count, latest first: any on this device, whoever made it, and the owner's valid ones elsewhere.
 * Signing out must not bring a one-time coupon back, so the guest is held to every account's use of it.
 */
export function usesOf(notice: Notice, uses: CouponUse[], ownerId: string | null): CouponUse[] {
  const anyOwner = ownerId === null && notice.oneTimeUse;
  const counts = (use: CouponUse): boolean =>
    use.onThisDevice || ((anyOwner || use.ownerId === ownerId) && use.status !== 'invalid');
  return latestFirst(uses.filter((use) => use.noticeId === notice.id && counts(use)));
}

export function couponStanding(
  notice: Notice,
  uses: CouponUse[],
  ownerId: string | null,
  ms: number,
): CouponStanding {
  const [spent] = notice.oneTimeUse ? usesOf(notice, uses, ownerId) : [];
  if (spent) return { kind: 'used', at: Date.parse(spent.redeemedAt) };
  if (hasEnded(notice, ms)) return { kind: 'ended' };
  const { from, to } = couponWindow(notice);
  if (ms < from) return { kind: 'upcoming', from };
  return to - ms < DAY_MS ? { kind: 'usable', leftMs: to - ms } : { kind: 'usable' };
}

/** Whether the coupon can be used now or later. */
export const isStillGood = ({ kind }: CouponStanding): boolean => kind === 'usable' || kind === 'upcoming';
