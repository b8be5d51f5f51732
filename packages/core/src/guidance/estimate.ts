// Where the traveller is, from fixes that drift, and that leap when the signal bounces off buildings: an echo.
import { calibrate, type Calibration, corrected, UNCALIBRATED } from './calibration';
import { accuracyOf, type Fix, reportedVelocity, USABLE_ACCURACY_M } from './fix';
import { between, length, minus, mix, plus, shareAlong, times, type Vector, ZERO } from './plane';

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
  /** When it last took in a fix that may have been the start of an echo. */
  suspectAtSec: number;
  lastFix: Vector;
  leapsInRow: number;
  /** When the fixes last leapt, or were too vague to tell. */
  leaptAtSec: number;
  calibration: Calibration;
}

/** Fewer fixes in a row may all be one echo. */
export const ENOUGH_FIXES = 3;
/** Few echoes last longer. */
export const ECHO_SEC = 10;
/** After a longer silence, the last velocity says nothing about where the traveller is. */
export const LONGEST_GAP_SEC = 15;
const LEAP_M = 10;
/** For how long fixes that leapt away are set aside, before they are taken to be right after all. */
const DOUBT_SEC = { measured: 20, unmeasured: 12 };
const FASTEST_MPS = 40;

export const isSettled = ({ agreed }: Estimate): boolean => agreed >= ENOUGH_FIXES;

/** Whether any echo that the estimate took for a move would be over by now. */
export const isEchoFree = ({ timeSec, suspectAtSec }: Estimate): boolean =>
  timeSec - suspectAtSec >= ECHO_SEC;

function startFrom(fix: Fix, at: Vector, calibration: Calibration, guessedVelocity = ZERO): Estimate {
  const reported = reportedVelocity(fix);
  const guess = length(guessedVelocity) <= FASTEST_MPS ? guessedVelocity : ZERO;
  return {
    timeSec: fix.timeSec,
    at,
    velocity: reported ? corrected(reported, calibration) : guess,
    measured: reported !== null,
    accuracyM: accuracyOf(fix),
    agreed: accuracyOf(fix) <= USABLE_ACCURACY_M ? 1 : 0,
    fixCount: 1,
    believedAtSec: fix.timeSec,
    suspectAtSec: fix.timeSec,
    lastFix: at,
    leapsInRow: 0,
    leaptAtSec: fix.timeSec,
    calibration,
  };
}

const mayBeEcho = (unexplainedM: number, fix: Fix): boolean => unexplainedM > LEAP_M + 0.7 * accuracyOf(fix);

/** What is left of a move, if the traveller may have slowed down or turned a corner on the expected step. */
function unexplainedByGuess(moved: Vector, step: Vector, velocity: Vector): number {
  return between(moved, times(step, shareAlong(step, moved))) - Math.min(LEAP_M, length(velocity));
}

/** Fixes come seldom, so this one is checked only against how far the traveller can have gone. */
function afterGap(before: Estimate, fix: Fix, at: Vector, seconds: number): Estimate {
  const moved = minus(at, before.lastFix);
  const reachM = (2 * Math.max(length(before.velocity), fix.speedMps ?? 0) + 2) * seconds;
  const fresh = startFrom(fix, at, before.calibration, times(moved, 1 / seconds));
  if (before.agreed === 0 || length(moved) > reachM + 2 * before.accuracyM) return fresh;
  const suspect = mayBeEcho(unexplainedByGuess(moved, times(before.velocity, seconds), before.velocity), fix);
  return {
    ...fresh,
    agreed: fresh.agreed && before.agreed + 1,
    suspectAtSec: suspect ? fix.timeSec : before.suspectAtSec,
  };
}

/** The way gone between two fixes. In a gap a turn may have come at any moment, so the best fitting one is taken. */
function stepBetween(from: Vector, to: Vector, moved: Vector, seconds: number): Vector {
  const fitting = shareAlong(minus(to, from), minus(times(moved, 1 / seconds), from));
  return times(mix(from, to, 0.5 + (fitting - 0.5) * Math.max(0, 1 - 1 / seconds)), seconds);
}

/** A fix, beside what dead reckoning made of the time since the last. */
interface Reckoning {
  fix: Fix;
  seconds: number;
  /** The estimate as it would be without the fix's position. */
  reckoned: Estimate;
  step: Vector;
  moved: Vector;
}

