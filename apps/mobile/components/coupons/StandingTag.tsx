import type { CouponStanding } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/hooks/useFormat';

export function StandingTag({ standing }: { standing: CouponStanding }): ReactElement {
  const { t } = useTranslation();
  const { when, duration } = useFormat();
  if (standing.kind === 'ended') return <Tag label={t('notices.ended')} />;
  if (standing.kind === 'used')
    return (
      <Tag icon="checkmark" label={t('coupons.standing.used', { time: when(standing.at, 'dayTime') })} />
    );
  if (standing.kind === 'upcoming')
    return (
      <Tag tone="info" label={t('coupons.standing.upcoming', { time: when(standing.from, 'dayTime') })} />
    );
  if (standing.leftMs === undefined) return <Tag tone="success" label={t('coupons.standing.usable')} />;
  const left = duration(standing.leftMs / SECOND_MS);
  return <Tag tone="accent" icon="time-outline" label={t('coupons.standing.closing', { left })} />;
}
