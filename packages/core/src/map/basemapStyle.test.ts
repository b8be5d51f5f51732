import { validate } from '@mapbox/mapbox-gl-style-spec';
import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import {
  accuracyLayers,
  type BasemapOptions,
  basemapStyle,
  basemapUrls,
  CLUSTER_PROPERTIES,
  lineLayers,
  MAP_FONT,
  MAP_PALETTES,
  pinLayers,
  selectionLayers,
  userLayers,
} from '.';

const OPTIONS: BasemapOptions = {
  theme: 'light',
  language: 'ja',
  ...basemapUrls('https://guide.example/map'),
  city: { bounds: [139, 35, 140, 36], attribution: ['© OpenStreetMap contributors'] },
};

describe('basemapStyle', () => {
  it.each([
    ['light', 'ja'],
    ['light', 'en'],
    ['dark', 'ja'],
    ['dark', 'en'],
  ] as const)(
    'is valid for Mapbox and for MapLibre, with pins and routes on it: %s, %s',
    (theme, language) => {
      const basemap = basemapStyle({ ...OPTIONS, theme, language });
      const look = { colors: MAP_PALETTES[theme], font: [MAP_FONT] };
      const overlays = [
        lineLayers('line', look),
        pinLayers(look),
        selectionLayers(look),
        userLayers(look),
        accuracyLayers(look),
      ].flat();
      const style = {
        ...basemap,
        sources: {
          ...basemap.sources,
          shapes: {
            type: 'geojson',
            clusterProperties: CLUSTER_PROPERTIES,
            data: { type: 'FeatureCollection', features: [] },
          },
        },
        layers: [...basemap.layers, ...overlays.map((layer) => ({ ...layer, source: 'shapes' }))],
      };
      expect(validate(JSON.stringify(style))).toEqual([]);
      expect(validateStyleMin(style as StyleSpecification)).toEqual([]);
    },
  );

  it("credits the city's sources, as text", () => {
    const city = { ...OPTIONS.city, attribution: ['© OpenStreetMap contributors', '<img src=x>'] };
    expect(basemapStyle({ ...OPTIONS, city }).sources.city?.attribution).toBe(
      '© OpenStreetMap contributors | &#60;img src=x&#62;',
    );
  });
});
