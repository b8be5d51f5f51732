import { progressOf, roundedM } from '@city-guide/core/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useGuiding } from '@/hooks/useGuiding';
import { useNow } from '@/hooks/useNow';
import { useStayAwake } from '@/hooks/useStayAwake';
import type { Trip } from '@/stores/savedTrip';
import { endTrip, useTrip } from '@/stores/tripStore';
import { ArrivalPanel } from './ArrivalPanel';
import { StepsButton } from './StepsButton';
import { OVER_MAP } from './textScale';
import { nextLegs } from './tripMap';

export function TripPanel({ trip }: { trip: Trip }): ReactElement {
  const ending = useTrip(({ guidance }) => guidance?.ending);
  useGuiding();
  return ending ? <ArrivalPanel trip={trip} ending={ending} /> : <OnTheWay trip={trip} />;
}

function OnTheWay({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const nextStep = useTrip(({ guidance }) => guidance?.nextStep);
  useStayAwake();
  return (
    <View style={styles.bar}>
      <WhatIsLeft trip={trip} />
      <StepsButton legs={nextLegs(trip.legs)} firstStep={nextStep} />
      <Button small kind="secondary" label={t('guidance.end')} onPress={endTrip} />
    </View>
  );
}

function WhatIsLeft({ trip: { legs, stopsBefore, goal } }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const minutes = useTrip(({ guidance }) =>
    guidance ? Math.ceil(progressOf(guidance).secondsLeft / 60) : 0,
  );
  const metres = useTrip(({ guidance }) => (guidance ? roundedM(progressOf(guidance).leftM) : 0));
  const { name } = legs[0];
  return (
    <View style={styles.left}>
      <Text bold size="display" color="accentText" {...OVER_MAP}>
        {format.duration(60 * minutes)}
      </Text>
      <Text {...OVER_MAP}>
        {t('guidance.left', {
          distance: format.distance(metres),
          time: format.when(now + 60_000 * minutes, 'time'),
        })}
      </Text>
      <Text size="small" color="textSecondary" numberOfLines={1} {...OVER_MAP}>
        {goal.myRouteId
          ? t('guidance.stopCount', { number: stopsBefore + 1, total: stopsBefore + legs.length, name })
          : name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  left: { flex: 1 },
});
