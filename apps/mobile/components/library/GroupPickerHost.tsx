import { findFavorite, type Library, type NewFavorite } from '@city-guide/core/library';
import type { FavoriteGroup } from '@city-guide/core/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/PickerSheet';
import { useGroups } from '@/hooks/useLibraryPlaces';
import { favoriteIdsOf, pickGroupFor, setInGroup, useGroupPicker } from '@/stores/libraryActions';
import { useLibrary } from '@/stores/libraryStore';
import { navigationRef } from '@/utils/navigation';
import { AddRow } from './AddRow';
import { GroupChoice } from './GroupChoice';

export function holdsAll(library: Library, group: FavoriteGroup, places: readonly NewFavorite[]): boolean {
  const members = new Set<string | undefined>(group.favoriteIds);
  return places.every(({ kind, refId }) => members.has(findFavorite(library, kind, refId)?.id));
}

export async function startGroupWith(places: readonly NewFavorite[]): Promise<void> {
  const ids = await favoriteIdsOf(places);
  if (ids) navigationRef.navigate('GroupEdit', { members: ids.join(',') });
}

function GroupPicker({ places }: { places: readonly NewFavorite[] }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const groups = useGroups();
  const closeAnd = (action: () => unknown) => (): void => {
    pickGroupFor(null);
    action();
  };
  return (
    <PickerSheet title={t('library.group.addTo')} onClose={() => pickGroupFor(null)}>
      {groups.map((group) => {
        const member = holdsAll(library, group, places);
        return (
          <GroupChoice
            key={group.id}
            role="checkbox"
            group={group}
            checked={member}
            onPress={closeAnd(() => setInGroup(places, group, !member))}
          />
        );
      })}
      <AddRow label={t('library.group.new')} onPress={closeAnd(() => startGroupWith(places))} />
    </PickerSheet>
  );
}

/** Shows the picker that `pickGroupFor` opens, over whichever screen is in front. */
export function GroupPickerHost(): ReactElement | null {
  const places = useGroupPicker((state) => state.places);
  return places && <GroupPicker places={places} />;
}
