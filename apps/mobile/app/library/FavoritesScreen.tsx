import { isAvailable, searchNamed, searchPlaces } from '@city-guide/core/library';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { FavoriteRow } from '@/components/library/FavoriteRow';
import { GroupRow } from '@/components/library/GroupRow';
import { LibraryGate } from '@/components/library/LibraryGate';
import { LibraryList } from '@/components/library/LibraryList';
import { MyRouteRow } from '@/components/library/MyRouteRow';
import { PlaceChoice, toggled } from '@/components/library/PlaceChoice';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { useFavoritePlaces, useGroups, useMyRoutes } from '@/hooks/useLibraryPlaces';
import { pickGroupFor } from '@/stores/libraryActions';

const TABS = ['spots', 'routes', 'groups'] as const;
type Tab = (typeof TABS)[number];

export function FavoritesScreen({
  route: { params },
}: StaticScreenProps<{ tab?: Tab } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [places, groups, routes] = [useFavoritePlaces(), useGroups(), useMyRoutes()];
  // Whoever navigates here wants their tab, with nothing hidden by an old search or selection.
  const opened = {
    params,
    tab: TABS.find((tab) => tab === params?.tab) ?? 'spots',
    query: '',
    selected: null,
  };
  const [held, setView] = useState<{ params: unknown; tab: Tab; query: string; selected: string[] | null }>(
    opened,
  );
  const view = held.params === params ? held : opened;
  const { tab, query, selected } = view;
  const select = (ids: string[] | null): void => setView({ ...view, selected: ids });
  const search = { query, onSearch: (text: string) => setView({ ...view, query: text }) };

  const available = places.filter(isAvailable);
  const chosen = (selected ?? []).flatMap((id) => available.find((place) => place.id === id)?.favorite ?? []);
  const groupChosen = (): void => {
    pickGroupFor(chosen);
    select(null);
  };
  const add = {
    spots: { label: t('library.mySpot.new'), onPress: () => navigation.navigate('MySpotEdit', {}) },
    routes: { label: t('library.route.new'), onPress: () => navigation.navigate('MyRouteEdit') },
    groups: { label: t('library.group.new'), onPress: () => navigation.navigate('GroupEdit') },
  }[tab];
  const browse = {
    label: t('library.empty.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
  };

  return (
    <Screen
      tab
      layout="fill"
      title={t('common.tabs.Favorites')}
      actions={
        selected ? (
          <Button small kind="plain" label={t('common.cancel')} onPress={() => select(null)} />
        ) : (
          <>
            {tab === 'spots' && available.length > 1 && (
              <IconButton
                icon="checkmark-circle-outline"
                label={t('library.select')}
                onPress={() => select([])}
              />
            )}
            <IconButton icon="add" {...add} />
          </>
        )
      }
      footer={
        selected && (
          <Button
            icon="folder-outline"
            label={t('library.selected', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={groupChosen}
            style={styles.fill}
          />
        )
      }
    >
      <SegmentedTabs
        tabs={TABS.map((value) => ({ value, label: t(`library.tabs.${value}`) }))}
        value={tab}
        onChange={(next) => setView({ ...opened, tab: next })}
      />
      <LibraryGate>
        {tab === 'spots' && (
          <LibraryList
            {...search}
            items={searchPlaces(selected ? available : places, query)}
            empty={{
              icon: 'heart-outline',
              title: t('library.empty.spots'),
              hint: t('library.empty.spotsHint'),
              action: browse,
            }}
            row={(place) =>
              selected ? (
                <PlaceChoice
                  place={place}
                  checked={selected.includes(place.id)}
                  onPress={() => select(toggled(selected, place.id))}
                />
              ) : (
                <FavoriteRow
                  place={place}
                  groups={groups.filter(({ favoriteIds }) => favoriteIds.includes(place.id))}
                />
              )
            }
          />
        )}
        {tab === 'routes' && (
          <LibraryList
            {...search}
            items={searchNamed(routes, query)}
            empty={{
              icon: 'trail-sign-outline',
              title: t('library.empty.routes'),
              hint: t('library.empty.routesHint'),
              action: add,
            }}
            row={(route) => <MyRouteRow route={route} />}
          />
        )}
        {tab === 'groups' && (
          <LibraryList
            {...search}
            items={searchNamed(groups, query)}
            empty={{
              icon: 'folder-outline',
              title: t('library.empty.groups'),
              hint: t('library.empty.groupsHint'),
              action: add,
            }}
            row={(group) => <GroupRow group={group} />}
          />
        )}
      </LibraryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
