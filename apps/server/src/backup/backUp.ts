import { existsSync } from 'node:fs';
import { chmod, open, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { connectPostgres, connectSqlite, type DatabaseOptions, sqlitePath } from '../db/database';
import { readMeta } from '../db/meta';
import { migrate, refuseNewerFormat } from '../db/migrate';
import { copySqliteFile } from '../db/sqliteHandle';
import { inSnapshot } from '../db/transactions';
import { CommandError } from '../errors';
import { copyTables } from './copyTables';
import { withScratchDir } from './scratch';

const UNDEFINED_TABLE = '42P01';

/** The copy keeps the database's own format, since a backup before an upgrade is the way back from it. */
async function copyPostgres(url: string, path: string): Promise<void> {
  const db = await connectPostgres(url);
  const copy = connectSqlite(path);
  try {
    await inSnapshot(db, async (snapshot) => {
      const format = Number(await readMeta(snapshot, 'format'));
      refuseNewerFormat(format, 'The database');
      await migrate(copy, format);
      await copy.transaction().execute((trx) => copyTables(snapshot, trx));
    });
  } catch (error) {
    if ((error as { code?: string }).code !== UNDEFINED_TABLE) throw error;
    throw new CommandError(
      'There is no database of a city at DATABASE_URL. Give the one that the server runs with.',
    );
  } finally {
    await Promise.all([db.destroy(), copy.destroy()]);
  }
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/**
 * Writes the database, as it is at one moment, to one SQLite file, whichever database it is. The file
 * appears only once it is whole. The server may keep running.
 */
export async function backUp(options: DatabaseOptions, file: string): Promise<void> {
  if (existsSync(file)) throw new CommandError(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file)))
    throw new CommandError(`There is no folder ${dirname(file)}. Create it first.`);
  if (!options.url && !existsSync(sqlitePath(options.dataDir)))
    throw new CommandError(
      `There is no database in ${options.dataDir}. Give the --city and --data that the server runs with.`,
    );
  await withScratchDir(dirname(file), async (dir) => {
    const source = sqlitePath(options.url ? dir : options.dataDir);
    if (options.url) await copyPostgres(options.url, source);
    const whole = join(dir, 'backup.db');
    copySqliteFile(source, whole);
    await chmod(whole, 0o600);
    await flushToDisk(whole);
    await rename(whole, file);
  });
}
