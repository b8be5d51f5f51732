import type { Bounds, LatLng, Position } from '@city-guide/core/geo';
import type { Category, TransportGuide } from '@city-guide/core/wire';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PinIcon = Category | TransportGuide['mode'] | 'myspot' | 'destination';

export interface MapPin extends LatLng {
  id: string;
  icon: PinIcon;
  /** Drawn beside the pin when there is room. */
  label?: string;
  /** In place of the icon's own colour, as for a group. */
  color?: string;
  /** Drawn in place of the icon, as for a route's stops. */
  number?: number;
}

export interface MapLine {
  id: string;
  /** `covered` is the part already travelled; `later` a leg that is not the current one. */
  kind: 'walk' | 'car' | 'covered' | 'later' | 'transit';
  coordinates: Position[];
}

export interface MapView {
  center: LatLng;
  zoom: number;
  /** What is visible inside the insets. */
  bounds: Bounds;
}

/** How much of each edge is covered by bars and sheets. The camera frames what is left. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  right?: number;
}

/** Calls made before the map has loaded take effect once it has. */
export interface MapCamera {
  /** Also takes in the `wanted` points, from the first, for as long as pins stay out of clusters. */
  fit: (points: readonly LatLng[], wanted?: readonly LatLng[]) => void;
  moveTo: (center: LatLng, options?: { zoom?: number; bearing?: number; durationMs?: number }) => void;
  zoomBy: (levels: number) => void;
}

export interface UserMarker extends LatLng {
  accuracyM: number | null;
  headingDeg: number | null;
  /** Drawn grey. */
  stale?: boolean;
}

/** A value that changes with each fix. The map subscribes, so the screen around it does not re-render. */
export interface LiveValue<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

export interface CityMapProps {
  ref?: Ref<MapCamera>;
  /** What to frame at first. The default is the city's start. */
  initialFit?: readonly LatLng[];
  insets?: MapInsets;
  pins?: readonly MapPin[];
  clustered?: boolean;
  selectedPinId?: string | null;
  lines?: readonly MapLine[];
  /** The default is the position in the location store. */
  user?: LiveValue<UserMarker | null>;
  /** Drawn over `lines`. */
  liveLines?: LiveValue<readonly MapLine[]>;
  draggablePin?: { position: LatLng; onMove: (position: LatLng) => void };
  /** Every pin under the finger, the nearest first. */
  onPinPress?: (ids: string[]) => void;
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
  /** The user began to pan, zoom or turn the map. */
  onUserMove?: () => void;
  /** The map came to rest, whoever moved it. */
  onSettle?: (view: MapView) => void;
  /** Drawn over the map, and gone when there is no map to control. */
  controls?: ReactNode;
  style?: StyleProp<ViewStyle>;
}
