import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';

interface MapNoticeProps {
  top: number;
  bottom: number;
  /** Without it, this build has no map at all. */
  onRetry?: () => void;
}

export function MapNotice({ top, bottom, onRetry }: MapNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={{ marginTop: top, marginBottom: bottom }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="map-outline"
        title={t(onRetry ? 'map.failed' : 'map.noToken')}
        hint={t('map.stillWorks')}
        action={onRetry && { label: t('map.reload'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
