import { bearingDeg, distanceM, type LatLng } from '@city-guide/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/stores/locationStore';
import { directionName } from '@/utils/instructions';
import { PanelNote } from './PanelNote';

/** With no route to a shelter, which way it lies. No line is drawn, since one would pass for a route. */
export function ShelterDirection({ to }: { to: LatLng }): ReactElement | null {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const position = useLocation((location) => location.position);
  if (!position) return null;
  const bearing = bearingDeg(position, to);
  return (
    <PanelNote
      icon="arrow-up"
      turnedDeg={bearing}
      title={t('route.beeline.text', {
        direction: directionName(t, bearing),
        distance: distance(distanceM(position, to)),
      })}
      detail={t('route.beeline.caution')}
    />
  );
}
