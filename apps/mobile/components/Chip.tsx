import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorName, radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Look = Record<'fill' | 'edge' | 'ink', ColorName>;

const LOOKS: Record<'map' | 'list', Record<'on' | 'off', Look>> = {
  map: {
    on: { fill: 'accentTint', edge: 'accent', ink: 'accentText' },
    off: { fill: 'card', edge: 'border', ink: 'text' },
  },
  list: {
    on: { fill: 'inverse', edge: 'inverse', ink: 'onInverse' },
    off: { fill: 'subtle', edge: 'subtle', ink: 'textSecondary' },
  },
};

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes it a choice that is on or off: a checkbox, or with `role="radio"` one of several. */
  selected?: boolean;
  onMap?: boolean;
  icon?: IconName;
  iconTint?: string;
  /** In place of the icon. */
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  selected,
  onMap,
  icon,
  iconTint,
  leading,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const { fill, edge, ink } = LOOKS[onMap ? 'map' : 'list'][selected ? 'on' : 'off'];
  const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Touchable
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      role={role}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[edge] }]}>
        {leading ?? (icon && <Icon name={icon} size={15} color={ink} tint={iconTint} />)}
        <Text bold size="small" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
