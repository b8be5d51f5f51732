import { type CouponStanding, couponStanding, type CouponUse, usesOf } from '@city-guide/core/coupons';
import { isVisible, nearest } from '@city-guide/core/spots';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Notice, Spot } from '@city-guide/core/wire';
import { useLocation } from '@/stores/locationStore';
import { redemptionsDocument } from '@/stores/redemptionStore';
import { useSession } from '@/stores/sessionStore';
import { useSpotsById } from './useCityContent';
import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { useToday } from './useVisibleSpots';

export const useAllUses = (): CouponUse[] => redemptionsDocument.useStore(({ value }) => value);

export const useOwnerId = (): string | null => useSession(({ ownerId }) => ownerId);

export function useCouponUses(notice: Notice): CouponUse[] {
  return usesOf(notice, useAllUses(), useOwnerId());
}

export function useCouponStanding(notice: Notice, stepMs = MINUTE_MS): CouponStanding {
  return couponStanding(notice, useAllUses(), useOwnerId(), useNow(stepMs));
}

/** The published spots that a notice names, nearest first when the position is known. */
export function useNoticeSpots(notice: Notice): Spot[] {
  const byId = useSpotsById();
  const today = useToday();
  const { utcOffset } = useFormat();
  const position = useLocation((location) => location.position);
  const spots = [...new Set(notice.spotIds)]
    .flatMap((id) => byId.get(id) ?? [])
    .filter((spot) => isVisible(spot, today, utcOffset));
  return position ? nearest(spots, position, spots.length) : spots;
}
