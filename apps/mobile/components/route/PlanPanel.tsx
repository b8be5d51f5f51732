import { distanceM, toLatLng } from '@city-guide/core/geo';
import { ARRIVED_WITHIN_M, USABLE_ACCURACY_M } from '@city-guide/core/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/SwitchRow';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import type { RouteTarget } from '@/hooks/useRouteTarget';
import { useLocation } from '@/stores/locationStore';
import { useRoutePreferences } from '@/stores/routePreferences';
import { beginTrip } from '@/stores/tripStore';
import { LeaveButton } from './LeaveButton';
import { ModeTabs } from './ModeTabs';
import { NoOrigin } from './NoOrigin';
import { PanelBody } from './PanelBody';
import { PanelNote } from './PanelNote';
import { ParkAndWalkOffer } from './ParkAndWalkOffer';
import { ShelterDirection } from './ShelterDirection';
import { StepsButton } from './StepsButton';
import { nextLegs } from './tripMap';

interface PlanPanelProps {
  target: RouteTarget;
  plan: RoutePlan;
}

export function PlanPanel({ target, plan }: PlanPanelProps): ReactElement {
  const { t } = useTranslation();
  const { origin, trip } = plan;
  const there = useLocation(
    ({ position }) =>
      position !== null &&
      (position.accuracyM ?? 0) <= USABLE_ACCURACY_M &&
      [target.to, target.spot ?? target.to].some((place) => distanceM(position, place) <= ARRIVED_WITHIN_M),
  );
  const arrived = there && !target.tour;

  if (!origin.point) return <NoOrigin origin={origin} />;
  const buttons = arrived ? (
    <LeaveButton spotId={target.spot?.id} />
  ) : (
    trip && (
      <>
        <StepsButton legs={nextLegs(trip.legs)} alone={origin.status === 'cityStart'} />
        {origin.status !== 'cityStart' && (
          <Button
            icon="navigate"
            label={t('route.start')}
            onPress={() => beginTrip(trip)}
            style={styles.start}
          />
        )}
      </>
    )
  );
  return (
    <PanelBody buttons={buttons}>
      {arrived && <PanelNote icon="checkmark" title={t('guidance.arrived')} detail={target.name} />}
      <ModeTabs plan={plan} />
      {!arrived && <ModeDetails target={target} plan={plan} />}
    </PanelBody>
  );
}

function ModeDetails({ target, plan: { mode, results, parking, trip } }: PlanPanelProps): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const stepFree = useRoutePreferences((preferences) => preferences.stepFree);
  const result = results[mode];
  const end = trip && nextLegs(trip.legs).at(-1)!.route?.geometry.coordinates.at(-1);
  const shortM = end ? distanceM(toLatLng(end), target.to) : 0;
  const failed = result.status === 'failed' && !trip ? result : null;
  const mayPass = failed?.failure === 'offline' || failed?.failure === 'unavailable';
  return (
    <>
      {failed && target.spot?.category === 'shelter' && <ShelterDirection to={target.to} />}
      {failed && (
        <Banner
          icon={failed.failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          text={t(`route.failure.${failed.failure}`)}
          action={mayPass ? { label: t('common.retry'), onPress: failed.retry } : undefined}
        />
      )}
      {shortM > ARRIVED_WITHIN_M && (
        <Banner
          icon="information-circle-outline"
          text={t('route.endsShort', { distance: distance(shortM) })}
        />
      )}
      {mode === 'car' && parking && <ParkAndWalkOffer {...parking} />}
      {mode === 'walk' && (
        <SwitchRow
          icon="accessibility-outline"
          label={t('route.stepFree')}
          value={stepFree}
          onChange={(value) => useRoutePreferences.setState({ stepFree: value })}
          style={styles.option}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { flex: 1 },
  option: { minHeight: size.touch, paddingHorizontal: 0, paddingVertical: 0 },
});
