import { canShowAgain } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useCouponStanding, useCouponUses } from '@/hooks/useCoupon';
import { useNow } from '@/hooks/useNow';
import { useRedeem } from '@/hooks/useRedeem';
import { redemptionsDocument } from '@/stores/redemptionStore';

export function CouponActions({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = useCouponStanding(notice, SECOND_MS);
  const time = useNow(SECOND_MS);
  const recent = useCouponUses(notice).find((use) => canShowAgain(use, time));
  const usesKnown = redemptionsDocument.useStore(({ status }) => status === 'ready');
  const { start, busy } = useRedeem(notice);
  return (
    <ButtonRow style={styles.row}>
      {kind === 'usable' ? (
        <Button label={t('coupons.use')} disabled={!usesKnown} busy={busy} onPress={start} />
      ) : (
        <Button
          disabled
          kind="quiet"
          label={t(`coupons.blocked.${kind}`)}
          onPress={start}
          style={styles.reason}
        />
      )}
      {recent && (
        <Button
          kind={kind === 'usable' ? 'tinted' : 'primary'}
          label={t('coupons.reopen')}
          onPress={() => navigation.navigate('CouponProof', { id: recent.id })}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  // The label says why the coupon cannot be used, so it is not dimmed.
  reason: { opacity: 1 },
});
