import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { shadow, size, space } from '@/constants/theme';
import { selectPin, useBrowse } from '@/stores/browseStore';
import { LocateButton } from './LocateButton';

/** Four buttons, and the map's credit under them. */
const ROOM_FOR_ZOOM = 4 * (size.touch + space.sm) + space.xxxl;
export const BUTTONS_WIDTH = size.touch + space.lg;

interface MapControlsProps {
  insets: { top: number; bottom: number };
  openHeight: number;
  onZoom: (levels: number) => void;
  onAdd: () => void;
  onSearchArea: () => void;
}

export function MapControls({
  insets,
  openHeight,
  onZoom,
  onAdd,
  onSearchArea,
}: MapControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const { panned, pile, selectedId, sheet } = useBrowse();
  if (sheet === 'full') return null;
  return (
    <View style={[styles.area, insets]}>
      <View style={styles.middle}>
        {selectedId && pile.length > 1 ? (
          <Chip
            onMap
            icon="layers-outline"
            label={t('browse.nextHere', { number: pile.indexOf(selectedId) + 1, total: pile.length })}
            onPress={() => selectPin(pile)}
          />
        ) : (
          panned && (
            <Button
              small
              icon="refresh"
              label={t('browse.area.search')}
              onPress={onSearchArea}
              style={shadow}
            />
          )
        )}
      </View>
      <View style={styles.buttons}>
        {openHeight >= ROOM_FOR_ZOOM && (
          <>
            <IconButton floating icon="add" label={t('browse.zoomIn')} onPress={() => onZoom(1)} />
            <IconButton floating icon="remove" label={t('browse.zoomOut')} onPress={() => onZoom(-1)} />
          </>
        )}
        <IconButton floating icon="flag-outline" label={t('browse.addMySpot')} onPress={onAdd} />
        <LocateButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: BUTTONS_WIDTH,
    right: space.lg,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', paddingTop: space.xs, pointerEvents: 'box-none' },
  buttons: { justifyContent: 'flex-end', gap: space.sm, paddingBottom: space.xxl, pointerEvents: 'box-none' },
});
