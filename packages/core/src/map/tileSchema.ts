import type { Bounds } from '../geo';

/** What the server's tiles hold, and the style draws. */
export type TileLayer =
  'land' | 'sea' | 'cover' | 'water' | 'waterway' | 'structure' | 'building' | 'road' | 'rail' | 'label';
export type CoverKind = 'park' | 'wood' | 'farm' | 'sand' | 'campus';
export type RoadKind = 'motorway' | 'major' | 'middle' | 'minor' | 'service' | 'path' | 'steps';
export type LabelKind =
  'town' | 'district' | 'station' | 'terminal' | 'nature' | 'park' | 'water' | 'landmark';

/** Closer views magnify these tiles. */
export const MAX_TILE_ZOOM = 14;
/** Up to this zoom, tiles also cover the city's surroundings, with sea and land only. */
export const MAX_SURROUNDINGS_ZOOM = 9;
const SURROUNDINGS_DEGREES = 1.5;
const MAX_MERCATOR_LAT = 85;

export function surroundingsOf([west, south, east, north]: Bounds): Bounds {
  return [
    Math.max(-180, west - SURROUNDINGS_DEGREES),
    Math.max(-MAX_MERCATOR_LAT, south - SURROUNDINGS_DEGREES),
    Math.min(180, east + SURROUNDINGS_DEGREES),
    Math.min(MAX_MERCATOR_LAT, north + SURROUNDINGS_DEGREES),
  ];
}

/** The one font of our glyph files. It has no space, so it reads the same in a URL and on a disk. */
export const MAP_FONT = 'NotoSans';

/** Where the tiles and glyphs lie under a root, which is a server's `/map` or a phone build's assets. */
export function basemapUrls(root: string): { tilesUrl: string; glyphsUrl: string } {
  return { tilesUrl: `${root}/tiles/{z}/{x}/{y}.pbf`, glyphsUrl: `${root}/glyphs/{fontstack}/{range}.pbf` };
}
