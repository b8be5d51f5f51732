import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FONTS, radius, shadow, size, space, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { beginTyping, endTyping, setQuery, submitQuery, useBrowse } from '@/stores/browseStore';

export function SearchBar(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useBrowse((state) => state.query);
  const typing = useBrowse((state) => state.typing);
  const focused = useIsFocused();
  const input = useRef<TextInput>(null);
  useEffect(() => (typing ? input.current?.focus() : input.current?.blur()), [typing]);
  useEffect(() => {
    if (focused) return () => void useBrowse.setState({ typing: false });
    return undefined;
  }, [focused]);

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: typing ? colors.accent : colors.border },
      ]}
    >
      {typing ? (
        <IconButton icon="arrow-back" label={t('browse.search.leave')} onPress={endTyping} />
      ) : (
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      )}
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('browse.search.label')}
        placeholder={t('browse.search.label')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={setQuery}
        onFocus={beginTyping}
        onSubmitEditing={submitQuery}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('browse.search.clear')}
          onPress={() => setQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  icon: { width: size.touch, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: typeScale.large.fontSize,
    includeFontPadding: false,
    // The bar's own border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
