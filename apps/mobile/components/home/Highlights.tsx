import { pickHighlights } from '@city-guide/core/spots';
import type { Spot } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EventTag } from '@/components/spots/EventTag';
import { SpotNote } from '@/components/spots/SpotNote';
import { SpotPhoto } from '@/components/spots/SpotPhoto';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { useVisibleSpots } from '@/hooks/useVisibleSpots';

const MOST_CARDS = 8;
const CARD_WIDTH = 168;

export function Highlights(): ReactElement | null {
  const { t } = useTranslation();
  const spots = pickHighlights(useVisibleSpots(), MOST_CARDS);
  if (spots.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text bold size="heading" role="heading">
        {t('browse.home.highlights')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {spots.map((spot) => (
          <HighlightCard key={spot.id} spot={spot} />
        ))}
      </ScrollView>
    </View>
  );
}

function HighlightCard({ spot }: { spot: Spot }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { local } = useFormat();
  return (
    <Touchable
      onPress={() => navigation.navigate('SpotDetail', { id: spot.id })}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <SpotPhoto spot={spot} iconSize={space.xxxl} style={styles.photo} />
      <View style={styles.texts}>
        <Text bold size="small" numberOfLines={2}>
          {local(spot.name, spot.nameEn)}
        </Text>
        <SpotNote spot={spot} />
      </View>
      <View style={styles.tag}>
        <EventTag spot={spot} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  strip: { marginHorizontal: -space.lg },
  cards: { paddingHorizontal: space.lg, gap: space.sm },
  card: {
    width: CARD_WIDTH,
    borderRadius: radius.xl,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  photo: { width: '100%', aspectRatio: 3 / 2 },
  texts: { paddingHorizontal: space.md, paddingVertical: space.sm },
  tag: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, alignItems: 'flex-start' },
});
