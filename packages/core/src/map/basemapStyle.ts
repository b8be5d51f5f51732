import type { Bounds } from '../geo';
import type { City } from '../wire';
import { groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { CITY_SOURCE, type StyleLayer } from './layer';
import { MAP_PALETTES, type MapTheme } from './palette';
import { roadLayers } from './roadLayers';
import { MAX_SURROUNDINGS_ZOOM, MAX_TILE_ZOOM, surroundingsOf } from './tileSchema';

export interface BasemapOptions {
  theme: MapTheme;
  language: 'ja' | 'en';
  tilesUrl: string;
  glyphsUrl: string;
  city: Pick<City, 'bounds' | 'attribution'>;
}

export interface BasemapStyle {
  version: 8;
  glyphs: string;
  sources: Record<
    string,
    { type: 'vector'; tiles: string[]; bounds: Bounds; maxzoom: number; attribution?: string }
  >;
  layers: StyleLayer[];
}

/** Both renderers read an attribution as HTML. */
const asHtml = (text: string): string => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The style of our own tiles, for Mapbox and MapLibre alike. */
export function basemapStyle({ theme, language, tilesUrl, glyphsUrl, city }: BasemapOptions): BasemapStyle {
  const colors = MAP_PALETTES[theme];
  const tiles = { type: 'vector' as const, tiles: [tilesUrl] };
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      surroundings: { ...tiles, bounds: surroundingsOf(city.bounds), maxzoom: MAX_SURROUNDINGS_ZOOM },
      [CITY_SOURCE]: {
        ...tiles,
        bounds: city.bounds,
        maxzoom: MAX_TILE_ZOOM,
        attribution: city.attribution.map(asHtml).join(' | '),
      },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.land } },
      {
        id: 'surrounding-sea',
        type: 'fill',
        source: 'surroundings',
        'source-layer': 'sea',
        paint: { 'fill-color': colors.water },
      },
      ...groundLayers(colors),
      ...roadLayers(colors),
      ...labelLayers(colors, language),
    ],
  };
}
