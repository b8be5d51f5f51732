import type { CouponUse, Proof } from '@city-guide/core/coupons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useColors } from '@/hooks/useTheme';
import { Bilingual, ClerkText } from './ClerkText';
import { LiveClock } from './LiveClock';

/** The clerk reads Japanese, whatever language the visitor has chosen. */
const JAPANESE = { lng: 'ja' };

/** A longer code would break in two on a narrow phone. */
const LONGEST_LARGE_CODE = 10;

interface ProofCardProps {
  use: CouponUse;
  proof: Proof;
  time: number;
}

export function ProofCard({ use: { title, redeemedAt }, proof, time }: ProofCardProps): ReactElement {
  useStayAwake();
  const { t } = useTranslation();
  const { when, local } = useFormat();
  const { shops, moreShops, code, terms } = proof;
  const more = moreShops > 0 ? [t('coupons.proof.moreShops', { ...JAPANESE, more: moreShops })] : [];
  const usedAt = [...new Set([t('coupons.proof.usedAt', JAPANESE), t('coupons.proof.usedAt')])].join(' / ');
  return (
    <Card rows>
      <View>
        <LiveClock time={time} usedAt={Date.parse(redeemedAt)} />
        <View style={styles.part}>
          {code ? <Code code={code} /> : null}
          <View>{title && <Bilingual size="heading" ja={title.ja} own={local(title.ja, title.en)} />}</View>
          {shops.length > 0 && (
            <ClerkText accessibilityLanguage="ja">
              {[...shops.map(({ ja }) => ja), ...more].join('、')}
            </ClerkText>
          )}
        </View>
      </View>
      <View style={styles.part}>
        <ClerkText bold center={false} accessibilityLanguage="ja">
          {t('coupons.proof.check', JAPANESE)}
        </ClerkText>
        <Fact label={usedAt} value={`${when(redeemedAt, 'date')} ${when(redeemedAt, 'clock')}`} />
        {terms ? <Fact label={t('coupons.terms', JAPANESE)} value={terms} /> : null}
      </View>
    </Card>
  );
}

function Code({ code }: { code: string }): ReactElement {
  const colors = useColors();
  const size = code.length > LONGEST_LARGE_CODE ? 'display' : 'figure';
  return (
    <View style={[styles.code, { backgroundColor: colors.accentTint, borderColor: colors.accent }]}>
      <ClerkText bold size={size} maxFontSizeMultiplier={1}>
        {code}
      </ClerkText>
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text size="small" color="textSecondary">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { padding: space.md, gap: space.sm },
  code: { padding: space.xs, borderRadius: radius.md, borderWidth: 1, borderStyle: 'dashed' },
});
