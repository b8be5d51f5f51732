import { libraryOf, withLibrary } from '@city-guide/core/library';
import {
  adoptGuestRecords,
  countUnsent,
  syncRound,
  type SyncStorage,
  withoutOwner,
} from '@city-guide/core/sync';
import * as z from 'zod';
import { create } from 'zustand';
import { RequestError } from '@/api/client';
import { syncTransport } from '@/api/sync';
import { reportError } from '@/utils/reportError';
import { noteServerTime, now } from './clockStore';
import { keepInSync, useConnection } from './connectionStore';
import { createPreferences } from './createPreferences';
import { libraryDocument, useEditCount, useLibraryPart } from './libraryStore';
import { oneAtATime } from './oneAtATime';
import { receiveRedemptions, resendRedemptions } from './redemptionStore';
import { useSession } from './sessionStore';

const INTERVAL_MS = 60_000;
/** Changes made in quick succession go up together. */
const GATHER_MS = 500;

export interface SyncStatus {
  lastSyncAt: number | null;
  /** How many changes only this device has. */
  pending: number;
  /** How many of those the server turned down at the last sync. */
  refused: number;
  syncing: boolean;
  /** Whether the last try failed. */
  failed: boolean;
}

const useLastSync = createPreferences(
  'sync',
  z.object({ byOwner: z.record(z.string(), z.number()).catch({}) }),
);

const AT_REST = { refused: 0, syncing: false, failed: false };
const useProgress = create(() => AT_REST);

/** How the sync of the account that the app shows stands. */
export function useSyncStatus(): SyncStatus {
  const ownerId = useSession((session) => session.ownerId);
  const lastSyncAt = useLastSync(({ byOwner }) => (ownerId === null ? null : (byOwner[ownerId] ?? null)));
  const pending = useLibraryPart(countUnsent);
  const progress = useProgress();
  return { ...progress, lastSyncAt, pending, refused: Math.min(progress.refused, pending) };
}

class OwnerLeftError extends Error {}

const isShown = (ownerId: string): boolean => useSession.getState().ownerId === ownerId;

/** Ends a round whose account has signed out, or it could bring back data that was just deleted. */
function requireShown(ownerId: string): void {
  if (!isShown(ownerId)) throw new OwnerLeftError();
}

function storageOf(ownerId: string): SyncStorage {
  return {
    async update(change) {
      const stored = await libraryDocument.update((libraries) => {
        requireShown(ownerId);
        return withLibrary(libraries, ownerId, change(libraryOf(libraries, ownerId)));
      });
      return libraryOf(stored, ownerId);
    },
    async keepRedemptions({ redemptions, reset }) {
      requireShown(ownerId);
      if (reset) await resendRedemptions(ownerId);
      await receiveRedemptions(ownerId, redemptions);
    },
  };
}

async function adoptGuest(): Promise<void> {
  const { ownerId } = useSession.getState();
  if (ownerId === null) return;
  await libraryDocument
    .update((libraries) => adoptGuestRecords(libraries, ownerId, now()))
    .catch(reportError);
}

async function runRound(): Promise<void> {
  const { ownerId, token } = useSession.getState();
  if (ownerId === null || token === null || !useConnection.getState().online) return;
  useProgress.setState({ syncing: true });
  try {
    const refusals = await syncRound(syncTransport(token, noteServerTime), storageOf(ownerId));
    requireShown(ownerId);
    useLastSync.setState({ byOwner: { ...useLastSync.getState().byOwner, [ownerId]: now() } });
    useProgress.setState({ ...AT_REST, refused: refusals.length });
  } catch (error) {
    useProgress.setState({ syncing: false, failed: isShown(ownerId) });
    const isExpected = error instanceof RequestError && (error.isTransient || error.status === 401);
    if (!isExpected && !(error instanceof OwnerLeftError)) reportError(error);
  }
}

const nextRound = oneAtATime(runRound);

/** Resolves once a round that began after this call has ended. A failure shows in `useSyncStatus`. */
export function syncNow(): Promise<void> {
  // Not in turn with the rounds: the guest's records must not vanish while a slow one ends.
  void adoptGuest();
  return nextRound();
}

/** Erases a deleted account's library from the device. Sign it out first. */
export async function forgetOwner(ownerId: string): Promise<void> {
  const others = Object.entries(useLastSync.getState().byOwner).filter(([id]) => id !== ownerId);
  useLastSync.setState({ byOwner: Object.fromEntries(others) });
  await libraryDocument.update((libraries) => withoutOwner(libraries, ownerId));
}

export function startSync(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stops = [
    useSession.subscribe(({ ownerId, token }, before) => {
      if (ownerId === before.ownerId && token === before.token) return;
      useProgress.setState(AT_REST);
      void syncNow();
    }),
    useEditCount.subscribe(() => {
      const { ownerId } = useSession.getState();
      if (ownerId === null) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (countUnsent(libraryOf(libraryDocument.useStore.getState().value, ownerId)) > 0) void syncNow();
      }, GATHER_MS);
    }),
    keepInSync(syncNow, INTERVAL_MS),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
