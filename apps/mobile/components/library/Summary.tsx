import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

interface SummaryProps {
  picture: ReactNode;
  title: string;
  muted?: boolean;
  /** Tags and small text, under the title. */
  children: ReactNode;
}

/** What a row of the library says: a picture, a title and a line of details. Large text gets the picture's room. */
export function Summary({ picture, title, muted, children }: SummaryProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View style={styles.summary}>
      {!largeText && picture}
      <View style={styles.texts}>
        <Text bold numberOfLines={largeText ? 4 : 2} color={muted ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        <View style={styles.details}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: space.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
