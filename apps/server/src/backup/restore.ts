import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { City } from '@city-guide/core/wire';
import { sql } from 'kysely';
import { prepareDataDir } from '../city/dataFolder';
import { readPosition } from '../content/read';
import { newEpoch } from '../db/cursor';
import { connectSqlite, type Database, type DatabaseOptions, openDatabase, sqlitePath } from '../db/database';
import { readMeta } from '../db/meta';
import { migrate, refuseNewerFormat } from '../db/migrate';
import { copySqliteFile } from '../db/sqliteHandle';
import { inBatches, isPostgres } from '../db/transactions';
import { CommandError, reasonOf } from '../errors';
import { backUp } from './backUp';
import { copyTables, TABLES } from './copyTables';
import { withScratchDir } from './scratch';

/** Opens a checked copy of the backup in this release's format. The file itself is only read. */
async function openBackup(file: string, copyPath: string, city: City): Promise<Database> {
  const backup = connectSqlite(copyPath);
  try {
    copySqliteFile(file, copyPath);
    // SQLite would read the missing end of a last page as zeros.
    const { rows } = await sql<{ page_size: number }>`pragma page_size`.execute(backup);
    if (statSync(file).size % rows[0]!.page_size !== 0) throw new Error('it is cut short');
    const format = await readMeta(backup, 'format');
    if (format === undefined) throw new Error('it has no format version');
    refuseNewerFormat(Number(format), file);
    if ((await readMeta(backup, 'city')) !== city.id) {
      const name = await readMeta(backup, 'city_name');
      throw new CommandError(`${file} is a backup of ${name}. Give that city's folder with --city.`);
    }
    await migrate(backup);
    return backup;
  } catch (error) {
    await backup.destroy();
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `${file} is not a whole city-guide backup (${reasonOf(error)}). Nothing was changed.`,
    );
  }
}

/** A session that was signed out since the backup must not come back to life. */
async function dropEndedSessions(backup: Database, trx: Database): Promise<void> {
  const users = new Set((await trx.selectFrom('users').select('id').execute()).map((row) => row.id));
  const open = new Set(
    (await trx.selectFrom('sessions').select('token_hash').execute()).map((row) => row.token_hash),
  );
  const ended = (await backup.selectFrom('sessions').select(['token_hash', 'user_id']).execute())
    .filter((row) => users.has(row.user_id) && !open.has(row.token_hash))
    .map((row) => row.token_hash);
  await inBatches(ended, (hashes) =>
    backup.deleteFrom('sessions').where('token_hash', 'in', hashes).execute(),
  );
}

function replaceWith(backup: Database, db: Database): Promise<void> {
  return db.transaction().execute(async (trx) => {
    if (isPostgres(trx))
      await sql`lock table ${sql.join(TABLES.map((table) => sql.table(table)))} in exclusive mode`.execute(
        trx,
      );
    // Revisions come from the counter, so it never goes back.
    const counter = Math.max((await readPosition(trx)).counter, (await readPosition(backup)).counter);
    await dropEndedSessions(backup, trx);
    await copyTables(backup, trx);
    await trx.deleteFrom('password_resets').execute();
    await trx.updateTable('feed').set({ epoch: newEpoch(), counter }).execute();
  });
}

/**
 * Replaces everything in the database with a backup, in one transaction, and starts a new epoch so that every
 * phone syncs afresh. Gives the file that keeps what was replaced, unless the database was unused.
 */
export async function restore(options: DatabaseOptions, file: string): Promise<string | undefined> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new CommandError(`There is no file ${file}. Give one that the backup command wrote.`);
  await prepareDataDir(options.dataDir);
  return withScratchDir(options.dataDir, async (dir) => {
    const backup = await openBackup(file, sqlitePath(dir), options.city);
    let db: Database | undefined;
    try {
      db = await openDatabase(options);
      const used =
        (await readPosition(db)).counter > 0 ||
        (await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
      const kept = used
        ? join(options.dataDir, `before-restore-${new Date().toISOString().replaceAll(':', '')}.db`)
        : undefined;
      if (kept) await backUp(options, kept);
      await replaceWith(backup, db);
      return kept;
    } finally {
      await Promise.all([backup.destroy(), db?.destroy()]);
    }
  });
}
