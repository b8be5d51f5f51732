import { type City, CONTENT_KINDS } from '@city-guide/core/wire';
import { type Position, toCursor } from '../db/cursor';
import type { Database, Tables } from '../db/schema';
import { inBatches, inPages } from '../db/transactions';

type Kind = Tables['content']['kind'];

/** The JSON of the kind's public items, and the ids of those that left. */
async function readChanges(
  db: Database,
  kind: Kind,
  since: number | undefined,
): Promise<{ items: string[]; removed: string[] }> {
  const items: string[] = [];
  const removed: string[] = [];
  const collect = (page: Pick<Tables['content'], 'id' | 'live' | 'data'>[]): void => {
    for (const row of page) {
      if (row.live) items.push(row.data!);
      else removed.push(row.id);
    }
  };
  const ofKind = db.selectFrom('content').where('kind', '=', kind).select('id');
  const rows = ofKind.select(['live', 'data']).orderBy('id');
  if (since === undefined) {
    const live = rows.where('live', '=', 1);
    for await (const page of inPages((id, limit) => live.where('id', '>', id).limit(limit).execute()))
      collect(page);
  } else {
    // The ids come from an index, so a small delta costs little however much content there is.
    const changed = (await ofKind.where('feed_counter', '>', since).execute()).map((row) => row.id);
    await inBatches(changed, async (ids) => collect(await rows.where('id', 'in', ids).execute()));
  }
  return { items, removed };
}

/**
 * The feed's JSON, all but its `serverTime` and closing brace; without `since`, a whole copy. Rows are read
 * after `position` was, so a write in between goes out now and again in the next delta, and none is missed.
 */
export async function readFeed(
  db: Database,
  city: City,
  position: Position,
  since: number | undefined,
): Promise<string> {
  const head = JSON.stringify({ cursor: toCursor(position), reset: since === undefined, city });
  const fields = [head.slice(0, -1)];
  const removed: Record<string, string[]> = {};
  for (const kind of CONTENT_KINDS) {
    const changes = await readChanges(db, kind, since);
    fields.push(`"${kind}":[${changes.items.join(',')}]`);
    removed[kind] = changes.removed;
  }
  const [parkingProgram = 'null'] = (await readChanges(db, 'parkingProgram', since)).items;
  return [...fields, `"parkingProgram":${parkingProgram}`, `"removed":${JSON.stringify(removed)}`].join(',');
}
