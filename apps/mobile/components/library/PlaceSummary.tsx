import { isAvailable, type SavedPlace } from '@city-guide/core/library';
import type { Category, FavoriteGroup } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Distance } from '@/components/spots/Distance';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { radius, size, space } from '@/constants/theme';
import { Summary } from './Summary';

export function Thumbnail({ category, url }: { category?: Category; url?: string }): ReactElement {
  const look = category && CATEGORY_LOOKS[category];
  return (
    <Photo url={url} icon={look?.icon ?? 'eye-off-outline'} tint={look?.color} style={styles.thumbnail} />
  );
}

interface PlaceSummaryProps {
  place: SavedPlace;
  /** The groups that it is in. */
  groups?: readonly FavoriteGroup[];
  /** Its position in a route. */
  number?: number;
  withDistance?: boolean;
}

export function PlaceSummary({ place, groups = [], number, withDistance }: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (!isAvailable(place))
    return (
      <Summary muted picture={<Thumbnail />} title={place.name || t('library.unnamed')}>
        <Tag label={t(`library.${place.status}`)} tone={place.status === 'gone' ? 'danger' : 'neutral'} />
      </Summary>
    );
  const [group] = groups;
  return (
    <Summary
      picture={<Thumbnail category={place.category} url={place.spot?.photos[0]} />}
      title={number === undefined ? place.name : `${number}. ${place.name}`}
    >
      {withDistance && <Distance to={place} />}
      {place.mySpot ? (
        <Tag icon="star" label={t('library.mySpot.label')} />
      ) : (
        <Tag label={t(`spot.kind.${place.category}`)} />
      )}
      {group && (
        <View style={styles.groups}>
          <Icon name="folder" size={12} tint={group.color} />
          <Text size="caption" color="textSecondary" numberOfLines={1} style={styles.groupNames}>
            {groups.map(({ name }) => name).join(' · ')}
          </Text>
        </View>
      )}
    </Summary>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.field, height: size.field, borderRadius: radius.md },
  groups: {
    flex: 1,
    minWidth: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
  },
  groupNames: { flexShrink: 1 },
});
