import { SECOND_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import { useCouponStanding } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';

export function StandingTag({ notice, stepMs }: { notice: Notice; stepMs?: number }): ReactElement {
  const { t } = useTranslation();
  const { when, duration } = useFormat();
  const standing = useCouponStanding(notice, stepMs);
  if (standing.kind === 'ended') return <Tag label={t('coupons.standing.ended')} />;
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
