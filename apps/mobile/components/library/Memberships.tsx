import type { NewFavorite } from '@city-guide/core/library';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useGroups } from '@/hooks/useLibraryPlaces';
import { setInGroup } from '@/stores/libraryActions';
import { useLibrary } from '@/stores/libraryStore';
import { ChipField } from './ChipField';
import { holdsAll, startGroupWith } from './GroupPickerHost';
import { RoutePicker } from './RoutePicker';

/** Shows and edits which groups a place is in, and adds it to a route. */
export function Memberships({ place }: { place: NewFavorite }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const groups = useGroups();
  const [pickingRoute, setPickingRoute] = useState(false);
  return (
    <>
      <ChipField role="group" label={t('library.group.label')}>
        {groups.map((group) => {
          const member = holdsAll(library, group, [place]);
          return (
            <Chip
              key={group.id}
              label={group.name}
              selected={member}
              icon={member ? 'checkmark' : 'folder'}
              iconTint={member ? undefined : group.color}
              onPress={() => setInGroup([place], group, !member)}
              style={styles.chip}
            />
          );
        })}
        <Chip icon="add" label={t('library.group.new')} onPress={() => startGroupWith([place])} />
      </ChipField>
      <Button
        kind="secondary"
        icon="trail-sign-outline"
        label={t('library.route.addTo')}
        onPress={() => setPickingRoute(true)}
      />
      {pickingRoute && <RoutePicker place={place} onClose={() => setPickingRoute(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
