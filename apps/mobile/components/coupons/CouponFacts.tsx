import { couponWindow } from '@city-guide/core/coupons';
import type { Notice } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReminderRow } from '@/components/push/ReminderRow';
import { Section } from '@/components/Section';
import { space } from '@/constants/theme';
import { useCouponStanding, useCouponUses } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';
import { Fact } from './Fact';
import { UnreadableUses } from './UnreadableUses';

export function CouponFacts({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { local, when } = useFormat();
  const count = useCouponUses(notice).length;
  const { kind } = useCouponStanding(notice);
  const { from, to } = couponWindow(notice);
  const start = when(from, 'dateTime');
  const period = Number.isFinite(to)
    ? t('coupons.between', { from: start, to: when(to, 'dateTime') })
    : t('coupons.from', { from: start });
  const limit = notice.oneTimeUse
    ? [t('coupons.once')]
    : [t('coupons.reusable'), ...(count > 0 ? [t('coupons.count', { count })] : [])];
  const terms = local(notice.couponTerms, notice.couponTermsEn);
  return (
    <Section flush>
      <View style={styles.facts}>
        <UnreadableUses />
        <Fact label={t('coupons.window')} lines={[period]} />
        <Fact label={t('coupons.limit')} lines={limit} />
        {terms ? <Fact label={t('coupons.terms')} lines={[terms]} /> : null}
      </View>
      {(kind === 'usable' || kind === 'upcoming') && <ReminderRow notice={notice} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: space.lg, gap: space.sm },
});
