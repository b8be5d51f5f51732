import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

interface MapNoticeProps {
  top: number;
  bottom: number;
  /** Without it, this build has no map at all. */
  onRetry?: () => void;
}

/** Small enough for the strip between a search bar and a sheet. */
export function MapNotice({ top, bottom, onRetry }: MapNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={{ marginTop: top, marginBottom: bottom }} contentContainerStyle={styles.content}>
      <Text bold>{t(onRetry ? 'map.failed' : 'map.noToken')}</Text>
      <Text size="small" color="textSecondary">
        {t('map.stillWorks')}
      </Text>
      {onRetry && <Button small kind="tinted" icon="refresh" label={t('map.reload')} onPress={onRetry} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
});
