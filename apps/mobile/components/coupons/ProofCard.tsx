import type { CouponUse, Proof } from '@city-guide/core/coupons';
import { SECOND_MS } from '@city-guide/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useColors } from '@/hooks/useTheme';
import { Fact } from './Fact';
import { MovingBand } from './MovingBand';

/** The clerk reads Japanese, whatever language the visitor has chosen. */
const FOR_THE_CLERK = 'お店の方へ：時計と帯が動いていることをご確認ください。';

interface ProofCardProps {
  use: CouponUse;
  proof: Proof;
  time: number;
}

export function ProofCard({ use, proof, time }: ProofCardProps): ReactElement {
  useStayAwake();
  const { t } = useTranslation();
  const colors = useColors();
  const { when, local, language } = useFormat();
  const { title, status, redeemedAt } = use;
  const elapsed = Math.max(0, Math.floor(time / SECOND_MS) - Math.floor(Date.parse(redeemedAt) / SECOND_MS));
  const shops = proof.shops.map(({ ja, en }) => [...new Set([ja, local(ja, en)])].join(' / '));
  if (proof.moreShops > 0) shops.push(t('coupons.proof.moreShops', { more: proof.moreShops }));
  const inBoth = (key: 'coupons.proof.duplicate' | 'coupons.proof.invalid'): string =>
    [...new Set([t(key, { lng: 'ja' }), t(key)])].join('\n');
  return (
    <>
      {(status === 'duplicate' || status === 'invalid') && (
        <Banner tone="danger" icon="alert-circle" text={inBoth(`coupons.proof.${status}`)} />
      )}
      <Card rows>
        <View>
          <MovingBand />
          <View style={styles.part}>
            <Text bold center size="heading" accessibilityLanguage="ja">
              {title?.ja}
            </Text>
            {language === 'en' && title?.en ? (
              <Text center size="small" color="textSecondary">
                {title.en}
              </Text>
            ) : null}
            {proof.code ? (
              <Text bold center size="figure" color="accentText" maxFontSizeMultiplier={1.3}>
                {proof.code}
              </Text>
            ) : null}
          </View>
          <View style={[styles.part, { backgroundColor: colors.accentFill }]}>
            <Text center size="small" color="onFill">
              {t('coupons.proof.now')}
            </Text>
            <Text
              bold
              center
              size="figure"
              color="onFill"
              role="timer"
              maxFontSizeMultiplier={1.3}
              style={styles.digits}
            >
              {when(time, 'clock')}
            </Text>
            <Text center color="onFill" style={styles.digits}>
              {t('coupons.proof.since', { minutes: Math.floor(elapsed / 60), seconds: elapsed % 60 })}
            </Text>
          </View>
          <View style={[styles.part, styles.facts]}>
            <Text bold accessibilityLanguage="ja">
              {FOR_THE_CLERK}
            </Text>
            {shops.length > 0 && <Fact label={t('coupons.proof.shop')} lines={shops} />}
            <Fact
              label={t('coupons.proof.usedAt')}
              lines={[`${when(redeemedAt, 'date')} ${when(redeemedAt, 'clock')}`]}
            />
          </View>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: space.lg, paddingVertical: space.md },
  facts: { gap: space.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
