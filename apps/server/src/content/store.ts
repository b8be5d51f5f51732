import {
  CONTENT_KINDS,
  type ContentItem,
  type ContentKind,
  type Notice,
  type ParkingProgram,
} from '@city-guide/core/wire';
import { type Database, type Tables, toFlag } from '../db/schema';
import { inBatches, inTransaction } from '../db/transactions';
import { ApiError } from '../errors';
import { scheduleOf, unscheduled } from './schedule';

type Row = Tables['content'];

/** An item to add or replace. It must already have passed its wire schema. */
export interface ContentEntry<Item> {
  item: Item;
  /** Keeps it out of the feed. A spot is also a draft unless it is `published`. */
  draft?: boolean;
  /** Which import it came from, and its key there. Left out, the stored ones stay. */
  source?: string;
  sourceKey?: string;
  /** Refuses the whole save with 409 unless this is the stored revision. 0 means that it must be new. */
  ifRevision?: number;
}

export type ContentChanges = { [Kind in ContentKind]?: readonly ContentEntry<ContentItem<Kind>>[] } & {
  parkingProgram?: ContentEntry<ParkingProgram>;
  deleted?: { [Kind in ContentKind]?: readonly string[] };
};

export const PARKING_PROGRAM_ID = 'parking';

type AnyEntry = ContentEntry<ContentItem<ContentKind> | ParkingProgram>;
const idOf = ({ item }: AnyEntry): string => ('id' in item ? item.id : PARKING_PROGRAM_ID);

/**
 * Makes other content writers wait until this transaction ends, and gives its counter. Call it first in a
 * transaction that reads content in order to decide what to save.
 */
export async function lockContent(trx: Database): Promise<number> {
  const { counter } = await trx
    .updateTable('feed')
    .set((eb) => ({ counter: eb('counter', '+', 1) }))
    .returning('counter')
    .executeTakeFirstOrThrow();
  return counter;
}

async function checkRevisions(trx: Database, kind: Row['kind'], entries: AnyEntry[]): Promise<void> {
  const checked = entries.filter((entry) => entry.ifRevision !== undefined);
  if (checked.length === 0) return;
  const rows = await trx
    .selectFrom('content')
    .select(['id', 'revision'])
    .where('kind', '=', kind)
    .where('id', 'in', checked.map(idOf))
    .where('data', 'is not', null)
    .execute();
  const revisions = new Map(rows.map((row) => [row.id, row.revision]));
  if (checked.some((entry) => entry.ifRevision !== (revisions.get(idOf(entry)) ?? 0)))
    throw new ApiError(409, 'conflict', 'Someone else saved or deleted this first.');
}

function toRow(kind: Row['kind'], entry: AnyEntry, counter: number): Row {
  const { item } = entry;
  const draft = entry.draft || ('published' in item && !item.published);
  const schedule = 'publishAt' in item && !draft ? scheduleOf(item, Date.now()) : unscheduled(!draft);
  return {
    kind,
    id: idOf(entry),
    data: JSON.stringify(item),
    draft: toFlag(draft),
    ...schedule,
    feed_counter: schedule.live ? counter : null,
    revision: counter,
    source: entry.source ?? null,
    source_key: entry.sourceKey ?? null,
  };
}

async function upsert(trx: Database, rows: Row[], counter: number): Promise<void> {
  await trx
    .insertInto('content')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'id']).doUpdateSet((eb) => ({
        data: eb.ref('excluded.data'),
        draft: eb.ref('excluded.draft'),
        live: eb.ref('excluded.live'),
        due_at: eb.ref('excluded.due_at'),
        revision: counter,
        feed_counter: eb
          .case()
          .when(eb.or([eb('content.live', '=', 1), eb('excluded.live', '=', 1)]))
          .then(eb.ref('excluded.revision'))
          .else(eb.ref('content.feed_counter'))
          .end(),
        source: eb.fn.coalesce('excluded.source', 'content.source'),
        source_key: eb.fn.coalesce('excluded.source_key', 'content.source_key'),
      })),
    )
    .execute();
}

async function remove(trx: Database, kind: ContentKind, ids: string[], counter: number): Promise<void> {
  const rows = trx.updateTable('content').where('kind', '=', kind).where('id', 'in', ids);
  await rows.set({ feed_counter: counter }).where('live', '=', 1).execute();
  await rows
    .set({ data: null, ...unscheduled(false), revision: counter, source: null, source_key: null })
    .execute();
}

/** Writes all of the changes or none, in the caller's transaction if `db` is one. Gives their revision. */
export function saveContent(db: Database, changes: ContentChanges): Promise<number> {
  return inTransaction(db, async (trx) => {
    const counter = await lockContent(trx);
    const save = (kind: Row['kind'], entries: readonly AnyEntry[] = []): Promise<void> =>
      inBatches(entries, async (batch) => {
        await checkRevisions(trx, kind, batch);
        // PostgreSQL refuses a statement that writes one row twice.
        const rows = new Map(batch.map((entry) => [idOf(entry), toRow(kind, entry, counter)]));
        await upsert(trx, [...rows.values()], counter);
      });
    for (const kind of CONTENT_KINDS) {
      await save(kind, changes[kind]);
      await inBatches(changes.deleted?.[kind] ?? [], (ids) => remove(trx, kind, ids, counter));
    }
    if (changes.parkingProgram) await save('parkingProgram', [changes.parkingProgram]);
    return counter;
  });
}

/** Puts the notices that have fallen due into the feed, and takes out those that ended long ago. */
export function releaseDueNotices(db: Database, now: number): Promise<void> {
  return inTransaction(db, async (trx) => {
    const counter = await lockContent(trx);
    const due = await trx
      .selectFrom('content')
      .select(['id', 'data', 'live'])
      .where('due_at', '<=', now)
      .execute();
    for (const { id, data, live } of due) {
      const schedule = scheduleOf(JSON.parse(data!) as Notice, now);
      await trx
        .updateTable('content')
        .set(schedule.live === live ? schedule : { ...schedule, feed_counter: counter })
        .where('kind', '=', 'notices')
        .where('id', '=', id)
        .execute();
    }
  });
}
