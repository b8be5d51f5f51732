import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import type { BrowseResults } from '@/hooks/useBrowseResults';
import { useHasAllContent } from '@/hooks/useCityContent';
import { clearChoice, setQuery, useBrowse } from '@/stores/browseStore';

export function NoResults({ remedy, searching }: Pick<BrowseResults, 'remedy' | 'searching'>): ReactElement {
  const { t } = useTranslation();
  const query = useBrowse((state) => state.query).trim();
  const complete = useHasAllContent();
  const title = searching ? t('browse.empty.noMatch', { query }) : t('browse.empty.nothing');

  if (remedy)
    return (
      <EmptyState
        icon="funnel-outline"
        title={title}
        hint={t('browse.empty.hidden', { count: remedy.count })}
        action={{ label: t(`browse.empty.clear.${remedy.clear}`), onPress: () => clearChoice(remedy.clear) }}
      />
    );
  if (!complete) return <AwaitingContent />;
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
