import { byZoom, cityLayer, kindIs, ROUND_LINE, type StyleLayer } from './layer';
import type { MapPalette } from './palette';
import type { CoverKind } from './tileSchema';

const COVERS_BOTTOM_FIRST: CoverKind[] = ['farm', 'campus', 'park', 'wood', 'sand'];

export function groundLayers(colors: MapPalette): StyleLayer[] {
  const water = { paint: { 'fill-color': colors.water } };
  return [
    cityLayer('land', 'fill', 'land', { paint: { 'fill-color': colors.land, 'fill-antialias': false } }),
    cityLayer('sea', 'fill', 'sea', water),
    ...COVERS_BOTTOM_FIRST.map((kind) =>
      cityLayer(kind, 'fill', 'cover', { filter: kindIs(kind), paint: { 'fill-color': colors[kind] } }),
    ),
    cityLayer('waterway', 'line', 'waterway', {
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.water,
        'line-width': byZoom([10, 0.6], [18, ['case', kindIs('river'), 12, 4]]),
      },
    }),
    cityLayer('water', 'fill', 'water', water),
    cityLayer('structure', 'fill', 'structure', {
      filter: kindIs('area'),
      paint: { 'fill-color': colors.structure },
    }),
    cityLayer('structure-line', 'line', 'structure', {
      filter: kindIs('pier', 'runway'),
      paint: {
        'line-color': ['case', kindIs('runway'), colors.buildingEdge, colors.structure],
        'line-width': byZoom([10, 1], [18, ['case', kindIs('runway'), 120, 12]]),
      },
    }),
    cityLayer('building', 'fill', 'building', {
      minzoom: 14,
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': byZoom([15, colors.building], [16.5, colors.buildingEdge]),
        'fill-opacity': byZoom([14, 0.4], [15, 1]),
      },
    }),
  ];
}
