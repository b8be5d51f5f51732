import { isProofOpen } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import type { Notice } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { useCouponStanding, useCouponUses } from '@/hooks/useCoupon';
import { useNow } from '@/hooks/useNow';
import { useRedeem } from '@/hooks/useRedeem';

export function CouponActions({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = useCouponStanding(notice, SECOND_MS);
  const time = useNow(SECOND_MS);
  const recent = useCouponUses(notice).find((use) => isProofOpen(use, time));
  const { start, busy } = useRedeem(notice);
  return (
    <>
      {recent && (
        <Button
          kind="tinted"
          label={t('coupons.reopen')}
          onPress={() => navigation.navigate('CouponProof', { id: recent.id })}
          style={styles.button}
        />
      )}
      <Button
        kind={kind === 'usable' ? 'primary' : 'secondary'}
        label={kind === 'usable' ? t('coupons.use') : t(`coupons.blocked.${kind}`)}
        disabled={kind !== 'usable'}
        busy={busy}
        onPress={start}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
