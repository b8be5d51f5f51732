import { TRANSPORT_MODES } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import { GuideCard } from '@/components/guides/GuideCard';
import { Screen } from '@/components/Screen';
import { useContentList, useHasAllContent } from '@/hooks/useCityContent';

export function TransportScreen(): ReactElement {
  const { t } = useTranslation();
  const guides = useContentList('transportGuides');
  const loaded = useHasAllContent();
  const inOrder = TRANSPORT_MODES.flatMap((mode) => guides.filter((guide) => guide.mode === mode));
  const nothing = loaded ? (
    <EmptyState icon="bus-outline" title={t('guides.transport.none')} hint={t('guides.transport.noneHint')} />
  ) : (
    <AwaitingContent />
  );
  return (
    <Screen title={t('guides.transport.title')}>
      {guides.length === 0 ? nothing : inOrder.map((guide) => <GuideCard key={guide.id} guide={guide} />)}
    </Screen>
  );
}
