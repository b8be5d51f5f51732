import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radius, shadow, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { hideToast, type ToastOptions } from '@/utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'info' },
} as const;

function Message({
  text1 = '',
  props: { tone = 'success', action },
}: ToastConfigParams<ToastOptions>): ReactElement {
  const colors = useColors();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text1);
  }, [text1]);
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon {...ICONS[tone]} size={22} />
      <Text size="small" style={styles.text}>
        {text1}
      </Text>
      {action && <Button small kind="plain" label={action.label} onPress={act} style={styles.action} />}
    </View>
  );
}

const config: ToastConfig = { message: (params) => (params.isVisible ? <Message {...params} /> : null) };

/** Clear of the tab bar and of a fixed bottom button. */
const CLEARANCE = size.row + space.xxl;

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    width: '92%',
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.sm, maxWidth: '50%' },
});
