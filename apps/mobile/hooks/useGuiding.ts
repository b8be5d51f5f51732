import { markerOf } from '@city-guide/core/guidance';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/dialogStore';
import { runTrip } from '@/stores/tripRunner';
import { runSimulation } from '@/stores/tripSimulation';
import { endTrip, useTrip } from '@/stores/tripStore';

function simulateFromHere(): (() => void) | undefined {
  const { trip, guidance } = useTrip.getState();
  const here = (guidance && markerOf(guidance)) ?? trip?.legs[0].from;
  return here && runSimulation(here);
}

/** Runs the current trip while mounted. Leaving the screen ends it, after asking. */
export function useGuiding(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const simulating = useTrip(({ simulation }) => simulation !== 'off');
  // The simulation goes first, so that the engine never sees a real position that is far away.
  useEffect(() => (simulating ? simulateFromHere() : undefined), [simulating]);
  useEffect(runTrip, []);

  usePreventRemove(true, async ({ data }) => {
    const { trip, guidance } = useTrip.getState();
    const finished = !trip || (guidance?.ending && trip.legs.length === 1);
    const question = {
      title: t('guidance.leave.title'),
      confirmLabel: t('guidance.end'),
      cancelLabel: t('guidance.leave.stay'),
    };
    if (!finished && !(await confirm(question))) return;
    navigation.dispatch(data.action);
    endTrip();
  });
}
