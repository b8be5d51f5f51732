import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { beginTyping, endTyping, setQuery, submitQuery, useBrowse } from '@/stores/browseStore';

export function SearchBar(): ReactElement {
  const { t } = useTranslation();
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
    <SearchField
      floating
      ref={input}
      label={t('browse.search.label')}
      leading={
        typing && <IconButton icon="arrow-back" label={t('browse.search.leave')} onPress={endTyping} />
      }
      value={query}
      onChange={setQuery}
      onFocus={beginTyping}
      onSubmitEditing={submitQuery}
    />
  );
}
