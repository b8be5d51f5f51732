import { travelModeSchema, type TravelMode } from '@city-guide/core/wire';
import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingContent } from '@/components/AwaitingContent';
import { EmptyState } from '@/components/EmptyState';
import { PlanHeader } from '@/components/route/PlanHeader';
import { PlanPanel } from '@/components/route/PlanPanel';
import { RouteStage } from '@/components/route/RouteStage';
import { TripHeader } from '@/components/route/TripHeader';
import { TripPanel } from '@/components/route/TripPanel';
import { Screen } from '@/components/Screen';
import { useRoutePlan } from '@/hooks/useRoutePlan';
import { useRouteTarget } from '@/hooks/useRouteTarget';
import { type Goal, isSameGoal } from '@/stores/savedTrip';
import { beginTrip, useTrip } from '@/stores/tripStore';

type Params = Goal & {
  mode?: TravelMode;
  /** Of a my route, counted from 0: the way from that stop to the next. */
  leg?: number;
  /** Begins guidance as soon as there is a route. */
  start?: boolean;
};

export function RouteScreen({ route: { params = {} } }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode, leg, start, ...goal } = params;
  const found = useRouteTarget({ ...goal, leg });
  const target = typeof found === 'string' ? null : found;
  const trip = useTrip((state) => (state.trip && isSameGoal(state.trip.goal, goal) ? state.trip : null));
  const plan = useRoutePlan(goal, target, travelModeSchema.safeParse(mode).data, useIsFocused() && !trip);

  const autoStarted = start && plan.origin.status === 'here' ? plan.trip : null;
  useEffect(() => {
    if (autoStarted) beginTrip(autoStarted);
    if (start && (autoStarted || trip)) navigation.setParams({ start: undefined } as never);
  }, [autoStarted, start, trip, navigation]);

  // So that ending a my route halfway leaves its current leg on the screen, ready to be started again.
  const currentLeg = goal.myRouteId && trip?.stopsBefore ? trip.stopsBefore - 1 : leg;
  useEffect(() => {
    if (currentLeg !== leg) navigation.setParams({ leg: currentLeg } as never);
  }, [currentLeg, leg, navigation]);

  if (trip)
    return <RouteStage guiding legs={trip.legs} header={<TripHeader />} panel={<TripPanel trip={trip} />} />;
  if (target) {
    return (
      <RouteStage
        legs={plan.trip?.legs ?? [{ ...target, from: plan.origin.point ?? target.to, mode: plan.mode }]}
        header={<PlanHeader target={target} plan={plan} />}
        panel={<PlanPanel target={target} plan={plan} />}
      />
    );
  }
  return (
    <Screen title={t('common.route')}>
      {found === 'loading' ? (
        <AwaitingContent />
      ) : (
        <EmptyState icon="location-outline" title={t('route.gone.title')} hint={t('route.gone.hint')} />
      )}
    </Screen>
  );
}
