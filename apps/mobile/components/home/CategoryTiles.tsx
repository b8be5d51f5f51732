import { countByCategory } from '@city-guide/core/spots';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BROWSED_CATEGORIES, CATEGORY_LOOKS } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { radius, size, space } from '@/constants/theme';
import { useHasAllContent, useIsOffline } from '@/hooks/useCityContent';
import { useColors } from '@/hooks/useTheme';
import { useVisibleSpots } from '@/hooks/useVisibleSpots';

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const counts = countByCategory(useVisibleSpots());
  const complete = useHasAllContent();
  const unknown = t(useIsOffline() ? 'browse.home.notLoaded' : 'common.loading');
  return (
    <View style={styles.grid}>
      {BROWSED_CATEGORIES.map((category) => (
        <Tile
          key={category}
          {...CATEGORY_LOOKS[category]}
          label={t(`common.category.${category}`)}
          detail={
            complete || counts[category] ? t('browse.count', { count: counts[category] ?? 0 }) : unknown
          }
          onPress={() => navigation.navigate('Tabs', { screen: 'Map', params: { category } })}
        />
      ))}
      <Tile
        icon="heart"
        color={colors.accent}
        label={t('common.tabs.Favorites')}
        detail={t('browse.home.favoritesHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Favorites' })}
      />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  color: string;
  label: string;
  detail: string;
  onPress: () => void;
}

/** Two fit side by side on the narrowest phone, and large text puts each on its own line. */
const TILE_WIDTH = 136;

function Tile({ icon, color, label, detail, onPress }: TileProps): ReactElement {
  const colors = useColors();
  const { fontScale, width } = useWindowDimensions();
  const narrow = width < size.narrowPhone;
  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      onPress={onPress}
      style={[
        styles.tile,
        narrow && styles.narrow,
        { flexBasis: TILE_WIDTH * fontScale, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <IconDisc icon={icon} fill={color} size={narrow ? space.xxxl : space.xxxl + space.xs} />
      <View style={styles.texts}>
        <Text bold size={narrow ? 'caption' : 'body'}>
          {label}
        </Text>
        <Text size="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: size.row + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderWidth: StyleSheet.hairlineWidth,
  },
  narrow: { gap: space.sm, paddingLeft: space.sm },
  texts: { flex: 1 },
});
