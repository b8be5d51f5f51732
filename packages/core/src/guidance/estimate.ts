// Where the traveller is, from fixes that drift, and that leap when the signal bounces off buildings.
import type { LatLng } from '../geo';
import { between, cross, dot, length, minus, mix, plus, times, toward, type Vector, ZERO } from './plane';

export interface Fix extends LatLng {
  timeSec: number;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

/** How fixes have moved compared with the reported velocity: sums along it, across it, and of its square. */
interface Calibration {
  along: number;
  across: number;
  weight: number;
}

export interface Estimate {
  timeSec: number;
  at: Vector;
  velocity: Vector;
  /** Whether `velocity` comes from the phone's speed and heading, and so is a witness apart from the fixes. */
  measured: boolean;
  accuracyM: number;
  /** How many fixes in a row have agreed with the estimate. Zero while fixes are being set aside. */
  agreed: number;
  /** How many fixes the estimate rests on. */
  fixCount: number;
  believedAtSec: number;
  /** Since when fixes have come often enough to tell an echo from a move. */
  watchedSinceSec: number;
  lastFix: Vector;
  leapsInRow: number;
  calibration: Calibration;
}

/** A fix that is vaguer than this decides nothing. */
export const USABLE_ACCURACY_M = 50;
const ASSUMED_ACCURACY_M = 20;
/** After a longer silence, the last velocity says nothing about where the traveller is. */
const LONGEST_GAP_SEC = 8;
const SHORT_GAP_SEC = 2.5;
const STANDING_MPS = 0.3;
const LEAP_M = 10;
/** For how long fixes that leapt away are set aside, before they are taken to be right after all. */
const DOUBT_SEC = { measured: 20, unmeasured: 12 };
const CALIBRATION_SEC = 120;
/** Until the traveller has gone some way, the phone's velocity is taken at its word. */
const CALIBRATION_PRIOR = 40;
const UNCALIBRATED: Calibration = { along: 0, across: 0, weight: 0 };

function reportedVelocity({ speedMps, headingDeg }: Fix): Vector | null {
  if (speedMps === null) return null;
  if (speedMps < STANDING_MPS) return ZERO;
  return headingDeg === null ? null : toward(headingDeg, speedMps);
}

/** Turns and scales a reported velocity by the bias that the phone has shown so far. */
function corrected({ x, y }: Vector, { along, across, weight }: Calibration): Vector {
  const total = weight + CALIBRATION_PRIOR;
  const [same, turned] = [(along + CALIBRATION_PRIOR) / total, across / total];
  return { x: x * same - y * turned, y: x * turned + y * same };
}

function calibrate(before: Calibration, reported: Vector, moved: Vector, seconds: number): Calibration {
  const kept = Math.exp(-seconds / CALIBRATION_SEC);
  return {
    along: before.along * kept + dot(reported, moved),
    across: before.across * kept + cross(reported, moved),
    weight: before.weight * kept + dot(reported, reported) * seconds,
  };
}

function startFrom(fix: Fix, at: Vector, calibration: Calibration, guessedVelocity = ZERO): Estimate {
  const reported = reportedVelocity(fix);
  const accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M;
  return {
    timeSec: fix.timeSec,
    at,
    velocity: reported ? corrected(reported, calibration) : guessedVelocity,
    measured: reported !== null,
    accuracyM,
    agreed: accuracyM <= USABLE_ACCURACY_M ? 1 : 0,
    fixCount: 1,
    believedAtSec: fix.timeSec,
    watchedSinceSec: fix.timeSec,
    lastFix: at,
    leapsInRow: 0,
    calibration,
  };
}

/** Fixes come seldom, so this one is checked only against how far the traveller can have gone. */
function afterGap(before: Estimate, fix: Fix, at: Vector, seconds: number): Estimate {
  const moved = minus(at, before.lastFix);
  const reachM = (2 * Math.max(length(before.velocity), fix.speedMps ?? 0) + 2) * seconds;
  if (before.agreed === 0 || length(moved) > reachM + 2 * before.accuracyM) {
    return startFrom(fix, at, before.calibration);
  }
  const fresh = startFrom(fix, at, before.calibration, times(moved, 1 / seconds));
  return { ...fresh, agreed: fresh.agreed && before.agreed + 1 };
}

/** Takes in one fix, which lies at `at` on the route's plane. */
export function estimateFrom(before: Estimate | null, fix: Fix, at: Vector): Estimate {
  const seconds = before ? fix.timeSec - before.timeSec : 0;
  if (!before || seconds <= 0) return startFrom(fix, at, UNCALIBRATED);
  if (seconds > LONGEST_GAP_SEC) return afterGap(before, fix, at, seconds);

  const reported = reportedVelocity(fix);
  const measured = reported !== null;
  const velocity = reported ? corrected(reported, before.calibration) : before.velocity;
  const step = times(mix(before.velocity, velocity, 0.5), seconds);
  const reckoned = plus(before.at, step);
  const moved = minus(at, before.lastFix);
  const accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M;

  // A turn between two fixes goes unseen, and without a heading so does any turn.
  const unseenM = measured ? 0.3 * length(step) + seconds : 1.2 * length(step) + 3 * seconds;
  const gateM = LEAP_M + 0.5 * Math.min(accuracyM, before.accuracyM) + unseenM;
  const leapt = between(moved, step) > gateM;
  const leapsInRow = leapt ? before.leapsInRow + 1 : 0;
  const missM = between(at, reckoned);
  const cameBack = leapt && missM < 0.5 * between(before.lastFix, before.at);
  const astray = missM > gateM && (before.agreed === 0 ? !cameBack : leapt);
  const watchedSinceSec = seconds > SHORT_GAP_SEC ? fix.timeSec : before.watchedSinceSec;
  const next = {
    ...before,
    timeSec: fix.timeSec,
    at: reckoned,
    velocity,
    measured,
    lastFix: at,
    leapsInRow,
    watchedSinceSec,
  };

  if (astray || accuracyM > USABLE_ACCURACY_M) {
    // Leap after leap is no echo: the traveller is faster than we thought, as on a bus.
    if (leapsInRow >= 4 && accuracyM <= USABLE_ACCURACY_M)
      return startFrom(fix, at, UNCALIBRATED, times(moved, 1 / seconds));
    const patienceSec = Math.min(DOUBT_SEC[measured ? 'measured' : 'unmeasured'], 2 * before.fixCount);
    const outvoted = fix.timeSec - before.believedAtSec > patienceSec || before.accuracyM > USABLE_ACCURACY_M;
    return outvoted ? startFrom(fix, at, before.calibration) : { ...next, agreed: 0 };
  }

  const fixCount = before.fixCount + 1;
  const memorySec = measured ? 12 / (1 + 0.2 * length(velocity)) : 3 / (1 + 0.3 * length(velocity));
  const gain = Math.max(1 / fixCount, 1 - Math.exp(-(fix.timeSec - before.believedAtSec) / memorySec));
  const unbroken = before.agreed > 0 && !leapt;
  const nudge = times(
    minus(at, reckoned),
    (gain * gain) / (2 - gain) / Math.max(1, fix.timeSec - before.believedAtSec),
  );
  return {
    ...next,
    at: mix(reckoned, at, gain),
    velocity: measured ? velocity : plus(velocity, nudge),
    accuracyM: before.accuracyM + (accuracyM - before.accuracyM) * Math.max(0.2, gain),
    agreed: before.agreed + 1,
    fixCount,
    believedAtSec: fix.timeSec,
    calibration:
      reported && unbroken ? calibrate(before.calibration, reported, moved, seconds) : before.calibration,
  };
}
