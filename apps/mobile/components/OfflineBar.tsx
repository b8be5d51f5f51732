import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useContent } from '@/stores/contentStore';
import { Banner } from './Banner';

export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const { when } = useFormat();
  const offline = useIsOffline();
  const syncedAt = useContent((state) => state.syncedAt);
  if (!offline || syncedAt === null) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      text={t('common.offline', { time: when(syncedAt, 'dateTime') })}
      maxFontSizeMultiplier={1.5}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 0, paddingHorizontal: space.lg },
});
