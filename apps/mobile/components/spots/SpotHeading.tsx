import { parkingRole } from '@city-guide/core/spots';
import type { Spot } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { RoutePreview } from '@/components/route/RoutePreview';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useDistanceTo } from '@/hooks/useDistanceTo';
import { useFormat } from '@/hooks/useFormat';
import { EventTag } from './EventTag';

export function SpotHeading({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const { local, language } = useFormat();
  const distance = useDistanceTo(spot);
  const invented = useCity()?.sample && spot.category === 'shelter';
  const name = local(spot.name, spot.nameEn);
  const otherName = language === 'en' ? spot.name : spot.nameEn;
  const description = local(spot.description, spot.descriptionEn);
  return (
    <View style={styles.box}>
      <View>
        <Text bold selectable size="display" role="heading">
          {name}
        </Text>
        {otherName && otherName !== name ? (
          // In English this is what a visitor shows to a driver, so it is large.
          <Text selectable size={language === 'en' ? 'title' : 'body'} color="textSecondary">
            {otherName}
          </Text>
        ) : null}
      </View>
      <View style={styles.tags}>
        <Tag icon={CATEGORY_LOOKS[spot.category].icon} label={t(`spot.kind.${spot.category}`)} />
        <EventTag spot={spot} />
        {parkingRole(spot) === 'issuing_shop' && (
          <Tag tone="info" icon="car" label={t('spot.parking.badge')} />
        )}
        {distance && (
          <Text size="small" color="textSecondary">
            {t('spot.straightLine', { distance })}
          </Text>
        )}
      </View>
      {invented && <Banner tone="danger" icon="warning" text={t('spot.shelter.inventedHint')} />}
      <RoutePreview spot={spot} />
      {description ? <Text selectable>{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.lg, gap: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
