import type { LatLng } from '@city-guide/core/geo';
import { isSpot, parkingRole, type Place, placeName } from '@city-guide/core/spots';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FavoriteButton } from '@/components/library/FavoriteButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useCity } from '@/hooks/useCityContent';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';
import { Distance } from './Distance';
import { EventTag } from './EventTag';
import { SpotNote } from './SpotNote';
import { SpotPhoto } from './SpotPhoto';

interface SpotRowProps {
  spot: Place;
  /** Where the distance is measured from. The default is the user. */
  from?: LatLng;
  selected?: boolean;
  hasCoupon?: boolean;
  /** Makes the thumbnail a button that shows the place on the map. */
  onLocate?: () => void;
  /** Called as the row leads to the details or the route. */
  onOpen?: () => void;
}

/** A published spot or a my spot in a list. Tapping it opens its details. */
export function SpotRow({ spot, from, selected, hasCoupon, onLocate, onOpen }: SpotRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const name = placeName(spot, useFormat().language);
  const { id } = spot;

  const openDetails = (): void => {
    onOpen?.();
    if (isSpot(spot)) navigation.navigate('SpotDetail', { id });
    else navigation.navigate('MySpotEdit', { id });
  };
  const openRoute = (): void => {
    onOpen?.();
    navigation.navigate('Route', isSpot(spot) ? { spotId: id } : { mySpotId: id });
  };

  const photo = <SpotPhoto spot={spot} style={styles.photo} />;
  return (
    <View
      testID="spot-row"
      style={[
        styles.row,
        { borderBottomColor: colors.border, backgroundColor: selected ? colors.accentTint : colors.card },
      ]}
    >
      {selected && <View style={[styles.mark, { backgroundColor: colors.accent }]} />}
      {onLocate && (
        <Touchable
          aria-label={t('spot.locate', { name })}
          aria-current={selected}
          accessibilityState={{ selected }}
          onPress={onLocate}
          style={styles.locate}
        >
          {photo}
          <View style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.border }]}>
            <Icon name="location" size={12} color={selected ? 'accent' : 'textSecondary'} />
          </View>
        </Touchable>
      )}
      <Touchable onPress={openDetails} style={styles.main}>
        {!onLocate && photo}
        <View style={styles.texts}>
          {/* A shelter's name may end in a condition, so it is never cut short. */}
          <Text bold numberOfLines={spot.category === 'shelter' ? undefined : 2} testID="spot-name">
            {name}
          </Text>
          <View style={styles.besideActions}>
            <View style={styles.facts}>
              <Distance to={spot} from={from} />
              <RowTags spot={spot} />
              {hasCoupon && <Tag tone="accent" icon="pricetag" label={t('spot.coupon')} />}
            </View>
            <SpotNote spot={spot} />
          </View>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="navigate-outline"
          color="accent"
          label={t('spot.routeTo', { name })}
          onPress={openRoute}
        />
        {isSpot(spot) && <FavoriteButton spot={spot} />}
      </View>
    </View>
  );
}

function RowTags({ spot }: { spot: Place }): ReactElement {
  const { t } = useTranslation();
  const sample = useCity()?.sample;
  if (!isSpot(spot)) return <Tag label={t('spot.kind.mine')} />;
  if (spot.category === 'shelter' && sample) return <Tag label={t('spot.shelter.invented')} />;
  return (
    <>
      <Tag label={t(`spot.kind.${spot.category}`)} />
      {spot.category === 'event' && <EventTag spot={spot} />}
      {parkingRole(spot) === 'issuing_shop' && <Tag tone="info" label={t('spot.parking.ticket')} />}
    </>
  );
}

const LINE_GAP = space.xs / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  mark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  locate: { marginRight: space.md },
  photo: { width: size.row, height: size.row, borderRadius: radius.md },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
  main: {
    flex: 1,
    minHeight: size.row + space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, gap: LINE_GAP },
  // The actions stand under the name, which then has the row's whole width.
  actions: { position: 'absolute', right: space.xs, bottom: space.xs, flexDirection: 'row' },
  besideActions: { minHeight: size.touch - space.xs, paddingRight: 2 * size.touch, gap: LINE_GAP },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: LINE_GAP,
  },
});
