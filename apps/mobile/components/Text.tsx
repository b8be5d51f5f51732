import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONTS, type TextSize, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  bold?: boolean;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  size = 'body',
  bold,
  color = 'text',
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typeScale[size],
        bold ? styles.bold : styles.regular,
        center && styles.center,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular, includeFontPadding: false },
  bold: { fontFamily: FONTS.bold, includeFontPadding: false },
  center: { textAlign: 'center' },
});
