import type { LatLng } from '@city-guide/core/geo';
import {
  accuracyLayers,
  type BasemapOptions,
  type Camera,
  CLUSTER_PROPERTIES,
  type Hit,
  lineLayers,
  type OverlayLook,
  pinLayers,
  selectionLayers,
  type StyleLayer,
  userLayers,
  ZOOMS,
} from '@city-guide/core/map';
import type { City } from '@city-guide/core/wire';
import type { FeatureCollection } from 'geojson';
import type { CityMapProps } from './types';

export type OverlayId = 'accuracy' | 'lines' | 'liveLines' | 'pins' | 'selection' | 'user';
export type Shapes = Record<OverlayId, FeatureCollection>;

/** The sources drawn over the basemap, from the bottom up. */
export const OVERLAYS: { id: OverlayId; layers: (look: OverlayLook) => StyleLayer[] }[] = [
  { id: 'accuracy', layers: accuracyLayers },
  { id: 'lines', layers: (look) => lineLayers('line', look) },
  { id: 'liveLines', layers: (look) => lineLayers('live-line', look) },
  { id: 'pins', layers: pinLayers },
  { id: 'selection', layers: selectionLayers },
  { id: 'user', layers: userLayers },
];

export const CLUSTERS = {
  maxZoom: ZOOMS.clustersBelow - 1,
  radius: 48,
  properties: CLUSTER_PROPERTIES,
} as const;

export type MoveCamera = (camera: Camera, durationMs: number) => void;

/** What a renderer is handed. It draws and reports; the rules are in MapFrame. */
export interface SurfaceProps extends Pick<BasemapOptions, 'theme' | 'language'> {
  city: City;
  initialCamera: Camera;
  shapes: Shapes;
  clustered: boolean;
  coveredBottom: number;
  draggablePin: CityMapProps['draggablePin'];
  /** The camera may be moved from now on. */
  onReady: (move: MoveCamera) => void;
  onTap: (at: LatLng, hits: Hit[]) => void;
  onLongPress: (at: LatLng) => void;
  onUserMove: () => void;
  onRest: (camera: Camera) => void;
  onFail: () => void;
}
