import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { space } from '@/constants/theme';
import { useLocation } from '@/stores/locationStore';
import { useRoutePreferences } from '@/stores/routePreferences';
import { setMuted } from '@/stores/tripVoice';
import type { CameraAim } from './useRouteCamera';

interface AimButtonsProps {
  aim: CameraAim;
  onAim: (aim: CameraAim) => void;
  style: StyleProp<ViewStyle>;
}

/** A button for each thing that the camera could show and does not. */
export function AimButtons({ aim, onAim, style }: AimButtonsProps): ReactElement {
  const { t } = useTranslation();
  const located = useLocation(({ position }) => position !== null);
  return (
    <View style={[styles.edge, style]}>
      {aim !== 'whole' && (
        <IconButton floating icon="map-outline" label={t('route.overview')} onPress={() => onAim('whole')} />
      )}
      {located && aim !== 'user' && (
        <IconButton
          floating
          icon="locate"
          color="accent"
          label={t('route.recenter')}
          onPress={() => onAim('user')}
        />
      )}
    </View>
  );
}

export function MuteButton({ bottom }: { bottom: number }): ReactElement {
  const { t } = useTranslation();
  const muted = useRoutePreferences((preferences) => preferences.muted);
  return (
    <View style={[styles.edge, { bottom }]}>
      <IconButton
        floating
        icon={muted ? 'volume-mute' : 'volume-high'}
        label={t(muted ? 'guidance.unmute' : 'guidance.mute')}
        onPress={() => setMuted(!muted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', right: space.md, gap: space.sm, pointerEvents: 'box-none' },
});
