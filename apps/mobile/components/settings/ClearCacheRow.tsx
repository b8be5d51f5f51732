import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { useIsOffline } from '@/hooks/useCityContent';
import { clearContentCache, syncContent } from '@/stores/contentStore';
import { confirm } from '@/stores/dialogStore';
import { clearRouteCache } from '@/stores/routeCache';
import { reportError } from '@/utils/reportError';
import { showToast } from '@/utils/toast';

const clearCaches = (): Promise<unknown> =>
  Promise.all([clearContentCache(), clearRouteCache(), Image.clearDiskCache(), Image.clearMemoryCache()]);

export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const offline = useIsOffline();

  async function clear(): Promise<void> {
    const confirmed = await confirm({
      title: t('settings.cache.title'),
      message: t('settings.cache.message') + (offline ? `\n\n${t('settings.cache.offline')}` : ''),
      confirmLabel: t('settings.cache.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    try {
      await clearCaches();
      showToast(t('settings.cache.done'));
    } catch (error) {
      reportError(error);
      showToast(t('settings.cache.failed'), { tone: 'error' });
    }
    await syncContent();
  }

  return <Row icon="trash-outline" label={t('settings.cache.label')} onPress={() => void clear()} />;
}
