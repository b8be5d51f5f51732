// HANDOVER
const NONE = new Set<string>();
export function useCouponSpotIds(): ReadonlySet<string> {
  return NONE;
}
