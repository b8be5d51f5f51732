import { couponStanding } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import { useMemo } from 'react';
import { useContentList } from './useCityContent';
import { useAllUses, useOwnerId } from './useCoupon';
import { useNow } from './useNow';

/** The spots at which a coupon can be used now. */
export function useCouponSpotIds(): ReadonlySet<string> {
  const uses = useAllUses();
  const ownerId = useOwnerId();
  const time = useNow(MINUTE_MS);
  const ids = useContentList('notices')
    .filter(
      (notice) => notice.type === 'coupon' && couponStanding(notice, uses, ownerId, time).kind === 'usable',
    )
    .flatMap(({ spotIds }) => spotIds ?? []);
  // A new set each minute would make the map filter and draw its pins again.
  const key = JSON.stringify(ids);
  return useMemo(() => new Set(JSON.parse(key) as string[]), [key]);
}
