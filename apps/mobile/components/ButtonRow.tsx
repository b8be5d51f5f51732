import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

/** Buttons of equal width side by side, or stacked with the last on top when text is large. */
export function ButtonRow({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const sideBySide = !useLargeText();
  return (
    <View style={[styles.buttons, sideBySide ? styles.row : styles.stack, style]}>
      {Children.map(children, (button) => button && <View style={sideBySide && styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { flexDirection: 'column-reverse' },
  cell: { flex: 1 },
});
