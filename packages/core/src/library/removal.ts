import { type Favorite, type FavoriteGroup, type MyRoute, type MySpot, ROUTE_STOPS } from '../wire';
import { findFavorite, liveFavorites, liveIds } from './favorites';
import { LimitError, requireRoom } from './limits';
import { type Library, liveRecord, liveRecords, put } from './state';

/** What a deletion took, as it was before: all that undoing it needs. */
export interface Removed {
  favorites: Favorite[];
  mySpots: MySpot[];
  groups: FavoriteGroup[];
  routes: MyRoute[];
  /** Those that only lost members or stops. */
  strippedGroups: FavoriteGroup[];
  strippedRoutes: MyRoute[];
}

export type Selection = Partial<Record<'favorites' | 'mySpots' | 'groups' | 'routes', readonly string[]>>;

/** A my spot and its favorite go together, whichever is named. */
function reach(library: Library, selection: Selection): Removed {
  const named = <Kind extends keyof Selection>(kind: Kind, more: string[] = []) =>
    [...new Set([...(selection[kind] ?? []), ...more])].flatMap((id) => liveRecord(library, kind, id) ?? []);
  const favorites = named(
    'favorites',
    selection.mySpots?.flatMap((id) => findFavorite(library, 'myspot', id)?.id ?? []),
  );
  const mySpots = named(
    'mySpots',
    favorites.filter(({ kind }) => kind === 'myspot').map(({ refId }) => refId),
  );
  const [groups, routes] = [named('groups'), named('routes')];
  const gone = new Set(favorites.map(({ id }) => id));
  const loses = (ids: string[]): boolean => gone.size > 0 && ids.some((id) => gone.has(id));
  return {
    favorites,
    mySpots,
    groups,
    routes,
    strippedGroups: liveRecords(library, 'groups').filter(
      (it) => !groups.includes(it) && loses(it.favoriteIds),
    ),
    strippedRoutes: liveRecords(library, 'routes').filter((it) => !routes.includes(it) && loses(it.stopIds)),
  };
}

const bury = (records: { id: string }[]) => records.map(({ id }) => ({ id, deleted: true as const }));

/** Deletes records, and strips deleted favorites from every group and route. */
export function remove(
  library: Library,
  selection: Selection,
  now: number,
): { library: Library; removed: Removed } {
  const removed = reach(library, selection);
  const gone = new Set(removed.favorites.map(({ id }) => id));
  const strip = (ids: string[]): string[] => ids.filter((id) => !gone.has(id));
  const groups = removed.strippedGroups.map((group) => ({ ...group, favoriteIds: strip(group.favoriteIds) }));
  const routes = removed.strippedRoutes.map((route) => ({ ...route, stopIds: strip(route.stopIds) }));
  let next = put(library, 'favorites', bury(removed.favorites), now);
  next = put(next, 'mySpots', bury(removed.mySpots), now);
  next = put(next, 'groups', [...bury(removed.groups), ...groups], now);
  next = put(next, 'routes', [...bury(removed.routes), ...routes], now);
  return { library: next, removed };
}

/** Puts each returning id back at its old position, keeping whatever else has changed since. */
function reinsert(current: string[], before: string[], returning: Set<string>): string[] {
  const ids = [...current];
  const held = new Set(current);
  before.forEach((id, position) => {
    if (returning.has(id) && !held.has(id)) ids.splice(position, 0, id);
  });
  return ids;
}

/** Undoes a deletion: all of it, or none if the room that it freed has been taken. */
export function restore(library: Library, removed: Removed, now: number): Library {
  const favorites = removed.favorites.filter(({ kind, refId }) => !findFavorite(library, kind, refId));
  const mySpots = removed.mySpots.filter(({ id }) => !liveRecord(library, 'mySpots', id));
  const groups = removed.groups.filter(({ id }) => !liveRecord(library, 'groups', id));
  const routes = removed.routes.filter(({ id }) => !liveRecord(library, 'routes', id));
  requireRoom('favorites', liveFavorites(library).length, favorites.length);
  requireRoom('groups', liveRecords(library, 'groups').length, groups.length);
  requireRoom('routes', liveRecords(library, 'routes').length, routes.length);

  const next = put(put(library, 'mySpots', mySpots, now), 'favorites', favorites, now);
  const returning = new Set(removed.favorites.map(({ id }) => id));
  const allGroups = groups.map((group) => ({ ...group, favoriteIds: liveIds(next, group.favoriteIds) }));
  for (const before of removed.strippedGroups) {
    const group = liveRecord(next, 'groups', before.id);
    if (group)
      allGroups.push({ ...group, favoriteIds: reinsert(group.favoriteIds, before.favoriteIds, returning) });
  }
  const allRoutes = routes.map((route) => ({ ...route, stopIds: liveIds(next, route.stopIds) }));
  for (const before of removed.strippedRoutes) {
    const route = liveRecord(next, 'routes', before.id);
    if (route) allRoutes.push({ ...route, stopIds: reinsert(route.stopIds, before.stopIds, returning) });
  }
  if (allRoutes.some(({ stopIds }) => stopIds.length > ROUTE_STOPS.max)) throw new LimitError('stops');
  return put(put(next, 'groups', allGroups, now), 'routes', allRoutes, now);
}
