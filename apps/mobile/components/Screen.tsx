import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Header, type HeaderProps } from './Header';
import { OfflineBar } from './OfflineBar';

interface ScreenProps extends HeaderProps {
  /**
   * `cards` scrolls, padded, on the page colour. `detail` scrolls, unpadded, on the card colour.
   * `fill` leaves scrolling to its children, such as a list or a map.
   */
  layout?: 'cards' | 'detail' | 'fill';
  /** Fixed at the bottom, above the keyboard and the home bar. Its children sit side by side. */
  footer?: ReactNode;
  /** Leaves out the offline bar, on a screen where it would only raise doubts. */
  worksOffline?: boolean;
  children: ReactNode;
}

export function Screen({
  layout = 'cards',
  footer,
  worksOffline,
  children,
  ...header
}: ScreenProps): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const homeBar = header.tab ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: layout === 'cards' ? colors.page : colors.card }]}
    >
      <Header {...header} />
      {!worksOffline && <OfflineBar />}
      {layout === 'fill' ? (
        <View style={[styles.fill, !footer && { paddingBottom: homeBar }]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            layout === 'cards' && styles.cards,
            { paddingBottom: space.lg + (footer ? 0 : homeBar) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: space.md + homeBar,
              backgroundColor: colors.card,
              borderTopColor: colors.border,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  cards: { padding: space.lg, gap: space.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
