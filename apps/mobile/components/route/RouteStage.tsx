import { settledCoverM } from '@city-guide/core/guidance';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityMap } from '@/components/map/CityMap';
import type { MapCamera } from '@/components/map/types';
import { radius, shadow, size, space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useColors } from '@/hooks/useTheme';
import type { Leg } from '@/stores/savedTrip';
import { useTrip } from '@/stores/tripStore';
import { AimButtons, MuteButton } from './MapButtons';
import { coverUpTo, extentOf, FRESH_COVER, linesOf, pinsOf, TRAVELLER } from './tripMap';
import { useRouteCamera } from './useRouteCamera';

/** This share of the open map is kept above the traveller, so that more of the way ahead shows. */
const LOOK_AHEAD = 0.3;

interface RouteStageProps {
  legs: readonly Leg[];
  guiding?: boolean;
  /** Floats over the top of the map. */
  header: ReactNode;
  panel: ReactNode;
}

/** The Route screen's map, which stays in place from planning to arrival, and what floats over it. */
export function RouteStage({ legs, guiding = false, header, panel }: RouteStageProps): ReactElement {
  const colors = useColors();
  const safe = useSafeAreaInsets();
  const city = useCity();
  const camera = useRef<MapCamera>(null);
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [aim, setAim] = useRouteCamera(camera, { legs, guiding, insets: { top, bottom } });
  const { height } = useWindowDimensions();
  const aheadPoints = guiding && aim === 'user' ? LOOK_AHEAD * Math.max(0, height - top - bottom) : 0;
  const coveredM = useTrip(({ guidance }) => (guiding && guidance ? settledCoverM(guidance) : 0));
  const pins = useMemo(() => pinsOf(legs), [legs]);
  const lines = useMemo(() => [...linesOf(legs), ...coverUpTo(coveredM)], [legs, coveredM]);
  const [firstView] = useState(() => extentOf(legs));

  return (
    <View style={[styles.stage, { backgroundColor: colors.page }]}>
      <View
        style={[styles.header, { paddingTop: safe.top + space.sm }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        {header}
      </View>
      {city && (
        <CityMap
          ref={camera}
          initialFit={firstView}
          insets={{ top: top + aheadPoints, bottom, right: guiding ? size.touch + space.md : 0 }}
          pins={pins}
          lines={lines}
          user={guiding ? TRAVELLER : undefined}
          liveLines={guiding ? FRESH_COVER : undefined}
          onUserMove={() => setAim('free')}
          controls={
            <AimButtons
              aim={aim}
              onAim={setAim}
              style={
                guiding
                  ? { bottom: bottom + space.md + size.touch + space.sm }
                  : [styles.besideHeader, { top: top - size.touch }]
              }
            />
          }
        />
      )}
      {guiding && <MuteButton bottom={bottom + space.md} />}
      <View
        style={[styles.panel, shadow, { backgroundColor: colors.card, paddingBottom: safe.bottom }]}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        {panel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // Clear of the framed route, whose ends lie in the corners.
  besideHeader: { flexDirection: 'row' },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '58%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
