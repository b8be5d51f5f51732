import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { FONTS, radius, size, space, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors.subtle }]}>
      <Icon name="search" size={18} />
      <TextInput
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    fontFamily: FONTS.regular,
    fontSize: typeScale.large.fontSize,
    includeFontPadding: false,
  },
});
