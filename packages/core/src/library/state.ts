import * as z from 'zod';
import { toIso } from '../time';
import {
  favoriteSchema,
  groupSchema,
  type LibraryKind,
  type LibraryRecord,
  myRouteSchema,
  mySpotSchema,
  type Tombstone,
  tombstoneSchema,
} from '../wire';

/** A record, or what is left of a deleted one. */
export type Entry<Kind extends LibraryKind = LibraryKind> = LibraryRecord<Kind> | Tombstone;
export type Tables = { [Kind in LibraryKind]: Record<string, Entry<Kind>> };

/** One owner's records by kind and id, with the state of their sync. */
export interface Library extends Tables {
  /** The ids whose latest version the server has not acknowledged. */
  unsent: Record<LibraryKind, string[]>;
  /** Null until the first sync. */
  cursor: string | null;
}

const tableOf = <Schema extends z.ZodType>(schema: Schema) =>
  z.record(z.string(), z.union([tombstoneSchema, schema]));
const ids = z.array(z.string());

export const librarySchema: z.ZodType<Library> = z.object({
  favorites: tableOf(favoriteSchema),
  mySpots: tableOf(mySpotSchema),
  groups: tableOf(groupSchema),
  routes: tableOf(myRouteSchema),
  unsent: z.object({ favorites: ids, mySpots: ids, groups: ids, routes: ids }),
  cursor: z.string().nullable(),
});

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
export const librariesSchema: z.ZodType<Libraries> = z.record(z.string(), librarySchema);

/** The key of an account's library, or with null the guest's. */
export const ownerKey = (ownerId: string | null): string => (ownerId === null ? 'guest' : `user:${ownerId}`);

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

/** Later than the version that it replaces, even when the clock has gone back. */
export function stampAfter(previous: { updatedAt: string } | undefined, now: number): string {
  return toIso(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now);
}

export type Unstamped<Kind extends LibraryKind> =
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
  const firstStamp = toIso(now);
  for (const entry of entries) {
    const { id } = entry as { id: string };
    const previous = table[id];
    table[id] = { ...entry, updatedAt: previous ? stampAfter(previous, now) : firstStamp } as Entry<Kind>;
    unsent.add(id);
  }
  return { ...library, [kind]: table, unsent: { ...library.unsent, [kind]: [...unsent] } };
}
