import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import { CATEGORY_LOOKS } from '@/constants/categories';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useHasAllContent } from '@/hooks/useCityContent';
import { clearChoice, setQuery, useBrowse } from '@/stores/browseStore';

export function NoResults({ results }: { results: BrowseResults }): ReactElement {
  const { remedy, searching, emptyCategory } = results;
  const { t } = useTranslation();
  const query = useBrowse((state) => state.query).trim();
  const complete = useHasAllContent();
  const title = searching ? t('browse.empty.noMatch', { query }) : t('browse.empty.nothing');

  if (!complete && (emptyCategory || !remedy)) return <AwaitingContent />;
  if (emptyCategory)
    return (
      <EmptyState
        icon={CATEGORY_LOOKS[emptyCategory].icon}
        title={t('browse.empty.category', { category: t(`common.category.${emptyCategory}`) })}
        hint={t(emptyCategory === 'shelter' ? 'browse.empty.noShelters' : 'browse.empty.unpublished')}
        action={{ label: t('browse.empty.clear.category'), onPress: () => clearChoice('category') }}
      />
    );
  if (remedy)
    return (
      <EmptyState
        icon="funnel-outline"
        title={title}
        hint={t('browse.empty.hidden', { count: remedy.count })}
        action={{ label: t(`browse.empty.clear.${remedy.clear}`), onPress: () => clearChoice(remedy.clear) }}
      />
    );
  if (!searching) return <EmptyState icon="map-outline" title={title} hint={t('browse.empty.unpublished')} />;
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      hint={t('browse.empty.spelling')}
      action={{ label: t('browse.empty.startOver'), onPress: () => setQuery('') }}
    />
  );
}
