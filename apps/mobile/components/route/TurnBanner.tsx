import {
  beelineTo,
  type Guidance,
  type GuideStep,
  markerOf,
  progressOf,
  roundedM,
} from '@city-guide/core/guidance';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/Icon';
import { Text, type TextProps } from '@/components/Text';
import { type ColorName, radius, shadow, size, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { useTrip } from '@/stores/tripStore';
import { actionOf, detailOf, directionName } from '@/utils/instructions';
import { ManeuverIcon } from './ManeuverIcon';
import { OVER_MAP } from './textScale';

function nextTurn(guidance: Guidance | null): { step: GuideStep; then?: GuideStep; metres: number } | null {
  // Until the first fix nothing says that the traveller is off the route.
  if (!guidance || (guidance.estimate && guidance.tracking.phase !== 'following')) return null;
  const { step, then, toStepM } = progressOf(guidance);
  return { step, then, metres: roundedM(toStepM) };
}

/** The next turn. It is drawn again only when its words or its rounded distance change. */
export function TurnBanner(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { distance } = useFormat();
  const turn = useTrip(useShallow(({ guidance }) => nextTurn(guidance)));
  if (!turn) return <AwayBanner />;

  const { step, then, metres } = turn;
  const detail = detailOf(t, step);
  const line = { color: 'onFill', ...OVER_MAP } satisfies TextProps;
  return (
    <>
      <BannerCard fill="accentFill" icon={<ManeuverIcon step={step} size={size.row} color="onFill" />}>
        <Text {...line} bold size="figure">
          {distance(metres)}
        </Text>
        <Text {...line} bold size="heading" role="heading" aria-live="polite">
          {actionOf(t, step)}
        </Text>
        {detail && (
          <Text {...line} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </BannerCard>
      {then && (
        <View
          accessible
          aria-label={`${t('guidance.then')} ${actionOf(t, then)}`}
          role="note"
          style={[styles.then, shadow, { backgroundColor: colors.inverse }]}
        >
          <Text bold color="onInverse" {...OVER_MAP}>
            {t('guidance.then')}
          </Text>
          <ManeuverIcon step={then} size={space.xxl} color="onInverse" />
        </View>
      )}
    </>
  );
}

function AwayBanner(): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const off = useTrip(({ guidance }) => guidance?.tracking.phase === 'off');
  const rerouting = useTrip((trip) => trip.rerouting);
  const asking = rerouting === 'asking';
  const way = useTrip(({ guidance }) => {
    const beeline = guidance && beelineTo(guidance, 'route');
    return (
      beeline &&
      t('guidance.beeline', {
        distance: distance(roundedM(beeline.distanceM)),
        direction: directionName(t, beeline.bearingDeg),
      })
    );
  });
  return (
    <BannerCard fill="inverse" icon={<WayToRoute />}>
      <Text bold size="title" color="onInverse" role="heading" aria-live="polite" {...OVER_MAP}>
        {t(off && asking ? 'guidance.offRoute' : 'guidance.headToRoute')}
      </Text>
      <Text color="onInverse" {...OVER_MAP}>
        {asking ? t('guidance.rerouting') : way}
      </Text>
      {rerouting === 'failed' && (
        <Text size="small" color="onInverse" aria-live="polite" {...OVER_MAP}>
          {t('guidance.rerouteFailed')}
        </Text>
      )}
    </BannerCard>
  );
}

/** Points at the route as the traveller is facing, which is also how the map is turned. */
function WayToRoute(): ReactElement {
  const turnDeg = useTrip(({ guidance }) => {
    const beeline = guidance && beelineTo(guidance, 'route');
    const headingDeg = guidance && markerOf(guidance)?.headingDeg;
    return beeline && typeof headingDeg === 'number' ? Math.round(beeline.bearingDeg - headingDeg) : null;
  });
  return (
    <View style={{ transform: [{ rotate: `${turnDeg ?? 0}deg` }] }}>
      <Icon name={turnDeg === null ? 'compass-outline' : 'arrow-up'} size={size.touch} color="onInverse" />
    </View>
  );
}

function BannerCard({
  fill,
  icon,
  children,
}: {
  fill: ColorName;
  icon: ReactNode;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <View testID="turn-banner" style={[styles.card, shadow, { backgroundColor: colors[fill] }]}>
      {icon}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 2 * size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.xl,
  },
  texts: { flex: 1 },
  then: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
