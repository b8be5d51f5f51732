import { formatDistance } from '@city-guide/core/format';
import { distanceM, type LatLng } from '@city-guide/core/geo';
import { useLocation } from '@/stores/locationStore';

/** The straight-line distance as text, from `from` or else from the user. Null when neither is known. */
export function useDistanceTo(place: LatLng, from?: LatLng): string | null {
  return useLocation(({ position }) => {
    const origin = from ?? position;
    return origin && formatDistance(distanceM(origin, place));
  });
}