/** Goes on by dead reckoning, until the fixes have disagreed for too long. */
function setAside(before: Estimate, { fix, seconds, reckoned, moved }: Reckoning): Estimate {
  const { lastFix: at, leapsInRow, leaptAtSec, measured } = reckoned;
  const pace = times(moved, 1 / seconds);
  const usable = accuracyOf(fix) <= USABLE_ACCURACY_M;
  // Leap after leap is no echo: the traveller is faster than we thought, as on a bus.
  if (leapsInRow >= 4 && usable) return startFrom(fix, at, UNCALIBRATED, pace);
  if (before.accuracyM > USABLE_ACCURACY_M) return startFrom(fix, at, before.calibration);
  const patienceSec = Math.min(DOUBT_SEC[measured ? 'measured' : 'unmeasured'], 2 * before.fixCount);
  if (fix.timeSec - before.believedAtSec <= patienceSec) return { ...reckoned, agreed: 0 };
  return { ...startFrom(fix, at, before.calibration, usable ? pace : ZERO), suspectAtSec: leaptAtSec };
}

/** Pulls the estimate towards the fix, and with no speed or heading, the velocity too. */
function believe(before: Estimate, { fix, seconds, reckoned, step, moved }: Reckoning): Estimate {
  const { velocity, measured, lastFix: at } = reckoned;
  const fixCount = before.fixCount + 1;
  const sinceSec = fix.timeSec - before.believedAtSec;
  const memorySec = measured ? 12 / (1 + 0.2 * length(velocity)) : 3 / (1 + 0.3 * length(velocity));
  const gain = Math.max(1 / fixCount, 1 - Math.exp(-sinceSec / memorySec));
  const miss = minus(at, reckoned.at);
  const nudge = times(miss, (gain * gain) / (2 - gain) / Math.max(1, sinceSec));

  const unexplainedM = measured ? between(moved, step) : unexplainedByGuess(moved, step, velocity);
  const suspect = mayBeEcho(before.agreed > 0 ? unexplainedM : length(miss), fix);
  const reported = before.agreed > 0 && reckoned.leapsInRow === 0 && reportedVelocity(fix);
  return {
    ...reckoned,
    at: mix(reckoned.at, at, gain),
    velocity: measured ? velocity : plus(velocity, nudge),
    accuracyM: before.accuracyM + (accuracyOf(fix) - before.accuracyM) * Math.max(0.2, gain),
    agreed: before.agreed + 1,
    fixCount,
    believedAtSec: fix.timeSec,
    suspectAtSec: suspect ? fix.timeSec : before.suspectAtSec,
    calibration: reported ? calibrate(before.calibration, reported, moved, seconds) : before.calibration,
  };
}

/** Takes in one fix, which lies at `at` on the route's plane. */
export function estimateFrom(before: Estimate | null, fix: Fix, at: Vector): Estimate {
  const seconds = before ? fix.timeSec - before.timeSec : 0;
  if (!before || seconds <= 0) return startFrom(fix, at, UNCALIBRATED);
  if (seconds > LONGEST_GAP_SEC) return afterGap(before, fix, at, seconds);

  const reported = reportedVelocity(fix);
  const velocity = reported ? corrected(reported, before.calibration) : before.velocity;
  const moved = minus(at, before.lastFix);
  const step = stepBetween(before.velocity, velocity, moved, seconds);
  // Without a heading, any turn goes unseen.
  const unseenM = reported ? 0.3 * length(step) + seconds : 1.2 * length(step) + 3 * seconds;
  const gateM = LEAP_M + 0.5 * Math.min(accuracyOf(fix), before.accuracyM) + unseenM;
  const leapt = between(moved, step) > gateM;
  const vague = accuracyOf(fix) > USABLE_ACCURACY_M;
  const reckoned = {
    ...before,
    timeSec: fix.timeSec,
    at: plus(before.at, step),
    velocity,
    measured: reported !== null,
    lastFix: at,
    leapsInRow: leapt ? before.leapsInRow + 1 : 0,
    leaptAtSec: leapt || vague ? fix.timeSec : before.leaptAtSec,
  };

  const missM = between(at, reckoned.at);
  const cameBack = leapt && missM < 0.5 * between(before.lastFix, before.at);
  const astray = missM > gateM && (before.agreed === 0 ? !cameBack : leapt);
  return (astray || vague ? setAside : believe)(before, { fix, seconds, reckoned, step, moved });
}
