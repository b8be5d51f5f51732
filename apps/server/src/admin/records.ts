import type { editSchemas } from '@city-guide/core/admin';
import { isWithin, type LatLng } from '@city-guide/core/geo';
import { toIso } from '@city-guide/core/time';
import { type City, type ContentItem, type ContentKind, contentSchemas } from '@city-guide/core/wire';
import type * as z from 'zod';
import { findContents, type StoredContent } from '../content/read';
import { type ContentEntry, lockContent, saveContent } from '../content/store';
import type { Database } from '../db/database';
import { inTransaction } from '../db/transactions';
import { ApiError } from '../errors';
import { settlePhotos } from '../photos/lifetime';

type Item = ContentItem<ContentKind>;
export type Edit = z.infer<(typeof editSchemas)[ContentKind]>;

/** An item as the back office sees it. */
export type AdminRecord<T = Item> = T & { published: boolean; revision: number };

const toRecord = <T>({ item, draft, revision }: StoredContent<T>): AdminRecord<T> => ({
  ...item,
  published: !draft,
  revision,
});

/** In the order of `ids`, without those that do not exist. */
export async function findRecords<Kind extends ContentKind>(
  db: Database,
  kind: Kind,
  ids: string[],
): Promise<AdminRecord<ContentItem<Kind>>[]> {
  const found = new Map(
    (await findContents(db, kind, ids)).map((stored) => [stored.item.id, toRecord(stored)]),
  );
  return ids.flatMap((id) => found.get(id) ?? []);
}

function positionsOf(edit: Edit): LatLng[] {
  if ('stops' in edit) return edit.stops;
  return 'lat' in edit ? [edit, edit.entrance ?? edit] : [];
}

export function refuseOutsideCity(edit: Edit, { bounds }: City): void {
  if (!positionsOf(edit).every((position) => isWithin(position, bounds)))
    throw new ApiError(422, 'outside_area', 'A position is outside the city.');
}

function toEntry(kind: ContentKind, id: string, edit: Edit | AdminRecord): ContentEntry<Item> {
  // The wire schema drops whatever this kind does not have.
  const item = contentSchemas[kind].parse({ ...edit, id, updatedAt: toIso(Date.now()) });
  return { item, draft: !edit.published, ifRevision: edit.revision };
}

/** Refused with 409 unless the edit's revision is the stored one. */
export async function saveRecord(
  db: Database,
  kind: ContentKind,
  id: string,
  edit: Edit,
): Promise<AdminRecord> {
  const entry = toEntry(kind, id, edit);
  return inTransaction(db, async (trx) => {
    const before = await findRecords(trx, kind, [id]);
    const revision = await saveContent(trx, { [kind]: [entry] });
    await settlePhotos(trx, before, entry.item);
    return toRecord({ item: entry.item, draft: !edit.published, revision });
  });
}

/** Refused with 409 unless `revision` is the stored one. */
export function deleteRecord(db: Database, kind: ContentKind, id: string, revision: number): Promise<void> {
  return inTransaction(db, async (trx) => {
    await lockContent(trx);
    const [record] = await findRecords(trx, kind, [id]);
    if (record && record.revision !== revision)
      throw new ApiError(409, 'conflict', 'Someone else saved this first.');
    await saveContent(trx, { deleted: { [kind]: [id] } });
    await settlePhotos(trx, record, undefined);
  });
}

export async function setPublished(
  db: Database,
  kind: ContentKind,
  ids: string[],
  published: boolean,
): Promise<void> {
  const toChange = (await findRecords(db, kind, ids)).filter((record) => record.published !== published);
  await saveContent(db, {
    [kind]: toChange.map((record) => toEntry(kind, record.id, { ...record, published })),
  });
}
