import { type Route, TRAVEL_MODES, type TravelMode } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, typeScale } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useColors } from '@/hooks/useTheme';
import { OVER_MAP } from './textScale';

export function ModeTabs({ plan }: { plan: RoutePlan }): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {TRAVEL_MODES.map((mode) => (
        <ModeTab key={mode} mode={mode} plan={plan} />
      ))}
    </View>
  );
}

function totalOf(
  { results, parking }: RoutePlan,
  mode: TravelMode,
): Pick<Route, 'durationSec' | 'distanceM'> | undefined {
  if (mode === 'walk' || !parking?.chosen) return results[mode].route;
  const { drive, walk } = parking;
  // Each leg is shown rounded up, and the total must add up to what is shown.
  const minutes = Math.ceil(drive.durationSec / 60) + Math.ceil(walk.durationSec / 60);
  return { durationSec: 60 * minutes, distanceM: drive.distanceM + walk.distanceM };
}

function ModeTab({ mode, plan }: { mode: TravelMode; plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const selected = plan.mode === mode;
  const result = plan.results[mode];
  const total = totalOf(plan, mode);
  const figures = total && [format.duration(total.durationSec), format.distance(total.distanceM)];
  const failure =
    result.status === 'failed' &&
    t(result.failure === 'offline' ? 'common.needsConnection' : 'route.unavailable');
  const label = t(`route.mode.${mode}`);
  const look = selected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={[label, ...(figures ?? [failure || t('common.loading')])].join(', ')}
      onPress={() => plan.setMode(mode)}
      style={[styles.tab, look]}
    >
      <View style={styles.name}>
        <Icon name={mode} size={16} color={selected ? 'accent' : 'textSecondary'} />
        <Text {...OVER_MAP} bold size="small" color={selected ? 'accentText' : 'textSecondary'}>
          {label}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures && (
          <>
            <Text {...OVER_MAP} bold size="title">
              {figures[0]}
            </Text>
            <Text {...OVER_MAP} size="small" color="textSecondary">
              {figures[1]}
            </Text>
          </>
        )}
        {!figures && failure && (
          <Text {...OVER_MAP} bold size="small" color="textSecondary" style={styles.failure}>
            {failure}
          </Text>
        )}
        {!figures && !failure && <View style={[styles.skeleton, { backgroundColor: colors.border }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figures: {
    minHeight: typeScale.title.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  failure: { flexShrink: 1, marginTop: space.xs },
  skeleton: { width: '70%', height: space.lg, marginTop: space.sm, borderRadius: radius.sm },
});
