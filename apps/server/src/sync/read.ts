import { LIBRARY_KINDS, type Redemption } from '@city-guide/core/wire';
import { notSignedIn } from '../accounts/guards';
import { counterOf, type Position, toCursor } from '../db/cursor';
import type { Database } from '../db/schema';

async function readPosition(db: Database, userId: string): Promise<Position> {
  const row = await db
    .selectFrom(['feed', 'users'])
    .select(['feed.epoch', 'users.counter'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!row) throw notSignedIn();
  // With the user in it, one account's cursor is unknown to another.
  return { epoch: `${row.epoch}-${userId}`, counter: row.counter };
}

async function readRedemptions(db: Database, userId: string, since: number): Promise<Redemption[]> {
  const rows = await db
    .selectFrom('redemptions')
    .selectAll()
    .where('owner_id', '=', userId)
    .where('counter', '>', since)
    .orderBy('counter')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    noticeId: row.notice_id,
    deviceId: row.device_id,
    redeemedAt: new Date(row.redeemed_at).toISOString(),
    status: row.status,
  }));
}

/** The JSON of a `SyncFeed`. The position is read first, so a write in between is sent twice rather than never. */
export async function readSyncFeed(db: Database, userId: string, cursor?: string): Promise<string> {
  const position = await readPosition(db, userId);
  const since = counterOf(cursor, position);
  const unchanged = since === position.counter;
  const rows = unchanged
    ? []
    : await db
        .selectFrom('library')
        .select(['kind', 'data'])
        .where('owner_id', '=', userId)
        .where('counter', '>', since ?? 0)
        .execute();
  const head = JSON.stringify({
    cursor: toCursor(position),
    reset: since === undefined,
    redemptions: unchanged ? [] : await readRedemptions(db, userId, since ?? 0),
    serverTime: new Date().toISOString(),
  });
  const lists = LIBRARY_KINDS.map(
    (kind) => `"${kind}":[${rows.flatMap((row) => (row.kind === kind ? row.data : [])).join(',')}]`,
  );
  return `${head.slice(0, -1)},${lists.join(',')}}`;
}
