import type { SyncRecord } from './check';

/** Last write wins, and deletion wins a tie. */
export function supersedes(incoming: SyncRecord, held: SyncRecord): boolean {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(held.updatedAt);
  if (lead !== 0) return lead > 0;
  if (incoming.deleted || held.deleted) return !held.deleted;
  return JSON.stringify(incoming) > JSON.stringify(held);
}
