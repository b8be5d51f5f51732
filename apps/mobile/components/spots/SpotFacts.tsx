import { dialable } from '@city-guide/core/spots';
import type { Spot } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useSpotTexts } from '@/hooks/useSpotTexts';

export function SpotFacts({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const dates = useSpotTexts().dates(spot, true);
  const { address, hours, phone, parkingCapacity } = spot;
  const number = phone && dialable(phone);
  return (
    <Section flush>
      {dates && <Row icon="calendar-outline" label={dates} detail={t('spot.event.dates')} />}
      {parkingCapacity !== undefined && (
        <Row
          icon="car-outline"
          label={t('spot.parking.capacity', { count: parkingCapacity })}
          detail={t('spot.parking.notVacancy')}
        />
      )}
      {hours ? <Row icon="time-outline" label={hours} detail={t('spot.hours')} /> : null}
      <Row
        icon="location-outline"
        label={address || t('spot.showOnMap')}
        detail={address && t('spot.showOnMap')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Map', params: { spotId: spot.id } }, { pop: true })
        }
      />
      {phone ? (
        <Row
          icon="call-outline"
          label={phone}
          detail={t(number ? 'spot.call' : 'spot.phone')}
          onPress={number ? () => openLink(`tel:${number}`) : undefined}
        />
      ) : null}
      {spot.category === 'trial_zone' && (
        <Row
          icon="document-text-outline"
          label={t('spot.trialRules')}
          onPress={() => navigation.navigate('Trial')}
        />
      )}
    </Section>
  );
}
