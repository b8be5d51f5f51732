import { formatInCity } from '@city-guide/core/format';
import { SECOND_MS } from '@city-guide/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { Bilingual, ClerkText } from './ClerkText';
import { MovingBand } from './MovingBand';

const wholeSeconds = (ms: number): number => Math.floor(ms / SECOND_MS);

/** What a screenshot cannot imitate. The date is there because an offline phone can be set to another day. */
export function LiveClock({ time, usedAt }: { time: number; usedAt: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { when, utcOffset } = useFormat();
  const elapsed = Math.max(0, wholeSeconds(time) - wholeSeconds(usedAt));
  const since = { minutes: Math.floor(elapsed / 60), seconds: elapsed % 60 };
  return (
    <View style={{ backgroundColor: colors.accentFill }}>
      <MovingBand />
      <View style={styles.face}>
        <ClerkText bold color="onFill" accessibilityLanguage="ja">
          {t('coupons.proof.now', { lng: 'ja', day: formatInCity(time, 'day', 'ja', utcOffset) })}
        </ClerkText>
        <ClerkText
          bold
          size="clock"
          color="onFill"
          role="timer"
          maxFontSizeMultiplier={1}
          style={styles.digits}
        >
          {when(time, 'clock')}
        </ClerkText>
        <Bilingual
          size="heading"
          color="onFill"
          ja={t('coupons.proof.since', { ...since, lng: 'ja' })}
          own={t('coupons.proof.since', since)}
          style={styles.digits}
        />
      </View>
      <MovingBand />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
