import type { Notice } from '../wire';

/** When a coupon can be used. Both edges count as inside. */
export interface CouponWindow {
  from: number;
  to: number;
}

const instantOr = (iso: string | undefined, otherwise: number): number => (iso ? Date.parse(iso) : otherwise);

/** The coupon's own dates, cut to the time for which its notice is up. */
export function couponWindow(notice: Notice): CouponWindow {
  return {
    from: Math.max(Date.parse(notice.publishAt), instantOr(notice.couponValidFrom, -Infinity)),
    to: Math.min(instantOr(notice.expireAt, Infinity), instantOr(notice.couponValidTo, Infinity)),
  };
}

export function isRedeemableAt(notice: Notice, ms: number): boolean {
  const { from, to } = couponWindow(notice);
  return notice.type === 'coupon' && ms >= from && ms <= to;
}

export function hasExpired(notice: Notice, ms: number): boolean {
  return ms > instantOr(notice.expireAt, Infinity);
}

/** A coupon ends with its window, which may close before its notice expires. */
export function hasEnded(notice: Notice, ms: number): boolean {
  if (notice.type !== 'coupon') return hasExpired(notice, ms);
  const { from, to } = couponWindow(notice);
  return ms > to || from > to;
}
