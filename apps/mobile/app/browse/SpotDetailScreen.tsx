import { isVisible } from '@city-guide/core/spots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FavoriteButton } from '@/components/library/FavoriteButton';
import { SpotLibrarySection } from '@/components/library/SpotLibrarySection';
import { useMapAhead } from '@/components/map/useMapAhead';
import { SpotCoupons } from '@/components/notices/SpotCoupons';
import { Screen } from '@/components/Screen';
import { Gallery } from '@/components/spots/Gallery';
import { MissingSpot } from '@/components/spots/MissingSpot';
import { ParkingSections } from '@/components/spots/ParkingSections';
import { ShareButton } from '@/components/spots/ShareButton';
import { ShelterHazards } from '@/components/spots/ShelterHazards';
import { SpotFacts } from '@/components/spots/SpotFacts';
import { SpotHeading } from '@/components/spots/SpotHeading';
import { useSpotsById } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useVisibleSpots';

export function SpotDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { utcOffset } = useFormat();
  const today = useToday();
  const spot = useSpotsById().get(route.params.id);
  useMapAhead();

  if (!spot || !isVisible(spot, today, utcOffset))
    return (
      <Screen title={t('spot.title')} layout="detail">
        <MissingSpot key={route.params.id} ended={spot?.published ?? false} />
      </Screen>
    );
  return (
    <Screen
      key={spot.id}
      title={t(`common.category.${spot.category}`)}
      layout="detail"
      actions={
        <>
          <ShareButton spot={spot} />
          <FavoriteButton spot={spot} />
        </>
      }
      footer={
        <Button
          icon="navigate"
          label={t('common.route')}
          onPress={() => navigation.navigate('Route', { spotId: spot.id })}
          style={styles.route}
        />
      }
    >
      <Gallery spot={spot} />
      <SpotHeading spot={spot} />
      {spot.category === 'shelter' && <ShelterHazards spot={spot} />}
      <SpotCoupons spot={spot} />
      <SpotFacts spot={spot} />
      <ParkingSections spot={spot} />
      <SpotLibrarySection spot={spot} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
});
