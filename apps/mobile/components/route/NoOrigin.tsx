import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import type { RouteOrigin } from '@/hooks/useRouteOrigin';
import { useColors } from '@/hooks/useTheme';
import { openSystemSettings } from '@/utils/systemSettings';

/** Why there is nowhere to plan from, and what to do about it. */
export function NoOrigin({ origin }: { origin: RouteOrigin }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { local } = useFormat();
  const city = useCity();
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false}>
      {origin.status === 'locating' && (
        <View style={styles.waiting}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Text color="textSecondary">{t('route.locating')}</Text>
        </View>
      )}
      {origin.status === 'denied' && (
        <EmptyState
          icon="location-outline"
          title={t('route.denied.title')}
          hint={t('route.denied.hint')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {origin.status === 'silent' && (
        <EmptyState
          icon="locate-outline"
          title={t('route.silent.title')}
          hint={t('route.silent.hint')}
          action={{ label: t('common.retry'), onPress: origin.act }}
        />
      )}
      {origin.status === 'outside' && city && (
        <EmptyState
          icon="train-outline"
          title={t('route.outside.title', { city: local(city.name.ja, city.name.en) })}
          hint={t('route.outside.hint')}
          action={{
            label: t('route.outside.action', { name: local(city.start.name.ja, city.start.name.en) }),
            onPress: origin.act,
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: 'center', gap: space.sm, padding: space.xxxl },
});
