import { type LatLng, toPosition } from '@city-guide/core/geo';
import { MAX_TILE_ZOOM, type TileLayer } from '@city-guide/core/map';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, Geometry } from 'geojson';
import Pbf from 'pbf';
import { contains, type Ring } from '../../src/basemap/rings';
import { tileAt, tilePath } from '../../src/basemap/tiles';
import type { Api } from '../../src/http/api';

function ringsOf(geometry: Geometry): Ring[] {
  if (geometry.type === 'Polygon') return geometry.coordinates as Ring[];
  return geometry.type === 'MultiPolygon' ? (geometry.coordinates.flat() as Ring[]) : [];
}

/** The served tile around a point, decoded by Mapbox's own reader. */
export async function readTile(api: Api, at: LatLng, zoom = MAX_TILE_ZOOM) {
  const tile = tileAt(at.lng, at.lat, zoom);
  const { layers } = new VectorTile(new Pbf((await api.inject(`/map/tiles/${tilePath(tile)}`)).rawPayload));
  const features = (name: TileLayer): Feature[] =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, index) =>
      layers[name]!.feature(index).toGeoJSON(tile.x, tile.y, tile.z),
    );
  const isOn = (name: TileLayer): boolean =>
    features(name).some(
      ({ geometry }) => ringsOf(geometry).filter((ring) => contains(ring, toPosition(at))).length % 2 === 1,
    );
  return { features, isOn };
}
