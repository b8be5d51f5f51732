import type { LatLng } from '@city-guide/core/geo';
import type { RouteRequest } from '@city-guide/core/guidance';
import type { Language } from '@city-guide/core/text';
import {
  parkingChoiceSchema,
  placeLabelSchema,
  type Route,
  routeSchema,
  type StopOrder,
  stopOrderSchema,
  type TravelMode,
} from '@city-guide/core/wire';
import { request, RequestError } from './client';

export type RouteFailure = 'offline' | 'outside_area' | 'no_route' | 'unavailable';

/** Why a route, an order of stops or a label could not be had, as the user needs to hear it. */
export function failureOf(error: unknown, online: boolean): RouteFailure {
  const code = error instanceof RequestError ? error.code : undefined;
  if (code === 'outside_area' || code === 'no_route') return code;
  return !online || code === 'unreachable' ? 'offline' : 'unavailable';
}

/** Asks once more if the first try times out. */
async function ask<Answer>(...call: Parameters<typeof request<Answer>>): Promise<Answer> {
  try {
    return await request(...call);
  } catch (error) {
    if (error instanceof RequestError && error.code === 'timeout') return request(...call);
    throw error;
  }
}

const point = ({ lat, lng }: LatLng): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;
const points = (all: readonly LatLng[]): string => all.map(point).join(';');
const travel = (mode: TravelMode, stepFree: boolean): object =>
  mode === 'walk' && stepFree ? { mode, stepFree } : { mode };

/** `headingDeg` asks for a route that sets off the way the traveller is going. */
export function fetchRoute(
  { from, to, mode, stepFree }: RouteRequest,
  { headingDeg, signal }: { headingDeg?: number; signal?: AbortSignal } = {},
): Promise<Route> {
  const heading = headingDeg === undefined ? undefined : Math.round(headingDeg);
  const params = { from: point(from), to: point(to), ...travel(mode, stepFree), heading };
  return ask('/route', routeSchema.parse, { params, signal });
}

export function fetchStopOrder(
  stops: readonly LatLng[],
  mode: TravelMode,
  stepFree = false,
): Promise<StopOrder> {
  const params = { stops: points(stops), ...travel(mode, stepFree) };
  return ask('/route/order', stopOrderSchema.parse, { params });
}

/** The index of the car park with the least drive plus walk. */
export async function fetchBestCarPark(
  { from, to, stepFree }: Omit<RouteRequest, 'mode'>,
  carParks: readonly LatLng[],
): Promise<number> {
  const params = { from: point(from), to: point(to), candidates: points(carParks), stepFree };
  return (await ask('/route/parking', parkingChoiceSchema.parse, { params })).index;
}

export async function fetchPlaceLabel(
  { lat, lng }: LatLng,
  lang: Language,
  signal?: AbortSignal,
): Promise<string> {
  const params = { lat: lat.toFixed(6), lng: lng.toFixed(6), lang };
  return (await ask('/geocode/reverse', placeLabelSchema.parse, { params, signal })).label;
}
