import { changeCourse, markerOf, type Outcome } from '@city-guide/core/guidance';
import { fetchRoute } from '@/api/routes';
import { useConnection } from './connectionStore';
import type { Trip } from './savedTrip';
import { courseOf, useTrip } from './tripStore';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

export interface Rerouter {
  /** Asks for a route from where the traveller is now, and keeps asking until one comes. */
  ask: () => void;
  /** Whatever was asked for is no longer wanted. */
  cancel: () => void;
  stop: () => void;
}

/** It goes past the cache, whose route from 50 m back is the one that the traveller has just left. */
export function createRerouter(onNewRoute: (outcome: Outcome, trip: Trip) => void): Rerouter {
  let request = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function dropRequest(): void {
    request.abort();
    clearTimeout(retry);
  }

  async function attempt(waitMs: number): Promise<void> {
    dropRequest();
    const { signal } = (request = new AbortController());
    const { trip, guidance } = useTrip.getState();
    const traveller = guidance && markerOf(guidance);
    if (!trip || !traveller) return;
    const { to, mode } = trip.legs[0];
    const from = { lat: traveller.lat, lng: traveller.lng };
    // A walker can turn round on the spot.
    const headingDeg = mode === 'car' ? (traveller.headingDeg ?? undefined) : undefined;
    const route = await fetchRoute({ from, to, mode, stepFree: trip.stepFree }, { headingDeg, signal }).catch(
      () => null,
    );

    const now = useTrip.getState();
    if (signal.aborted || !now.trip || !now.guidance) return;
    useTrip.setState({ rerouting: route ? 'no' : 'failed' });
    if (!route) {
      retry = setTimeout(() => void attempt(Math.min(2 * waitMs, LONGEST_WAIT_MS)), waitMs);
      return;
    }
    const [current, ...later] = now.trip.legs;
    const rerouted: Trip = { ...now.trip, legs: [{ ...current, from, route }, ...later] };
    onNewRoute(changeCourse(now.guidance, courseOf(rerouted)), rerouted);
  }

  function ask(): void {
    useTrip.setState({ rerouting: 'asking' });
    void attempt(FIRST_WAIT_MS);
  }

  function cancel(): void {
    dropRequest();
    useTrip.setState({ rerouting: 'no' });
  }

  const stopReconnect = useConnection.subscribe(({ online }, before) => {
    if (online && !before.online && useTrip.getState().rerouting === 'failed') ask();
  });
  return {
    ask,
    cancel,
    stop: () => {
      stopReconnect();
      cancel();
    },
  };
}
