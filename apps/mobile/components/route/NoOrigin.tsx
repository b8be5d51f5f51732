import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import type { RouteOrigin } from '@/hooks/useRouteOrigin';
import { useColors } from '@/hooks/useTheme';
import { openSystemSettings } from '@/utils/systemSettings';
import { PanelBody } from './PanelBody';
import { PanelNote } from './PanelNote';

/** Why there is nowhere to plan from, and what to do about it. */
export function NoOrigin({ origin }: { origin: RouteOrigin }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { local } = useFormat();
  const city = useCity();
  if (origin.status === 'denied')
    return (
      <Reason
        icon="location-outline"
        title={t('route.denied.title')}
        hint={t('route.denied.hint')}
        action={t('common.openSettings')}
        onPress={openSystemSettings}
      />
    );
  if (origin.status === 'silent')
    return (
      <Reason
        icon="locate-outline"
        title={t('route.silent.title')}
        hint={t('route.silent.hint')}
        action={t('common.retry')}
        onPress={origin.act}
      />
    );
  if (origin.status === 'outside' && city)
    return (
      <Reason
        icon="train-outline"
        title={t('route.outside.title', { city: local(city.name.ja, city.name.en) })}
        hint={t('route.outside.hint')}
        action={t('route.outside.action', { name: local(city.start.name.ja, city.start.name.en) })}
        onPress={origin.act}
      />
    );
  return (
    <View style={styles.waiting}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text color="textSecondary">{t('route.locating')}</Text>
    </View>
  );
}

interface ReasonProps {
  icon: IconName;
  title: string;
  hint: string;
  action: string;
  onPress: () => void;
}

function Reason({ icon, title, hint, action, onPress }: ReasonProps): ReactElement {
  return (
    <PanelBody buttons={<Button label={action} onPress={onPress} style={styles.action} />}>
      <PanelNote icon={icon} title={title} detail={hint} />
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  waiting: { alignItems: 'center', gap: space.sm, padding: space.xxxl },
});
