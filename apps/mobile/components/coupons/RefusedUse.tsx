import type { CouponUse } from '@city-guide/core/coupons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { Bilingual } from './ClerkText';

/** Takes the place of a proof that the server has refused. It shares nothing with one, so that a glance tells them apart. */
export function RefusedUse({ use: { title, status } }: { use: CouponUse }): ReactElement {
  const { t } = useTranslation();
  const { local } = useFormat();
  const reason = status === 'duplicate' ? 'coupons.proof.duplicate' : 'coupons.proof.invalid';
  const verdict = 'coupons.proof.refused';
  return (
    <Card role="alert" aria-live="assertive" style={styles.card}>
      <Icon name="close-circle" size={96} color="danger" />
      <View>
        <Bilingual size="title" color="danger" ja={t(verdict, { lng: 'ja' })} own={t(verdict)} />
      </View>
      <View>
        <Bilingual bold={false} ja={t(reason, { lng: 'ja' })} own={t(reason)} />
      </View>
      <View>{title && <Bilingual ja={title.ja} own={local(title.ja, title.en)} />}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
});
