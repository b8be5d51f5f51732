import { type Entry, type Library, stampAfter } from '../library/state';
import { CLOCK_TOLERANCE_MS, LIBRARY_KINDS, type LibraryKind, type SyncFeed } from '../wire';
import { supersedes } from './supersedes';

type Table = Record<string, Entry>;

/** Changes the table in place. */
function restampFuture(table: Table, ids: Set<string>, incoming: Entry[], serverTime: number): void {
  const held = new Map(incoming.map((entry) => [entry.id, entry]));
  for (const id of ids) {
    const entry = table[id]!;
    if (Date.parse(entry.updatedAt) > serverTime + CLOCK_TOLERANCE_MS)
      table[id] = { ...entry, updatedAt: stampAfter(held.get(id), serverTime) };
  }
}

function mergeKind(library: Library, kind: LibraryKind, feed: SyncFeed): Library {
  if (!feed.reset && feed[kind].length === 0) return library;
  const table: Table = { ...library[kind] };
  // After a reset the server may lack anything, so all is queued that the feed does not show it to have.
  const unsent = new Set(feed.reset ? Object.keys(table) : library.unsent[kind]);
  for (const entry of feed[kind]) {
    const own = table[entry.id];
    if (own && supersedes(own, entry)) continue;
    table[entry.id] = entry;
    unsent.delete(entry.id);
  }
  if (feed.reset) restampFuture(table, unsent, feed[kind], Date.parse(feed.serverTime));
  return { ...library, [kind]: table, unsent: { ...library.unsent, [kind]: [...unsent] } };
}

/** Merges the answer of `GET /sync`. A feed with no news gives the same library back. */
export function mergeFeed(library: Library, feed: SyncFeed): Library {
  const merged = LIBRARY_KINDS.reduce((each, kind) => mergeKind(each, kind, feed), library);
  return merged.cursor === feed.cursor ? merged : { ...merged, cursor: feed.cursor };
}
