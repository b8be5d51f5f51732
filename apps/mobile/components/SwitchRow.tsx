import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { IS_PREVIEW } from '@/constants/config';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, style, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const webThumb = IS_PREVIEW ? { activeThumbColor: colors.onFill } : {};
  return (
    <View style={[styles.row, style]}>
      {/* The label is a larger target for a thumb. A screen reader or a keyboard uses the switch. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.target}>
        <Row {...row} style={styles.label} />
      </Pressable>
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ true: colors.accent, false: colors.outline }}
        thumbColor={colors.onFill}
        {...webThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  target: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  label: { minHeight: 0, paddingVertical: 0, paddingLeft: 0, paddingRight: space.md },
});
