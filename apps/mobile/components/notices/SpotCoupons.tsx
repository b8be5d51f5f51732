import { couponStanding, isStillGood } from '@city-guide/core/coupons';
import { MINUTE_MS } from '@city-guide/core/time';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { useAllUses, useOwnerId } from '@/hooks/useCoupon';
import { useNotices } from '@/hooks/useNotices';
import { useNow } from '@/hooks/useNow';
import { NoticeRow } from './NoticeRow';

/** A spot's coupons that can be used now or later. */
export function SpotCoupons({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation();
  const uses = useAllUses();
  const ownerId = useOwnerId();
  const time = useNow(MINUTE_MS);
  const entries = useNotices().filter(
    ({ notice }) =>
      notice.type === 'coupon' &&
      notice.spotIds?.includes(spot.id) &&
      isStillGood(couponStanding(notice, uses, ownerId, time)),
  );
  if (entries.length === 0) return null;
  return (
    <Section flush title={t('coupons.here')}>
      {entries.map((entry) => (
        <NoticeRow key={entry.notice.id} {...entry} />
      ))}
    </Section>
  );
}
