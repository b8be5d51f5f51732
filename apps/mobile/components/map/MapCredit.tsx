import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { IS_PREVIEW } from '@/constants/config';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** On a phone, Mapbox's logo and attribution button come first. */
const LIFT = IS_PREVIEW ? space.xs : space.xxxl + space.xs;

interface MapCreditProps {
  sources: readonly string[];
  coveredBottom: number;
}

export function MapCredit({ sources, coveredBottom }: MapCreditProps): ReactElement | null {
  const colors = useColors();
  if (sources.length === 0) return null;
  return (
    <View style={[styles.place, { bottom: coveredBottom + LIFT }]}>
      <Text
        size="tiny"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={[styles.text, { backgroundColor: colors.card }]}
      >
        {sources.join(' / ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.xs,
    // Clear of the buttons on the right.
    right: size.touch + space.xxl,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  text: { paddingHorizontal: space.xs, borderRadius: radius.sm, overflow: 'hidden' },
});
