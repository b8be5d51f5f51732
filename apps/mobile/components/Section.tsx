import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** Its children bring their own side padding, as rows do. */
  flush?: boolean;
  children: ReactNode;
}

/** A part of a detail page, under an 8-point band. */
export function Section({ title, flush, children }: SectionProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.section, { borderTopColor: colors.subtle }]}>
      {title && (
        <Text bold size="heading" role="heading" style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={!flush && [styles.inset, styles.body]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderTopWidth: space.sm, paddingVertical: space.lg, gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  body: { gap: space.sm },
});
