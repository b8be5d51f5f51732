import { distanceM, toPosition } from '@city-guide/core/geo';
import type { Call } from './calls';

const SPEED_MPS = { walk: 1.25, car: 8 };

const pointOf = (text: string) => {
  const [lat, lng] = text.split(',').map(Number);
  return { lat, lng };
};

function straightRoute({ params }: Call) {
  const [from, to] = [pointOf(params.from), pointOf(params.to)];
  const length = Math.round(distanceM(from, to));
  const durationSec = Math.round(length / SPEED_MPS[params.mode]);
  return {
    distanceM: length,
    durationSec,
    geometry: { type: 'LineString', coordinates: [toPosition(from), toPosition(to)] },
    steps: [
      { maneuver: 'depart', index: 0, distanceM: length, durationSec },
      { maneuver: 'arrive', index: 1, distanceM: 0, durationSec: 0 },
    ],
  };
}

export const routeCalls = {
  'GET /route': straightRoute,
  'GET /geocode/reverse': () => ({ label: 'Near Test Station' }),
};
