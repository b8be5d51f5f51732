// Gives people back the library of an account that the server has lost, when they register again.
import { type Libraries, libraryOf, liveRecords } from '@city-guide/core/library';
import { earlierOwners, inherit, provenOwners, withHolder } from '@city-guide/core/sync';
import { LIBRARY_KINDS, type Session } from '@city-guide/core/wire';
import { i18n } from '@/languages';
import { confirm } from './dialogStore';
import { libraryDocument } from './libraryStore';
import { moveRedemptions } from './redemptionStore';
import { useSession } from './sessionStore';

const hasRecords = (libraries: Libraries, ownerId: string): boolean =>
  LIBRARY_KINDS.some((kind) => liveRecords(libraryOf(libraries, ownerId), kind).length > 0);

export const useHasEarlierLibrary = (ownerId: string | null): boolean =>
  libraryDocument.useStore(
    ({ value }) => ownerId !== null && earlierOwners(value, ownerId).some((id) => hasRecords(value, id)),
  );

async function takeOver(earlierIds: string[], ownerId: string): Promise<void> {
  for (const id of earlierIds) {
    // The library goes last: while it is there, what failed can be tried again.
    await moveRedemptions(id, ownerId);
    await libraryDocument.update((libraries) => inherit(libraries, id, ownerId));
  }
}

/** Whether the password opened any. */
export async function bringOver(ownerId: string, password: string): Promise<boolean> {
  const proven = provenOwners(libraryDocument.useStore.getState().value, ownerId, password);
  await takeOver(proven, ownerId);
  return proven.length > 0;
}

/** The earlier account whose library is still on show, as after a 401. Whoever holds the phone has that already. */
function shownEarlierOwner({ user }: Session): string | undefined {
  const { ownerId, email } = useSession.getState();
  const libraries = libraryDocument.useStore.getState().value;
  if (ownerId === null || ownerId === user.id || !hasRecords(libraries, ownerId)) return undefined;
  // Release 0.1.0 noted no holder.
  const isEarlier = libraryOf(libraries, ownerId).holder
    ? earlierOwners(libraries, user.id).includes(ownerId)
    : email !== null && email === user.email;
  return isEarlier ? ownerId : undefined;
}

/** Call it before the session begins. */
export async function prepareLibraryFor(session: Session, password: string): Promise<void> {
  const { id, email } = session.user;
  const login = session.identity ?? email;
  if (login === null) return;
  await libraryDocument.update((libraries) => withHolder(libraries, id, login, password));
  await bringOver(id, password);
  const shownId = shownEarlierOwner(session);
  if (shownId === undefined) return;
  const wanted = await confirm({
    title: i18n.t('account.earlier.title'),
    message: i18n.t('account.earlier.hint'),
    confirmLabel: i18n.t('account.earlier.confirm'),
    cancelLabel: i18n.t('account.earlier.later'),
  });
  if (wanted) await takeOver([shownId], id);
}
