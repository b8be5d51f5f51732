import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { choose, moveSheet, useBrowse } from '@/stores/browseStore';
import { useContent } from '@/stores/contentStore';
import { useLocation } from '@/stores/locationStore';

export const HANDLE_HEIGHT = size.row;

/** The sheet takes its handle as a component with no props of ours, so the count comes this way. */
export const RowCount = createContext(0);

/** The part of the sheet that is dragged. Its button does the same for those who cannot drag. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const count = use(RowCount);
  const loaded = useContent((state) => state.content !== null);
  const { sheet, query, choices } = useBrowse();
  const order = useLocation(({ position, simulated }) =>
    simulated ? 'simulated' : position ? 'distance' : 'name',
  );
  const full = sheet === 'full';
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
      <View aria-live="polite" style={styles.summary}>
        {loaded && (
          <>
            <Text bold maxFontSizeMultiplier={1.5}>
              {t('browse.count', { count })}
            </Text>
            <Text
              size="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.order}
            >
              {t(`browse.order.${query.trim() ? 'match' : order}`)}
            </Text>
          </>
        )}
      </View>
      {choices.area && (
        <Chip
          label={t('browse.area.chip')}
          aria-label={t('browse.area.clear')}
          trailingIcon="close"
          onPress={() => choose({ area: undefined })}
        />
      )}
      <IconButton
        icon={full ? 'chevron-down' : 'chevron-up'}
        color="textSecondary"
        label={t(full ? 'browse.sheet.collapse' : 'browse.sheet.expand')}
        onPress={() => moveSheet(sheet === 'half' ? 'full' : 'half')}
      />
    </View>
  );
}

const GRIP_WIDTH = 40;

const styles = StyleSheet.create({
  handle: {
    height: HANDLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    userSelect: 'none',
  },
  grip: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: -GRIP_WIDTH / 2,
    width: GRIP_WIDTH,
    height: space.xs,
    borderRadius: radius.round,
    opacity: 0.5,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  order: { flex: 1 },
});
