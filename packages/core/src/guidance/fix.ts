import type { LatLng } from '../geo';
import { toward, type Vector, ZERO } from './plane';

export interface Fix extends LatLng {
  timeSec: number;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

/** A fix that is vaguer than this decides nothing. */
export const USABLE_ACCURACY_M = 50;
const ASSUMED_ACCURACY_M = 20;
const STANDING_MPS = 0.3;

export const accuracyOf = ({ accuracyM }: Fix): number => accuracyM ?? ASSUMED_ACCURACY_M;

export function reportedVelocity({ speedMps, headingDeg }: Fix): Vector | null {
  if (speedMps === null) return null;
  if (speedMps < STANDING_MPS) return ZERO;
  return headingDeg === null ? null : toward(headingDeg, speedMps);
}

type Motion = Pick<Fix, 'speedMps' | 'headingDeg'>;

/** iOS gives -1 for what it does not know, and browsers null or NaN. */
export const known = (reading: number | null | undefined): number | null =>
  typeof reading === 'number' && reading >= 0 ? reading : null;

/** Android gives 0 for both when it knows neither, as with a fix from Wi-Fi. That is not standing still. */
export function knownMotion(speed: number | null | undefined, heading: number | null | undefined): Motion {
  const blank = speed === 0 && heading === 0;
  return { speedMps: blank ? null : known(speed), headingDeg: blank ? null : known(heading) };
}
