import { LANGUAGES } from '@city-guide/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { AccountCard } from '@/components/settings/AccountCard';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { ClearCacheRow } from '@/components/settings/ClearCacheRow';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { APP_VERSION } from '@/constants/config';
import { useCity } from '@/hooks/useCityContent';
import { THEME_CHOICES, useSettings } from '@/stores/settingsStore';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = useSettings();
  const city = useCity();
  const credits = [...(city?.sample ? [t('settings.sample')] : []), ...(city?.attribution ?? [])].join('\n');
  return (
    <Screen title={t('common.tabs.Settings')} tab>
      <AccountCard />
      <NotificationsCard />
      <Card rows>
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          value={language ?? 'system'}
          onChange={(choice) => useSettings.setState({ language: choice === 'system' ? null : choice })}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.theme')}
          choices={THEME_CHOICES}
          value={theme}
          onChange={(choice) => useSettings.setState({ theme: choice })}
        />
        <ClearCacheRow />
      </Card>
      <Card rows>
        <Row icon="information-circle-outline" label={t('settings.version')} detail={APP_VERSION} />
        {credits ? <Row icon="document-text-outline" label={t('settings.credits')} detail={credits} /> : null}
      </Card>
    </Screen>
  );
}
