import { byZoom, cityLayer, type Expression, kindIs, ROUND_LINE, type StyleLayer } from './layer';
import type { MapPalette } from './palette';
import type { RoadKind } from './tileSchema';

const ZOOMS = [9, 13, 16, 19];
/** Points at each of ZOOMS. */
const WIDTHS = {
  service: [0, 0.3, 2.5, 14],
  minor: [0, 0.9, 5.5, 28],
  middle: [0.5, 2.2, 8, 38],
  major: [1, 3.2, 10, 46],
  motorway: [1.2, 3.2, 9, 40],
} satisfies Partial<Record<RoadKind, number[]>>;
const EDGE_WIDTHS = [0.6, 1, 1.6, 2.4];
const STREETS = Object.keys(WIDTHS);

function streetWidth(withEdge: boolean): Expression {
  return byZoom(
    ...ZOOMS.map((zoom, at): [number, Expression] => {
      const edge = withEdge ? (EDGE_WIDTHS[at] ?? 0) : 0;
      const cases = Object.entries(WIDTHS).flatMap(([kind, widths]) => [kind, (widths[at] ?? 0) + edge]);
      return [zoom, ['match', ['get', 'kind'], ...cases, 0]];
    }),
  );
}

type Level = 'tunnel' | 'ground' | 'bridge';
const onLevel = (level: Level, ...kinds: string[]): Expression => [
  'all',
  ['==', ['get', 'level'], level],
  kindIs(...kinds),
];

function streets(level: Level, colors: MapPalette): StyleLayer[] {
  const isMain = kindIs('motorway', 'major');
  const filter = onLevel(level, ...STREETS);
  const layout = { ...ROUND_LINE, 'line-sort-key': ['case', isMain, 1, 0] };
  const edge = ['case', isMain, colors.mainRoadEdge, colors.roadEdge];
  const opacity = level === 'tunnel' ? 0.35 : 1;
  return [
    cityLayer(`${level}-street-edge`, 'line', 'road', {
      filter,
      // A round end would draw an arc across the street that leads on to the bridge.
      layout: { ...layout, 'line-cap': level === 'ground' ? 'round' : 'butt' },
      paint: {
        'line-color': level === 'bridge' ? byZoom([13, edge], [16, colors.bridgeEdge]) : edge,
        'line-width': streetWidth(true),
        'line-opacity': opacity,
      },
    }),
    cityLayer(`${level}-street`, 'line', 'road', {
      filter,
      layout,
      paint: {
        'line-color': ['case', isMain, colors.mainRoad, colors.road],
        'line-width': streetWidth(false),
        'line-opacity': opacity,
      },
    }),
  ];
}

function footways(level: Level, colors: MapPalette): StyleLayer[] {
  const dashed = (kind: RoadKind, widest: number, dashes: number[]): StyleLayer =>
    cityLayer(`${level}-${kind}`, 'line', 'road', {
      minzoom: 14,
      filter: onLevel(level, kind),
      paint: {
        'line-color': colors.path,
        'line-width': byZoom([14, widest / 5], [19, widest]),
        'line-dasharray': dashes,
      },
    });
  return [dashed('path', 2.5, [2.5, 1.5]), dashed('steps', 12, [0.25, 0.25])];
}

export function roadLayers(colors: MapPalette): StyleLayer[] {
  return [
    ...streets('tunnel', colors),
    ...footways('ground', colors),
    ...streets('ground', colors),
    cityLayer('footbridge', 'line', 'road', {
      minzoom: 14,
      filter: onLevel('bridge', 'path', 'steps'),
      paint: { 'line-color': colors.road, 'line-width': byZoom([14, 1.5], [19, 14]) },
    }),
    ...footways('bridge', colors),
    ...streets('bridge', colors),
    cityLayer('rail', 'line', 'rail', {
      paint: { 'line-color': colors.rail, 'line-width': byZoom([10, 0.8], [18, 4]) },
    }),
    cityLayer('rail-dashes', 'line', 'rail', {
      minzoom: 14,
      paint: {
        'line-color': colors.land,
        'line-width': byZoom([14, 0.6], [18, 2.4]),
        'line-dasharray': [5, 5],
      },
    }),
  ];
}
