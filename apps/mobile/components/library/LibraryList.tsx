import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Hairline } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';

interface LibraryListProps<Item> {
  /** Those that match the query. */
  items: readonly Item[];
  query: string;
  onSearch: (query: string) => void;
  empty: ComponentProps<typeof EmptyState>;
  row: (item: Item) => ReactElement;
}

/** A tab of Favorites. Its rows are not recycled, since each holds the state of its swipe. */
export function LibraryList<Item extends { id: string }>({
  items,
  query,
  onSearch,
  empty,
  row,
}: LibraryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(items.length > 0 || query !== '') && (
        <SearchField label={t('library.search')} value={query} onChange={onSearch} />
      )}
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          query === '' ? <EmptyState {...empty} /> : <EmptyState icon="search" title={t('library.noMatch')} />
        }
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
