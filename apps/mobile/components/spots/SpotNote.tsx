import { hazardsOf, isSpot, type Place } from '@city-guide/core/spots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSpotTexts } from '@/hooks/useSpotTexts';

/** The one thing about a place that its category makes worth knowing in a list. */
export function SpotNote({ spot }: { spot: Place }): ReactElement | null {
  const { t } = useTranslation();
  const { local } = useFormat();
  const texts = useSpotTexts();

  if (!isSpot(spot)) return <Note text={spot.memo || spot.addressLabel} />;
  if (spot.category === 'shelter') {
    // Never cut short: a hazard or condition left out could mislead.
    const hazards = hazardsOf(spot);
    const list = hazards?.map(texts.hazard).join(t('spot.shelter.separator'));
    return (
      <Text size="caption" color={list ? 'text' : 'danger'}>
        {list || t(hazards ? 'spot.shelter.none' : 'spot.shelter.unknown')}
      </Text>
    );
  }
  const dates = texts.dates(spot);
  if (dates) return <Note text={dates} lines={2} />;
  if (spot.category === 'parking' && spot.parkingCapacity !== undefined)
    return <Note text={t('spot.parking.capacity', { count: spot.parkingCapacity })} />;
  return <Note text={local(spot.description, spot.descriptionEn) || spot.address || spot.hours} />;
}

function Note({ text, lines = 1 }: { text: string | undefined; lines?: number }): ReactElement | null {
  if (!text) return null;
  return (
    <Text size="caption" color="textSecondary" numberOfLines={lines}>
      {text.split('\n', 1)[0]}
    </Text>
  );
}
