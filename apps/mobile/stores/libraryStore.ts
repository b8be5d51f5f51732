import {
  type Libraries,
  librariesSchema,
  type Library,
  libraryOf,
  withLibrary,
} from '@city-guide/core/library';
import { withoutHistory } from '@city-guide/core/sync';
import { create } from 'zustand';
import { now } from './clockStore';
import { onForeground } from './connectionStore';
import { createDocument, type DocumentState } from './createDocument';
import { useSession } from './sessionStore';

export const libraryDocument = createDocument<Libraries>('library', librariesSchema, {});

/** The library of whoever is signed in, or the guest's. `select` must return something stable. */
export function useLibraryPart<Part>(select: (library: Library) => Part): Part {
  const ownerId = useSession((session) => session.ownerId);
  return libraryDocument.useStore(({ value }) => select(libraryOf(value, ownerId)));
}

export const useLibrary = (): Library => useLibraryPart((library) => library);

export const useLibraryStatus = (): DocumentState<Libraries>['status'] =>
  libraryDocument.useStore(({ status }) => status);

/** Counts the user's changes in this copy of the app, as against what a sync or another tab stores. */
export const useEditCount = create(() => 0);

/** Stores a change, and only then shows it. It rejects with `LimitError` or `NotSavedError`. */
export async function changeLibrary(change: (library: Library, now: number) => Library): Promise<void> {
  await libraryDocument.update((libraries) => {
    const { ownerId } = useSession.getState();
    const changed = change(libraryOf(libraries, ownerId), now());
    return withLibrary(libraries, ownerId, ownerId === null ? withoutHistory(changed) : changed);
  });
  useEditCount.setState((count) => count + 1);
}

export function startLibrary(): () => void {
  void libraryDocument.load();
  return onForeground(() => void libraryDocument.load());
}
