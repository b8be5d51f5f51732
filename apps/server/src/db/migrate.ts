import { CommandError } from '../errors';
import { readMeta, writeMeta } from './meta';
import { createFirstTables } from './migrations/1-first';
import { indexForEditors } from './migrations/2-editorIndexes';
import type { Database } from './schema';
import { inTurn } from './transactions';

/** Only ever append: a database's format version is how many of these it has had. */
const MIGRATIONS = [createFirstTables, indexForEditors];
export const FORMAT_VERSION = MIGRATIONS.length;

export function refuseNewerFormat(version: number, what: string): void {
  if (version <= FORMAT_VERSION) return;
  throw new CommandError(
    `${what} is from a newer release (format ${version}; this release reads up to ${FORMAT_VERSION}). Upgrade city-guide.`,
  );
}

/**
 * Brings the database to a format, by default this release's, in one transaction, under a lock. Kysely's own migrator
 * takes neither on SQLite, so that two processes starting together could both migrate.
 */
export async function migrate(db: Database, target = FORMAT_VERSION): Promise<void> {
  // A start with nothing to do takes no lock, and so need not wait for an import. A new database has no table to read.
  if (Number(await readMeta(db, 'format').catch(() => undefined)) === target) return;
  await inTurn(db, 'migrate', async (trx) => {
    await trx.schema
      .createTable('meta')
      .ifNotExists()
      .addColumn('key', 'text', (column) => column.notNull().primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    const version = Number((await readMeta(trx, 'format')) ?? 0);
    refuseNewerFormat(version, 'The database');
    if (version >= target) return;
    for (const migration of MIGRATIONS.slice(version, target)) await migration(trx);
    await writeMeta(trx, 'format', String(target));
  });
}
