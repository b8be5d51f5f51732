import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { haptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that is tapped: a button to screen readers, dimmed while pressed, with a light haptic. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactElement {
  const press = (): void => {
    haptic('tap');
    onPress();
  };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
