import { isProofOpen, isRefused } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProofCard } from '@/components/coupons/ProofCard';
import { RefusedUse } from '@/components/coupons/RefusedUse';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { redemptionsDocument } from '@/stores/redemptionStore';

/** `id` names a redemption. All that is shown comes from the stored one, so a link alone shows nothing. */
export function CouponProofScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useNow(SECOND_MS);
  const { status, value: uses } = redemptionsDocument.useStore();
  const use = uses.find(({ id }) => id === route.params.id);

  if (use && isRefused(use))
    return (
      <Screen title={t('notices.type.coupon')}>
        <RefusedUse use={use} />
      </Screen>
    );
  if (use?.proof && isProofOpen(use, time))
    return (
      <Screen title={t('coupons.proof.title')} worksOffline>
        <ProofCard use={use} proof={use.proof} time={time} />
        <Text center size="small" color="textSecondary">
          {t('coupons.proof.reopenHint')}
        </Text>
      </Screen>
    );
  return (
    <Screen title={t('notices.type.coupon')}>
      {status === 'loading' ? (
        <SkeletonRows />
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('coupons.proof.closed')}
          hint={t('coupons.proof.closedHint')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
