import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorName, radius, shadow, size } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** A square card, for use over a map or photo. */
  floating?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  floating,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        floating && [styles.floating, { backgroundColor: colors.card, borderColor: colors.border }],
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { ...shadow, borderWidth: StyleSheet.hairlineWidth },
});
