import type { Entry } from '@city-guide/core/library';
import { type Batch, supersedes } from '@city-guide/core/sync';
import { LIBRARY_KINDS, type LibraryKind, type Redemption, type SyncOutcome } from '@city-guide/core/wire';
import type { Call, Handler } from './calls';

interface Account {
  /** Every version that won, oldest first. A cursor is a length of it. */
  log: { kind: LibraryKind; entry: Entry }[];
  /** What `GET /sync` brings down. */
  redemptions: Redemption[];
}

const accounts = new Map<string, Account>();
let epoch = 0;

export function syncedAccount(userId: string): Account {
  if (!accounts.has(userId)) accounts.set(userId, { log: [], redemptions: [] });
  return accounts.get(userId)!;
}

/** The latest version of each record that the stand-in holds, tombstones included. */
export function syncedRecords(userId: string, kind: LibraryKind, since = 0): Entry[] {
  const changes = syncedAccount(userId)
    .log.slice(since)
    .filter((change) => change.kind === kind);
  return [...new Map(changes.map(({ entry }) => [entry.id, entry])).values()];
}

/** Writes to an account, as another device would. */
export function writeRecords(userId: string, batch: Partial<Batch>): SyncOutcome[] {
  return LIBRARY_KINDS.flatMap((kind) => {
    const held = new Map(syncedRecords(userId, kind).map((entry) => [entry.id, entry]));
    return (batch[kind] ?? []).map((entry): SyncOutcome => {
      const before = held.get(entry.id);
      if (!before || supersedes(entry, before)) syncedAccount(userId).log.push({ kind, entry });
      return { kind, id: entry.id, status: before && supersedes(before, entry) ? 'superseded' : 'accepted' };
    });
  });
}

/** Forgets every record and cursor, as restoring an early backup does. */
export function loseSyncedData(): void {
  accounts.clear();
  epoch++;
}

function readFeed(userId: string, cursor = '') {
  const { log, redemptions } = syncedAccount(userId);
  const prefix = `${epoch}:${userId}:`;
  const reset = !cursor.startsWith(prefix);
  const since = reset ? 0 : Number(cursor.slice(prefix.length));
  const lists = Object.fromEntries(LIBRARY_KINDS.map((kind) => [kind, syncedRecords(userId, kind, since)]));
  return { ...lists, redemptions, reset, cursor: prefix + log.length, serverTime: new Date().toISOString() };
}

/** A fresh `/sync`. `userIdOf` says whose call it is, or throws a `Refusal`. */
export function syncCalls(userIdOf: (call: Call) => string): Record<string, Handler> {
  loseSyncedData();
  return {
    'GET /sync': (call) => readFeed(userIdOf(call), call.params.since),
    'PUT /sync': (call) => ({
      results: writeRecords(userIdOf(call), call.body as Batch),
      serverTime: new Date().toISOString(),
    }),
  };
}
