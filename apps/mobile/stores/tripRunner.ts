// Connects the guidance engine to the position, the network, the voice and storage.
import { distanceM, type LatLng } from '@city-guide/core/geo';
import {
  advance,
  changeCourse,
  markerOf,
  type Outcome,
  REUSE_WITHIN_M,
  USABLE_ACCURACY_M,
} from '@city-guide/core/guidance';
import { reportError } from '@/utils/reportError';
import { type DevicePosition, requestLocation, useLocation, watchPrecisely } from './locationStore';
import { createRerouter, type Rerouter } from './rerouting';
import { planRoute } from './routeCache';
import type { Trip } from './savedTrip';
import { courseOf, saveTrip, useTrip } from './tripStore';
import { announce, hush } from './tripVoice';

const LOST_AFTER_MS = 10_000;
/** Someone who goes this far from where they parked, at this pace, has set off on foot. */
const ON_FOOT = { afterM: 40, belowMps: 3 };

let rerouter: Rerouter | null = null;

function apply({ state: guidance, events }: Outcome, trip: Trip): void {
  const isNewLeg = trip !== useTrip.getState().trip;
  useTrip.setState({ guidance, trip });
  const [leg] = trip.legs;
  const traveller = markerOf(guidance);
  // A route that was asked for from elsewhere is better replaced than walked to.
  const outdated =
    events.some(({ type }) => type === 'headToRoute') &&
    traveller !== null &&
    distanceM(traveller, leg.from) > REUSE_WITHIN_M;
  const needless = guidance.ending !== null || guidance.tracking.phase === 'following';

  if (outdated || events.some(({ type }) => type === 'offRoute')) rerouter?.ask();
  else if (needless && useTrip.getState().rerouting !== 'no') rerouter?.cancel();
  if (!outdated) announce(events, guidance, leg.name).catch(reportError);
  if (isNewLeg || events.length > 0) saveTrip();
}

/** Goes on to the next leg. It rejects if that leg has no route and none can be had. */
export async function continueTrip(): Promise<void> {
  const { trip } = useTrip.getState();
  const [, next, ...later] = trip?.legs ?? [];
  if (!trip || !next) return;
  const route =
    next.route ??
    (await planRoute({ from: next.from, to: next.to, mode: next.mode, stepFree: trip.stepFree }));
  const now = useTrip.getState();
  if (!now.guidance || now.trip?.legs[0] !== trip.legs[0]) return;
  const onward: Trip = { ...trip, legs: [{ ...next, route }, ...later], stopsBefore: trip.stopsBefore + 1 };
  apply(changeCourse(now.guidance, courseOf(onward)), onward);
}

/** Guides the current trip until the returned function is called. */
export function runTrip(): () => void {
  const ownRerouter = (rerouter = createRerouter(apply));
  let silence: ReturnType<typeof setTimeout> | undefined;
  let parkedAt: LatLng | null = null;

  function noteSignal({ accuracyM, time, outdated }: DevicePosition): void {
    clearTimeout(silence);
    if (useLocation.getState().simulated) return useTrip.setState({ signal: 'good' });
    const quality = (accuracyM ?? 0) > USABLE_ACCURACY_M ? 'weak' : 'good';
    const lose = (): void => useTrip.setState({ signal: 'lost' });
    // Only the first position can be old: the later ones have just come in, whatever their clock says.
    if (outdated || (silence === undefined && Date.now() - time > LOST_AFTER_MS)) lose();
    else if (quality !== useTrip.getState().signal) useTrip.setState({ signal: quality });
    silence = setTimeout(lose, LOST_AFTER_MS);
  }

  function walkOnIfParked({ state }: Outcome, trip: Trip): void {
    const traveller = trip.legs[0].parks && state.ending ? markerOf(state) : null;
    parkedAt = traveller && (parkedAt ?? traveller);
    if (
      traveller &&
      parkedAt &&
      distanceM(traveller, parkedAt) > ON_FOOT.afterM &&
      state.speedMps < ON_FOOT.belowMps
    )
      continueTrip().catch(reportError);
  }

  function receive(position: DevicePosition | null): void {
    const { trip, guidance } = useTrip.getState();
    if (!trip || !guidance) return;
    if (!position) return useTrip.setState({ signal: 'lost' });
    noteSignal(position);
    if (position.outdated) return;
    const outcome = advance(guidance, { ...position, timeSec: position.time / 1000 });
    apply(outcome, trip);
    walkOnIfParked(outcome, trip);
    if (trip.legs.length === 1 && outcome.events.some(({ type }) => type === 'arrived')) stopWatching();
  }

  const stopWatching = watchPrecisely();
  const { position: first, permission } = useLocation.getState();
  if (!first && permission === 'undetermined') void requestLocation();
  receive(first);
  const stopListening = useLocation.subscribe(
    ({ position }, before) => position !== before.position && receive(position),
  );
  return () => {
    stopListening();
    stopWatching();
    clearTimeout(silence);
    ownRerouter.stop();
    void hush();
  };
}
