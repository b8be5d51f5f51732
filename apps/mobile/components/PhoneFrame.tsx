import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IS_PREVIEW } from '@/constants/config';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';

/** On a wide window the preview keeps a phone's width. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { language } = useFormat();
  useEffect(() => {
    if (IS_PREVIEW) document.documentElement.lang = language;
  }, [language]);
  return (
    <View style={[styles.desk, { backgroundColor: IS_PREVIEW ? colors.border : colors.page }]}>
      <View style={[styles.phone, { backgroundColor: colors.page }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center' },
  phone: { flex: 1, width: '100%', maxWidth: IS_PREVIEW ? size.phoneWidth : undefined, overflow: 'hidden' },
});
