import type { ContentItem, ContentKind, ParkingProgram } from '@city-guide/core/wire';
import type { Position } from '../db/cursor';
import type { Database, Tables } from '../db/schema';
import { inPages } from '../db/transactions';
import { PARKING_PROGRAM_ID } from './store';

type Row = Tables['content'];

/** An item as editors see it, draft or not. */
export interface StoredContent<Item> {
  item: Item;
  draft: boolean;
  revision: number;
  source?: string;
  sourceKey?: string;
}

export interface ContentFilter {
  source?: string;
  /** Only items saved after this revision. */
  after?: number;
}

function selectStored(db: Database, kind: Row['kind']) {
  return db
    .selectFrom('content')
    .select(['id', 'data', 'draft', 'revision', 'source', 'source_key'])
    .where('kind', '=', kind)
    .where('data', 'is not', null);
}

function toStored<Item>(
  row: Pick<Row, 'data' | 'draft' | 'revision' | 'source' | 'source_key'>,
): StoredContent<Item> {
  return {
    item: JSON.parse(row.data!) as Item,
    draft: row.draft === 1,
    revision: row.revision,
    source: row.source ?? undefined,
    sourceKey: row.source_key ?? undefined,
  };
}

async function findStored<Item>(
  db: Database,
  kind: Row['kind'],
  id: string,
): Promise<StoredContent<Item> | undefined> {
  const row = await selectStored(db, kind).where('id', '=', id).executeTakeFirst();
  return row && toStored(row);
}

/** Every item of a kind that is not deleted, by id. */
export async function listContent<Kind extends ContentKind>(
  db: Database,
  kind: Kind,
  { source, after }: ContentFilter = {},
): Promise<StoredContent<ContentItem<Kind>>[]> {
  let query = selectStored(db, kind).orderBy('id');
  if (source !== undefined) query = query.where('source', '=', source);
  if (after !== undefined) query = query.where('revision', '>', after);
  const items: StoredContent<ContentItem<Kind>>[] = [];
  for await (const page of inPages((id, limit) => query.where('id', '>', id).limit(limit).execute()))
    items.push(...page.map(toStored<ContentItem<Kind>>));
  return items;
}

export function findContent<Kind extends ContentKind>(
  db: Database,
  kind: Kind,
  id: string,
): Promise<StoredContent<ContentItem<Kind>> | undefined> {
  return findStored(db, kind, id);
}

/** Those of a few hundred ids that exist, in no order. */
export async function findContents<Kind extends ContentKind>(
  db: Database,
  kind: Kind,
  ids: string[],
): Promise<StoredContent<ContentItem<Kind>>[]> {
  const rows = ids.length > 0 ? await selectStored(db, kind).where('id', 'in', ids).execute() : [];
  return rows.map(toStored<ContentItem<Kind>>);
}

export function findParkingProgram(db: Database): Promise<StoredContent<ParkingProgram> | undefined> {
  return findStored(db, 'parkingProgram', PARKING_PROGRAM_ID);
}

export function readPosition(db: Database): Promise<Position> {
  return db.selectFrom('feed').select(['epoch', 'counter']).executeTakeFirstOrThrow();
}
