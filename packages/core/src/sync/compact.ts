import { type Entry, type Library, recordKey } from '../library/state';
import { LIBRARY_KINDS, type LibraryKind } from '../wire';

/** The server keeps every tombstone. A device needs one only to repeat the deletion after a restore. */
export const TOMBSTONES_KEPT = 500;

const tombstonesOf = (library: Library, kind: LibraryKind): Entry[] =>
  Object.values<Entry>(library[kind]).filter(({ deleted }) => deleted);

function without(library: Library, kind: LibraryKind, tombstones: Entry[]): Library {
  if (tombstones.length === 0) return library;
  const table = { ...library[kind] };
  for (const { id } of tombstones) delete table[id];
  const unsent = library.unsent[kind].filter((id) => id in table);
  return { ...library, [kind]: table, unsent: { ...library.unsent, [kind]: unsent } };
}

function withoutOldTombstones(library: Library, kind: LibraryKind): Library {
  const unsent = new Set(library.unsent[kind]);
  const newestFirst = tombstonesOf(library, kind)
    .filter(({ id }) => !unsent.has(id))
    .map((entry) => ({ entry, time: Date.parse(entry.updatedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ entry }) => entry);
  return without(library, kind, newestFirst.slice(TOMBSTONES_KEPT));
}

/** Drops what an account's library no longer needs, so that years of use do not slow each save. */
export function compact({ replaced = {}, ...library }: Library): Library {
  const unsent = new Set(
    LIBRARY_KINDS.flatMap((kind) => library.unsent[kind].map((id) => recordKey(kind, id))),
  );
  const needed = Object.entries(replaced).filter(([key]) => unsent.has(key));
  const kept = needed.length > 0 ? { ...library, replaced: Object.fromEntries(needed) } : library;
  return LIBRARY_KINDS.reduce(withoutOldTombstones, kept);
}

/** The guest's deletions and stamps never reach a server, so nothing of its past is kept. */
export function withoutHistory(guest: Library): Library {
  const live = LIBRARY_KINDS.reduce((each, kind) => without(each, kind, tombstonesOf(each, kind)), guest);
  return live.replaced ? { ...live, replaced: undefined } : live;
}
