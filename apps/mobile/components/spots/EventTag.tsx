import { EVENT_PERIODS, isOnDuring } from '@city-guide/core/spots';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useVisibleSpots';

/** Says that an event is on today or this weekend. */
export function EventTag({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const { utcOffset } = useFormat();
  const today = useToday();
  const period = EVENT_PERIODS.find((each) => isOnDuring(spot, each, today, utcOffset));
  if (!period) return null;
  return <Tag tone={period === 'today' ? 'success' : 'info'} label={t(`spot.event.${period}`)} />;
}
