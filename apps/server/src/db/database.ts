import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { City } from '@city-guide/core/wire';
import { Kysely } from 'kysely';
import { CommandError, reasonOf } from '../errors';
import { claimMeta, readMeta, writeMeta } from './meta';
import { migrate } from './migrate';
import type { Database, Tables } from './schema';
import { sqliteDialect } from './sqlite';
import { isSqliteBusy } from './sqliteHandle';

export type { Database } from './schema';

export interface DatabaseOptions {
  dataDir: string;
  /** A PostgreSQL address. Without one, the database is a SQLite file in `dataDir`. */
  url?: string;
  city: City;
}

export const sqlitePath = (dataDir: string): string => join(dataDir, 'city.db');

/** For messages. It never gives the address, which may hold a password. */
export const databaseName = ({ dataDir, url }: Omit<DatabaseOptions, 'city'>): string =>
  url ? 'the PostgreSQL database' : sqlitePath(dataDir);

export const connectSqlite = (path: string): Database => new Kysely<Tables>({ dialect: sqliteDialect(path) });

export async function connectPostgres(url: string): Promise<Database> {
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new CommandError(
      'DATABASE_URL must start with postgres://. Correct it, or unset it to use SQLite.',
    );
  const { postgresDialect } = await import('./postgres');
  return new Kysely<Tables>({ dialect: postgresDialect(url) });
}

/** SQLite would let every user of the machine read a new file. Its WAL takes the file's permissions. */
async function createPrivately(path: string): Promise<void> {
  await writeFile(path, '', { flag: 'wx', mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
}

async function claimForCity(db: Database, city: City): Promise<void> {
  const name = city.name.en ?? city.name.ja;
  // Written only when they differ, so that a later start does not wait for another process's long write.
  if ((await readMeta(db, 'city')) === undefined) await claimMeta(db, 'city', city.id);
  if ((await readMeta(db, 'city')) !== city.id) {
    throw new CommandError(
      `This database belongs to ${await readMeta(db, 'city_name')}, not to ${name}. Give each city its own --data folder or DATABASE_URL.`,
    );
  }
  if ((await readMeta(db, 'city_name')) !== name) await writeMeta(db, 'city_name', name);
}

/** Opens a city's database, and creates or migrates it as needed. */
export async function openDatabase({ dataDir, url, city }: DatabaseOptions): Promise<Database> {
  const db = url ? await connectPostgres(url) : connectSqlite(sqlitePath(dataDir));
  try {
    if (!url) await createPrivately(sqlitePath(dataDir));
    await migrate(db);
    await claimForCity(db, city);
    return db;
  } catch (error) {
    await db.destroy();
    if (error instanceof CommandError) throw error;
    const reason = reasonOf(error);
    if (isSqliteBusy(error))
      throw new CommandError(
        `Another process is writing to ${sqlitePath(dataDir)}. Try again once it has finished.`,
      );
    throw new CommandError(
      url
        ? `Cannot open the PostgreSQL database (${reason}). Check DATABASE_URL, and that the database is running.`
        : `Cannot open ${sqlitePath(dataDir)} (${reason}). Check that it is writable; if it is damaged, move it away and restore a backup.`,
    );
  }
}
