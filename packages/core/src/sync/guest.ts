import { type Libraries, libraryOf, liveRecords, ownerKey, put, withLibrary } from '../library/state';
import { LIBRARY_KINDS } from '../wire';

export function withoutOwner(libraries: Libraries, ownerId: string | null): Libraries {
  const key = ownerKey(ownerId);
  if (!libraries[key]) return libraries;
  return Object.fromEntries(Object.entries(libraries).filter(([each]) => each !== key));
}

/**
 * Moves the guest's live records into an account, past the limits if need be. They are stamped afresh, so that the
 * account's old tombstones do not swallow them. The guest's own deletions say nothing about the account, and go.
 */
export function adoptGuestRecords(libraries: Libraries, ownerId: string, now: number): Libraries {
  const guest = libraryOf(libraries, null);
  const merged = LIBRARY_KINDS.reduce(
    (library, kind) => put(library, kind, liveRecords(guest, kind), now),
    libraryOf(libraries, ownerId),
  );
  return withLibrary(withoutOwner(libraries, null), ownerId, merged);
}
