import { trialSchedule } from '@city-guide/core/trial';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import { MapAndText } from '@/components/guides/MapAndText';
import { Programme } from '@/components/guides/Programme';
import { Screen } from '@/components/Screen';
import { SpotRow } from '@/components/spots/SpotRow';
import { useContentList, useHasAllContent } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useToday, useVisibleSpots } from '@/hooks/useVisibleSpots';

export function TrialScreen(): ReactElement {
  const { t } = useTranslation();
  const loaded = useHasAllContent();
  return (
    <Screen title={t('common.category.trial_zone')} layout="fill">
      {loaded ? <Trial /> : <AwaitingContent />}
    </Screen>
  );
}

function Trial(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { local, utcOffset } = useFormat();
  const { running, next } = trialSchedule(useContentList('trialPrograms'), useToday(), utcOffset);
  const zoneIds = new Set(running.flatMap(({ zoneSpotIds }) => zoneSpotIds));
  // With no programme to name them, every trial zone is shown.
  const zones = useVisibleSpots().filter(({ id, category }) =>
    zoneIds.size > 0 ? zoneIds.has(id) : category === 'trial_zone',
  );
  const pins = zones.map((zone) => ({
    id: zone.id,
    lat: zone.lat,
    lng: zone.lng,
    icon: 'trial_zone' as const,
    label: local(zone.name, zone.nameEn),
    zone,
  }));

  return (
    <MapAndText
      pins={pins}
      onPinPress={(id) => navigation.navigate('SpotDetail', { id })}
      rowsTitle={t('guides.trial.zones')}
      renderRow={({ zone }) => <SpotRow spot={zone} />}
    >
      {running.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('guides.trial.none')}
          hint={next ? undefined : t('guides.trial.noneHint')}
        />
      )}
      {running.map((program) => (
        <Programme key={program.id} program={program} status="running" />
      ))}
      {running.length === 0 && next && <Programme program={next} status="upcoming" />}
    </MapAndText>
  );
}
