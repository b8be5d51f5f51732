import { type RefObject, useEffect, useState } from 'react';
import type { MapCamera, MapInsets } from '@/components/map/types';
import { useLatest } from '@/components/map/useLatest';
import { useLocation } from '@/stores/locationStore';
import type { Leg } from '@/stores/savedTrip';
import { SIMULATED_SECOND_MS } from '@/stores/tripSimulation';
import { useTrip } from '@/stores/tripStore';
import { extentOf, TRAVELLER } from './tripMap';

const ZOOMS = { walk: 17.5, car: 16.5 };

/** `whole` frames the route, `user` follows them, and `free` leaves the map where they put it. */
export type CameraAim = 'whole' | 'user' | 'free';

function followUser(camera: MapCamera | null, guiding: boolean): () => void {
  const moveToTraveller = (): void => {
    const { trip, guidance, simulation } = useTrip.getState();
    const traveller = TRAVELLER.get();
    if (!trip || !traveller) return;
    const { mode, to } = trip.legs[0];
    // With no line left to follow, the map shows where the destination lies, north up.
    if (guidance?.ending === 'routeEnded') return camera?.fit([traveller, to]);
    const durationMs = simulation === 'off' ? 1000 : SIMULATED_SECOND_MS[mode];
    camera?.moveTo(traveller, { zoom: ZOOMS[mode], bearing: traveller.headingDeg ?? undefined, durationMs });
  };
  const moveToPosition = (): void => {
    const { position } = useLocation.getState();
    if (position) camera?.moveTo(position, { zoom: ZOOMS.car, bearing: 0 });
  };
  const move = guiding ? moveToTraveller : moveToPosition;
  move();
  return guiding ? TRAVELLER.subscribe(move) : useLocation.subscribe(move);
}

/** Frames the route before Start, and follows the traveller after it, until the user says otherwise. */
export function useRouteCamera(
  camera: RefObject<MapCamera | null>,
  { legs, guiding, insets: { top, bottom } }: { legs: readonly Leg[]; guiding: boolean; insets: MapInsets },
): [CameraAim, (aim: CameraAim) => void] {
  const scene = `${guiding} ${legs[0]?.mode} ${legs[0]?.name}`;
  const [choice, setChoice] = useState<{ scene: string; aim: CameraAim } | null>(null);
  if (choice && choice.scene !== scene) setChoice(null);
  const aim = choice?.aim ?? (guiding ? 'user' : 'whole');
  const latestLegs = useLatest(legs);
  const route = legs[0]?.route;

  useEffect(() => {
    if (aim === 'whole') camera.current?.fit(extentOf(latestLegs.current));
  }, [aim, camera, latestLegs, scene, route, top, bottom]);
  useEffect(
    () => (aim === 'user' ? followUser(camera.current, guiding) : undefined),
    [aim, camera, guiding, top, bottom],
  );
  return [aim, (next) => setChoice({ scene, aim: next })];
}
