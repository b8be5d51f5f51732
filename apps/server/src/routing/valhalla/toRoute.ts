import type { Position } from '@city-guide/core/geo';
import type { Maneuver, Route, RouteStep } from '@city-guide/core/wire';
import polyline from '@googlemaps/polyline-codec';
import { isJapanese } from '../../osm/tagText';
import type { ValhallaLeg, ValhallaManeuver } from './engine';

/** Valhalla's manoeuvre types. The rest, such as a change of name or entering a building, go straight on. */
const TYPES: Partial<Record<Maneuver, number[]>> = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slight_right: [9],
  right: [10],
  sharp_right: [11],
  uturn: [12, 13],
  sharp_left: [14],
  left: [15],
  slight_left: [16],
  keep_right: [18, 20, 23],
  keep_left: [19, 21, 24],
  merge: [25, 37, 38],
  roundabout: [26],
  roundabout_exit: [27],
  ferry: [28],
  elevator: [39],
  stairs: [40],
  escalator: [41],
};
const MANEUVER_OF = new Map(
  Object.entries(TYPES).flatMap(([maneuver, types]) => types.map((type) => [type, maneuver as Maneuver])),
);

export function toRoute({ shape, summary, maneuvers }: ValhallaLeg): Route {
  const coordinates = polyline.decode(shape, 6).map(([lat, lng]): Position => [lng, lat]);
  if (coordinates.length === 1) coordinates.push(coordinates[0]!);
  return {
    durationSec: Math.round(summary.time),
    distanceM: Math.round(summary.length * 1000),
    geometry: { type: 'LineString', coordinates },
    steps: maneuvers.map(toStep),
  };
}

function toStep(step: ValhallaManeuver): RouteStep {
  const names = streetNames(step.begin_street_names ?? step.street_names ?? []);
  return {
    maneuver: MANEUVER_OF.get(step.type) ?? 'straight',
    index: step.begin_shape_index,
    distanceM: Math.round(step.length * 1000),
    durationSec: Math.round(step.time),
    ...names,
    way: names.street
      ? undefined
      : (/the (crosswalk|walkway)/.exec(step.instruction ?? '')?.[1] as RouteStep['way']),
    exit: step.roundabout_exit_count || undefined,
  };
}

const ROUTE_NUMBER = /^[A-Z]?\d+$/;

/** Valhalla lists a way's route numbers and its names in both languages together, Japanese before English. */
function streetNames(all: string[]): Pick<RouteStep, 'street' | 'streetEn'> {
  const names = all.filter((name) => !ROUTE_NUMBER.test(name));
  const japanese = names.find(isJapanese);
  const english = names.find((name) => !isJapanese(name));
  return japanese ? { street: japanese, streetEn: english } : { street: english };
}
