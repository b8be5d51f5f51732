import { type Entry, type Library, recordKey } from '../library/state';
import { toIso } from '../time';
import { CLOCK_TOLERANCE_MS, LIBRARY_KINDS, type LibraryKind, type SyncFeed } from '../wire';
import { compact } from './compact';
import { supersedes } from './supersedes';

type Table = Record<string, Entry>;

const withTable = (library: Library, kind: LibraryKind, table: Table, unsent: Iterable<string>): Library => ({
  ...library,
  [kind]: table,
  unsent: { ...library.unsent, [kind]: [...unsent] },
});

/** Puts the entries that win into the table, in place, and gives their ids. */
function takeWinners(table: Table, entries: readonly Entry[]): string[] {
  const winners: string[] = [];
  for (const entry of entries) {
    const own = table[entry.id];
    if (own && supersedes(own, entry)) continue;
    table[entry.id] = entry;
    winners.push(entry.id);
  }
  return winners;
}

/**
 * A fresh stamp must pass the server's version, and every version that the edit replaced: a restore may have lost
 * one of those, which another device would then send again.
 */
function restampFuture(library: Library, kind: LibraryKind, feed: SyncFeed): Library {
  const serverTime = Date.parse(feed.serverTime);
  const isFuture = (time: number): boolean => time > serverTime + CLOCK_TOLERANCE_MS;
  const held = new Map<string, number>(feed[kind].map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  const table: Table = { ...library[kind] };
  for (const id of library.unsent[kind]) {
    const entry = table[id]!;
    if (!isFuture(Date.parse(entry.updatedAt))) continue;
    const replaced = library.replaced?.[recordKey(kind, id)] ?? [];
    const last = replaced.reduce(
      (most, time) => (isFuture(time) ? most : Math.max(most, time)),
      held.get(id) ?? 0,
    );
    table[id] = { ...entry, updatedAt: toIso(Math.max(serverTime, last + 1)) };
  }
  return { ...library, [kind]: table };
}

function mergeKind(library: Library, kind: LibraryKind, feed: SyncFeed): Library {
  if (!feed.reset && feed[kind].length === 0) return library;
  const table: Table = { ...library[kind] };
  // After a reset the server may lack anything, so all is queued that the feed does not show it to have.
  const unsent = new Set(feed.reset ? Object.keys(table) : library.unsent[kind]);
  for (const id of takeWinners(table, feed[kind])) unsent.delete(id);
  const merged = withTable(library, kind, table, unsent);
  return feed.reset ? restampFuture(merged, kind, feed) : merged;
}

/** Merges the answer of `GET /sync`. A feed with no news gives the same library back. */
export function mergeFeed(library: Library, feed: SyncFeed): Library {
  const merged = LIBRARY_KINDS.reduce((each, kind) => mergeKind(each, kind, feed), library);
  return merged === library && library.cursor === feed.cursor
    ? library
    : compact({ ...merged, cursor: feed.cursor });
}

/** Queues the other library's records and deletions with their own stamps, so that the last write still wins. */
export function mergeLibraries(library: Library, other: Library): Library {
  return LIBRARY_KINDS.reduce<Library>(
    (merged, kind) => {
      const table: Table = { ...merged[kind] };
      const winners = takeWinners(table, Object.values<Entry>(other[kind]));
      return withTable(merged, kind, table, new Set([...merged.unsent[kind], ...winners]));
    },
    { ...library, replaced: { ...library.replaced, ...other.replaced } },
  );
}
