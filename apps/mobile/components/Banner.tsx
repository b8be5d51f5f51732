import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { type Tone, TONES } from '@/constants/tones';
import { useColors } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** For one that stays on screen, where at full size it would leave little room. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A line about the state of things, which screen readers announce when it appears. */
export function Banner({
  text,
  icon,
  tone = 'neutral',
  action,
  maxFontSizeMultiplier = 2,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={16} color={ink} />
      <Text size="small" color={ink} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.text}>
        {text}
      </Text>
      {action && <Button small kind="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
  action: { marginRight: -space.md, maxWidth: '45%' },
});
