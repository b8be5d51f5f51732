import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { size, space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a tappable row has. It must not be a control itself. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  style,
  ...props
}: RowProps): ReactElement {
  // At a large text size the words need the icon's room.
  const showsIcon = !useLargeText();
  const content = (
    <>
      {leading ?? (icon && showsIcon && <Icon name={icon} color={danger ? 'danger' : 'textSecondary'} />)}
      <View style={styles.texts}>
        <Text color={danger ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text size="small" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} color="outline" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
