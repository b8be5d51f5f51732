import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorName, radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'subtle', ink: 'text' },
  quiet: { fill: 'subtle', ink: 'textSecondary' },
  tinted: { fill: 'accentTint', ink: 'accentText' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  plain: { fill: null, ink: 'accentText' },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />
      )}
      <Text bold center size={small ? 'small' : 'large'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: { minHeight: size.touch, gap: space.xs, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
