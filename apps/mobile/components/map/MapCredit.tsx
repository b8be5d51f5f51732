import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { IS_PREVIEW } from '@/constants/config';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** On a phone, Mapbox's logo and attribution button come first. */
const LIFT = IS_PREVIEW ? space.xs : space.xxxl + space.xs;

interface MapCreditProps {
  sources: readonly string[];
  coveredBottom: number;
}

/** The first source always shows, and a tap shows the others. */
export function MapCredit({ sources, coveredBottom }: MapCreditProps): ReactElement | null {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  if (sources.length === 0) return null;
  const hasMore = sources.length > 1;
  const credit = (
    <View style={[styles.credit, { backgroundColor: colors.card }]}>
      <Text size="tiny" color="textSecondary" maxFontSizeMultiplier={1} style={styles.text}>
        {open ? sources.join('\n') : sources[0]}
      </Text>
      {hasMore && <Icon name={open ? 'chevron-down' : 'information-circle-outline'} size={12} />}
    </View>
  );
  return (
    <View
      pointerEvents={hasMore ? 'box-none' : 'none'}
      style={[styles.place, { bottom: coveredBottom + LIFT }]}
    >
      {hasMore ? (
        <Touchable
          aria-label={sources.join(', ')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.target}
        >
          {credit}
        </Touchable>
      ) : (
        credit
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the buttons on the right.
  place: { position: 'absolute', left: space.xs, right: size.touch + space.xxl, alignItems: 'flex-start' },
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'flex-end' },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  text: { flexShrink: 1 },
});
