import type { LatLng } from '@city-guide/core/geo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useDistanceTo } from '@/hooks/useDistanceTo';

export function StopRow({ stop }: { stop: LatLng & { label: string } }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lat, lng, label: name } = stop;
  return (
    <Row
      label={name}
      detail={useDistanceTo(stop) ?? undefined}
      trailing={
        <Button
          small
          kind="tinted"
          icon="navigate"
          label={t('common.route')}
          aria-label={t('spot.routeTo', { name })}
          onPress={() => navigation.navigate('Route', { lat, lng, name })}
        />
      }
    />
  );
}
