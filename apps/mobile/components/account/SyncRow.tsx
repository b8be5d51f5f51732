import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { useConnection } from '@/stores/connectionStore';
import { syncNow, useSyncStatus } from '@/stores/syncStore';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { when } = useFormat();
  const colors = useColors();
  const online = useConnection((connection) => connection.online);
  const { lastSyncAt, pending, refused, syncing, failed } = useSyncStatus();
  const lines = [
    lastSyncAt === null
      ? t('account.sync.never')
      : t('account.sync.last', { time: when(lastSyncAt, 'dayTime') }),
    pending > refused && t('account.sync.pending', { count: pending - refused }),
    online ? failed && t('account.sync.failed') : t('common.needsConnection'),
  ];
  return (
    <Row
      icon="sync-outline"
      label={t('account.sync.now')}
      detail={lines.filter(Boolean).join('\n')}
      aria-busy={syncing}
      trailing={syncing ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
      onPress={() => void syncNow()}
    />
  );
}
