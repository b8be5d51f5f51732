import { distanceM, type LatLng } from '../geo';
import { pointsPerMetre, ZOOMS } from './camera';

/** Something drawn near a tap. A cluster has no `id`. */
export interface Hit extends LatLng {
  id?: string;
}

export type Tap =
  { on: 'map' } | { on: 'pins'; ids: string[] } | { on: 'cluster'; center: LatLng; zoom: number };

/** The side of the square around a tap in which the map looks for pins. With a pin's own size, over 44 points. */
export const TAP_BOX = 24;
/** A pin that is this much farther from the finger than the nearest was not meant. */
const DOUBT_POINTS = 8;
const CLUSTER_ZOOM_STEP = 2;

export function readTap(at: LatLng, hits: readonly Hit[], zoom: number): Tap {
  const scale = pointsPerMetre(at.lat, zoom);
  const byDistance = hits
    .map((hit) => ({ ...hit, points: distanceM(at, hit) * scale }))
    .sort((a, b) => a.points - b.points);
  const [nearest] = byDistance;
  if (!nearest) return { on: 'map' };
  if (nearest.id === undefined) {
    const closer = Math.min(zoom + CLUSTER_ZOOM_STEP, ZOOMS.clustersBelow + 1);
    return { on: 'cluster', center: { lat: nearest.lat, lng: nearest.lng }, zoom: closer };
  }
  const reach = Math.max(TAP_BOX / 2, nearest.points + DOUBT_POINTS);
  const ids = byDistance.flatMap(({ id, points }) => (id !== undefined && points <= reach ? [id] : []));
  return { on: 'pins', ids: [...new Set(ids)] };
}
