import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  const shade = { backgroundColor: useColors().border };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.picture, shade]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long, shade]} />
            <View style={[styles.line, styles.short, shade]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: size.row, height: size.row, borderRadius: radius.md },
  lines: { flex: 1, gap: space.sm },
  line: { height: space.md, borderRadius: radius.sm },
  long: { width: '70%' },
  short: { width: '40%' },
});
