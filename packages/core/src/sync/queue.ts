import type { Entry, Library } from '../library/state';
import { LIBRARY_KINDS, type LibraryKind, type SyncOutcome } from '../wire';
import { supersedes } from './supersedes';

/** The body of one `PUT /sync`. */
export type Batch = Record<LibraryKind, Entry[]>;

/** More than an account can hold alive, and well within what the server takes at once. */
const MOST_OF_A_KIND = 2000;

export const countUnsent = ({ unsent }: Library): number =>
  LIBRARY_KINDS.reduce((count, kind) => count + unsent[kind].length, 0);

/** The queue as requests. It takes a great many deletions to need more than one. */
export function batchesToSend(library: Library): Batch[] {
  const batches: Batch[] = [];
  for (const kind of LIBRARY_KINDS)
    library.unsent[kind]
      .flatMap((id): Entry | [] => library[kind][id] ?? [])
      .forEach((entry, index) => {
        const number = Math.floor(index / MOST_OF_A_KIND);
        (batches[number] ??= { favorites: [], mySpots: [], groups: [], routes: [] })[kind].push(entry);
      });
  return batches;
}

/** Clears from the queue what the server has settled, unless it has changed since it was sent. */
export function applyOutcomes(library: Library, sent: Batch, outcomes: readonly SyncOutcome[]): Library {
  const unsent = { ...library.unsent };
  for (const kind of LIBRARY_KINDS) {
    const settled = new Set(
      outcomes.filter((each) => each.kind === kind && each.status !== 'refused').map(({ id }) => id),
    );
    const isUnchanged = (entry: Entry): boolean => !supersedes(library[kind][entry.id] ?? entry, entry);
    const done = new Set(
      sent[kind].filter((entry) => settled.has(entry.id) && isUnchanged(entry)).map(({ id }) => id),
    );
    unsent[kind] = unsent[kind].filter((id) => !done.has(id));
  }
  // A fresh stamp must pass the server's own version, which only a whole feed is sure to show.
  const cursor = outcomes.some(({ reason }) => reason === 'future_stamp') ? null : library.cursor;
  const next = { ...library, unsent, cursor };
  return cursor === library.cursor && countUnsent(next) === countUnsent(library) ? library : next;
}
