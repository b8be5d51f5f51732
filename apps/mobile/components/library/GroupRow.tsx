import type { FavoriteGroup } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { size } from '@/constants/theme';
import { usePlaces } from '@/hooks/useLibraryPlaces';
import { deleteWithUndo } from '@/stores/libraryActions';
import { Summary } from './Summary';
import { SwipeRow } from './SwipeRow';
import { useGroupActions } from './useGroupActions';

const NAMES_SHOWN = 4;

export function GroupRow({ group }: { group: FavoriteGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = usePlaces(group.favoriteIds);
  const { showOnMap, plan, share, others, sheet } = useGroupActions(group, places);
  const { id, name } = group;
  const edit = (): void => navigation.navigate('GroupEdit', { id });
  const details = [
    t('library.places', { count: places.length }),
    ...places.slice(0, NAMES_SHOWN).map((place) => place.name),
  ];
  return (
    <>
      <SwipeRow
        name={name}
        onPress={edit}
        edit={edit}
        onDelete={() => deleteWithUndo({ groups: [id] }, name)}
        actions={[plan, share, ...others].filter((action) => action !== undefined)}
        shortcut={
          showOnMap && (
            <IconButton {...showOnMap} color="accent" label={t('library.group.showNamed', { name })} />
          )
        }
      >
        <Summary picture={<IconDisc icon="folder" fill={group.color} size={size.field} />} title={name}>
          <Text size="small" color="textSecondary" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        </Summary>
      </SwipeRow>
      {sheet}
    </>
  );
}
