import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { optIn, optOut, usePush } from '@/stores/pushStore';
import { useSettings } from '@/stores/settingsStore';
import { openSystemSettings } from '@/utils/systemSettings';
import { showNotSaved } from '@/utils/showNotSaved';

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation();
  const optedIn = useSettings((settings) => settings.notifications);
  const blocked = usePush((push) => push.blocked);
  return (
    <>
      <Card rows>
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.push.label')}
          detail={t('settings.push.detail')}
          value={optedIn}
          onChange={(on) => void (on ? optIn() : optOut()).catch(showNotSaved)}
        />
      </Card>
      {blocked && (
        <Banner
          icon="notifications-off-outline"
          tone="danger"
          text={t('settings.push.blocked')}
          action={{ label: t('common.openSettings'), onPress: () => void openSystemSettings() }}
        />
      )}
    </>
  );
}
