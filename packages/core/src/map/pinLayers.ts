import { byZoom, type Expression, type StyleLayer } from './layer';
import type { MapPalette } from './palette';

/** Pin images have this many pixels to the point. */
export const PIN_IMAGE_SCALE = 3;
export const PIN_RADIUS = 12;
export const PIN_BORDER = 2;
export const SELECTED_SCALE = 1.4;
const NAME_SIZE = 12;

export interface OverlayLook {
  colors: MapPalette;
  /** A font that the style underneath has glyphs for. */
  font: string[];
}

/** From which zoom a name shows. A `late` one leaves its room to the neighbours' icons for longer. */
export type Naming = 'always' | 'usual' | 'late';

export interface PinProperties {
  id: string;
  color: string;
  /** Lower goes first where there is no room for all. */
  rank: number;
  /** A whole pin. Without it, a disc of `color` is drawn, with `glyph` or `number` on it. */
  image?: string;
  glyph?: string;
  number?: string;
  label?: string;
  named: Naming;
}

/** A point that is drawn as a cluster, because it stands for `more` pins than itself. */
export interface CrowdProperties {
  more: number;
}

const MORE: Expression = ['coalesce', ['get', 'more'], 0];
export const CLUSTER_PROPERTIES = { more: [['+', ['accumulated'], ['get', 'more']], MORE] };
const IS_CLUSTER: Expression = ['any', ['has', 'point_count'], ['has', 'more']];
const CLUSTER_SIZE: Expression = ['+', ['coalesce', ['get', 'point_count'], 1], MORE];
const nameIf = (...namings: Naming[]): Expression => [
  'match',
  ['get', 'named'],
  namings,
  ['get', 'label'],
  '',
];
const CROWDED_NAME: Expression = ['step', ['zoom'], '', 15, nameIf('usual'), 17, nameIf('usual', 'late')];
const IS_DISC: Expression = ['any', ['has', 'glyph'], ['has', 'number']];

function marks(prefix: string, { colors, font }: OverlayLook, selected: boolean): StyleLayer[] {
  const scale = selected ? SELECTED_SCALE : 1;
  const icon = (property: string) => ({
    'icon-image': ['get', property],
    'icon-size': scale / PIN_IMAGE_SCALE,
    'icon-padding': 0,
    'icon-allow-overlap': selected,
    'symbol-sort-key': ['get', 'rank'],
  });
  const ink = { 'text-color': colors.pinText, 'text-halo-color': colors.halo, 'text-halo-width': 1.6 };
  const name = {
    'text-field': selected ? ['get', 'label'] : CROWDED_NAME,
    'text-font': font,
    'text-size': NAME_SIZE,
    'text-max-width': 9,
    'text-variable-anchor': ['top', 'left', 'right'],
    'text-radial-offset': ((PIN_RADIUS + PIN_BORDER) * scale + 5) / NAME_SIZE,
    'text-justify': 'auto',
    'text-optional': true,
  };
  return [
    {
      id: `${prefix}-name`,
      type: 'symbol',
      filter: [...IS_DISC, ['==', ['get', 'named'], 'always']],
      layout: { ...name, 'text-field': ['get', 'label'] },
      paint: ink,
    },
    {
      id: `${prefix}-disc`,
      type: 'circle',
      filter: IS_DISC,
      layout: { 'circle-sort-key': ['*', -1, ['get', 'rank']] },
      paint: {
        'circle-radius': PIN_RADIUS * scale,
        'circle-color': ['get', 'color'],
        'circle-stroke-color': colors.pinEdge,
        'circle-stroke-width': PIN_BORDER * scale,
      },
    },
    // In a crowd the name is part of the pin's own symbol, so it never stands beside a neighbour.
    {
      id: `${prefix}-image`,
      type: 'symbol',
      filter: ['has', 'image'],
      layout: { ...icon('image'), ...name },
      paint: ink,
    },
    { id: `${prefix}-glyph`, type: 'symbol', filter: ['has', 'glyph'], layout: icon('glyph') },
    {
      id: `${prefix}-number`,
      type: 'symbol',
      filter: ['has', 'number'],
      layout: {
        'text-field': ['get', 'number'],
        'text-font': font,
        'text-size': 14 * scale,
        'text-padding': 4,
        'text-allow-overlap': selected,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: { 'text-color': colors.pinEdge, 'text-halo-color': colors.pinEdge, 'text-halo-width': 0.3 },
    },
  ];
}

/** A pin that has no room shrinks to the dot that lies under it, so that none is hidden and none overlaps. */
export function pinLayers(look: OverlayLook): StyleLayer[] {
  const { colors, font } = look;
  const edge = { 'circle-stroke-color': colors.pinEdge };
  return [
    {
      id: 'pin-dot',
      type: 'circle',
      filter: ['has', 'image'],
      paint: {
        ...edge,
        'circle-radius': byZoom([13, 2.5], [16, 4]),
        'circle-color': ['get', 'color'],
        'circle-stroke-width': byZoom([13, 0.4], [16, 1]),
      },
    },
    ...marks('pin', look, false),
    {
      id: 'cluster',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        ...edge,
        'circle-radius': ['step', CLUSTER_SIZE, 15, 10, 18, 100, 22],
        'circle-color': colors.cluster,
        'circle-stroke-width': PIN_BORDER,
      },
    },
    {
      id: 'cluster-count',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', CLUSTER_SIZE],
        'text-font': font,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.pinEdge },
    },
  ];
}

export const selectionLayers = (look: OverlayLook): StyleLayer[] => marks('selected', look, true);
