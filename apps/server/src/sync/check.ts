import {
  CLOCK_TOLERANCE_MS,
  type LibraryKind,
  type LibraryRecord,
  librarySchemas,
  type SyncOutcome,
  type Tombstone,
  tombstoneSchema,
} from '@city-guide/core/wire';

export type SyncRecord = LibraryRecord | Tombstone;
export type Verdict = Omit<SyncOutcome, 'kind' | 'id'>;
export type Checked = { id: string; record: SyncRecord } | { id: string | null; refusal: Verdict };

const LONGEST_ECHOED_ID = 128;

export const refusal = (reason: SyncOutcome['reason'], message: string): Verdict => ({
  status: 'refused',
  reason,
  message,
});

/** Null reads as absent. */
function fieldsOf(input: unknown): Record<string, unknown> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) return {};
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== null));
}

/** Checks one record as it was sent. Of a deleted one, only the tombstone is kept. */
export function checkRecord(kind: LibraryKind, input: unknown, now: number): Checked {
  const fields = fieldsOf(input);
  const { data: record, error } = (
    fields.deleted === true ? tombstoneSchema : librarySchemas[kind]
  ).safeParse(fields);
  if (error) {
    const { path, message } = error.issues[0]!;
    const id = typeof fields.id === 'string' ? fields.id.slice(0, LONGEST_ECHOED_ID) : null;
    return { id, refusal: refusal('invalid', `${path.join('.')}: ${message}`) };
  }
  if (Date.parse(record.updatedAt) > now + CLOCK_TOLERANCE_MS)
    return {
      id: record.id,
      refusal: refusal('future_stamp', 'updatedAt is in the future. Stamp it afresh from serverTime.'),
    };
  return { id: record.id, record };
}
