import type { Notice } from '@city-guide/core/wire';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { SpotRow } from '@/components/spots/SpotRow';
import { useNoticeSpots } from '@/hooks/useCoupon';

const AT_FIRST = 3;
const PAGE = 10;

export function NoticeSpots({ notice }: { notice: Notice }): ReactElement | null {
  const { t } = useTranslation();
  const spots = useNoticeSpots(notice);
  const [shown, setShown] = useState(AT_FIRST);
  if (spots.length === 0) return null;
  return (
    <Section flush title={t(notice.type === 'coupon' ? 'coupons.shops' : 'notices.places')}>
      {spots.slice(0, shown).map((spot) => (
        <SpotRow key={spot.id} spot={spot} />
      ))}
      {spots.length > shown && (
        <Button
          kind="plain"
          label={t('notices.morePlaces', { more: spots.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
