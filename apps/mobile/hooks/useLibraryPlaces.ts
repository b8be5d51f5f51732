import {
  type Catalogue,
  byName,
  EMPTY_LIBRARY,
  favoritesNamed,
  isAvailable,
  liveFavorites,
  liveRecord,
  liveRecords,
  placeOf,
  type SavedPlace,
  type Stop,
  toStop,
} from '@city-guide/core/library';
import { isVisible } from '@city-guide/core/spots';
import type { FavoriteGroup, MyRoute, MySpot } from '@city-guide/core/wire';
import { useMemo } from 'react';
import { useLibrary, useLibraryPart } from '@/stores/libraryStore';
import { useHasAllContent, useSpotsById } from './useCityContent';
import { useFormat } from './useFormat';
import { useToday } from './useVisibleSpots';

export function useCatalogue(): Catalogue {
  const spots = useSpotsById();
  const complete = useHasAllContent();
  const today = useToday();
  const { language, utcOffset } = useFormat();
  return useMemo(() => {
    const find: Catalogue['find'] = (id) => {
      const spot = spots.get(id);
      return spot && isVisible(spot, today, utcOffset) ? spot : undefined;
    };
    return { find, complete, language };
  }, [spots, today, utcOffset, complete, language]);
}

/** The places that a group's or route's ids name, in order. */
export function usePlaces(favoriteIds: readonly string[] | undefined): SavedPlace[] {
  const library = useLibrary();
  const catalogue = useCatalogue();
  return useMemo(
    () => favoritesNamed(library, favoriteIds ?? []).map((favorite) => placeOf(library, favorite, catalogue)),
    [library, favoriteIds, catalogue],
  );
}

/** Every favorite, the newest first. */
export function useFavoritePlaces(): SavedPlace[] {
  const library = useLibrary();
  const catalogue = useCatalogue();
  return useMemo(
    () =>
      liveFavorites(library)
        .reverse()
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .map((favorite) => placeOf(library, favorite, catalogue)),
    [library, catalogue],
  );
}

export const useGroups = (): FavoriteGroup[] => byName(liveRecords(useLibrary(), 'groups'));

export const useMyRoutes = (): MyRoute[] => byName(liveRecords(useLibrary(), 'routes'));

export function useMySpots(): MySpot[] {
  const mySpots = useLibraryPart((library) => library.mySpots);
  return useMemo(() => liveRecords({ ...EMPTY_LIBRARY, mySpots }, 'mySpots'), [mySpots]);
}

interface GroupPlaces {
  group: FavoriteGroup;
  spotIds: Set<string>;
  mySpotIds: Set<string>;
}

/** Null if there is no such group, and while the library loads. */
export function useGroupPlaces(groupId: string | undefined): GroupPlaces | null {
  const group = useLibraryPart((library) => liveRecord(library, 'groups', groupId));
  const library = useLibrary();
  return useMemo(() => {
    if (!group) return null;
    const members = favoritesNamed(library, group.favoriteIds);
    const refsOf = (kind: string): Set<string> =>
      new Set(members.filter((member) => member.kind === kind).map(({ refId }) => refId));
    return { group, spotIds: refsOf('spot'), mySpotIds: refsOf('myspot') };
  }, [group, library]);
}

/** Stops that are no longer available are left out. */
export function useMyRouteStops(myRouteId: string | undefined): { route: MyRoute; stops: Stop[] } | null {
  const route = useLibraryPart((library) => liveRecord(library, 'routes', myRouteId));
  const places = usePlaces(route?.stopIds);
  return useMemo(
    () => (route ? { route, stops: places.filter(isAvailable).map(toStop) } : null),
    [route, places],
  );
}
