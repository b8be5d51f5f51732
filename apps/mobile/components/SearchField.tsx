import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONTS, radius, shadow, size, space, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  /** For use over the map. Otherwise it heads a list. */
  floating?: boolean;
  /** In place of the magnifier. */
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  onChange,
  onFocus,
  floating,
  leading,
  ...props
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [backgroundColor, edge] = floating ? [colors.card, colors.border] : [colors.subtle, colors.subtle];
  return (
    <View
      style={[
        styles.field,
        floating ? styles.floating : styles.inList,
        { backgroundColor, borderColor: focused ? colors.accent : edge },
      ]}
    >
      {leading || (
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      )}
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: colors.text }]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('browse.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  floating: shadow,
  inList: { marginVertical: space.sm },
  icon: { width: size.touch, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: typeScale.large.fontSize,
    includeFontPadding: false,
    // The field's own border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
