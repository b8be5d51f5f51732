import { byZoom, type Expression, kindIs, ROUND_LINE, type StyleLayer } from './layer';
import { type OverlayLook, PIN_IMAGE_SCALE } from './pinLayers';

export const HEADING_IMAGE = 'heading';

export interface UserProperties {
  /** The accuracy ring's radius in points at zoom 0. */
  ring: number;
  stale: boolean;
  heading?: number;
}

/** For lines with a `kind`: walk, car, covered, later or transit. */
export function lineLayers(prefix: string, { colors }: OverlayLook): StyleLayer[] {
  const width = (extra: number): Expression => {
    const at = (points: number) => ['case', kindIs('transit'), points * 0.6 + extra, points + extra];
    return byZoom([10, at(3.5)], [15, at(6)], [19, at(11)]);
  };
  const layout = { ...ROUND_LINE, 'line-sort-key': ['match', ['get', 'kind'], 'later', 0, 'covered', 2, 1] };
  const others = ['covered', colors.covered, 'later', colors.later, 'transit', colors.transit];
  return [
    {
      id: `${prefix}-edge`,
      type: 'line',
      layout,
      paint: { 'line-color': colors.halo, 'line-width': width(3) },
    },
    {
      id: prefix,
      type: 'line',
      layout,
      paint: { 'line-color': ['match', ['get', 'kind'], ...others, colors.route], 'line-width': width(0) },
    },
    {
      id: `${prefix}-footprints`,
      type: 'line',
      minzoom: 13,
      filter: kindIs('walk'),
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.pinEdge,
        'line-width': byZoom([13, 2], [19, 4]),
        'line-dasharray': [0.01, 3.5],
      },
    },
  ];
}

const userColor = ({ colors }: OverlayLook): Expression => [
  'case',
  ['get', 'stale'],
  colors.covered,
  colors.user,
];

export function accuracyLayers(look: OverlayLook): StyleLayer[] {
  const radius = ['get', 'ring'];
  return [
    {
      id: 'user-accuracy',
      type: 'circle',
      paint: {
        'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, radius, 22, ['*', radius, 2 ** 22]],
        'circle-color': userColor(look),
        'circle-opacity': 0.14,
      },
    },
  ];
}

export function userLayers(look: OverlayLook): StyleLayer[] {
  return [
    {
      id: 'user-heading',
      type: 'symbol',
      filter: ['has', 'heading'],
      layout: {
        'icon-image': HEADING_IMAGE,
        'icon-size': 1 / PIN_IMAGE_SCALE,
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
    {
      id: 'user-dot',
      type: 'circle',
      paint: {
        'circle-radius': 7,
        'circle-color': userColor(look),
        'circle-stroke-color': look.colors.pinEdge,
        'circle-stroke-width': 3,
      },
    },
  ];
}
