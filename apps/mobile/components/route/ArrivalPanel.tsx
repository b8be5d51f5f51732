import { beelineTo, type Ending, roundedM } from '@city-guide/core/guidance';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Trip } from '@/stores/savedTrip';
import { continueTrip } from '@/stores/tripRunner';
import { endTrip, useTrip } from '@/stores/tripStore';
import { directionName } from '@/utils/instructions';
import { showToast } from '@/utils/toast';
import { LeaveButton } from './LeaveButton';
import { PanelBody } from './PanelBody';
import { PanelNote } from './PanelNote';
import { TicketRule } from './ParkAndWalkOffer';

export function ArrivalPanel({ trip, ending }: { trip: Trip; ending: Ending }): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const [{ name, spotId, parks }, next] = trip.legs;
  const remains = useTrip(({ guidance }) => {
    const beeline = guidance && ending === 'routeEnded' && beelineTo(guidance, 'destination');
    if (!beeline) return name;
    return t('guidance.remains', {
      name,
      distance: distance(roundedM(beeline.distanceM)),
      direction: directionName(t, beeline.bearingDeg),
    });
  });

  const goOn = async (): Promise<void> => {
    setBusy(true);
    await continueTrip().catch(() => showToast(t('guidance.legFailed'), { tone: 'error' }));
    setBusy(false);
  };

  const buttons = next ? (
    <>
      <Button kind="secondary" label={t('guidance.end')} onPress={endTrip} />
      <Button
        icon={next.mode}
        busy={busy}
        label={t(parks ? 'guidance.onFoot' : 'guidance.next')}
        aria-label={parks ? t('guidance.onFoot') : t('guidance.nextStop', { name: next.name })}
        onPress={goOn}
        style={styles.next}
      />
    </>
  ) : (
    <LeaveButton spotId={spotId} />
  );
  return (
    <PanelBody buttons={buttons}>
      <PanelNote
        icon={ending === 'arrived' ? 'checkmark' : 'flag'}
        title={t(`guidance.${ending}`)}
        detail={remains}
      />
      {parks && <TicketRule />}
      {next && spotId && (
        <Button
          small
          kind="tinted"
          label={t('guidance.stopDetails')}
          onPress={() => navigation.navigate('SpotDetail', { id: spotId })}
        />
      )}
      {next && !parks && (
        <Text size="small" color="textSecondary">
          {t('guidance.nextStop', { name: next.name })}
        </Text>
      )}
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  next: { flex: 1 },
});
