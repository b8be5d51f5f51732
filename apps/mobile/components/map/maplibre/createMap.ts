import { toPosition } from '@city-guide/core/geo';
import { basemapStyle, basemapUrls, MAP_FONT, MAP_PALETTES, ZOOMS } from '@city-guide/core/map';
import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { API_URL } from '@/constants/config';
import { FONTS } from '@/constants/theme';
import { CLUSTERS, OVERLAYS, type SurfaceProps } from '../surface';
import type { MapKit } from './loadMapLibre';

export function styleOf({ city, theme, language, shapes, clustered }: SurfaceProps): StyleSpecification {
  const basemap = basemapStyle({ city, theme, language, ...basemapUrls(`${API_URL}/map`) });
  const look = { colors: MAP_PALETTES[theme], font: [MAP_FONT] };
  const clusters = {
    cluster: clustered,
    clusterMaxZoom: CLUSTERS.maxZoom,
    clusterRadius: CLUSTERS.radius,
    clusterProperties: CLUSTERS.properties,
  };
  const sources = OVERLAYS.map(({ id }) => [
    id,
    { type: 'geojson', data: shapes[id], ...(id === 'pins' && clusters) },
  ]);
  const layers = OVERLAYS.flatMap(({ id, layers }) =>
    layers(look).map((layer) => ({ ...layer, source: id })),
  );
  return {
    ...basemap,
    sources: { ...basemap.sources, ...Object.fromEntries(sources) },
    layers: [...basemap.layers, ...layers],
  } as StyleSpecification;
}

export function createMap(
  { library, images }: MapKit,
  container: HTMLElement,
  props: SurfaceProps,
): MapLibreMap {
  const { center, zoom, bearing } = props.initialCamera;
  const map = new library.Map({
    container,
    style: styleOf(props),
    center: toPosition(center),
    zoom,
    bearing,
    minZoom: ZOOMS.min,
    maxZoom: ZOOMS.max,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    validateStyle: false,
    localIdeographFontFamily: `${FONTS.regular}, sans-serif`,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    const image = images.get(id);
    if (image) map.addImage(id, image.pixels, { pixelRatio: image.pixelRatio });
  });
  // A tile that cannot be fetched leaves a gap under the pins, and the offline bar says why.
  map.on('error', () => undefined);
  // Browser tests reach the map through its element.
  Object.assign(container, { map });
  return map;
}
