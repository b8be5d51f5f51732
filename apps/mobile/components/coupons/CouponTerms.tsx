import { isStillGood } from '@city-guide/core/coupons';
import type { Notice } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCouponStanding } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';
import { CouponReminder } from './CouponReminder';

/** The foot of a coupon's page: its terms, and the reminder while there is still something to use. */
export function CouponTerms({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const terms = useFormat().local(notice.couponTerms, notice.couponTermsEn);
  const standing = useCouponStanding(notice);
  return (
    <>
      {terms ? (
        <Section title={t('coupons.terms')}>
          <Text>{terms}</Text>
        </Section>
      ) : null}
      {isStillGood(standing) && <CouponReminder notice={notice} />}
    </>
  );
}
