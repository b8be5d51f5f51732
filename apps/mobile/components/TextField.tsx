import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, radius, size, space, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Text } from './Text';

/** There is no `maxLength`: cutting text off breaks kana conversion, so length is checked on save. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text bold size="small" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : colors.outline,
          },
          style,
        ]}
      />
      {note ? (
        <Text size="small" color={error ? 'danger' : 'textSecondary'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    fontFamily: FONTS.regular,
    fontSize: typeScale.large.fontSize,
    includeFontPadding: false,
  },
  multiline: { minHeight: size.field * 2, textAlignVertical: 'top' },
});
