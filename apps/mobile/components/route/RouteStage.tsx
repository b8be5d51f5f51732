import { settledCoverM } from '@city-guide/core/guidance';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { CityMap } from '@/components/map/CityMap';
import type { MapCamera } from '@/components/map/types';
import { radius, shadow, size, space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useColors } from '@/hooks/useTheme';
import { useLocation } from '@/stores/locationStore';
import { useRoutePreferences } from '@/stores/routePreferences';
import type { Leg } from '@/stores/savedTrip';
import { useTrip } from '@/stores/tripStore';
import { setMuted } from '@/stores/tripVoice';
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
  const { t } = useTranslation();
  const colors = useColors();
  const safe = useSafeAreaInsets();
  const city = useCity();
  const camera = useRef<MapCamera>(null);
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [aim, setAim] = useRouteCamera(camera, { legs, guiding, insets: { top, bottom } });
  const { height } = useWindowDimensions();
  const aheadPoints = guiding && aim === 'user' ? LOOK_AHEAD * Math.max(0, height - top - bottom) : 0;
  const located = useLocation(({ position }) => position !== null);
  const muted = useRoutePreferences((preferences) => preferences.muted);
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
          insets={{ top: top + aheadPoints, bottom }}
          pins={pins}
          lines={lines}
          user={guiding ? TRAVELLER : undefined}
          liveLines={guiding ? FRESH_COVER : undefined}
          onUserMove={() => setAim('free')}
        />
      )}
      <View
        style={[
          styles.buttons,
          guiding ? { bottom: bottom + space.md } : [styles.besideHeader, { top: top - size.touch }],
        ]}
      >
        {guiding && (
          <IconButton
            floating
            icon={muted ? 'volume-mute' : 'volume-high'}
            label={t(muted ? 'guidance.unmute' : 'guidance.mute')}
            onPress={() => setMuted(!muted)}
          />
        )}
        {aim !== 'whole' && (
          <IconButton
            floating
            icon="map-outline"
            label={t('route.overview')}
            onPress={() => setAim('whole')}
          />
        )}
        {located && aim !== 'user' && (
          <IconButton
            floating
            icon="locate"
            color={guiding ? 'accent' : 'text'}
            label={t('route.recenter')}
            onPress={() => setAim('user')}
          />
        )}
      </View>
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
  buttons: { position: 'absolute', right: space.md, gap: space.sm, pointerEvents: 'box-none' },
  // Clear of the framed route, whose ends lie in the corners.
  besideHeader: { flexDirection: 'row', zIndex: 2 },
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
