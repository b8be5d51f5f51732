import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { PostgresAdapter, sql } from 'kysely';
import type { Database } from './schema';
import { isSqliteBusy } from './sqliteHandle';

/** Keeps a statement far below either database's limit on parameters. */
const BATCH_ROWS = 250;
const PAGE_ROWS = 1000;
const TURN_RETRY_MS = 100;

export const isPostgres = (db: Database): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Runs the work in a transaction: the caller's, if `db` already is one. */
export function inTransaction<T>(db: Database, work: (trx: Database) => Promise<T>): Promise<T> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

/** Reads the database as it is at one moment, without holding up writers. */
export function inSnapshot<T>(db: Database, work: (trx: Database) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
}

/** Holds a named lock across instances until the transaction ends. SQLite only ever has one writer. */
export async function lock(trx: Database, name: string): Promise<void> {
  if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

async function tryLock(trx: Database, name: string): Promise<boolean> {
  if (!isPostgres(trx)) return true;
  const query = sql<{
    held: boolean;
  }>`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as held`;
  return (await query.execute(trx)).rows[0]!.held;
}

/** Runs a start's work in a transaction under a named lock, however long another process holds it first. */
export async function inTurn(
  db: Database,
  name: string,
  work: (trx: Database) => Promise<void>,
): Promise<void> {
  const attempt = async (trx: Database): Promise<boolean> => {
    if (!(await tryLock(trx, name))) return false;
    await work(trx);
    return true;
  };
  const ifBusy = (error: unknown): false => {
    if (!isSqliteBusy(error)) throw error;
    return false;
  };
  while (!(await db.transaction().execute(attempt).catch(ifBusy))) await sleep(TURN_RETRY_MS);
}

/** Works through a long list a statement's worth at a time, and lets other requests in between. */
export async function inBatches<T>(
  items: readonly T[],
  work: (batch: T[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    if (start > 0) await nextTurn();
    await work(items.slice(start, start + BATCH_ROWS));
  }
}

/** Reads a query that is ordered by id a page at a time, and lets other requests in between. */
export async function* inPages<Item extends { id: string }>(
  readPage: (afterId: string, limit: number) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  for (let afterId = ''; ; await nextTurn()) {
    const page = await readPage(afterId, PAGE_ROWS);
    yield page;
    if (page.length < PAGE_ROWS) return;
    afterId = page.at(-1)!.id;
  }
}
