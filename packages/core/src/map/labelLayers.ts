import { byZoom, cityLayer, type Expression, kindIs, type StyleLayer } from './layer';
import type { MapPalette } from './palette';
import { type LabelKind, MAP_FONT } from './tileSchema';

/** Later layers win the room for their labels. */
export function labelLayers(colors: MapPalette, language: 'ja' | 'en'): StyleLayer[] {
  const name: Expression =
    language === 'en' ? ['coalesce', ['get', 'nameEn'], ['get', 'name']] : ['get', 'name'];
  const ink = (color: string) => ({
    'text-color': color,
    'text-halo-color': colors.halo,
    'text-halo-width': 1.2,
  });
  const text = (size: unknown) => ({ 'text-field': name, 'text-font': [MAP_FONT], 'text-size': size });
  const alongLine = { ...text(byZoom([14, 10], [18, 13])), 'symbol-placement': 'line', 'text-padding': 8 };
  const point = (kind: LabelKind, minzoom: number, size: number, color: string, layout = {}): StyleLayer =>
    cityLayer(`${kind}-name`, 'symbol', 'label', {
      minzoom,
      filter: kindIs(kind),
      layout: { ...text(size), 'text-max-width': 10, 'text-padding': 10, ...layout },
      paint: ink(color),
    });

  return [
    cityLayer('one-way', 'symbol', 'road', {
      minzoom: 16,
      filter: ['all', ['has', 'oneWay'], ['!=', ['get', 'level'], 'tunnel']],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'text-field': '›',
        'text-font': [MAP_FONT],
        'text-size': byZoom([16, 16], [19, 28]),
        'text-offset': [0, -0.06],
        'text-keep-upright': false,
      },
      paint: { 'text-color': colors.rail },
    }),
    point('landmark', 15.5, 11, colors.quietText),
    cityLayer('waterway-name', 'symbol', 'waterway', {
      minzoom: 13,
      filter: ['has', 'name'],
      layout: alongLine,
      paint: ink(colors.waterText),
    }),
    cityLayer('road-name', 'symbol', 'road', {
      minzoom: 14,
      filter: ['all', ['has', 'name'], ['!=', ['get', 'level'], 'tunnel']],
      layout: alongLine,
      paint: ink(colors.quietText),
    }),
    point('water', 14, 11, colors.waterText),
    point('park', 14, 11, colors.parkText),
    point('terminal', 14, 11, colors.stationText),
    point('nature', 11, 11, colors.parkText),
    point('district', 11, 12, colors.quietText, { 'text-letter-spacing': 0.08 }),
    cityLayer('station', 'circle', 'label', {
      minzoom: 12,
      filter: kindIs('station'),
      paint: {
        'circle-radius': byZoom([12, 2.5], [17, 4.5]),
        'circle-color': colors.halo,
        'circle-stroke-color': colors.stationText,
        'circle-stroke-width': 2,
      },
    }),
    point('station', 12, 12, colors.stationText, { 'text-anchor': 'top', 'text-offset': [0, 0.7] }),
    { ...point('town', 8, 15, colors.text, { 'text-letter-spacing': 0.1 }), maxzoom: 14 },
  ];
}
