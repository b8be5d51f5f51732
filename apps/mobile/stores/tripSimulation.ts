// "Simulate trip": a made-up traveller whose fixes go through the location store and the real engine.
import { type LatLng, type Position, toPosition } from '@city-guide/core/geo';
import {
  stride,
  type Traveller,
  travellerOn,
  USUAL_SPEED_MPS,
  wrongTurnGoal,
} from '@city-guide/core/guidance';
import type { Route } from '@city-guide/core/wire';
import { fetchRoute } from '@/api/routes';
import { feedPosition, useLocation } from './locationStore';
import type { Leg } from './savedTrip';
import { saveTrip, useTrip } from './tripStore';

/** How long each simulated second takes. */
export const SIMULATED_SECOND_MS = { walk: 250, car: 500 };

export function simulateTrip(): void {
  useTrip.setState({ simulation: 'on' });
  saveTrip();
}

export const takeWrongTurn = (): void => useTrip.setState({ simulation: 'straying' });

/** Along real streets if the server can say how, and straight across the blocks if not. */
async function wrongWay(traveller: Traveller, from: LatLng, { mode }: Leg): Promise<Position[]> {
  const to = wrongTurnGoal(traveller);
  const route = await fetchRoute({ from, to, mode, stepFree: false }).catch(() => null);
  return route?.geometry.coordinates ?? [toPosition(from), toPosition(to)];
}

/** Travels the current trip until the returned function is called. */
export function runSimulation(from: LatLng): () => void {
  let here = from;
  let time = Math.max(Date.now(), useLocation.getState().position?.time ?? 0);
  let followed: Route | null = null;
  let traveller: Traveller;
  let detour: 'none' | 'asking' | 'taken' = 'none';
  let timer: ReturnType<typeof setTimeout>;

  function steer(leg: Leg & { route: Route }): void {
    const { simulation, guidance } = useTrip.getState();
    const cameToNothing =
      detour === 'taken' &&
      traveller.alongM >= traveller.path.lengthM &&
      guidance?.tracking.phase === 'following';
    if (leg.route !== followed || cameToNothing) {
      [followed, detour] = [leg.route, 'none'];
      traveller = travellerOn(leg.route.geometry.coordinates, here);
      useTrip.setState({ simulation: 'on' });
    } else if (simulation === 'straying' && detour === 'none') {
      detour = 'asking';
      void wrongWay(traveller, here, leg).then((line) => {
        if (detour === 'asking') [traveller, detour] = [travellerOn(line, here), 'taken'];
      });
    }
  }

  function tick(): void {
    const leg = useTrip.getState().trip?.legs[0];
    if (!leg) return;
    steer(leg);
    const next = stride(traveller, detour === 'asking' ? 0 : USUAL_SPEED_MPS[leg.mode]);
    [traveller, here] = [next.traveller, next.fix];
    time += 1000;
    timer = setTimeout(tick, SIMULATED_SECOND_MS[leg.mode]);
    feedPosition({ ...next.fix, time });
  }

  tick();
  return () => {
    clearTimeout(timer);
    feedPosition(null);
  };
}
