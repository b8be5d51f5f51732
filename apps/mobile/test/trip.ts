// Streets to be routed along, and a traveller to go along them.
import { distanceM, type LatLng, toPosition } from '@city-guide/core/geo';
import { moveTo, wait } from './app';
import { away } from './fixtures';
import { server } from './standIn/server';

type Corner = [north: number, east: number];

/** North along one street, then right onto another. */
function routeVia(from: LatLng, to: LatLng) {
  const corner = { lat: to.lat, lng: from.lng };
  const [first, second] = [distanceM(from, corner), distanceM(corner, to)].map(Math.round) as [
    number,
    number,
  ];
  const step = (maneuver: string, index: number, metres: number, names = {}) => ({
    maneuver,
    index,
    distanceM: metres,
    durationSec: metres / 1.25,
    ...names,
  });
  return {
    distanceM: first + second,
    durationSec: Math.round((first + second) / 1.25),
    geometry: { type: 'LineString', coordinates: [from, corner, to].map(toPosition) },
    steps: [
      step('depart', 0, first, { street: '駅前通り' }),
      step('right', 1, second, { street: '城下通り', streetEn: 'Castle Street' }),
      step('arrive', 2, 0),
    ],
  };
}

export function routeByStreets(endOf = (to: LatLng) => to) {
  const pointOf = (text: string) => ({ lat: Number(text.split(',')[0]), lng: Number(text.split(',')[1]) });
  server.on('GET /route', ({ params }) => routeVia(pointOf(params.from!), endOf(pointOf(params.to!))));
}

/** Goes in a straight line at a jog, with a fix each second. */
export async function go([north, east]: Corner, [toNorth, toEast]: Corner, speedMps = 2.5) {
  const seconds = Math.round(Math.hypot(toNorth - north, toEast - east) / speedMps);
  const headingDeg = ((Math.atan2(toEast - east, toNorth - north) * 180) / Math.PI + 360) % 360;
  for (let second = 1; second <= seconds; second++) {
    const share = second / seconds;
    await wait(950);
    await moveTo({
      ...away(north + share * (toNorth - north), east + share * (toEast - east)),
      speedMps,
      headingDeg,
    });
  }
}
