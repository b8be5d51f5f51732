import { readTap } from '@city-guide/core/map';
import type { City } from '@city-guide/core/wire';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useColors, useScheme } from '@/hooks/useTheme';
import { createCameraControl } from './createCameraControl';
import { MapCredit } from './MapCredit';
import { MapNotice } from './MapNotice';
import type { SurfaceProps } from './surface';
import type { CityMapProps } from './types';
import { useLatest } from './useLatest';
import { useShapes } from './useShapes';

interface MapFrameProps extends CityMapProps {
  /** Null when this build cannot show a map. */
  Surface: ComponentType<SurfaceProps> | null;
}

/** All of the map that does not depend on who draws it. */
export function MapFrame(props: MapFrameProps): ReactElement {
  const city = useCity();
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.subtle }, props.style]}>
      {city && <MapOfCity key={city.id} {...props} city={city} />}
    </View>
  );
}

function MapOfCity({ Surface, city, ref, ...props }: MapFrameProps & { city: City }): ReactElement {
  const { top = 0, bottom = 0, right } = props.insets ?? {};
  const window = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const { width, height } = size ?? window;
  const [control] = useState(() =>
    createCameraControl(city.start, props.initialFit ?? [], { width, height, top, bottom, right }),
  );
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const shapes = useShapes(props, control.reach);
  const theme = useScheme();
  const { language } = useFormat();
  const reducedMotion = useReducedMotion();

  useImperativeHandle(ref, () => control, [control]);
  useLayoutEffect(
    () => control.setViewport({ width, height, top, bottom, right }),
    [control, width, height, top, bottom, right],
  );
  // A sheet that moves changes what is in view as much as a pan does.
  const onSettle = useLatest(status === 'ready' ? props.onSettle : undefined);
  useEffect(() => void onSettle.current?.(control.view()), [onSettle, control, width, height, top, bottom]);

  // A hidden screen measures zero in the browser.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  const onTap: SurfaceProps['onTap'] = (at, hits) => {
    const tap = readTap(at, hits, control.camera().zoom);
    if (tap.on === 'cluster') {
      props.onUserMove?.();
      control.moveTo(tap.center, { zoom: tap.zoom });
    } else if (tap.on === 'pins' && props.onPinPress) props.onPinPress(tap.ids);
    else props.onPress?.(at);
  };

  if (!Surface) return <MapNotice top={top} bottom={bottom} />;
  if (status === 'failed')
    return <MapNotice top={top} bottom={bottom} onRetry={() => setStatus('loading')} />;
  return (
    <View testID="city-map" style={styles.frame} onLayout={measure}>
      {size && (
        <Surface
          city={city}
          theme={theme}
          language={language}
          initialCamera={control.camera()}
          shapes={shapes}
          clustered={props.clustered ?? false}
          coveredBottom={bottom}
          draggablePin={props.draggablePin}
          onReady={(move) => {
            control.attach((camera, durationMs) => move(camera, reducedMotion ? 0 : durationMs));
            setStatus('ready');
          }}
          onTap={onTap}
          onLongPress={(at) => props.onLongPress?.(at)}
          onUserMove={() => props.onUserMove?.()}
          onRest={(camera) => control.rest(camera) && props.onSettle?.(control.view())}
          onFail={() => {
            control.attach(null);
            setStatus('failed');
          }}
        />
      )}
      <MapCredit sources={city.attribution} coveredBottom={bottom} />
      {props.controls}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
