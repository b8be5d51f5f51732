import { couponWindow } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useCouponStanding, useCouponUses } from '@/hooks/useCoupon';
import { useFormat } from '@/hooks/useFormat';
import { StandingTag } from './StandingTag';

/** Where a coupon stands, how often it can be used, and its window. */
export function CouponValidity({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { when } = useFormat();
  const standing = useCouponStanding(notice, SECOND_MS);
  const count = useCouponUses(notice).length;
  const { from, to } = couponWindow(notice);
  const start = when(from, 'dateTime');
  return (
    <>
      <View style={styles.tags}>
        <StandingTag standing={standing} />
        <Tag label={t(notice.oneTimeUse ? 'coupons.once' : 'coupons.reusable')} />
        {!notice.oneTimeUse && count > 0 && <Tag icon="checkmark" label={t('coupons.count', { count })} />}
      </View>
      <Text size="small" color="textSecondary">
        {Number.isFinite(to)
          ? t('coupons.between', { from: start, to: when(to, 'dateTime') })
          : t('coupons.from', { from: start })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
