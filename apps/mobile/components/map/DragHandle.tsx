import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** A pin whose foot marks the place. Plain views only: a phone's map takes one snapshot of it, at once. */
export function DragHandle(): ReactElement {
  const colors = useColors();
  return (
    <View testID="draggable-pin" collapsable={false} style={styles.target}>
      <View style={[styles.head, { backgroundColor: colors.accent, borderColor: colors.onFill }]}>
        <View style={[styles.eye, { backgroundColor: colors.onFill }]} />
      </View>
      <View style={[styles.stem, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.field, alignItems: 'center' },
  head: {
    width: space.xxxl,
    height: space.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
  eye: { width: space.sm, height: space.sm, borderRadius: radius.round },
  stem: { flex: 1, width: space.xs, marginTop: -space.xs, borderRadius: radius.round },
});
