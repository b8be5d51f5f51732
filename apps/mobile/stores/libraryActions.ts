// Changes as the user makes them: each says what became of it, and none rejects.
import {
  addFavorites,
  ensureFavorites,
  type Library,
  LimitError,
  type NewFavorite,
  type Refusal,
  remove,
  type Removed,
  restore,
  type Selection,
  setMembership,
} from '@city-guide/core/library';
import { type FavoriteGroup, LIBRARY_LIMITS, type MySpot, ROUTE_STOPS } from '@city-guide/core/wire';
import { create } from 'zustand';
import { i18n } from '@/languages';
import { haptic } from '@/utils/haptics';
import { reportError } from '@/utils/reportError';
import { showToast } from '@/utils/toast';
import { NotSavedError } from './createDocument';
import { confirm } from './dialogStore';
import { changeLibrary, libraryDocument } from './libraryStore';
import { useSession } from './sessionStore';

export const limitMessage = (limit: Refusal): string =>
  i18n.t(`library.full.${limit}`, { max: limit === 'stops' ? ROUTE_STOPS.max : LIBRARY_LIMITS[limit] });

function explain(error: unknown): string {
  if (error instanceof LimitError) return limitMessage(error.limit);
  if (!(error instanceof NotSavedError)) reportError(error);
  const unreadable = libraryDocument.useStore.getState().status === 'unreadable';
  return i18n.t(unreadable ? 'library.unreadable.notSaved' : 'common.notSaved');
}

export function showRefusal(message: string): void {
  haptic('warning');
  showToast(message, { tone: 'error' });
}

/** Makes a change, or tells the user why it was not made. */
export async function tryChange(change: (library: Library, now: number) => Library): Promise<boolean> {
  try {
    await changeLibrary(change);
    return true;
  } catch (error) {
    showRefusal(explain(error));
    return false;
  }
}

/** Makes the places favorites if they are not, and changes the library further in the same write. */
export function tryWithFavorites(
  places: readonly NewFavorite[],
  change: (library: Library, favoriteIds: string[], now: number) => Library,
): Promise<boolean> {
  return tryChange((library, now) => {
    const saved = ensureFavorites(library, places, now);
    return change(saved.library, saved.ids, now);
  });
}

/** The ids of these places as favorites, which they become if need be. Null if that was refused. */
export async function favoriteIdsOf(places: readonly NewFavorite[]): Promise<string[] | null> {
  let found: string[] = [];
  const saved = await tryWithFavorites(places, (library, ids) => {
    found = ids;
    return library;
  });
  return saved ? found : null;
}

/** The places for which the group picker is open. It outlives the row or toast that opened it. */
export const useGroupPicker = create<{ places: readonly NewFavorite[] | null }>(() => ({ places: null }));

export const pickGroupFor = (places: readonly NewFavorite[] | null): void =>
  useGroupPicker.setState({ places });

export async function heart(place: NewFavorite): Promise<void> {
  if (!(await tryChange((library, now) => addFavorites(library, [place], now)))) return;
  haptic('success');
  showToast(i18n.t('library.hearted'), {
    action: { label: i18n.t('library.group.addTo'), onPress: () => pickGroupFor([place]) },
  });
}

export async function setInGroup(
  places: readonly NewFavorite[],
  group: FavoriteGroup,
  member: boolean,
): Promise<void> {
  if (
    await tryWithFavorites(places, (library, ids, now) => setMembership(library, group.id, ids, member, now))
  )
    showToast(i18n.t(member ? 'library.group.added' : 'library.group.takenOut', { name: group.name }));
}

/** Deletes, and offers to undo it. */
export async function deleteWithUndo(selection: Selection, name: string): Promise<boolean> {
  const { ownerId } = useSession.getState();
  let taken: Removed | undefined;
  const deleted = await tryChange((library, now) => {
    const result = remove(library, selection, now);
    if (result.library !== library) taken = result.removed;
    return result.library;
  });
  // A second tap finds nothing to delete, and must leave the first one's offer standing.
  const removed = taken;
  if (!deleted || !removed) return deleted;
  const undo = async (): Promise<void> => {
    if (useSession.getState().ownerId !== ownerId) return;
    if (await tryChange((library, now) => restore(library, removed, now)))
      showToast(i18n.t('library.restored'));
  };
  showToast(i18n.t('library.deleted', { name }), {
    action: { label: i18n.t('library.undo'), onPress: undo },
  });
  return true;
}

export async function deleteMySpot({ id, name }: MySpot): Promise<boolean> {
  const confirmed = await confirm({
    title: i18n.t('library.mySpot.deleteTitle', { name }),
    message: i18n.t('library.mySpot.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  return confirmed && deleteWithUndo({ mySpots: [id] }, name);
}
