import { addStop, findFavorite, liveIds, type NewFavorite } from '@city-guide/core/library';
import type { MyRoute } from '@city-guide/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/IconDisc';
import { PickerSheet } from '@/components/PickerSheet';
import { Row } from '@/components/Row';
import { useMyRoutes } from '@/hooks/useLibraryPlaces';
import { useColors } from '@/hooks/useTheme';
import { favoriteIdsOf, tryWithFavorites } from '@/stores/libraryActions';
import { useLibrary } from '@/stores/libraryStore';
import { showToast } from '@/utils/toast';
import { AddRow } from './AddRow';
import { MODE_ICONS } from './ModeChips';

/** "Add to my route": the place becomes a favorite, and the last stop of the chosen route. */
export function RoutePicker({ place, onClose }: { place: NewFavorite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const library = useLibrary();
  const routes = useMyRoutes();
  const favorite = findFavorite(library, place.kind, place.refId);

  async function addTo({ id, name }: MyRoute): Promise<void> {
    onClose();
    if (!(await tryWithFavorites([place], (held, [stopId], now) => addStop(held, id, stopId!, now)))) return;
    showToast(t('library.group.added', { name }), {
      action: { label: t('library.open'), onPress: () => navigation.navigate('MyRouteEdit', { id }) },
    });
  }

  async function startRoute(): Promise<void> {
    onClose();
    const ids = await favoriteIdsOf([place]);
    if (ids) navigation.navigate('MyRouteEdit', { stop: ids[0] });
  }

  return (
    <PickerSheet title={t('library.route.addTo')} onClose={onClose}>
      {routes.map((route) => {
        const stopIds = liveIds(library, route.stopIds);
        const held = favorite !== undefined && stopIds.includes(favorite.id);
        return (
          <Row
            key={route.id}
            label={route.name}
            detail={held ? t('library.route.alreadyIn') : t('library.route.stops', { count: stopIds.length })}
            leading={<IconDisc icon={MODE_ICONS[route.mode]} fill={colors.accentFill} />}
            trailing={null}
            disabled={held}
            onPress={() => addTo(route)}
          />
        );
      })}
      <AddRow label={t('library.route.new')} onPress={startRoute} />
    </PickerSheet>
  );
}
