import { bookmarkOf, type Course, type Guidance, startGuidance, toCourse } from '@city-guide/core/guidance';
import { create } from 'zustand';
import { i18n } from '@/languages';
import { navigationRef } from '@/utils/navigation';
import { reportError } from '@/utils/reportError';
import { showToast } from '@/utils/toast';
import { planRoute } from './routeCache';
import { isSameGoal, type Leg, savedTrip, type Trip } from './savedTrip';

/** After longer than this, whoever opens the app is no longer on their way. */
const RESUME_WITHIN_MS = 3 * 3_600_000;

interface TripState {
  trip: Trip | null;
  /** Changes with each fix, so select from it only what is shown. */
  guidance: Guidance | null;
  signal: 'good' | 'weak' | 'lost';
  rerouting: 'no' | 'asking' | 'failed';
  simulation: 'off' | 'on' | 'straying';
}

const NO_TRIP: TripState = { trip: null, guidance: null, signal: 'good', rerouting: 'no', simulation: 'off' };

export const useTrip = create<TripState>(() => NO_TRIP);

export const courseOf = ({ legs: [{ route, mode, to }] }: Trip): Course => toCourse(route, mode, to);

/** Guidance goes on if this fails; it only could not be resumed. */
export function saveTrip(): void {
  const { trip, guidance, simulation } = useTrip.getState();
  const unfinished = trip && guidance && simulation === 'off' && (!guidance.ending || trip.legs.length > 1);
  savedTrip
    .update(() => (unfinished ? { trip, bookmark: bookmarkOf(guidance), savedAt: Date.now() } : null))
    .catch(reportError);
}

/** Gets the later legs' routes now, in case there is no network when their turn comes. */
async function prepareLeg(leg: Leg, stepFree: boolean): Promise<void> {
  const route = await planRoute({ from: leg.from, to: leg.to, mode: leg.mode, stepFree }).catch(
    () => undefined,
  );
  const { trip } = useTrip.getState();
  if (!route || !trip?.legs.includes(leg)) return;
  const [current, ...later] = trip.legs;
  useTrip.setState({
    trip: { ...trip, legs: [current, ...later.map((other) => (other === leg ? { ...leg, route } : other))] },
  });
  saveTrip();
}

export function beginTrip(trip: Trip, simulated = false): void {
  useTrip.setState({
    ...NO_TRIP,
    trip,
    guidance: startGuidance(courseOf(trip)),
    simulation: simulated ? 'on' : 'off',
  });
  saveTrip();
  for (const leg of trip.legs) if (!leg.route) void prepareLeg(leg, trip.stepFree);
}

export function endTrip(): void {
  useTrip.setState(NO_TRIP);
  saveTrip();
}

/** Opens the trip's screen, or only offers to if the app was opened for something else. */
function showResumed({ goal, legs }: Trip): void {
  const current = navigationRef.getCurrentRoute();
  if (current?.name === 'Route' && isSameGoal(current.params ?? {}, goal)) return;
  const open = (): void => navigationRef.navigate('Route', goal);
  if (current?.name === 'Home') return open();
  const action = { label: i18n.t('guidance.resume'), onPress: open };
  showToast(i18n.t('guidance.resumable', { name: legs[0].name }), { tone: 'info', action });
}

async function restoreTrip(): Promise<Trip | null> {
  await savedTrip.setAside();
  const saved = savedTrip.useStore.getState().value;
  if (!saved || useTrip.getState().trip || Math.abs(Date.now() - saved.savedAt) > RESUME_WITHIN_MS)
    return null;
  useTrip.setState({ trip: saved.trip, guidance: startGuidance(courseOf(saved.trip), saved.bookmark) });
  return saved.trip;
}

/** Takes up the trip that was under way when the app last ran. */
export function startTrip(): () => void {
  let stopWaiting = (): void => undefined;
  restoreTrip()
    .then((trip) => {
      if (!trip) return;
      if (navigationRef.isReady()) showResumed(trip);
      else stopWaiting = navigationRef.addListener('ready', () => showResumed(trip));
    })
    .catch(reportError);
  return () => stopWaiting();
}
