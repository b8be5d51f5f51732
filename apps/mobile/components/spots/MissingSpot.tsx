import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { syncContent, useContent } from '@/stores/contentStore';

/** A link may be newer than the copy on the device, so the server is asked before the spot is called gone. */
export function MissingSpot({ ended }: { ended: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const server = useContent((state) => state.server);
  const [asked, setAsked] = useState(false);
  useEffect(() => void syncContent().then(() => setAsked(true)), []);

  if (!ended && !asked && server !== 'slow') return <SkeletonRows />;
  if (!ended && server !== 'reached')
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        hint={t('spot.gone.unknownOffline')}
        action={{ label: t('common.retry'), onPress: syncContent }}
      />
    );
  return (
    <EmptyState
      icon={ended ? 'calendar-outline' : 'location-outline'}
      title={t(ended ? 'spot.gone.ended' : 'spot.gone.title')}
      hint={t('spot.gone.hint')}
      action={{
        label: t('spot.gone.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
