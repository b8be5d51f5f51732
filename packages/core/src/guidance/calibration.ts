// The bias in a phone's speed and heading, learnt from how its fixes move.
import { cross, dot, type Vector } from './plane';

/** How fixes have moved compared with the reported velocity: sums along it, across it, and of its square. */
export interface Calibration {
  along: number;
  across: number;
  weight: number;
}

export const UNCALIBRATED: Calibration = { along: 0, across: 0, weight: 0 };

const MEMORY_SEC = 120;
/** Until the traveller has gone some way, the phone's velocity is taken at its word. */
const PRIOR = 40;

/** Turns and scales a reported velocity by the bias that the phone has shown so far. */
export function corrected({ x, y }: Vector, { along, across, weight }: Calibration): Vector {
  const total = weight + PRIOR;
  const [same, turned] = [(along + PRIOR) / total, across / total];
  return { x: x * same - y * turned, y: x * turned + y * same };
}

export function calibrate(
  before: Calibration,
  reported: Vector,
  moved: Vector,
  seconds: number,
): Calibration {
  const kept = Math.exp(-seconds / MEMORY_SEC);
  return {
    along: before.along * kept + dot(reported, moved),
    across: before.across * kept + cross(reported, moved),
    weight: before.weight * kept + dot(reported, reported) * seconds,
  };
}
