import { MAP_PALETTES, type MapTheme, type StyleLayer, TAP_BOX } from '@city-guide/core/map';
import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { CLUSTERS, type OVERLAYS } from '../surface';

/** The library takes this in pixels on Android, and in points on iOS. */
const HIT_SIDE = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(TAP_BOX) : TAP_BOX;
const HITBOX = { width: HIT_SIDE, height: HIT_SIDE };

const camelCase = (name: string): string =>
  name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

function toElement({ id, type, minzoom, filter, layout, paint }: StyleLayer): ReactElement {
  // They differ only in their styles, which tests check against the specification.
  const Layer = (
    type === 'circle' ? CircleLayer : type === 'line' ? LineLayer : SymbolLayer
  ) as typeof LineLayer;
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [camelCase(name), value]),
  );
  return (
    <Layer
      key={id}
      id={id}
      minZoomLevel={minzoom}
      filter={filter as ComponentProps<typeof LineLayer>['filter']}
      style={style}
    />
  );
}

interface MapboxOverlayProps {
  overlay: (typeof OVERLAYS)[number];
  shape: FeatureCollection;
  theme: MapTheme;
  font: string[];
  clustered: boolean;
  onPress?: ComponentProps<typeof ShapeSource>['onPress'];
}

/** Memoised, because a source turns its whole shape into text each time it renders. */
export const MapboxOverlay = memo(function MapboxOverlay({
  overlay,
  shape,
  theme,
  font,
  clustered,
  onPress,
}: MapboxOverlayProps) {
  return (
    <ShapeSource
      id={overlay.id}
      shape={shape}
      cluster={clustered}
      clusterMaxZoomLevel={CLUSTERS.maxZoom}
      clusterRadius={CLUSTERS.radius}
      clusterProperties={clustered ? CLUSTERS.properties : undefined}
      hitbox={HITBOX}
      onPress={onPress}
    >
      {overlay.layers({ colors: MAP_PALETTES[theme], font }).map(toElement)}
    </ShapeSource>
  );
});
