import { isAvailable, type SavedPlace } from '@city-guide/core/library';
import type { FavoriteGroup } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPlace } from '@/hooks/useOpenPlace';
import { deleteMySpot, deleteWithUndo, pickGroupFor } from '@/stores/libraryActions';
import type { Action } from './MoreButton';
import { PlaceSummary } from './PlaceSummary';
import { SwipeRow } from './SwipeRow';

export function FavoriteRow({ place, groups }: { place: SavedPlace; groups: FavoriteGroup[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenPlace();
  const name = place.name || t('library.unnamed');
  const summary = <PlaceSummary place={place} groups={groups} withDistance />;
  const unheart = (): unknown => deleteWithUndo({ favorites: [place.id] }, name);
  if (!isAvailable(place))
    return (
      <SwipeRow name={name} onDelete={unheart}>
        {summary}
      </SwipeRow>
    );

  const { mySpot, favorite } = place;
  const group: Action = {
    label: t('library.group.label'),
    icon: 'folder-outline',
    onPress: () => pickGroupFor([favorite]),
  };
  const route: Action = {
    label: t('common.route'),
    icon: 'navigate-outline',
    onPress: () =>
      navigation.navigate('Route', mySpot ? { mySpotId: mySpot.id } : { spotId: favorite.refId }),
  };
  // Of a published spot, only its groups are the user's to edit.
  return (
    <SwipeRow
      name={name}
      onPress={() => open(place)}
      edit={mySpot ? () => open(place) : group}
      onDelete={mySpot ? () => deleteMySpot(mySpot) : unheart}
      actions={mySpot ? [group, route] : [route]}
    >
      {summary}
    </SwipeRow>
  );
}
