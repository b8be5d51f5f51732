import type { Bounds } from '@city-guide/core/geo';
import { MAX_SURROUNDINGS_ZOOM, MAX_TILE_ZOOM, surroundingsOf, toWorld } from '@city-guide/core/map';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import type { MapFeature } from './features';

/** Twice the usual grid: about 30 cm in the closest tiles, so buildings stay square when magnified. */
const EXTENT = 8192;
const TILING = { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: 128, tolerance: 6 };

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}
type TileLayers = Parameters<typeof fromGeojsonVt>[0];

export const tilePath = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}.pbf`;

export function tileAt(lng: number, lat: number, z: number): TileAddress {
  const index = (part: number): number => Math.min(2 ** z - 1, Math.floor(part * 2 ** z));
  const [x, y] = toWorld({ lng, lat });
  return { z, x: index(x), y: index(y) };
}

/** Every tile that the style can ask for. */
export function* tilesOf(bounds: Bounds): Generator<TileAddress> {
  for (let z = 0; z <= MAX_TILE_ZOOM; z++) {
    const [west, south, east, north] = z <= MAX_SURROUNDINGS_ZOOM ? surroundingsOf(bounds) : bounds;
    const [first, last] = [tileAt(west, north, z), tileAt(east, south, z)];
    for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) yield { z, x, y };
  }
}

/** Indexes the features, and returns what encodes one tile of them. */
export function tileCutter(features: Iterable<MapFeature>): (tile: TileAddress) => Uint8Array {
  const collection = Array.from(features, ({ geometry, ...drawing }): Feature => ({
    type: 'Feature',
    geometry,
    properties: drawing,
  }));
  const index = new GeoJSONVT({ type: 'FeatureCollection', features: collection }, TILING);
  collection.length = 0;
  return ({ z, x, y }) => {
    const layers: TileLayers = {};
    for (const feature of index.getTile(z, x, y)?.features ?? []) {
      const { layer, minZoom, properties = {} } = feature.tags as Omit<MapFeature, 'geometry'>;
      if (z >= minZoom) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags: properties });
    }
    return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
  };
}
