import type { TileLayer } from './tileSchema';

/** A style expression. Tests check ours against both Mapbox's and MapLibre's specifications. */
export type Expression = [operator: string, ...operands: unknown[]];

/** The part of a style layer that Mapbox and MapLibre share. */
export interface StyleLayer {
  id: string;
  type: 'background' | 'fill' | 'line' | 'symbol' | 'circle';
  source?: string;
  'source-layer'?: TileLayer;
  minzoom?: number;
  maxzoom?: number;
  filter?: Expression;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

export const CITY_SOURCE = 'city';

export function cityLayer(
  id: string,
  type: StyleLayer['type'],
  tileLayer: TileLayer,
  rest: Partial<StyleLayer>,
): StyleLayer {
  return { id, type, source: CITY_SOURCE, 'source-layer': tileLayer, ...rest };
}

export const kindIs = (...kinds: string[]): Expression => ['match', ['get', 'kind'], kinds, true, false];

/** A value that grows between `[zoom, value]` stops. */
export function byZoom(...stops: [zoom: number, value: unknown][]): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };
