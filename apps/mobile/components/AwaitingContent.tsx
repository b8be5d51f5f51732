import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { syncContent, useContent } from '@/stores/contentStore';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

/** Stands in for content that has not arrived: skeletons while it may still come, a retry once it has failed. */
export function AwaitingContent(): ReactElement {
  const { t } = useTranslation();
  const failed = useContent(({ server, syncing }) => server === 'away' && !syncing);
  if (!failed) return <SkeletonRows />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.noContent.title')}
      hint={t('common.noContent.hint')}
      action={{ label: t('common.retry'), onPress: syncContent }}
    />
  );
}
