// A photo is kept while any content names it, or while it waits in a form that has not been saved.
import { DAY_MS } from '@city-guide/core/time';
import { CONTENT_KINDS } from '@city-guide/core/wire';
import type { Database } from '../db/database';
import { writeMeta } from '../db/meta';
import { inBatches, inPages, inTransaction, lock } from '../db/transactions';
import { ApiError } from '../errors';
import { insertPhoto, listPhotos, photoIdOf, toWebp } from './store';

/** A form may stay open over a long holiday. */
export const UNSAVED_UPLOAD_MS = 14 * DAY_MS;
/** In `meta`, this and a photo's path give the time until which its upload waits. */
const WAITING = 'upload:';
const LOCK = 'photos';

/** In JSON: one of a spot's photos or a Markdown image, but not the end of another server's address. */
const OWN_PHOTO = /(?<=["(])\/photos\/[0-9a-f]{32}\.webp/g;
const ANY_PHOTO = /\/photos\/\w+\.webp/g;

const photosIn = (content: unknown): Set<string> => new Set(JSON.stringify([content]).match(OWN_PHOTO));

/** Stores a picture for a form that is still to be saved, and gives its path. */
export async function uploadPhoto(db: Database, original: Uint8Array): Promise<string> {
  const webp = await toWebp(original);
  return inTransaction(db, async (trx) => {
    await lock(trx, LOCK);
    const path = await insertPhoto(trx, webp);
    await writeMeta(trx, WAITING + path, String(Date.now() + UNSAVED_UPLOAD_MS));
    return path;
  });
}

/** Drafts count, and so does a photo that a text names by its whole address. */
async function findUsed(db: Database): Promise<Set<string>> {
  const used = new Set<string>();
  const naming = db.selectFrom('content').where('data', 'like', '%/photos/%');
  for (const kind of CONTENT_KINDS) {
    const items = naming.select(['id', 'data']).where('kind', '=', kind).orderBy('id');
    for await (const page of inPages((after, limit) => items.where('id', '>', after).limit(limit).execute()))
      for (const { data } of page) for (const path of data?.match(ANY_PHOTO) ?? []) used.add(path);
  }
  return used;
}

export function deleteUnusedPhotos(db: Database, now = Date.now()): Promise<void> {
  return inTransaction(db, async (trx) => {
    await lock(trx, LOCK);
    const kept = await findUsed(trx);
    const uploads = await trx.selectFrom('meta').selectAll().where('key', 'like', `${WAITING}%`).execute();
    for (const { key, value } of uploads) {
      const path = key.slice(WAITING.length);
      if (kept.has(path) || Number(value) <= now)
        await trx.deleteFrom('meta').where('key', '=', key).execute();
      else kept.add(path);
    }
    const unused = [...(await listPhotos(trx))].filter((path) => !kept.has(path)).map(photoIdOf);
    await inBatches(unused, (ids) => trx.deleteFrom('photos').where('id', 'in', ids).execute());
  });
}

/**
 * Follows a change of content from `before` to `after`, in its transaction: deletes the photos that it left
 * unused, and refuses it if it adds one that is gone.
 */
export async function settlePhotos(trx: Database, before: unknown, after: unknown): Promise<void> {
  // Even a photo that only moves between spots could be missed by a sweep that is halfway through them.
  await lock(trx, LOCK);
  const [had, has] = [photosIn(before), photosIn(after)];
  const added = [...has].filter((path) => !had.has(path));
  if (added.length === 0 && has.size === had.size) return;
  await deleteUnusedPhotos(trx);
  const stored = await listPhotos(trx);
  const gone = added.filter((path) => !stored.has(path));
  if (gone.length > 0)
    throw new ApiError(422, 'photo_gone', `Deleted meanwhile, so remove or upload again: ${gone.join(' ')}`);
}
