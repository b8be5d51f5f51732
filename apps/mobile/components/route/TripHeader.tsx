import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { BackButton } from '@/components/Header';
import { shadow } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useLocation } from '@/stores/locationStore';
import { simulateTrip, takeWrongTurn } from '@/stores/tripSimulation';
import { useTrip } from '@/stores/tripStore';
import { openSystemSettings } from '@/utils/systemSettings';
import { TurnBanner } from './TurnBanner';

export function TripHeader(): ReactElement {
  const { t } = useTranslation();
  const sample = useCity()?.sample;
  const ended = useTrip(({ guidance }) => Boolean(guidance?.ending));
  const signal = useTrip((trip) => trip.signal);
  const simulation = useTrip((trip) => trip.simulation);
  const denied = useLocation(({ permission }) => permission === 'denied');

  if (ended) return <BackButton floating />;
  return (
    <>
      <TurnBanner />
      {signal !== 'good' && (
        <Banner
          tone="danger"
          icon="warning-outline"
          text={t(`guidance.signal.${denied ? 'denied' : signal}`)}
          action={denied ? { label: t('common.openSettings'), onPress: openSystemSettings } : undefined}
          style={shadow}
        />
      )}
      {sample && !denied && simulation !== 'straying' && (
        <View style={styles.chips}>
          {simulation === 'off' ? (
            <Chip onMap icon="play" label={t('guidance.simulate')} onPress={simulateTrip} />
          ) : (
            <Chip onMap icon="shuffle" label={t('guidance.wrongTurn')} onPress={takeWrongTurn} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { alignSelf: 'flex-start' },
});
