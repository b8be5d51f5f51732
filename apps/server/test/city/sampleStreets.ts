import { join } from 'node:path';
import { type LatLng, toLatLng } from '@city-guide/core/geo';
import type { Route } from '@city-guide/core/wire';
import { type OsmWay, readOsm } from '../../src/osm/readOsm';
import { SAMPLE_CITY_DIR } from '../../src/paths';

export const osm = await readOsm(join(SAMPLE_CITY_DIR, 'map.osm.pbf'));
export const streets = [...osm.ways.values()].filter(({ tags }) => tags.highway);

export const pointsOf = ({ refs }: OsmWay): LatLng[] => refs.map((id) => osm.nodes.get(id)!);
export const pairsOf = (line: LatLng[]) => line.slice(1).map((to, i): [LatLng, LatLng] => [line[i]!, to]);
export const legsOf = ({ geometry }: Route) => pairsOf(geometry.coordinates.map(toLatLng));

const keyOf = (ends: LatLng[]) => ends.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`).join();

const byEnds = new Map<string, { way: OsmWay; forward: boolean }>();
for (const way of streets)
  for (const [a, b] of pairsOf(pointsOf(way))) {
    byEnds.set(keyOf([a, b]), { way, forward: true });
    byEnds.set(keyOf([b, a]), { way, forward: false });
  }

/** The way that runs between two neighbouring nodes, and whether that is its own direction. */
export const streetUnder = (leg: [LatLng, LatLng]) => byEnds.get(keyOf(leg));

/** The ways along a route. Its two ends, which may stop between nodes, are left out when they do. */
export const streetsAlong = (route: Route) => legsOf(route).flatMap((leg) => streetUnder(leg) ?? []);
