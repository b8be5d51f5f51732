import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { syncContent, useContent } from '@/stores/contentStore';

/** A sync already under way may have left before the notice was published, so another follows it. */
async function syncAfresh(): Promise<void> {
  await useContent.getState().syncing;
  await syncContent();
}

/** A link may be newer than the copy on the device, so the server is asked before the notice is called unknown. */
export function MissingNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const server = useContent((state) => state.server);
  const [asked, setAsked] = useState(false);
  useEffect(() => void syncAfresh().then(() => setAsked(true)), []);

  if (!asked && server !== 'slow') return <SkeletonRows />;
  const reached = server === 'reached';
  const toList = (): void => navigation.navigate('Tabs', { screen: 'Notices' }, { pop: true });
  return (
    <EmptyState
      icon={reached ? 'notifications-off-outline' : 'cloud-offline-outline'}
      title={t(reached ? 'notices.missing.title' : 'common.needsConnection')}
      hint={t(reached ? 'notices.missing.hint' : 'notices.missing.offline')}
      action={{
        label: t(reached ? 'notices.toList' : 'common.retry'),
        onPress: reached ? toList : syncContent,
      }}
    />
  );
}
