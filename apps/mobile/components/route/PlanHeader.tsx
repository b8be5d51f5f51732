import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { BackButton } from '@/components/Header';
import { Text } from '@/components/Text';
import { radius, shadow, size, space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import type { RouteTarget } from '@/hooks/useRouteTarget';
import { useColors } from '@/hooks/useTheme';
import { useLocation } from '@/stores/locationStore';
import { beginTrip } from '@/stores/tripStore';
import { OVER_MAP } from './textScale';

export function PlanHeader({
  target,
  plan: { origin, trip },
}: {
  target: RouteTarget;
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { local } = useFormat();
  const city = useCity();
  const simulated = useLocation((location) => location.simulated);
  const startName = local(city?.start.name.ja ?? '', city?.start.name.en);
  const elsewhere = origin.status === 'cityStart' ? startName : target.tour?.previous?.name;
  const here = simulated ? t('route.fromSimulated', { name: startName }) : t('route.fromHere');
  return (
    <>
      <View style={[styles.card, shadow, { backgroundColor: colors.card }]}>
        <BackButton />
        <View style={styles.texts}>
          <Text bold role="heading" size="heading" numberOfLines={1} {...OVER_MAP}>
            {target.name}
          </Text>
          <Text size="caption" color="textSecondary" numberOfLines={1} {...OVER_MAP}>
            {elsewhere ? t('route.from', { name: elsewhere }) : here}
          </Text>
        </View>
      </View>
      <View style={styles.controls}>
        {city?.sample && trip && (
          <Chip onMap icon="play" label={t('guidance.simulate')} onPress={() => beginTrip(trip, true)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    borderRadius: radius.md,
  },
  texts: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
  // The map's buttons share this row.
  controls: {
    minHeight: size.touch,
    alignItems: 'flex-start',
    marginRight: 2 * size.touch + space.md,
    pointerEvents: 'box-none',
  },
});
