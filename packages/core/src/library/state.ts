import { toIso } from '../time';
import type { LibraryKind, LibraryRecord, Tombstone } from '../wire';

/** A record, or what is left of a deleted one. */
export type Entry<Kind extends LibraryKind = LibraryKind> = LibraryRecord<Kind> | Tombstone;
export type Tables = { [Kind in LibraryKind]: Record<string, Entry<Kind>> };

/** One owner's records by kind and id, with the state of their sync. */
export interface Library extends Tables {
  /** The ids whose latest version the server has not acknowledged. */
  unsent: Record<LibraryKind, string[]>;
  /** By `recordKey`, the times of the versions that an unsent one has replaced. */
  replaced?: Record<string, number[]>;
  /** Null until the first sync. */
  cursor: string | null;
  /** Digests by which an account's holder is known again, should the server lose the account. */
  holder?: { login: string; check: string };
}

export const recordKey = (kind: LibraryKind, id: string): string => `${kind}:${id}`;

export const EMPTY_LIBRARY: Library = {
  favorites: {},
  mySpots: {},
  groups: {},
  routes: {},
  unsent: { favorites: [], mySpots: [], groups: [], routes: [] },
  cursor: null,
};

/** Every library on the device. One value, so that moving records between owners is one write. */
export type Libraries = Record<string, Library>;

const ACCOUNT = 'user:';

/** The key of an account's library, or with null the guest's. */
export const ownerKey = (ownerId: string | null): string => (ownerId === null ? 'guest' : ACCOUNT + ownerId);

export const ownerIdsIn = (libraries: Libraries): string[] =>
  Object.keys(libraries).flatMap((key) => (key.startsWith(ACCOUNT) ? key.slice(ACCOUNT.length) : []));

export const libraryOf = (libraries: Libraries, ownerId: string | null): Library =>
  libraries[ownerKey(ownerId)] ?? EMPTY_LIBRARY;

export function withLibrary(libraries: Libraries, ownerId: string | null, library: Library): Libraries {
  return library === libraryOf(libraries, ownerId)
    ? libraries
    : { ...libraries, [ownerKey(ownerId)]: library };
}

export function isLive<Live extends LibraryRecord>(entry: Live | Tombstone | undefined): entry is Live {
  return entry !== undefined && !entry.deleted;
}

const tableIn = <Kind extends LibraryKind>(tables: Tables, kind: Kind): Record<string, Entry<Kind>> =>
  tables[kind];

export function liveRecords<Kind extends LibraryKind>(tables: Tables, kind: Kind): LibraryRecord<Kind>[] {
  return Object.values(tableIn(tables, kind)).filter(isLive<LibraryRecord<Kind>>);
}

/** The id may come from a link, so it can be anything, even "constructor". */
export function liveRecord<Kind extends LibraryKind>(
  tables: Tables,
  kind: Kind,
  id: string | undefined,
): LibraryRecord<Kind> | undefined {
  const entry = id === undefined ? undefined : tableIn(tables, kind)[id];
  return isLive<LibraryRecord<Kind>>(entry) && entry.id === id ? entry : undefined;
}

type Unstamped<Kind extends LibraryKind> =
  Omit<LibraryRecord<Kind>, 'updatedAt'> | Omit<Tombstone, 'updatedAt'>;

/** Stamps the entries, stores them and queues them for the server. Every local change goes through here. */
export function put<Kind extends LibraryKind>(
  library: Library,
  kind: Kind,
  entries: readonly Unstamped<Kind>[],
  now: number,
): Library {
  if (entries.length === 0) return library;
  const table = { ...tableIn(library, kind) };
  const unsent = new Set(library.unsent[kind]);
  const replaced = { ...library.replaced };
  const stampNow = toIso(now);
  for (const entry of entries) {
    const { id } = entry as { id: string };
    const previous = table[id];
    let updatedAt = stampNow;
    if (previous) {
      const [key, time] = [recordKey(kind, id), Date.parse(previous.updatedAt)];
      replaced[key] = [...(replaced[key] ?? []), time];
      // Later than the version that it replaces, even when the clock has gone back.
      if (time >= now) updatedAt = toIso(time + 1);
    }
    table[id] = Object.assign({}, entry, { updatedAt }) as Entry<Kind>;
    unsent.add(id);
  }
  return { ...library, [kind]: table, unsent: { ...library.unsent, [kind]: [...unsent] }, replaced };
}
