import { type LatLng, type Position, toLatLng, toPosition } from '@city-guide/core/geo';
import { type Camera as CameraState, ZOOMS } from '@city-guide/core/map';
import { Camera, type CameraStop, Images, type MapState, MapView, PointAnnotation } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import {
  type ComponentProps,
  Fragment,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { PIN_IMAGES } from '@/assets/pins';
import { space } from '@/constants/theme';
import { DragHandle } from '../DragHandle';
import { toHits } from '../shapes';
import { OVERLAYS, type SurfaceProps } from '../surface';
import { useLatest } from '../useLatest';
import { startMapbox } from './access';
import { MapboxOverlay } from './MapboxOverlay';
import { useMapboxStyle } from './useMapboxStyle';

const LOGO_WIDTH = 88;
const AT_FOOT = { x: 0.5, y: 1 };

type OnPinPress = NonNullable<ComponentProps<typeof MapboxOverlay>['onPress']>;

const placeOf = ({ geometry }: Feature<Point>): LatLng => toLatLng(geometry.coordinates as Position);

const toStop = ({ center, zoom, bearing }: CameraState, durationMs: number): CameraStop => ({
  centerCoordinate: toPosition(center),
  zoomLevel: zoom,
  heading: bearing,
  animationDuration: durationMs,
  animationMode: durationMs > 0 ? 'easeTo' : 'none',
});

export function MapboxSurface(props: SurfaceProps): ReactElement {
  const { shapes, theme, clustered, coveredBottom, draggablePin } = props;
  const latest = useLatest(props);
  const style = useMapboxStyle(props);
  const camera = useRef<Camera>(null);
  const ready = useRef(false);
  const inGesture = useRef(false);
  const [firstStop] = useState(() => toStop(props.initialCamera, 0));
  // The native view is made only after this one's layout, so the token is there in time.
  useEffect(startMapbox, []);

  const onStyleLoaded = (): void => {
    style.onLoaded();
    if (ready.current) return;
    ready.current = true;
    props.onReady((to, durationMs) => camera.current?.setCamera(toStop(to, durationMs)));
  };
  const onCameraChanged = ({ gestures }: MapState): void => {
    if (gestures.isGestureActive && !inGesture.current) props.onUserMove();
    inGesture.current = gestures.isGestureActive;
  };
  const onIdle = ({ properties: { center, zoom, heading }, gestures }: MapState): void => {
    inGesture.current = false;
    if (!gestures.isGestureActive)
      props.onRest({ center: toLatLng(center as Position), zoom, bearing: heading });
  };
  const onPinPress = useCallback<OnPinPress>(
    ({ coordinates, features }) =>
      latest.current.onTap({ lat: coordinates.latitude, lng: coordinates.longitude }, toHits(features)),
    [latest],
  );

  return (
    <MapView
      {...style.source}
      testID="mapbox"
      style={styles.map}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      logoPosition={{ left: space.sm, bottom: coveredBottom + space.sm }}
      attributionPosition={{ left: space.sm + LOGO_WIDTH, bottom: coveredBottom + space.sm }}
      onDidFinishLoadingStyle={onStyleLoaded}
      onMapLoadingError={style.onError}
      onCameraChanged={onCameraChanged}
      onMapIdle={onIdle}
      onPress={(feature) => props.onTap(placeOf(feature), [])}
      onLongPress={(feature) => props.onLongPress(placeOf(feature))}
    >
      <Camera ref={camera} defaultSettings={firstStop} minZoomLevel={ZOOMS.min} maxZoomLevel={ZOOMS.max} />
      <Images images={PIN_IMAGES} />
      {/* Clustering is fixed when a source is made, and a layer made later lies on top: so all are made anew. */}
      <Fragment key={String(clustered)}>
        {OVERLAYS.map((overlay) => (
          <MapboxOverlay
            key={overlay.id}
            overlay={overlay}
            shape={shapes[overlay.id]}
            theme={theme}
            font={style.font}
            clustered={clustered && overlay.id === 'pins'}
            onPress={overlay.id === 'pins' ? onPinPress : undefined}
          />
        ))}
      </Fragment>
      {draggablePin && (
        <PointAnnotation
          id="draggable"
          draggable
          anchor={AT_FOOT}
          coordinate={toPosition(draggablePin.position)}
          onDragEnd={(feature) => draggablePin.onMove(placeOf(feature))}
        >
          <DragHandle />
        </PointAnnotation>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
