import type { Entry } from '../library/state';

/** The same text for the same record, in whatever order its fields were written. */
const contentOf = (entry: Entry): string => JSON.stringify(entry, Object.keys(entry).sort());

/** Last write wins, and deletion wins a tie. Other ties go by content, so that every device picks the same one. */
export function supersedes(incoming: Entry, held: Entry): boolean {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(held.updatedAt);
  if (lead !== 0) return lead > 0;
  if (incoming.deleted || held.deleted) return !held.deleted;
  return contentOf(incoming) > contentOf(held);
}
