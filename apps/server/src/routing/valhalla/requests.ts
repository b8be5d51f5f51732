import type { LatLng } from '@city-guide/core/geo';
import type { TravelMode } from '@city-guide/core/wire';

export interface Travel {
  mode: TravelMode;
  stepFree?: boolean;
}

export interface Trip extends Travel {
  from: LatLng;
  to: LatLng;
  /** The way the traveller is moving, in degrees from north. */
  heading?: number;
}

interface RouteRequest {
  locations: object[];
  [option: string]: unknown;
}

/** A pin deep in a park still gets a route to the nearest way. One further than this from any gets none. */
const REACH_M = 1000;
/** 80 metres a minute, the pace behind every "minutes on foot" in Japan. */
const WALKING_KMH = 4.8;

/** Passes over fragments that lead nowhere, such as a path inside a closed yard. */
const ANY_WAY = { search_cutoff: REACH_M, minimum_reachability: 100 };
/** Either carriageway of a divided road will do. */
const ANY_ROAD = { ...ANY_WAY, radius: 30 };
/** Where a car can stand: not the expressway overhead, the tunnel below or somebody's driveway. */
const KERBSIDE = {
  ...ANY_ROAD,
  search_filter: {
    min_road_class: 'residential',
    max_road_class: 'trunk',
    exclude_tunnel: true,
    exclude_ramp: true,
  },
};

const at = ({ lat, lng }: LatLng): object => ({ lat, lon: lng });
const stop = (point: LatLng, mode: TravelMode): object => ({
  ...at(point),
  ...(mode === 'car' ? KERBSIDE : ANY_WAY),
});

/** Someone who is under way may be on any kind of road, and would rather not turn round. */
function origin({ from, mode, heading }: Trip): object {
  if (heading === undefined) return stop(from, mode);
  return { ...at(from), ...(mode === 'car' ? ANY_ROAD : ANY_WAY), heading: Math.round(heading) % 360 };
}

/** A drive is over on any road within the radius, and goes round no block to get a few metres closer. */
const destination = (point: LatLng, mode: TravelMode): object => ({
  ...stop(point, mode),
  ...(mode === 'car' && { rank_candidates: false }),
});

/** In town, a long way round by main roads saves less than their speed limits promise. */
const DRIVING = { use_tolls: 0, use_highways: 0, use_ferry: 0, use_distance: 0.5 };

function costing({ mode, stepFree }: Travel): object {
  if (mode === 'car') return { costing: 'auto', costing_options: { auto: DRIVING } };
  const pedestrian = {
    type: stepFree ? 'wheelchair' : 'foot',
    walking_speed: WALKING_KMH,
    max_distance: 100_000,
    use_ferry: 0,
  };
  return { costing: 'pedestrian', costing_options: { pedestrian } };
}

export function routeRequest(trip: Trip, avoid: LatLng[] = []): RouteRequest {
  return {
    locations: [origin(trip), destination(trip.to, trip.mode)],
    ...costing(trip),
    ...(avoid.length > 0 && { exclude_locations: avoid.map(at) }),
    // Only Valhalla's own sentences say whether an unnamed path is a crossing.
    directions_type: trip.mode === 'walk' ? 'instructions' : 'maneuvers',
    language: 'en-US',
  };
}

/**
 * The same without the search for ways that lead somewhere, which is a third of the work. That search
 * matters only where the nearest way is a fragment, and then this request fails.
 */
export function hopefulRouteRequest(trip: Trip, avoid: LatLng[]): object {
  const request = routeRequest(trip, avoid);
  return { ...request, locations: request.locations.map((end) => ({ ...end, minimum_reachability: 0 })) };
}

export function locateRequest(points: LatLng[], travel: Travel): object {
  return { locations: points.map((point) => stop(point, travel.mode)), ...costing(travel) };
}

export function matrixRequest(sources: LatLng[], targets: LatLng[], travel: Travel): object {
  return {
    sources: sources.map((point) => stop(point, travel.mode)),
    targets: targets.map((point) => destination(point, travel.mode)),
    ...costing(travel),
  };
}
